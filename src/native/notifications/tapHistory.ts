import type {KeyValueStorage} from '../../services/KeyValueStorage';

const STORAGE_KEY = 'notifications.tappedDeliveryIds';
const MAX_STORED_ID_COUNT = 50;

export interface TapHistory {
  /** Returns false if `deliveryId` was already recorded. */
  recordTap(deliveryId: string): Promise<boolean>;
}

/**
 * Persisted because Android replays the launch notification when it restores
 * the app from Recents. Storage errors are ignored so that no tap is lost.
 */
export const createTapHistory = (storage: KeyValueStorage): TapHistory => {
  const deliveryIdsPromise = storage.getItem(STORAGE_KEY).then(
    value => value?.split(',') ?? [],
    (): string[] => [],
  );

  return {
    recordTap: async deliveryId => {
      const deliveryIds = await deliveryIdsPromise;
      if (deliveryIds.includes(deliveryId)) {
        return false;
      }
      deliveryIds.push(deliveryId);
      await storage
        .setItem(STORAGE_KEY, deliveryIds.slice(-MAX_STORED_ID_COUNT).join(','))
        .catch(() => undefined);
      return true;
    },
  };
};
