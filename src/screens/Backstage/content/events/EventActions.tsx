import {useState, type FC} from 'react';
import {useFormState} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import type {VenueEvent} from '../../../../../domain/catalogue/types';
import {Button} from '../../../../components/Button';
import {ConfirmSheet} from '../../../../components/ConfirmSheet';
import {
  Ban,
  Copy,
  Megaphone,
  Repeat,
  RotateCcw,
} from '../../../../components/icons';
import {Row} from '../../../../components/layout';
import {Notice} from '../../../../components/Notice';
import {showToast} from '../../../../components/Toast';
import {useRuntime} from '../../../../context/RuntimeContext';
import {useNow} from '../../../../hooks/useVenueTime';
import type {FieldsProps} from '../editorDefinition';
import {RepeatSheet} from './RepeatSheet';

type SheetName = 'repeat' | 'tellFans' | 'status';

/** Actions on the saved event, which wait until the form has no unsaved changes. */
export const EventActions: FC<FieldsProps<'events'> & {event: VenueEvent}> = ({
  event,
  onOpen,
  onClose,
}) => {
  const {api, push} = useRuntime();
  const {isDirty} = useFormState();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const isCancelled = event.status === 'cancelled';
  const canTellFans = useNow() < event.endsAt && !isCancelled && push !== null;
  const closeSheet = () => setOpenSheet(null);

  const getActionProps = (runAction: () => void) => ({
    size: 'small' as const,
    style: styles.action,
    onPress: isDirty
      ? () => showToast('Save your changes first', '', 'error')
      : runAction,
  });

  const toggleStatus = async () => {
    const fields = {...event, status: isCancelled ? 'scheduled' : 'cancelled'};
    await api.call('saveContent', {
      kind: 'events',
      id: event.id,
      version: event.version,
      fields,
    });
    showToast(isCancelled ? 'Show reinstated' : 'Show cancelled');
    onClose();
  };

  const tellFans = async () => {
    const {isQueued} = await api.call('tellFans', {eventId: event.id});
    if (isQueued) {
      showToast('On its way', 'Members who opted in get a notification.');
    } else {
      showToast('Nothing was sent', 'The venue has no push service.', 'error');
    }
  };

  return (
    <>
      <Row wrap gap={8} align="stretch">
        <Button
          tone="soft"
          icon={Copy}
          label="Duplicate"
          {...getActionProps(() => onOpen({copyOfId: event.id}))}
        />
        <Button
          tone="soft"
          icon={Repeat}
          label="Repeat"
          {...getActionProps(() => setOpenSheet('repeat'))}
        />
        {canTellFans && (
          <Button
            tone="soft"
            icon={Megaphone}
            label="Tell fans"
            {...getActionProps(() => setOpenSheet('tellFans'))}
          />
        )}
        <Button
          tone={isCancelled ? 'soft' : 'danger'}
          icon={isCancelled ? RotateCcw : Ban}
          label={isCancelled ? 'Reinstate' : 'Cancel show'}
          {...getActionProps(() => setOpenSheet('status'))}
        />
      </Row>
      {isCancelled && (
        <Notice tone="danger" icon={Ban} message="This show is cancelled." />
      )}

      {openSheet === 'repeat' && (
        <RepeatSheet event={event} onClose={closeSheet} />
      )}
      {openSheet === 'tellFans' && (
        <ConfirmSheet
          title="Tell fans?"
          message={`Members who opted in to events get a notification about ${event.title}.`}
          confirmLabel="Send notification"
          onConfirm={tellFans}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'status' && (
        <ConfirmSheet
          isDestructive={!isCancelled}
          title={isCancelled ? 'Reinstate this show?' : 'Cancel this show?'}
          message={
            isCancelled
              ? 'It goes back on. Fans will need to set their reminders again.'
              : 'It stays listed with a Cancelled badge, and fans’ reminders are removed.'
          }
          confirmLabel={isCancelled ? 'Reinstate the show' : 'Cancel the show'}
          cancelLabel="Not now"
          onConfirm={toggleStatus}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({action: {flexGrow: 1, flexBasis: '40%'}});
