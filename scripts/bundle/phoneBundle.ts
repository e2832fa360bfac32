import {statSync} from 'node:fs';
import path from 'node:path';
import {runReactNativeCli} from './commands';
import {compileBytecode} from './hermes';
import {createOutputDirectory, readJson, type Platform} from './project';
import {checkReleaseSources} from './releaseSources';

const SIZE_LIMIT_BYTES = 4_600_000;

const formatBytes = (byteCount: number): string =>
  `${byteCount.toLocaleString('en-US')} bytes`;

export const buildPhoneBundle = (platform: Platform): void => {
  const outputDirectory = createOutputDirectory(platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');

  runReactNativeCli([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=true',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  checkReleaseSources(
    platform,
    readJson<{sources: string[]}>(sourceMapPath).sources,
  );
  compileBytecode(bundlePath, bytecodePath);

  const bundleBytes = statSync(bundlePath).size;
  const bundleSize = formatBytes(bundleBytes);
  const bytecodeSize = formatBytes(statSync(bytecodePath).size);
  console.log(
    `${platform}: ${bundleSize} minified, ${bytecodeSize} of bytecode`,
  );
  if (bundleBytes >= SIZE_LIMIT_BYTES) {
    const sizeLimit = formatBytes(SIZE_LIMIT_BYTES);
    throw new Error(
      `The ${platform} bundle is ${bundleSize}; it must be under ${sizeLimit}`,
    );
  }
};
