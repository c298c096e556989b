import { z } from 'zod';
import { recordSchema } from '../customers/record';
import { idSchema, isoTimeSchema, makeNullable, nameSchema, timestampSchema } from '../fields';

export const eventSchema = recordSchema.extend({
  title: z.string(),
  start: timestampSchema,
  end: timestampSchema,
  assigneeId: z.string(),
  customerId: makeNullable(z.string()),
  /** The owner. Null once that user has left the company; the next edit claims the event. */
  createdBy: makeNullable(z.string()),
  /** The assignee who sent the event back to its owner. The owner's next edit resets it. */
  declinedBy: makeNullable(z.string()),
});
export type CalendarEvent = z.infer<typeof eventSchema>;
export type EventValues = Pick<CalendarEvent, 'title' | 'start' | 'end' | 'assigneeId' | 'customerId'>;

export function endsAfterStart({ start, end }: Record<'start' | 'end', number | Date>): boolean {
  return end > start;
}

export const eventInputSchema = z
  .object({
    title: nameSchema,
    start: isoTimeSchema,
    end: isoTimeSchema,
    assigneeId: idSchema,
    customerId: makeNullable(idSchema),
    createdBy: idSchema.nullish(),
    /** The panel's other records name their owner so. */
    ownerId: idSchema.nullish(),
  })
  .refine(endsAfterStart, { path: ['end'], message: 'must be after start' });

export function getEventPath(eventId: string): string {
  return `events/${eventId}`;
}

export function canEditEvent({ createdBy }: Pick<CalendarEvent, 'createdBy'>, userId: string): boolean {
  return createdBy === null || createdBy === userId;
}

export function canDeclineEvent(event: Pick<CalendarEvent, 'createdBy' | 'assigneeId'>, userId: string): boolean {
  return event.assigneeId === userId && !canEditEvent(event, userId);
}
