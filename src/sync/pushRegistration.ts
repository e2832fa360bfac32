import type {Api} from '../api/createApi';
import type {LocalData} from '../db/localData';
import type {ReadonlyStore} from '../db/persistedStore';
import type {PushService} from '../services/PushService';
import type {Unsubscribe} from '../types/Unsubscribe';
import {combineSubscriptions} from '../utils/combineSubscriptions';
import {generateId} from '../utils/generateId';
import {ignoreError} from '../utils/ignoreError';
import {serializeTask} from '../utils/serializeTask';

interface Dependencies {
  api: Pick<Api, 'call'>;
  local: Pick<LocalData, 'profile' | 'pushRegistration'>;
  push: PushService;
  /** Each of its updates retries a failed registration or unregistration. */
  retryTrigger: ReadonlyStore<unknown>;
}

/** Keeps this phone registered exactly while its member has a category on. */
export const startPushRegistration = ({
  api,
  local,
  push,
  retryTrigger,
}: Dependencies): Unsubscribe => {
  // In memory only, so that each launch picks up a rotated token.
  let registeredKey: string | null = null;

  const syncRegistration = serializeTask(async () => {
    const profile = local.profile.getState();
    const stored = local.pushRegistration.getState();

    if (!profile || !Object.values(profile.pushOptIn).includes(true)) {
      registeredKey = null;
      if (stored) {
        await Promise.all([
          api.call('unregisterPush', stored),
          push.unregister(),
        ]);
        await local.pushRegistration.clear();
      }
      return;
    }

    const key = JSON.stringify([profile.id, profile.pushOptIn]);
    if (key !== registeredKey) {
      const registration = {
        deviceId: stored?.deviceId ?? generateId(),
        pushToken: await push.register(),
      };
      // Saved first: if the response is lost, sign-out must still unregister.
      await local.pushRegistration.save(registration);
      await api.call('registerPush', registration);
      await push.saveOptIn(profile.pushOptIn);
      registeredKey = key;
    }
  });

  const triggerSync = () => syncRegistration().catch(ignoreError);
  triggerSync();
  return combineSubscriptions(
    local.profile.subscribe(triggerSync),
    retryTrigger.subscribe(triggerSync),
  );
};
