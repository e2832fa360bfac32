import {useState, type FC} from 'react';
import {formatCount} from '../../../domain/text';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {StackHeader} from '../../components/Header';
import {
  BookOpen,
  CircleUserRound,
  Coins,
  MessagesSquare,
  Trash,
} from '../../components/icons';
import {ListRow} from '../../components/ListRow';
import {Screen, ScrollBody} from '../../components/Screen';
import {SectionHeading} from '../../components/SectionHeading';
import {showToast} from '../../components/Toast';
import {useRuntime} from '../../context/RuntimeContext';
import {useProfileValue} from '../../hooks/useAccount';
import {OfflineNotice} from '../shared/OfflineBanner';

const ROW_PROPS = {variant: 'flat', maxLineCount: 0} as const;

export const DeleteAccountScreen: FC = () => {
  const {api, session} = useRuntime();
  const balance = formatCount(
    useProfileValue(profile => profile?.pointsBalance ?? 0),
    'point',
  );
  const [isConfirming, setIsConfirming] = useState(false);

  const deleteAccount = async () => {
    await api.call('deleteAccount', {});
    await session.signOut();
    showToast('Account deleted', 'You’re welcome back any time.');
  };

  return (
    <Screen
      footer={
        <Button
          tone="danger"
          icon={Trash}
          label="Delete my account"
          onPress={() => setIsConfirming(true)}
        />
      }>
      <StackHeader title="Delete account" />
      <ScrollBody gap={6}>
        <OfflineNotice message="Deleting needs a connection." />
        <SectionHeading title="What goes" />
        <ListRow
          {...ROW_PROPS}
          icon={Coins}
          title={`Your ${balance} and your tier`}
          subtitle="They can’t be restored."
        />
        <ListRow
          {...ROW_PROPS}
          icon={MessagesSquare}
          title="Your posts and photos"
          subtitle="Removed from the Wall."
        />
        <ListRow
          {...ROW_PROPS}
          icon={CircleUserRound}
          title="Your profile and sign-in"
          subtitle="Email, name, follows and reminders."
        />
        <SectionHeading title="What stays" />
        <ListRow
          {...ROW_PROPS}
          icon={BookOpen}
          title="Anonymous records"
          subtitle="Point transactions and reports, without your name."
        />
      </ScrollBody>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title="Delete your account?"
          message={`You’ll lose ${balance} and all your posts. This can’t be undone.`}
          confirmLabel="Delete for good"
          cancelLabel="Keep my account"
          onConfirm={deleteAccount}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
};
