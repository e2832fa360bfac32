import {disableNetwork} from 'firebase/firestore';
import type {Backend} from '../../../src/api/backend';
import type {Services} from '../../../src/services/Services';
import {deviceStore} from './deviceStore';

/** A URL that fails at once, without touching the network. */
const UNREACHABLE_URL = 'blob:offline';

/** The app's own assets stay available, as they are on a phone. */
const isBlocked = (url: unknown) => {
  const {origin, pathname} = new URL(String(url), location.href);
  return (
    deviceStore.getState().isOffline &&
    (origin !== location.origin || pathname.startsWith('/dev-api'))
  );
};

// The Functions SDK keeps the `fetch` that it finds, so this runs on import.
const browserFetch = window.fetch;
window.fetch = (url, options) =>
  isBlocked(url)
    ? Promise.reject(new TypeError('The simulated phone is offline'))
    : browserFetch(url, options);

window.XMLHttpRequest = class extends XMLHttpRequest {
  override open(method: string, url: string | URL) {
    super.open(method, isBlocked(url) ? UNREACHABLE_URL : url);
  }
};

/** Also closes Firestore's open stream, which a blocked `fetch` would leave running. */
export const applyOfflineSwitch = ({firestore}: Backend): void => {
  deviceStore.subscribe((state, previous) => {
    if (state.isOffline && !previous.isOffline) {
      disableNetwork(firestore);
    }
  });
};

export const subscribeToNetwork: Services['subscribeToNetwork'] = listener => {
  // Only the events are used: the emulators work on a computer with no network.
  let isBrowserOnline = true;
  const reportState = () =>
    listener(isBrowserOnline && !deviceStore.getState().isOffline);
  const subscription = new AbortController();
  for (const type of ['online', 'offline']) {
    window.addEventListener(
      type,
      () => {
        isBrowserOnline = type === 'online';
        reportState();
      },
      {signal: subscription.signal},
    );
  }
  const unsubscribe = deviceStore.subscribe(reportState);
  reportState();
  return () => {
    subscription.abort();
    unsubscribe();
  };
};
