import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import type {StaffMember} from '../../../domain/accounts/types';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {StackHeader} from '../../components/Header';
import {UserPlus} from '../../components/icons';
import {LoadState} from '../../components/LoadState';
import {Screen, ScrollBody} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useRuntime} from '../../context/RuntimeContext';
import {useProfileValue} from '../../hooks/useAccount';
import {toLoadStatus} from '../../hooks/useLiveList';
import type {StackScreen} from '../../navigation/routes';
import {PersonRow} from '../shared/PersonRow';

export const TeamScreen: StackScreen<'Team'> = ({navigation}) => {
  const {api} = useRuntime();
  const userId = useProfileValue(profile => profile?.id);
  const [memberToRemove, setMemberToRemove] = useState<StaffMember | null>(
    null,
  );
  const query = useQuery({
    queryKey: ['listStaff'],
    queryFn: () => api.call('listStaff', {}),
  });
  const status = toLoadStatus(query);

  const removeMember = async ({id}: StaffMember) => {
    await api.call('setStaffRole', {userId: id, staff: false});
    if (id !== userId) {
      await query.refetch();
    }
  };

  return (
    <Screen
      footer={
        <Button
          icon={UserPlus}
          label="Add a colleague"
          onPress={() => navigation.navigate('AddStaff')}
        />
      }>
      <StackHeader title="Team" />
      <ScrollBody gap={10}>
        <Text color="muted">
          A colleague joins by creating an account and showing you their QR.
        </Text>
        {query.data?.staff.map(member => (
          <PersonRow
            key={member.id}
            name={member.displayName}
            subtitle={member.id === userId ? 'You' : undefined}
            actionLabel="Remove"
            onAction={() => setMemberToRemove(member)}
          />
        ))}
        {status !== 'loaded' && (
          <LoadState status={status} onRetry={query.refetch} />
        )}
      </ScrollBody>
      {memberToRemove && (
        <ConfirmSheet
          isDestructive
          title={`Remove ${memberToRemove.displayName}?`}
          message="Backstage closes at once. The account and its points stay."
          confirmLabel="Remove from the team"
          onConfirm={() => removeMember(memberToRemove)}
          onClose={() => setMemberToRemove(null)}
        />
      )}
    </Screen>
  );
};
