import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {FC, ReactElement} from 'react';
import {useIsMotionReduced} from '../components/motion';
import {ThemeProvider} from '../components/theme';
import {useAccountStatus, useIsMember} from '../hooks/useAccount';
import {AboutScreen} from '../screens/Account/AboutScreen';
import {DeleteAccountScreen} from '../screens/Account/DeleteAccountScreen';
import {EditProfileScreen} from '../screens/Account/EditProfileScreen';
import {LicencesScreen} from '../screens/Account/LicencesScreen';
import {MagicLinkScreen} from '../screens/Account/MagicLinkScreen';
import {NotificationSettingsScreen} from '../screens/Account/NotificationSettingsScreen';
import {SettingsScreen} from '../screens/Account/SettingsScreen';
import {SignInScreen} from '../screens/Account/SignInScreen';
import {
  AnnouncementScreen,
  AnnouncementsScreen,
} from '../screens/Announcements/AnnouncementsScreen';
import {ArtistProfileScreen} from '../screens/Artists/ArtistProfileScreen';
import {ArtistsScreen} from '../screens/Artists/ArtistsScreen';
import {
  ContentEditorScreen,
  ContentListScreen,
} from '../screens/Backstage/content/ContentScreens';
import {LedgerScreen} from '../screens/Backstage/ledger/LedgerScreen';
import {BlockedWordsScreen} from '../screens/Backstage/moderation/BlockedWordsScreen';
import {ModerationScreen} from '../screens/Backstage/moderation/ModerationScreen';
import {MutedMembersScreen} from '../screens/Backstage/moderation/MutedMembersScreen';
import {TeamScreen} from '../screens/Backstage/TeamScreen';
import {VenueSettingsScreen} from '../screens/Backstage/VenueSettingsScreen';
import {BoothPreviewScreen} from '../screens/Booth/BoothPreviewScreen';
import {EventDetailScreen} from '../screens/Calendar/EventDetailScreen';
import {SearchScreen} from '../screens/Calendar/SearchScreen';
import {MenuScreen} from '../screens/Menu/MenuScreen';
import {HistoryScreen} from '../screens/Rewards/HistoryScreen';
import {MyCardScreen} from '../screens/Rewards/MemberHomeScreen';
import {MyQrScreen} from '../screens/Rewards/MyQrScreen';
import {PerksScreen} from '../screens/Rewards/PerksScreen';
import {AddStaffScreen} from '../screens/Scanner/AddStaffScreen';
import {ScannerScreen} from '../screens/Scanner/ScannerScreen';
import {BlockedPeopleScreen} from '../screens/Wall/BlockedPeopleScreen';
import {ComposeScreen} from '../screens/Wall/ComposeScreen';
import {PhotoViewerScreen} from '../screens/Wall/PhotoViewerScreen';
import type {StackParams} from './routes';
import {Tabs} from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

const renderInDarkTheme = ({children}: {children: ReactElement}) => (
  <ThemeProvider scheme="dark">{children}</ThemeProvider>
);

/** A route exists only for its role, so losing the role closes its screens. */
export const RootStack: FC = () => {
  const status = useAccountStatus();
  const isMember = useIsMember();
  const isMotionReduced = useIsMotionReduced();
  const modalOptions = {
    animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
  } as const;

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
      }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="EventDetail" component={EventDetailScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Artists" component={ArtistsScreen} />
      <Stack.Screen name="ArtistProfile" component={ArtistProfileScreen} />
      <Stack.Screen name="Menu" component={MenuScreen} />
      <Stack.Screen name="Announcements" component={AnnouncementsScreen} />
      <Stack.Screen name="Announcement" component={AnnouncementScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
      <Stack.Screen name="MagicLink" component={MagicLinkScreen} />
      <Stack.Group
        screenLayout={renderInDarkTheme}
        screenOptions={{animation: 'fade'}}>
        <Stack.Screen name="BoothPreview" component={BoothPreviewScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
      </Stack.Group>

      {!isMember && (
        <Stack.Screen
          name="SignIn"
          component={SignInScreen}
          options={modalOptions}
        />
      )}
      {status !== 'guest' && (
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      )}

      {isMember && (
        <>
          <Stack.Screen
            name="MyQr"
            component={MyQrScreen}
            options={modalOptions}
          />
          <Stack.Screen name="Perks" component={PerksScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen
            name="Compose"
            component={ComposeScreen}
            options={modalOptions}
          />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen
            name="NotificationSettings"
            component={NotificationSettingsScreen}
          />
          <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
        </>
      )}

      {status === 'staff' && (
        <>
          <Stack.Group
            screenLayout={renderInDarkTheme}
            screenOptions={modalOptions}>
            <Stack.Screen name="Scanner" component={ScannerScreen} />
            <Stack.Screen name="AddStaff" component={AddStaffScreen} />
          </Stack.Group>
          <Stack.Screen name="MyCard" component={MyCardScreen} />
          <Stack.Screen name="Ledger" component={LedgerScreen} />
          <Stack.Screen name="Team" component={TeamScreen} />
          <Stack.Screen name="VenueSettings" component={VenueSettingsScreen} />
          <Stack.Screen name="ContentList" component={ContentListScreen} />
          <Stack.Screen name="ContentEditor" component={ContentEditorScreen} />
          <Stack.Screen name="Moderation" component={ModerationScreen} />
          <Stack.Screen name="BlockedWords" component={BlockedWordsScreen} />
          <Stack.Screen name="MutedMembers" component={MutedMembersScreen} />
        </>
      )}
    </Stack.Navigator>
  );
};
