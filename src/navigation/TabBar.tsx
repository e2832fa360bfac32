import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {memo, type FC} from 'react';
import {View} from 'react-native';
import {Icon} from '../components/Icon';
import {
  CalendarDays,
  Camera,
  CircleUserRound,
  MessagesSquare,
  MoonStar,
  type IconComponent,
} from '../components/icons';
import {Row} from '../components/layout';
import {Text} from '../components/Text';
import {createThemedStyles, ThemeProvider} from '../components/theme';
import {Touchable} from '../components/Touchable';
import {RADII} from '../constants/theme';
import type {TabParams} from './routes';

const TAB_ICONS: Record<keyof TabParams, IconComponent> = {
  Tonight: MoonStar,
  Calendar: CalendarDays,
  Booth: Camera,
  Wall: MessagesSquare,
  Me: CircleUserRound,
};

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  routeKey: string;
  name: string;
  isSelected: boolean;
}

const TabButton = memo<TabButtonProps>(
  ({routeKey, name, isSelected, navigation}) => {
    const styles = useStyles();
    const selectTab = () => {
      navigation.emit({
        type: 'tabPress',
        target: routeKey,
        canPreventDefault: true,
      });
      navigation.navigate(name);
    };
    return (
      <Touchable
        role="tab"
        aria-selected={isSelected}
        onPress={selectTab}
        style={styles.tab}>
        <View
          collapsable={false}
          style={[styles.pill, isSelected && styles.selectedPill]}>
          <Icon
            icon={TAB_ICONS[name as keyof TabParams]}
            color={isSelected ? 'onBrand' : 'muted'}
          />
        </View>
        <Text
          variant="chip"
          color={isSelected ? 'brandText' : 'muted'}
          maxFontSizeMultiplier={1.2}>
          {name}
        </Text>
      </Touchable>
    );
  },
);

const TabButtons: FC<BottomTabBarProps> = ({state, navigation, insets}) => {
  const styles = useStyles();
  return (
    <Row
      role="tablist"
      justify="center"
      style={[styles.bar, {paddingBottom: Math.max(insets.bottom, 6)}]}>
      {state.routes.map(({key, name}, index) => (
        <TabButton
          key={key}
          routeKey={key}
          name={name}
          isSelected={index === state.index}
          navigation={navigation}
        />
      ))}
    </Row>
  );
};

export const TabBar: FC<BottomTabBarProps> = props => {
  const isBooth = props.state.routes[props.state.index]?.name === 'Booth';
  return (
    <ThemeProvider scheme={isBooth ? 'dark' : undefined}>
      <TabButtons {...props} />
    </ThemeProvider>
  );
};

const useStyles = createThemedStyles(colors => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  tab: {flex: 1, maxWidth: 120, alignItems: 'center', gap: 2, paddingTop: 7},
  pill: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.round,
  },
  selectedPill: {backgroundColor: colors.brand},
}));
