import {
  ICalCalendar,
  ICalEventStatus,
  type ICalEventData,
} from 'ical-generator';
import type {VenueEvent, VenueSettings} from '../../../domain/catalogue/types';
import {queryByField} from '../../../domain/queries';
import {isValidId} from '../../../domain/schemas';
import {joinDetails} from '../../../domain/text';
import {formatClockTime} from '../../../domain/time/clockTime';
import {getNightOf} from '../../../domain/time/nights';
import type {GetHandler, HttpResponse} from '../core/httpEndpoint';
import {createReader} from '../core/store';
import {readVenueSettings} from '../core/venue';

const MAX_EVENT_COUNT = 1000;
const REFRESH_INTERVAL_SECONDS = 3600;

const NOT_FOUND_RESPONSE: HttpResponse = {
  status: 404,
  contentType: 'text/plain',
  cacheControl: 'no-store',
  body: 'That show is no longer listed.',
};

const describeEvent = (event: VenueEvent, {uses24Hours}: VenueSettings) =>
  [
    joinDetails([
      `Doors ${formatClockTime(event.doors, uses24Hours)}`,
      event.coverText,
      event.agePolicy,
    ]),
    event.slots
      .map(
        slot => `${formatClockTime(slot.time, uses24Hours)} ${slot.artistName}`,
      )
      .join('\n'),
    event.description,
    event.ticketUrl && `Tickets: ${event.ticketUrl}`,
  ]
    .filter(Boolean)
    .join('\n\n');

const toCalendarEvent = (
  event: VenueEvent,
  venue: VenueSettings,
): ICalEventData => ({
  id: `${event.id}@houselights`,
  sequence: event.version,
  stamp: new Date(event.updatedAt),
  start: new Date(event.startsAt),
  end: new Date(event.endsAt),
  summary: event.title,
  description: describeEvent(event, venue),
  location: [venue.name, venue.address].filter(Boolean).join(', '),
  status:
    event.status === 'cancelled'
      ? ICalEventStatus.CANCELLED
      : ICalEventStatus.CONFIRMED,
});

const renderCalendar = (
  events: VenueEvent[],
  venue: VenueSettings,
): HttpResponse => ({
  status: 200,
  contentType: 'text/calendar',
  cacheControl: 'public, max-age=300',
  body: new ICalCalendar({
    name: venue.name,
    prodId: {company: 'Houselights', product: 'Shows'},
    ttl: REFRESH_INTERVAL_SECONDS,
    events: events.map(event => toCalendarEvent(event, venue)),
  }).toString(),
});

export const renderCalendarFeed: GetHandler = async ({db, getNow}, query) => {
  const reader = createReader(db);
  const venue = await readVenueSettings(reader);

  if (query.event === undefined) {
    const tonight = getNightOf(getNow(), venue.timeZone);
    const spec = queryByField('events', 'night', '>=', tonight);
    return renderCalendar(await reader.list(spec, MAX_EVENT_COUNT), venue);
  }

  const event = isValidId(query.event)
    ? await reader.get('events', query.event)
    : null;
  return event ? renderCalendar([event], venue) : NOT_FOUND_RESPONSE;
};
