import {Fragment, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {sumBy} from '../../../../domain/arrays';
import {queryByField} from '../../../../domain/queries';
import {sumNightTotals} from '../../../../domain/rewards/ledger';
import {TIER_LABELS} from '../../../../domain/rewards/points';
import {TIERS, type StaffTotals} from '../../../../domain/rewards/types';
import {formatInteger} from '../../../../domain/text';
import {Card, Divider} from '../../../components/Card';
import {DonutChart} from '../../../components/DonutChart';
import {WifiOff} from '../../../components/icons';
import {
  Column,
  layoutStyles,
  Row,
  useBreakpoints,
} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {TIER_COLORS} from '../../../constants/theme';
import {useLiveList, type PagedItems} from '../../../hooks/useLiveList';

/** One page must hold every staff member of a night, or the sums would be short. */
const STAFF_PAGE_SIZE = 500;

export const useStaffTotals = (night: string): PagedItems<StaffTotals> =>
  useLiveList(
    queryByField('staffTotals', 'night', '==', night),
    STAFF_PAGE_SIZE,
  );

export const NightFigures: FC<{staffTotals: PagedItems<StaffTotals>}> = ({
  staffTotals,
}) => {
  const {isNarrow} = useBreakpoints();
  const {scanCounts, pointsAwarded, redemptionCount, newVipCount} =
    sumNightTotals(staffTotals.items);
  const scanCount = sumBy(TIERS, tier => scanCounts[tier]);
  const formatFigure = (value: number) =>
    staffTotals.status === 'loaded' ? formatInteger(value) : '–';
  const figures = [
    {label: 'Points given', value: formatFigure(pointsAwarded)},
    {label: 'Perks used', value: formatFigure(redemptionCount)},
    {label: 'New VIPs', value: formatFigure(newVipCount)},
  ];

  return (
    <Card>
      <Row gap={isNarrow ? 12 : 20}>
        <DonutChart
          size={isNarrow ? 92 : 112}
          ringWidth={isNarrow ? 12 : 15}
          segments={TIERS.map(tier => ({
            value: scanCounts[tier],
            color: TIER_COLORS[tier].chart,
          }))}>
          <Text variant="title" maxFontSizeMultiplier={1}>
            {formatFigure(scanCount)}
          </Text>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
            {scanCount === 1 ? 'scan' : 'scans'}
          </Text>
        </DonutChart>
        <Column fill gap={5}>
          {figures.map(({label, value}, index) => (
            <Fragment key={label}>
              {index > 0 && <Divider />}
              <Row
                accessible
                role="img"
                aria-label={`${label}: ${value}`}
                wrap
                justify="space-between">
                <Text variant="small" color="muted" style={layoutStyles.shrink}>
                  {label}
                </Text>
                <Text variant={isNarrow ? 'heading' : 'title'}>{value}</Text>
              </Row>
            </Fragment>
          ))}
        </Column>
      </Row>
      <Row wrap style={styles.legend}>
        {TIERS.map(tier => (
          <Row key={tier} accessible gap={5}>
            <View
              style={[
                styles.swatch,
                {backgroundColor: TIER_COLORS[tier].chart},
              ]}
            />
            <Text variant="caption" color="muted">
              {TIER_LABELS[tier]}
            </Text>
            <Text variant="chip">{formatFigure(scanCounts[tier])}</Text>
          </Row>
        ))}
      </Row>
      {staffTotals.status === 'failed' && (
        <Notice
          tone="muted"
          icon={WifiOff}
          message="The figures didn’t load."
          action={{label: 'Try again', onPress: staffTotals.retry}}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  legend: {columnGap: 14, marginTop: 4},
  swatch: {width: 10, height: 10, borderRadius: 3},
});
