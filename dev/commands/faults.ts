// Usage: npm run faults [-- <seed>]
import {MINUTE_MS} from '../../domain/time/durations';
import {runFaults} from '../faults/runFaults';
import {runWithStack} from '../stack/runStack';

const options = {
  seed: Number(process.argv[2] ?? 1),
  memberCount: 400,
  staffCount: 6,
  scanCount: 2000,
  timeoutMs: 20 * MINUTE_MS,
};
if (!Number.isInteger(options.seed)) {
  throw new Error(`The seed must be an integer, got "${process.argv[2]}"`);
}

runWithStack({previewMode: 'live'}, async settings => {
  console.log('Starting the fault run with', options);
  console.log('Passed:', await runFaults(settings, options));
});
