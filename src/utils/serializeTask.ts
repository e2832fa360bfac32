import {ignoreError} from './ignoreError';

/**
 * Returns a trigger that never runs `task` concurrently. Triggers during a run
 * share one more run after it.
 */
export const serializeTask = (
  task: () => Promise<void>,
): (() => Promise<void>) => {
  let lastRun = Promise.resolve();
  let isQueued = false;

  return () => {
    if (!isQueued) {
      isQueued = true;
      lastRun = lastRun.catch(ignoreError).then(() => {
        isQueued = false;
        return task();
      });
    }
    return lastRun;
  };
};
