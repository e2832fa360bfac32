// Restarts the Functions emulator's worker processes, and verifies it by their ids.
import assert from 'node:assert/strict';
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import type {StackSettings} from '../stackSettings';

interface EmulatorConfig {
  emulators: Record<'functions' | 'hub', {port: number}>;
}

export interface WorkerCounts {
  stoppedWorkerCount: number;
  replacementWorkerCount: number;
}

interface WorkerTracker {
  restartWorkers(): Promise<void>;
  /** Throws unless the earlier workers exited and new ones took their place. */
  verifyRestart(): WorkerCounts;
  stopTracking(): Promise<void>;
}

const findHubPort = ({ports}: StackSettings) => {
  const config = readdirSync('.')
    .filter(file => /^firebase\..+\.generated\.json$/.test(file))
    .map((file): EmulatorConfig => JSON.parse(readFileSync(file, 'utf8')))
    .find(({emulators}) => emulators.functions.port === ports.functions);
  assert.ok(
    config,
    `No emulator configuration has functions port ${ports.functions}`,
  );
  return config.emulators.hub.port;
};

const isRunning = (processId: number) => {
  try {
    // Signal 0 only checks that the process exists.
    return process.kill(processId, 0);
  } catch {
    return false;
  }
};

export const trackWorkers = async (
  settings: StackSettings,
): Promise<WorkerTracker> => {
  const hubUrl = `http://${settings.host}:${findHubPort(settings)}`;
  const bundleFile = path.join(settings.functionsDirectory, 'lib/index.js');
  const logFile = path.join(settings.functionsDirectory, 'workers.log');
  const bundle = readFileSync(bundleFile, 'utf8');

  const setTriggers = async (action: 'enable' | 'disable') => {
    const url = `${hubUrl}/functions/${action}BackgroundTriggers`;
    const response = await fetch(url, {method: 'PUT'});
    assert.ok(response.ok, `PUT ${url} failed with status ${response.status}`);
  };

  // The emulator's file watcher skips paths under a dot directory such as
  // .dev/, but enabling the triggers also reloads the bundle in new workers.
  const reloadFunctions = () => setTriggers('enable');

  const loadBundle = async (source: string) => {
    writeFileSync(bundleFile, source);
    // Waits until no call is running, and drops the triggers of earlier loads.
    await setTriggers('disable');
    await reloadFunctions();
  };

  const listWorkerIds = () =>
    readFileSync(logFile, 'utf8').split('\n').filter(Boolean).map(Number);

  writeFileSync(logFile, '');
  // A worker logs its id at each request, by which time the emulator has pooled it.
  await loadBundle(`${bundle}
    require('node:diagnostics_channel').subscribe('http.server.request.start', ({request}) => {
      if (request.method === 'POST') {
        require('node:fs').appendFileSync(${JSON.stringify(
          logFile,
        )}, process.pid + '\\n');
      }
    });`);

  let earlierIds = new Set<number>();
  return {
    restartWorkers: () => {
      earlierIds = new Set(listWorkerIds());
      return reloadFunctions();
    },
    verifyRestart: () => {
      const runningIds = [...new Set(listWorkerIds())].filter(isRunning);
      const survivorIds = runningIds.filter(id => earlierIds.has(id));
      assert.ok(earlierIds.size > 0, 'No worker ran before the restart');
      assert.ok(
        survivorIds.length === 0,
        `Workers ${survivorIds} outlived the restart`,
      );
      assert.ok(runningIds.length > 0, 'No worker ran after the restart');
      return {
        stoppedWorkerCount: earlierIds.size,
        replacementWorkerCount: runningIds.length,
      };
    },
    stopTracking: () => loadBundle(bundle),
  };
};
