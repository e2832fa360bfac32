import {beforeEach, expect, jest, test} from '@jest/globals';
import {CallError} from '../../../domain/callError';
import {MINUTE_MS} from '../../../domain/time/durations';
import {buildProfile} from '../support/builders';
import {
  launchRuntime,
  listCallInputs,
  runtime,
  server,
  services,
  signIn,
} from '../support/runtimeFixture';
import {delayNextCall, flushPromises} from '../support/timers';

const OPTED_IN_PROFILE = buildProfile({
  pushOptIn: {events: true, announcements: false, rewards: false},
});

beforeEach(launchRuntime);

test('a member with every category off is not registered', async () => {
  await signIn();

  expect(services.push.register).not.toHaveBeenCalled();
});

test('a member with a category on is registered once', async () => {
  await signIn(OPTED_IN_PROFILE);
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

  expect(listCallInputs('registerPush')).toMatchObject([
    {pushToken: 'push-token'},
  ]);
});

test('a launch registers a rotated token under the same device id', async () => {
  await signIn(OPTED_IN_PROFILE);
  services.push.register.mockResolvedValue('rotated');

  await launchRuntime();

  const [firstInput, secondInput] = listCallInputs('registerPush');
  expect(secondInput).toEqual({...firstInput, pushToken: 'rotated'});
});

test('a failed registration is retried within a minute', async () => {
  await signIn();
  server.api.call.mockRejectedValueOnce(new CallError('no-response'));
  server.setDocument('users', OPTED_IN_PROFILE);

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(listCallInputs('registerPush')).toHaveLength(2);
});

test.each([
  ['opting out', () => server.setDocument('users', buildProfile())],
  ['signing out', () => runtime.session.signOut()],
])('%s unregisters the phone', async (_, endSubscription) => {
  await signIn(OPTED_IN_PROFILE);

  await endSubscription();
  await flushPromises();

  expect(listCallInputs('unregisterPush')).toEqual(
    listCallInputs('registerPush'),
  );
  expect(services.push.unregister).toHaveBeenCalledTimes(1);
});

test('signing out during a registration unregisters after it', async () => {
  delayNextCall(server.api.call, 1000);
  await signIn(OPTED_IN_PROFILE);

  await runtime.session.signOut();
  await jest.advanceTimersByTimeAsync(1000);

  expect(server.api.call.mock.lastCall[0]).toBe('unregisterPush');
});

test('a failed unregistration is retried after a restart', async () => {
  await signIn(OPTED_IN_PROFILE);
  server.api.call.mockRejectedValue(new CallError('no-response'));
  await runtime.session.signOut();
  await flushPromises();
  server.api.call.mockReset();

  await launchRuntime();

  expect(listCallInputs('unregisterPush')).toHaveLength(1);
});

test.each([
  ['events', 1],
  ['announcements', 0],
])(
  'a message in category %s is displayed %i times',
  async (category, displayCount) => {
    await signIn(OPTED_IN_PROFILE);
    const [deliverMessage] = services.push.subscribeToMessages.mock.lastCall;

    deliverMessage({category});

    expect(services.notifications.display).toHaveBeenCalledTimes(displayCount);
  },
);
