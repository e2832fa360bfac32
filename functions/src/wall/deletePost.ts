import {CallError} from '../../../domain/callError';
import {requireMember} from '../core/access';
import type {CallDefinition} from '../core/callDefinition';
import {cleanUpMedia} from '../core/media';
import {runTransaction} from '../core/store';

/** Keeps an empty document, so that a late retry of `createPost` is a no-op. */
export const deletePost: CallDefinition<'deletePost'> = {
  access: 'signedIn',
  handle: async (context, {postId}) => {
    const photoUrl = await runTransaction(context.db, async transaction => {
      const [profile, post] = await transaction.getAll(
        ['users', context.callerId],
        ['posts', postId],
      );
      const member = requireMember(profile);
      if (!post) {
        throw new CallError('not-found');
      }
      if (post.authorId !== member.id) {
        throw new CallError('not-author');
      }
      transaction.update('posts', postId, {
        status: 'deleted',
        text: '',
        photoUrl: null,
        reviewStatus: null,
      });
      return post.photoUrl;
    });
    await cleanUpMedia(context, photoUrl ? [photoUrl] : []);
  },
};
