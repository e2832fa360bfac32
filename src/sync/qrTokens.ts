import {createStore} from 'zustand/vanilla';
import {CallError} from '../../domain/callError';
import {SECOND_MS} from '../../domain/time/durations';
import type {Api} from '../api/createApi';
import type {ReadonlyStore} from '../db/persistedStore';
import type {Unsubscribe} from '../types/Unsubscribe';
import {ignoreError} from '../utils/ignoreError';

export const QR_REFRESH_MS = 60 * SECOND_MS;
const RETRY_DELAY_MS = 3 * SECOND_MS;

/** Times are offsets from the phone's own clock, so its error cancels out. */
export interface ActiveQrToken {
  token: string;
  shortCode: string;
  perkId: string | null;
  refreshAt: number;
  expiresAt: number;
}

export interface QrTokenState {
  current: ActiveQrToken | null;
  /** The failure of the latest request, which is retried automatically. */
  error: unknown;
}

export interface QrTokens extends ReadonlyStore<QrTokenState> {
  /** Keeps a fresh token for `perkId` until the returned function is called. */
  keepFresh(perkId: string | null): Unsubscribe;
  reset(): void;
}

const getRetryDelayMs = (error: unknown) =>
  error instanceof CallError && error.details.retryAfterSeconds
    ? error.details.retryAfterSeconds * SECOND_MS
    : RETRY_DELAY_MS;

export const createQrTokens = (
  api: Pick<Api, 'call' | 'subscribeToDocument'>,
  getNow: () => number,
): QrTokens => {
  const {setState, ...store} = createStore<QrTokenState>(() => ({
    current: null,
    error: null,
  }));
  let subscription: {perkId: string | null} | null = null;
  let pendingRequest: {perkId: string | null} | null = null;
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromToken: Unsubscribe | undefined;

  const replaceToken = (current: ActiveQrToken | null) => {
    clearTimeout(expiryTimer);
    unsubscribeFromToken?.();
    unsubscribeFromToken = undefined;
    setState({current});
    if (current) {
      expiryTimer = setTimeout(
        () => replaceToken(null),
        current.expiresAt - getNow(),
      );
      unsubscribeFromToken = api.subscribeToDocument(
        'qrTokens',
        current.token,
        {
          onDocument: document => {
            if (!document || document.scanId !== null) {
              replaceToken(null);
            }
          },
          onError: ignoreError,
        },
      );
    }
    refreshWhenDue();
  };

  const requestToken = async (perkId: string | null) => {
    const request = {perkId};
    pendingRequest = request;
    // Counting from before the request never overestimates the lifetime.
    const requestedAt = getNow();
    try {
      const {token, shortCode, expiresInSeconds} = await api.call(
        'issueQrToken',
        {perkId},
      );
      if (pendingRequest === request) {
        pendingRequest = null;
        setState({error: null});
        replaceToken({
          token,
          shortCode,
          perkId,
          refreshAt: requestedAt + QR_REFRESH_MS,
          expiresAt: requestedAt + expiresInSeconds * SECOND_MS,
        });
      }
    } catch (error) {
      if (pendingRequest === request) {
        pendingRequest = null;
        setState({error});
        refreshTimer = setTimeout(refreshWhenDue, getRetryDelayMs(error));
      }
    }
  };

  const refreshWhenDue = () => {
    clearTimeout(refreshTimer);
    if (!subscription || pendingRequest?.perkId === subscription.perkId) {
      return;
    }
    pendingRequest = null;
    const {current} = store.getState();
    const waitMs =
      current?.perkId === subscription.perkId
        ? current.refreshAt - getNow()
        : 0;
    if (waitMs > 0) {
      refreshTimer = setTimeout(refreshWhenDue, waitMs);
    } else {
      requestToken(subscription.perkId);
    }
  };

  return {
    ...store,
    keepFresh: perkId => {
      const ownSubscription = {perkId};
      subscription = ownSubscription;
      setState({error: null});
      refreshWhenDue();
      return () => {
        // The next screen may subscribe before the previous one unsubscribes.
        if (subscription === ownSubscription) {
          subscription = null;
          clearTimeout(refreshTimer);
        }
      };
    },
    reset: () => {
      subscription = null;
      pendingRequest = null;
      setState({error: null});
      replaceToken(null);
    },
  };
};
