import {useMemo} from 'react';
import {
  getArtistSearchText,
  getSearchPrefix,
  matchesSearch,
} from '../../domain/catalogue/search';
import type {Artist} from '../../domain/catalogue/types';
import {queryAll, queryArtistsByPrefix} from '../../domain/queries';
import {RECENT_ARTIST_LIMIT} from '../sync/pullCatalogue';
import {useCatalogue} from './useCatalogue';
import {useIsOnline} from './useConnection';
import {useCachedList} from './useContent';
import {useDebouncedValue} from './useDebouncedValue';
import {useLiveList, type PagedItems} from './useLiveList';

/** Lists artists by name. It asks the server only if the cache may lack some. */
export const useArtistSearch = (
  query: string,
  isEnabled = true,
): PagedItems<Artist> => {
  const cachedList = useCachedList(
    useCatalogue(catalogue => catalogue.artists),
  );
  const shouldFetch =
    useIsOnline() &&
    isEnabled &&
    cachedList.items.length >= RECENT_ARTIST_LIMIT;
  const prefix = useDebouncedValue(getSearchPrefix(query));
  const spec = prefix
    ? queryArtistsByPrefix(prefix)
    : queryAll('artists', ['sortName', 'asc']);
  const serverList = useLiveList(shouldFetch ? spec : null);

  const isServerListCurrent = prefix === getSearchPrefix(query);
  const {items} =
    isServerListCurrent && serverList.items.length > 0
      ? serverList
      : cachedList;
  const matches = useMemo(
    () =>
      items.filter(artist => matchesSearch(getArtistSearchText(artist), query)),
    [items, query],
  );
  return shouldFetch
    ? {
        ...serverList,
        items: matches,
        status: isServerListCurrent ? serverList.status : 'loading',
      }
    : {...cachedList, items: matches};
};
