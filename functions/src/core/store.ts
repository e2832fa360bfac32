// Typed Firestore access with one interface inside and outside a transaction.
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
  SetOptions,
  Transaction,
} from 'firebase-admin/firestore';
import {
  decodeDocument,
  encodeDocument,
  type CollectionName,
  type Documents,
} from '../../../domain/documents';
import type {QuerySpec} from '../../../domain/querySpec';

type DocumentKey = readonly [CollectionName, string];

type DocumentsOf<Keys extends readonly DocumentKey[]> = {
  [Index in keyof Keys]: Documents[Keys[Index][0]] | null;
};

export interface Reader {
  get<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<Documents[Name] | null>;
  /** Reads all `keys` in one round trip. */
  getAll<const Keys extends readonly DocumentKey[]>(
    ...keys: Keys
  ): Promise<DocumentsOf<Keys>>;
  list<Name extends CollectionName>(
    spec: QuerySpec<Name>,
    limit?: number,
  ): Promise<Array<Documents[Name]>>;
}

export interface Writer {
  set<Name extends CollectionName>(
    collection: Name,
    document: Documents[Name],
  ): void;
  update<Name extends CollectionName>(
    collection: Name,
    id: string,
    fields: Partial<Documents[Name]>,
  ): void;
  /** Creates or deep-merges. `fields` may hold `FieldValue` transforms. */
  merge(collection: CollectionName, id: string, fields: object): void;
  delete(collection: CollectionName, id: string): void;
}

export type StoreTransaction = Reader & Writer;

/** The methods that `Transaction` and `WriteBatch` share. */
interface WriteTarget {
  set(reference: DocumentReference, data: object, options: SetOptions): unknown;
  update(reference: DocumentReference, data: object): unknown;
  delete(reference: DocumentReference): unknown;
}

export const buildQuery = (
  db: Firestore,
  {collection, filters, orderBy}: QuerySpec<CollectionName>,
): Query => {
  const filtered = filters.reduce<Query>(
    (query, filter) => query.where(...filter),
    db.collection(collection),
  );
  return orderBy ? filtered.orderBy(...orderBy) : filtered;
};

export const decodeSnapshot = <Name extends CollectionName>(
  collection: Name,
  snapshot: DocumentSnapshot | undefined,
): Documents[Name] | null => {
  const data = snapshot?.data();
  return snapshot && data
    ? decodeDocument(collection, snapshot.id, data)
    : null;
};

export const createReader = (
  db: Firestore,
  transaction?: Transaction,
): Reader => {
  const getAll: Reader['getAll'] = async (...keys) => {
    const snapshots = await (transaction ?? db).getAll(
      ...keys.map(([collection, id]) => db.collection(collection).doc(id)),
    );
    return keys.map(([collection], index) =>
      decodeSnapshot(collection, snapshots[index]),
    ) as DocumentsOf<typeof keys>;
  };

  return {
    getAll,
    get: async (collection, id) => (await getAll([collection, id]))[0],
    list: async (spec, limit) => {
      const unlimited = buildQuery(db, spec);
      const query = limit ? unlimited.limit(limit) : unlimited;
      const {docs} = await (transaction ? transaction.get(query) : query.get());
      return docs.map(doc =>
        decodeDocument(spec.collection, doc.id, doc.data()),
      );
    },
  };
};

export const createWriter = (db: Firestore, target: WriteTarget): Writer => {
  const getReference = (collection: CollectionName, id: string) =>
    db.collection(collection).doc(id);

  return {
    set: (collection, document) =>
      target.set(
        getReference(collection, document.id),
        encodeDocument(document),
        {},
      ),
    update: (collection, id, fields) =>
      target.update(getReference(collection, id), encodeDocument(fields)),
    merge: (collection, id, fields) =>
      target.set(getReference(collection, id), encodeDocument(fields), {
        merge: true,
      }),
    delete: (collection, id) => target.delete(getReference(collection, id)),
  };
};

export const runTransaction = <Result>(
  db: Firestore,
  update: (transaction: StoreTransaction) => Promise<Result>,
): Promise<Result> =>
  db.runTransaction(transaction =>
    update({
      ...createReader(db, transaction),
      ...createWriter(db, transaction),
    }),
  );

/** Commits writes atomically, without the locks of a transaction. */
export const commitWrites = async (
  db: Firestore,
  write: (writer: Writer) => void,
): Promise<void> => {
  const batch = db.batch();
  write(createWriter(db, batch));
  await batch.commit();
};
