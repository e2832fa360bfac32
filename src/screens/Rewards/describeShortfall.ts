import type {Perk} from '../../../domain/catalogue/types';
import {
  getPerkRestriction,
  TIER_THRESHOLDS,
} from '../../../domain/rewards/points';
import type {PointsSummary} from '../../../domain/rewards/types';
import {formatCount} from '../../../domain/text';

/** Tells a member what they lack for `perk`, or returns null if they can redeem it. */
export const describeShortfall = (
  member: PointsSummary,
  perk: Perk,
): string | null => {
  switch (getPerkRestriction(member, perk)) {
    case 'perk-inactive':
      return 'No longer on offer';
    case 'tier-too-low':
      return formatCount(
        TIER_THRESHOLDS[perk.minTier] - member.lifetimePoints,
        'more lifetime point',
      );
    case 'too-few-points':
      return (
        formatCount(perk.costPoints - member.pointsBalance, 'point') + ' to go'
      );
    case null:
      return null;
  }
};
