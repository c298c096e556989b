import { beforeEach, expect, test, vi } from 'vitest';
import { hideToast, useToastStore } from '@/lib/toast';
import { getDraft, setDraft } from '@/sync/drafts';
import { writeMirror } from '@/sync/mirror';
import { startQueueSession } from '@test/doubles/queueSession';
import { removeCorruptEntries } from './storageRecovery';
import { openUserStorage, wipeUserStorage } from './userStorage';

vi.useFakeTimers();
beforeEach(hideToast);

const PREFIX = 'ahize/users/uid/v1/';

async function typeDraft(text: string) {
  setDraft('chats/a', text);
  await vi.advanceTimersByTimeAsync(0);
}

test('full storage evicts cached lists to store a draft', async () => {
  const { storage, restartApp } = await startQueueSession();
  writeMirror('records?', ['x'.repeat(900)]);
  storage.capacity = 1000;

  await typeDraft('y'.repeat(200));
  await restartApp();

  expect(getDraft('chats/a')).toHaveLength(200);
});

test('a draft that cannot be stored warns at the first keystroke only', async () => {
  const { storage } = await startQueueSession();
  storage.capacity = 0;
  await typeDraft('H');
  expect(useToastStore.getState().toast.message).toContain('storage is full');

  hideToast();
  await typeDraft('Hi');

  expect(useToastStore.getState().toast).toBeNull();
});

test('a corrupt entry is removed and counted, unless it is a cached list', async () => {
  const { storage } = await startQueueSession({ [`${PREFIX}queue`]: '[{"id', [`${PREFIX}mirror/leads?`]: '[{"id' });
  expect(removeCorruptEntries()).toBe(1);
  expect(storage.entries.has(`${PREFIX}queue`)).toBe(false);
});

test('storage that cannot be read still opens', async () => {
  const { storage } = await startQueueSession();
  storage.readEntries = () => Promise.reject(new Error('The database is malformed'));
  expect(await openUserStorage('uid')).toEqual({ isReadable: false });
});

test('a wipe that keeps one user’s entries deletes every other user’s', async () => {
  const { storage } = await startQueueSession({ [`${PREFIX}drafts`]: '{}', 'ahize/users/uid2/v1/drafts': '{}' });
  await wipeUserStorage('uid');
  expect([...storage.entries.keys()]).toEqual([`${PREFIX}drafts`]);
});
