import {dedupeBy} from '../../../domain/arrays';
import type {VenueEvent, VenueSettings} from '../../../domain/catalogue/types';
import type {PushMessage} from '../../../domain/push/types';
import {formatClockTime} from '../../../domain/time/clockTime';
import {formatDate} from '../../../domain/time/dates';
import {DAY_MS} from '../../../domain/time/durations';
import type {Writer} from '../core/store';
import type {ServerContext} from '../services/ServerServices';
import {enqueuePush} from './pushJobs';

const CHANGE_NOTICE_WINDOW_MS = 14 * DAY_MS;

interface EventChange {
  event: VenueEvent;
  previous: VenueEvent | null;
  venue: VenueSettings;
  notifyFollowers: boolean;
}

export const describeEventTime = (
  event: VenueEvent,
  venue: VenueSettings,
): string => {
  const doors = formatClockTime(event.doors, venue.uses24Hours);
  const starts = formatClockTime(event.starts, venue.uses24Hours);
  return `${formatDate(event.night, 'short')}. Doors ${doors}, show ${starts}.`;
};

export const composeEventPush = (
  event: VenueEvent,
  title: string,
  body: string,
): PushMessage => ({
  category: 'events',
  title,
  body,
  target: {type: 'event', id: event.id},
});

const composeChangePush = (
  {event, previous, venue}: EventChange,
  now: number,
) => {
  const isInWindow = ({startsAt, endsAt}: VenueEvent) =>
    now < endsAt && startsAt <= now + CHANGE_NOTICE_WINDOW_MS;
  if (previous?.status !== 'scheduled' || ![previous, event].some(isInWindow)) {
    return null;
  }
  if (event.status === 'cancelled') {
    const date = formatDate(previous.night, 'short');
    return composeEventPush(
      event,
      `Cancelled: ${event.title}`,
      `The show on ${date} is off.`,
    );
  }
  const isMoved =
    event.doorsAt !== previous.doorsAt || event.startsAt !== previous.startsAt;
  return isMoved
    ? composeEventPush(
        event,
        `Moved: ${event.title}`,
        `Now ${describeEventTime(event, venue)}`,
      )
    : null;
};

/** Queues the pushes that saving an event triggers. */
export const enqueueEventPushes = (
  context: ServerContext,
  writer: Writer,
  change: EventChange,
): void => {
  const {event, previous, venue, notifyFollowers} = change;
  const now = context.getNow();

  const changePush = composeChangePush(change, now);
  if (changePush) {
    enqueuePush(context, writer, {type: 'all'}, changePush);
  }

  const addedSlots = dedupeBy(event.slots, slot => slot.artistId).filter(
    slot => !previous?.artistIds.includes(slot.artistId),
  );
  const isUpcoming = event.status === 'scheduled' && now < event.endsAt;
  if (notifyFollowers && isUpcoming && addedSlots.length > 0) {
    enqueuePush(
      context,
      writer,
      {type: 'followers', artistIds: addedSlots.map(slot => slot.artistId)},
      composeEventPush(
        event,
        `Just booked: ${addedSlots.map(slot => slot.artistName).join(', ')}`,
        `${event.title}, ${describeEventTime(event, venue)}`,
      ),
    );
  }
};
