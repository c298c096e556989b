import { pick } from 'es-toolkit';
import { z } from 'zod';
import { AppError, getErrorCode, STORAGE_FULL_REASON } from '@/domain/errors';
import { getNow } from '@/lib/clock';
import { parseStoredJson } from '@/lib/json';
import type { DocumentFields, Unsubscribe } from '@/services/backend';
import { reportUnexpectedError } from '@/services/errorReporting';
import { createId } from '@/services/ids';
import { createScopedStore } from '@/session/scopedStore';
import { writePriorityEntry } from '@/session/storageRecovery';
import { readUserEntry } from '@/session/userStorage';
import { runTransaction } from './companyDatabase';
import { isServerReachable, watchReconnect } from './connectivity';
import {
  createConflict,
  findNextEdit,
  planReplay,
  queuedEditSchema,
  type EditConflict,
  type QueuedEdit,
} from './queuedEdit';

const QUEUE_ENTRY = 'queue';
const RETRY_DELAY_MS = 2_000;
/** A transaction resolves before listeners see its write. The edit stays on screen this long to bridge the gap. */
const SENT_EDIT_RETENTION_MS = 3_000;

function readStoredEdits(): QueuedEdit[] {
  const entries = parseStoredJson(readUserEntry(QUEUE_ENTRY), z.array(z.unknown())) ?? [];
  return entries.flatMap((entry) => queuedEditSchema.safeParse(entry).data ?? []);
}

export const useEditQueueStore = createScopedStore<{ edits: QueuedEdit[]; sentEdits: QueuedEdit[] }>(() => ({
  edits: readStoredEdits(),
  sentEdits: [],
}));

/** Wakes the running session's replay loop. */
let requestReplay: (() => void) | null = null;

function updateEdits(update: (edits: QueuedEdit[]) => QueuedEdit[]): Promise<void> {
  useEditQueueStore.setState(({ edits }) => ({ edits: update(edits) }));
  return writePriorityEntry(QUEUE_ENTRY, JSON.stringify(useEditQueueStore.getState().edits));
}

function removeEdit(editId: string): Promise<void> {
  return updateEdits((edits) => edits.filter((edit) => edit.id !== editId));
}

function replaceEdit(replacement: QueuedEdit): Promise<void> {
  return updateEdits((edits) => edits.map((edit) => (edit.id === replacement.id ? replacement : edit)));
}

export type NewEdit = Pick<QueuedEdit, 'kind' | 'path' | 'changes'> &
  Partial<Pick<QueuedEdit, 'subjectPath' | 'base' | 'derived'>>;

/** Shows the edit at once and resolves when it is stored on the device. It is sent, once, when the server is reachable. */
export async function enqueueEdit(newEdit: NewEdit): Promise<void> {
  const edit = {
    subjectPath: newEdit.path,
    base: {},
    derived: {},
    ...newEdit,
    id: createId(),
    queuedAt: getNow(),
    conflict: null,
  };
  try {
    await updateEdits((edits) => [...edits, edit]);
  } catch {
    useEditQueueStore.setState(({ edits }) => ({ edits: edits.filter(({ id }) => id !== edit.id) }));
    throw new AppError('too_large', `The edit of ${edit.path} could not be stored`, STORAGE_FULL_REASON);
  }
  requestReplay?.();
}

/** Resolves a conflict with "Keep mine": sends the edit again over the server's values that the user has now seen. */
export async function resendEdit(edit: QueuedEdit): Promise<void> {
  const seenValues = pick(edit.conflict?.serverValues ?? {}, Object.keys(edit.base));
  await replaceEdit({ ...edit, base: { ...edit.base, ...seenValues }, conflict: null });
  requestReplay?.();
}

export async function discardEdit(edit: QueuedEdit): Promise<void> {
  await removeEdit(edit.id);
  requestReplay?.();
}

/** Runs one transaction. Returns the conflict, or null when the server now holds the edit. Rejects on a transient failure. */
async function attemptEdit(edit: QueuedEdit): Promise<EditConflict | null> {
  let serverFields: DocumentFields | null = null;
  try {
    // One attempt: the queue does the retrying, so that each retry first checks whether the edit was already applied.
    return await runTransaction(async (transaction) => {
      serverFields = (await transaction.getDocument(edit.path))?.fields ?? null;
      const plan = planReplay(edit, serverFields);
      if (plan.result === 'apply' && edit.kind === 'create') transaction.setDocument(edit.path, plan.fields);
      if (plan.result === 'apply' && edit.kind === 'update') transaction.updateDocument(edit.path, plan.fields);
      return plan.result === 'conflict' ? plan.conflict : null;
    }, 1);
  } catch (error) {
    if (['forbidden', 'invalid_argument'].includes(getErrorCode(error)))
      return createConflict('denied', edit, serverFields);
    throw error;
  }
}

async function sendEdit(edit: QueuedEdit): Promise<EditConflict | null> {
  const conflict = await attemptEdit(edit);
  // The rules also refuse a commit that lost a race, so a denial is confirmed against a fresh read.
  return conflict?.reason === 'denied' ? attemptEdit(edit) : conflict;
}

function markEditSent(edit: QueuedEdit): Promise<void> {
  useEditQueueStore.setState(({ sentEdits }) => ({ sentEdits: [...sentEdits, edit] }));
  setTimeout(() => {
    useEditQueueStore.setState(({ sentEdits }) => ({ sentEdits: sentEdits.filter(({ id }) => id !== edit.id) }));
  }, SENT_EDIT_RETENTION_MS);
  return removeEdit(edit.id);
}

/** Sends the queued edits in order whenever the server is reachable. */
export function startQueueReplay(): Unsubscribe {
  let isStopped = false;
  let isReplaying = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function replayNextEdit(): Promise<void> {
    const edit = findNextEdit(useEditQueueStore.getState().edits);
    if (!edit || isStopped || isReplaying || !isServerReachable()) return;
    clearTimeout(retryTimer);
    isReplaying = true;
    try {
      const conflict = await sendEdit(edit);
      if (isStopped) return;
      await (conflict ? replaceEdit({ ...edit, conflict }) : markEditSent(edit));
    } catch (error) {
      reportUnexpectedError(error);
      retryTimer = setTimeout(replayNextEdit, RETRY_DELAY_MS);
      return;
    } finally {
      isReplaying = false;
    }
    await replayNextEdit();
  }

  requestReplay = () => void replayNextEdit();
  const stopWatching = watchReconnect(requestReplay);
  return () => {
    isStopped = true;
    requestReplay = null;
    clearTimeout(retryTimer);
    stopWatching();
  };
}
