import type { CalendarEvent } from '@/domain/calendar/event';
import type { EventCopy } from '@/domain/calendar/eventSummary';
import type { Lead } from '@/domain/leads/lead';

/** What the grid draws: an event, or the follow-up of a lead, which has the lead's id. */
export interface CalendarItem extends Pick<
  CalendarEvent,
  'id' | 'title' | 'start' | 'end' | 'assigneeId' | 'customerId' | 'declinedBy'
> {
  kind: 'event' | 'follow_up';
  /** The assignee's identity, when it is known without a read. */
  assignee?: EventCopy['assignee'];
}

export function toEventItem(event: CalendarEvent, assignee?: CalendarItem['assignee']): CalendarItem {
  return { ...event, assignee, kind: 'event' };
}

export function toFollowUpItem({ id, name, followUpAt, assigneeId }: Lead): CalendarItem | null {
  if (followUpAt === null || assigneeId === null) return null;
  // A follow-up is an instant. One millisecond keeps it on exactly one day.
  const times = { start: followUpAt, end: followUpAt + 1 };
  return { kind: 'follow_up', id, title: name, ...times, assigneeId, customerId: null, declinedBy: null };
}
