import {arrayRemove, arrayUnion, doc, runTransaction} from 'firebase/firestore';
import {CallError} from '../../domain/callError';
import type {PushCategory} from '../../domain/push/types';
import {applyTimeout} from '../../domain/timeout';
import type {Backend} from './backend';

export type ProfileListName = 'follows' | 'blocks';

/** Each write resolves only once the server has confirmed it. */
export interface ProfileApi {
  saveDisplayName(displayName: string): Promise<void>;
  savePushOptIn(
    categories: readonly PushCategory[],
    isOn: boolean,
  ): Promise<void>;
  saveListEntry(
    list: ProfileListName,
    id: string,
    isIncluded: boolean,
  ): Promise<void>;
  acceptHouseRules(): Promise<void>;
}

const WRITE_TIMEOUT_MS = 10_000;

export const createProfileApi = ({auth, firestore}: Backend): ProfileApi => {
  // `updateDoc` would queue the write offline and show it to listeners unconfirmed.
  const updateProfile = async (fields: Record<string, unknown>) => {
    if (!auth.currentUser) {
      throw new CallError('signed-out');
    }
    const reference = doc(firestore, 'users', auth.currentUser.uid);
    const request = runTransaction(
      firestore,
      async transaction => transaction.update(reference, fields),
      {maxAttempts: 1},
    );
    try {
      await applyTimeout(request, WRITE_TIMEOUT_MS);
    } catch {
      throw new CallError('no-response');
    }
  };

  return {
    saveDisplayName: displayName => updateProfile({displayName}),
    savePushOptIn: (categories, isOn) =>
      updateProfile(
        Object.fromEntries(
          categories.map(category => [`pushOptIn.${category}`, isOn]),
        ),
      ),
    saveListEntry: (list, id, isIncluded) =>
      updateProfile({[list]: isIncluded ? arrayUnion(id) : arrayRemove(id)}),
    acceptHouseRules: () => updateProfile({acceptedHouseRules: true}),
  };
};
