import './support/mockNativeLibraries';
import {expect, jest, test} from '@jest/globals';
import notifee from '@notifee/react-native';
import NetInfo from '@react-native-community/netinfo';
import {Share} from 'react-native';
import {createDeviceServices} from '../../src/native/deviceServices';

test('registers the notification background handler synchronously', () => {
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  createDeviceServices();
  expect(onBackgroundEvent).toHaveBeenCalledTimes(1);
});

test("disables NetInfo's reachability requests", () => {
  createDeviceServices();
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test('shareText resolves when the sheet is dismissed', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({action: 'dismissedAction'});
  await expect(
    createDeviceServices().shareText('Tonight'),
  ).resolves.toBeUndefined();
});
