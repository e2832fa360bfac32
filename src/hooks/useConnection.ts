import {useStore} from 'zustand';
import {useRuntime} from '../context/RuntimeContext';

export const useIsOnline = (): boolean =>
  useStore(useRuntime().connection, state => state.isOnline);

export const useIsLinkUp = (): boolean =>
  useStore(useRuntime().connection, state => state.isLinkUp);

export const useIsCacheOutdated = (): boolean =>
  useStore(
    useRuntime().connection,
    state => !state.isOnline || state.isCacheStale,
  );
