import {mkdir, mkdtemp, rm, copyFile} from 'node:fs/promises';
import path from 'node:path';
import {context as createBuildContext} from 'esbuild';
import {SCANNER_CALL_NAMES, WARM_UP_INPUT} from '../../domain/calls';
import {getFunctionsBuildOptions} from '../../scripts/functionsBuild';
import {
  getFunctionsUrl,
  LOOPBACK_HOST,
  type StackSettings,
} from '../stackSettings';
import {launchEmulators} from './emulators';
import {watchInterrupts} from './interrupts';
import {assertPortsFree, findFreePorts} from './ports';
import {checkEmulatorPrerequisites} from './prerequisites';
import {startPreviewServer, type PreviewMode} from './previewServer';

export const DEV_DIRECTORY = '.dev';

interface StackOptions {
  previewMode: PreviewMode;
  /** The default is free ports and temporary directories. */
  settings?: Partial<StackSettings>;
  listenHost?: string;
  dataDirectory?: string;
  /** The exit code after SIGINT or SIGTERM. */
  interruptExitCode?: number;
  /** Runs once the ports are known to be free, before anything starts. */
  prepare?(): Promise<unknown>;
  /** Runs once the emulators are ready, before the preview starts. */
  seed?(settings: StackSettings): Promise<unknown>;
}

type CleanupStep = () => Promise<unknown>;

const buildFunctions = async (
  settings: StackSettings,
  cleanupSteps: CleanupStep[],
) => {
  const {functionsDirectory} = settings;
  const build = await createBuildContext({
    ...getFunctionsBuildOptions(
      'dev/functions/index.ts',
      path.join(functionsDirectory, 'lib/index.js'),
    ),
    define: {STACK_SETTINGS: JSON.stringify(settings)},
  });
  cleanupSteps.push(
    () => rm(functionsDirectory, {recursive: true, force: true}),
    () => build.dispose(),
  );
  await build.rebuild();
  await copyFile(
    'functions/package.json',
    path.join(functionsDirectory, 'package.json'),
  );
  return build;
};

/** On a slow computer, these starting all at once can outlast the app's timeout. */
const warmUpScanFunctions = (settings: StackSettings) =>
  Promise.all(
    SCANNER_CALL_NAMES.map(name =>
      fetch(`${getFunctionsUrl(settings)}/${name}`, {
        method: 'POST',
        headers: {'Content-Type': 'application/json'},
        body: JSON.stringify({data: WARM_UP_INPUT}),
      }),
    ),
  );

const startStack = async (
  options: StackOptions,
  cleanupSteps: CleanupStep[],
): Promise<StackSettings> => {
  const {previewMode, listenHost = LOOPBACK_HOST, dataDirectory} = options;
  checkEmulatorPrerequisites();
  await mkdir(DEV_DIRECTORY, {recursive: true});
  const runDirectory = await mkdtemp(path.join(DEV_DIRECTORY, 'run-'));
  cleanupSteps.push(() => rm(runDirectory, {recursive: true, force: true}));

  const settings: StackSettings = {
    host: LOOPBACK_HOST,
    ports: await findFreePorts(['preview', 'auth', 'firestore', 'functions']),
    functionsDirectory: path.resolve(runDirectory, 'functions'),
    mediaDirectory: path.resolve(runDirectory, 'media'),
    outboxDirectory: path.resolve(runDirectory, 'outbox'),
    ...options.settings,
  };
  await assertPortsFree(settings.ports);
  await options.prepare?.();

  const build = await buildFunctions(settings, cleanupSteps);
  if (previewMode === 'live') {
    await build.watch();
  }
  const emulators = await launchEmulators({
    settings,
    listenHost,
    runDirectory,
    dataDirectory,
  });
  cleanupSteps.push(emulators.stop);
  await emulators.whenReady;
  await Promise.all([warmUpScanFunctions(settings), options.seed?.(settings)]);

  const preview = await startPreviewServer({
    settings,
    mode: previewMode,
    listenHost,
    runDirectory,
  });
  cleanupSteps.push(() => preview.close());
  return settings;
};

/** Starts the emulators and the preview, runs `task`, stops them and exits. */
export const runWithStack = async (
  options: StackOptions,
  task: (settings: StackSettings) => Promise<unknown>,
): Promise<never> => {
  const cleanupSteps: CleanupStep[] = [];
  const interrupts = watchInterrupts();
  let exitCode = 0;
  try {
    const settings = await startStack(options, cleanupSteps);
    interrupts.removeOtherHandlers();
    exitCode = await Promise.race([
      interrupts.whenInterrupted.then(() => options.interruptExitCode ?? 1),
      task(settings).then(() => 0),
    ]);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    exitCode = 1;
  }
  for (const runStep of cleanupSteps.reverse()) {
    await runStep().catch(console.error);
  }
  process.exit(exitCode);
};
