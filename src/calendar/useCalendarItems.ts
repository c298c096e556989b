import { useEffect, useMemo } from 'react';
import type { z } from 'zod';
import { eventSchema, getEventPath, type CalendarEvent } from '@/domain/calendar/event';
import { queryUserEvents } from '@/domain/calendar/queries';
import { leadSchema } from '@/domain/leads/lead';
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
import { useTeamEvents } from './useTeamEvents';

function useAllPages<Item extends Entity>(query: BoundQuery<Item> | null) {
  const list = useLiveList(query);
  const { hasMore, loadMore } = list;
  useEffect(() => {
    if (hasMore) loadMore();
  }, [hasMore, loadMore]);
  return list;
}

/** Returns `items` and the targets of the queued edits, with those edits applied. The caller filters them again. */
function useEditedCandidates<Item extends Entity>(path: string, items: readonly Item[], schema: z.ZodType<Item>) {
  const edits = useEditQueueStore((state) => state.edits);
  const candidates = useMemo(() => [...findEditTargets(path, schema, edits), ...items], [edits, path, schema, items]);
  return useEditedItems(path, candidates, schema);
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
  const ownList = useAllPages(scope === 'me' ? queryUserEvents({ userId, from: weekStart, to: weekEnd }) : null);
  const { assigneesById, ...teamList } = useTeamEvents(scope === 'team' ? { start, end } : null);
  const eventList = scope === 'me' ? ownList : teamList;
  const leadList = useAllPages(queryOwnFollowUps({ userId, departmentIds, from: weekStart, before: weekEnd }));
  const events = useEditedCandidates('events', eventList.items, eventSchema);
  const leads = useEditedCandidates('leads', leadList.items, leadSchema);
  const edits = useEditQueueStore((state) => state.edits);

  const items = useMemo(() => {
    const eventItems = events
      .filter((event) => isEventShown(event, edits))
      .map((event) => toEventItem(event, assigneesById.get(event.assigneeId)));
    const followUps = leads.flatMap((lead) => toFollowUpItem(lead) ?? []);
    return [...eventItems, ...followUps].filter(
      (item) => overlapsRange(item, { start, end }) && (scope === 'team' || item.assigneeId === userId),
    );
  }, [events, assigneesById, leads, edits, start, end, scope, userId]);
  const { status, errorCode, retry } = leadList.status === 'failed' ? leadList : eventList;
  return { items, status, errorCode, retry };
}
