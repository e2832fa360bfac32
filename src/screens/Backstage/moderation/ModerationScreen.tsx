import {useState} from 'react';
import {queryPostsByReview} from '../../../../domain/queries';
import type {ReviewStatus} from '../../../../domain/wall/types';
import {StackHeader} from '../../../components/Header';
import {Ban, ShieldCheck, VolumeX} from '../../../components/icons';
import {Button} from '../../../components/Button';
import {Row} from '../../../components/layout';
import {Screen} from '../../../components/Screen';
import {SegmentedTabs} from '../../../components/SegmentedTabs';
import {useLiveList} from '../../../hooks/useLiveList';
import type {StackScreen} from '../../../navigation/routes';
import {PagedList} from '../../shared/PagedList';
import {ReviewCard} from './ReviewCard';

const EMPTY_STATES = {
  pending: {
    title: 'Nothing to review',
    message:
      'Reported posts appear here. Three reports hide a post until you decide.',
  },
  reviewed: {
    title: 'Nothing reviewed yet',
    message: 'Posts that you hide or keep appear here.',
  },
};

export const ModerationScreen: StackScreen<'Moderation'> = ({navigation}) => {
  const [tab, setTab] = useState<ReviewStatus>('pending');
  const pending = useLiveList(queryPostsByReview('pending'));
  const reviewed = useLiveList(
    tab === 'reviewed' ? queryPostsByReview(tab) : null,
  );
  const pendingCount = `${pending.items.length}${pending.hasMore ? '+' : ''}`;

  const header = (
    <>
      <SegmentedTabs
        options={[
          {
            value: 'pending',
            label:
              pending.items.length > 0
                ? `To review (${pendingCount})`
                : 'To review',
          },
          {value: 'reviewed', label: 'Reviewed'},
        ]}
        value={tab}
        onChange={setTab}
      />
      <Row gap={10} align="stretch">
        <Button
          fill
          size="small"
          tone="soft"
          icon={Ban}
          label="Blocked words"
          onPress={() => navigation.navigate('BlockedWords')}
        />
        <Button
          fill
          size="small"
          tone="soft"
          icon={VolumeX}
          label="Muted"
          onPress={() => navigation.navigate('MutedMembers')}
        />
      </Row>
    </>
  );

  return (
    <Screen>
      <StackHeader title="Moderation" />
      <PagedList
        list={tab === 'pending' ? pending : reviewed}
        header={header}
        emptyState={{icon: ShieldCheck, ...EMPTY_STATES[tab]}}
        renderItem={post => <ReviewCard post={post} />}
      />
    </Screen>
  );
};
