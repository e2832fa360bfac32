import type {ReactElement} from 'react';
import {MIN_TARGET_SIZE, RADII, type ColorName} from '../constants/theme';
import {Icon} from './Icon';
import type {IconComponent} from './icons';
import {layoutStyles, Row} from './layout';
import {Text} from './Text';
import {createThemedStyles} from './theme';
import {Touchable} from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconComponent;
}

interface SegmentedTabsProps<Value> {
  options: ReadonlyArray<Option<Value>>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
  height?: number;
  /** Outlines the selected tab instead of filling it. */
  isSecondary?: boolean;
}

export const SegmentedTabs = <Value extends string>({
  options,
  value,
  onChange,
  height = MIN_TARGET_SIZE,
  isSecondary,
}: SegmentedTabsProps<Value>): ReactElement => {
  const styles = useStyles();
  const selectedColor: ColorName = isSecondary ? 'brandText' : 'onBrand';
  const selectedStyle = isSecondary ? styles.outlined : styles.filled;

  return (
    <Row role="tablist" align="stretch" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? selectedColor : 'muted';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.tab,
              {minHeight: height},
              isSelected && selectedStyle,
            ]}>
            {option.icon && <Icon icon={option.icon} size={20} color={color} />}
            <Text
              variant="strong"
              color={color}
              align="center"
              maxFontSizeMultiplier={1.2}
              style={layoutStyles.shrink}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
};

const useStyles = createThemedStyles(colors => ({
  track: {
    padding: 3,
    borderRadius: RADII.button,
    backgroundColor: colors.sunken,
  },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  filled: {backgroundColor: colors.brand},
  outlined: {borderColor: colors.brand, backgroundColor: colors.tint},
}));
