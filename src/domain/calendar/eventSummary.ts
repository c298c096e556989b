import { z } from 'zod';
import { userSchema } from '../directory/user';
import { makeNullable } from '../fields';
import { eventSchema } from './event';

/** An event with its assignee's identity, so that drawing it needs no other read. */
export const eventCopySchema = eventSchema.extend({
  assignee: makeNullable(userSchema.pick({ name: true, avatarUrl: true })),
});
export type EventCopy = z.infer<typeof eventCopySchema>;

/** The server's copies of a period's events, by id. The team calendar reads these instead of each event. */
export const eventSummarySchema = z.object({
  id: z.string(),
  events: z.record(z.string(), eventCopySchema),
});
