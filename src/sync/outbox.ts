import { debounce } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { z } from 'zod';
import { errorCodeSchema, getErrorCode, type ErrorCode } from '@/domain/errors';
import type { Entity } from '@/domain/query';
import { getNow } from '@/lib/clock';
import { reportUnexpectedError } from '@/services/errorReporting';
import { createId } from '@/services/ids';
import { createPersistedStore } from '@/session/scopedStore';

/** A write is acknowledged before listeners see it. A sent entry stays until its thread shows it, or this long. */
const SENT_ENTRY_RETENTION_MS = 30_000;

const deliverySchema = z.enum(['sending', 'sent', 'failed']);
export type Delivery = z.infer<typeof deliverySchema>;

export interface OutboxEntry<Content> {
  /** Becomes the id of the message's document, so that a second delivery cannot create a second message. */
  id: string;
  threadId: string;
  content: Content;
  queuedAt: number;
  delivery: Delivery;
  /** Why the last attempt failed. Null when a restart interrupted it. */
  errorCode: ErrorCode | null;
  /** True when an earlier attempt may have reached the server. */
  isRetry: boolean;
}

interface OutboxOptions<Content> {
  /** The name of the entry in the user's storage. */
  name: string;
  contentSchema: z.ZodType<Content>;
  /** Must be idempotent. `signal` aborts when the entry is discarded. */
  deliverEntry(entry: OutboxEntry<Content>, signal: AbortSignal): Promise<void>;
}

/** After a restart, every message that the server did not acknowledge is failed: a stale reply is never sent unasked. */
function createStoredStateSchema<Content>(contentSchema: z.ZodType<Content>) {
  const entrySchema = z.object({
    id: z.string(),
    threadId: z.string(),
    content: contentSchema,
    queuedAt: z.number(),
    delivery: deliverySchema,
    errorCode: errorCodeSchema.nullable(),
  });
  function restoreEntry(storedEntry: unknown): OutboxEntry<Content>[] {
    const entry = entrySchema.safeParse(storedEntry).data;
    return entry && entry.delivery !== 'sent' ? [{ ...entry, delivery: 'failed', isRetry: true }] : [];
  }
  return z.object({ entries: z.array(z.unknown()).transform((entries) => entries.flatMap(restoreEntry)) });
}

/** Creates a persisted queue of outgoing messages. Each thread's messages are delivered one at a time, in order. */
export function createOutbox<Content>({ name, contentSchema, deliverEntry }: OutboxOptions<Content>) {
  type Entry = OutboxEntry<Content>;
  const useStore = createPersistedStore(name, createStoredStateSchema(contentSchema), { entries: [] });
  const attemptsByThreadId = new Map<string, { entryId: string; controller: AbortController }>();

  function listEntries(threadId: string): Entry[] {
    return useStore.getState().entries.filter((entry) => entry.threadId === threadId);
  }

  function countUnsentEntries(): number {
    return useStore.getState().entries.filter(({ delivery }) => delivery !== 'sent').length;
  }

  function updateEntries(isMatch: (entry: Entry) => boolean, changes: Partial<Entry>): void {
    useStore.setState(({ entries }) => ({
      entries: entries.map((entry) => (isMatch(entry) ? { ...entry, ...changes } : entry)),
    }));
  }

  function discardEntry(entryId: string): void {
    useStore.setState(({ entries }) => ({ entries: entries.filter(({ id }) => id !== entryId) }));
    for (const attempt of attemptsByThreadId.values()) if (attempt.entryId === entryId) attempt.controller.abort();
  }

  async function deliverNextEntry(threadId: string): Promise<void> {
    const isQueued = (entry: Entry) => entry.threadId === threadId && entry.delivery === 'sending';
    const entry = useStore.getState().entries.find(isQueued);
    if (!entry || attemptsByThreadId.has(threadId)) return;

    const controller = new AbortController();
    attemptsByThreadId.set(threadId, { entryId: entry.id, controller });
    try {
      await deliverEntry(entry, controller.signal);
      updateEntries(({ id }) => id === entry.id, { delivery: 'sent' });
      setTimeout(() => discardEntry(entry.id), SENT_ENTRY_RETENTION_MS);
    } catch (error) {
      if (!controller.signal.aborted) {
        reportUnexpectedError(error);
        // The entries behind this one fail with it, so that none of them overtakes it.
        updateEntries(isQueued, { delivery: 'failed', errorCode: getErrorCode(error), isRetry: true });
      }
    }
    attemptsByThreadId.delete(threadId);
    await deliverNextEntry(threadId);
  }

  function enqueueEntry(threadId: string, content: Content): void {
    const entry: Entry = {
      id: createId(),
      threadId,
      content,
      queuedAt: getNow(),
      delivery: 'sending',
      errorCode: null,
      isRetry: false,
    };
    useStore.setState(({ entries }) => ({ entries: [...entries, entry] }));
    void deliverNextEntry(threadId);
  }

  function retryFailedEntries(threadId: string): void {
    updateEntries((entry) => isFailedInThread(entry, threadId), { delivery: 'sending' });
    void deliverNextEntry(threadId);
  }

  function discardFailedEntries(threadId: string): void {
    for (const entry of listEntries(threadId)) if (entry.delivery === 'failed') discardEntry(entry.id);
  }

  /** Follows the store one task later, so that a new entry's request is sent before its row is rendered. */
  function useDeferredEntries(): Entry[] {
    const [entries, setEntries] = useState(useStore.getState().entries);
    useEffect(() => {
      const scheduleUpdate = debounce(() => setEntries(useStore.getState().entries), 0);
      scheduleUpdate();
      return useStore.subscribe(scheduleUpdate);
    }, []);
    return entries;
  }

  /** Returns the thread's entries that are not among `serverMessages`, oldest first, and discards those that are. */
  function usePendingEntries(threadId: string, serverMessages: readonly Entity[]): Entry[] {
    useEffect(() => {
      for (const entry of listEntries(threadId)) if (includesId(serverMessages, entry.id)) discardEntry(entry.id);
    }, [threadId, serverMessages]);
    const entries = useDeferredEntries();
    return useMemo(
      () => entries.filter((entry) => entry.threadId === threadId && !includesId(serverMessages, entry.id)),
      [entries, threadId, serverMessages],
    );
  }

  function useHasFailedEntries(threadId: string): boolean {
    return useStore(({ entries }) => entries.some((entry) => isFailedInThread(entry, threadId)));
  }

  return {
    enqueueEntry,
    retryFailedEntries,
    discardEntry,
    discardFailedEntries,
    listEntries,
    countUnsentEntries,
    usePendingEntries,
    useHasFailedEntries,
  };
}

function isFailedInThread(entry: OutboxEntry<unknown>, threadId: string): boolean {
  return entry.threadId === threadId && entry.delivery === 'failed';
}

function includesId(entities: readonly Entity[], id: string): boolean {
  return entities.some((entity) => entity.id === id);
}
