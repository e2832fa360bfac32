import {useStore} from 'zustand';
import type {Profile} from '../../domain/accounts/types';
import {useRuntime} from '../context/RuntimeContext';

/** `incomplete` is signed in, with a profile that is missing or half deleted. */
export type AccountStatus = 'guest' | 'incomplete' | 'member' | 'staff';

/** Renders again only when the selected value changes. */
export const useProfileValue = <Value>(
  select: (profile: Profile | null) => Value,
): Value => useStore(useRuntime().local.profile, select);

export const useProfile = (): Profile | null =>
  useProfileValue(profile => profile);

export const useAccountStatus = (): AccountStatus => {
  const isProfileMissing = useStore(
    useRuntime().session,
    state => state.isProfileMissing,
  );
  const status = useProfileValue(profile =>
    profile?.isDeleting ? 'incomplete' : profile?.role,
  );
  return status ?? (isProfileMissing ? 'incomplete' : 'guest');
};

/** Staff are members too. */
export const useIsMember = (): boolean =>
  ['member', 'staff'].includes(useAccountStatus());
