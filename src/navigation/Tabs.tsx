import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {FC, ReactElement} from 'react';
import {InsetsOverride} from '../components/Screen';
import {useAccountStatus, type AccountStatus} from '../hooks/useAccount';
import {GuestHomeScreen} from '../screens/Account/SignInScreen';
import {BackstageScreen} from '../screens/Backstage/BackstageScreen';
import {BoothScreen} from '../screens/Booth/BoothScreen';
import {CalendarScreen} from '../screens/Calendar/CalendarScreen';
import {MemberHomeScreen} from '../screens/Rewards/MemberHomeScreen';
import {TonightScreen} from '../screens/Tonight/TonightScreen';
import {WallScreen} from '../screens/Wall/WallScreen';
import type {TabParams} from './routes';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

const HOME_SCREENS: Record<AccountStatus, FC> = {
  guest: GuestHomeScreen,
  incomplete: GuestHomeScreen,
  member: MemberHomeScreen,
  staff: BackstageScreen,
};

const MeScreen: FC = () => {
  const HomeScreen = HOME_SCREENS[useAccountStatus()];
  return <HomeScreen />;
};

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

const renderAboveTabBar = ({children}: {children: ReactElement}) => (
  <InsetsOverride bottom={0}>{children}</InsetsOverride>
);

export const Tabs: FC = () => (
  <Tab.Navigator
    tabBar={renderTabBar}
    screenLayout={renderAboveTabBar}
    screenOptions={{headerShown: false}}>
    <Tab.Screen name="Tonight" component={TonightScreen} />
    <Tab.Screen name="Calendar" component={CalendarScreen} />
    <Tab.Screen name="Booth" component={BoothScreen} />
    <Tab.Screen name="Wall" component={WallScreen} />
    <Tab.Screen name="Me" component={MeScreen} />
  </Tab.Navigator>
);
