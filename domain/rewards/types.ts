export const TIERS = ['standard', 'vip', 'vip_plus'] as const;
export type Tier = (typeof TIERS)[number];

/** The two transactions that one scan permits. */
export type ScanAction = 'earn' | 'redeem';

export interface PointsSummary {
  pointsBalance: number;
  lifetimePoints: number;
  tier: Tier;
}

export interface Receipt extends PointsSummary {
  txnId: string;
  /** Signed. */
  points: number;
}

export interface UndoReceipt extends Receipt {
  /** Permits the undone action again while the original scan is valid. */
  scanId?: string;
}

export interface IssuedQrToken {
  token: string;
  shortCode: string;
  expiresInSeconds: number;
}

export interface ScanResult extends PointsSummary {
  scanId: string;
  displayName: string;
  perkId?: string;
}

export interface QrToken {
  id: string;
  userId: string;
  token: string;
  shortCode: string;
  perkId: string | null;
  /** Null until the token is scanned. */
  scanId: string | null;
  expiresAt: number;
  deleteAt: number;
}

/** Ids and names become null when that person deletes their account. */
export interface Parties {
  userId: string | null;
  memberName: string | null;
  staffId: string | null;
  staffName: string | null;
}

/** The part of a transaction that its member's receipt shows. It names nobody. */
export type TxnSummary = Pick<
  PointTxn,
  | 'id'
  | 'type'
  | 'reversedType'
  | 'points'
  | 'purchaseCents'
  | 'perkName'
  | 'tierBefore'
>;

export interface PointTxn extends Parties {
  id: string;
  type: ScanAction | 'adjust';
  /** Signed. */
  points: number;
  purchaseCents: number | null;
  perkId: string | null;
  perkName: string | null;
  note: string | null;
  tierBefore: Tier;
  tierAfter: Tier;
  balanceAfter: number;
  lifetimeAfter: number;
  /** On an adjust, the replacement scan that the undo issued, if any. */
  scanId: string | null;
  /** On an adjust, the type of the transaction that it reverses. */
  reversedType: ScanAction | null;
  undoneAt: number | null;
  /** An adjust takes the night of the transaction that it reverses. */
  night: string;
  /** The `staffTotals` document that counts this transaction. */
  totalsId: string;
  createdAt: number;
}

export interface NightTotals {
  pointsAwarded: number;
  awardCount: number;
  redemptionCount: number;
  newVipCount: number;
  /** Scans with at least one transaction that is not undone. */
  scanCounts: Record<Tier, number>;
}

/** One staff member's totals for one night, net of undos. */
export interface StaffTotals
  extends NightTotals,
    Pick<Parties, 'staffId' | 'staffName'> {
  id: string;
  night: string;
}

/** One staff member's awards to one member in one night, net of undos. */
export interface AwardTally extends Parties {
  id: string;
  night: string;
  awardCount: number;
  pointsAwarded: number;
}
