import {jest} from '@jest/globals';
import {
  CATALOGUE_ID,
  getEventsPartition,
} from '../../../domain/catalogue/partitions';
import {getMonthOf} from '../../../domain/time/dates';
import {generateId} from '../../../src/utils/generateId';
import {VENUE} from './builders';
import {runQuery} from './runQuery';

/** An in-memory backend behind the app's `Api` interface. */
export const createFakeServer = () => {
  const collections = {};
  const listeners = new Set();
  const authListeners = new Set();
  let userId = null;
  let isReachable = true;

  const getCollection = name => (collections[name] ??= new Map());
  const getDocument = (name, id) => getCollection(name).get(id) ?? null;
  const getDocuments = (spec, range) =>
    runQuery([...getCollection(spec.collection).values()], spec, range);

  const notifyListeners = () =>
    Promise.resolve().then(() => {
      if (isReachable) {
        listeners.forEach(listener => listener());
      }
    });

  const addListener = (readResult, onChange) => {
    let lastResultJson;
    const listener = () => {
      const result = readResult();
      if (JSON.stringify(result) !== lastResultJson) {
        lastResultJson = JSON.stringify(result);
        onChange(result);
      }
    };
    listeners.add(listener);
    notifyListeners();
    return () => listeners.delete(listener);
  };

  const setDocument = (name, document) => {
    getCollection(name).set(document.id, document);
    notifyListeners();
  };

  const deleteDocument = (name, id) => {
    getCollection(name).delete(id);
    notifyListeners();
  };

  const updateRevision = (kind, {night}) => {
    const index = getDocument('venue', CATALOGUE_ID);
    const partition = night ? getEventsPartition(getMonthOf(night)) : kind;
    setDocument('venue', {
      ...index,
      revisions: {...index.revisions, [partition]: generateId()},
    });
  };

  const setUserId = async nextUserId => {
    userId = nextUserId;
    authListeners.forEach(listener => listener());
  };

  setDocument('venue', {id: CATALOGUE_ID, settings: VENUE, revisions: {}});

  return {
    setDocument,
    deleteDocument,
    getDocuments,
    setUserId,
    getListenerCount: () => listeners.size,
    setReachable: value => {
      isReachable = value;
      notifyListeners();
    },
    saveContent: (kind, document) => {
      setDocument(kind, document);
      updateRevision(kind, document);
    },
    deleteContent: (kind, id) => {
      updateRevision(kind, getDocument(kind, id));
      deleteDocument(kind, id);
    },
    api: {
      call: jest.fn(async () => {}),
      warmUp: () => {},
      reconnect: jest.fn(async () => {}),
      fetchDocument: jest.fn(async (name, id) => getDocument(name, id)),
      fetchDocuments: jest.fn(async (spec, range) => getDocuments(spec, range)),
      subscribeToDocument: jest.fn((name, id, {onDocument}) =>
        addListener(() => getDocument(name, id), onDocument),
      ),
      subscribeToQuery: jest.fn((spec, range, {onDocuments}) =>
        addListener(
          () => getDocuments(spec, range),
          documents => onDocuments(documents, documents.at(-1)),
        ),
      ),
      getUserId: () => userId,
      subscribeToUserId: listener => {
        authListeners.add(listener);
        return () => authListeners.delete(listener);
      },
      ensureStaffClaim: jest.fn(async () => {}),
      signOut: () => setUserId(null),
    },
  };
};
