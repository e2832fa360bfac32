import {dedupeBy, splitIntoChunks} from '../../domain/arrays';
import {
  getEventsPartition,
  getPartitionMonth,
} from '../../domain/catalogue/partitions';
import type {Artist, CatalogueIndex} from '../../domain/catalogue/types';
import type {CollectionName, Documents} from '../../domain/documents';
import {queryAll, queryByField, queryMonthEvents} from '../../domain/queries';
import {IN_FILTER_LIMIT, type QuerySpec} from '../../domain/querySpec';
import {getMonthOf} from '../../domain/time/dates';
import {getNightOf} from '../../domain/time/nights';
import type {ReadsApi} from '../api/reads';
import {
  EMPTY_PARTITION,
  type CatalogueCache,
  type Partition,
} from '../db/catalogueCache';

/** How many artists are cached besides those who play a cached event. */
export const RECENT_ARTIST_LIMIT = 200;

type FetchApi = Pick<ReadsApi, 'fetchDocuments'>;

const listBookedArtistIds = ({eventsByMonth}: CatalogueCache) =>
  Object.values(eventsByMonth).flatMap(({items}) =>
    items.flatMap(event => event.artistIds),
  );

/** Adds `artists`, then evicts the least recently opened or edited. */
export const addArtists = (
  cache: CatalogueCache,
  artists: Artist[],
): CatalogueCache => {
  const bookedIds = new Set(listBookedArtistIds(cache));
  const openedIds = new Set(cache.openedArtistIds);
  const candidates = dedupeBy(
    [...artists, ...cache.artists.items],
    artist => artist.id,
  );
  const recentArtists = candidates
    .filter(artist => !bookedIds.has(artist.id))
    .sort(
      (a, b) =>
        Number(openedIds.has(b.id)) - Number(openedIds.has(a.id)) ||
        b.updatedAt - a.updatedAt,
    )
    .slice(0, RECENT_ARTIST_LIMIT);
  const items = [
    ...candidates.filter(artist => bookedIds.has(artist.id)),
    ...recentArtists,
  ];
  return {...cache, artists: {...cache.artists, items}};
};

const fetchMissingArtists = async (
  api: FetchApi,
  cache: CatalogueCache,
  ids: string[],
) => {
  const cachedIds = new Set(cache.artists.items.map(artist => artist.id));
  const missingIds = [...new Set(ids)].filter(id => !cachedIds.has(id));
  const chunks = await Promise.all(
    splitIntoChunks(missingIds, IN_FILTER_LIMIT).map(chunk =>
      api.fetchDocuments(queryByField('artists', '__name__', 'in', chunk)),
    ),
  );
  return chunks.flat();
};

/** Returns `cache` with each partition whose revision differs from `index` refetched. */
export const pullCatalogue = async (
  api: FetchApi,
  cache: CatalogueCache,
  {settings, revisions}: Omit<CatalogueIndex, 'id'>,
  now: number,
): Promise<CatalogueCache> => {
  const refreshPartition = async <Name extends CollectionName>(
    name: string,
    cached: Partition<Documents[Name]>,
    spec: QuerySpec<Name>,
    limit?: number,
  ): Promise<Partition<Documents[Name]>> => {
    const revision = revisions[name] ?? '';
    return cached.revision === revision
      ? cached
      : {revision, items: await api.fetchDocuments(spec, {limit})};
  };

  const refreshMonth = async (month: string) => {
    const cached = cache.eventsByMonth[month] ?? EMPTY_PARTITION;
    const name = getEventsPartition(month);
    return [
      month,
      await refreshPartition(name, cached, queryMonthEvents(month)),
    ] as const;
  };

  const currentMonth = getMonthOf(getNightOf(now, settings.timeZone));
  const months = Object.keys(revisions)
    .flatMap(name => getPartitionMonth(name) ?? [])
    .filter(month => month >= currentMonth);
  const recentArtistsSpec = queryAll('artists', ['updatedAt', 'desc']);

  const [monthEntries, artists, menuItems, overlays, perks] = await Promise.all(
    [
      Promise.all(months.map(refreshMonth)),
      refreshPartition(
        'artists',
        cache.artists,
        recentArtistsSpec,
        RECENT_ARTIST_LIMIT,
      ),
      refreshPartition('menuItems', cache.menuItems, queryAll('menuItems')),
      refreshPartition('overlays', cache.overlays, queryAll('overlays')),
      refreshPartition('perks', cache.perks, queryAll('perks')),
    ],
  );
  const eventsByMonth = Object.fromEntries(monthEntries);
  const pulled = {
    ...cache,
    settings,
    eventsByMonth,
    artists,
    menuItems,
    overlays,
    perks,
  };

  const hasNewArtists = artists !== cache.artists;
  const hasNewEvents = monthEntries.some(
    ([month, partition]) => partition !== cache.eventsByMonth[month],
  );
  if (!hasNewArtists && !hasNewEvents) {
    return pulled;
  }
  const missingArtists = await fetchMissingArtists(api, pulled, [
    ...listBookedArtistIds(pulled),
    ...(hasNewArtists ? cache.openedArtistIds : []),
  ]);
  return missingArtists.length > 0
    ? addArtists(pulled, missingArtists)
    : pulled;
};
