import {replaceEqualDeep} from '@tanstack/react-query';
import {createStore} from 'zustand/vanilla';
import {dedupeBy} from '../../domain/arrays';
import type {CollectionName, Documents} from '../../domain/documents';
import type {QuerySpec} from '../../domain/querySpec';
import type {Cursor, ReadsApi} from '../api/reads';
import type {ReadonlyStore} from '../db/persistedStore';
import type {Unsubscribe} from '../types/Unsubscribe';
import {SLOW_READ_MS} from './connection';

export type LoadStatus = 'loading' | 'loaded' | 'failed';

export interface LiveListState<Item> {
  items: Item[];
  /** The status of the last requested page. */
  status: LoadStatus;
  hasMore: boolean;
}

export interface LiveList<Item> extends ReadonlyStore<LiveListState<Item>> {
  /** Starts, or restarts, from the first page. */
  start(): void;
  stop(): void;
  loadMore(): void;
}

interface Page<Item> {
  startAfter?: Cursor;
  /** The last document of the page when it first became full. */
  endAt?: Cursor;
  items: Item[] | null;
  unsubscribe?: Unsubscribe;
}

/** A paged query with a listener per page, so that older pages stay live. */
export const createLiveList = <Name extends CollectionName>(
  api: Pick<ReadsApi, 'subscribeToQuery'>,
  spec: QuerySpec<Name>,
  pageSize: number,
): LiveList<Documents[Name]> => {
  type Item = Documents[Name];
  const {setState, ...store} = createStore<LiveListState<Item>>(() => ({
    items: [],
    status: 'loading',
    hasMore: false,
  }));
  let pages: Array<Page<Item>> = [];
  let slowTimer: ReturnType<typeof setTimeout> | undefined;

  const markFailed = () => setState({status: 'failed'});

  const publishPages = () => {
    const previousItems = new Map(
      store.getState().items.map(item => [item.id, item]),
    );
    // An item that moves between pages is briefly in both.
    const items = dedupeBy(
      pages.flatMap(page => page.items ?? []),
      item => item.id,
    ).map(item => replaceEqualDeep(previousItems.get(item.id), item));
    const lastPage = pages.at(-1);
    if (lastPage?.items) {
      clearTimeout(slowTimer);
      setState({
        items,
        status: 'loaded',
        hasMore: lastPage.endAt !== undefined,
      });
    } else {
      setState({items});
    }
  };

  const subscribeToPage = (page: Page<Item>, isPinned: boolean) => {
    const {startAfter, endAt} = page;
    page.unsubscribe?.();
    page.unsubscribe = api.subscribeToQuery(
      spec,
      isPinned ? {startAfter, endAt} : {startAfter, limit: pageSize},
      {
        onDocuments: (items, lastCursor) => {
          // The next page starts after `endAt`, so a page that no longer ends
          // there switches from a limit to a fixed end.
          if (!isPinned && page.endAt && page.endAt.id !== lastCursor?.id) {
            subscribeToPage(page, true);
            return;
          }
          page.items = items;
          page.endAt ??= items.length === pageSize ? lastCursor : undefined;
          publishPages();
        },
        onError: markFailed,
      },
    );
  };

  const addPage = (startAfter?: Cursor) => {
    const page: Page<Item> = {startAfter, items: null};
    pages.push(page);
    setState({status: 'loading'});
    slowTimer = setTimeout(markFailed, SLOW_READ_MS);
    subscribeToPage(page, false);
  };

  const stop = () => {
    clearTimeout(slowTimer);
    pages.forEach(page => page.unsubscribe?.());
    pages = [];
  };

  return {
    ...store,
    start: () => {
      stop();
      addPage();
    },
    stop,
    loadMore: () => {
      const cursor = pages.at(-1)?.endAt;
      if (cursor) {
        addPage(cursor);
      }
    },
  };
};
