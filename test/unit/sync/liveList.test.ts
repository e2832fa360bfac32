import {expect, jest, test} from '@jest/globals';
import fc from 'fast-check';
import {createRange} from '../../../domain/arrays';
import {queryAll} from '../../../domain/queries';
import {SLOW_READ_MS} from '../../../src/sync/connection';
import {createLiveList} from '../../../src/sync/liveList';
import {assertProperty} from '../support/assertProperty';
import {createFakeServer} from '../support/fakeServer';
import {flushPromises, installFakeTimers} from '../support/timers';

const PAGE_SIZE = 3;
const SPEC = queryAll('menuItems', ['sortOrder', 'asc']);

installFakeTimers();

/** Starts a list over `documentCount` documents with sort orders 10, 20, 30 and so on. */
const startList = async (documentCount = 8, server = createFakeServer()) => {
  const saveItem = (id, sortOrder) =>
    server.setDocument('menuItems', {id, sortOrder});
  createRange(documentCount).forEach(index =>
    saveItem(`item-${index}`, (index + 1) * 10),
  );
  const list = createLiveList(server.api, SPEC, PAGE_SIZE);
  list.start();
  await flushPromises();
  return {server, list, saveItem};
};

const loadAllPages = async list => {
  while (list.getState().hasMore) {
    list.loadMore();
    await flushPromises();
  }
};

test('opens on one page', async () => {
  const {list} = await startList();

  expect(list.getState().items).toHaveLength(PAGE_SIZE);
  expect(list.getState()).toMatchObject({status: 'loaded', hasMore: true});
});

test('an empty result is loaded and has no further page', async () => {
  const {list} = await startList(0);

  expect(list.getState()).toEqual({
    items: [],
    status: 'loaded',
    hasMore: false,
  });
});

test('loadMore is ignored while a page loads', async () => {
  const {server, list} = await startList();

  list.loadMore();
  list.loadMore();

  expect(server.getListenerCount()).toBe(2);
});

test('an insertion keeps the loaded items and their identity', async () => {
  const {list, saveItem} = await startList();
  const lastItem = list.getState().items.at(-1);

  saveItem('inserted', 0);
  await flushPromises();

  expect(list.getState().items).toHaveLength(PAGE_SIZE + 1);
  expect(list.getState().items.at(-1)).toBe(lastItem);
});

test('an insertion leaves no gap after the last item of a page has moved up', async () => {
  const {server, list, saveItem} = await startList();

  saveItem('item-2', 1);
  await flushPromises();
  saveItem('inserted', 0);
  await flushPromises();
  await loadAllPages(list);

  expect(list.getState().items).toEqual(server.getDocuments(SPEC));
});

test('fails on a silent server, then recovers', async () => {
  const server = createFakeServer();
  server.setReachable(false);
  const {list} = await startList(1, server);

  await jest.advanceTimersByTimeAsync(SLOW_READ_MS);
  expect(list.getState().status).toBe('failed');

  server.setReachable(true);
  await flushPromises();
  expect(list.getState().status).toBe('loaded');
});

test('stop removes the listener of every page', async () => {
  const {server, list} = await startList();
  await loadAllPages(list);

  list.stop();

  expect(server.getListenerCount()).toBe(0);
});

test('has no gap or duplicate under random insertions, removals and moves to the top', () => {
  const operation = fc.tuple(
    fc.constantFrom('insert', 'remove', 'moveToTop', 'loadMore'),
    fc.nat(99),
  );

  return assertProperty(
    fc.asyncProperty(fc.array(operation, {maxLength: 20}), async operations => {
      const {server, list, saveItem} = await startList();

      for (const [step, [type, value]] of operations.entries()) {
        const id = `item-${value % 8}`;
        const runOperation = {
          insert: () => saveItem(`inserted-${step}`, value),
          remove: () => server.deleteDocument('menuItems', id),
          moveToTop: () => saveItem(id, -1 - step),
          loadMore: list.loadMore,
        }[type];
        runOperation();
        await flushPromises();

        const {items} = list.getState();
        expect(items).toEqual(server.getDocuments(SPEC).slice(0, items.length));
      }

      await loadAllPages(list);
      expect(list.getState().items).toEqual(server.getDocuments(SPEC));
    }),
    100,
  );
});
