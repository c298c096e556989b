import { z } from 'zod';
import { makeNullable, timestampSchema } from '../fields';
import { recordSchema } from './record';

export const activityTypeSchema = z.enum(['note', 'call', 'meeting', 'email', 'chat']);
export type ActivityType = z.infer<typeof activityTypeSchema>;

export const MAX_ACTIVITY_TEXT_LENGTH = 2000;
export const activityTextSchema = z.string().trim().min(1).max(MAX_ACTIVITY_TEXT_LENGTH);

export const activitySchema = recordSchema.extend({
  customerId: z.string(),
  type: activityTypeSchema,
  /** Empty when `callId` is set: the whole company reads activities, so they carry nothing of a call's content. */
  text: z.string(),
  at: timestampSchema,
  /** The author. Null for a call that nobody answered, or a panel record that names no user. */
  userId: makeNullable(z.string()),
  /** The call log that the server wrote this activity for. */
  callId: makeNullable(z.string()),
});
export type Activity = z.infer<typeof activitySchema>;

export function canEditActivity(activity: Pick<Activity, 'userId' | 'callId'>, userId: string): boolean {
  return activity.userId === userId && activity.callId === null;
}
