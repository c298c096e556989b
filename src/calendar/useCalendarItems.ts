import { useEffect, useMemo } from 'react';
import { eventSchema, getEventPath, type CalendarEvent } from '@/domain/calendar/event';
import { queryTeamEvents, queryUserEvents } from '@/domain/calendar/queries';
import { leadSchema } from '@/domain/leads/lead';
import { queryOwnFollowUps } from '@/domain/leads/queries';
import type { BoundQuery, Entity } from '@/domain/query';
import { toTimeValue } from '@/domain/timeValue';
import { useAccess } from '@/session/sessionStore';
import { findCachedItem } from '@/sync/cachedItems';
import { splitDocumentPath } from '@/sync/documentPath';
import { useEditQueueStore } from '@/sync/editQueue';
import type { LoadState } from '@/sync/liveData';
import { useLiveList } from '@/sync/useLiveList';
import { useEditedItems } from '@/sync/useQueuedEdits';
import { toEventItem, toFollowUpItem, type CalendarItem } from './calendarItem';
import { getDayRange, getWeekRange, overlapsRange } from './calendarTime';
import type { CalendarView } from './gridLayout';

function useAllPages<Item extends Entity>(query: BoundQuery<Item>) {
  const list = useLiveList(query);
  const { hasMore, loadMore } = list;
  useEffect(() => {
    if (hasMore) loadMore();
  }, [hasMore, loadMore]);
  return list;
}

/** Applies the queued edits. An edit can move an event here from another range, and a refused deletion stays in view. */
function useEditedEvents(listedEvents: CalendarEvent[]): CalendarEvent[] {
  const edits = useEditQueueStore((state) => state.edits);
  const baseEvents = useMemo(() => {
    const targets = edits.map(({ path }) => splitDocumentPath(path));
    const editedEvents = targets
      .filter(({ collectionPath }) => collectionPath === 'events')
      .flatMap(({ id }) => findCachedItem('events', id, eventSchema) ?? []);
    return [...editedEvents, ...listedEvents];
  }, [edits, listedEvents]);

  const events = useEditedItems('events', baseEvents, eventSchema);
  return useMemo(
    () =>
      events.filter(
        ({ id, deleted }) => !deleted || edits.some((edit) => edit.conflict && edit.path === getEventPath(id)),
      ),
    [events, edits],
  );
}

/** Returns the events and the user's lead follow-ups that the view shows. */
export function useCalendarItems({ mode, scope, dayTime }: CalendarView): LoadState & { items: CalendarItem[] } {
  const { userId, departmentIds } = useAccess();
  const week = getWeekRange(dayTime);
  const { start, end } = mode === 'day' ? getDayRange(dayTime) : week;

  // One person's week is a few documents, and reading it whole makes its other days instant and available offline.
  const [weekStart, weekEnd] = [toTimeValue(week.start), toTimeValue(week.end)];
  const eventList = useAllPages(
    scope === 'me'
      ? queryUserEvents({ userId, from: weekStart, to: weekEnd })
      : queryTeamEvents({ from: toTimeValue(start), to: toTimeValue(end) }),
  );
  const leadList = useAllPages(queryOwnFollowUps({ userId, departmentIds, from: weekStart, before: weekEnd }));
  const events = useEditedEvents(eventList.items);
  const leads = useEditedItems('leads', leadList.items, leadSchema);

  const items = useMemo(
    () =>
      [...events.map(toEventItem), ...leads.flatMap((lead) => toFollowUpItem(lead) ?? [])].filter(
        (item) => overlapsRange(item, { start, end }) && (scope === 'team' || item.assigneeId === userId),
      ),
    [events, leads, start, end, scope, userId],
  );
  const { status, errorCode, retry } = leadList.status === 'failed' ? leadList : eventList;
  return { items, status, errorCode, retry };
}
