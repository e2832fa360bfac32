import type {FC} from 'react';
import {useStore} from 'zustand';
import {IconButton} from '../../components/IconButton';
import {Bell, QrGlyph, ScanLine} from '../../components/icons';
import {useRuntime} from '../../context/RuntimeContext';
import {useAccountStatus} from '../../hooks/useAccount';
import {useAnnouncements} from '../../hooks/useAnnouncements';
import {useAppNavigation} from '../../navigation/routes';

export const TonightActions: FC = () => {
  const navigation = useAppNavigation();
  const status = useAccountStatus();
  const readAt = useStore(useRuntime().local.announcementsReadAt);
  const unreadCount = useAnnouncements().items.filter(
    ({sentAt}) => (sentAt ?? 0) > readAt,
  ).length;

  return (
    <>
      {status === 'member' && (
        <IconButton
          tone="panel"
          icon={QrGlyph}
          label="My QR"
          onPress={() => navigation.navigate('MyQr')}
        />
      )}
      {status === 'staff' && (
        <IconButton
          tone="panel"
          icon={ScanLine}
          label="Scan a member"
          onPress={() => navigation.navigate('Scanner')}
        />
      )}
      <IconButton
        icon={Bell}
        label={
          unreadCount > 0
            ? `Announcements, ${unreadCount} unread`
            : 'Announcements'
        }
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Announcements')}
      />
    </>
  );
};
