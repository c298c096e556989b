import { debounce, omit } from 'es-toolkit';
import { createChatUploadAction, sendChatFileAction } from '@/domain/chats/actions';
import { AppError } from '@/domain/errors';
import { assertFileAllowed, SIGNATURE_BYTE_COUNT } from '@/domain/files/fileRules';
import { pickedFileSchema, type PickedFile, type UploadRequest } from '@/services/files';
import { getServices } from '@/services/services';
import { createScopedStore } from '@/session/scopedStore';
import { callAction } from '@/sync/callAction';
import { createOutbox, type OutboxEntry } from '@/sync/outbox';

/** An upload has no overall time limit. It fails when it makes no progress for this long. */
const UPLOAD_IDLE_TIMEOUT_MS = 30_000;
/** The server copies and inspects the file before it replies. */
const COMMIT_TIMEOUT_MS = 60_000;

const useProgressStore = createScopedStore<Record<string, number>>(() => ({}));

/** Returns the uploaded percentage of a pending file message. At 100 it can no longer be cancelled. */
export function useUploadPercent(messageId: string): number {
  return useProgressStore((percents) => percents[messageId] ?? 0);
}

/** Rejects with a `FileRefusal` as the reason when the file may not be sent, and with `not_found` when it is gone. */
export async function validateFile(file: PickedFile): Promise<void> {
  const leadingBytes = await getServices()
    .files.readLeadingBytes(file, SIGNATURE_BYTE_COUNT)
    .catch(() => {
      throw new AppError('not_found', 'The picked file cannot be read');
    });
  assertFileAllowed({ fileName: file.name, bytes: file.byteCount, leadingBytes });
}

async function transferFile(file: PickedFile, request: UploadRequest): Promise<void> {
  const controller = new AbortController();
  const restartIdleTimer = debounce(() => controller.abort(), UPLOAD_IDLE_TIMEOUT_MS);
  request.signal.addEventListener('abort', () => controller.abort());
  restartIdleTimer();

  function handleProgress(fraction: number): void {
    restartIdleTimer();
    request.onProgress(fraction);
  }

  const status = await getServices()
    .files.uploadFile(file, { ...request, signal: controller.signal, onProgress: handleProgress })
    .catch(() => null)
    .finally(restartIdleTimer.cancel);
  if (status === null || status >= 300) throw new AppError('unavailable', `The upload ended with status ${status}`);
}

async function deliverFile({ id, threadId, content: file }: OutboxEntry<PickedFile>, signal: AbortSignal) {
  const message = { chatId: threadId, messageId: id, fileName: file.name };
  const setPercent = (percent: number) => useProgressStore.setState({ [id]: percent });
  try {
    await validateFile(file);
    const upload = { ...message, contentType: file.contentType, bytes: file.byteCount };
    const { uploadUrl: url, headers } = await callAction(createChatUploadAction, upload);
    if (signal.aborted) return;
    await transferFile(file, { url, headers, signal, onProgress: (fraction) => setPercent(Math.floor(fraction * 99)) });
    if (signal.aborted) return;
    setPercent(100);
    await callAction(sendChatFileAction, message, COMMIT_TIMEOUT_MS);
  } finally {
    useProgressStore.setState((percents) => omit(percents, [id]), true);
  }
}

/** Outgoing files. They have their own outbox so that a slow upload does not hold back texts. */
export const fileOutbox = createOutbox({
  name: 'chatFileOutbox',
  contentSchema: pickedFileSchema,
  deliverEntry: deliverFile,
});
