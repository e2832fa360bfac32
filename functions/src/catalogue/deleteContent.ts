import type {ContentKind} from '../../../domain/catalogue/types';
import type {CallDefinition} from '../core/callDefinition';
import {cleanUpMedia} from '../core/media';
import {runTransaction} from '../core/store';
import type {ServerContext} from '../services/ServerServices';
import {
  CONTENT_HOOKS,
  getContentPartition,
  listContentImages,
} from './contentKinds';
import {invalidatePartitions} from './revisions';

const deleteDocument = <Kind extends ContentKind>(
  context: ServerContext,
  kind: Kind,
  id: string,
) =>
  runTransaction(context.db, async transaction => {
    const document = await transaction.get(kind, id);
    if (document) {
      await CONTENT_HOOKS[kind].prepareDelete?.(
        {...context, transaction},
        document,
      );
      transaction.delete(kind, id);
      invalidatePartitions(transaction, [getContentPartition(kind, document)]);
    }
    return {
      removedUrls: listContentImages(kind, document).map(image => image.url),
    };
  });

/** Deleting a missing document succeeds, so a retry is safe. */
export const deleteContent: CallDefinition<'deleteContent'> = {
  access: 'staff',
  handle: async (context, {kind, id}) => {
    const {removedUrls} = await deleteDocument(context, kind, id);
    await cleanUpMedia(context, removedUrls);
  },
};
