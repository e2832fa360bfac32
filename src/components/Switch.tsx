import type {FC} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {MIN_TARGET_SIZE, RADII} from '../constants/theme';
import {useBreakpoints} from './layout';
import {ListRow, type ListRowProps} from './ListRow';
import {createThemedStyles, useColors} from './theme';
import {Touchable} from './Touchable';

interface SwitchProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  /** The change is waiting for the server, and `value` is still the old one. */
  isLoading?: boolean;
  disabled?: boolean;
}

export const Switch: FC<SwitchProps> = ({
  label,
  value,
  onChange,
  isLoading,
  disabled,
}) => {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled || isLoading}
      onPress={() => onChange(!value)}
      style={styles.target}>
      <View
        style={[
          styles.track,
          value && styles.trackOn,
          disabled && styles.disabled,
        ]}>
        <View style={[styles.thumb, value && styles.thumbOn]}>
          {isLoading && <ActivityIndicator aria-hidden color={colors.brand} />}
        </View>
      </View>
    </Touchable>
  );
};

type SwitchRowProps = SwitchProps &
  Pick<ListRowProps, 'subtitle' | 'icon' | 'variant'>;

export const SwitchRow: FC<SwitchRowProps> = ({
  subtitle,
  icon,
  variant = 'flat',
  ...switchProps
}) => (
  <ListRow
    variant={variant}
    icon={useBreakpoints().isNarrow ? undefined : icon}
    title={switchProps.label}
    subtitle={subtitle}
    maxLineCount={0}
    trailing={<Switch {...switchProps} />}
  />
);

const useStyles = createThemedStyles(colors => ({
  target: {minHeight: MIN_TARGET_SIZE, justifyContent: 'center'},
  track: {
    width: 52,
    padding: 3,
    borderRadius: RADII.round,
    backgroundColor: colors.outline,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: colors.brand},
  disabled: {opacity: 0.4},
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.white,
  },
  thumbOn: {backgroundColor: colors.onBrand},
}));
