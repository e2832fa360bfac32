import type {Profile} from '../../../domain/accounts/types';
import {CallError} from '../../../domain/callError';

export const isActiveProfile = (profile: Profile | null): profile is Profile =>
  profile !== null && !profile.isDeleting;

/** A deleted user's ID token stays valid for up to an hour. */
export const requireMember = (profile: Profile | null): Profile => {
  if (!isActiveProfile(profile)) {
    throw new CallError('signed-out');
  }
  return profile;
};

/** A removed staff member's ID token keeps its claim for up to an hour. */
export const requireStaff = (profile: Profile | null): Profile => {
  const member = requireMember(profile);
  if (member.role !== 'staff') {
    throw new CallError('staff-only');
  }
  return member;
};
