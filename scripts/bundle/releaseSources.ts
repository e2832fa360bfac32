import path from 'node:path';
import {ROOT_DIRECTORY} from './project';

const EXCLUDED_PREFIXES = ['dev', 'test'].map(
  directory => path.join(ROOT_DIRECTORY, directory) + path.sep,
);

/** `sourcePaths` are absolute, or relative to the project root. */
export const checkReleaseSources = (
  bundleName: string,
  sourcePaths: string[],
): void => {
  const excludedPaths = sourcePaths
    .map(sourcePath => path.resolve(ROOT_DIRECTORY, sourcePath))
    .filter(sourcePath =>
      EXCLUDED_PREFIXES.some(prefix => sourcePath.startsWith(prefix)),
    );
  if (excludedPaths.length > 0) {
    const pathList = excludedPaths.join('\n');
    throw new Error(
      `The ${bundleName} bundle contains development files:\n${pathList}`,
    );
  }
};
