import {CallError, createInvalidFieldError} from '../../../domain/callError';
import {
  getUndoRestriction,
  type UndoRestriction,
} from '../../../domain/rewards/ledger';
import type {PointTxn, UndoReceipt} from '../../../domain/rewards/types';
import {isActiveProfile, requireStaff} from '../core/access';
import type {CallDefinition} from '../core/callDefinition';
import {runTransaction} from '../core/store';
import {removeFromTotals} from './nightTotals';
import {getAdjustId, recordTxn, toReceipt} from './recordTxn';
import {getNextScanId, getScanDocumentId, isScanOpen} from './scans';

const createUndoError = (restriction: UndoRestriction): CallError => {
  if (restriction === 'adjust') {
    return createInvalidFieldError('txnId', 'A correction can’t be undone.');
  }
  return restriction === 'anonymous'
    ? createInvalidFieldError('txnId', 'This member has deleted their account.')
    : new CallError(restriction);
};

const toUndoReceipt = (adjust: PointTxn, callerId: string): UndoReceipt => ({
  ...toReceipt(adjust),
  ...(adjust.scanId && adjust.staffId === callerId && {scanId: adjust.scanId}),
});

export const undoPointTxn: CallDefinition<'undoPointTxn'> = {
  access: 'staffClaim',
  handle: (context, {txnId, note}) =>
    runTransaction(context.db, async transaction => {
      const adjustId = getAdjustId(txnId);
      const [callerProfile, original, existingAdjust] =
        await transaction.getAll(
          ['users', context.callerId],
          ['pointTxns', txnId],
          ['pointTxns', adjustId],
        );
      const staff = requireStaff(callerProfile);
      if (existingAdjust) {
        return toUndoReceipt(existingAdjust, staff.id);
      }
      if (!original) {
        throw new CallError('not-found');
      }
      const restriction = getUndoRestriction(
        original,
        staff.id,
        context.getNow(),
      );
      if (restriction) {
        throw createUndoError(restriction);
      }

      const {userId, scanId} = original;
      const [member, scan] = await Promise.all([
        userId ? transaction.get('users', userId) : null,
        scanId ? transaction.get('scans', getScanDocumentId(scanId)) : null,
      ]);
      if (!isActiveProfile(member)) {
        throw createUndoError('anonymous');
      }
      if (member.pointsBalance < original.points) {
        throw new CallError('points-spent');
      }

      const action = original.type === 'earn' ? 'earn' : 'redeem';
      const nextScanId =
        scan && isScanOpen(context, scan) ? getNextScanId(scan) : null;
      if (scan && nextScanId) {
        transaction.update('scans', scan.id, {
          permits: {...scan.permits, [nextScanId]: [action]},
        });
      }

      const adjust = recordTxn(
        context,
        transaction,
        {staff, member, action},
        {
          ...original,
          id: adjustId,
          type: 'adjust',
          reversedType: action,
          points: 0 - original.points,
          scanId: nextScanId,
          note,
        },
      );
      transaction.update('pointTxns', txnId, {undoneAt: adjust.createdAt});
      // An imported transaction was never added to any totals.
      if (original.totalsId) {
        removeFromTotals(transaction, {original, adjust}, member, scan);
      }
      return toUndoReceipt(adjust, staff.id);
    }),
};
