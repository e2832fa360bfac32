import type {FC} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Profile} from '../../../domain/accounts/types';
import {formatMoney} from '../../../domain/money';
import {describeTxn} from '../../../domain/rewards/ledger';
import {
  applyPoints,
  formatSignedPoints,
  isTierAtLeast,
  TIER_LABELS,
  TIER_THRESHOLDS,
} from '../../../domain/rewards/points';
import type {TxnSummary} from '../../../domain/rewards/types';
import {formatCount, getFirstName} from '../../../domain/text';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Check, Gift, LockOpen, QrGlyph, Undo} from '../../components/icons';
import {
  Column,
  layoutStyles,
  Row,
  useBreakpoints,
} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {getContentStyle} from '../../components/Screen';
import {StarBurst} from '../../components/StarBurst';
import {Text} from '../../components/Text';
import {createThemedStyles, ThemeProvider} from '../../components/theme';
import {TierCard} from '../../components/TierCard';
import {useScreenReaderMessage} from '../../components/useScreenReaderMessage';
import {GUTTER, RADII} from '../../constants/theme';
import {useCatalogue, useVenue} from '../../hooks/useCatalogue';
import {useAppNavigation} from '../../navigation/routes';

const HEADLINES = {earn: 'Thanks', redeem: 'Enjoy', adjust: 'All corrected'};

interface LiveReceiptProps {
  txn: TxnSummary;
  profile: Profile;
  onDismiss(): void;
}

const BalancePanel: FC<LiveReceiptProps & {isPromotion: boolean}> = ({
  txn,
  profile,
  isPromotion,
  onDismiss,
}) => {
  const navigation = useAppNavigation();
  const {isNarrow} = useBreakpoints();
  const {tier} = profile;
  const action = (txn.reversedType ?? txn.type) === 'earn' ? 'earn' : 'redeem';
  const unlockedPerk = useCatalogue(({perks}) =>
    perks.find(perk => perk.active && perk.minTier === tier),
  );
  const unlockedCost = formatCount(unlockedPerk?.costPoints ?? 0, 'point');
  const headline = isPromotion
    ? `You’re ${TIER_LABELS[tier]}`
    : HEADLINES[txn.type];

  return (
    <Column
      gap={14}
      style={[
        getContentStyle('sheet'),
        useStyles().panel,
        {paddingBottom: useSafeAreaInsets().bottom + GUTTER},
      ]}>
      <Column gap={2}>
        <Text
          role="heading"
          variant={isNarrow ? 'title' : 'display'}
          align="center">
          {headline}, {getFirstName(profile.displayName)}
        </Text>
        {isPromotion && (
          <Text color="muted" align="center">
            You reached {formatCount(TIER_THRESHOLDS[tier], 'lifetime point')}.
          </Text>
        )}
      </Column>
      <TierCard
        summary={profile}
        initialSummary={applyPoints(profile, action, -txn.points)}
      />
      {isPromotion && unlockedPerk && (
        <ListRow
          variant="flat"
          icon={LockOpen}
          title={`${unlockedPerk.name} is unlocked`}
          subtitle={`A ${TIER_LABELS[tier]} perk for ${unlockedCost}`}
        />
      )}
      <Row gap={10} align="stretch">
        <Button
          fill
          tone="soft"
          icon={QrGlyph}
          label="New code"
          onPress={onDismiss}
        />
        <Button
          fill
          icon={Gift}
          label="See perks"
          onPress={() => navigation.popTo('Perks')}
        />
      </Row>
    </Column>
  );
};

export const LiveReceipt: FC<LiveReceiptProps> = ({
  txn,
  profile,
  onDismiss,
}) => {
  const isPromotion = !isTierAtLeast(txn.tierBefore, profile.tier);
  const styles = useStyles();
  const {currency} = useVenue();
  const {isNarrow, isShort} = useBreakpoints();
  const change = formatSignedPoints(txn.points);
  const description =
    txn.type === 'earn' && txn.purchaseCents !== null
      ? `${formatMoney(txn.purchaseCents, currency)} at the bar`
      : describeTxn(txn);

  useScreenReaderMessage(`${change}. ${description}`);

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      <Column
        gap={8}
        justify="center"
        style={[getContentStyle('sheet'), styles.summary]}>
        {!isShort && (
          <View style={[layoutStyles.center, styles.badgeArea]}>
            {isPromotion && <StarBurst colors={['cream', 'onBrand']} />}
            <View style={[layoutStyles.center, styles.badge]}>
              <Icon
                icon={txn.type === 'adjust' ? Undo : Check}
                size={36}
                color="white"
              />
            </View>
          </View>
        )}
        <Text variant={isNarrow ? 'display' : 'figure'} align="center">
          {change}
        </Text>
        <Text variant="strong" align="center">
          {description}, just now
        </Text>
      </Column>
      <ThemeProvider>
        <BalancePanel
          txn={txn}
          profile={profile}
          isPromotion={isPromotion}
          onDismiss={onDismiss}
        />
      </ThemeProvider>
    </ScrollView>
  );
};

const useStyles = createThemedStyles(colors => ({
  content: {flexGrow: 1},
  summary: {flexGrow: 1, paddingBottom: 24},
  badgeArea: {height: 96},
  badge: {
    width: 68,
    height: 68,
    borderRadius: RADII.round,
    backgroundColor: colors.onBrand,
  },
  panel: {
    paddingTop: 26,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.ground,
  },
}));
