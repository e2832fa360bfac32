import {nanoid} from 'nanoid';
import {
  CATALOGUE_ID,
  getEventsPartition,
} from '../../../domain/catalogue/partitions';
import type {VenueEvent} from '../../../domain/catalogue/types';
import {getMonthOf} from '../../../domain/time/dates';
import type {Writer} from '../core/store';

const REVISION_LENGTH = 12;

export const getEventPartition = (event: VenueEvent): string =>
  getEventsPartition(getMonthOf(event.night));

/** Makes every app refetch `partitions`. Call it in the edit's transaction. */
export const invalidatePartitions = (
  writer: Writer,
  partitions: readonly string[],
): void => {
  // Merging an empty map would replace the stored one.
  if (partitions.length > 0) {
    const revisions = Object.fromEntries(
      partitions.map(partition => [partition, nanoid(REVISION_LENGTH)]),
    );
    writer.merge('venue', CATALOGUE_ID, {revisions});
  }
};
