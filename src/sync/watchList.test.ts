import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { startQueueSession } from '@test/doubles/queueSession';
import { watchList } from './watchList';

vi.useFakeTimers();

const QUERY = {
  path: 'records',
  filters: [],
  orderBy: [],
  pageSize: 2,
  schema: z.object({ id: z.string(), name: z.string() }),
};

const createDocuments = (...ids: string[]) => ids.map((id) => ({ id, fields: { name: id }, cursor: id }));

async function startWatching() {
  const { database } = await startQueueSession();
  const listeners = [];
  database.watchQuery = (_query, range, listener) => {
    const entry = { range, ...listener };
    listeners.push(entry);
    return () => listeners.splice(listeners.indexOf(entry), 1);
  };
  const results = [];
  const subscription = watchList(QUERY, ({ items, hasMore }) =>
    results.push({ ids: items.map(({ id }) => id), hasMore }),
  );
  return { listeners, results, subscription };
}

test('an empty result from the cache of an offline SDK is ignored', async () => {
  const { listeners, results } = await startWatching();
  listeners[0].onSnapshot([], true);
  expect(results).toEqual([]);
});

test('a malformed document is left out and the rest are kept', async () => {
  const { listeners, results } = await startWatching();
  listeners[0].onSnapshot([{ id: 'bad', fields: { name: 1 } }, ...createDocuments('a')], false);
  expect(results).toEqual([{ ids: ['a'], hasMore: true }]);
});

test('loading more ends the first page at the cursor where the second starts, once', async () => {
  const { listeners, subscription } = await startWatching();
  listeners[0].onSnapshot(createDocuments('a', 'b'), false);

  subscription.loadMore();
  subscription.loadMore();

  expect(listeners.map(({ range }) => range)).toEqual([{ endAt: 'b' }, { startAfter: 'b', limit: 4 }]);
});

test('a document that moves between pages is listed once', async () => {
  const { listeners, results, subscription } = await startWatching();
  listeners[0].onSnapshot(createDocuments('a', 'b'), false);
  subscription.loadMore();
  listeners[1].onSnapshot(createDocuments('c', 'd'), false);

  listeners[0].onSnapshot(createDocuments('d', 'a', 'b'), false);

  expect(results.at(-1)).toEqual({ ids: ['d', 'a', 'b', 'c'], hasMore: false });
});
