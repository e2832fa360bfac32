// The contract between the app and the callable functions.
import type {InferType} from 'yup';
import * as accounts from './accounts/schemas';
import type {StaffMember} from './accounts/types';
import * as catalogue from './catalogue/schemas';
import * as push from './push/schemas';
import * as rewards from './rewards/schemas';
import type {
  IssuedQrToken,
  Receipt,
  ScanResult,
  UndoReceipt,
} from './rewards/types';
import {createObjectSchema} from './schemas';
import * as wall from './wall/schemas';

const emptySchema = createObjectSchema({});

export const CALL_SCHEMAS = {
  createProfile: accounts.createProfileSchema,
  requestMagicLink: accounts.requestMagicLinkSchema,
  redeemMagicLink: accounts.redeemMagicLinkSchema,
  deleteAccount: emptySchema,
  listStaff: emptySchema,
  setStaffRole: accounts.setStaffRoleSchema,
  issueQrToken: rewards.issueQrTokenSchema,
  scanToken: rewards.scanTokenSchema,
  awardPoints: rewards.awardPointsSchema,
  redeemPerk: rewards.redeemPerkSchema,
  undoPointTxn: rewards.undoPointTxnSchema,
  saveVenue: catalogue.saveVenueSchema,
  saveContent: catalogue.saveContentSchema,
  deleteContent: catalogue.deleteContentSchema,
  createPost: wall.createPostSchema,
  deletePost: wall.deletePostSchema,
  reportPost: wall.reportPostSchema,
  moderatePost: wall.moderatePostSchema,
  setMuted: wall.setMutedSchema,
  saveBlockedWords: wall.saveBlockedWordsSchema,
  registerPush: push.pushRegistrationSchema,
  unregisterPush: push.pushRegistrationSchema,
  sendAnnouncement: push.sendAnnouncementSchema,
  tellFans: push.tellFansSchema,
};

export type CallName = keyof typeof CALL_SCHEMAS;

export type CallInputs = {
  [Name in CallName]: InferType<(typeof CALL_SCHEMAS)[Name]>;
};

interface NonEmptyOutputs {
  redeemMagicLink: {customToken: string; passwordRemoved: boolean};
  listStaff: {staff: StaffMember[]};
  issueQrToken: IssuedQrToken;
  scanToken: ScanResult;
  awardPoints: Receipt;
  redeemPerk: Receipt;
  undoPointTxn: UndoReceipt;
  saveContent: {version: number};
  sendAnnouncement: {recipients: number};
  /** `isQueued` is false when the venue has no push vendor. */
  tellFans: {isQueued: boolean};
}

export type CallOutputs = {
  [Name in CallName]: Name extends keyof NonEmptyOutputs
    ? NonEmptyOutputs[Name]
    : void;
};

export const SCANNER_CALL_NAMES: readonly CallName[] = [
  'scanToken',
  'awardPoints',
  'redeemPerk',
  'undoPointTxn',
];

/** Starts an instance of a scanner function without running its handler. */
export const WARM_UP_INPUT = 'warm-up';
