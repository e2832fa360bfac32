import {useState} from 'react';
import {useStore} from 'zustand';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {StackHeader} from '../../components/Header';
import {
  Bell,
  LogOut,
  Trash,
  TriangleAlert,
  UserRoundPen,
  UserX,
} from '../../components/icons';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Screen, ScrollBody} from '../../components/Screen';
import {useRuntime} from '../../context/RuntimeContext';
import {useProfileValue} from '../../hooks/useAccount';
import type {StackScreen} from '../../navigation/routes';
import {AboutLink} from './AboutScreen';

export const SettingsScreen: StackScreen<'Settings'> = ({navigation}) => {
  const {local, session} = useRuntime();
  const email = useProfileValue(profile => profile?.email);
  const pendingAction = useStore(local.pendingScanAction);
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen>
      <StackHeader title="Settings" />
      <ScrollBody gap={10}>
        <ListRow
          icon={UserRoundPen}
          title="Edit profile"
          subtitle={email}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          icon={Bell}
          title="Notifications"
          subtitle="Shows, news and points"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon={UserX}
          title="Blocked people"
          subtitle="Hidden from your Wall"
          onPress={() => navigation.navigate('BlockedPeople')}
        />
        <AboutLink />
        <Button
          tone="outline"
          icon={LogOut}
          label="Sign out"
          onPress={() => setIsSigningOut(true)}
        />
        <Button
          tone="danger"
          icon={Trash}
          label="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ScrollBody>
      {isSigningOut && (
        <ConfirmSheet
          title="Sign out?"
          message="Your points stay in your account. Reminders and drafts on this phone are removed."
          confirmLabel="Sign out of this phone"
          onConfirm={session.signOut}
          onClose={() => setIsSigningOut(false)}>
          {pendingAction && (
            <Notice
              tone="danger"
              icon={TriangleAlert}
              message={`Your last scan, for ${pendingAction.member.displayName}, isn’t confirmed. Open the scanner to settle it first.`}
            />
          )}
        </ConfirmSheet>
      )}
    </Screen>
  );
};
