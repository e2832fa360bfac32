import {CallError} from '../../../domain/callError';
import {
  getArtistSearchText,
  getEventSearchText,
  listSearchPrefixes,
} from '../../../domain/catalogue/search';
import {queryUpcomingArtistEvents} from '../../../domain/queries';
import {foldText} from '../../../domain/text';
import {formatDate} from '../../../domain/time/dates';
import {getNightOf} from '../../../domain/time/nights';
import {readVenueSettings} from '../core/venue';
import type {ContentHooks, EditContext} from './contentHooks';
import {getEventPartition, invalidatePartitions} from './revisions';

const MAX_NAMED_EVENT_COUNT = 5;

const listUpcomingEvents = async (
  {transaction, getNow}: EditContext,
  artistId: string,
) => {
  const {timeZone} = await readVenueSettings(transaction);
  const tonight = getNightOf(getNow(), timeZone);
  return transaction.list(queryUpcomingArtistEvents(artistId, tonight));
};

const renameInUpcomingEvents = async (
  context: EditContext,
  artistId: string,
  artistName: string,
) => {
  const events = await listUpcomingEvents(context, artistId);
  for (const event of events) {
    const slots = event.slots.map(slot =>
      slot.artistId === artistId ? {...slot, artistName} : slot,
    );
    const searchPrefixes = listSearchPrefixes(
      getEventSearchText({...event, slots}),
    );
    context.transaction.merge('events', event.id, {slots, searchPrefixes});
  }
  invalidatePartitions(context.transaction, events.map(getEventPartition));
};

export const artistHooks: ContentHooks<'artists'> = {
  prepareSave: async (context, {fields, metadata, previous}) => {
    if (previous && previous.name !== fields.name) {
      await renameInUpcomingEvents(context, metadata.id, fields.name);
    }
    const sortName = foldText(fields.name).replace(/^the /, '');
    return {...fields, ...metadata, sortName};
  },

  prepareDelete: async (context, artist) => {
    const events = await listUpcomingEvents(context, artist.id);
    if (events.length === 0) {
      return;
    }
    const names = events
      .slice(0, MAX_NAMED_EVENT_COUNT)
      .map(event => `${event.title} (${formatDate(event.night, 'short')})`);
    if (events.length > names.length) {
      names.push(`and ${events.length - names.length} more`);
    }
    throw new CallError('artist-booked', {
      userMessage: `${artist.name} is booked for ${names.join(
        ', ',
      )}. Take them off the lineup first.`,
    });
  },

  getImages: ({imageUrl, albums}) => ({
    imageUrl,
    ...Object.fromEntries(
      albums.map((album, index) => [
        `albums[${index}].artworkUrl`,
        album.artworkUrl,
      ]),
    ),
  }),
  getSearchText: getArtistSearchText,
};
