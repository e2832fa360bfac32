import type {FC} from 'react';
import type {Profile} from '../../../domain/accounts/types';
import {PUSH_CATEGORIES} from '../../../domain/push/types';
import {getPerkRestriction} from '../../../domain/rewards/points';
import {NIGHT_START_TIME} from '../../../domain/time/nights';
import {toWallClock} from '../../../domain/time/zone';
import {Button} from '../../components/Button';
import {StackHeader, TabHeader} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {
  Bell,
  Coins,
  Gift,
  Info,
  Martini,
  QrGlyph,
  Settings,
  UserRoundPen,
} from '../../components/icons';
import {useBreakpoints} from '../../components/layout';
import {Screen, ScrollBody} from '../../components/Screen';
import {TierCard} from '../../components/TierCard';
import {TileGrid} from '../../components/TileGrid';
import {useProfile, useProfileValue} from '../../hooks/useAccount';
import {useCatalogue, useVenue} from '../../hooks/useCatalogue';
import {useNow} from '../../hooks/useVenueTime';
import {useAppNavigation} from '../../navigation/routes';
import {OfflineBanner} from '../shared/OfflineBanner';
import {RecentTxns} from './RecentTxns';
import {useQrTokenRefresh} from './useQrTokenRefresh';

const getGreeting = (time: string): string => {
  if (time < NIGHT_START_TIME || time >= '17:00') {
    return 'Good evening';
  }
  return time < '12:00' ? 'Good morning' : 'Good afternoon';
};

const MemberTiles: FC<{profile: Profile}> = ({profile}) => {
  const navigation = useAppNavigation();
  const readyCount = useCatalogue(
    ({perks}) =>
      perks.filter(perk => !getPerkRestriction(profile, perk)).length,
  );
  const optInCount = PUSH_CATEGORIES.filter(
    category => profile.pushOptIn[category],
  ).length;
  const {isNarrow, isWide} = useBreakpoints();
  const phoneColumnCount = isNarrow ? 1 : 2;
  // These complete the second row of a tablet's three columns.
  const tabletTiles = [
    {
      icon: Coins,
      title: 'History',
      subtitle: 'Every point',
      onPress: () => navigation.navigate('History'),
    },
    {
      icon: Info,
      title: 'About',
      subtitle: 'Contact, house rules',
      onPress: () => navigation.navigate('About'),
    },
  ];
  return (
    <TileGrid
      columnCount={isWide ? 3 : phoneColumnCount}
      tiles={[
        {
          icon: Gift,
          title: 'Perks',
          subtitle:
            readyCount > 0 ? `${readyCount} ready to use` : 'See what’s on',
          onPress: () => navigation.navigate('Perks'),
        },
        {
          icon: Martini,
          title: 'Menu',
          subtitle: 'Drinks and bites',
          onPress: () => navigation.navigate('Menu'),
        },
        {
          icon: Bell,
          title: 'Notifications',
          subtitle: `${optInCount} of ${PUSH_CATEGORIES.length} on`,
          onPress: () => navigation.navigate('NotificationSettings'),
        },
        {
          icon: UserRoundPen,
          title: 'Edit profile',
          subtitle: 'Your name',
          onPress: () => navigation.navigate('EditProfile'),
        },
        ...(isWide ? tabletTiles : []),
      ]}
    />
  );
};

const MemberOverview: FC = () => {
  const navigation = useAppNavigation();
  const profile = useProfile();
  // A token is ready before the tap, so that My QR opens with its code.
  useQrTokenRefresh(null);
  return (
    profile && (
      <ScrollBody>
        <OfflineBanner />
        <TierCard summary={profile} />
        <Button
          size="large"
          icon={QrGlyph}
          label="Show my QR"
          onPress={() => navigation.navigate('MyQr')}
        />
        <MemberTiles profile={profile} />
        <RecentTxns />
      </ScrollBody>
    )
  );
};

const SettingsButton: FC = () => {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={Settings}
      label="Settings"
      onPress={() => navigation.navigate('Settings')}
    />
  );
};

const GreetingHeader: FC = () => {
  const {time} = toWallClock(useNow(), useVenue().timeZone);
  return (
    <TabHeader
      caption={getGreeting(time)}
      title={useProfileValue(profile => profile?.displayName ?? '')}>
      <SettingsButton />
    </TabHeader>
  );
};

export const MemberHomeScreen: FC = () => (
  <Screen>
    <GreetingHeader />
    <MemberOverview />
  </Screen>
);

/** A staff member's own rewards, since their Me tab is Backstage. */
export const MyCardScreen: FC = () => (
  <Screen>
    <StackHeader title="My card">
      <SettingsButton />
    </StackHeader>
    <MemberOverview />
  </Screen>
);
