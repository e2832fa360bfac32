import path from 'node:path';
import {runCommand} from './commands';
import {getPackageDirectory} from './project';

// The package declares no `bin`; React Native's Gradle plugin uses these paths.
const COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

export const compileBytecode = (
  bundlePath: string,
  bytecodePath: string,
): void => {
  const compilerPath = COMPILER_PATHS[process.platform];
  if (!compilerPath) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  runCommand(path.join(getPackageDirectory('hermes-compiler'), compilerPath), [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
};
