import type {FC} from 'react';
import {queryAll} from '../../../../domain/queries';
import {StackHeader} from '../../../components/Header';
import {VolumeX} from '../../../components/icons';
import {Screen} from '../../../components/Screen';
import {showErrorToast} from '../../../components/Toast';
import {useCall} from '../../../hooks/useCall';
import {useLiveList} from '../../../hooks/useLiveList';
import {PagedList} from '../../shared/PagedList';
import {PersonRow} from '../../shared/PersonRow';

export const MutedMembersScreen: FC = () => {
  const unmuting = useCall('setMuted', {
    onError: error => showErrorToast('Couldn’t unmute them', error),
  });
  return (
    <Screen>
      <StackHeader title="Muted members" />
      <PagedList
        list={useLiveList(queryAll('mutes', ['createdAt', 'desc']))}
        emptyState={{
          icon: VolumeX,
          title: 'Nobody is muted',
          message: 'A muted member keeps their points but can’t post.',
        }}
        renderItem={({id, displayName}) => (
          <PersonRow
            name={displayName}
            actionLabel="Unmute"
            isLoading={unmuting.isPending && unmuting.variables.userId === id}
            onAction={() => unmuting.mutate({userId: id, muted: false})}
          />
        )}
      />
    </Screen>
  );
};
