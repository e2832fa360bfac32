import {readdirSync} from 'node:fs';
import path from 'node:path';
import {runCommand} from './commands';
import {listNativeLibraries} from './nativeLibraries';
import {
  createOutputDirectory,
  getPackageDirectory,
  readJson,
  ROOT_DIRECTORY,
  type Platform,
} from './project';

const CODEGEN_SCRIPT_PATH = path.join(
  getPackageDirectory('react-native'),
  'scripts/generate-codegen-artifacts.js',
);

const getSpecName = (packageName: string): string | undefined =>
  readJson<{codegenConfig?: {name: string}}>(
    path.join(getPackageDirectory(packageName), 'package.json'),
  ).codegenConfig?.name;

export const runCodegen = (platform: Platform): void => {
  const outputDirectory = createOutputDirectory('codegen', platform);
  runCommand(process.execPath, [
    CODEGEN_SCRIPT_PATH,
    `--path=${ROOT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    // Otherwise React Native's own specs are written into node_modules.
    '--forceOutputPath',
  ]);

  const outputPaths = readdirSync(outputDirectory, {
    encoding: 'utf8',
    recursive: true,
  });
  const specNames = listNativeLibraries(platform).flatMap(
    name => getSpecName(name) ?? [],
  );
  const missing = specNames.filter(
    name => !outputPaths.some(outputPath => outputPath.includes(name)),
  );
  if (missing.length > 0) {
    throw new Error(
      `Codegen wrote no ${platform} files for specs [${missing}]`,
    );
  }
  console.log(`${platform}: codegen generated ${specNames.length} specs`);
};
