import {CallError, createInvalidFieldError} from '../../../domain/callError';
import {
  resolveSchedule,
  validateSchedule,
} from '../../../domain/catalogue/schedule';
import {getEventSearchText} from '../../../domain/catalogue/search';
import type {VenueEvent} from '../../../domain/catalogue/types';
import type {Reader} from '../core/store';
import {readVenueSettings} from '../core/venue';
import {enqueueEventPushes} from '../push/eventPushes';
import type {ContentHooks} from './contentHooks';
import {getEventPartition} from './revisions';

/** A past show that stays on its night keeps the name of a deleted artist. */
const readArtistName = async (
  reader: Reader,
  artistId: string,
  previous: VenueEvent | null,
) =>
  (await reader.get('artists', artistId))?.name ??
  previous?.slots.find(slot => slot.artistId === artistId)?.artistName;

export const eventHooks: ContentHooks<'events'> = {
  prepareSave: async (
    context,
    {fields, metadata, previous, notifyFollowers},
  ) => {
    const {transaction} = context;
    const venue = await readVenueSettings(transaction);
    if (venue.currency === null) {
      throw new CallError('venue-not-set');
    }
    const schedule = resolveSchedule(fields, venue.timeZone);
    const [error] = validateSchedule(schedule, venue.uses24Hours);
    if (error) {
      throw createInvalidFieldError(error.field, error.message);
    }

    const namedSlots = await Promise.all(
      schedule.slots.map(async (slot, index) => {
        const artistName = await readArtistName(
          transaction,
          slot.artistId,
          previous?.night === fields.night ? previous : null,
        );
        if (!artistName) {
          throw createInvalidFieldError(
            `slots[${index}].artistId`,
            'This artist has been deleted. Remove them from the lineup.',
          );
        }
        return {...slot, artistName};
      }),
    );
    // The sort is stable, so input order breaks ties.
    const slots = namedSlots
      .sort((a, b) => a.setTime - b.setTime)
      .map((slot, order) => ({...slot, order}));
    const artistIds = [...new Set(slots.map(slot => slot.artistId))];

    const event = {...fields, ...metadata, ...schedule, slots, artistIds};
    enqueueEventPushes(context, transaction, {
      event,
      previous,
      venue,
      notifyFollowers,
    });
    return event;
  },
  getPartition: getEventPartition,
  getImages: ({imageUrl}) => ({imageUrl}),
  getSearchText: getEventSearchText,
};
