import './support/mockNativeLibraries';
import {beforeEach, expect, jest, test} from '@jest/globals';
import notifee, {EventType, type Event} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {registerTapHandlers} from '../../src/native/notifications/tapHandlers';
import {describeOnPlatform} from './support/describeOnPlatform';
import {fakeNotifeeModule} from './support/fakeNotifeeModule';

const TARGET = {type: 'event', id: 'event-1'};
const TAP_DATA = {...TARGET, deliveryId: 'delivery-1'};

const onForegroundEvent = jest.spyOn(notifee, 'onForegroundEvent');
const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
const listener = jest.fn();

const createPressEvent = (data: Record<string, string> = TAP_DATA): Event => ({
  type: EventType.PRESS,
  detail: {notification: {id: 'reminder-1', data}},
});

const emitForegroundEvent = async (event: Event): Promise<void> =>
  onForegroundEvent.mock.lastCall![0](event);

const emitBackgroundEvent = (event: Event): Promise<void> =>
  onBackgroundEvent.mock.lastCall![0](event);

const flushPromises = (): Promise<void> =>
  new Promise(resolve => setImmediate(resolve));

/** Registers the handlers and subscribes, as a new app process does. */
const launchApp = async (): Promise<() => void> => {
  const subscribeToTaps = registerTapHandlers(AsyncStorage);
  const unsubscribe = subscribeToTaps(listener);
  await flushPromises();
  return unsubscribe;
};

beforeEach(async () => {
  jest.clearAllMocks();
  fakeNotifeeModule.getInitialNotification.mockResolvedValue(null);
  await AsyncStorage.clear();
});

test('a foreground tap is reported', async () => {
  await launchApp();
  await emitForegroundEvent(createPressEvent());
  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test('a background tap is reported', async () => {
  await launchApp();
  await emitBackgroundEvent(createPressEvent());
  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test('a tap before any subscription reaches only the first subscriber', async () => {
  const secondListener = jest.fn();
  const subscribeToTaps = registerTapHandlers(AsyncStorage);
  await emitForegroundEvent(createPressEvent());

  subscribeToTaps(listener);
  subscribeToTaps(secondListener);

  expect(listener.mock.calls).toEqual([[TARGET]]);
  expect(secondListener).not.toHaveBeenCalled();
});

test('two deliveries of one reminder are both reported', async () => {
  await launchApp();
  await emitForegroundEvent(createPressEvent());
  await emitForegroundEvent(
    createPressEvent({...TARGET, deliveryId: 'delivery-2'}),
  );
  expect(listener).toHaveBeenCalledTimes(2);
});

test('a delivery event is ignored', async () => {
  await launchApp();
  await emitForegroundEvent({...createPressEvent(), type: EventType.DELIVERED});
  expect(listener).not.toHaveBeenCalled();
});

test('a tap with an invalid target is ignored', async () => {
  await launchApp();
  await emitForegroundEvent(createPressEvent({...TAP_DATA, type: 'unknown'}));
  expect(listener).not.toHaveBeenCalled();
});

test("a tap on a push vendor's notification is ignored", async () => {
  await launchApp();
  await emitForegroundEvent(createPressEvent(TARGET));
  expect(listener).not.toHaveBeenCalled();
});

test('an unsubscribed listener is not called', async () => {
  const unsubscribe = await launchApp();
  unsubscribe();
  await emitForegroundEvent(createPressEvent());
  expect(listener).not.toHaveBeenCalled();
});

test('a tap is reported when storage fails', async () => {
  jest
    .mocked(AsyncStorage.getItem)
    .mockRejectedValueOnce(new Error('I/O error'));
  jest
    .mocked(AsyncStorage.setItem)
    .mockRejectedValueOnce(new Error('Disk full'));
  await launchApp();
  await emitForegroundEvent(createPressEvent());
  expect(listener).toHaveBeenCalledTimes(1);
});

describeOnPlatform('android', () => {
  beforeEach(() => {
    fakeNotifeeModule.getInitialNotification.mockResolvedValue({
      notification: {data: TAP_DATA},
    });
  });

  test('the launch tap is reported', async () => {
    await launchApp();
    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  test('a launch tap that also arrives as an event is reported once', async () => {
    await Promise.all([launchApp(), emitBackgroundEvent(createPressEvent())]);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a launch tap replayed in a new process is not reported again', async () => {
    await launchApp();
    await launchApp();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
