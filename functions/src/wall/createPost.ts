import {CallError, createInvalidFieldError} from '../../../domain/callError';
import {
  BLOCKED_WORDS_ID,
  findBlockedWord,
} from '../../../domain/wall/moderation';
import {requireMember} from '../core/access';
import type {CallDefinition} from '../core/callDefinition';
import {getRateLimit} from '../core/rateLimits';
import {runTransaction} from '../core/store';

export const createPost: CallDefinition<'createPost'> = {
  access: 'signedIn',
  handle: async ({db, media, callerId, getNow}, {postId, text, photoUrl}) => {
    const photoOwnerId = photoUrl && (await media?.ownerOf(photoUrl));

    await runTransaction(db, async transaction => {
      const rateLimit = getRateLimit('posts', callerId);
      const [profile, existingPost, mute, blockedWords, window] =
        await transaction.getAll(
          ['users', callerId],
          ['posts', postId],
          ['mutes', callerId],
          ['moderation', BLOCKED_WORDS_ID],
          ['rateLimits', rateLimit.id],
        );
      const author = requireMember(profile);
      if (existingPost?.authorId === callerId) {
        return;
      }
      if (existingPost) {
        throw createInvalidFieldError('postId', 'That post id is taken.');
      }
      if (photoUrl && photoOwnerId !== callerId) {
        throw createInvalidFieldError(
          'photoUrl',
          'Attach a photo that you uploaded.',
        );
      }
      if (mute) {
        throw new CallError('muted');
      }
      if (findBlockedWord(text, blockedWords?.words ?? [])) {
        throw new CallError('blocked-word');
      }

      const now = getNow();
      transaction.set('rateLimits', rateLimit.consume(window, now));
      transaction.set('posts', {
        id: postId,
        authorId: callerId,
        authorName: author.displayName,
        text,
        photoUrl,
        status: 'visible',
        reportCount: 0,
        reviewStatus: null,
        reviewChangedAt: null,
        createdAt: now,
      });
    });
  },
};
