import {sumBy} from '../arrays';
import {DAY_MS} from '../time/durations';
import type {NightTotals, Parties, PointTxn, TxnSummary} from './types';

export const UNDO_WINDOW_MS = 7 * DAY_MS;

/** A tally above either threshold is flagged in the ledger. */
export const FLAG_THRESHOLDS = {awardCount: 5, pointsAwarded: 1000} as const;

export type UndoRestriction =
  | 'adjust'
  | 'anonymous'
  | 'own-account'
  | 'too-old';

/** Returns why `staffId` cannot undo `txn`, or null if they can. */
export const getUndoRestriction = (
  txn: PointTxn,
  staffId: string,
  now: number,
): UndoRestriction | null => {
  if (txn.type === 'adjust') {
    return 'adjust';
  }
  if (txn.userId === null) {
    return 'anonymous';
  }
  if (txn.userId === staffId) {
    return 'own-account';
  }
  return now - txn.createdAt > UNDO_WINDOW_MS ? 'too-old' : null;
};

export const getMemberName = ({
  memberName,
}: Pick<Parties, 'memberName'>): string => memberName ?? 'Former member';

export const getStaffName = ({staffName}: Pick<Parties, 'staffName'>): string =>
  staffName ?? 'Former staff';

export const describeTxn = (txn: TxnSummary): string => {
  const perkName = txn.perkName ?? 'Perk';
  if (txn.type === 'redeem') {
    return perkName;
  }
  if (txn.type === 'earn') {
    return txn.purchaseCents === null ? 'Points from staff' : 'Bar purchase';
  }
  return txn.reversedType === 'redeem'
    ? `${perkName} undone, points returned`
    : 'Award undone by staff';
};

export const sumNightTotals = (rows: readonly NightTotals[]): NightTotals => ({
  pointsAwarded: sumBy(rows, row => row.pointsAwarded),
  awardCount: sumBy(rows, row => row.awardCount),
  redemptionCount: sumBy(rows, row => row.redemptionCount),
  newVipCount: sumBy(rows, row => row.newVipCount),
  scanCounts: {
    standard: sumBy(rows, row => row.scanCounts.standard),
    vip: sumBy(rows, row => row.scanCounts.vip),
    vip_plus: sumBy(rows, row => row.scanCounts.vip_plus),
  },
});
