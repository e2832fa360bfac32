import './support/mockNativeLibraries';
import {beforeEach, expect, jest, test} from '@jest/globals';
import notifee, {AlarmType, type Notification} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type {PushMessage} from '../../domain/push/types';
import {createNotifications} from '../../src/native/notifications/notifications';
import type {ScheduledNotification} from '../../src/services/Notifications';
import {describeOnPlatform} from './support/describeOnPlatform';
import {fakeNotifeeModule} from './support/fakeNotifeeModule';

const REMINDER: ScheduledNotification = {
  id: 'reminder-1',
  title: 'Saffron Motel',
  body: 'Doors open in an hour',
  triggerAt: Date.now() + 3_600_000,
  target: {type: 'event', id: 'event-1'},
};
const MARKUP_TEXT = '<b>Rum &amp; Soda</b>\nTonight';

const notifications = createNotifications(AsyncStorage);

const scheduleReminder = async () => {
  await notifications.schedule(REMINDER);
  const [notification, trigger] =
    fakeNotifeeModule.createTriggerNotification.mock.lastCall!;
  return {notification, trigger};
};

const displayMessage = async (
  overrides: Partial<PushMessage> = {},
): Promise<Notification> => {
  await notifications.display({
    category: 'rewards',
    title: 'Points added',
    body: 'You earned 25 points',
    target: {type: 'me'},
    ...overrides,
  });
  return fakeNotifeeModule.displayNotification.mock.lastCall![0];
};

beforeEach(() => {
  jest.clearAllMocks();
});

test('a reminder carries its id and target', async () => {
  const {notification} = await scheduleReminder();
  expect(notification).toMatchObject({id: REMINDER.id, data: REMINDER.target});
});

test('a reminder uses an inexact alarm at its trigger time', async () => {
  const {trigger} = await scheduleReminder();
  expect(trigger).toMatchObject({
    timestamp: REMINDER.triggerAt,
    alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
});

test('a rescheduled reminder gets a new deliveryId', async () => {
  const first = await scheduleReminder();
  const second = await scheduleReminder();
  expect(second.notification.data?.deliveryId).not.toBe(
    first.notification.data?.deliveryId,
  );
});

test('a trigger time in the past rejects', async () => {
  await expect(
    notifications.schedule({...REMINDER, triggerAt: Date.now() - 1}),
  ).rejects.toThrow('must be in the future');
});

test('cancel removes only the scheduled notification', async () => {
  const cancelTrigger = jest.spyOn(notifee, 'cancelTriggerNotification');
  await notifications.cancel(REMINDER.id);
  expect(cancelTrigger).toHaveBeenCalledWith(REMINDER.id);
});

test('a message with an empty body is displayed', async () => {
  expect(await displayMessage({body: ''})).toMatchObject({body: ''});
});

describeOnPlatform('ios', () => {
  test('markup is passed through unchanged', async () => {
    expect(
      await displayMessage({title: MARKUP_TEXT, body: MARKUP_TEXT}),
    ).toMatchObject({title: MARKUP_TEXT, body: MARKUP_TEXT});
  });
});

describeOnPlatform('android', () => {
  test('markup is escaped in every text field', async () => {
    const expected = '&lt;b&gt;Rum &amp;amp; Soda&lt;/b&gt;<br>Tonight';
    expect(
      await displayMessage({title: MARKUP_TEXT, body: MARKUP_TEXT}),
    ).toMatchObject({
      title: expected,
      body: expected,
      android: {style: {text: expected}},
    });
  });

  test('a message uses the channel created for its category', async () => {
    const notification = await displayMessage({category: 'announcements'});
    expect(fakeNotifeeModule.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({id: 'announcements'}),
    );
    expect(notification.android?.channelId).toBe('announcements');
  });

  test('a tap launches the app', async () => {
    const notification = await displayMessage();
    expect(notification.android?.pressAction?.launchActivity).toBe('default');
  });
});
