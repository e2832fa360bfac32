import AsyncStorage from '@react-native-async-storage/async-storage';
import type {DeviceServices} from '../services/Services';
import {createBrightness} from './brightness';
import {BoothCamera} from './camera/BoothCamera';
import {QrCamera} from './camera/QrCamera';
import {fileStore} from './fileStore';
import {configureNetwork, subscribeToNetwork} from './network';
import {createNotifications} from './notifications/notifications';
import {createPermissions} from './permissions';
import {photos} from './photos';
import {RemoteImage} from './RemoteImage';
import {shareText} from './shareText';

/**
 * Call once, at the entry point's module level: Android runs the notification
 * background handler without mounting any component.
 */
export const createDeviceServices = (): DeviceServices => {
  configureNetwork();
  return {
    getNow: () => Date.now(),
    subscribeToNetwork,
    shareText,
    storage: AsyncStorage,
    files: fileStore,
    brightness: createBrightness(),
    permissions: createPermissions(),
    cameras: {QrCamera, BoothCamera},
    photos,
    notifications: createNotifications(AsyncStorage),
    RemoteImage,
  };
};
