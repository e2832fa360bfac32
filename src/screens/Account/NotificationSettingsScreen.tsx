import {useMutation} from '@tanstack/react-query';
import type {FC} from 'react';
import {PUSH_CATEGORIES, type PushCategory} from '../../../domain/push/types';
import {StackHeader} from '../../components/Header';
import {
  BellOff,
  CalendarDays,
  Gift,
  Info,
  Megaphone,
} from '../../components/icons';
import {Notice} from '../../components/Notice';
import {Screen, ScrollBody} from '../../components/Screen';
import {SwitchRow} from '../../components/Switch';
import {Text} from '../../components/Text';
import {showErrorToast} from '../../components/Toast';
import {useRuntime} from '../../context/RuntimeContext';
import {useProfileValue} from '../../hooks/useAccount';
import {usePermission, type PermissionState} from '../../hooks/usePermission';
import {OfflineNotice} from '../shared/OfflineBanner';
import {useOpenSettings} from '../shared/systemActions';

const CATEGORY_ROWS = {
  events: {
    icon: CalendarDays,
    label: 'Events',
    subtitle: 'Artists you follow, and shows that change',
  },
  announcements: {
    icon: Megaphone,
    label: 'Announcements',
    subtitle: 'News from the venue',
  },
  rewards: {icon: Gift, label: 'Rewards', subtitle: 'Points and new tiers'},
};

const CategorySwitch: FC<{
  category: PushCategory;
  permission: PermissionState;
}> = ({category, permission}) => {
  const {api, local, push} = useRuntime();
  const isOn = useProfileValue(
    profile => profile?.pushOptIn[category] ?? false,
  );
  const change = useMutation({
    mutationFn: async (shouldBeOn: boolean) => {
      if (shouldBeOn) {
        await permission.request();
      }
      await api.savePushOptIn([category], shouldBeOn);
      await local.hasAnsweredPushPrompt.save(true);
    },
    onError: error => showErrorToast('Couldn’t save that', error),
  });

  return (
    <SwitchRow
      {...CATEGORY_ROWS[category]}
      variant="raised"
      value={isOn}
      disabled={!push}
      isLoading={change.isPending}
      onChange={change.mutate}
    />
  );
};

export const NotificationSettingsScreen: FC = () => {
  const {push} = useRuntime();
  const permission = usePermission('notifications');
  const openSettings = useOpenSettings();
  const isAnyOn = useProfileValue(profile =>
    PUSH_CATEGORIES.some(category => profile?.pushOptIn[category]),
  );
  const isBlocked = permission.status === 'blocked';

  return (
    <Screen>
      <StackHeader title="Notifications" />
      <ScrollBody gap={10}>
        <OfflineNotice message="Changes can’t be saved yet." />
        {!push && (
          <Notice
            tone="neutral"
            icon={Info}
            message="This venue doesn’t send push notifications. Announcements are under the bell on Tonight."
          />
        )}
        {push && (isBlocked || (isAnyOn && permission.isDenied)) && (
          <Notice
            tone="danger"
            icon={BellOff}
            message="Your phone is blocking notifications from Houselights."
            action={
              isBlocked
                ? {label: 'Settings', onPress: openSettings}
                : {label: 'Allow', onPress: permission.request}
            }
          />
        )}
        {PUSH_CATEGORIES.map(category => (
          <CategorySwitch
            key={category}
            category={category}
            permission={permission}
          />
        ))}
        <Text variant="small" color="muted" align="center">
          Reminders are set on each show’s page.
        </Text>
      </ScrollBody>
    </Screen>
  );
};
