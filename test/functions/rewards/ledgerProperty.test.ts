import fc from 'fast-check';
import {PERKS, summarizeEntries} from '../../../dev/faults/model';
import {sumBy} from '../../../domain/arrays';
import {TIERS} from '../../../domain/rewards/types';
import {getOutcome} from '../support/outcomes';
import {setUpServer} from '../support/server';

const server = setUpServer();

/** `index` picks the earlier request that an undo or a repeat refers to. */
const stepArbitrary = fc.record({
  type: fc.constantFrom(
    'scan',
    'scan',
    'award',
    'award',
    'award',
    'redeem',
    'redeem',
    'undo',
    'undo',
    'repeat',
  ),
  staffIndex: fc.nat(1),
  memberIndex: fc.nat(1),
  index: fc.nat(1000),
  points: fc.integer({min: 1, max: 500}),
  perk: fc.constantFrom(...PERKS),
});

const runSteps = async (steps, team, members) => {
  const scans = [];
  const successes = [];

  const addScan = async (staff, member) =>
    scans.push({staff, scanId: await server.scanMember(member, staff)});
  const sendRequest = async (staff, name, input) => {
    const request = server.call(staff, name, input);
    if ((await getOutcome(request)) === 'ok') {
      const receipt = await request;
      successes.push({staff, name, input, receipt});
      if (receipt.scanId) {
        scans.push({staff, scanId: receipt.scanId});
      }
    }
  };

  // Both members start just below VIP, so that sequences cross the threshold.
  for (const member of [...members, ...members]) {
    await addScan(team[0], member);
    await sendRequest(team[0], 'awardPoints', {
      scanId: scans.at(-1).scanId,
      points: 450,
    });
  }

  for (const {type, staffIndex, memberIndex, index, points, perk} of steps) {
    const {staff, scanId} = scans.at(-1);
    const earlier = successes[index % successes.length];
    if (type === 'scan') {
      await addScan(team[staffIndex], members[memberIndex]);
    } else if (type === 'award') {
      await sendRequest(staff, 'awardPoints', {scanId, points});
    } else if (type === 'redeem') {
      await sendRequest(staff, 'redeemPerk', {scanId, perkId: perk.id});
    } else if (type === 'undo') {
      await sendRequest(team[staffIndex], 'undoPointTxn', {
        txnId: earlier.receipt.txnId,
      });
    } else {
      expect(
        await server.call(earlier.staff, earlier.name, earlier.input),
      ).toEqual(earlier.receipt);
    }
  }
  return new Set(successes.map(({receipt}) => receipt.txnId));
};

const listTeamDocuments = async (collection, team) =>
  (await server.listDocuments(collection)).filter(({staffId}) =>
    team.some(({id}) => id === staffId),
  );

const countAwards = txns => {
  const awards = txns.filter(txn => txn.type === 'earn');
  return {
    awardCount: awards.length,
    pointsAwarded: sumBy(awards, txn => txn.points),
  };
};

const expectProfilesToMatch = (ledger, profiles) => {
  for (const profile of profiles) {
    const entries = ledger
      .filter(txn => txn.userId === profile.id)
      .map(txn => ({
        points: txn.points,
        isLifetime: (txn.reversedType ?? txn.type) === 'earn',
      }));
    expect(profile).toMatchObject(summarizeEntries(entries));
  }
  expect(ledger.filter(txn => txn.balanceAfter < 0)).toEqual([]);
};

const expectTotalsToMatch = async (ledger, profiles, team) => {
  const activeTxns = ledger.filter(
    txn => txn.type !== 'adjust' && !txn.undoneAt,
  );
  const {pointsAwarded} = countAwards(activeTxns);
  const staffTotals = await listTeamDocuments('staffTotals', team);
  const tallies = await listTeamDocuments('awardTallies', team);
  const scans = await listTeamDocuments('scans', team);

  for (const totals of staffTotals) {
    const txns = activeTxns.filter(txn => txn.staffId === totals.staffId);
    const activeScans = scans.filter(scan =>
      txns.some(txn => txn.scanId.startsWith(scan.id)),
    );
    expect(totals).toMatchObject({
      ...countAwards(txns),
      redemptionCount: txns.filter(txn => txn.type === 'redeem').length,
      scanCounts: Object.fromEntries(
        TIERS.map(tier => [
          tier,
          activeScans.filter(scan => scan.tier === tier).length,
        ]),
      ),
    });
  }
  for (const tally of tallies) {
    expect(tally).toMatchObject(
      countAwards(
        activeTxns.filter(
          txn => txn.staffId === tally.staffId && txn.userId === tally.userId,
        ),
      ),
    );
  }
  expect(sumBy(staffTotals, totals => totals.pointsAwarded)).toBe(
    pointsAwarded,
  );
  expect(sumBy(tallies, tally => tally.pointsAwarded)).toBe(pointsAwarded);
  expect(sumBy(staffTotals, totals => totals.newVipCount)).toBe(
    profiles.filter(({tier}) => tier !== 'standard').length,
  );
};

test('after any sequence, balances, tiers and totals equal the ledger', async () => {
  for (const {id, ...fields} of PERKS) {
    await server.createContent('perks', {name: id, ...fields}, id);
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: 15, maxLength: 30}),
      async steps => {
        const team = [await server.createStaff(), await server.createStaff()];
        const members = [
          await server.createMember(),
          await server.createMember(),
        ];
        const receiptIds = await runSteps(steps, team, members);

        const ledger = await listTeamDocuments('pointTxns', team);
        const profiles = await Promise.all(
          members.map(({id}) => server.getDocument('users', id)),
        );
        expect(new Set(ledger.map(txn => txn.id))).toEqual(receiptIds);
        expectProfilesToMatch(ledger, profiles);
        await expectTotalsToMatch(ledger, profiles, team);
      },
    ),
    {seed: 20270115, numRuns: 6, unbiased: true, endOnFailure: true},
  );
});
