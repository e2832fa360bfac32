import {Platform} from 'react-native';
import ScreenBrightness from 'react-native-screen-brightness';
import type {Brightness} from '../services/Brightness';

const MAX_LEVEL = 1;
/** Android's `BRIGHTNESS_OVERRIDE_NONE`. */
const NO_OVERRIDE = -1;

/** Android overrides one window and leaves the user's setting unchanged. */
const createWindowBrightness = (): Brightness => ({
  maximize: async () => {
    await ScreenBrightness.setAppBrightness(MAX_LEVEL);
  },
  restore: async () => {
    await ScreenBrightness.setAppBrightness(NO_OVERRIDE);
  },
});

/** iOS changes the system setting, so the previous level must be saved. */
const createSystemBrightness = (): Brightness => {
  let savedLevel: number | null = null;
  let lastOperation = Promise.resolve();

  // Serialized so that `restore` cannot run before `maximize` saves the level.
  const enqueueOperation = (operation: () => Promise<void>): Promise<void> => {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  };

  return {
    maximize: () =>
      enqueueOperation(async () => {
        savedLevel ??= await ScreenBrightness.getBrightness();
        await ScreenBrightness.setBrightness(MAX_LEVEL);
      }),
    restore: () =>
      enqueueOperation(async () => {
        if (savedLevel !== null) {
          await ScreenBrightness.setBrightness(savedLevel);
          savedLevel = null;
        }
      }),
  };
};

export const createBrightness = (): Brightness =>
  Platform.OS === 'android'
    ? createWindowBrightness()
    : createSystemBrightness();
