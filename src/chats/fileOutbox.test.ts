import { randomBytes, randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { registerServices } from '@/services/services';
import { fileOutbox } from './fileOutbox';

const FILE = { uri: 'file:///a.pdf', name: 'a.pdf', contentType: 'application/pdf', byteCount: 9 };

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

/** Sends a file and resolves once its bytes are in transfer. */
async function startUpload({ readLeadingBytes = async () => new Uint8Array(9) } = {}) {
  const chatId = randomUUID();
  const upload = { actionNames: [], getEntry: () => fileOutbox.listEntries(chatId)[0] };
  registerServices({
    getRandomBytes: randomBytes,
    backend: {
      async callFunction(_callable, { action }) {
        upload.actionNames.push(action);
        return action === 'createChatUpload' ? { uploadUrl: 'https://files.example/a', headers: {} } : null;
      },
    },
    files: {
      readLeadingBytes,
      uploadFile: (_file, { signal, onProgress }) =>
        new Promise((resolve, reject) => {
          Object.assign(upload, { finishTransfer: resolve, reportProgress: onProgress });
          signal.addEventListener('abort', reject);
        }),
    },
  });
  fileOutbox.enqueueEntry(chatId, FILE);
  await vi.advanceTimersByTimeAsync(0);
  return upload;
}

test('an upload without progress fails after the idle timeout', async () => {
  const upload = await startUpload();
  await vi.advanceTimersByTimeAsync(30_000);
  expect(upload.getEntry()).toMatchObject({ delivery: 'failed', errorCode: 'unavailable' });
});

test('a slow upload that keeps progressing is sent', async () => {
  const upload = await startUpload();
  for (const fraction of [0.3, 0.6, 0.9]) {
    await vi.advanceTimersByTimeAsync(25_000);
    upload.reportProgress(fraction);
  }
  upload.finishTransfer(200);
  await vi.advanceTimersByTimeAsync(0);
  expect(upload.getEntry().delivery).toBe('sent');
});

test('an upload that the store refuses writes no message', async () => {
  const upload = await startUpload();
  upload.finishTransfer(403);
  await vi.advanceTimersByTimeAsync(0);
  expect(upload.getEntry().delivery).toBe('failed');
  expect(upload.actionNames).not.toContain('sendChatFile');
});

test('an upload that is cancelled as it completes writes no message', async () => {
  const upload = await startUpload();
  upload.finishTransfer(200);
  fileOutbox.discardEntry(upload.getEntry().id);
  await vi.advanceTimersByTimeAsync(0);
  expect(upload.actionNames).not.toContain('sendChatFile');
});

test('a file that the system has deleted fails as not found', async () => {
  const upload = await startUpload({ readLeadingBytes: () => Promise.reject(new Error('ENOENT')) });
  expect(upload.getEntry()).toMatchObject({ delivery: 'failed', errorCode: 'not_found' });
});
