import type {DocumentSnapshot} from 'firebase-admin/firestore';
import {nanoid} from 'nanoid';
import {CallError, createInvalidFieldError} from '../../../domain/callError';
import {CATALOGUE_ID} from '../../../domain/catalogue/partitions';
import {DEFAULT_VENUE_SETTINGS} from '../../../domain/catalogue/types';
import {UNDO_WINDOW_MS} from '../../../domain/rewards/ledger';
import type {Scan} from '../../../domain/serverDocuments';
import {MINUTE_MS} from '../../../domain/time/durations';
import {getNightOf} from '../../../domain/time/nights';
import {isActiveProfile, requireStaff} from '../core/access';
import type {CallDefinition} from '../core/callDefinition';
import {
  GRPC_FAILED_PRECONDITION,
  GRPC_NOT_FOUND,
  hasErrorCode,
} from '../core/errorCodes';
import {createHashId} from '../core/hash';
import {getRateLimit} from '../core/rateLimits';
import {createReader, createWriter, runTransaction} from '../core/store';
import {findQrToken} from './findQrToken';
import {isTokenScannable} from './scans';

const SCAN_LIFETIME_MS = 5 * MINUTE_MS;

/** A precondition, unlike a transaction's lock, rejects a racing scan at once. */
const consumeToken = async (
  {ref, updateTime}: DocumentSnapshot,
  scan: Scan,
) => {
  const batch = ref.firestore.batch();
  batch.update(ref, {scanId: scan.id}, {lastUpdateTime: updateTime});
  createWriter(ref.firestore, batch).set('scans', scan);
  try {
    await batch.commit();
  } catch (error) {
    if (
      !hasErrorCode(error, GRPC_FAILED_PRECONDITION) &&
      !hasErrorCode(error, GRPC_NOT_FOUND)
    ) {
      throw error;
    }
    // The winner may be a concurrent repeat of this same attempt.
    if ((await ref.get()).get('scanId') !== scan.id) {
      throw new CallError('code-expired');
    }
  }
};

export const scanToken: CallDefinition<'scanToken'> = {
  access: 'staffClaim',
  handle: async ({db, callerId, getNow}, input) => {
    if (Boolean(input.token) === Boolean(input.shortCode)) {
      throw createInvalidFieldError('token', 'Scan a QR or type its code.');
    }
    const reader = createReader(db);
    const wrongCodeLimit = getRateLimit('wrongCodes', callerId);
    const [[staff, catalogue, wrongCodes], match] = await Promise.all([
      reader.getAll(
        ['users', callerId],
        ['venue', CATALOGUE_ID],
        ['rateLimits', wrongCodeLimit.id],
      ),
      findQrToken(db, input),
    ]);
    const now = getNow();
    requireStaff(staff);
    if (input.shortCode) {
      // Not stored: this only rejects a caller who is already at the limit.
      wrongCodeLimit.consume(wrongCodes, now);
    }

    const attemptId = input.attemptId ?? nanoid();
    const scanId = createHashId(match?.token.id ?? '', callerId, attemptId);
    const isRepeat = match?.token.scanId === scanId;
    if (!match || !(isRepeat || isTokenScannable(match.token, now))) {
      if (input.shortCode) {
        await runTransaction(db, async transaction => {
          const window = await transaction.get('rateLimits', wrongCodeLimit.id);
          transaction.set('rateLimits', wrongCodeLimit.consume(window, now));
        });
      }
      throw new CallError('code-expired');
    }

    const {token, snapshot} = match;
    if (token.userId === callerId) {
      throw new CallError('own-account');
    }
    const member = await reader.get('users', token.userId);
    if (!isActiveProfile(member)) {
      throw new CallError('code-expired');
    }

    if (!isRepeat) {
      const {timeZone} = catalogue?.settings ?? DEFAULT_VENUE_SETTINGS;
      await consumeToken(snapshot, {
        id: scanId,
        staffId: callerId,
        userId: member.id,
        tier: member.tier,
        night: getNightOf(now, timeZone),
        permits: {[scanId]: ['earn', 'redeem']},
        activeTxnCount: 0,
        expiresAt: now + SCAN_LIFETIME_MS,
        deleteAt: now + SCAN_LIFETIME_MS + UNDO_WINDOW_MS,
      });
    }

    const {displayName, pointsBalance, lifetimePoints, tier} = member;
    return {
      scanId,
      displayName,
      pointsBalance,
      lifetimePoints,
      tier,
      ...(token.perkId && {perkId: token.perkId}),
    };
  },
};
