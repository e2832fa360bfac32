import type {Profile} from '../../../domain/accounts/types';
import type {PushMessage} from '../../../domain/push/types';
import {describeTxn} from '../../../domain/rewards/ledger';
import {
  applyPoints,
  formatSignedPoints,
  isTierAtLeast,
  TIER_LABELS,
} from '../../../domain/rewards/points';
import type {
  PointTxn,
  Receipt,
  ScanAction,
  TxnSummary,
} from '../../../domain/rewards/types';
import {formatCount} from '../../../domain/text';
import type {Writer} from '../core/store';
import {enqueuePush} from '../push/pushJobs';
import type {ServerContext} from '../services/ServerServices';

export type TxnDetails = Pick<
  PointTxn,
  'points' | 'purchaseCents' | 'perkId' | 'perkName'
>;

type TxnInput = TxnDetails &
  Pick<
    PointTxn,
    'id' | 'type' | 'reversedType' | 'note' | 'scanId' | 'night' | 'totalsId'
  >;

/** Derived from the undone transaction's id, so a repeated undo finds it. */
export const getAdjustId = (txnId: string): string => `undo-${txnId}`;

export const toReceipt = (txn: PointTxn): Receipt => ({
  txnId: txn.id,
  points: txn.points,
  pointsBalance: txn.balanceAfter,
  lifetimePoints: txn.lifetimeAfter,
  tier: txn.tierAfter,
});

const toSummary = (txn: PointTxn): TxnSummary => ({
  id: txn.id,
  type: txn.type,
  reversedType: txn.reversedType,
  points: txn.points,
  purchaseCents: txn.purchaseCents,
  perkName: txn.perkName,
  tierBefore: txn.tierBefore,
});

const composePush = (txn: PointTxn): PushMessage => {
  const change = formatSignedPoints(txn.points);
  return {
    category: 'rewards',
    title: isTierAtLeast(txn.tierBefore, txn.tierAfter)
      ? change
      : `${change}, and you’re ${TIER_LABELS[txn.tierAfter]}`,
    body: `${describeTxn(txn)}. You have ${formatCount(
      txn.balanceAfter,
      'point',
    )}.`,
    target: {type: 'me'},
  };
};

/** The only code that changes a balance, always together with its ledger entry. */
export const recordTxn = (
  context: ServerContext,
  writer: Writer,
  {
    staff,
    member,
    action,
  }: {staff: Profile; member: Profile; action: ScanAction},
  input: TxnInput,
): PointTxn => {
  const after = applyPoints(member, action, input.points);
  const txn: PointTxn = {
    ...input,
    userId: member.id,
    memberName: member.displayName,
    staffId: staff.id,
    staffName: staff.displayName,
    tierBefore: member.tier,
    tierAfter: after.tier,
    balanceAfter: after.pointsBalance,
    lifetimeAfter: after.lifetimePoints,
    undoneAt: null,
    createdAt: context.getNow(),
  };

  writer.set('pointTxns', txn);
  writer.update('users', member.id, {...after, lastTxn: toSummary(txn)});
  if (member.pushOptIn.rewards) {
    enqueuePush(
      context,
      writer,
      {type: 'user', userId: member.id},
      composePush(txn),
    );
  }
  return txn;
};
