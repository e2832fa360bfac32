// Everything that the app stores on the phone, apart from the catalogue.
import type {Profile} from '../../domain/accounts/types';
import type {CallInputs} from '../../domain/calls';
import type {Tag} from '../../domain/catalogue/tags';
import type {AwardAmount} from '../../domain/rewards/awardEntry';
import type {
  PointTxn,
  ScanAction,
  ScanResult,
} from '../../domain/rewards/types';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import {createPersistedStore, type PersistedStore} from './persistedStore';

export interface Reminder {
  eventId: string;
  notificationId: string;
  triggerAt: number;
  title: string;
  body: string;
}

export type ScanRequest =
  | {action: 'earn'; amount: AwardAmount}
  | {action: 'redeem'; perkId: string; perkName: string};

/** A scanned member, with their latest balance. */
export interface ScannedMember extends ScanResult {
  /** The scan id for each action that is still available. */
  scanIds: Partial<Record<ScanAction, string>>;
}

/** An award or a redemption that was sent and has no response yet. */
export interface PendingScanAction {
  member: ScannedMember;
  request: ScanRequest;
}

export interface PostDraft {
  postId: string;
  text: string;
  photoUri: string | null;
  /** Set once the photo is uploaded, so that a retry reuses the file. */
  photoUrl: string | null;
  /** The draft was sent and has no response yet, so it may be posted. */
  isUnconfirmed: boolean;
}

interface AccountValues {
  profile: Profile | null;
  /** Null until they first load. */
  recentTxns: PointTxn[] | null;
  reminders: Reminder[];
  pendingScanAction: PendingScanAction | null;
  postDraft: PostDraft | null;
  hasAnsweredPushPrompt: boolean;
}

interface DeviceValues {
  genreFilter: Tag | null;
  announcementsReadAt: number;
  /** The address of the last magic link request, until someone signs in. */
  magicLinkEmail: string | null;
  pushRegistration: CallInputs['registerPush'] | null;
}

const ACCOUNT_DEFAULTS: AccountValues = {
  profile: null,
  recentTxns: null,
  reminders: [],
  pendingScanAction: null,
  postDraft: null,
  hasAnsweredPushPrompt: false,
};

const DEVICE_DEFAULTS: DeviceValues = {
  genreFilter: null,
  announcementsReadAt: 0,
  magicLinkEmail: null,
  pushRegistration: null,
};

type Stores<Values> = {[Name in keyof Values]: PersistedStore<Values[Name]>};

export interface LocalData extends Stores<AccountValues>, Stores<DeviceValues> {
  hydrate(): Promise<unknown>;
  clearAccountData(): Promise<unknown>;
}

const createStores = <Values extends object>(
  storage: KeyValueStorage,
  keyPrefix: string,
  defaults: Values,
) =>
  Object.fromEntries(
    Object.entries(defaults).map(([name, initialValue]) => [
      name,
      createPersistedStore(storage, `${keyPrefix}/${name}`, initialValue),
    ]),
  ) as Stores<Values>;

export const createLocalData = (storage: KeyValueStorage): LocalData => {
  const accountStores = createStores(storage, 'account', ACCOUNT_DEFAULTS);
  const stores = {
    ...accountStores,
    ...createStores(storage, 'device', DEVICE_DEFAULTS),
  };
  return {
    ...stores,
    hydrate: () =>
      Promise.all(Object.values(stores).map(store => store.hydrate())),
    clearAccountData: () =>
      Promise.all(Object.values(accountStores).map(store => store.clear())),
  };
};
