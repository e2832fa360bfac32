import NetInfo from '@react-native-community/netinfo';
import type {Unsubscribe} from '../types/Unsubscribe';

/**
 * Disables NetInfo's reachability requests to Google. Call it before
 * subscribing, because `configure` discards existing listeners.
 */
export const configureNetwork = (): void => {
  NetInfo.configure({reachabilityShouldRun: () => false});
};

/** An unknown link state (`null`) counts as connected, so requests still run. */
export const subscribeToNetwork = (
  listener: (isConnected: boolean) => void,
): Unsubscribe =>
  NetInfo.addEventListener(state => listener(state.isConnected !== false));
