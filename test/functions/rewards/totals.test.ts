import {
  queryTalliesOverCount,
  queryTalliesOverPoints,
} from '../../../domain/queries';
import {sumNightTotals} from '../../../domain/rewards/ledger';
import {DAY_MS} from '../../../domain/time/durations';
import {createReader} from '../../../functions/src/core/store';
import {setUpServer, TONIGHT} from '../support/server';

const server = setUpServer();
let member;

beforeEach(async () => {
  await server.saveVenue();
  member = await server.createMember();
});

const undoTxn = ({txnId}) => server.call(server.staff, 'undoPointTxn', {txnId});

test.each([
  ['2027-01-16T10:59Z', '2027-01-15'],
  ['2027-01-16T11:00Z', '2027-01-16'],
])('an award at %s belongs to the night of %s', async (time, night) => {
  server.clock.now = Date.parse(time);
  await server.awardPoints(member, 5);

  expect(await server.listDocuments('pointTxns')).toMatchObject([{night}]);
  expect(await server.listDocuments('staffTotals')).toMatchObject([{night}]);
});

test('a later undo corrects the original night', async () => {
  const award = await server.awardPoints(member, 5);
  server.clock.now += 2 * DAY_MS;
  await undoTxn(award);

  expect(await server.listDocuments('staffTotals')).toMatchObject([
    {
      night: TONIGHT,
      awardCount: 0,
      pointsAwarded: 0,
      scanCounts: {standard: 0},
    },
  ]);
});

test('a new VIP stops counting when any of their awards is undone', async () => {
  const firstAward = await server.awardPoints(member, 500);
  await server.awardPoints(member, 500, await server.createStaff());
  expect(
    sumNightTotals(await server.listDocuments('staffTotals')).newVipCount,
  ).toBe(1);

  await undoTxn(firstAward);
  expect(await server.listDocuments('staffTotals')).toMatchObject([
    {newVipCount: 0},
    {newVipCount: 0},
  ]);
});

test('an undo during a colleague’s deletion does not restore their erased name', async () => {
  const award = await server.awardPoints(member, 5, await server.createStaff());
  const [{id}] = await server.listDocuments('staffTotals');
  const anonymousStaff = {staffId: null, staffName: null};
  await server.db.doc(`staffTotals/${id}`).update(anonymousStaff);
  await undoTxn(award);

  expect(await server.getDocument('staffTotals', id)).toMatchObject(
    anonymousStaff,
  );
});

test.each([
  ['five awards', [1, 1, 1, 1, 1], queryTalliesOverCount],
  ['1,000 points', [500, 500], queryTalliesOverPoints],
])('more than %s to one member are flagged', async (_, awards, queryFlags) => {
  const listFlags = () => createReader(server.db).list(queryFlags(TONIGHT));
  for (const points of awards) {
    await server.awardPoints(member, points);
  }
  expect(await listFlags()).toEqual([]);

  await server.awardPoints(member, 1);
  expect(await listFlags()).toMatchObject([
    {staffName: 'Sam Ortiz', memberName: 'Maya Okafor'},
  ]);
});
