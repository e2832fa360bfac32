import {dedupeBy} from '../../../domain/arrays';
import {CallError, createInvalidFieldError} from '../../../domain/callError';
import {LIMITS} from '../../../domain/limits';
import {foldText} from '../../../domain/text';
import {BLOCKED_WORDS_ID} from '../../../domain/wall/moderation';
import {BLOCKED_WORD_COUNT_MESSAGE} from '../../../domain/wall/schemas';
import {isActiveProfile} from '../core/access';
import type {CallDefinition} from '../core/callDefinition';
import {runTransaction} from '../core/store';
import {requirePost} from './requirePost';

export const moderatePost: CallDefinition<'moderatePost'> = {
  access: 'staff',
  handle: ({db, getNow}, {postId, action}) =>
    runTransaction(db, async transaction => {
      requirePost(await transaction.get('posts', postId));
      transaction.update('posts', postId, {
        ...(action === 'hide'
          ? {status: 'hidden'}
          : {status: 'visible', reportCount: 0}),
        reviewStatus: 'reviewed',
        reviewChangedAt: getNow(),
      });
    }),
};

export const setMuted: CallDefinition<'setMuted'> = {
  access: 'staff',
  handle: ({db, getNow}, {userId, muted}) =>
    runTransaction(db, async transaction => {
      if (!muted) {
        transaction.delete('mutes', userId);
        return;
      }
      const profile = await transaction.get('users', userId);
      if (!isActiveProfile(profile)) {
        throw new CallError('not-found');
      }
      const {id, displayName} = profile;
      transaction.set('mutes', {id, displayName, createdAt: getNow()});
    }),
};

export const saveBlockedWords: CallDefinition<'saveBlockedWords'> = {
  access: 'staff',
  handle: ({db}, {add, remove}) =>
    runTransaction(db, async transaction => {
      const stored = await transaction.get('moderation', BLOCKED_WORDS_ID);
      const words = dedupeBy([...(stored?.words ?? []), ...add], foldText)
        .filter(word => !remove.includes(word))
        .sort((a, b) => a.localeCompare(b));
      if (words.length > LIMITS.blockedWordCount) {
        throw createInvalidFieldError('add', BLOCKED_WORD_COUNT_MESSAGE);
      }
      transaction.set('moderation', {id: BLOCKED_WORDS_ID, words});
    }),
};
