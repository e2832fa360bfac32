import {CallError} from './callError';

/** Rejects with reason `no-response` unless `promise` settles in `timeoutMs`. */
export const applyTimeout = <Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new CallError('no-response')),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
