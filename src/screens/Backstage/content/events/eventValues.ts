import type {ContentFields} from '../../../../../domain/catalogue/contentSchemas';
import {splitTagList} from '../../../../../domain/catalogue/tags';
import type {
  EventSlot,
  VenueEvent,
} from '../../../../../domain/catalogue/types';
import {
  formatClockTime,
  parseClockTime,
} from '../../../../../domain/time/clockTime';
import type {Runtime} from '../../../../sync/createRuntime';
import type {FieldReader} from '../../editor/validateFields';

type TextFieldName = Exclude<
  keyof ContentFields['events'],
  'slots' | 'soldOut'
>;

export interface EventValues extends Record<TextFieldName, string> {
  soldOut: boolean;
  slots: Array<Pick<EventSlot, 'artistId' | 'artistName' | 'time'>>;
}

const FIRST_EVENT_TIMES = {doors: '19:00', starts: '20:00', ends: '23:00'};

export const toEventValues = (
  event: VenueEvent | undefined,
  {catalogue, clock}: Runtime,
): EventValues => {
  const {events, settings} = catalogue.getState();
  const formatTime = (time: string) =>
    formatClockTime(time, settings.uses24Hours);
  const [lastCreatedEvent] = [...events].sort(
    (a, b) => b.createdAt - a.createdAt,
  );
  const {doors, starts, ends} = event ?? lastCreatedEvent ?? FIRST_EVENT_TIMES;

  return {
    title: event?.title ?? '',
    night: event?.night ?? clock.getState().tonight,
    doors: formatTime(doors),
    starts: formatTime(starts),
    ends: formatTime(ends),
    slots: (event?.slots ?? []).map(({artistId, artistName, time}) => ({
      artistId,
      artistName,
      time: formatTime(time),
    })),
    genres: event?.genres.join(', ') ?? '',
    description: event?.description ?? '',
    coverText: event?.coverText ?? '',
    agePolicy: event?.agePolicy ?? '',
    status: event?.status ?? 'scheduled',
    imageUrl: event?.imageUrl ?? '',
    ticketUrl: event?.ticketUrl ?? '',
    soldOut: event?.soldOut ?? false,
  };
};

export const toEventFields = (
  values: EventValues,
  readField: FieldReader,
  {catalogue}: Runtime,
): unknown => {
  const {uses24Hours} = catalogue.getState().settings;
  const readTime = (field: string, text: string) =>
    readField(field, parseClockTime(text, uses24Hours));
  return {
    ...values,
    doors: readTime('doors', values.doors),
    starts: readTime('starts', values.starts),
    ends: readTime('ends', values.ends),
    genres: splitTagList(values.genres),
    slots: values.slots.map(({artistId, time}, index) => ({
      artistId,
      time: readTime(`slots[${index}].time`, time),
    })),
  };
};
