import {useMemo} from 'react';
import {dedupeBy} from '../../domain/arrays';
import {
  getEventSearchText,
  getSearchPrefix,
  matchesSearch,
} from '../../domain/catalogue/search';
import type {VenueEvent} from '../../domain/catalogue/types';
import {queryPastEvents, queryPastEventsByPrefix} from '../../domain/queries';
import {useCatalogue} from './useCatalogue';
import {useCachedList} from './useContent';
import {useDebouncedValue} from './useDebouncedValue';
import {useLiveList, type PagedItems} from './useLiveList';
import {useTonight} from './useVenueTime';

const filterEvents = (events: VenueEvent[], query: string) =>
  query
    ? events.filter(event => matchesSearch(getEventSearchText(event), query))
    : events;

/** Every upcoming event is cached, so this never reads from the server. */
export const useUpcomingEventSearch = (
  query: string,
): PagedItems<VenueEvent> => {
  const tonight = useTonight();
  const events = useCatalogue(catalogue => catalogue.events);
  return useCachedList(
    useMemo(
      () =>
        filterEvents(
          events.filter(event => event.night >= tonight),
          query,
        ),
      [events, tonight, query],
    ),
  );
};

/** Lists past events, latest first: this month's from the cache, then the server's. */
export const usePastEventSearch = (
  query: string,
  isEnabled: boolean,
): PagedItems<VenueEvent> => {
  const tonight = useTonight();
  const cachedEvents = useCatalogue(catalogue => catalogue.events);
  const currentPrefix = isEnabled ? getSearchPrefix(query) : null;
  const prefix = useDebouncedValue(currentPrefix);
  const spec = prefix
    ? queryPastEventsByPrefix(prefix, tonight)
    : queryPastEvents(tonight);
  const list = useLiveList(prefix === null ? null : spec);

  const items = useMemo(() => {
    const cachedPastEvents = cachedEvents
      .filter(event => event.night < tonight)
      .reverse();
    const events = dedupeBy(
      [...cachedPastEvents, ...list.items],
      event => event.id,
    );
    return isEnabled ? filterEvents(events, query) : [];
  }, [cachedEvents, list.items, tonight, query, isEnabled]);
  return {
    ...list,
    items,
    status: prefix === currentPrefix ? list.status : 'loading',
  };
};
