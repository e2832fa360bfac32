import type {
  NotificationTarget,
  PushMessage,
  PushOptIn,
} from '../../domain/push/types';
import type {Unsubscribe} from '../types/Unsubscribe';

/** The phone's side of a push vendor. */
export interface PushService {
  /** Registers this device with the vendor and returns its push token. */
  register(): Promise<string>;
  /** Invalidates this device's push token. */
  unregister(): Promise<void>;
  /** Mirrors the categories to the vendor. The server also enforces them. */
  saveOptIn(optIn: PushOptIn): Promise<void>;
  /** Reports messages that the app itself must display. */
  subscribeToMessages(listener: (message: PushMessage) => void): Unsubscribe;
  /** Reports taps on notifications that the vendor displayed. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe;
}
