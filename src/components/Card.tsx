import type {FC} from 'react';
import {View, type ViewProps} from 'react-native';
import {RADII, SHADOWS} from '../constants/theme';
import {createThemedStyles} from './theme';
import {Touchable} from './Touchable';

export interface CardProps extends ViewProps {
  /** `flat` has no background, border or side padding. */
  variant?: 'raised' | 'sunken' | 'flat';
  isSelected?: boolean;
  onPress?(): void;
}

export const Card: FC<CardProps> = ({
  variant = 'raised',
  isSelected,
  onPress,
  style,
  ...viewProps
}) => {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    styles[variant],
    isSelected && styles.selected,
    style,
  ];
  return onPress ? (
    <Touchable {...viewProps} onPress={() => onPress()} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
};

export const Divider: FC = () => <View style={useStyles().divider} />;

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: 10,
    padding: 14,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  raised: {
    borderColor: colors.line,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  sunken: {backgroundColor: colors.sunken},
  flat: {paddingHorizontal: 0, paddingVertical: 6, borderWidth: 0},
  selected: {borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}`},
  divider: {height: 1, backgroundColor: colors.line},
}));
