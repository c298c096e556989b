import { useEffect, useMemo } from 'react';
import { getEventPath, type CalendarEvent } from '@/domain/calendar/event';
import { queryTeamEvents, queryUserEvents } from '@/domain/calendar/queries';
import { queryOwnFollowUps } from '@/domain/leads/queries';
import type { BoundQuery, Entity } from '@/domain/query';
import { toTimeValue } from '@/domain/timeValue';
import { useAccess } from '@/session/sessionStore';
import { findEditTargets } from '@/sync/editOverlay';
import { useEditQueueStore } from '@/sync/editQueue';
import type { LoadState } from '@/sync/liveData';
import type { QueuedEdit } from '@/sync/queuedEdit';
import { useLiveList } from '@/sync/useLiveList';
import { useEditedItems } from '@/sync/useQueuedEdits';
import { toEventItem, toFollowUpItem, type CalendarItem } from './calendarItem';
import { getDayRange, getWeekRange, overlapsRange } from './calendarTime';
import type { CalendarView } from './gridLayout';

/** Returns every page of `query` with the queued edits applied. The caller filters the items again. */
function useEditedList<Item extends Entity>(query: BoundQuery<Item>) {
  const { path, schema } = query;
  const list = useLiveList(query);
  const { hasMore, loadMore } = list;
  useEffect(() => {
    if (hasMore) loadMore();
  }, [hasMore, loadMore]);

  const edits = useEditQueueStore((state) => state.edits);
  const candidates = useMemo(
    () => [...findEditTargets(path, schema, edits), ...list.items],
    [edits, path, schema, list.items],
  );

  return { ...list, items: useEditedItems(path, candidates, schema) };
}

/** An event whose edit was refused stays in view, so that the user can resolve the conflict. */
function isEventShown({ id, deleted }: CalendarEvent, edits: readonly QueuedEdit[]): boolean {
  return !deleted || edits.some((edit) => edit.conflict && edit.path === getEventPath(id));
}

/** Returns the events and the user's lead follow-ups that the view shows. */
export function useCalendarItems({ mode, scope, dayTime }: CalendarView): LoadState & { items: CalendarItem[] } {
  const { userId, departmentIds } = useAccess();
  const week = getWeekRange(dayTime);
  const { start, end } = mode === 'day' ? getDayRange(dayTime) : week;

  // One person's week is a few documents, and reading it whole makes its other days instant and available offline.
  const [weekStart, weekEnd] = [toTimeValue(week.start), toTimeValue(week.end)];
  const eventList = useEditedList(
    scope === 'me'
      ? queryUserEvents({ userId, from: weekStart, to: weekEnd })
      : queryTeamEvents({ from: toTimeValue(start), to: toTimeValue(end) }),
  );
  const leadList = useEditedList(queryOwnFollowUps({ userId, departmentIds, from: weekStart, before: weekEnd }));
  const edits = useEditQueueStore((state) => state.edits);

  const items = useMemo(() => {
    const events = eventList.items.filter((event) => isEventShown(event, edits)).map(toEventItem);
    const followUps = leadList.items.flatMap((lead) => toFollowUpItem(lead) ?? []);
    return [...events, ...followUps].filter(
      (item) => overlapsRange(item, { start, end }) && (scope === 'team' || item.assigneeId === userId),
    );
  }, [eventList.items, leadList.items, edits, start, end, scope, userId]);
  const { status, errorCode, retry } = leadList.status === 'failed' ? leadList : eventList;
  return { items, status, errorCode, retry };
}
