import { defineQuery } from '../query';
import { eventSchema } from './event';
import { eventSummarySchema } from './eventSummary';

/** A user's events that overlap the range from `from` to `to`. */
export const queryUserEvents = defineQuery({
  path: 'events',
  schema: eventSchema,
  filters: [['deleted', '==', false]],
  parameters: { from: ['end', '>'], to: ['start', '<'], userId: ['assigneeId', '=='] },
  // With `end` first, the index scan skips the past, which is the part of a calendar that keeps growing.
  orderBy: [
    ['end', 'asc'],
    ['start', 'asc'],
  ],
  // A grid needs its whole range, and only the first page is available offline.
  pageSize: 600,
});

/** The summaries whose period overlaps the range from `from` to `to`, in epoch milliseconds. */
export const queryEventSummaries = defineQuery({
  path: 'eventSummaries',
  schema: eventSummarySchema,
  parameters: { from: ['end', '>'], to: ['start', '<'] },
  orderBy: queryUserEvents.declaration.orderBy,
  pageSize: 100,
});

/** Includes deleted events. */
export const queryLastChangedEvents = defineQuery({
  path: 'events',
  schema: eventSchema,
  orderBy: [['updatedAt', 'desc']],
  pageSize: 10,
});

export const queryOwnedEvents = defineQuery({
  path: 'events',
  schema: eventSchema,
  filters: [['deleted', '==', false]],
  parameters: { userId: ['createdBy', '=='] },
  pageSize: 200,
});
