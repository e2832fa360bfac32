import {createStore} from 'zustand/vanilla';
import type {Profile} from '../../domain/accounts/types';
import {CallError} from '../../domain/callError';
import type {Api} from '../api/createApi';
import type {LocalData} from '../db/localData';
import type {ReadonlyStore} from '../db/persistedStore';
import type {Unsubscribe} from '../types/Unsubscribe';
import {combineSubscriptions} from '../utils/combineSubscriptions';
import {ignoreError} from '../utils/ignoreError';

const RESUBSCRIBE_DELAY_MS = 5000;

export interface SessionState {
  /** The user is signed in, and the server confirms that they have no profile. */
  isProfileMissing: boolean;
  /** The profile came from the server rather than from the phone's storage. */
  isProfileSynced: boolean;
}

export interface Session extends ReadonlyStore<SessionState> {
  start(): Unsubscribe;
  /** Runs `signIn` and loads the profile. Any failure leaves the user a guest. */
  authenticate(signIn: () => Promise<void>): Promise<void>;
  signOut(): Promise<void>;
}

const GUEST_STATE: SessionState = {
  isProfileMissing: false,
  isProfileSynced: false,
};

/**
 * Keeps `local.profile` in step with the signed-in user. Screens use the stored
 * profile from launch, because Auth waits for the network before it reports.
 */
export const createSession = (
  api: Api,
  local: LocalData,
  onSignOut: () => void,
): Session => {
  const {setState, ...store} = createStore(() => GUEST_STATE);
  let isAuthenticating = false;
  let latestProfile: Profile | null = null;
  let unsubscribeFromUser: Unsubscribe | undefined;
  let resubscribeTimer: ReturnType<typeof setTimeout> | undefined;

  const publishProfile = async (profile: Profile | null) => {
    latestProfile = profile;
    if (profile?.role === 'staff') {
      // Staff screens read as soon as they mount, so the claim must come first.
      await api.ensureStaffClaim().catch(ignoreError);
    }
    if (profile === latestProfile) {
      setState({isProfileMissing: profile === null});
      const write = profile
        ? local.profile.save(profile)
        : local.profile.clear();
      setState({isProfileSynced: true});
      await write;
    }
  };

  const clearMember = async () => {
    latestProfile = null;
    setState(GUEST_STATE);
    await local.clearAccountData();
    onSignOut();
  };

  const stopListening = () => {
    clearTimeout(resubscribeTimer);
    unsubscribeFromUser?.();
    unsubscribeFromUser = undefined;
  };

  const syncWithAuth = () => {
    stopListening();
    if (isAuthenticating) {
      return;
    }
    const userId = api.getUserId();
    const storedUserId = local.profile.getState()?.id ?? userId;
    if (!userId || userId !== storedUserId) {
      clearMember();
    }
    if (!userId) {
      return;
    }

    const onError = () => {
      clearTimeout(resubscribeTimer);
      resubscribeTimer = setTimeout(syncWithAuth, RESUBSCRIBE_DELAY_MS);
    };
    unsubscribeFromUser = api.subscribeToDocument('users', userId, {
      onDocument: publishProfile,
      onError,
    });
  };

  return {
    ...store,
    start: () =>
      combineSubscriptions(api.subscribeToUserId(syncWithAuth), stopListening),

    authenticate: async signIn => {
      const previousUserId = api.getUserId();
      isAuthenticating = true;
      try {
        await signIn();
        const userId = api.getUserId() ?? '';
        if (previousUserId && previousUserId !== userId) {
          await clearMember();
        }
        const profile = await api.fetchDocument('users', userId);
        if (api.getUserId() !== userId) {
          throw new CallError('signed-out');
        }
        await publishProfile(profile);
        await local.magicLinkEmail.clear();
      } catch (error) {
        await api.signOut();
        throw error;
      } finally {
        isAuthenticating = false;
        syncWithAuth();
      }
    },

    signOut: async () => {
      await api.signOut();
      stopListening();
      await clearMember();
    },
  };
};
