import { declineEventAction } from '@/domain/calendar/actions';
import { getEventPath, type CalendarEvent, type EventValues } from '@/domain/calendar/event';
import { SERVER_TIME, toTimeValue } from '@/domain/timeValue';
import { getSession } from '@/session/sessionStore';
import { callAction } from '@/sync/callAction';
import { enqueueEdit } from '@/sync/editQueue';

function toStoredValues({ title, start, end, assigneeId, customerId }: EventValues) {
  return { title, start: toTimeValue(start), end: toTimeValue(end), assigneeId, customerId };
}

function buildDerivedFields() {
  return { createdBy: getSession().user.id, declinedBy: null, deleted: false, updatedAt: SERVER_TIME };
}

/** `original` is null for a new event. The values are sent whole: merging two edits could put the end before the start. */
export function saveEvent(eventId: string, original: CalendarEvent | null, values: EventValues): Promise<void> {
  return enqueueEdit({
    kind: original ? 'update' : 'create',
    path: getEventPath(eventId),
    base: original ? toStoredValues(original) : {},
    changes: toStoredValues(values),
    derived: buildDerivedFields(),
  });
}

export function deleteEvent(eventId: string): Promise<void> {
  return enqueueEdit({
    kind: 'update',
    path: getEventPath(eventId),
    changes: { deleted: true },
    derived: buildDerivedFields(),
  });
}

export async function declineEvent(eventId: string): Promise<void> {
  await callAction(declineEventAction, { eventId });
}
