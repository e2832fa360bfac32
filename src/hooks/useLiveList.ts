import type {UseQueryResult} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {createStore, useStore} from 'zustand';
import type {CollectionName, Documents} from '../../domain/documents';
import type {QuerySpec} from '../../domain/querySpec';
import {useRuntime} from '../context/RuntimeContext';
import {
  createLiveList,
  type LiveListState,
  type LoadStatus,
} from '../sync/liveList';
import {useIsOnline} from './useConnection';

export const PAGE_SIZE = 20;

export interface PagedItems<Item> extends LiveListState<Item> {
  loadMore(): void;
  retry(): void;
}

/** Maps a react-query result to the status that lists and screens display. */
export const toLoadStatus = ({
  isSuccess,
  isError,
  isFetching,
}: UseQueryResult): LoadStatus => {
  if (isSuccess) {
    return 'loaded';
  }
  return isError && !isFetching ? 'failed' : 'loading';
};

const EMPTY_STORE = createStore<LiveListState<never>>(() => ({
  items: [],
  status: 'loaded',
  hasMore: false,
}));

/** Listens to `spec` a page at a time. A null `spec` reads nothing. */
export const useLiveList = <Name extends CollectionName>(
  spec: QuerySpec<Name> | null,
  pageSize = PAGE_SIZE,
): PagedItems<Documents[Name]> => {
  const {api, connection} = useRuntime();
  const isOnline = useIsOnline();
  const specKey = JSON.stringify(spec);
  const list = useMemo(
    () => spec && createLiveList(api, spec, pageSize),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `specKey` compares `spec` by value.
    [api, specKey, pageSize],
  );
  const state: LiveListState<Documents[Name]> = useStore(list ?? EMPTY_STORE);

  useEffect(() => {
    list?.start();
    return list?.stop;
  }, [list]);

  return {
    ...state,
    status: state.status === 'loading' && !isOnline ? 'failed' : state.status,
    loadMore: () => list?.loadMore(),
    retry: () => {
      connection.retry();
      list?.start();
    },
  };
};
