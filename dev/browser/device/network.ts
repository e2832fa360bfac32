import {disableNetwork} from 'firebase/firestore';
import type {Backend} from '../../../src/api/backend';
import type {Services} from '../../../src/services/Services';
import {deviceStore} from './deviceStore';

// The Functions SDK keeps the `fetch` that it finds, so this runs on import.
const browserFetch = window.fetch;
window.fetch = (...request) =>
  deviceStore.getState().isOffline && !String(request[0]).startsWith('blob:')
    ? Promise.reject(new TypeError('The simulated phone is offline'))
    : browserFetch(...request);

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
