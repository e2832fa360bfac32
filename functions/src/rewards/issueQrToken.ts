import {customAlphabet} from 'nanoid';
import {
  QR_TOKEN_LENGTH,
  SHORT_CODE_LENGTH,
} from '../../../domain/rewards/schemas';
import {HOUR_MS, SECOND_MS} from '../../../domain/time/durations';
import {requireMember} from '../core/access';
import type {CallDefinition} from '../core/callDefinition';
import {getRateLimit} from '../core/rateLimits';
import {generateSecret} from '../core/secrets';
import {runTransaction, type Reader} from '../core/store';

const TOKEN_LIFETIME_SECONDS = 90;

// No look-alikes: 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B, G or U/V.
const generateShortCode = customAlphabet(
  '34679ACDEFHJKMNPRTWXY',
  SHORT_CODE_LENGTH,
);

const findUnusedShortCode = async (reader: Reader): Promise<string> => {
  const shortCode = generateShortCode();
  return (await reader.get('shortCodes', shortCode))
    ? findUnusedShortCode(reader)
    : shortCode;
};

export const issueQrToken: CallDefinition<'issueQrToken'> = {
  access: 'signedIn',
  handle: ({db, callerId, getNow}, {perkId}) =>
    runTransaction(db, async transaction => {
      const rateLimit = getRateLimit('qrTokens', callerId);
      const firstCode = generateShortCode();
      const [profile, window, collision] = await transaction.getAll(
        ['users', callerId],
        ['rateLimits', rateLimit.id],
        ['shortCodes', firstCode],
      );
      requireMember(profile);
      const shortCode = collision
        ? await findUnusedShortCode(transaction)
        : firstCode;

      const now = getNow();
      const token = generateSecret(QR_TOKEN_LENGTH);
      const deleteAt = now + HOUR_MS;
      transaction.set('shortCodes', {id: shortCode, token, deleteAt});
      transaction.set('rateLimits', rateLimit.consume(window, now));
      transaction.set('qrTokens', {
        id: token,
        userId: callerId,
        token,
        shortCode,
        perkId: perkId ?? null,
        scanId: null,
        expiresAt: now + TOKEN_LIFETIME_SECONDS * SECOND_MS,
        deleteAt,
      });
      return {token, shortCode, expiresInSeconds: TOKEN_LIFETIME_SECONDS};
    }),
};
