import type {NotificationTarget, PushMessage} from '../../domain/push/types';
import type {Unsubscribe} from '../types/Unsubscribe';

export interface ScheduledNotification {
  /** Scheduling an existing id replaces that notification. */
  id: string;
  /** Plain text: markup in it must not be rendered. */
  title: string;
  body: string;
  /** Epoch milliseconds, in the future. */
  triggerAt: number;
  target: NotificationTarget;
}

/** Notifications that the phone itself schedules and displays. */
export interface Notifications {
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels every scheduled notification and dismisses displayed ones. */
  cancelAll(): Promise<void>;
  display(message: PushMessage): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe;
}
