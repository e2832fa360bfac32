import type {FC} from 'react';
import {queryVisibleAuthorPosts} from '../../../domain/queries';
import {StackHeader} from '../../components/Header';
import {UserX} from '../../components/icons';
import {Screen} from '../../components/Screen';
import {showErrorToast} from '../../components/Toast';
import {useProfileValue} from '../../hooks/useAccount';
import {useCachedList} from '../../hooks/useContent';
import {useLiveList} from '../../hooks/useLiveList';
import {useProfileList} from '../../hooks/useProfileList';
import {PagedList} from '../shared/PagedList';
import {PersonRow} from '../shared/PersonRow';

const BlockedRow: FC<{userId: string}> = ({userId}) => {
  const blocks = useProfileList('blocks');
  // Profiles are private, so the name comes from one of the author's posts.
  const [post] = useLiveList(queryVisibleAuthorPosts(userId), 1).items;
  return (
    <PersonRow
      name={post?.authorName ?? 'A member'}
      actionLabel="Unblock"
      isLoading={blocks.isPending}
      onAction={() =>
        blocks.mutate(
          {id: userId, isIncluded: false},
          {onError: error => showErrorToast('Couldn’t unblock them', error)},
        )
      }
    />
  );
};

export const BlockedPeopleScreen: FC = () => {
  const blocks = useProfileValue(profile => profile?.blocks) ?? [];
  return (
    <Screen>
      <StackHeader title="Blocked people" />
      <PagedList
        list={useCachedList(blocks.map(id => ({id})))}
        emptyState={{
          icon: UserX,
          title: 'Nobody is blocked',
          message: 'To block someone, tap the flag on one of their posts.',
        }}
        renderItem={({id}) => <BlockedRow userId={id} />}
      />
    </Screen>
  );
};
