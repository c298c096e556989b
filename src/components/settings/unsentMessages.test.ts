import { mapValues } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { startQueueSession } from '@test/doubles/queueSession';
import storedEntries from '@test/fixtures/storage-1.0.0.json';
import { countUnsentMessages } from './unsentMessages';

vi.useFakeTimers();

test('after a restart, a chat message, a file and a team message count before any thread is opened', async () => {
  await startQueueSession(mapValues(storedEntries, (value) => JSON.stringify(value)));
  expect(countUnsentMessages()).toBe(3);
});
