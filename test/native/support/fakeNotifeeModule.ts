import {jest} from '@jest/globals';
import type {
  AndroidChannel,
  Notification,
  Trigger,
} from '@notifee/react-native';

export const fakeNotifeeModule = {
  ANDROID_API_LEVEL: 36,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancelAllNotifications: jest.fn(async () => {}),
  cancelTriggerNotification: jest.fn(async (_id: string) => {}),
  cancelAllNotificationsWithIds: jest.fn(async (_ids: string[]) => {}),
  createChannel: jest.fn(async (_channel: AndroidChannel) => {}),
  createTriggerNotification: jest.fn(
    async (_notification: Notification, _trigger: Trigger) => {},
  ),
  displayNotification: jest.fn(async (_notification: Notification) => {}),
  getInitialNotification: jest.fn(
    async (): Promise<{notification: Notification} | null> => null,
  ),
};
