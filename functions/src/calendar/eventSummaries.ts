import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { eventSchema, getEventPath, type CalendarEvent } from '@/domain/calendar/event';
import type { EventCopy } from '@/domain/calendar/eventSummary';
import { queryUserEvents } from '@/domain/calendar/queries';
import { toTimeValue } from '@/domain/timeValue';
import { buildQuery, firestore, getDocumentRef, readAllPages, readDocument } from '../core/firestore';
import { readUser } from '../core/users';
import { queryPeriodSummaries } from './queries';
import { DAY_MS, getSummaryPeriod } from './summaryPeriod';

/** About 300 events. It is a tenth of a document's limit, because simultaneous triggers can each add an event to it. */
const FULL_SUMMARY_BYTE_COUNT = 100_000;
const REFRESHED_PAST_MS = 7 * DAY_MS;
const MAX_EVENT_TIME = Date.UTC(2201, 0);

/** Where an event's copy is. Only that event's triggers lock it, so those of other events never wait for a read lock. */
const copyLocationSchema = z.object({ summaryId: z.string(), byteCount: z.number() });
type CopyLocation = z.infer<typeof copyLocationSchema>;

function getSummaryRef(companyId: string, summaryId: string) {
  return getDocumentRef(companyId, `eventSummaries/${summaryId}`);
}

async function findSummaryIdWithRoom(companyId: string, periodId: string): Promise<string> {
  const { docs } = await buildQuery(companyId, queryPeriodSummaries({ periodId })).select('byteCount').get();
  return docs.find((summary) => summary.get('byteCount') < FULL_SUMMARY_BYTE_COUNT)?.id ?? `${periodId}_${docs.length}`;
}

async function addEventCopy(transaction: Transaction, companyId: string, event: CalendarEvent): Promise<CopyLocation> {
  const period = getSummaryPeriod(event);
  const [summaryId, user] = await Promise.all([
    findSummaryIdWithRoom(companyId, period.periodId),
    readUser(companyId, event.assigneeId),
  ]);
  const assignee = user && { name: user.name, avatarUrl: user.avatarUrl };
  const copy: EventCopy = { ...event, operationIds: [], assignee };
  const byteCount = Buffer.byteLength(JSON.stringify(copy));
  const fields = { ...period, events: { [event.id]: copy }, byteCount: FieldValue.increment(byteCount) };
  transaction.set(getSummaryRef(companyId, summaryId), fields, { merge: true });
  return { summaryId, byteCount };
}

function removeEventCopy(transaction: Transaction, companyId: string, eventId: string, location: CopyLocation): void {
  const fields = { events: { [eventId]: FieldValue.delete() }, byteCount: FieldValue.increment(-location.byteCount) };
  transaction.set(getSummaryRef(companyId, location.summaryId), fields, { merge: true });
}

/** Makes the summaries hold one copy of the stored event, or none once it is deleted. Calls may repeat in any order. */
export function summarizeEvent(companyId: string, eventId: string): Promise<void> {
  const locationRef = getDocumentRef(companyId, `eventCopyLocations/${eventId}`);
  return firestore.runTransaction(async (transaction) => {
    const [location, event] = await Promise.all([
      readDocument(locationRef, copyLocationSchema, transaction),
      readDocument(getDocumentRef(companyId, getEventPath(eventId)), eventSchema, transaction),
    ]);
    if (location) removeEventCopy(transaction, companyId, eventId, location);
    if (event && !event.deleted) transaction.set(locationRef, await addEventCopy(transaction, companyId, event));
    else transaction.delete(locationRef);
  });
}

/** Copies a user's new name or avatar into the summaries. Events that ended over a week ago keep the previous one. */
export async function summarizeUserEvents(companyId: string, userId: string): Promise<void> {
  const range = { from: toTimeValue(Date.now() - REFRESHED_PAST_MS), to: toTimeValue(MAX_EVENT_TIME) };
  const events = await readAllPages(companyId, queryUserEvents({ userId, ...range }));
  for (const { id } of events) await summarizeEvent(companyId, id);
}
