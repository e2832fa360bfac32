import {DAY_MS, MINUTE_MS} from '../../../domain/time/durations';
import {expectRefusal} from '../support/outcomes';
import {setUpServer} from '../support/server';

const server = setUpServer();
let member;
let award;

beforeEach(async () => {
  member = await server.createMember();
  award = await server.awardPoints(member, 60);
});

const undoTxn = ({txnId}, staff = server.staff) =>
  server.call(staff, 'undoPointTxn', {txnId, note: 'Typo'});
const createPerk = () =>
  server.createContent('perks', {name: 'Free soda', costPoints: 50});
const listAdjusts = async () =>
  (await server.listDocuments('pointTxns')).filter(
    txn => txn.type === 'adjust',
  );

test('undoing an award twice lowers balance, lifetime points and tier once', async () => {
  const regular = await server.createMember({lifetimePoints: 990});
  const promotion = await server.awardPoints(regular, 20);
  const receipt = await undoTxn(promotion);

  expect(await undoTxn(promotion)).toEqual(receipt);
  expect(await listAdjusts()).toMatchObject([
    {points: -20, note: 'Typo', tierBefore: 'vip', tierAfter: 'standard'},
  ]);
  expect(await server.getDocument('users', regular.id)).toMatchObject({
    pointsBalance: 0,
    lifetimePoints: 990,
    tier: 'standard',
  });
});

test('the original entry keeps its amount', async () => {
  await undoTxn(award);
  expect(await server.getDocument('pointTxns', award.txnId)).toMatchObject({
    points: 60,
    undoneAt: server.clock.now,
  });
});

test('undoing a redemption returns the balance only', async () => {
  const redemption = await server.redeemPerk(member, await createPerk());
  expect(await undoTxn(redemption)).toMatchObject({
    points: 50,
    pointsBalance: 60,
    lifetimePoints: 60,
  });
});

test('an award whose points are spent cannot be undone', async () => {
  await server.redeemPerk(member, await createPerk());

  await expectRefusal(undoTxn(award), 'points-spent');
  expect(await listAdjusts()).toEqual([]);
});

test('an undo is possible for seven days', async () => {
  const secondAward = await server.awardPoints(member, 5);
  server.clock.now += 7 * DAY_MS;
  expect(await undoTxn(award)).toMatchObject({points: -60});

  server.clock.now += 1;
  await expectRefusal(undoTxn(secondAward), 'too-old');
});

test('staff cannot undo an entry of their own account', async () => {
  const colleague = await server.createStaff();
  await expectRefusal(
    undoTxn(await server.awardPoints(colleague, 5), colleague),
    'own-account',
  );
});

test('an adjust cannot be undone', async () => {
  await expectRefusal(undoTxn(await undoTxn(award)), 'invalid', {
    field: 'txnId',
  });
});

test('a deleted member’s entry cannot be undone', async () => {
  await server.call(member, 'deleteAccount');
  await expectRefusal(undoTxn(award), 'invalid', {field: 'txnId'});
});

test('an unknown entry is not found', () =>
  expectRefusal(undoTxn({txnId: 'missing'}), 'not-found'));

describe('the replacement scan', () => {
  const sendAward = scanId =>
    server.call(server.staff, 'awardPoints', {scanId, points: 6});

  test('permits only the undone action', async () => {
    const {scanId} = await undoTxn(award);

    await expectRefusal(
      server.call(server.staff, 'redeemPerk', {
        scanId,
        perkId: await createPerk(),
      }),
      'scan-used',
    );
    expect(await sendAward(scanId)).toMatchObject({pointsBalance: 6});
  });

  test('can be replaced in turn', async () => {
    const correction = await sendAward((await undoTxn(award)).scanId);
    expect(await sendAward((await undoTxn(correction)).scanId)).toMatchObject({
      pointsBalance: 6,
    });
    expect(await server.listDocuments('pointTxns')).toHaveLength(5);
  });

  test('keeps the original expiry', async () => {
    server.clock.now += 4 * MINUTE_MS;
    const {scanId} = await undoTxn(award);
    server.clock.now += MINUTE_MS;

    await expectRefusal(sendAward(scanId), 'scan-expired');
  });

  test('is not issued after the scan expires', async () => {
    server.clock.now += 5 * MINUTE_MS;
    expect(await undoTxn(award)).not.toHaveProperty('scanId');
  });

  test('is not issued to a colleague', async () => {
    expect(await undoTxn(award, await server.createStaff())).not.toHaveProperty(
      'scanId',
    );
  });
});
