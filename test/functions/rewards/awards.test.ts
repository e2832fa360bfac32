import {MINUTE_MS} from '../../../domain/time/durations';
import {expectRefusal} from '../support/outcomes';
import {setUpServer, START_TIME} from '../support/server';

const server = setUpServer();
let member;
let scanId;

beforeEach(async () => {
  member = await server.createMember();
  scanId = await server.scanMember(member);
});

const sendAward = (input, staff = server.staff) =>
  server.call(staff, 'awardPoints', {scanId, ...input});

const expectSingleAward = async points => {
  expect(await server.listDocuments('pointTxns')).toMatchObject([{points}]);
  expect(await server.getDocument('users', member.id)).toMatchObject({
    pointsBalance: points,
    lifetimePoints: points,
  });
  expect(await server.listDocuments('staffTotals')).toMatchObject([
    {awardCount: 1, pointsAwarded: points},
  ]);
};

test('an award returns a receipt and writes a ledger entry, before the venue is set', async () => {
  const receipt = await sendAward({purchaseCents: 2540});

  expect(receipt).toEqual({
    txnId: expect.any(String),
    points: 25,
    pointsBalance: 25,
    lifetimePoints: 25,
    tier: 'standard',
  });
  expect(await server.getDocument('pointTxns', receipt.txnId)).toMatchObject({
    type: 'earn',
    points: 25,
    purchaseCents: 2540,
    userId: member.id,
    memberName: 'Maya Okafor',
    staffId: server.staff.id,
    staffName: 'Sam Ortiz',
    createdAt: START_TIME,
  });
});

test.each([
  [{purchaseCents: 199}, 1],
  [{purchaseCents: 62_000}, 500],
  [{points: 500}, 500],
])('%j earns %d', async (input, expectedPoints) => {
  await sendAward(input);
  await expectSingleAward(expectedPoints);
});

test('an invalid amount leaves the scan usable', async () => {
  for (const input of [
    {},
    {purchaseCents: 99},
    {points: 0},
    {points: 501},
    {points: 5, purchaseCents: 500},
  ]) {
    await expectRefusal(sendAward(input), 'invalid');
  }
  await sendAward({points: 5});
  await expectSingleAward(5);
});

test.each([
  [979, 'standard', 'standard'],
  [980, 'standard', 'vip'],
  [2979, 'vip', 'vip'],
  [2980, 'vip', 'vip_plus'],
])(
  '20 points on lifetime %d take %s to %s',
  async (lifetimePoints, tierBefore, tierAfter) => {
    await server.db
      .doc(`users/${member.id}`)
      .update({lifetimePoints, tier: tierBefore});
    const {txnId} = await sendAward({points: 20});

    expect(await server.getDocument('users', member.id)).toMatchObject({
      tier: tierAfter,
    });
    expect(await server.getDocument('pointTxns', txnId)).toMatchObject({
      tierBefore,
      tierAfter,
    });
  },
);

test('a repeat returns the first receipt, even after the scan expires', async () => {
  const receipt = await sendAward({purchaseCents: 2540});
  server.clock.now += 60 * MINUTE_MS;

  expect(await sendAward({purchaseCents: 2540})).toEqual(receipt);
  await expectSingleAward(25);
});

test('a repeat with other input is refused', async () => {
  await sendAward({purchaseCents: 2540});

  await expectRefusal(sendAward({purchaseCents: 2541}), 'scan-used');
  await expectRefusal(sendAward({points: 25}), 'scan-used');
  await expectSingleAward(25);
});

test('a scan expires after five minutes', async () => {
  server.clock.now += 5 * MINUTE_MS;
  await expectRefusal(sendAward({points: 5}), 'scan-expired');
});

test('a colleague can neither use a scan nor fetch its receipt', async () => {
  const colleague = await server.createStaff();

  await expectRefusal(sendAward({points: 5}, colleague), 'scan-expired');
  await sendAward({points: 5});
  await expectRefusal(sendAward({points: 5}, colleague), 'scan-expired');
});

test('a replacement scanId that no undo issued is refused', () =>
  expectRefusal(sendAward({scanId: `${scanId}-1`, points: 5}), 'scan-expired'));
