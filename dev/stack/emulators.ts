import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createWriteStream, existsSync} from 'node:fs';
import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {PROJECT_ID, type StackSettings} from '../stackSettings';
import {findFreePorts} from './ports';

export interface EmulatorOptions {
  settings: StackSettings;
  listenHost: string;
  /** Holds the CLI's configuration and its log. */
  runDirectory: string;
  /** Imported on start and exported on stop. */
  dataDirectory?: string;
}

export interface Emulators {
  whenReady: Promise<void>;
  stop(): Promise<void>;
}

const writeConfig = async (
  file: string,
  {settings, listenHost: host}: EmulatorOptions,
) => {
  const {auth, firestore, functions} = settings.ports;
  const {websocketPort, ...internalPorts} = await findFreePorts([
    'hub',
    'logging',
    'eventarc',
    'tasks',
    'websocketPort',
  ]);
  const emulatorEntries = Object.entries({
    auth,
    functions,
    ...internalPorts,
  }).map(([name, port]) => [name, {host, port}]);
  const release = JSON.parse(await readFile('firebase.json', 'utf8'));
  const config = {
    firestore: release.firestore,
    functions: {
      source: path.relative('.', settings.functionsDirectory),
      runtime: release.functions.runtime,
    },
    emulators: {
      ...Object.fromEntries(emulatorEntries),
      firestore: {host, port: firestore, websocketPort},
      ui: {enabled: false},
    },
  };
  await writeFile(file, JSON.stringify(config));
};

/** Each setting stops one of the CLI's requests to an outside address. */
const createOfflineEnvironment = async (
  runDirectory: string,
): Promise<NodeJS.ProcessEnv> => {
  const configHome = path.resolve(runDirectory, 'config');
  await mkdir(path.join(configHome, 'configstore'), {recursive: true});
  await writeFile(
    path.join(configHome, 'configstore/firebase-tools.json'),
    JSON.stringify({motd: {fetched: Date.now()}, usage: false}),
  );
  const {webhook} = await findFreePorts(['webhook']);
  return {
    ...process.env,
    CI: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    VSCODE_WEBHOOK_PORT: String(webhook),
    XDG_CONFIG_HOME: configHome,
  };
};

export const launchEmulators = async (
  options: EmulatorOptions,
): Promise<Emulators> => {
  const {runDirectory, dataDirectory} = options;
  // The CLI requires its configuration to sit beside the rules.
  const configFile = `firebase.${path.basename(runDirectory)}.generated.json`;
  const logFile = path.join(runDirectory, 'emulators.log');
  await writeConfig(configFile, options);

  const cliArguments = [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${PROJECT_ID}`,
    `--config=${configFile}`,
    ...(dataDirectory ? [`--export-on-exit=${dataDirectory}`] : []),
    ...(dataDirectory && existsSync(dataDirectory)
      ? [`--import=${dataDirectory}`]
      : []),
  ];
  const child = spawn('firebase', cliArguments, {
    env: {
      ...(await createOfflineEnvironment(runDirectory)),
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      // Each concurrent call costs a 140 MB process.
      FUNCTIONS_EMULATOR_PARALLEL: '4',
    },
    // In its own process group, it gets one signal from `stop` and none from
    // Ctrl-C. A second signal would make it skip the export.
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const log = createWriteStream(logFile);
  child.stdout.pipe(log);
  child.stderr.pipe(log, {end: false});
  const whenExited = once(child, 'exit');

  return {
    whenReady: new Promise((resolve, reject) => {
      const recentLines: string[] = [];
      createInterface({input: child.stdout}).on('line', line => {
        recentLines.splice(0, recentLines.push(line) - 20);
        if (line.includes('All emulators ready')) {
          resolve();
        }
      });
      whenExited.then(
        ([code]) =>
          reject(
            new Error(
              `The emulators exited with code ${code}:\n${recentLines.join(
                '\n',
              )}`,
            ),
          ),
        reject,
      );
    }),
    stop: async () => {
      child.kill('SIGINT');
      await whenExited;
      await rm(configFile, {force: true});
    },
  };
};
