// Documents that no client can read. A TTL policy removes those with `deleteAt`.
import type {PushMessage} from './push/types';
import type {ScanAction, Tier} from './rewards/types';

export interface Scan {
  id: string;
  /** Null once that staff member deletes their account. */
  staffId: string | null;
  userId: string;
  /** The member's tier at the time of the scan. */
  tier: Tier;
  night: string;
  /** The actions of each `scanId`: the original, and one more per undo. */
  permits: Record<string, ScanAction[]>;
  /** Transactions of this scan that are not undone. */
  activeTxnCount: number;
  expiresAt: number;
  deleteAt: number;
}

/** The id is a token's typed code, which this document keeps unique. */
export interface ShortCode {
  id: string;
  token: string;
  deleteAt: number;
}

export interface RateLimitWindow {
  id: string;
  /** Epoch milliseconds of the counted requests, oldest first. */
  requestTimes: number[];
  deleteAt: number;
}

/** The id is the hash of the link's token. */
export interface MagicLink {
  id: string;
  emailHash: string;
  /** Set only for an address with no account, to count those requests. */
  signUpRequestedAt: number | null;
  expiresAt: number;
  deleteAt: number;
}

/** The id is the device's. */
export interface PushRegistration {
  id: string;
  userId: string;
  pushToken: string;
  /** For queries, whose values Firestore limits to 1,500 bytes. */
  tokenHash: string;
}

export type PushAudience =
  | {type: 'all' | 'vip'}
  | {type: 'user'; userId: string}
  | {type: 'followers'; artistIds: string[]};

export interface PushJob {
  id: string;
  audience: PushAudience;
  message: PushMessage;
  deleteAt: number;
}

export interface ServerDocuments {
  scans: Scan;
  shortCodes: ShortCode;
  rateLimits: RateLimitWindow;
  magicLinks: MagicLink;
  pushRegistrations: PushRegistration;
  pushJobs: PushJob;
}
