import type {FC} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {RADII} from '../constants/theme';
import {Icon} from './Icon';
import type {IconComponent} from './icons';
import {layoutStyles} from './layout';
import {Text} from './Text';
import {useColors} from './theme';
import {TONES, type Tone} from './tones';
import {Touchable, type TouchableProps} from './Touchable';

const HEIGHTS = {small: 44, medium: 56, large: 64} as const;

export interface ButtonProps
  extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress(): void;
  icon?: IconComponent;
  tone?: Tone;
  size?: keyof typeof HEIGHTS;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isRound?: boolean;
  /** Takes an equal share of its row. */
  fill?: boolean;
}

export const Button: FC<ButtonProps> = ({
  label,
  onPress,
  icon,
  tone = 'primary',
  size = 'medium',
  isLoading = false,
  isRound,
  fill,
  disabled,
  style,
  ...touchableProps
}) => {
  const colors = useColors();
  const {background, foreground} = TONES[disabled ? 'muted' : tone];
  const isSmall = size === 'small';

  return (
    <Touchable
      {...touchableProps}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        {minHeight: HEIGHTS[size], backgroundColor: colors[background]},
        tone === 'outline' && [styles.outlined, {borderColor: colors.outline}],
        isSmall && styles.small,
        isRound && styles.round,
        fill && layoutStyles.fill,
        style,
      ]}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon icon={icon} size={isSmall ? 18 : 22} color={foreground} />
      )}
      <Text
        variant={isSmall ? 'label' : 'button'}
        color={foreground}
        align="center"
        style={layoutStyles.shrink}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.button,
  },
  outlined: {borderWidth: 1},
  small: {gap: 6, borderRadius: RADII.thumbnail},
  round: {paddingHorizontal: 16, borderRadius: RADII.round},
});
