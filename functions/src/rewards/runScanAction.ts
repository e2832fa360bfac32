import type {Profile} from '../../../domain/accounts/types';
import {CallError} from '../../../domain/callError';
import type {Perk} from '../../../domain/catalogue/types';
import type {
  PointTxn,
  Receipt,
  ScanAction,
} from '../../../domain/rewards/types';
import {isActiveProfile, requireStaff} from '../core/access';
import type {CallerContext} from '../core/callDefinition';
import {runTransaction} from '../core/store';
import {addToTotals, getTotalsId} from './nightTotals';
import {recordTxn, toReceipt, type TxnDetails} from './recordTxn';
import {getScanDocumentId, requireValidScan} from './scans';

interface ScanActionRequest {
  scanId: string;
  action: ScanAction;
  /** The perk to read in the transaction and pass to `getDetails`. */
  perkId?: string;
  /** True if `txn` was created from this request's input. */
  isSameRequest(txn: PointTxn): boolean;
  /** Throws to reject the action, which leaves the scan usable. */
  getDetails(member: Profile, perk: Perk | null): TxnDetails;
}

/**
 * Runs an award or a redemption exactly once. The transaction's id derives
 * from the scan and the action, so a repeat finds it and returns its receipt.
 */
export const runScanAction = (
  context: CallerContext,
  {scanId, action, perkId, isSameRequest, getDetails}: ScanActionRequest,
): Promise<Receipt> =>
  runTransaction(context.db, async transaction => {
    const txnId = `${action}-${scanId}`;
    const [callerProfile, existingTxn, storedScan] = await transaction.getAll(
      ['users', context.callerId],
      ['pointTxns', txnId],
      ['scans', getScanDocumentId(scanId)],
    );
    const staff = requireStaff(callerProfile);

    if (existingTxn) {
      if (existingTxn.staffId !== staff.id) {
        throw new CallError('scan-expired');
      }
      if (!isSameRequest(existingTxn)) {
        throw new CallError('scan-used');
      }
      return toReceipt(existingTxn);
    }

    const scan = requireValidScan(context, storedScan, scanId);
    if (!scan.permits[scanId]?.includes(action)) {
      throw new CallError('scan-used');
    }
    const [member, perk = null] = perkId
      ? await transaction.getAll(['users', scan.userId], ['perks', perkId])
      : await transaction.getAll(['users', scan.userId]);
    if (!isActiveProfile(member)) {
      throw new CallError('scan-expired');
    }

    const txn = recordTxn(
      context,
      transaction,
      {staff, member, action},
      {
        ...getDetails(member, perk),
        id: txnId,
        type: action,
        reversedType: null,
        note: null,
        scanId,
        night: scan.night,
        totalsId: getTotalsId(scan.night, staff.id),
      },
    );
    addToTotals(transaction, txn, member, scan);
    return toReceipt(txn);
  });
