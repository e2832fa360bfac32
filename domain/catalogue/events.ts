import type {VenueEvent} from './types';

export type SetStatus = 'played' | 'onNow' | 'upNext' | 'later';

export const sortEvents = (events: readonly VenueEvent[]): VenueEvent[] =>
  [...events].sort((a, b) => a.startsAt - b.startsAt || (a.id < b.id ? -1 : 1));

/** `sortedEvents` must be in start order. */
export const findNextEvent = (
  sortedEvents: readonly VenueEvent[],
  tonight: string,
): VenueEvent | undefined =>
  sortedEvents.find(
    event => event.night > tonight && event.status === 'scheduled',
  );

/** Returns one status per slot. A set lasts until the next set or the end. */
export const getSetStatuses = (event: VenueEvent, now: number): SetStatus[] => {
  const setTimes = event.slots.map(slot => slot.setTime);
  const nextSetTime = setTimes.find(setTime => setTime > now);

  return setTimes.map(setTime => {
    if (event.status === 'cancelled') {
      return 'later';
    }
    if (setTime > now) {
      return setTime === nextSetTime ? 'upNext' : 'later';
    }
    const setEnd = setTimes.find(other => other > setTime) ?? event.endsAt;
    return now < setEnd ? 'onNow' : 'played';
  });
};
