/**
 * Mocks every native-only library, with all permissions granted. Import it
 * before any module that imports `src/native/`.
 */
import {jest} from '@jest/globals';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));

jest.mock('@d11/react-native-fast-image', () => 'FastImage');

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));

jest.mock('@notifee/react-native', () => {
  // Only the native module is replaced, so Notifee's own validation still runs.
  require('react-native').NativeModules.NotifeeApiModule =
    require('./fakeNotifeeModule').fakeNotifeeModule;
  return jest.requireActual('@notifee/react-native');
});

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: {
    saveAsset: jest.fn(async () => ({node: {image: {uri: 'ph://asset'}}})),
  },
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn((listener: (state: object) => void) => {
    listener({type: 'wifi', isConnected: true, isInternetReachable: false});
    return jest.fn();
  }),
}));

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(async () => ({didCancel: true})),
}));

jest.mock('react-native-nitro-image', () => require('./fakeNitroImage'));

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

jest.mock('react-native-screen-brightness', () => ({
  getBrightness: jest.fn(async () => 0.5),
  setBrightness: jest.fn(async (level: number) => level),
  setAppBrightness: jest.fn(async (level: number) => level),
}));

jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({success: true, message: ''})),
}));

jest.mock('react-native-vision-camera', () => require('./fakeVisionCamera'));

jest.mock('react-native-vision-camera-barcode-scanner', () => {
  if (require('react-native').Platform.OS !== 'android') {
    throw new Error('The barcode scanner package is linked only on Android');
  }
  return {useBarcodeScannerOutput: jest.fn(() => ({}))};
});
