import {useMemo} from 'react';
import {sortEvents} from '../../../domain/catalogue/events';
import type {VenueEvent} from '../../../domain/catalogue/types';
import {queryMonthEvents} from '../../../domain/queries';
import {getMonthOf} from '../../../domain/time/dates';
import {useCatalogue} from '../../hooks/useCatalogue';
import {useCachedList} from '../../hooks/useContent';
import {useLiveList, type PagedItems} from '../../hooks/useLiveList';
import {useTonight} from '../../hooks/useVenueTime';

/** Large enough for a whole month, whose dots must all show at once. */
const MONTH_PAGE_SIZE = 300;

/** Returns a past month's events from the server, or else every cached event. */
export const useMonthEvents = (month: string): PagedItems<VenueEvent> => {
  const isPastMonth = month < getMonthOf(useTonight());
  const cachedList = useCachedList(useCatalogue(catalogue => catalogue.events));
  const pastList = useLiveList(
    isPastMonth ? queryMonthEvents(month) : null,
    MONTH_PAGE_SIZE,
  );
  const pastEvents = useMemo(
    () => sortEvents(pastList.items),
    [pastList.items],
  );
  return isPastMonth ? {...pastList, items: pastEvents} : cachedList;
};
