import {useFocusEffect} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useCallback, useRef, type FC} from 'react';
import {useStore} from 'zustand';
import {
  getReminderRestriction,
  getReminderTime,
  type ReminderRestriction,
} from '../../../domain/catalogue/reminders';
import type {VenueEvent} from '../../../domain/catalogue/types';
import {formatInstantTime} from '../../../domain/time/nights';
import {BellOff, BellPlus} from '../../components/icons';
import {Notice} from '../../components/Notice';
import {SwitchRow} from '../../components/Switch';
import {showErrorToast, showToast} from '../../components/Toast';
import {useRuntime} from '../../context/RuntimeContext';
import {useIsMember} from '../../hooks/useAccount';
import {useVenue} from '../../hooks/useCatalogue';
import {usePermission} from '../../hooks/usePermission';
import {useNow} from '../../hooks/useVenueTime';
import {useAppNavigation} from '../../navigation/routes';
import {MAX_REMINDER_COUNT} from '../../sync/reminderSync';
import {useOpenSettings} from '../shared/systemActions';

const RESTRICTION_MESSAGES: Record<ReminderRestriction, string> = {
  cancelled: 'This show is cancelled',
  past: 'Doors have already opened',
  'too-soon': 'Doors open in under 2 hours',
};

export const ReminderSwitch: FC<{event: VenueEvent}> = ({event}) => {
  const navigation = useAppNavigation();
  const {local, reminderSync} = useRuntime();
  const isMember = useIsMember();
  const permission = usePermission('notifications');
  const openSettings = useOpenSettings();
  const reminders = useStore(local.reminders);
  const restriction = getReminderRestriction(event, useNow());
  const isOn =
    !restriction && reminders.some(({eventId}) => eventId === event.id);
  const time = formatInstantTime(getReminderTime(event), useVenue());
  const isAwaitingSignIn = useRef(false);

  const {mutate: setReminder, ...change} = useMutation({
    mutationFn: async (shouldBeOn: boolean) => {
      if (!shouldBeOn) {
        await reminderSync.removeReminder(event.id);
      } else if (reminders.length >= MAX_REMINDER_COUNT) {
        showToast(
          `You have ${MAX_REMINDER_COUNT} reminders`,
          'Remove one to add this one.',
          'error',
        );
      } else if ((await permission.request()) === 'granted') {
        await reminderSync.addReminder(event);
      }
    },
    onError: error => showErrorToast('Couldn’t change the reminder', error),
  });

  // Completes the tap that sent a guest to sign in, once they are back.
  useFocusEffect(
    useCallback(() => {
      if (isAwaitingSignIn.current && local.profile.getState()) {
        setReminder(true);
      }
      isAwaitingSignIn.current = false;
    }, [local, setReminder]),
  );

  const requestSignIn = () => {
    isAwaitingSignIn.current = true;
    navigation.navigate('SignIn', {purpose: 'reminder'});
  };

  const isReminderRequested = isOn || (change.isSuccess && change.variables);
  return (
    <>
      {isReminderRequested && permission.isDenied && (
        <Notice
          tone="danger"
          icon={BellOff}
          message="Allow notifications to get reminders."
          action={{label: 'Settings', onPress: openSettings}}
        />
      )}
      <SwitchRow
        icon={BellPlus}
        label="Add reminder"
        subtitle={
          restriction
            ? RESTRICTION_MESSAGES[restriction]
            : `${time}, 2 hours before doors`
        }
        value={isOn}
        disabled={restriction !== null}
        isLoading={change.isPending}
        onChange={isMember ? setReminder : requestSignIn}
      />
    </>
  );
};
