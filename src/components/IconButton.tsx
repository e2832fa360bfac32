import type {FC} from 'react';
import {View} from 'react-native';
import {MIN_TARGET_SIZE, RADII} from '../constants/theme';
import {Icon} from './Icon';
import type {IconComponent} from './icons';
import {Text} from './Text';
import {createThemedStyles, useColors} from './theme';
import {TONES, type Tone} from './tones';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress(): void;
  tone?: Tone;
  size?: number;
  badgeCount?: number;
  disabled?: boolean;
}

export const IconButton: FC<IconButtonProps> = ({
  icon,
  label,
  onPress,
  tone = 'surface',
  size = MIN_TARGET_SIZE,
  badgeCount = 0,
  disabled,
}) => {
  const styles = useStyles();
  const {background, foreground} = TONES[tone];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        tone === 'surface' && styles.bordered,
        disabled && styles.disabled,
        {width: size, height: size, backgroundColor: useColors()[background]},
      ]}>
      <Icon icon={icon} color={disabled ? 'outline' : foreground} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="chip" color="ground" allowFontScaling={false}>
            {badgeCount > 9 ? '9+' : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  bordered: {borderWidth: 1, borderColor: colors.line},
  disabled: {borderColor: colors.transparent},
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 20,
    padding: 2,
    alignItems: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.ink,
  },
}));
