import { useMemo } from 'react';
import { listViewerKeys, type CallFilter } from '@/domain/calls/callView';
import {
  queryCallBacks,
  queryCalls,
  queryIncomingCalls,
  queryMissedCalls,
  queryOutgoingCalls,
} from '@/domain/calls/queries';
import { useIsScreenHidden } from '@/lib/useIsScreenHidden';
import { useNow } from '@/lib/useNow';
import { useAccess } from '@/session/sessionStore';
import { useLiveList, type LiveList } from '@/sync/useLiveList';
import { buildHistoryRows, countCallsSince, getDayStart, type HistoryRow } from './historyRows';

const QUERY_BY_FILTER = {
  all: queryCalls,
  incoming: queryIncomingCalls,
  outgoing: queryOutgoingCalls,
  missed: queryMissedCalls,
};

const DAY_CHANGE_INTERVAL_MS = 60_000;

/** Returns the rows of the Calls tab: the calls and call-backs of the user and their departments. */
export function useCallHistory(filter: CallFilter) {
  const access = useAccess();
  const viewerKeys = listViewerKeys(access);
  const todayStart = getDayStart(useNow(DAY_CHANGE_INTERVAL_MS));
  const isPaused = useIsScreenHidden();
  const allCalls = useLiveList(queryCalls({ viewerKeys }), { isPaused });
  const calls = useLiveList(QUERY_BY_FILTER[filter]({ viewerKeys }), { isPaused });
  const callBacks = useLiveList(queryCallBacks({ departmentIds: access.departmentIds }), { isPaused });

  // Call-backs alone would hide that the calls are loading, unsaved or failed.
  const rows = useMemo(
    () =>
      calls.status === 'ready'
        ? buildHistoryRows(filter, calls.items, { items: callBacks.items, hasMore: callBacks.hasMore })
        : [],
    [filter, calls.status, calls.items, callBacks.items, callBacks.hasMore],
  );
  const list: LiveList<HistoryRow> =
    callBacks.status === 'failed' ? { ...callBacks, items: [] } : { ...calls, items: rows };

  return {
    list,
    todayCalls: allCalls.status === 'ready' ? countCallsSince(allCalls, todayStart) : null,
    loadMoreCallBacks: callBacks.loadMore,
  };
}
