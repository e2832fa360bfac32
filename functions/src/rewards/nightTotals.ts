// Counters are per staff member and never read, so awards at two bars do not contend.
import {FieldValue} from 'firebase-admin/firestore';
import type {Profile} from '../../../domain/accounts/types';
import {TIERS, type PointTxn} from '../../../domain/rewards/types';
import type {Scan} from '../../../domain/serverDocuments';
import {createHashId} from '../core/hash';
import type {Writer} from '../core/store';

const {increment} = FieldValue;

export const getTotalsId = (night: string, staffId: string): string =>
  createHashId(night, staffId);

/** Adds `txn` to the counters, or subtracts it when `sign` is -1. */
const updateCounters = (
  writer: Writer,
  txn: PointTxn,
  memberId: string,
  scan: Scan | null,
  sign: 1 | -1,
) => {
  const {night, staffId, staffName, userId, memberName} = txn;
  const isAward = txn.type === 'earn';
  const awardCounters = {
    awardCount: increment(isAward ? sign : 0),
    pointsAwarded: increment(isAward ? sign * txn.points : 0),
  };
  // A scan is counted from its first active transaction until its last is undone.
  const togglesScan = scan?.activeTxnCount === (sign === 1 ? 0 : 1);
  // An undo writes no ids or names: they may have changed or been erased since.
  const isUndo = sign === -1;

  writer.merge('staffTotals', txn.totalsId, {
    ...(!isUndo && {night, staffId, staffName}),
    ...awardCounters,
    redemptionCount: increment(isAward ? 0 : sign),
    scanCounts: Object.fromEntries(
      TIERS.map(tier => [
        tier,
        increment(togglesScan && tier === scan.tier ? sign : 0),
      ]),
    ),
  });
  if (isAward) {
    writer.merge('awardTallies', createHashId(txn.totalsId, memberId), {
      ...(!isUndo && {night, staffId, staffName, userId, memberName}),
      ...awardCounters,
    });
  }
  if (scan) {
    writer.update('scans', scan.id, {
      activeTxnCount: scan.activeTxnCount + sign,
    });
  }
};

export const addToTotals = (
  writer: Writer,
  txn: PointTxn,
  member: Pick<Profile, 'id'>,
  scan: Scan,
): void => {
  updateCounters(writer, txn, member.id, scan, 1);
  if (txn.tierBefore === 'standard' && txn.tierAfter !== 'standard') {
    writer.merge('staffTotals', txn.totalsId, {newVipCount: increment(1)});
    writer.update('users', member.id, {vipTotalsId: txn.totalsId});
  }
};

export const removeFromTotals = (
  writer: Writer,
  {original, adjust}: {original: PointTxn; adjust: PointTxn},
  member: Profile,
  scan: Scan | null,
): void => {
  updateCounters(writer, original, member.id, scan, -1);
  // The undone award need not be the one that crossed the threshold.
  const isDemoted =
    adjust.tierBefore !== 'standard' && adjust.tierAfter === 'standard';
  if (isDemoted && member.vipTotalsId) {
    writer.merge('staffTotals', member.vipTotalsId, {
      newVipCount: increment(-1),
    });
  }
};
