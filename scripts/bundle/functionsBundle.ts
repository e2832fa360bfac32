import path from 'node:path';
import {build} from 'esbuild';
import {main} from '../../functions/package.json';
import {getFunctionsBuildOptions} from '../functionsBuild';
import {FUNCTIONS_DIRECTORY, ROOT_DIRECTORY} from './project';
import {checkReleaseSources} from './releaseSources';

export const buildFunctions = async (): Promise<void> => {
  const {metafile} = await build({
    ...getFunctionsBuildOptions(
      path.join(FUNCTIONS_DIRECTORY, 'src/index.ts'),
      path.join(FUNCTIONS_DIRECTORY, main),
    ),
    absWorkingDir: ROOT_DIRECTORY,
  });
  checkReleaseSources('functions', Object.keys(metafile.inputs));
  console.log(`functions: built ${main}`);
};
