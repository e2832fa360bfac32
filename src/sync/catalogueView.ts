import {replaceEqualDeep} from '@tanstack/react-query';
import {dedupeBy} from '../../domain/arrays';
import {sortEvents} from '../../domain/catalogue/events';
import {sortMenuItems} from '../../domain/catalogue/menu';
import type {
  Artist,
  MenuItem,
  Overlay,
  Perk,
  VenueEvent,
  VenueSettings,
} from '../../domain/catalogue/types';
import type {CatalogueCache} from '../db/catalogueCache';

/** The cached catalogue, with each list in display order. */
export interface CatalogueView {
  settings: VenueSettings;
  /** False until the first pull on this phone completes. */
  hasLoaded: boolean;
  updatedAt: number | null;
  events: VenueEvent[];
  artists: Artist[];
  artistsById: Record<string, Artist>;
  menuItems: MenuItem[];
  overlays: Overlay[];
  perks: Perk[];
}

/** Reuses the unchanged parts of `previous`, so their subscribers do not render. */
export const buildCatalogueView = (
  cache: CatalogueCache,
  previous?: CatalogueView,
): CatalogueView => {
  // An event that moves to another month during a pull is briefly in both.
  const events = dedupeBy(
    Object.values(cache.eventsByMonth)
      .flatMap(partition => partition.items)
      .sort((a, b) => b.version - a.version),
    event => event.id,
  );
  const artists = [...cache.artists.items].sort((a, b) =>
    a.sortName < b.sortName ? -1 : 1,
  );

  return replaceEqualDeep(previous, {
    settings: cache.settings,
    hasLoaded: cache.updatedAt !== null,
    updatedAt: cache.updatedAt,
    events: sortEvents(events),
    artists,
    artistsById: Object.fromEntries(artists.map(artist => [artist.id, artist])),
    menuItems: sortMenuItems(cache.menuItems.items),
    overlays: [...cache.overlays.items].sort(
      (a, b) => a.createdAt - b.createdAt,
    ),
    perks: [...cache.perks.items].sort((a, b) => a.costPoints - b.costPoints),
  });
};
