import {beforeEach, expect, jest, test} from '@jest/globals';
import {CallError} from '../../../domain/callError';
import {MINUTE_MS, SECOND_MS} from '../../../domain/time/durations';
import {NOW} from '../support/builders';
import {
  launchRuntime,
  listCallInputs,
  runtime,
  server,
  signIn,
} from '../support/runtimeFixture';
import {delayNextCall, flushPromises} from '../support/timers';

const getToken = () => runtime.qrTokens.getState().current?.token;
const advanceSeconds = seconds =>
  jest.advanceTimersByTimeAsync(seconds * SECOND_MS);

const subscribeToTokens = async (perkId = null) => {
  const unsubscribe = runtime.qrTokens.keepFresh(perkId);
  await flushPromises();
  return unsubscribe;
};

beforeEach(async () => {
  let tokenCount = 0;
  server.api.call.mockImplementation(async () => {
    const token = `token-${++tokenCount}`;
    server.setDocument('qrTokens', {
      id: token,
      scanId: null,
      expiresAt: NOW + 90 * SECOND_MS,
    });
    return {token, shortCode: 'K7M4TX', expiresInSeconds: 90};
  });
  await launchRuntime();
  await signIn();
});

test.each([0, -10, 10])(
  'refreshes after 60 s with a clock error of %i minutes',
  async errorMinutes => {
    jest.setSystemTime(NOW + errorMinutes * MINUTE_MS);
    await subscribeToTokens();

    await advanceSeconds(59);
    expect(getToken()).toBe('token-1');

    await advanceSeconds(1);
    expect(getToken()).toBe('token-2');
  },
);

test('replaces a scanned token immediately', async () => {
  await subscribeToTokens();

  server.setDocument('qrTokens', {id: 'token-1', scanId: 'scan'});
  await flushPromises();

  expect(getToken()).toBe('token-2');
});

test('keeps a token until it expires while refreshes fail', async () => {
  await subscribeToTokens();
  server.api.call.mockRejectedValue(new CallError('no-response'));

  await advanceSeconds(89);
  expect(getToken()).toBe('token-1');

  await advanceSeconds(1);
  expect(getToken()).toBeUndefined();
});

test('counts the lifetime from the request, not from a slow response', async () => {
  delayNextCall(server.api.call, 10 * SECOND_MS);
  await subscribeToTokens();

  await advanceSeconds(10);

  expect(runtime.qrTokens.getState().current.expiresAt).toBe(
    NOW + 90 * SECOND_MS,
  );
});

test('retries a failed request and clears its error', async () => {
  server.api.call.mockRejectedValueOnce(new CallError('no-response'));
  await subscribeToTokens();
  expect(runtime.qrTokens.getState().error).toBeInstanceOf(CallError);

  await advanceSeconds(3);

  expect(runtime.qrTokens.getState()).toMatchObject({
    current: {token: 'token-1'},
    error: null,
  });
});

test('waits for retryAfterSeconds when rate limited', async () => {
  server.api.call.mockRejectedValueOnce(
    new CallError('rate-limited', {retryAfterSeconds: 20}),
  );
  await subscribeToTokens();

  await advanceSeconds(19);
  expect(getToken()).toBeUndefined();

  await advanceSeconds(1);
  expect(getToken()).toBe('token-1');
});

test('requests a new token when the perk changes', async () => {
  await subscribeToTokens();
  await subscribeToTokens('fries');

  expect(listCallInputs('issueQrToken')).toEqual([
    {perkId: null},
    {perkId: 'fries'},
  ]);
});

test('ignores a late token for the previous perk', async () => {
  delayNextCall(server.api.call, SECOND_MS);
  await subscribeToTokens('draft');
  await subscribeToTokens('fries');

  await advanceSeconds(1);

  expect(runtime.qrTokens.getState().current).toMatchObject({
    token: 'token-1',
    perkId: 'fries',
  });
});

test('requests nothing after its subscriber leaves', async () => {
  const unsubscribe = await subscribeToTokens();

  unsubscribe();
  await advanceSeconds(300);

  expect(listCallInputs('issueQrToken')).toHaveLength(1);
});

test('keeps its schedule when the next screen subscribes before the previous one leaves', async () => {
  const unsubscribePrevious = await subscribeToTokens();
  await subscribeToTokens();

  unsubscribePrevious();
  await advanceSeconds(60);

  expect(getToken()).toBe('token-2');
});

test.each([0, 1])(
  'signing out drops a token whose response takes %i s',
  async delaySeconds => {
    delayNextCall(server.api.call, delaySeconds * SECOND_MS);
    await subscribeToTokens();

    await runtime.session.signOut();
    await advanceSeconds(1);

    expect(getToken()).toBeUndefined();
  },
);
