import { unionBy } from 'es-toolkit';
import { useMemo } from 'react';
import type { CalendarEvent } from '@/domain/calendar/event';
import { eventCopySchema, type EventCopy } from '@/domain/calendar/eventSummary';
import { queryEventSummaries, queryLastChangedEvents } from '@/domain/calendar/queries';
import { useIsScreenHidden } from '@/lib/useIsScreenHidden';
import { getListKey } from '@/sync/cachedItems';
import { combineLoadStates } from '@/sync/combineLoadStates';
import { useLiveData } from '@/sync/liveData';
import type { LiveSource } from '@/sync/liveFeeds';
import { readMirror } from '@/sync/mirror';
import { useLiveList } from '@/sync/useLiveList';
import { watchList } from '@/sync/watchList';
import { overlapsRange, type TimeRange } from './calendarTime';

function createSummarySource(range: TimeRange): LiveSource<EventCopy> {
  const query = queryEventSummaries({ from: range.start, to: range.end });
  // Mirrored as a list of events, so that an event's sheet and form find it while offline.
  const key = getListKey({ ...query, path: 'events' });
  return {
    key,
    mirrorLimit: Infinity,
    readCached: () => readMirror(key, eventCopySchema),
    subscribe(onResult, onError) {
      const subscription = watchList(
        query,
        ({ items: summaries, hasMore }): void => {
          if (hasMore) return subscription.loadMore();
          const copies = summaries.flatMap(({ events }) => Object.values(events));
          onResult({ items: copies.filter((copy) => overlapsRange(copy, range)), hasMore });
        },
        onError,
      );
      return subscription;
    },
  };
}

/** Returns everyone's events in `range`, and some that are deleted or outside it. A null `range` reads nothing. */
export function useTeamEvents(range: TimeRange | null) {
  const isPaused = useIsScreenHidden();
  const copies = useLiveData(range && createSummarySource(range), isPaused);
  // A trigger writes the copies, which can take seconds. The last changes are read from the events themselves.
  const lastChanged = useLiveList(range && queryLastChangedEvents({}), { isPaused });
  const isLoading = copies.status === 'loading';

  const items = useMemo(
    () => (isLoading ? [] : unionBy<CalendarEvent, string>(lastChanged.items, copies.items, ({ id }) => id)),
    [isLoading, lastChanged.items, copies.items],
  );
  const assigneesById = useMemo(
    () => new Map(copies.items.map(({ assigneeId, assignee }) => [assigneeId, assignee])),
    [copies.items],
  );
  return { ...combineLoadStates([copies, lastChanged]), items, assigneesById };
}
