import {CATALOGUE_ID} from '../../../domain/catalogue/partitions';
import {
  DEFAULT_VENUE_SETTINGS,
  type VenueSettings,
} from '../../../domain/catalogue/types';
import type {Reader} from './store';

/** Returns the defaults, with `version` 0, until staff save the settings. */
export const readVenueSettings = async (
  reader: Reader,
): Promise<VenueSettings> =>
  (await reader.get('venue', CATALOGUE_ID))?.settings ?? DEFAULT_VENUE_SETTINGS;
