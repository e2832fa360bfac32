import {expect, test} from '@jest/globals';
import {
  getUndoRestriction,
  UNDO_WINDOW_MS,
} from '../../../domain/rewards/ledger';
import {
  applyPoints,
  getPerkRestriction,
  getTier,
} from '../../../domain/rewards/points';
import {buildPerk} from '../support/builders';

const MEMBER = {pointsBalance: 60, lifetimePoints: 990, tier: 'standard'};

test.each([
  [0, 'standard'],
  [999, 'standard'],
  [1000, 'vip'],
  [2999, 'vip'],
  [3000, 'vip_plus'],
])('%i lifetime points is tier %s', (points, tier) => {
  expect(getTier(points)).toBe(tier);
});

test('an award raises the balance, lifetime points and tier', () => {
  expect(applyPoints(MEMBER, 'earn', 20)).toEqual({
    pointsBalance: 80,
    lifetimePoints: 1010,
    tier: 'vip',
  });
});

test('a redemption lowers only the balance', () => {
  expect(applyPoints(MEMBER, 'redeem', -50)).toEqual({
    ...MEMBER,
    pointsBalance: 10,
  });
});

test.each([
  ['earn', 20],
  ['redeem', -50],
])('undoing %s %i restores the summary', (action, points) => {
  expect(
    applyPoints(applyPoints(MEMBER, action, points), action, -points),
  ).toEqual(MEMBER);
});

test.each([
  [{costPoints: 60}, null],
  [{costPoints: 61}, 'too-few-points'],
  [{costPoints: 61, minTier: 'vip'}, 'tier-too-low'],
  [{minTier: 'vip', active: false}, 'perk-inactive'],
])('the restriction of perk %j is %s', (fields, expected) => {
  expect(getPerkRestriction(MEMBER, buildPerk(fields))).toBe(expected);
});

test('a higher tier can redeem the perks of a lower tier', () => {
  expect(
    getPerkRestriction(
      {...MEMBER, tier: 'vip_plus'},
      buildPerk({minTier: 'vip'}),
    ),
  ).toBeNull();
});

test.each([
  [{}, null],
  [{createdAt: -1}, 'too-old'],
  [{type: 'adjust'}, 'adjust'],
  [{userId: null}, 'anonymous'],
  [{userId: 'sam'}, 'own-account'],
])('the undo restriction of transaction %j is %s', (fields, expected) => {
  const txn = {type: 'earn', userId: 'maya', createdAt: 0, ...fields};

  expect(getUndoRestriction(txn, 'sam', UNDO_WINDOW_MS)).toBe(expected);
});
