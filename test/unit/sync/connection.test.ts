import {expect, jest, test} from '@jest/globals';
import {MINUTE_MS} from '../../../domain/time/durations';
import {buildPerk} from '../support/builders';
import {
  launchRuntime,
  runtime,
  saveContent,
  server,
  services,
  setAppState,
} from '../support/runtimeFixture';
import {delayNextCall, flushPromises} from '../support/timers';

const getConnection = () => runtime.connection.getState();

test('a server that is silent for 5 s counts as offline', async () => {
  server.setReachable(false);
  await launchRuntime();

  await jest.advanceTimersByTimeAsync(4999);
  expect(getConnection().isOnline).toBe(true);

  await jest.advanceTimersByTimeAsync(1);
  expect(getConnection().isOnline).toBe(false);
});

test('a response after a silence counts as online', async () => {
  server.setReachable(false);
  await launchRuntime();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  server.setReachable(true);
  await flushPromises();

  expect(getConnection().isOnline).toBe(true);
});

test('the cache is stale from 5 s into a pull until the pull completes', async () => {
  delayNextCall(server.api.fetchDocuments, 18_000);
  await launchRuntime();

  await jest.advanceTimersByTimeAsync(5000);
  expect(getConnection().isCacheStale).toBe(true);

  await jest.advanceTimersByTimeAsync(13_000);
  expect(getConnection().isCacheStale).toBe(false);
});

test('a slow pull is not aborted by a reconnect', async () => {
  delayNextCall(server.api.fetchDocuments, 18_000);
  await launchRuntime();

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(server.api.reconnect).not.toHaveBeenCalled();
});

test('a failed pull is retried automatically', async () => {
  await saveContent('perks', buildPerk());
  server.api.fetchDocuments.mockRejectedValueOnce(new Error('unavailable'));
  await launchRuntime();
  expect(getConnection().isCacheStale).toBe(true);

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(getConnection().isCacheStale).toBe(false);
  expect(runtime.catalogue.getState().perks).toHaveLength(1);
});

test('the online state follows the link without a delay', async () => {
  await launchRuntime();

  services.setLinkUp(false);
  expect(getConnection().isOnline).toBe(false);

  services.setLinkUp(true);
  await flushPromises();
  expect(getConnection().isOnline).toBe(true);
});

test('retries pause in the background and resume in the foreground', async () => {
  server.setReachable(false);
  await launchRuntime();

  setAppState('background');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(server.api.reconnect).not.toHaveBeenCalled();

  setAppState('active');
  expect(server.api.reconnect).toHaveBeenCalledTimes(1);
});
