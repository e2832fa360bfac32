import {expect, jest, test} from '@jest/globals';
import {
  launchRuntime,
  runtime,
  server,
  signIn,
  stopRuntime,
} from '../support/runtimeFixture';

const {AppState} = jest.requireMock('react-native');

test('tonight rolls over at 06:00 in venue time', async () => {
  jest.setSystemTime(Date.parse('2027-01-16T10:59:30Z'));
  await launchRuntime();
  expect(runtime.clock.getState().tonight).toBe('2027-01-15');

  await jest.advanceTimersByTimeAsync(30_000);

  expect(runtime.clock.getState().tonight).toBe('2027-01-16');
});

test('an app that becomes active while it loads its storage is in the foreground', async () => {
  AppState.currentState = 'background';
  const launch = launchRuntime();

  AppState.currentState = 'active';
  await launch;

  expect(runtime.foreground.getState()).toBe(true);
});

test('stopping leaves no timer or listener', async () => {
  await launchRuntime();
  await signIn();

  stopRuntime();

  expect(jest.getTimerCount()).toBe(0);
  expect(server.getListenerCount()).toBe(0);
});
