import {runFaults} from '../../dev/faults/runFaults';
import {resetBackend} from '../../dev/stack/resetBackend';
import {MINUTE_MS} from '../../domain/time/durations';
import {stackSettings} from '../support/stack';

const TIMEOUT_MS = 4 * MINUTE_MS;

test(
  'no point is lost or doubled by dropped replies, repeats and a restart',
  async () => {
    await resetBackend(stackSettings);

    const {requestCounts, txnCount} = await runFaults(stackSettings, {
      seed: 1,
      memberCount: 6,
      staffCount: 2,
      scanCount: 30,
      timeoutMs: TIMEOUT_MS,
    });

    expect(txnCount).toBeGreaterThan(30);
    expect(requestCounts.droppedReply).toBeGreaterThan(0);
    expect(requestCounts.concurrentRepeat).toBeGreaterThan(0);
    expect(requestCounts.lateRepeat).toBeGreaterThan(0);
  },
  TIMEOUT_MS + MINUTE_MS,
);
