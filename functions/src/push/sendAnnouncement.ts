import {splitGraphemes} from 'unicode-segmenter/grapheme';
import {CallError} from '../../../domain/callError';
import type {CallDefinition} from '../core/callDefinition';
import {runTransaction} from '../core/store';
import {sendToAudience} from './sendToAudience';

/** APNs and FCM reject a payload over 4 kB. The app shows the full text. */
const PUSH_BODY_LENGTH = 240;

const truncateBody = (body: string): string => {
  const graphemes = [...splitGraphemes(body)];
  return graphemes.length > PUSH_BODY_LENGTH
    ? `${graphemes.slice(0, PUSH_BODY_LENGTH).join('')}…`
    : body;
};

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
        body: truncateBody(beforeSend.body),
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
