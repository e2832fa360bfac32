import {CallError} from '../../../domain/callError';
import type {CallDefinition} from '../core/callDefinition';
import {runTransaction} from '../core/store';
import {sendToAudience} from './sendToAudience';

export const sendAnnouncement: CallDefinition<'sendAnnouncement'> = {
  access: 'staff',
  handle: async (context, {announcementId: id}) => {
    // Only the call that sets `sentAt` goes on to send.
    const beforeSend = await runTransaction(context.db, async transaction => {
      const announcement = await transaction.get('announcements', id);
      if (!announcement) {
        throw new CallError('not-found');
      }
      if (announcement.sentAt === null) {
        transaction.update('announcements', id, {sentAt: context.getNow()});
      }
      return announcement;
    });
    if (beforeSend.sentAt !== null) {
      return {recipients: beforeSend.recipientCount};
    }

    const recipientCount = await sendToAudience(
      context,
      {type: beforeSend.audience},
      {
        category: 'announcements',
        title: beforeSend.title,
        body: beforeSend.body,
        target: {type: 'announcement', id},
      },
    );
    await runTransaction(context.db, async transaction => {
      if (await transaction.get('announcements', id)) {
        transaction.update('announcements', id, {recipientCount});
      }
    });
    return {recipients: recipientCount};
  },
};
