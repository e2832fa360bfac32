// The rules of the rewards programme, restated without the server's code.
import type {PointsSummary, Tier} from '../../domain/rewards/types';

export const PERKS = [
  {id: 'soda', costPoints: 150, minTier: 'standard'},
  {id: 'shirt', costPoints: 600, minTier: 'standard'},
  {id: 'balcony', costPoints: 400, minTier: 'vip'},
] as const;

export type ModelPerk = (typeof PERKS)[number];

export interface ModelEntry {
  points: number;
  isLifetime: boolean;
}

/** The ledger entry that a request must write, or the reason it must be refused. */
export type Prediction = ModelEntry | {reason: string};

export const summarizeEntries = (
  entries: readonly ModelEntry[],
): PointsSummary => {
  let pointsBalance = 0;
  let lifetimePoints = 0;
  for (const {points, isLifetime} of entries) {
    pointsBalance += points;
    lifetimePoints += isLifetime ? points : 0;
  }
  const vipTier: Tier = lifetimePoints < 3000 ? 'vip' : 'vip_plus';
  return {
    pointsBalance,
    lifetimePoints,
    tier: lifetimePoints < 1000 ? 'standard' : vipTier,
  };
};

export const predictAward = (purchaseCents: number): Prediction => ({
  points: Math.min(500, Math.floor(purchaseCents / 100)),
  isLifetime: true,
});

export const predictRedemption = (
  entries: readonly ModelEntry[],
  perk: ModelPerk,
): Prediction => {
  const {pointsBalance, tier} = summarizeEntries(entries);
  if (perk.minTier === 'vip' && tier === 'standard') {
    return {reason: 'tier-too-low'};
  }
  return pointsBalance < perk.costPoints
    ? {reason: 'too-few-points'}
    : {points: -perk.costPoints, isLifetime: false};
};

export const predictUndo = (
  entries: readonly ModelEntry[],
  entry: ModelEntry,
): Prediction =>
  summarizeEntries(entries).pointsBalance < entry.points
    ? {reason: 'points-spent'}
    : {points: -entry.points, isLifetime: entry.isLifetime};
