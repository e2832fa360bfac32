import {Platform} from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type Permission,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../services/Permissions';

/** From this Android API level, adding to the gallery needs no permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

const STATUS_BY_NATIVE_STATUS: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

interface PermissionHandler {
  check(): Promise<NativeStatus>;
  request(): Promise<NativeStatus>;
}

const createHandler = (permission: Permission): PermissionHandler => ({
  check: () => check(permission),
  request: () => request(permission),
});

const alwaysGrantedHandler: PermissionHandler = {
  check: async () => 'granted',
  request: async () => 'granted',
};

const notificationsHandler: PermissionHandler = {
  check: async () => (await checkNotifications()).status,
  request: async () => (await requestNotifications(['alert', 'sound'])).status,
};

const createHandlers = (): Record<PermissionName, PermissionHandler> => {
  if (Platform.OS === 'android') {
    return {
      camera: createHandler(PERMISSIONS.ANDROID.CAMERA),
      gallery:
        Platform.Version >= SCOPED_STORAGE_API_LEVEL
          ? alwaysGrantedHandler
          : createHandler(PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE),
      notifications: notificationsHandler,
    };
  }
  return {
    camera: createHandler(PERMISSIONS.IOS.CAMERA),
    gallery: createHandler(PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY),
    notifications: notificationsHandler,
  };
};

export const createPermissions = (): Permissions => {
  const handlers = createHandlers();
  // Android reports `blocked` only from a request, so the result is cached.
  // It is not persisted, because a dismissed prompt also reports `blocked`.
  const lastStatuses = new Map<PermissionName, PermissionStatus>();

  return {
    getStatus: async name => {
      const status = STATUS_BY_NATIVE_STATUS[await handlers[name].check()];
      if (status === 'requestable' && lastStatuses.get(name) === 'blocked') {
        return 'blocked';
      }
      lastStatuses.set(name, status);
      return status;
    },
    request: async name => {
      const status = STATUS_BY_NATIVE_STATUS[await handlers[name].request()];
      lastStatuses.set(name, status);
      return status;
    },
    openSettings: () => openSettings('application'),
  };
};
