import {beforeEach, expect, jest, test} from '@jest/globals';
import {CallError} from '../../../domain/callError';
import {buildProfile} from '../support/builders';
import {
  launchRuntime,
  listCallInputs,
  runtime,
  server,
  signIn,
} from '../support/runtimeFixture';
import {delayNextCall, flushPromises} from '../support/timers';

const buildAward = (scanId = 'scan') => ({
  member: {scanId, scanIds: {earn: scanId, redeem: scanId}},
  request: {action: 'earn', amount: {purchaseCents: 2540}},
});

const getPendingAction = () => runtime.local.pendingScanAction.getState();

const sendFailingAward = async (reason, award = buildAward()) => {
  server.api.call.mockRejectedValueOnce(new CallError(reason));
  await expect(runtime.sendScanAction(award)).rejects.toMatchObject({reason});
};

beforeEach(async () => {
  await launchRuntime();
  await signIn(buildProfile({role: 'staff'}));
});

test('an action in flight at a restart is resent with the same input', async () => {
  server.api.call.mockReturnValueOnce(new Promise(() => {}));
  runtime.sendScanAction(buildAward());
  await launchRuntime();

  await runtime.sendScanAction(getPendingAction());

  const input = {scanId: 'scan', purchaseCents: 2540};
  expect(listCallInputs('awardPoints')).toEqual([input, input]);
});

test('an answered action is not pending after a restart', async () => {
  await runtime.sendScanAction(buildAward());

  await launchRuntime();

  expect(getPendingAction()).toBeNull();
});

test.each(['no-response', 'busy', 'signed-out'])(
  'an action stays pending after %s',
  async reason => {
    await sendFailingAward(reason);

    expect(getPendingAction()).toEqual(buildAward());
  },
);

test('a final rejection clears the pending action', async () => {
  await sendFailingAward('scan-expired');

  expect(getPendingAction()).toBeNull();
});

test('a resend joins the request in flight', async () => {
  await Promise.all([
    runtime.sendScanAction(buildAward()),
    runtime.sendScanAction(buildAward()),
  ]);

  expect(listCallInputs('awardPoints')).toHaveLength(1);
});

test('an action for another scan gets its own receipt', async () => {
  server.api.call.mockImplementation(async (_, {scanId}) => ({txnId: scanId}));

  const receipts = await Promise.all([
    runtime.sendScanAction(buildAward('first')),
    runtime.sendScanAction(buildAward('second')),
  ]);

  expect(receipts).toEqual([{txnId: 'first'}, {txnId: 'second'}]);
});

test('a late response does not clear the pending action of another scan', async () => {
  delayNextCall(server.api.call, 1000);
  delayNextCall(server.api.call, 2000);
  runtime.sendScanAction(buildAward('first'));
  await flushPromises();
  runtime.sendScanAction(buildAward('second'));

  await jest.advanceTimersByTimeAsync(1000);

  expect(getPendingAction()).toEqual(buildAward('second'));
});

test('a redemption after an undo uses the replacement scan id', async () => {
  await runtime.sendScanAction({
    member: {scanId: 'scan', scanIds: {redeem: 'replacement'}},
    request: {action: 'redeem', perkId: 'fries', perkName: 'Fries'},
  });

  expect(listCallInputs('redeemPerk')).toEqual([
    {scanId: 'replacement', perkId: 'fries'},
  ]);
});
