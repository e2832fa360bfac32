import {useQuery} from '@tanstack/react-query';
import {useEffect, useState, type FC} from 'react';
import type {Announcement} from '../../../domain/catalogue/types';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {StackHeader} from '../../components/Header';
import {Megaphone} from '../../components/icons';
import {Row} from '../../components/layout';
import {Screen, ScrollBody} from '../../components/Screen';
import {Text} from '../../components/Text';
import {TierChip} from '../../components/TierCard';
import {useRuntime} from '../../context/RuntimeContext';
import {useAnnouncements} from '../../hooks/useAnnouncements';
import {toLoadStatus} from '../../hooks/useLiveList';
import type {StackScreen} from '../../navigation/routes';
import {MissingDocument} from '../shared/MissingDocument';
import {PagedList} from '../shared/PagedList';
import {TimeAgo} from '../shared/PostContent';

/** Marks everything up to `announcement` as read. */
const useMarkRead = (announcement: Announcement | null | undefined) => {
  const {announcementsReadAt} = useRuntime().local;
  const sentAt = announcement?.sentAt ?? 0;
  useEffect(() => {
    if (sentAt > announcementsReadAt.getState()) {
      announcementsReadAt.save(sentAt);
    }
  }, [announcementsReadAt, sentAt]);
};

const Byline: FC<{announcement: Announcement; isNew?: boolean}> = ({
  announcement,
  isNew,
}) => (
  <Row gap={8}>
    {isNew && <Chip tone="primary" label="New" />}
    {announcement.audience === 'vip' && <TierChip tier="vip" />}
    <TimeAgo instant={announcement.sentAt ?? announcement.createdAt} />
  </Row>
);

export const AnnouncementsScreen: StackScreen<'Announcements'> = ({
  navigation,
}) => {
  const list = useAnnouncements();
  const [previousReadAt] = useState(
    useRuntime().local.announcementsReadAt.getState,
  );
  useMarkRead(list.items[0]);

  return (
    <Screen>
      <StackHeader title="Announcements" />
      <PagedList
        list={list}
        emptyState={{
          icon: Megaphone,
          title: 'No announcements',
          message: 'News from the venue appears here.',
        }}
        renderItem={announcement => (
          <Card
            onPress={() =>
              navigation.navigate('Announcement', {
                announcementId: announcement.id,
              })
            }>
            <Byline
              announcement={announcement}
              isNew={(announcement.sentAt ?? 0) > previousReadAt}
            />
            <Text variant="heading">{announcement.title}</Text>
            <Text color="muted" numberOfLines={4}>
              {announcement.body}
            </Text>
          </Card>
        )}
      />
    </Screen>
  );
};

export const AnnouncementScreen: StackScreen<'Announcement'> = ({
  route,
  navigation,
}) => {
  const {api} = useRuntime();
  const {announcementId} = route.params;
  const listed = useAnnouncements().items.find(({id}) => id === announcementId);
  const query = useQuery({
    queryKey: ['announcement', announcementId],
    queryFn: () => api.fetchDocument('announcements', announcementId),
    enabled: !listed,
  });
  const announcement = listed ?? query.data;
  useMarkRead(announcement);

  if (!announcement) {
    return (
      <MissingDocument
        noun="Announcement"
        status={toLoadStatus(query)}
        retry={query.refetch}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <Screen>
      <StackHeader title="Announcement" />
      <ScrollBody>
        <Byline announcement={announcement} />
        <Text role="heading" variant="title">
          {announcement.title}
        </Text>
        <Text selectable>{announcement.body}</Text>
      </ScrollBody>
    </Screen>
  );
};
