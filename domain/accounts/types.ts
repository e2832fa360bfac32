import type {PushOptIn} from '../push/types';
import type {PointsSummary, TxnSummary} from '../rewards/types';

/** The fields of a profile that the security rules let its owner write. */
export interface ProfileSettings {
  displayName: string;
  pushOptIn: PushOptIn;
  /** Artist ids. */
  follows: string[];
  /** User ids. */
  blocks: string[];
  acceptedHouseRules: boolean;
}

export interface Profile extends ProfileSettings, PointsSummary {
  id: string;
  email: string;
  role: 'member' | 'staff';
  createdAt: number;
  /** The transaction that produced the current balance. */
  lastTxn?: TxnSummary;
  /** The `staffTotals` document that counts this member as a new VIP. */
  vipTotalsId?: string;
  /** Set once account deletion starts, so that no new data is created. */
  isDeleting?: boolean;
}

export interface StaffMember {
  id: string;
  displayName: string;
}

export const DEFAULT_PROFILE_SETTINGS: Omit<ProfileSettings, 'displayName'> = {
  pushOptIn: {events: false, announcements: false, rewards: false},
  follows: [],
  blocks: [],
  acceptedHouseRules: false,
};
