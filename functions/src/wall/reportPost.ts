import {nanoid} from 'nanoid';
import {CallError} from '../../../domain/callError';
import {queryMemberReports} from '../../../domain/queries';
import {AUTO_HIDE_REPORT_COUNT} from '../../../domain/wall/moderation';
import {requireMember} from '../core/access';
import type {CallDefinition} from '../core/callDefinition';
import {runTransaction} from '../core/store';
import {requirePost} from './requirePost';

export const reportPost: CallDefinition<'reportPost'> = {
  access: 'signedIn',
  handle: ({db, callerId, getNow}, {postId, reason}) =>
    runTransaction(db, async transaction => {
      const [profile, storedPost] = await transaction.getAll(
        ['users', callerId],
        ['posts', postId],
      );
      requireMember(profile);
      const post = requirePost(storedPost);
      if (post.authorId === callerId) {
        throw new CallError('own-post');
      }
      const earlierReports = await transaction.list(
        queryMemberReports(postId, callerId),
        1,
      );
      if (earlierReports.length > 0) {
        throw new CallError('already-reported');
      }

      const now = getNow();
      const reportCount = post.reportCount + 1;
      // The id is random, so an anonymised report cannot be traced to its reporter.
      const id = `report-${nanoid()}`;
      transaction.set('reports', {
        id,
        postId,
        reporterId: callerId,
        reason,
        createdAt: now,
      });
      transaction.update('posts', postId, {
        reportCount,
        ...(post.status === 'visible' && {
          status: reportCount >= AUTO_HIDE_REPORT_COUNT ? 'hidden' : 'visible',
          reviewStatus: 'pending',
          reviewChangedAt: now,
        }),
      });
    }),
};
