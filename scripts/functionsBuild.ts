import type {BuildOptions} from 'esbuild';
import {dependencies} from '../functions/package.json';

/** Bundles everything but the packages that a deployment installs. */
export const getFunctionsBuildOptions = (
  entryPoint: string,
  outputFile: string,
): BuildOptions & {metafile: true} => ({
  entryPoints: [entryPoint],
  outfile: outputFile,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'cjs',
  external: Object.keys(dependencies),
  metafile: true,
  logLevel: 'warning',
});
