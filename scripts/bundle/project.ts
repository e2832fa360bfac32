import {mkdirSync, readFileSync, rmSync} from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const FUNCTIONS_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions');

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const getPackageDirectory = (packageName: string): string =>
  path.join(ROOT_DIRECTORY, 'node_modules', packageName);

export const readJson = <Content>(filePath: string): Content =>
  JSON.parse(readFileSync(filePath, 'utf8'));

/** Creates an empty directory under dist/ and returns its absolute path. */
export const createOutputDirectory = (...segments: string[]): string => {
  const directory = path.join(ROOT_DIRECTORY, 'dist', ...segments);
  rmSync(directory, {recursive: true, force: true});
  mkdirSync(directory, {recursive: true});
  return directory;
};
