import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useStore} from 'zustand';
import {CallError} from '../../../domain/callError';
import {getErrorMessage} from '../../../domain/errorMessages';
import {LIMITS} from '../../../domain/limits';
import {formatCount} from '../../../domain/text';
import {MINUTE_MS, SECOND_MS} from '../../../domain/time/durations';
import {formatInstantTime} from '../../../domain/time/nights';
import {HOUSE_RULES} from '../../../domain/wall/moderation';
import {measurePostLength} from '../../../domain/wall/schemas';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {ErrorText} from '../../components/Field';
import {StackHeader} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {RotateCcw, Send, Trash} from '../../components/icons';
import {layoutStyles, Row} from '../../components/layout';
import {NumberedList} from '../../components/NumberedList';
import {ProgressBar} from '../../components/ProgressBar';
import {Screen, ScrollBody} from '../../components/Screen';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {useRuntime} from '../../context/RuntimeContext';
import {useProfileValue} from '../../hooks/useAccount';
import {useVenue} from '../../hooks/useCatalogue';
import {useIsOnline} from '../../hooks/useConnection';
import type {StackScreen} from '../../navigation/routes';
import {OfflineNotice} from '../shared/OfflineBanner';
import {DraftPhoto} from './DraftPhoto';

export const ComposeScreen: StackScreen<'Compose'> = ({navigation}) => {
  const {api, local, media, postDrafts} = useRuntime();
  const venue = useVenue();
  const isOnline = useIsOnline();
  const hasAcceptedRules = useProfileValue(
    profile => profile?.acceptedHouseRules,
  );
  const {
    text = '',
    photoUri = null,
    isUnconfirmed = false,
  } = useStore(local.postDraft) ?? {};
  const [openSheet, setOpenSheet] = useState<'rules' | 'discard' | null>(null);
  const [uploadFraction, setUploadFraction] = useState(0);
  const length = measurePostLength(text);
  const excessLength = length - LIMITS.postLength;

  const publication = useMutation({
    mutationFn: () => postDrafts.publishDraft(setUploadFraction),
  });
  const isLocked = publication.isPending || isUnconfirmed;
  const needsRetry = isUnconfirmed && !publication.isPending;

  const publishPost = () => {
    setUploadFraction(0);
    publication.mutate(undefined, {
      onSuccess: () => navigation.popTo('Tabs', {screen: 'Wall'}),
    });
  };

  const describeFailure = (error: Error | null) => {
    if (needsRetry) {
      return 'We couldn’t confirm your post. Retry is safe: it posts only once.';
    }
    const waitSeconds =
      error instanceof CallError && error.details.retryAfterSeconds;
    if (!waitSeconds) {
      return error && getErrorMessage(error);
    }
    const reopensAt = publication.submittedAt + waitSeconds * SECOND_MS;
    const time = formatInstantTime(
      Math.ceil(reopensAt / MINUTE_MS) * MINUTE_MS,
      venue,
    );
    return `${getErrorMessage(error)} Posting reopens at ${time}.`;
  };

  const footer = (
    <>
      <OfflineNotice message="Posting needs a connection. Your draft is kept." />
      {publication.isPending && photoUri !== null && (
        <ProgressBar label="Uploading photo" fraction={uploadFraction} />
      )}
      <ErrorText message={describeFailure(publication.error)} />
      <Button
        icon={needsRetry ? RotateCcw : Send}
        label={needsRetry ? 'Retry post' : 'Post to the Wall'}
        disabled={!isOnline || length === 0 || excessLength > 0}
        isLoading={publication.isPending}
        onPress={hasAcceptedRules ? publishPost : () => setOpenSheet('rules')}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <StackHeader isModal title="New post">
        {(text !== '' || photoUri !== null) && !publication.isPending && (
          <IconButton
            tone="danger"
            icon={Trash}
            label="Discard draft"
            onPress={() => setOpenSheet('discard')}
          />
        )}
      </StackHeader>
      <ScrollBody gap={10}>
        <TextField
          multiline
          label="Your post"
          placeholder="How’s your night?"
          value={text}
          readOnly={isLocked}
          error={
            excessLength > 0
              ? `Remove ${formatCount(excessLength, 'character')}.`
              : undefined
          }
          onChangeText={nextText => postDrafts.editDraft({text: nextText})}
        />
        <Row gap={12} align="flex-start">
          <Text variant="small" color="muted" style={layoutStyles.fill}>
            Posts show only your display name.
          </Text>
          <Text variant="label" color={excessLength > 0 ? 'danger' : 'muted'}>
            {length}/{LIMITS.postLength}
          </Text>
        </Row>
        {media && <DraftPhoto photoUri={photoUri} isLocked={isLocked} />}
      </ScrollBody>

      {openSheet === 'rules' && (
        <ConfirmSheet
          title="House rules"
          message="Before your first post, here’s how we keep the Wall friendly."
          confirmLabel="Agree and post"
          onConfirm={() => api.acceptHouseRules().then(publishPost)}
          onClose={() => setOpenSheet(null)}>
          <NumberedList items={HOUSE_RULES} />
        </ConfirmSheet>
      )}
      {openSheet === 'discard' && (
        <ConfirmSheet
          isDestructive
          title="Discard this draft?"
          message="Its text and photo are removed."
          confirmLabel="Discard"
          cancelLabel="Keep writing"
          onConfirm={() => postDrafts.discardDraft().then(publication.reset)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
};
