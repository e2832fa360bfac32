import type {Profile} from '../../domain/accounts/types';
import {
  getReminderRestriction,
  getReminderTime,
} from '../../domain/catalogue/reminders';
import type {VenueEvent, VenueSettings} from '../../domain/catalogue/types';
import {formatClockTime} from '../../domain/time/clockTime';
import type {Reminder} from '../db/localData';
import type {PersistedStore, ReadonlyStore} from '../db/persistedStore';
import type {Services} from '../services/Services';
import type {Unsubscribe} from '../types/Unsubscribe';
import {ignoreError} from '../utils/ignoreError';
import {serializeTask} from '../utils/serializeTask';
import type {CatalogueView} from './catalogueView';

/** iOS silently drops pending notifications beyond this count. */
export const MAX_REMINDER_COUNT = 64;

export interface ReminderSync {
  start(): Unsubscribe;
  addReminder(event: VenueEvent): Promise<void>;
  removeReminder(eventId: string): Promise<void>;
}

interface Dependencies extends Pick<Services, 'notifications' | 'getNow'> {
  reminders: PersistedStore<Reminder[]>;
  profile: ReadonlyStore<Profile | null>;
  catalogue: ReadonlyStore<CatalogueView>;
}

const getNotificationId = (eventId: string) => `reminder-${eventId}`;

const composeReminder = (
  event: VenueEvent,
  venue: VenueSettings,
): Reminder => ({
  eventId: event.id,
  notificationId: getNotificationId(event.id),
  triggerAt: getReminderTime(event),
  title: event.title,
  body: `Doors open at ${formatClockTime(event.doors, venue.uses24Hours)} at ${
    venue.name
  }.`,
});

export const createReminderSync = ({
  notifications,
  getNow,
  reminders,
  profile,
  catalogue,
}: Dependencies): ReminderSync => {
  const listOtherReminders = (eventId: string) =>
    reminders.getState().filter(reminder => reminder.eventId !== eventId);

  const scheduleNotification = ({
    eventId,
    notificationId,
    ...content
  }: Reminder) =>
    notifications.schedule({
      ...content,
      id: notificationId,
      target: {type: 'event', id: eventId},
    });

  const saveReminder = (reminder: Reminder) =>
    reminders.save([...listOtherReminders(reminder.eventId), reminder]);

  const removeReminder = async (eventId: string) => {
    await notifications.cancel(getNotificationId(eventId));
    await reminders.save(listOtherReminders(eventId));
  };

  const updateReminder = async (stored: Reminder) => {
    const {events, settings} = catalogue.getState();
    const event = events.find(({id}) => id === stored.eventId);
    const restriction = event
      ? getReminderRestriction(event, getNow())
      : 'cancelled';
    const expected = event && composeReminder(event, settings);

    if (
      restriction === 'too-soon' &&
      expected?.triggerAt === stored.triggerAt
    ) {
      // It is due, and Android may still fire it a few minutes late.
      return;
    }
    if (!expected || restriction) {
      await removeReminder(stored.eventId);
    } else if (JSON.stringify(expected) !== JSON.stringify(stored)) {
      await scheduleNotification(expected);
      // The member may have removed the reminder or signed out meanwhile.
      await (reminders.getState().includes(stored)
        ? saveReminder(expected)
        : notifications.cancel(expected.notificationId));
    }
  };

  const updateReminders = serializeTask(async () => {
    await Promise.allSettled(reminders.getState().map(updateReminder));
  });

  return {
    // Only a completed pull moves `updatedAt`; a damaged cache cancels nothing.
    start: () =>
      catalogue.subscribe((view, previous) => {
        if (
          view.updatedAt !== previous.updatedAt ||
          view.events !== previous.events
        ) {
          updateReminders().catch(ignoreError);
        }
      }),
    addReminder: async event => {
      const reminder = composeReminder(event, catalogue.getState().settings);
      await scheduleNotification(reminder);
      // The member may have signed out meanwhile.
      await (profile.getState()
        ? saveReminder(reminder)
        : notifications.cancel(reminder.notificationId));
    },
    removeReminder,
  };
};
