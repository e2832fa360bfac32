import {HOUR_MS} from '../time/durations';
import type {VenueEvent} from './types';

export const getReminderTime = (event: VenueEvent): number =>
  event.doorsAt - 2 * HOUR_MS;

export type ReminderRestriction = 'cancelled' | 'past' | 'too-soon';

/** Returns why `event` cannot have a reminder, or null if it can. */
export const getReminderRestriction = (
  event: VenueEvent,
  now: number,
): ReminderRestriction | null => {
  if (event.status === 'cancelled') {
    return 'cancelled';
  }
  if (event.doorsAt <= now) {
    return 'past';
  }
  return getReminderTime(event) <= now ? 'too-soon' : null;
};
