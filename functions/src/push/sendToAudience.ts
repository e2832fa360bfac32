import {FieldPath} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {splitIntoChunks, sumBy} from '../../../domain/arrays';
import type {PushCategory, PushMessage} from '../../../domain/push/types';
import {queryByField, queryOptedInVips} from '../../../domain/queries';
import {IN_FILTER_LIMIT, type QuerySpec} from '../../../domain/querySpec';
import type {PushAudience} from '../../../domain/serverDocuments';
import {applyTimeout} from '../../../domain/timeout';
import {buildQuery, createReader} from '../core/store';
import type {PushRecipient, PushService} from '../services/PushService';
import type {ServerContext} from '../services/ServerServices';
import {truncateMessage} from './truncateMessage';

const PAGE_SIZE = 500;
const SEND_TIMEOUT_MS = 8000;

const queryAudience = (
  audience: PushAudience,
  category: PushCategory,
): QuerySpec<'users'> => {
  switch (audience.type) {
    case 'all':
      return queryByField('users', `pushOptIn.${category}`, '==', true);
    case 'vip':
      return queryOptedInVips(category);
    case 'followers':
      return queryByField(
        'users',
        'follows',
        'array-contains-any',
        audience.artistIds,
      );
    case 'user':
      return queryByField('users', '__name__', '==', audience.userId);
  }
};

const loadRecipients = async (
  {db}: ServerContext,
  userIds: string[],
): Promise<PushRecipient[]> => {
  const chunks = await Promise.all(
    splitIntoChunks(userIds, IN_FILTER_LIMIT).map(async chunk => {
      const registrations = await createReader(db).list(
        queryByField('pushRegistrations', 'userId', 'in', chunk),
      );
      return chunk.map(userId => ({
        userId,
        pushTokens: registrations
          .filter(registration => registration.userId === userId)
          .map(registration => registration.pushToken),
      }));
    }),
  );
  return chunks.flat();
};

/** Returns how many of `recipients` the vendor accepted, and never rejects. */
const sendPage = async (
  push: PushService,
  message: PushMessage,
  recipients: PushRecipient[],
) => {
  try {
    await applyTimeout(
      push.send(truncateMessage(message), recipients),
      SEND_TIMEOUT_MS,
    );
    return recipients.length;
  } catch (error) {
    logger.error(
      `Push of category ${message.category} to ${recipients.length} members failed`,
      error,
    );
    return 0;
  }
};

/**
 * Sends `message` in pages to the members of `audience` who opted in to its
 * category. Returns how many the vendor accepted; a failed page is logged.
 */
export const sendToAudience = async (
  context: ServerContext,
  audience: PushAudience,
  message: PushMessage,
): Promise<number> => {
  const {db, push} = context;
  if (!push) {
    return 0;
  }
  const optInField = `pushOptIn.${message.category}`;
  const firstPageQuery = buildQuery(
    db,
    queryAudience(audience, message.category),
  )
    .select(optInField)
    .orderBy(FieldPath.documentId())
    .limit(PAGE_SIZE);

  // Pages do not wait for each other, so a silent vendor costs one timeout in all.
  const pageSends: Array<Promise<number>> = [];
  let cursor: string | undefined;
  do {
    const {docs} = await (cursor
      ? firstPageQuery.startAfter(cursor)
      : firstPageQuery
    ).get();
    const userIds = docs
      .filter(doc => doc.get(optInField) === true)
      .map(doc => doc.id);
    if (userIds.length > 0) {
      const recipients = await loadRecipients(context, userIds);
      pageSends.push(sendPage(push, message, recipients));
    }
    cursor = docs[PAGE_SIZE - 1]?.id;
  } while (cursor);
  return sumBy(await Promise.all(pageSends), sentCount => sentCount);
};
