import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  getNextTier,
  TIER_LABELS,
  TIER_THRESHOLDS,
} from '../../domain/rewards/points';
import type {PointsSummary, Tier} from '../../domain/rewards/types';
import {formatCount, formatInteger} from '../../domain/text';
import {RADII, TIER_COLORS} from '../constants/theme';
import {Chip} from './Chip';
import {Gradient} from './Gradient';
import {Crown, Music, Star} from './icons';
import {Backdrop, Column, Row, useBreakpoints} from './layout';
import {useAnimatedCount} from './motion';
import {ProgressBar} from './ProgressBar';
import {Rings} from './Rings';
import {Text} from './Text';

const TIER_ICONS = {standard: Music, vip: Star, vip_plus: Crown};

export const TierChip: FC<{tier: Tier; prefix?: string}> = ({
  tier,
  prefix = '',
}) =>
  tier === 'standard' ? (
    <Chip label={TIER_LABELS[tier]} />
  ) : (
    <Chip
      tone="gold"
      icon={TIER_ICONS[tier]}
      label={prefix + TIER_LABELS[tier]}
    />
  );

interface TierCardProps {
  summary: PointsSummary;
  /** The figures to count up from. */
  initialSummary?: PointsSummary;
}

export const TierCard: FC<TierCardProps> = ({
  summary,
  initialSummary = summary,
}) => {
  const {tier, pointsBalance, lifetimePoints} = summary;
  const {gradient, rings, icon, text, bar, track} = TIER_COLORS[tier];
  const displayedBalance = useAnimatedCount(
    pointsBalance,
    initialSummary.pointsBalance,
  );
  const displayedLifetime = useAnimatedCount(
    lifetimePoints,
    initialSummary.lifetimePoints,
  );
  const nextTier = getNextTier(tier);
  const threshold = TIER_THRESHOLDS[nextTier ?? tier];
  const TierIcon = TIER_ICONS[tier];
  const {isNarrow} = useBreakpoints();

  return (
    <View style={[styles.card, {backgroundColor: gradient[0]}]}>
      <Gradient isDiagonal colors={gradient} />
      <Backdrop>
        <Rings
          colors={rings}
          outerSize={152}
          innerSize={60}
          style={[styles.rings, isNarrow && styles.narrowRings]}>
          <TierIcon size={28} color={icon} />
        </Rings>
      </Backdrop>
      <Text variant="overline" color={text} maxFontSizeMultiplier={1.2}>
        {TIER_LABELS[tier]} member
      </Text>
      <Row
        accessible
        role="img"
        aria-label={`Balance: ${formatCount(pointsBalance, 'point')}`}
        wrap
        align="baseline"
        style={styles.balance}>
        <Text variant="figure" color={text}>
          {formatInteger(displayedBalance)}
        </Text>
        <Text variant="strong" color={text}>
          {pointsBalance === 1 ? 'point' : 'points'}
        </Text>
      </Row>
      <ProgressBar
        label="Tier progress"
        fraction={displayedLifetime / threshold}
        barColor={bar}
        trackColor={track}
      />
      <Row wrap justify="space-between" style={styles.progressText}>
        <Text variant="label" color={text}>
          {nextTier
            ? `${formatCount(threshold - lifetimePoints, 'point')} to ${
                TIER_LABELS[nextTier]
              }`
            : 'Top tier reached'}
        </Text>
        <Text variant="small" color={text}>
          {formatInteger(lifetimePoints)}
          {nextTier && ` of ${formatInteger(threshold)}`} lifetime
        </Text>
      </Row>
    </View>
  );
};

/** A one-line tier card. Its child is an action button. */
export const TierBanner: FC<PropsWithChildren<TierCardProps>> = ({
  summary,
  children,
}) => {
  const {gradient, text} = TIER_COLORS[summary.tier];
  return (
    <Row
      gap={12}
      style={[styles.card, styles.banner, {backgroundColor: gradient[0]}]}>
      <Gradient isDiagonal colors={gradient} />
      <Column fill>
        <Text variant="overline" color={text}>
          {TIER_LABELS[summary.tier]} member
        </Text>
        <Row wrap align="baseline" style={styles.bannerBalance}>
          <Text variant="display" color={text}>
            {formatInteger(summary.pointsBalance)}
          </Text>
          <Text variant="strong" color={text}>
            {summary.pointsBalance === 1 ? 'point' : 'points'} to spend
          </Text>
        </Row>
      </Column>
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  card: {
    padding: 20,
    paddingBottom: 16,
    borderRadius: RADII.poster,
    overflow: 'hidden',
  },
  rings: {position: 'absolute', top: -32, right: -22},
  narrowRings: {top: -42, right: -38, transform: [{scale: 0.8}]},
  balance: {columnGap: 8, marginTop: 6, marginBottom: 20},
  progressText: {columnGap: 12, marginTop: 8},
  banner: {paddingTop: 12, paddingBottom: 12, borderRadius: RADII.card},
  bannerBalance: {columnGap: 6},
});
