import type {CallName} from '../../domain/calls';
import {createProfile} from './accounts/createProfile';
import {deleteAccount} from './accounts/deleteAccount';
import {redeemMagicLink, requestMagicLink} from './accounts/magicLinks';
import {listStaff, setStaffRole} from './accounts/staffRoles';
import {deleteContent} from './catalogue/deleteContent';
import {saveContent} from './catalogue/saveContent';
import {saveVenue} from './catalogue/saveVenue';
import type {CallDefinition} from './core/callDefinition';
import {registerPush, unregisterPush} from './push/registrations';
import {sendAnnouncement} from './push/sendAnnouncement';
import {tellFans} from './push/tellFans';
import {awardPoints} from './rewards/awardPoints';
import {issueQrToken} from './rewards/issueQrToken';
import {redeemPerk} from './rewards/redeemPerk';
import {scanToken} from './rewards/scanToken';
import {undoPointTxn} from './rewards/undoPointTxn';
import {createPost} from './wall/createPost';
import {deletePost} from './wall/deletePost';
import {moderatePost, saveBlockedWords, setMuted} from './wall/moderation';
import {reportPost} from './wall/reportPost';

export const CALL_DEFINITIONS: {[Name in CallName]: CallDefinition<Name>} = {
  createProfile,
  requestMagicLink,
  redeemMagicLink,
  deleteAccount,
  listStaff,
  setStaffRole,
  issueQrToken,
  scanToken,
  awardPoints,
  redeemPerk,
  undoPointTxn,
  saveVenue,
  saveContent,
  deleteContent,
  createPost,
  deletePost,
  reportPost,
  moderatePost,
  setMuted,
  saveBlockedWords,
  registerPush,
  unregisterPush,
  sendAnnouncement,
  tellFans,
};
