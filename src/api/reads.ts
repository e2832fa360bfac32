// Offline, the SDK answers from an empty cache. Everything here reports server data only.
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  endAt,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
  FirestoreError,
  type DocumentSnapshot,
  type QuerySnapshot,
} from 'firebase/firestore';
import {CallError} from '../../domain/callError';
import {
  decodeDocument,
  type CollectionName,
  type Documents,
} from '../../domain/documents';
import type {QuerySpec} from '../../domain/querySpec';
import {applyTimeout} from '../../domain/timeout';
import type {Unsubscribe} from '../types/Unsubscribe';
import type {Backend} from './backend';

export type Cursor = DocumentSnapshot;

export interface QueryRange {
  startAfter?: Cursor;
  endAt?: Cursor;
  limit?: number;
}

export interface ReadsApi {
  /** Returns null for a document that is missing or not readable. */
  fetchDocument<Name extends CollectionName>(
    name: Name,
    id: string,
  ): Promise<Documents[Name] | null>;
  fetchDocuments<Name extends CollectionName>(
    spec: QuerySpec<Name>,
    range?: QueryRange,
  ): Promise<Array<Documents[Name]>>;
  subscribeToDocument<Name extends CollectionName>(
    name: Name,
    id: string,
    observer: {
      onDocument(document: Documents[Name] | null): void;
      /** The listener reconnects by itself. */
      onDisconnect?(): void;
      /** The listener has ended. */
      onError(): void;
    },
  ): Unsubscribe;
  subscribeToQuery<Name extends CollectionName>(
    spec: QuerySpec<Name>,
    range: QueryRange,
    observer: {
      onDocuments(documents: Array<Documents[Name]>, lastCursor?: Cursor): void;
      /** The listener has ended. */
      onError(): void;
    },
  ): Unsubscribe;
  /** Reopens the connection now, skipping the SDK's backoff of up to 60 s. */
  reconnect(): Promise<void>;
}

const READ_TIMEOUT_MS = 20_000;

const decodeSnapshot = <Name extends CollectionName>(
  name: Name,
  snapshot: DocumentSnapshot,
) =>
  snapshot.exists() ? decodeDocument(name, snapshot.id, snapshot.data()) : null;

const decodeSnapshots = <Name extends CollectionName>(
  name: Name,
  {docs}: QuerySnapshot,
) => docs.map(snapshot => decodeDocument(name, snapshot.id, snapshot.data()));

export const createReadsApi = ({firestore}: Backend): ReadsApi => {
  const buildQuery = (
    spec: QuerySpec<CollectionName>,
    range: QueryRange = {},
  ) =>
    query(
      collection(firestore, spec.collection),
      ...spec.filters.map(filter => where(...filter)),
      ...(spec.orderBy ? [orderBy(...spec.orderBy)] : []),
      ...(range.startAfter ? [startAfter(range.startAfter)] : []),
      ...(range.endAt ? [endAt(range.endAt)] : []),
      ...(range.limit ? [limit(range.limit)] : []),
    );

  return {
    fetchDocument: async (name, id) => {
      try {
        const request = getDocFromServer(doc(firestore, name, id));
        return decodeSnapshot(
          name,
          await applyTimeout(request, READ_TIMEOUT_MS),
        );
      } catch (error) {
        if ((error as FirestoreError).code === 'permission-denied') {
          return null;
        }
        throw new CallError('no-response');
      }
    },

    fetchDocuments: async (spec, range) => {
      const request = getDocsFromServer(buildQuery(spec, range));
      return decodeSnapshots(
        spec.collection,
        await applyTimeout(request, READ_TIMEOUT_MS),
      );
    },

    subscribeToDocument: (name, id, {onDocument, onDisconnect, onError}) =>
      onSnapshot(
        doc(firestore, name, id),
        {includeMetadataChanges: true},
        snapshot =>
          snapshot.metadata.fromCache
            ? onDisconnect?.()
            : onDocument(decodeSnapshot(name, snapshot)),
        onError,
      ),

    subscribeToQuery: (spec, range, {onDocuments, onError}) =>
      onSnapshot(
        buildQuery(spec, range),
        {includeMetadataChanges: true},
        snapshot => {
          if (!snapshot.metadata.fromCache) {
            onDocuments(
              decodeSnapshots(spec.collection, snapshot),
              snapshot.docs.at(-1),
            );
          }
        },
        onError,
      ),

    reconnect: async () => {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
};
