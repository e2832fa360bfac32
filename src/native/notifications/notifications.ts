import notifee, {
  AlarmType,
  AndroidImportance,
  TriggerType,
} from '@notifee/react-native';
import type {PushCategory} from '../../../domain/push/types';
import type {KeyValueStorage} from '../../services/KeyValueStorage';
import type {Notifications} from '../../services/Notifications';
import {buildNotification} from './buildNotification';
import {registerTapHandlers} from './tapHandlers';

type ChannelId = PushCategory | 'reminders';

/** Users see these names in Android's notification settings. */
const CHANNEL_NAMES: Record<ChannelId, string> = {
  reminders: 'Show reminders',
  events: 'Shows',
  announcements: 'Announcements',
  rewards: 'Rewards',
};

/** Idempotent on Android, and a no-op on iOS. */
const ensureChannel = async (id: ChannelId): Promise<void> => {
  await notifee.createChannel({
    id,
    name: CHANNEL_NAMES[id],
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
};

export const createNotifications = (
  storage: KeyValueStorage,
): Notifications => ({
  schedule: async ({id, triggerAt, ...content}) => {
    await ensureChannel('reminders');
    await notifee.createTriggerNotification(
      {id, ...buildNotification(content, 'reminders')},
      {
        type: TriggerType.TIMESTAMP,
        timestamp: triggerAt,
        // Exact types are silently dropped without SCHEDULE_EXACT_ALARM.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      },
    );
  },
  cancel: id => notifee.cancelTriggerNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  display: async ({category, ...content}) => {
    await ensureChannel(category);
    await notifee.displayNotification(buildNotification(content, category));
  },
  subscribeToTaps: registerTapHandlers(storage),
});
