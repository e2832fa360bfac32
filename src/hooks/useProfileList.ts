import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {createInvalidFieldError} from '../../domain/callError';
import {LIMITS} from '../../domain/limits';
import type {ProfileListName} from '../api/profile';
import {useRuntime} from '../context/RuntimeContext';

const LIST_LIMITS = {
  follows: {
    maxCount: LIMITS.followCount,
    message: `You can follow ${LIMITS.followCount} artists. Unfollow one first.`,
  },
  blocks: {
    maxCount: LIMITS.blockCount,
    message: `You can block ${LIMITS.blockCount} people. Unblock one first.`,
  },
};

interface ListChange {
  id: string;
  isIncluded: boolean;
}

/** Adds an id to the member's follows or blocks, or removes it. */
export const useProfileList = (
  list: ProfileListName,
): UseMutationResult<void, Error, ListChange> => {
  const {api, local} = useRuntime();
  return useMutation({
    mutationFn: async ({id, isIncluded}) => {
      const {maxCount, message} = LIST_LIMITS[list];
      const ids = local.profile.getState()?.[list] ?? [];
      if (isIncluded && ids.length >= maxCount) {
        throw createInvalidFieldError(list, message);
      }
      await api.saveListEntry(list, id, isIncluded);
    },
  });
};
