import assert from 'node:assert/strict';
import {createRange} from '../../domain/arrays';
import {createReader} from '../../functions/src/core/store';
import {createAdminClient, type AdminClient} from '../stack/adminClient';
import {LOOPBACK_HOST, type StackSettings} from '../stackSettings';
import {createFaultyClient, type FaultyClient} from './faultyClient';
import {signIn} from './httpClient';
import {PERKS} from './model';
import {planScans, type PlannedScan} from './plan';
import {runScan, type Account} from './runScan';
import {verifyLedger} from './verifyLedger';
import {trackWorkers, type WorkerCounts} from './workers';

interface FaultRunOptions {
  seed: number;
  memberCount: number;
  staffCount: number;
  scanCount: number;
  timeoutMs: number;
}

interface FaultRunReport extends WorkerCounts {
  txnCount: number;
  requestCounts: FaultyClient['requestCounts'];
}

const seedAccountsAndPerks = async (
  settings: StackSettings,
  admin: AdminClient,
  {memberCount, staffCount}: FaultRunOptions,
) => {
  const owner = await admin.createUser({displayName: 'Owner', isStaff: true});
  for (const {id, ...fields} of PERKS) {
    await admin.createContent(owner, 'perks', {name: id, ...fields}, id);
  }
  const accounts: Account[] = [];
  for (const index of createRange(staffCount + memberCount)) {
    const user = await admin.createUser({
      displayName: `Account ${index}`,
      isStaff: index < staffCount,
    });
    accounts.push({
      id: user.id,
      idToken: await signIn(settings, user),
      entries: [],
    });
  }
  return {
    staff: accounts.slice(0, staffCount),
    members: accounts.slice(staffCount),
  };
};

/**
 * Staff work in parallel, but each person's scans run in the planned order, so
 * the model can predict every response. Returns one promise per scan.
 */
const startScans = (
  client: FaultyClient,
  scans: Array<PlannedScan<Account>>,
) => {
  const lastRuns = new Map<Account, Promise<void>>();
  return scans.map(scan => {
    const run = Promise.all([
      lastRuns.get(scan.member),
      lastRuns.get(scan.staff),
    ]).then(() => runScan(client, scan));
    lastRuns.set(scan.member, run).set(scan.staff, run);
    return run;
  });
};

/** Needs an empty backend. Rejects at the first difference from the model. */
export const runFaults = async (
  settings: StackSettings,
  options: FaultRunOptions,
): Promise<FaultRunReport> => {
  assert.equal(
    settings.host,
    LOOPBACK_HOST,
    `settings.host must be ${LOOPBACK_HOST}`,
  );
  const admin = createAdminClient(settings);
  const {members, staff} = await seedAccountsAndPerks(settings, admin, options);
  const workers = await trackWorkers(settings);
  const controller = new AbortController();
  const timer = setTimeout(
    () =>
      controller.abort(
        new Error(`The run exceeded timeoutMs (${options.timeoutMs})`),
      ),
    options.timeoutMs,
  );
  const client = createFaultyClient(settings, controller.signal);

  try {
    const scanRuns = startScans(client, planScans(options, members, staff));
    const firstHalf = Promise.all(scanRuns.slice(0, options.scanCount / 2));
    await Promise.all([...scanRuns, firstHalf.then(workers.restartWorkers)]);
    await client.sendLateRepeats();
    return {
      txnCount: await verifyLedger(createReader(admin.context.db), members),
      requestCounts: client.requestCounts,
      ...workers.verifyRestart(),
    };
  } finally {
    clearTimeout(timer);
    controller.abort();
    await workers.stopTracking();
  }
};
