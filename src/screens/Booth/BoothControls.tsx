import type {FC} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {
  SwitchCamera,
  Timer,
  X,
  type IconComponent,
} from '../../components/icons';
import {layoutStyles, Row} from '../../components/layout';
import {Text} from '../../components/Text';
import {createThemedStyles, useColors} from '../../components/theme';
import {Touchable} from '../../components/Touchable';
import {RADII} from '../../constants/theme';

const TIMER_OPTIONS = [0, 3, 10];

const SideControl: FC<{
  icon: IconComponent;
  label: string;
  onPress(): void;
}> = ({icon, label, onPress}) => {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.sideControl}>
      <View style={[layoutStyles.center, styles.sideIcon]}>
        <Icon icon={icon} />
      </View>
      <Text variant="chip" color="muted" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
};

interface BoothControlsProps {
  timerSeconds: number;
  isCountingDown: boolean;
  isCapturing: boolean;
  onChangeTimer(seconds: number): void;
  onCapture(): void;
  onCancelCountdown(): void;
  onFlip(): void;
}

export const BoothControls: FC<BoothControlsProps> = ({
  timerSeconds,
  isCountingDown,
  isCapturing,
  onChangeTimer,
  onCapture,
  onCancelCountdown,
  onFlip,
}) => {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row justify="center" gap={24}>
      <SideControl
        icon={Timer}
        label={timerSeconds > 0 ? `Timer ${timerSeconds} s` : 'Timer off'}
        onPress={() =>
          onChangeTimer(
            TIMER_OPTIONS.find(seconds => seconds > timerSeconds) ?? 0,
          )
        }
      />
      <Touchable
        aria-label={isCountingDown ? 'Cancel timer' : 'Take photo'}
        disabled={isCapturing}
        onPress={isCountingDown ? onCancelCountdown : onCapture}
        style={styles.shutterRing}>
        <View style={[layoutStyles.center, styles.shutter]}>
          {isCapturing && (
            <ActivityIndicator aria-hidden color={colors.onBrand} />
          )}
          {isCountingDown && <Icon icon={X} color="onBrand" />}
        </View>
      </Touchable>
      <SideControl icon={SwitchCamera} label="Flip" onPress={onFlip} />
    </Row>
  );
};

const useStyles = createThemedStyles(colors => ({
  sideControl: {width: 84, alignItems: 'center', gap: 4},
  sideIcon: {
    width: 52,
    height: 52,
    borderRadius: RADII.round,
    backgroundColor: colors.sunken,
  },
  shutterRing: {
    padding: 4,
    borderRadius: RADII.round,
    borderWidth: 4,
    borderColor: colors.ink,
  },
  shutter: {
    width: 62,
    height: 62,
    borderRadius: RADII.round,
    backgroundColor: colors.brand,
  },
}));
