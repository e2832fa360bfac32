import {readdirSync} from 'node:fs';
import {dependencies} from '../../package.json';
import {getPackageDirectory, type Platform} from './project';

const ANDROID_ONLY_LIBRARIES = ['react-native-vision-camera-barcode-scanner'];

const hasNativeCode = (packageName: string): boolean =>
  readdirSync(getPackageDirectory(packageName)).some(
    name => name === 'android' || name.endsWith('.podspec'),
  );

/** Lists the dependencies that the build for `platform` must link. */
export const listNativeLibraries = (platform: Platform): string[] =>
  Object.keys(dependencies)
    .filter(name => name !== 'react-native' && hasNativeCode(name))
    .filter(
      name => platform === 'android' || !ANDROID_ONLY_LIBRARIES.includes(name),
    );
