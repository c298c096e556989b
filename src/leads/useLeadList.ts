import moment from 'moment';
import { useMemo } from 'react';
import { leadSchema, type Lead } from '@/domain/leads/lead';
import { queryDepartmentFollowUps, queryLeads, queryLeadsByStatus } from '@/domain/leads/queries';
import { isFollowUpOverdue } from '@/domain/leads/workflow';
import { toTimeValue } from '@/domain/timeValue';
import { useIsScreenHidden } from '@/lib/useIsScreenHidden';
import { useAccess } from '@/session/sessionStore';
import { readCachedItems } from '@/sync/cachedItems';
import { useIsOffline } from '@/sync/connectivity';
import { useLiveList, type LiveList } from '@/sync/useLiveList';
import { useEditedItems } from '@/sync/useQueuedEdits';
import { arrangeLeads, listSources, type LeadFilter } from './leadList';
import { useLeadSearch } from './useLeadSearch';

/** Returns the loaded pages of the filter, and the leads with a due follow-up, which may be older than those pages. */
function useUnsortedLeads({ status, source }: LeadFilter, now: number): LiveList<Lead> {
  const { departmentIds } = useAccess();
  const isOffline = useIsOffline();
  const isPaused = useIsScreenHidden();
  const scope = { departmentIds, sources: listSources(source) };
  const list = useLiveList(status === 'all' ? queryLeads(scope) : queryLeadsByStatus({ ...scope, status }), {
    isPaused,
  });
  // A bound of `now` would restart the listener, and pay for its reads again, at every tick of the clock.
  const before = toTimeValue(moment(now).endOf('day').valueOf());
  const followUps = useLiveList(queryDepartmentFollowUps({ departmentIds, before }), { isPaused });

  // Offline, every cached lead is a candidate, so that a filter that was never opened still works.
  const serverLeads = useMemo(
    () => [...(isOffline ? readCachedItems('leads', leadSchema) : []), ...followUps.items, ...list.items],
    [isOffline, followUps.items, list.items],
  );
  const items = useEditedItems('leads', serverLeads, leadSchema);

  function loadMore(): void {
    list.loadMore();
    if (followUps.items.every((lead) => isFollowUpOverdue(lead, now))) followUps.loadMore();
  }

  function retry(): void {
    list.retry();
    followUps.retry();
  }

  return { ...list, items: list.status === 'failed' ? list.items : items, loadMore, retry };
}

/** Returns the user's departments' leads that match `filter`, with queued edits applied and overdue follow-ups first. */
export function useLeadList(filter: LeadFilter, now: number): LiveList<Lead> {
  const browsedLeads = useUnsortedLeads(filter, now);
  const foundLeads = useLeadSearch(filter.searchText, filter);
  const list = filter.searchText.trim() ? foundLeads : browsedLeads;
  const items = useMemo(() => arrangeLeads(list.items, filter, now), [list.items, filter, now]);
  return { ...list, items };
}
