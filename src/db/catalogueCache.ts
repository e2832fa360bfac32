// One record per partition keeps each under Android's limit of about 2 MB.
import {
  DEFAULT_VENUE_SETTINGS,
  type Artist,
  type MenuItem,
  type Overlay,
  type Perk,
  type VenueEvent,
  type VenueSettings,
} from '../../domain/catalogue/types';
import {getEventsPartition} from '../../domain/catalogue/partitions';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import {deleteRecord, readRecord, writeRecord} from './records';

export interface Partition<Item> {
  /** The revision seen before the fetch. Null if it was never fetched. */
  revision: string | null;
  items: Item[];
}

export interface CatalogueCache {
  settings: VenueSettings;
  /** When the cache was last known to match the server. */
  updatedAt: number | null;
  /** Most recently opened first. */
  openedArtistIds: string[];
  eventsByMonth: Record<string, Partition<VenueEvent>>;
  artists: Partition<Artist>;
  menuItems: Partition<MenuItem>;
  overlays: Partition<Overlay>;
  perks: Partition<Perk>;
}

type Manifest = Pick<
  CatalogueCache,
  'settings' | 'updatedAt' | 'openedArtistIds'
> & {
  months: string[];
};

export const EMPTY_PARTITION: Partition<never> = {revision: null, items: []};

export const EMPTY_CATALOGUE: CatalogueCache = {
  settings: DEFAULT_VENUE_SETTINGS,
  updatedAt: null,
  openedArtistIds: [],
  eventsByMonth: {},
  artists: EMPTY_PARTITION,
  menuItems: EMPTY_PARTITION,
  overlays: EMPTY_PARTITION,
  perks: EMPTY_PARTITION,
};

const getKey = (name: string) => `catalogue/${name}`;

const listPartitions = ({
  eventsByMonth,
  artists,
  menuItems,
  overlays,
  perks,
}: CatalogueCache) =>
  new Map<string, Partition<unknown>>([
    ...Object.entries({artists, menuItems, overlays, perks}),
    ...Object.entries(eventsByMonth).map(
      ([month, partition]) => [getEventsPartition(month), partition] as const,
    ),
  ]);

export const readCatalogueCache = async (
  storage: KeyValueStorage,
): Promise<CatalogueCache> => {
  const manifest = await readRecord<Manifest>(storage, getKey('manifest'));
  if (!manifest) {
    return EMPTY_CATALOGUE;
  }
  const readPartition = async <Item>(name: string): Promise<Partition<Item>> =>
    (await readRecord<Partition<Item>>(storage, getKey(name))) ??
    EMPTY_PARTITION;
  const readMonth = async (month: string) =>
    [
      month,
      await readPartition<VenueEvent>(getEventsPartition(month)),
    ] as const;

  const {months, ...metadata} = manifest;
  const [monthEntries, artists, menuItems, overlays, perks] = await Promise.all(
    [
      Promise.all(months.map(readMonth)),
      readPartition<Artist>('artists'),
      readPartition<MenuItem>('menuItems'),
      readPartition<Overlay>('overlays'),
      readPartition<Perk>('perks'),
    ],
  );
  const eventsByMonth = Object.fromEntries(monthEntries);
  return {...metadata, eventsByMonth, artists, menuItems, overlays, perks};
};

/** Writes only the partitions of `next` that differ from `previous`. */
export const writeCatalogueCache = async (
  storage: KeyValueStorage,
  previous: CatalogueCache,
  next: CatalogueCache,
): Promise<void> => {
  const previousPartitions = listPartitions(previous);
  const nextPartitions = listPartitions(next);
  const {settings, updatedAt, openedArtistIds} = next;
  const months = Object.keys(next.eventsByMonth);

  await Promise.all([
    ...[...previousPartitions.keys()]
      .filter(name => !nextPartitions.has(name))
      .map(name => deleteRecord(storage, getKey(name))),
    ...[...nextPartitions]
      .filter(([name, partition]) => partition !== previousPartitions.get(name))
      .map(([name, partition]) =>
        writeRecord(storage, getKey(name), partition),
      ),
    writeRecord<Manifest>(storage, getKey('manifest'), {
      settings,
      updatedAt,
      openedArtistIds,
      months,
    }),
  ]);
};
