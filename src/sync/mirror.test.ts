import { range, sumBy } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { startQueueSession } from '@test/doubles/queueSession';
import { findCachedItem } from './cachedItems';
import { clearMirror, readMirror, writeMirror } from './mirror';

vi.useFakeTimers();

test('the mirror evicts its oldest entries to stay under its size limit', async () => {
  const { storage } = await startQueueSession();
  for (const index of range(40)) writeMirror(`list-${index}`, ['x'.repeat(100_000)]);

  expect(sumBy([...storage.entries.values()], (value) => value.length)).toBeLessThan(1_600_000);
  expect(readMirror('list-0', z.string())).toBeNull();
  expect(readMirror('list-39', z.string())).toHaveLength(1);
});

test('an oversized list keeps its leading items', async () => {
  await startQueueSession();
  writeMirror(
    'list',
    range(8).map((index) => String(index).repeat(100_000)),
  );
  expect(readMirror('list', z.string()).map((item) => item[0])).toEqual(['0', '1']);
});

test('one malformed item does not blank a mirrored list', async () => {
  await startQueueSession();
  writeMirror('list', ['first', 2, 'third']);
  expect(readMirror('list', z.string())).toEqual(['first', 'third']);
});

test('after a restart, a document is read from the entry that was saved last', async () => {
  const { restartApp } = await startQueueSession();
  writeMirror('chats?open', [{ id: 'oliver', status: 'waiting' }]);
  writeMirror('chats?waiting', [{ id: 'oliver', status: 'waiting' }]);
  vi.advanceTimersByTime(1000);
  writeMirror('chats?open', [{ id: 'oliver', status: 'mine' }]);

  await restartApp();

  expect(findCachedItem('chats', 'oliver', z.looseObject({}))).toMatchObject({ status: 'mine' });
});

test('clearing the mirror leaves none of its entries in storage', async () => {
  const { storage } = await startQueueSession();
  writeMirror('list', ['first']);
  await clearMirror();
  expect([...storage.entries.keys()].filter((key) => key.includes('mirror'))).toEqual([]);
});
