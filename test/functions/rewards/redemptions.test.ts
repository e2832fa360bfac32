import {expectRefusal} from '../support/outcomes';
import {setUpServer} from '../support/server';

const PERK = {name: 'Free soda', costPoints: 50};

const server = setUpServer();
let member;
let scanId;

beforeEach(async () => {
  member = await server.createMember();
  await server.createContent('perks', PERK, 'soda');
  await server.awardPoints(member, 60);
  scanId = await server.scanMember(member);
});

const sendRedemption = input =>
  server.call(server.staff, 'redeemPerk', {scanId, perkId: 'soda', ...input});

const expectLedger = async (expectedPoints, pointsBalance) => {
  const txns = await server.listDocuments('pointTxns');
  expect(txns.map(txn => txn.points).sort((a, b) => b - a)).toEqual(
    expectedPoints,
  );
  expect(await server.getDocument('users', member.id)).toMatchObject({
    pointsBalance,
  });
};

test('a redemption lowers the balance but not lifetime points', async () => {
  const receipt = await sendRedemption();

  expect(receipt).toMatchObject({
    points: -50,
    pointsBalance: 10,
    lifetimePoints: 60,
  });
  expect(await server.getDocument('pointTxns', receipt.txnId)).toMatchObject({
    type: 'redeem',
    perkId: 'soda',
    perkName: 'Free soda',
  });
});

test.each([
  ['too-few-points', {costPoints: 61}],
  ['tier-too-low', {minTier: 'vip'}],
  ['perk-inactive', {active: false}],
])('%s applies to a perk edited since the scan', async (reason, fields) => {
  await server.saveContent('perks', 'soda', 1, {...PERK, ...fields});

  await expectRefusal(sendRedemption(), reason);
  await expectLedger([60], 60);
});

test.each([
  [0, [60, 0], 60],
  [60, [60, -60], 0],
])(
  'a perk can cost %d of 60 points',
  async (costPoints, expectedPoints, pointsBalance) => {
    await server.saveContent('perks', 'soda', 1, {...PERK, costPoints});
    await sendRedemption();
    await expectLedger(expectedPoints, pointsBalance);
  },
);

test('a refusal leaves the scan usable', async () => {
  await expectRefusal(sendRedemption({perkId: 'missing'}), 'not-found');
  expect(await sendRedemption()).toMatchObject({pointsBalance: 10});
});

test('a scan permits one award and one redemption', async () => {
  const perkId = await server.createContent('perks', {
    name: 'Sticker',
    costPoints: 1,
  });
  await sendRedemption();
  await server.call(server.staff, 'awardPoints', {scanId, points: 5});

  await expectRefusal(sendRedemption({perkId}), 'scan-used');
  await expectLedger([60, 5, -50], 15);
});

test('a repeat returns the first receipt, even after the perk is deleted', async () => {
  const receipt = await sendRedemption();
  await server.call(server.staff, 'deleteContent', {kind: 'perks', id: 'soda'});

  expect(await sendRedemption()).toEqual(receipt);
  await expectLedger([60, -50], 10);
});
