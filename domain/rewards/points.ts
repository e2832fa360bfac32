import type {Perk} from '../catalogue/types';
import {LIMITS} from '../limits';
import {formatCount, formatInteger} from '../text';
import {TIERS, type PointsSummary, type ScanAction, type Tier} from './types';

export const TIER_THRESHOLDS: Record<Tier, number> = {
  standard: 0,
  vip: 1000,
  vip_plus: 3000,
};

export const TIER_LABELS: Record<Tier, string> = {
  standard: 'Standard',
  vip: 'VIP',
  vip_plus: 'VIP+',
};

export const getTier = (lifetimePoints: number): Tier => {
  if (lifetimePoints >= TIER_THRESHOLDS.vip_plus) {
    return 'vip_plus';
  }
  return lifetimePoints >= TIER_THRESHOLDS.vip ? 'vip' : 'standard';
};

export const getNextTier = (tier: Tier): Tier | null =>
  TIERS[TIERS.indexOf(tier) + 1] ?? null;

export const isTierAtLeast = (tier: Tier, minTier: Tier): boolean =>
  TIERS.indexOf(tier) >= TIERS.indexOf(minTier);

export const getPurchasePoints = (purchaseCents: number): number =>
  Math.min(Math.floor(purchaseCents / 100), LIMITS.awardPoints);

/** Applies signed `points`. Only an award or its undo moves lifetime points. */
export const applyPoints = (
  before: PointsSummary,
  action: ScanAction,
  points: number,
): PointsSummary => {
  const lifetimePoints =
    before.lifetimePoints + (action === 'earn' ? points : 0);
  return {
    pointsBalance: before.pointsBalance + points,
    lifetimePoints,
    tier: getTier(lifetimePoints),
  };
};

export type PerkRestriction =
  | 'perk-inactive'
  | 'tier-too-low'
  | 'too-few-points';

/** Returns why `member` cannot redeem `perk`, or null if they can. */
export const getPerkRestriction = (
  member: PointsSummary,
  perk: Pick<Perk, 'active' | 'minTier' | 'costPoints'>,
): PerkRestriction | null => {
  if (!perk.active) {
    return 'perk-inactive';
  }
  if (!isTierAtLeast(member.tier, perk.minTier)) {
    return 'tier-too-low';
  }
  return member.pointsBalance < perk.costPoints ? 'too-few-points' : null;
};

const getSign = (points: number): string => (points < 0 ? '−' : '+');

export const formatSignedInteger = (points: number): string =>
  getSign(points) + formatInteger(Math.abs(points));

export const formatSignedPoints = (points: number): string =>
  getSign(points) + formatCount(Math.abs(points), 'point');
