import './support/mockNativeLibraries';
import {expect, jest, test} from '@jest/globals';
import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {subscribeToNetwork} from '../../src/native/network';

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  subscribeToNetwork(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

  emitState({isConnected, isInternetReachable: false} as NetInfoState);

  expect(listener).toHaveBeenLastCalledWith(expected);
});
