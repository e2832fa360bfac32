import type {Brightness} from '../../../src/services/Brightness';
import type {Permissions} from '../../../src/services/Permissions';
import {showBanner} from './banner';
import {deviceStore} from './deviceStore';

let savedBrightness: number | null = null;

export const brightness: Brightness = {
  maximize: async () => {
    savedBrightness ??= deviceStore.getState().brightness;
    deviceStore.setState({brightness: 1});
  },
  restore: async () => {
    deviceStore.setState(state => ({
      brightness: savedBrightness ?? state.brightness,
    }));
    savedBrightness = null;
  },
};

const getStatus: Permissions['getStatus'] = async name =>
  deviceStore.getState().blockedPermissions.includes(name)
    ? 'blocked'
    : 'granted';

export const permissions: Permissions = {
  getStatus,
  request: getStatus,
  openSettings: async () =>
    showBanner('Phone settings', 'Permissions are switched in the workbench.'),
};

// A permission changes in the phone's Settings, so the app leaves the foreground and returns.
deviceStore.subscribe((state, previous) => {
  if (state.blockedPermissions !== previous.blockedPermissions) {
    ['hidden', 'visible'].forEach((value, index) =>
      setTimeout(() => {
        Object.defineProperty(document, 'visibilityState', {
          value,
          configurable: true,
        });
        document.dispatchEvent(new Event('visibilitychange'));
        Reflect.deleteProperty(document, 'visibilityState');
      }, index * 50),
    );
  }
});

export const shareText = async (message: string): Promise<void> =>
  showBanner('Share sheet', message);
