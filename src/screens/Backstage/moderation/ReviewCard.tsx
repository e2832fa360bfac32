import type {FC} from 'react';
import {queryByField} from '../../../../domain/queries';
import {formatCount} from '../../../../domain/text';
import {REPORT_REASON_LABELS} from '../../../../domain/wall/moderation';
import {REPORT_REASONS, type Post} from '../../../../domain/wall/types';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Icon} from '../../../components/Icon';
import {Eye, EyeOff, Flag, VolumeX} from '../../../components/icons';
import {layoutStyles, Row, useBreakpoints} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {showErrorToast, showToast} from '../../../components/Toast';
import {useCall} from '../../../hooks/useCall';
import {useLiveList} from '../../../hooks/useLiveList';
import {PostContent} from '../../shared/PostContent';

const MAX_REPORT_COUNT = 100;

const ReportSummary: FC<{postId: string}> = ({postId}) => {
  const reports = useLiveList(
    queryByField('reports', 'postId', '==', postId),
    MAX_REPORT_COUNT,
  ).items;
  const reasons = REPORT_REASONS.flatMap(reason => {
    const count = reports.filter(report => report.reason === reason).length;
    return count > 0 ? `${REPORT_REASON_LABELS[reason]} (${count})` : [];
  });
  return (
    reports.length > 0 && (
      <Row wrap gap={6}>
        <Icon icon={Flag} size={16} color="danger" />
        <Text variant="label" color="danger">
          {formatCount(reports.length, 'report')}
        </Text>
        <Text variant="small" color="muted" style={layoutStyles.shrink}>
          {reasons.join(', ')}
        </Text>
      </Row>
    )
  );
};

const MuteButton: FC<{post: Post}> = ({post: {authorId, authorName}}) => {
  const isMuted =
    useLiveList(queryByField('mutes', '__name__', '==', authorId)).items
      .length > 0;
  const muting = useCall('setMuted', {
    onSuccess: (_, {muted}) =>
      showToast(
        muted ? `${authorName} can’t post` : `${authorName} can post again`,
      ),
    onError: error => showErrorToast('Couldn’t save that', error),
  });
  return (
    <Button
      size="small"
      tone="link"
      icon={VolumeX}
      label={`${isMuted ? 'Unmute' : 'Mute'} ${authorName}`}
      isLoading={muting.isPending}
      onPress={() => muting.mutate({userId: authorId, muted: !isMuted})}
    />
  );
};

export const ReviewCard: FC<{post: Post}> = ({post}) => {
  const isHidden = post.status === 'hidden';
  const isPending = post.reviewStatus === 'pending';
  const decision = useCall('moderatePost', {
    onSuccess: (_, {action}) =>
      action === 'hide'
        ? showToast('Post hidden', 'Only staff can see it.')
        : showToast('Post restored', 'It is on the Wall.'),
    onError: error => showErrorToast('Couldn’t save that', error),
  });

  const {isNarrow} = useBreakpoints();
  const statusChip = isHidden ? (
    <Chip
      tone="danger"
      icon={EyeOff}
      label={isPending ? 'Auto-hidden' : 'Hidden'}
    />
  ) : (
    <Chip tone="success" icon={Eye} label="Visible" />
  );

  const getDecisionProps = (action: 'hide' | 'restore') => ({
    isLoading: decision.isPending && decision.variables.action === action,
    onPress: () => decision.mutate({postId: post.id, action}),
  });

  return (
    <Card role="article">
      {isNarrow && <Row>{statusChip}</Row>}
      <PostContent post={post}>{!isNarrow && statusChip}</PostContent>
      <ReportSummary postId={post.id} />
      <Row gap={8} align="stretch">
        {(isHidden || isPending) && (
          <Button
            fill
            size="small"
            tone="outline"
            icon={Eye}
            label={isHidden ? 'Restore' : 'Keep visible'}
            {...getDecisionProps('restore')}
          />
        )}
        {(!isHidden || isPending) && (
          <Button
            fill
            size="small"
            icon={EyeOff}
            label={isHidden ? 'Keep hidden' : 'Hide'}
            {...getDecisionProps('hide')}
          />
        )}
      </Row>
      <MuteButton post={post} />
    </Card>
  );
};
