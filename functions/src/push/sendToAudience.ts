import * as logger from 'firebase-functions/logger';
import {splitIntoChunks, sumBy} from '../../../domain/arrays';
import type {PushCategory, PushMessage} from '../../../domain/push/types';
import {
  queryAll,
  queryByField,
  queryOptedInVips,
} from '../../../domain/queries';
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

/** For a large audience, one query of every registration replaces hundreds by user. */
const queryRegistrations = (userIds: string[]) =>
  userIds.length > PAGE_SIZE
    ? [queryAll('pushRegistrations')]
    : splitIntoChunks(userIds, IN_FILTER_LIMIT).map(chunk =>
        queryByField('pushRegistrations', 'userId', 'in', chunk),
      );

const loadRecipients = async (
  {db}: ServerContext,
  audience: PushAudience,
  category: PushCategory,
): Promise<PushRecipient[]> => {
  const optInField = `pushOptIn.${category}`;
  const {docs} = await buildQuery(db, queryAudience(audience, category))
    .select(optInField)
    .get();
  const userIds = docs
    .filter(doc => doc.get(optInField) === true)
    .map(doc => doc.id);

  const registrations = await Promise.all(
    queryRegistrations(userIds).map(spec => createReader(db).list(spec)),
  );
  const tokensByUserId = new Map<string, string[]>(
    userIds.map(userId => [userId, []]),
  );
  for (const {userId, pushToken} of registrations.flat()) {
    tokensByUserId.get(userId)?.push(pushToken);
  }
  return Array.from(tokensByUserId, ([userId, pushTokens]) => ({
    userId,
    pushTokens,
  }));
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
  const {push} = context;
  if (!push) {
    return 0;
  }
  const recipients = await loadRecipients(context, audience, message.category);
  // Pages do not wait for each other, so a silent vendor costs one timeout in all.
  const sentCounts = await Promise.all(
    splitIntoChunks(recipients, PAGE_SIZE).map(page =>
      sendPage(push, message, page),
    ),
  );
  return sumBy(sentCounts, sentCount => sentCount);
};
