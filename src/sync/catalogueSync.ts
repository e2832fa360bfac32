import {createStore} from 'zustand/vanilla';
import {CATALOGUE_ID} from '../../domain/catalogue/partitions';
import {
  DEFAULT_VENUE_SETTINGS,
  type Artist,
  type CatalogueIndex,
} from '../../domain/catalogue/types';
import type {ReadsApi} from '../api/reads';
import {
  EMPTY_CATALOGUE,
  readCatalogueCache,
  writeCatalogueCache,
  type CatalogueCache,
} from '../db/catalogueCache';
import type {ReadonlyStore} from '../db/persistedStore';
import type {Services} from '../services/Services';
import type {Unsubscribe} from '../types/Unsubscribe';
import {ignoreError} from '../utils/ignoreError';
import {serializeTask} from '../utils/serializeTask';
import {buildCatalogueView, type CatalogueView} from './catalogueView';
import {SLOW_READ_MS, type Connection} from './connection';
import {addArtists, pullCatalogue, RECENT_ARTIST_LIMIT} from './pullCatalogue';

export interface CatalogueSync extends ReadonlyStore<CatalogueView> {
  hydrate(): Promise<void>;
  start(): Unsubscribe;
  /** Keeps an artist whose profile was opened available offline. */
  rememberArtist(artist: Artist): void;
}

interface Dependencies extends Pick<Services, 'storage' | 'getNow'> {
  api: Pick<ReadsApi, 'fetchDocuments' | 'subscribeToDocument' | 'reconnect'>;
  connection: Connection;
}

const EMPTY_INDEX: CatalogueIndex = {
  id: CATALOGUE_ID,
  settings: DEFAULT_VENUE_SETTINGS,
  revisions: {},
};

/** Listens to the catalogue's index, and refetches the partitions that change. */
export const createCatalogueSync = ({
  api,
  storage,
  getNow,
  connection,
}: Dependencies): CatalogueSync => {
  const {setState, ...store} = createStore(() =>
    buildCatalogueView(EMPTY_CATALOGUE),
  );
  let cache = EMPTY_CATALOGUE;
  let index = EMPTY_INDEX;
  let openedArtists: Artist[] = [];
  let isPulling = false;
  let unsubscribeFromIndex: Unsubscribe | undefined;

  const replaceCache = (next: CatalogueCache) => {
    writeCatalogueCache(storage, cache, next);
    cache = next;
    setState(view => buildCatalogueView(next, view), true);
  };

  // Deferred during a pull, whose result would overwrite the change.
  const cacheOpenedArtists = () => {
    if (isPulling || openedArtists.length === 0) {
      return;
    }
    const ids = new Set([
      ...openedArtists.map(({id}) => id),
      ...cache.openedArtistIds,
    ]);
    const uncached = openedArtists.filter(
      ({id}) => !store.getState().artistsById[id],
    );
    const next = {
      ...cache,
      openedArtistIds: [...ids].slice(0, RECENT_ARTIST_LIMIT),
    };
    openedArtists = [];
    replaceCache(uncached.length > 0 ? addArtists(next, uncached) : next);
  };

  const pull = serializeTask(async () => {
    const slowTimer = setTimeout(
      () => connection.setCacheStale(true),
      SLOW_READ_MS,
    );
    isPulling = true;
    try {
      const pulled = await pullCatalogue(api, cache, index, getNow());
      replaceCache({...pulled, updatedAt: getNow()});
      connection.setCacheStale(false);
    } catch {
      connection.setCacheStale(true);
    } finally {
      clearTimeout(slowTimer);
      isPulling = false;
      cacheOpenedArtists();
    }
  });

  const subscribeToIndex = () => {
    unsubscribeFromIndex?.();
    connection.expectResponse();
    unsubscribeFromIndex = api.subscribeToDocument('venue', CATALOGUE_ID, {
      onDocument: document => {
        index = document ?? EMPTY_INDEX;
        connection.setServerReachable(true);
        pull();
      },
      onDisconnect: connection.expectResponse,
      onError: () => connection.setServerReachable(false),
    });
  };

  const reconnect = () => {
    // On a slow link, a reconnect would abort a pull that is making progress.
    if (!isPulling || !connection.getState().isOnline) {
      api.reconnect().catch(ignoreError);
      subscribeToIndex();
    }
  };

  return {
    ...store,
    hydrate: async () => {
      cache = await readCatalogueCache(storage);
      setState(buildCatalogueView(cache), true);
    },
    start: () => {
      subscribeToIndex();
      const unsubscribeFromRetries = connection.subscribeToRetries(reconnect);
      return () => {
        unsubscribeFromRetries();
        unsubscribeFromIndex?.();
      };
    },
    rememberArtist: artist => {
      openedArtists = [artist, ...openedArtists];
      cacheOpenedArtists();
    },
  };
};
