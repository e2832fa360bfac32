import {createStore} from 'zustand/vanilla';
import {MINUTE_MS} from '../../domain/time/durations';
import {getNightOf} from '../../domain/time/nights';
import type {ReadonlyStore} from '../db/persistedStore';
import type {Unsubscribe} from '../types/Unsubscribe';
import {combineSubscriptions} from '../utils/combineSubscriptions';
import type {CatalogueView} from './catalogueView';

export interface VenueTime {
  now: number;
  tonight: string;
}

export interface VenueClock extends ReadonlyStore<VenueTime> {
  start(): Unsubscribe;
}

/** Ticks on each minute, which is when a set or a night can start. */
export const createVenueClock = (
  getNow: () => number,
  catalogue: ReadonlyStore<CatalogueView>,
  foreground: ReadonlyStore<boolean>,
): VenueClock => {
  const readTime = (): VenueTime => {
    const now = getNow();
    return {
      now,
      tonight: getNightOf(now, catalogue.getState().settings.timeZone),
    };
  };
  const {setState, ...store} = createStore(readTime);
  let timer: ReturnType<typeof setTimeout> | undefined;

  const updateTime = () => {
    clearTimeout(timer);
    timer = setTimeout(updateTime, MINUTE_MS - (getNow() % MINUTE_MS));
    setState(readTime());
  };

  return {
    ...store,
    start: () => {
      updateTime();
      return combineSubscriptions(
        catalogue.subscribe(updateTime),
        foreground.subscribe(updateTime),
        () => clearTimeout(timer),
      );
    },
  };
};
