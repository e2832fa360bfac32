import {createStore} from 'zustand/vanilla';
import type {ReadonlyStore} from '../db/persistedStore';
import type {Services} from '../services/Services';
import type {Unsubscribe} from '../types/Unsubscribe';
import {combineSubscriptions} from '../utils/combineSubscriptions';

/** A read that takes longer than this is shown as offline. */
export const SLOW_READ_MS = 5000;
const RETRY_INTERVAL_MS = 15_000;

export interface ConnectionState {
  /** The phone has a network link. */
  isLinkUp: boolean;
  /** The link is up and the server responds on it. */
  isOnline: boolean;
  /** The latest catalogue pull failed or is slow. */
  isCacheStale: boolean;
}

export interface Connection extends ReadonlyStore<ConnectionState> {
  start(): Unsubscribe;
  /** Goes offline unless `setServerReachable` is called within `SLOW_READ_MS`. */
  expectResponse(): void;
  setServerReachable(isReachable: boolean): void;
  setCacheStale(isCacheStale: boolean): void;
  retry(): void;
  subscribeToRetries(listener: () => void): Unsubscribe;
}

/** Judges connectivity by real responses: venue Wi-Fi often connects and then stalls. */
export const createConnection = (
  subscribeToNetwork: Services['subscribeToNetwork'],
  foreground: ReadonlyStore<boolean>,
): Connection => {
  const {setState, ...store} = createStore<ConnectionState>(() => ({
    isLinkUp: true,
    isOnline: true,
    isCacheStale: false,
  }));
  const retryListeners = new Set<() => void>();
  let responseTimer: ReturnType<typeof setTimeout> | undefined;

  const setServerReachable = (isReachable: boolean) => {
    clearTimeout(responseTimer);
    responseTimer = undefined;
    setState(({isLinkUp}) => ({isOnline: isLinkUp && isReachable}));
  };

  const retry = () => {
    if (store.getState().isLinkUp) {
      retryListeners.forEach(listener => listener());
    }
  };

  const retryIfOffline = () => {
    const {isOnline, isCacheStale} = store.getState();
    if (foreground.getState() && (!isOnline || isCacheStale)) {
      retry();
    }
  };

  const handleLinkChange = (isLinkUp: boolean) => {
    if (isLinkUp !== store.getState().isLinkUp) {
      setState({isLinkUp, isOnline: false});
      retry();
    }
  };

  return {
    ...store,
    start: () => {
      const retryTimer = setInterval(retryIfOffline, RETRY_INTERVAL_MS);
      return combineSubscriptions(
        subscribeToNetwork(handleLinkChange),
        foreground.subscribe(retryIfOffline),
        () => clearInterval(retryTimer),
        () => clearTimeout(responseTimer),
      );
    },
    expectResponse: () => {
      responseTimer ??= setTimeout(
        () => setServerReachable(false),
        SLOW_READ_MS,
      );
    },
    setServerReachable,
    setCacheStale: isCacheStale => setState({isCacheStale}),
    retry,
    subscribeToRetries: listener => {
      retryListeners.add(listener);
      return () => retryListeners.delete(listener);
    },
  };
};
