import type {PushMessage} from '../../domain/push/types';
import type {PushService} from '../../src/services/PushService';
import {generateId} from '../../src/utils/generateId';
import {ignoreError} from '../../src/utils/ignoreError';
import {getDevApiUrl, type StackAddress} from '../stackSettings';

const POLL_INTERVAL_MS = 1000;

/** Receives pushes by polling the local outbox for this device's token. */
export const createLocalPush = (address: StackAddress): PushService => {
  let registration: {token: string; receivedCount: number} | null = null;

  const pollOutbox = async (listener: (message: PushMessage) => void) => {
    const current = registration;
    if (current) {
      const response = await fetch(
        `${getDevApiUrl(address)}/push/${current.token}`,
      );
      const messages = (await response.json()) as PushMessage[];
      messages
        .slice(current.receivedCount)
        .forEach(message => listener(message));
      current.receivedCount = Math.max(current.receivedCount, messages.length);
    }
  };

  return {
    register: async () => {
      registration ??= {token: generateId(), receivedCount: 0};
      return registration.token;
    },
    unregister: async () => {
      registration = null;
    },
    // The server filters by category, and there is no vendor to mirror it to.
    saveOptIn: async () => {},
    subscribeToMessages: listener => {
      const timer = setInterval(
        () => pollOutbox(listener).catch(ignoreError),
        POLL_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    },
    // The app displays every message itself, so `Notifications` reports the taps.
    subscribeToTaps: () => () => {},
  };
};
