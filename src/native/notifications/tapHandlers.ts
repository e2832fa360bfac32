import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {
  parseNotificationTarget,
  type NotificationTarget,
} from '../../../domain/push/types';
import type {KeyValueStorage} from '../../services/KeyValueStorage';
import type {Notifications} from '../../services/Notifications';
import {createTapHistory} from './tapHistory';

/**
 * Registers Notifee's event handlers and returns the subscribe function. Taps
 * that arrive while nothing is subscribed are queued for the next subscriber.
 */
export const registerTapHandlers = (
  storage: KeyValueStorage,
): Notifications['subscribeToTaps'] => {
  const history = createTapHistory(storage);
  const listeners = new Set<(target: NotificationTarget) => void>();
  const queuedTargets: NotificationTarget[] = [];

  const flushQueue = (): void => {
    if (listeners.size > 0) {
      for (const target of queuedTargets.splice(0)) {
        listeners.forEach(listener => listener(target));
      }
    }
  };

  const reportTap = async (notification?: Notification): Promise<void> => {
    const target = parseNotificationTarget(notification?.data);
    const deliveryId = notification?.data?.deliveryId;
    // A push vendor's notifications have no deliveryId; PushService reports them.
    if (target === null || typeof deliveryId !== 'string') {
      return;
    }
    if (await history.recordTap(deliveryId)) {
      queuedTargets.push(target);
      flushQueue();
    }
  };

  const handleEvent = async ({type, detail}: Event): Promise<void> => {
    if (type === EventType.PRESS) {
      await reportTap(detail.notification);
    }
  };

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    flushQueue();
    // iOS buffers the launch tap's event. Android can drop it while JavaScript
    // loads, or deliver it as well as the initial notification.
    if (Platform.OS === 'android') {
      notifee
        .getInitialNotification()
        .then(initial => reportTap(initial?.notification));
    }
    return () => {
      listeners.delete(listener);
    };
  };
};
