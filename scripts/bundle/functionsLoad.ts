import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {dependencies, main} from '../../functions/package.json';
import {runCommand} from './commands';
import {FUNCTIONS_DIRECTORY, getPackageDirectory} from './project';

const PROJECT_ID = 'demo-houselights';
const LOAD_TIMEOUT_MS = 60_000;
const LOAD_SCRIPT = `
  const exportCount = Object.keys(require('./')).length;
  require('node:assert').ok(exportCount > 0, '${main} has no exports');
  console.log('functions: ' + exportCount + ' exports load outside the checkout');
`;

/** Node follows the link, so the package's own dependencies still resolve. */
const linkDependency = (packageName: string, directory: string): void => {
  const workspacePath = path.join(
    FUNCTIONS_DIRECTORY,
    'node_modules',
    packageName,
  );
  const installedPath = existsSync(workspacePath)
    ? workspacePath
    : getPackageDirectory(packageName);
  const linkPath = path.join(directory, 'node_modules', packageName);
  mkdirSync(path.dirname(linkPath), {recursive: true});
  symlinkSync(installedPath, linkPath, 'junction');
};

/** Loads the built functions with only their declared dependencies resolvable. */
export const checkFunctionsLoad = (): void => {
  const directory = mkdtempSync(path.join(tmpdir(), 'houselights-functions-'));
  try {
    for (const filePath of ['package.json', main]) {
      cpSync(
        path.join(FUNCTIONS_DIRECTORY, filePath),
        path.join(directory, filePath),
      );
    }
    for (const packageName of Object.keys(dependencies)) {
      linkDependency(packageName, directory);
    }
    const output = runCommand(
      process.execPath,
      ['--no-global-search-paths', '--eval', LOAD_SCRIPT],
      {
        cwd: directory,
        timeout: LOAD_TIMEOUT_MS,
        env: {
          FIREBASE_CONFIG: JSON.stringify({projectId: PROJECT_ID}),
          GCLOUD_PROJECT: PROJECT_ID,
          METADATA_SERVER_DETECTION: 'none',
        },
      },
    );
    console.log(output.trim());
  } finally {
    rmSync(directory, {recursive: true, force: true});
  }
};
