import { defineQuery } from '../query';
import { eventSchema } from './event';

/** The events that overlap the range from `from` to `to`. */
export const queryTeamEvents = defineQuery({
  path: 'events',
  schema: eventSchema,
  filters: [['deleted', '==', false]],
  parameters: { from: ['end', '>'], to: ['start', '<'] },
  // With `end` first, the index scan skips the past, which is the part of a calendar that keeps growing.
  orderBy: [
    ['end', 'asc'],
    ['start', 'asc'],
  ],
  // A grid needs its whole range, and one page holds a large team's week.
  pageSize: 600,
});

export const queryUserEvents = defineQuery({
  ...queryTeamEvents.declaration,
  parameters: { from: ['end', '>'], to: ['start', '<'], userId: ['assigneeId', '=='] },
});

export const queryOwnedEvents = defineQuery({
  path: 'events',
  schema: eventSchema,
  filters: [['deleted', '==', false]],
  parameters: { userId: ['createdBy', '=='] },
  pageSize: 200,
});
