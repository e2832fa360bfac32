import {spawnSync, type SpawnSyncOptions} from 'node:child_process';
import path from 'node:path';
import {getPackageDirectory, ROOT_DIRECTORY} from './project';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns the command's stdout. Throws with all of its output on failure. */
export const runCommand = (
  command: string,
  args: string[],
  options: Pick<SpawnSyncOptions, 'cwd' | 'env' | 'timeout'> = {},
): string => {
  const {error, status, stdout, stderr} = spawnSync(command, args, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
    ...options,
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    const commandLine = [command, ...args].join(' ');
    throw new Error(
      `${commandLine} exited with status ${status}\n${stdout}${stderr}`,
    );
  }
  return stdout;
};

export const runReactNativeCli = (args: string[]): string =>
  runCommand(process.execPath, [
    path.join(getPackageDirectory('react-native'), 'cli.js'),
    ...args,
  ]);
