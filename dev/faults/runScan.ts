import assert from 'node:assert/strict';
import type {FaultyClient} from './faultyClient';
import type {CallResponse} from './httpClient';
import {
  predictAward,
  predictRedemption,
  predictUndo,
  summarizeEntries,
  type ModelEntry,
  type Prediction,
} from './model';
import type {PlannedScan} from './plan';

export interface Account {
  id: string;
  idToken: string;
  /** The ledger that the model expects. */
  entries: Array<ModelEntry & {txnId: string}>;
}

/** Asserts that the response matches `prediction`, and records its entry, if any. */
const recordResponse = (
  member: Account,
  prediction: Prediction,
  {result, error}: CallResponse<'awardPoints' | 'redeemPerk' | 'undoPointTxn'>,
) => {
  if ('reason' in prediction) {
    assert.equal(error?.details?.reason, prediction.reason);
    return null;
  }
  assert.ok(result, `Expected a receipt, got ${JSON.stringify(error)}`);
  const {txnId, points, pointsBalance, lifetimePoints, tier} = result;
  const entry = {...prediction, txnId};
  member.entries.push(entry);
  assert.deepEqual(
    {points, pointsBalance, lifetimePoints, tier},
    {points: prediction.points, ...summarizeEntries(member.entries)},
  );
  return entry;
};

export const runScan = async (
  {call}: FaultyClient,
  {member, staff, tokenFault, scanFault, actions}: PlannedScan<Account>,
): Promise<void> => {
  const issued = await call(member.idToken, 'issueQrToken', {}, tokenFault);
  assert.ok(issued.result, `issueQrToken failed: ${issued.error?.message}`);
  const scanInput = {token: issued.result.token, attemptId: 'attempt'};
  const scan = await call(staff.idToken, 'scanToken', scanInput, scanFault);
  assert.ok(scan.result, `scanToken failed: ${scan.error?.message}`);
  const {scanId} = scan.result;

  const undos = [];
  for (const {fault, undoFault, ...action} of actions) {
    const entry =
      'perk' in action
        ? recordResponse(
            member,
            predictRedemption(member.entries, action.perk),
            await call(
              staff.idToken,
              'redeemPerk',
              {scanId, perkId: action.perk.id},
              fault,
            ),
          )
        : recordResponse(
            member,
            predictAward(action.purchaseCents),
            await call(
              staff.idToken,
              'awardPoints',
              {scanId, ...action},
              fault,
            ),
          );
    if (entry && undoFault) {
      undos.push({entry, undoFault});
    }
  }

  for (const {entry, undoFault} of undos) {
    recordResponse(
      member,
      predictUndo(member.entries, entry),
      await call(
        staff.idToken,
        'undoPointTxn',
        {txnId: entry.txnId},
        undoFault,
      ),
    );
  }
};
