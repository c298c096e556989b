import { maxBy } from 'es-toolkit';
import { useMemo } from 'react';
import { queryDirectThreads, queryLatestDirectThread } from '@/domain/team/queries';
import { buildEmptyThread, teamThreadSchema, type TeamThread } from '@/domain/team/thread';
import { useAccess } from '@/session/sessionStore';
import { combineLoadStates } from '@/sync/combineLoadStates';
import { useLiveDocuments } from '@/sync/useLiveDocuments';
import { useLiveList, type LiveList } from '@/sync/useLiveList';

/** Returns a thread for each of the user's departments, also for those in which nobody has written. */
function useDepartmentThreads() {
  const { userId, departmentIds } = useAccess();
  const emptyThreads = useMemo(
    () => departmentIds.map((id) => buildEmptyThread(userId, { kind: 'department', id })),
    [userId, departmentIds],
  );
  const threadIds = emptyThreads.map(({ id }) => id);
  const stored = useLiveDocuments('threads', threadIds, teamThreadSchema);
  const items = useMemo(
    () => emptyThreads.map((emptyThread) => stored.items.find(({ id }) => id === emptyThread.id) ?? emptyThread),
    [emptyThreads, stored.items],
  );
  return { ...stored, items };
}

/** Lists the user's department threads, then their direct threads with the latest message first. */
export function useThreadList(): LiveList<TeamThread> {
  const departmentThreads = useDepartmentThreads();
  const directThreads = useLiveList(queryDirectThreads({ userId: useAccess().userId }));
  const items = useMemo(
    () => [...departmentThreads.items, ...directThreads.items],
    [departmentThreads.items, directThreads.items],
  );
  const state = combineLoadStates([departmentThreads, directThreads]);
  return { ...directThreads, ...state, items: state.status === 'ready' ? items : [] };
}

export function useLatestThread(): TeamThread | null {
  const departmentThreads = useDepartmentThreads();
  const directThreads = useLiveList(queryLatestDirectThread({ userId: useAccess().userId }));
  return maxBy([...departmentThreads.items, ...directThreads.items], ({ lastMessageAt }) => lastMessageAt ?? 0) ?? null;
}
