// The simulated phone's own state, which the workbench and the tests read and set.
import {persist} from 'zustand/middleware';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {NotificationTarget} from '../../../domain/push/types';
import type {ScheduledNotification} from '../../../src/services/Notifications';
import type {PermissionName} from '../../../src/services/Permissions';

export interface DeviceState {
  isOffline: boolean;
  blockedPermissions: PermissionName[];
  /** False starts the app as a release does, without media or push. */
  hasVendors: boolean;
  /** In the workbench: whether the other phone's camera can see this screen. */
  isHeldToCamera: boolean;
  brightness: number;
  activeCameraCount: number;
  scheduledNotifications: ScheduledNotification[];
  /** A notification tap that the app has not consumed yet. */
  tappedTarget: NotificationTarget | null;
}

/** Each workbench frame has its own name, and so its own storage and session. */
export const DEVICE_NAME = window.name || 'preview';

const INITIAL_STATE: DeviceState = {
  isOffline: false,
  blockedPermissions: [],
  hasVendors: true,
  isHeldToCamera: true,
  brightness: 0.3,
  activeCameraCount: 0,
  scheduledNotifications: [],
  tappedTarget: null,
};

export const deviceStore: StoreApi<DeviceState> = createStore<DeviceState>()(
  persist(() => INITIAL_STATE, {
    name: `device:${DEVICE_NAME}`,
    // A reload ends the app, which releases the camera and the screen.
    partialize: state => ({
      ...state,
      activeCameraCount: 0,
      brightness: INITIAL_STATE.brightness,
    }),
  }),
);

declare global {
  interface Window {
    phone: {
      deviceStore: typeof deviceStore;
      /** Does nothing if someone is already signed in. */
      signIn(email: string): Promise<void>;
    };
  }
}
