import {existsSync} from 'node:fs';
import {rm} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {seedDemoVenue, seedTestLogins} from '../demo/seed';
import {TEST_LOGINS, TEST_PASSWORD} from '../logins';
import {DEV_DIRECTORY, runWithStack} from '../stack/runStack';
import {DEV_PORTS, getOrigin, type StackSettings} from '../stackSettings';

const {values: flags} = parseArgs({
  options: {
    fresh: {type: 'boolean'},
    empty: {type: 'boolean'},
    lan: {type: 'boolean'},
  },
});

const dataDirectory = path.resolve(DEV_DIRECTORY, 'data');
const mediaDirectory = path.resolve(DEV_DIRECTORY, 'media');
const outboxDirectory = path.resolve(DEV_DIRECTORY, 'outbox');

const deleteKeptData = () =>
  Promise.all(
    [dataDirectory, mediaDirectory, outboxDirectory].map(directory =>
      rm(directory, {recursive: true, force: true}),
    ),
  );

const seedBackend = async (settings: StackSettings) => {
  if (flags.empty) {
    await seedTestLogins(settings);
  } else if (!existsSync(dataDirectory)) {
    console.log('Seeding the demo venue…');
    await seedDemoVenue(settings);
  }
};

const printInstructions = (settings: StackSettings) => {
  const origin = getOrigin(settings, 'preview');
  const logins = Object.entries(TEST_LOGINS).map(
    ([role, {email}]) => `  ${role.padEnd(10)} ${email}`,
  );
  console.log(`
Houselights is running. Ctrl-C stops it.

  App        ${origin}/
  Workbench  ${origin}/workbench

Test logins (password: ${TEST_PASSWORD})
${logins.join('\n')}
`);
};

console.log('Starting the Firebase emulators…');
runWithStack(
  {
    previewMode: 'live',
    settings: {
      ports: DEV_PORTS,
      // The emulator reloads edited functions, but not from a dot directory.
      functionsDirectory: path.resolve('dist/dev-functions'),
      outboxDirectory,
      ...(!flags.empty && {mediaDirectory}),
    },
    listenHost: flags.lan ? '0.0.0.0' : undefined,
    dataDirectory: flags.empty ? undefined : dataDirectory,
    interruptExitCode: 0,
    prepare: flags.fresh && !flags.empty ? deleteKeptData : undefined,
    seed: seedBackend,
  },
  // Never resolves: the stack runs until it is interrupted.
  settings => new Promise(() => printInstructions(settings)),
);
