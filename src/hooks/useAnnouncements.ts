import type {Announcement} from '../../domain/catalogue/types';
import {querySentAnnouncements} from '../../domain/queries';
import {useProfileValue} from './useAccount';
import {useLiveList, type PagedItems} from './useLiveList';

/** The sent announcements that the current user is in the audience of. */
export const useAnnouncements = (): PagedItems<Announcement> => {
  const isVip = useProfileValue(
    profile => profile !== null && profile.tier !== 'standard',
  );
  return useLiveList(querySentAnnouncements(isVip ? ['all', 'vip'] : ['all']));
};
