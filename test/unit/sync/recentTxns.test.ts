import {beforeEach, expect, jest, test} from '@jest/globals';
import {MINUTE_MS} from '../../../domain/time/durations';
import {buildProfile, NOW} from '../support/builders';
import {
  launchRuntime,
  runtime,
  server,
  signIn,
} from '../support/runtimeFixture';
import {flushPromises} from '../support/timers';

const TXN = {id: 'earn-1', userId: 'maya', points: 25, createdAt: NOW};

const recordTxn = async () => {
  server.setDocument('pointTxns', TXN);
  server.setDocument('users', buildProfile({lastTxn: TXN}));
  await flushPromises();
};

beforeEach(async () => {
  await launchRuntime();
  await signIn();
});

test('a new transaction on the profile refreshes the list', async () => {
  await recordTxn();
  expect(runtime.local.recentTxns.getState()).toEqual([TXN]);
});

test('another profile change reads no transactions', async () => {
  await recordTxn();
  server.api.fetchDocuments.mockClear();

  server.setDocument(
    'users',
    buildProfile({lastTxn: TXN, displayName: 'Renamed'}),
  );
  await flushPromises();

  expect(server.api.fetchDocuments).not.toHaveBeenCalled();
});

test('a failed fetch is retried within a minute', async () => {
  server.api.fetchDocuments.mockRejectedValueOnce(new Error('unavailable'));
  await recordTxn();
  expect(runtime.local.recentTxns.getState()).toEqual([]);

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(runtime.local.recentTxns.getState()).toEqual([TXN]);
});
