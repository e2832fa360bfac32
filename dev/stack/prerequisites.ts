import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Replaces Playwright's own list, so it repeats the features that use the network. */
const DISABLED_FEATURES = [
  'AimEnabled',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  // Each of these starts an extra renderer for every new window.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

const findOnPath = (name: string) =>
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .map(directory => path.join(directory, name))
    .find(existsSync);

export const checkEmulatorPrerequisites = (): void => {
  // macOS has a `java` on PATH even without a runtime, so it has to be run.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error(
      'Java is missing. The Firestore emulator needs Java 17 or later on PATH.',
    );
  }
  if (!findOnPath('firebase')) {
    throw new Error(
      'The Firebase CLI is missing. Install it with: npm install -g firebase-tools@14',
    );
  }
};

export const getChromiumOptions = (): {
  executablePath: string;
  args: string[];
} => {
  const executablePath =
    process.env.CHROMIUM_PATH ?? CHROMIUM_NAMES.map(findOnPath).find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium is missing. Put it on PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      `--disable-features=${DISABLED_FEATURES.join()}`,
      '--disable-gpu',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  };
};
