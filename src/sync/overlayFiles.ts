import {replaceEqualDeep} from '@tanstack/react-query';
import {createStore} from 'zustand/vanilla';
import {getOverlayStatus} from '../../domain/booth/overlays';
import type {Overlay} from '../../domain/catalogue/types';
import {hashText} from '../../domain/text';
import type {ReadonlyStore} from '../db/persistedStore';
import type {FileStore} from '../services/FileStore';
import type {Unsubscribe} from '../types/Unsubscribe';
import {ignoreError} from '../utils/ignoreError';
import {serializeTask} from '../utils/serializeTask';
import type {CatalogueView} from './catalogueView';
import type {ConnectionState} from './connection';
import type {VenueTime} from './venueClock';

const FILE_NAME_PREFIX = 'overlay-';

/** The state maps each file's name to its local URI. */
export interface OverlayFiles extends ReadonlyStore<Record<string, string>> {
  start(): Unsubscribe;
}

interface Dependencies {
  files: FileStore;
  catalogue: ReadonlyStore<CatalogueView>;
  connection: ReadonlyStore<ConnectionState>;
  clock: ReadonlyStore<VenueTime>;
}

export const getOverlayFileName = ({id, imageUrl}: Overlay): string =>
  `${FILE_NAME_PREFIX}${id}-${hashText(imageUrl)}.png`;

/** Keeps the files of current and future overlays on disk, for use offline. */
export const createOverlayFiles = ({
  files,
  catalogue,
  connection,
  clock,
}: Dependencies): OverlayFiles => {
  const {setState, ...store} = createStore<Record<string, string>>(() => ({}));

  const publishFiles = async () => {
    const urisByName = await files.listFiles();
    setState(previous => replaceEqualDeep(previous, urisByName), true);
  };

  const syncFiles = serializeTask(async () => {
    await publishFiles();
    const {hasLoaded, overlays} = catalogue.getState();
    if (!hasLoaded || !connection.getState().isOnline) {
      return;
    }

    const storedNames = Object.keys(store.getState()).filter(name =>
      name.startsWith(FILE_NAME_PREFIX),
    );
    const urlsByName = new Map(
      overlays
        .filter(overlay =>
          ['live', 'scheduled'].includes(
            getOverlayStatus(overlay, clock.getState().tonight),
          ),
        )
        .map(overlay => [getOverlayFileName(overlay), overlay.imageUrl]),
    );
    const operations = [
      ...storedNames
        .filter(name => !urlsByName.has(name))
        .map(name => files.deleteFile(name)),
      ...[...urlsByName]
        .filter(([name]) => !storedNames.includes(name))
        .map(([name, url]) => files.downloadFile(url, name)),
    ];
    await Promise.allSettled(
      operations.map(operation => operation.then(publishFiles)),
    );
  });

  return {
    ...store,
    start: () => {
      publishFiles().catch(ignoreError);
      // The clock updates after each pull and each minute, which retries failures.
      return clock.subscribe(() => syncFiles().catch(ignoreError));
    },
  };
};
