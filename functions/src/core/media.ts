import * as logger from 'firebase-functions/logger';
import {queryByField} from '../../../domain/queries';
import type {ServerContext} from '../services/ServerServices';
import {createReader} from './store';

const findDocumentsUsing = async ({db}: ServerContext, url: string) => {
  const reader = createReader(db);
  const [posts, ...contentLists] = await Promise.all([
    reader.list(queryByField('posts', 'photoUrl', '==', url)),
    ...(['events', 'artists', 'overlays'] as const).map(kind =>
      reader.list(queryByField(kind, 'mediaUrls', 'array-contains', url), 1),
    ),
  ]);
  return [
    ...posts.filter(post => post.status !== 'deleted'),
    ...contentLists.flat(),
  ];
};

/** Deletes each of `urls` that the media store owns and no document uses. */
export const deleteUnusedMedia = async (
  context: ServerContext,
  urls: readonly string[],
): Promise<void> => {
  const {media} = context;
  if (!media) {
    return;
  }
  await Promise.all(
    urls.map(async url => {
      const isOwned = (await media.ownerOf(url)) !== null;
      if (isOwned && (await findDocumentsUsing(context, url)).length === 0) {
        await media.delete(url);
      }
    }),
  );
};

/** For use after a commit, when a failed cleanup must not fail the call. */
export const cleanUpMedia = (
  context: ServerContext,
  urls: readonly string[],
): Promise<void> =>
  deleteUnusedMedia(context, urls).catch(error =>
    logger.error(`Failed to delete unused media: ${urls.join(', ')}`, error),
  );
