import type {FC} from 'react';
import {View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {SECOND_MS} from '../../../domain/time/durations';
import {DonutChart} from '../../components/DonutChart';
import {Column, layoutStyles, Row} from '../../components/layout';
import {Text} from '../../components/Text';
import {createThemedStyles, useColors} from '../../components/theme';
import {RADII} from '../../constants/theme';
import {QR_REFRESH_MS, type ActiveQrToken} from '../../sync/qrTokens';

/** The lower part of the QR ticket: the typed code and the refresh countdown. */
export const TicketStub: FC<{token: ActiveQrToken; now: number}> = ({
  token,
  now,
}) => {
  const styles = useStyles();
  const colors = useColors();
  const {shortCode, refreshAt, expiresAt} = token;
  const remainingMs = Math.max(0, refreshAt - now);
  const getSecondsUntil = (instant: number) =>
    Math.ceil((instant - now) / SECOND_MS);

  return (
    <>
      <Row aria-hidden gap={8} style={styles.perforation}>
        <View style={styles.notch} />
        <View style={layoutStyles.fill}>
          <Svg width="100%" height={2}>
            <Line
              x1={0}
              y1={1}
              x2="100%"
              y2={1}
              stroke={colors.outline}
              strokeDasharray="4 6"
            />
          </Svg>
        </View>
        <View style={styles.notch} />
      </Row>
      <Column gap={6} style={styles.content}>
        <Text variant="small" color="muted" align="center">
          Not scanning? Read out this code
        </Text>
        <Text variant="code" align="center" maxFontSizeMultiplier={1}>
          {shortCode.slice(0, 3)} {shortCode.slice(3)}
        </Text>
        <Row gap={8} justify="center">
          <DonutChart
            size={22}
            ringWidth={4}
            segments={[
              {value: remainingMs, color: colors.brandText},
              {value: QR_REFRESH_MS - remainingMs, color: colors.line},
            ]}
          />
          <Text variant="label" style={layoutStyles.shrink}>
            {remainingMs > 0
              ? `New code in ${getSecondsUntil(refreshAt)} s`
              : `Refreshing. Good for ${getSecondsUntil(expiresAt)} s`}
          </Text>
        </Row>
      </Column>
    </>
  );
};

const useStyles = createThemedStyles(colors => ({
  perforation: {marginHorizontal: -14},
  notch: {
    width: 28,
    height: 28,
    borderRadius: RADII.round,
    backgroundColor: colors.panelAccent,
  },
  content: {paddingHorizontal: 12, paddingBottom: 24},
}));
