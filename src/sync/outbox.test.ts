import { randomBytes } from 'node:crypto';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { beforeEach, expect, test } from 'vitest';
import { z } from 'zod';
import { AppError } from '@/domain/errors';
import { registerServices } from '@/services/services';
import { openUserStorage, readUserEntry, writeUserEntry } from '@/session/userStorage';
import { createOutbox } from './outbox';

beforeEach(async () => {
  registerServices({
    getRandomBytes: randomBytes,
    storage: { readEntries: async () => [], writeEntry: async () => {} },
  });
  await openUserStorage('uid');
});

/** A second call in one test reads what the first outbox stored, as a restart does. */
function startOutbox() {
  const attempts = [];
  const outbox = createOutbox({
    name: 'outbox',
    contentSchema: z.string(),
    deliverEntry: (entry, signal) =>
      new Promise((resolve, reject) => attempts.push({ entry, signal, resolve, reject })),
  });
  return {
    ...outbox,
    attempts,
    listAttemptedContents: () => attempts.map(({ entry }) => entry.content),
    listDeliveries: () => outbox.listEntries('a').map(({ content, delivery }) => `${content}: ${delivery}`),
    async acknowledgeAttempt() {
      attempts.at(-1).resolve();
      await flushPromises();
    },
    async failAttempt(code = 'unavailable') {
      attempts.at(-1).reject(new AppError(code, 'The attempt failed'));
      await flushPromises();
    },
  };
}

test('a message is sending at once and sent when acknowledged', async () => {
  const outbox = startOutbox();
  outbox.enqueueEntry('a', 'one');
  expect(outbox.listDeliveries()).toEqual(['one: sending']);
  await outbox.acknowledgeAttempt();
  expect(outbox.listDeliveries()).toEqual(['one: sent']);
});

test('a message waits for the previous one of its own thread only', async () => {
  const outbox = startOutbox();
  outbox.enqueueEntry('a', 'one');
  outbox.enqueueEntry('a', 'two');
  outbox.enqueueEntry('b', 'other');
  expect(outbox.listAttemptedContents()).toEqual(['one', 'other']);
});

test('messages queued behind a failure fail with it', async () => {
  const outbox = startOutbox();
  outbox.enqueueEntry('a', 'one');
  outbox.enqueueEntry('a', 'two');
  await outbox.failAttempt();
  expect(outbox.listDeliveries()).toEqual(['one: failed', 'two: failed']);
});

test('a retry delivers failed messages in their original order, under their original ids', async () => {
  const outbox = startOutbox();
  outbox.enqueueEntry('a', 'one');
  outbox.enqueueEntry('a', 'two');
  await outbox.failAttempt();
  outbox.retryFailedEntries('a');
  await outbox.acknowledgeAttempt();
  expect(outbox.listAttemptedContents()).toEqual(['one', 'one', 'two']);
  expect(outbox.attempts[1].entry).toMatchObject({ id: outbox.attempts[0].entry.id, isRetry: true });
});

test('a refused message keeps its text and the error code', async () => {
  const outbox = startOutbox();
  outbox.enqueueEntry('a', 'one');
  await outbox.failAttempt('forbidden');
  expect(outbox.listEntries('a')).toMatchObject([{ content: 'one', errorCode: 'forbidden' }]);
});

test('a restart fails unacknowledged messages and drops acknowledged ones', async () => {
  const outbox = startOutbox();
  outbox.enqueueEntry('a', 'one');
  outbox.enqueueEntry('a', 'two');
  await outbox.acknowledgeAttempt();
  expect(startOutbox().listDeliveries()).toEqual(['two: failed']);
});

test('only unacknowledged messages count as unsent', async () => {
  const outbox = startOutbox();
  outbox.enqueueEntry('a', 'one');
  outbox.enqueueEntry('a', 'two');
  await outbox.acknowledgeAttempt();
  expect(outbox.countUnsentEntries()).toBe(1);
});

test('a corrupt stored entry does not lose the others', async () => {
  startOutbox().enqueueEntry('a', 'one');
  const { entries } = JSON.parse(readUserEntry('outbox'));
  await writeUserEntry('outbox', JSON.stringify({ entries: [{ id: 7 }, ...entries] }));
  expect(startOutbox().listDeliveries()).toEqual(['one: failed']);
});

test('discarding the message in flight aborts it and delivers the next', async () => {
  const outbox = startOutbox();
  outbox.enqueueEntry('a', 'one');
  outbox.enqueueEntry('a', 'two');
  outbox.discardEntry(outbox.attempts[0].entry.id);
  expect(outbox.attempts[0].signal.aborted).toBe(true);
  await outbox.failAttempt();
  expect(outbox.listAttemptedContents()).toEqual(['one', 'two']);
});
