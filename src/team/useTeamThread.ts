import { z } from 'zod';
import {
  buildEmptyThread,
  getThreadPath,
  teamThreadSchema,
  type Recipient,
  type TeamThread,
} from '@/domain/team/thread';
import { createPersistedStore } from '@/session/scopedStore';
import { getSession } from '@/session/sessionStore';
import { useLiveDocument, type LiveDocument } from '@/sync/useLiveDocument';

const MAX_PREPARED_THREAD_COUNT = 10;

/** A thread's id is a hash, so this store names the members of a thread that the server does not have yet. */
const usePreparedThreads = createPersistedStore('preparedThreads', z.object({ threads: z.array(teamThreadSchema) }), {
  threads: [],
});

/** Returns the id under which `useTeamThread` finds the user's thread with `recipient`, even before its first message. */
export function prepareThread(recipient: Recipient): string {
  const thread = buildEmptyThread(getSession().access.userId, recipient);
  usePreparedThreads.setState(({ threads }) => ({
    threads: [thread, ...threads.filter(({ id }) => id !== thread.id)].slice(0, MAX_PREPARED_THREAD_COUNT),
  }));
  return thread.id;
}

export interface LiveThread extends LiveDocument<TeamThread> {
  /** False until the server has the thread. The rules refuse to read or write its messages before then. */
  isStored: boolean;
}

export function useTeamThread(threadId: string): LiveThread {
  const stored = useLiveDocument(getThreadPath(threadId), teamThreadSchema);
  const prepared = usePreparedThreads(({ threads }) => threads.find(({ id }) => id === threadId) ?? null);
  const fallback = stored.status === 'failed' ? null : prepared;
  return { ...stored, item: stored.item ?? fallback, isStored: stored.item !== null };
}
