import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { startQueueSession } from '@test/doubles/queueSession';
import { discardEdit, enqueueEdit, resendEdit, useEditQueueStore } from './editQueue';
import { writeMirror } from './mirror';

vi.useFakeTimers();

const RECORD_IDS = ['a', 'b'];
const getServerPath = (id: string) => `companies/acme/records/${id}`;
const getQueuedEdits = () => useEditQueueStore.getState().edits;

function enqueueUpdate(id: string, baseValue: unknown, value: unknown) {
  return enqueueEdit({ kind: 'update', path: `records/${id}`, base: { value: baseValue }, changes: { value } });
}

async function startWithRecords() {
  const session = await startQueueSession();
  for (const id of RECORD_IDS) session.database.documents.set(getServerPath(id), { value: 0 });
  return session;
}

async function startWithConflict() {
  const session = await startWithRecords();
  await enqueueUpdate('a', 0, 'mine');
  session.database.documents.set(getServerPath('a'), { value: 'theirs' });
  await session.setReachable(true);
  return session;
}

test('random edits, disconnections, lost acknowledgements and restarts lose and double nothing', async () => {
  const stepArbitrary = fc.record({
    type: fc.constantFrom(
      'update',
      'update',
      'create',
      'connect',
      'disconnect',
      'loseAcknowledgement',
      'restart',
      'wait',
    ),
    id: fc.constantFrom(...RECORD_IDS),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 40, size: 'max' }), async (steps) => {
      const { database, restartApp, setReachable } = await startWithRecords();
      const localValues = { a: 0, b: 0 };
      const expectedValues = [];

      for (const [index, { type, id }] of steps.entries()) {
        const value = index + 1;
        if (type === 'update') await enqueueUpdate(id, localValues[id], (localValues[id] = value));
        if (type === 'create')
          await enqueueEdit({ kind: 'create', path: `records/${id}/notes/${value}`, changes: { value } });
        if (type === 'update' || type === 'create') expectedValues.push(value);
        if (type === 'connect' || type === 'disconnect') await setReachable(type === 'connect');
        if (type === 'loseAcknowledgement') database.lostAcknowledgementCount += 1;
        if (type === 'restart') await restartApp();
        await vi.advanceTimersByTimeAsync(type === 'wait' ? 5000 : 0);
      }
      database.lostAcknowledgementCount = 0;
      await setReachable(true);

      expect(database.commits.map(({ fields }) => fields.value)).toEqual(expectedValues);
      expect(getQueuedEdits()).toEqual([]);
    }),
  );
});

test('an edit over a value that changed on the server overwrites nothing and keeps both values', async () => {
  const { database } = await startWithConflict();
  expect(database.commits).toEqual([]);
  expect(getQueuedEdits()).toMatchObject([
    { changes: { value: 'mine' }, conflict: { reason: 'changed', serverValues: { value: 'theirs' } } },
  ]);
});

test('a conflict survives a restart', async () => {
  const { restartApp } = await startWithConflict();
  await restartApp();
  expect(getQueuedEdits()).toMatchObject([{ conflict: { reason: 'changed' } }]);
});

test('a conflict holds back later edits of its own document only', async () => {
  const { database } = await startWithConflict();
  await enqueueUpdate('a', 'mine', 'later');
  await enqueueUpdate('b', 0, 'unrelated');
  await vi.advanceTimersByTimeAsync(0);
  expect(database.commits).toMatchObject([{ fields: { value: 'unrelated' } }]);
});

test.each([
  ['Keep mine', resendEdit, 'mine'],
  ['Discard', discardEdit, 'theirs'],
])('%s resolves a conflict', async (_, resolveConflict, expectedValue) => {
  const { database } = await startWithConflict();
  await resolveConflict(getQueuedEdits()[0]);
  await vi.advanceTimersByTimeAsync(0);
  expect(database.documents.get(getServerPath('a')).value).toBe(expectedValue);
  expect(getQueuedEdits()).toEqual([]);
});

test('an edit whose acknowledgement was lost is not a conflict with a later write by someone else', async () => {
  const { database, setReachable } = await startWithRecords();
  await enqueueUpdate('a', 0, 'mine');
  database.lostAcknowledgementCount = 1;
  await setReachable(true);

  database.documents.get(getServerPath('a')).value = 'theirs';
  await setReachable(true);

  expect(getQueuedEdits()).toEqual([]);
  expect(database.documents.get(getServerPath('a')).value).toBe('theirs');
});

test('an edit that the rules refuse stays as a conflict', async () => {
  const { database, setReachable } = await startWithRecords();
  database.deniedPaths.add(getServerPath('a'));
  await enqueueUpdate('a', 0, 'mine');
  await setReachable(true);
  expect(getQueuedEdits()).toMatchObject([{ conflict: { reason: 'denied' } }]);
});

test('full storage gives up cached lists to store an edit', async () => {
  const { storage, restartApp } = await startWithRecords();
  writeMirror('records?', ['x'.repeat(900)]);
  storage.capacity = 1000;

  await enqueueUpdate('a', 0, 'mine');
  await restartApp();

  expect(getQueuedEdits()).toHaveLength(1);
});

test('an edit that cannot be stored is refused, not queued', async () => {
  const { storage } = await startWithRecords();
  storage.capacity = 0;
  await expect(enqueueUpdate('a', 0, 'mine')).rejects.toMatchObject({ reason: 'storage_full' });
  expect(getQueuedEdits()).toEqual([]);
});
