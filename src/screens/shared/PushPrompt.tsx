import {useMutation} from '@tanstack/react-query';
import type {FC} from 'react';
import {useStore} from 'zustand';
import {PUSH_CATEGORIES} from '../../../domain/push/types';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Bell} from '../../components/icons';
import {Row} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {showErrorToast, showToast} from '../../components/Toast';
import {useRuntime} from '../../context/RuntimeContext';
import {useProfileValue} from '../../hooks/useAccount';

/** Asks a member once about notifications. `title` gives the reason to ask now. */
export const PushPrompt: FC<{title: string}> = ({title}) => {
  const {api, local, permissions, push} = useRuntime();
  const hasAnswered = useStore(local.hasAnsweredPushPrompt);
  const isAllOff = useProfileValue(
    profile =>
      profile !== null && !Object.values(profile.pushOptIn).includes(true),
  );
  const markAnswered = () => local.hasAnsweredPushPrompt.save(true);

  const optIn = useMutation({
    mutationFn: async () => {
      if ((await permissions.request('notifications')) === 'granted') {
        await api.savePushOptIn(PUSH_CATEGORIES, true);
        showToast('Notifications are on', 'Choose which ones under Me.');
      } else {
        showToast(
          'Notifications stay off',
          'Your phone is blocking them.',
          'error',
        );
      }
    },
    onSuccess: markAnswered,
    onError: error => showErrorToast('Couldn’t turn notifications on', error),
  });

  if (!push || hasAnswered || !isAllOff) {
    return null;
  }
  return (
    <Card variant="sunken">
      <ListRow
        variant="flat"
        icon={Bell}
        maxLineCount={0}
        title={title}
        subtitle="Get a notification for shows, announcements and your points."
      />
      <Row gap={10} align="stretch">
        <Button
          fill
          size="small"
          tone="outline"
          label="Not now"
          onPress={markAnswered}
        />
        <Button
          fill
          size="small"
          label="Turn on"
          isLoading={optIn.isPending}
          onPress={optIn.mutate}
        />
      </Row>
    </Card>
  );
};
