import type {FC, PropsWithChildren} from 'react';
import {ScrollView} from 'react-native';
import {GUTTER, MIN_TARGET_SIZE, RADII} from '../constants/theme';
import {Icon} from './Icon';
import {Check, type IconComponent} from './icons';
import {layoutStyles, Row} from './layout';
import {Text} from './Text';
import {createThemedStyles, useColors} from './theme';
import {TONES, type Tone} from './tones';
import {Touchable} from './Touchable';

export interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export const Chip: FC<ChipProps> = ({label, tone = 'soft', icon}) => {
  const {background, foreground} = TONES[tone];
  return (
    <Row
      gap={4}
      style={[useStyles().status, {backgroundColor: useColors()[background]}]}>
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <Text variant="chip" color={foreground} style={layoutStyles.shrink}>
        {label}
      </Text>
    </Row>
  );
};

interface FilterChipProps extends Omit<ChipProps, 'tone'> {
  isSelected: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
}

export const FilterChip: FC<FilterChipProps> = ({
  label,
  icon,
  isSelected,
  onPress,
  role = 'radio',
}) => {
  const styles = useStyles();
  const color = isSelected ? 'onBrand' : 'ink';
  const visibleIcon = isSelected ? Check : icon;
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.filter, isSelected && styles.selectedFilter]}>
      {visibleIcon && <Icon icon={visibleIcon} size={16} color={color} />}
      <Text variant="label" color={color} style={layoutStyles.shrink}>
        {label}
      </Text>
    </Touchable>
  );
};

/** A scrolling row that extends through the screen's gutters. */
export const FilterBar: FC<PropsWithChildren> = ({children}) => {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}>
      {children}
    </ScrollView>
  );
};

const useStyles = createThemedStyles(colors => ({
  status: {
    minHeight: 24,
    maxWidth: '100%',
    paddingHorizontal: 8,
    borderRadius: RADII.chip,
  },
  filter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 16,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  selectedFilter: {borderColor: colors.brand, backgroundColor: colors.brand},
  bar: {flexGrow: 0, marginHorizontal: -GUTTER},
  barContent: {gap: 8, paddingHorizontal: GUTTER},
}));
