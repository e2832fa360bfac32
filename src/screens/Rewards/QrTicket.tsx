import {memo, useEffect, useReducer, type FC} from 'react';
import {useWindowDimensions, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {useStore} from 'zustand';
import type {Profile} from '../../../domain/accounts/types';
import {getErrorMessage} from '../../../domain/errorMessages';
import {TIER_LABELS} from '../../../domain/rewards/points';
import {formatInteger} from '../../../domain/text';
import {SECOND_MS} from '../../../domain/time/durations';
import {Avatar} from '../../components/Avatar';
import {EmptyState} from '../../components/EmptyState';
import {WifiOff} from '../../components/icons';
import {Column, layoutStyles, useBreakpoints} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {Spinner} from '../../components/LoadState';
import {Text} from '../../components/Text';
import {createThemedStyles} from '../../components/theme';
import {GUTTER, QR_COLORS, RADII} from '../../constants/theme';
import {useRuntime} from '../../context/RuntimeContext';
import {useIsLinkUp} from '../../hooks/useConnection';
import {TicketStub} from './TicketStub';

/** A 21-byte token at error correction level H is a version 3 symbol. */
const MODULE_COUNT = 29;
const QUIET_ZONE_MODULE_COUNT = 4;
const TOTAL_MODULE_COUNT = MODULE_COUNT + 2 * QUIET_ZONE_MODULE_COUNT;

const QrSymbol = memo<{token: string; moduleSize: number}>(
  ({token, moduleSize}) => (
    <View
      accessible
      role="img"
      aria-label="Your member QR code"
      style={{
        padding: moduleSize * QUIET_ZONE_MODULE_COUNT,
        backgroundColor: QR_COLORS.background,
      }}>
      <QRCode
        value={token}
        ecl="H"
        size={moduleSize * MODULE_COUNT}
        color={QR_COLORS.module}
        backgroundColor={QR_COLORS.background}
      />
    </View>
  ),
);

export const QrTicket: FC<{profile: Profile; perkId: string | null}> = ({
  profile,
  perkId,
}) => {
  const styles = useStyles();
  const {qrTokens, getNow} = useRuntime();
  const {current, error} = useStore(qrTokens);
  const isLinkUp = useIsLinkUp();
  const moduleSize = Math.min(
    Math.floor((useWindowDimensions().width - 2 * GUTTER) / TOTAL_MODULE_COUNT),
    useBreakpoints().isShort ? 7 : 9,
  );

  const [, forceRender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(forceRender, SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  // Timers pause in the background, so the expiry is also checked on each render.
  const now = getNow();
  const token =
    isLinkUp && current?.perkId === perkId && now < current.expiresAt
      ? current
      : null;

  const renderPlaceholder = () => {
    if (!isLinkUp) {
      return (
        <EmptyState
          icon={WifiOff}
          title="You’re offline"
          message="Your code changes every minute, so it needs a connection. It comes back by itself."
        />
      );
    }
    return error ? (
      <EmptyState
        icon={WifiOff}
        title="No code yet"
        message={getErrorMessage(error)}
      />
    ) : (
      <Spinner label="Getting your code" />
    );
  };

  return (
    <View style={styles.ticket}>
      <ListRow
        variant="flat"
        style={styles.holder}
        leading={<Avatar name={profile.displayName} size={48} />}
        title={profile.displayName}
        subtitle={`${TIER_LABELS[profile.tier]} member`}
        trailing={
          <Column accessible align="flex-end">
            <Text variant="title">{formatInteger(profile.pointsBalance)}</Text>
            <Text variant="caption" color="muted">
              points
            </Text>
          </Column>
        }
      />
      <View
        style={[
          layoutStyles.center,
          !token && styles.placeholder,
          {minHeight: moduleSize * TOTAL_MODULE_COUNT},
        ]}>
        {token ? (
          <QrSymbol token={token.token} moduleSize={moduleSize} />
        ) : (
          renderPlaceholder()
        )}
      </View>
      {token && <TicketStub token={token} now={now} />}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  ticket: {
    overflow: 'hidden',
    borderRadius: RADII.poster,
    backgroundColor: colors.white,
  },
  holder: {marginHorizontal: GUTTER, marginTop: 12, paddingBottom: 0},
  placeholder: {padding: GUTTER},
}));
