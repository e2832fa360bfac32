import {createStore, type StoreApi} from 'zustand/vanilla';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import {deleteRecord, readRecord, writeRecord} from './records';

export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;

/** A value in memory, written through to storage. */
export interface PersistedStore<Value> extends ReadonlyStore<Value> {
  hydrate(): Promise<void>;
  save(value: Value): Promise<void>;
  clear(): Promise<void>;
}

export const createPersistedStore = <Value>(
  storage: KeyValueStorage,
  key: string,
  initialValue: Value,
): PersistedStore<Value> => {
  const {setState, ...store} = createStore<Value>(() => initialValue);
  return {
    ...store,
    hydrate: async () =>
      setState((await readRecord<Value>(storage, key)) ?? initialValue, true),
    save: value => {
      const write = writeRecord(storage, key, value);
      setState(value, true);
      return write;
    },
    clear: () => {
      const deletion = deleteRecord(storage, key);
      setState(initialValue, true);
      return deletion;
    },
  };
};
