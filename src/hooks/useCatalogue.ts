import {useStore} from 'zustand';
import type {VenueSettings} from '../../domain/catalogue/types';
import {useRuntime} from '../context/RuntimeContext';
import type {CatalogueView} from '../sync/catalogueView';
import type {LoadStatus} from '../sync/liveList';
import {useIsCacheOutdated} from './useConnection';

export const useCatalogue = <Value>(
  select: (catalogue: CatalogueView) => Value,
): Value => useStore(useRuntime().catalogue, select);

export const useVenue = (): VenueSettings =>
  useCatalogue(catalogue => catalogue.settings);

/** Anything but `loaded` means that this phone has no cached catalogue yet. */
export const useCatalogueStatus = (): LoadStatus => {
  const hasLoaded = useCatalogue(catalogue => catalogue.hasLoaded);
  const isOutdated = useIsCacheOutdated();
  if (hasLoaded) {
    return 'loaded';
  }
  return isOutdated ? 'failed' : 'loading';
};
