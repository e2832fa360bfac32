import {useMutation} from '@tanstack/react-query';
import {useState, type FC} from 'react';
import {getErrorMessage} from '../../../domain/errorMessages';
import {REPORT_REASON_LABELS} from '../../../domain/wall/moderation';
import {
  REPORT_REASONS,
  type Post,
  type ReportReason,
} from '../../../domain/wall/types';
import {Button} from '../../components/Button';
import {Divider} from '../../components/Card';
import {FilterChip} from '../../components/Chip';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {ErrorText} from '../../components/Field';
import {EyeOff, Flag, UserX} from '../../components/icons';
import {Row} from '../../components/layout';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {showToast} from '../../components/Toast';
import {useRuntime} from '../../context/RuntimeContext';
import {useAccountStatus} from '../../hooks/useAccount';
import {useProfileList} from '../../hooks/useProfileList';

interface PostSheetProps {
  post: Post;
  onClose(): void;
}

export const DeletePostSheet: FC<PostSheetProps> = ({post, onClose}) => {
  const {api} = useRuntime();
  return (
    <ConfirmSheet
      isDestructive
      title="Delete your post?"
      message="Its text and photo are removed for good."
      confirmLabel="Delete post"
      onConfirm={() => api.call('deletePost', {postId: post.id})}
      onClose={onClose}
    />
  );
};

export const ReportPostSheet: FC<PostSheetProps> = ({post, onClose}) => {
  const {api} = useRuntime();
  const isStaff = useAccountStatus() === 'staff';
  const blocks = useProfileList('blocks');
  const [reason, setReason] = useState<ReportReason | null>(null);

  const request = useMutation({
    mutationFn: async (action: ReportReason | 'block' | 'hide') => {
      if (action === 'block') {
        await blocks.mutateAsync({id: post.authorId, isIncluded: true});
        showToast(`${post.authorName} is blocked`, 'Unblock them in Settings.');
      } else if (action === 'hide') {
        await api.call('moderatePost', {postId: post.id, action});
        showToast('Post hidden', 'Restore it from Moderation.');
      } else {
        await api.call('reportPost', {postId: post.id, reason: action});
        showToast('Report sent', 'Thanks. Staff will take a look.');
      }
    },
    onSuccess: onClose,
  });
  const pendingAction = request.isPending ? request.variables : undefined;

  return (
    <Sheet title="Report this post" onClose={onClose}>
      <Text color="muted">
        What’s wrong with it? {post.authorName} won’t know who reported it.
      </Text>
      <Row wrap role="radiogroup" aria-label="Reason" gap={8}>
        {REPORT_REASONS.map(value => (
          <FilterChip
            key={value}
            label={REPORT_REASON_LABELS[value]}
            isSelected={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </Row>
      <ErrorText message={request.error && getErrorMessage(request.error)} />
      <Button
        icon={Flag}
        label="Send report"
        disabled={!reason}
        isLoading={pendingAction === reason}
        onPress={() => reason && request.mutate(reason)}
      />
      <Divider />
      <Button
        tone="outline"
        icon={UserX}
        label={`Block ${post.authorName}`}
        isLoading={pendingAction === 'block'}
        onPress={() => request.mutate('block')}
      />
      {isStaff && (
        <Button
          tone="danger"
          icon={EyeOff}
          label="Hide for everyone"
          isLoading={pendingAction === 'hide'}
          onPress={() => request.mutate('hide')}
        />
      )}
    </Sheet>
  );
};
