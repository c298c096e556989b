import { getLeadPath, leadSchema, type Lead } from '@/domain/leads/lead';
import { queryPendingReminders } from '@/domain/leads/queries';
import { toPreview } from '@/domain/text';
import { setLocalReminders, type LocalReminder } from '@/notifications/localReminders';
import type { Unsubscribe } from '@/services/backend';
import { getSession, useSessionStore } from '@/session/sessionStore';
import { applyEdits, findEditTargets } from '@/sync/editOverlay';
import { useEditQueueStore } from '@/sync/editQueue';
import { watchList, type ListSubscription } from '@/sync/watchList';

/** Applies the queued edits, so that a follow-up that was set or removed offline takes effect at once. */
function listReminders(serverLeads: readonly Lead[]): LocalReminder[] {
  const { sentEdits, edits } = useEditQueueStore.getState();
  const acceptedEdits = [...sentEdits, ...edits].filter((edit) => !edit.conflict);
  const editedLeads = findEditTargets('leads', leadSchema, acceptedEdits);

  return applyEdits('leads', [...editedLeads, ...serverLeads], leadSchema, acceptedEdits).flatMap(
    ({ id, name, message, assigneeId, followUpAt }) =>
      followUpAt !== null && assigneeId === getSession().access.userId
        ? [{ subjectPath: getLeadPath(id), name, preview: toPreview(message), dueAt: followUpAt }]
        : [],
  );
}

/** Keeps the user's upcoming follow-ups scheduled on the device, because a suspended iPhone gets no server alert. */
export function startFollowUpReminders(): Unsubscribe {
  let serverLeads: Lead[] | null = null;
  let subscription: ListSubscription | undefined;

  function updateReminders(): void {
    if (serverLeads) setLocalReminders(listReminders(serverLeads));
  }

  function setServerLeads(leads: Lead[]): void {
    serverLeads = leads;
    updateReminders();
  }

  function watchFollowUps(): void {
    const { departmentIds, userId } = getSession().access;
    subscription?.unsubscribe();
    if (departmentIds.length === 0) return setServerLeads([]);
    subscription = watchList(queryPendingReminders({ departmentIds, userId }), ({ items }) => setServerLeads(items));
  }

  watchFollowUps();
  const stopWatchingQueue = useEditQueueStore.subscribe(updateReminders);
  const stopWatchingAccess = useSessionStore.subscribe(({ session }, previousState) => {
    if (session?.access !== previousState.session?.access) watchFollowUps();
  });
  return () => {
    stopWatchingAccess();
    stopWatchingQueue();
    subscription?.unsubscribe();
  };
}
