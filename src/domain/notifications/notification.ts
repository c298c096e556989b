import { z } from 'zod';
import type { NotificationType, User } from '../directory/user';
import { makeNullable, timestampSchema } from '../fields';

/** Outlasts a weekend, and the 24 hours for which a trigger is redelivered. */
export const NOTIFICATION_RETENTION_MS = 3 * 24 * 3_600_000;

const notificationKindSchema = z.enum([
  'chat_new',
  'chat_waiting',
  'chat_message',
  'chat_assigned',
  'lead_new',
  'lead_assigned',
  'lead_follow_up',
  'call_missed',
  'team_message',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

export const NOTIFICATION_TYPE_BY_KIND: Record<NotificationKind, NotificationType> = {
  chat_new: 'chats',
  chat_waiting: 'chats',
  chat_message: 'chats',
  chat_assigned: 'chats',
  lead_new: 'leads',
  lead_assigned: 'leads',
  lead_follow_up: 'leads',
  call_missed: 'calls',
  team_message: 'team',
};

/** One recipient's alert. The phone composes its text in the user's language from `kind`, `name` and `preview`. */
export const notificationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  kind: notificationKindSchema,
  /** The document that the alert opens: `chats/{id}`, `leads/{id}`, `calls/{id}` or `threads/{id}`. */
  subjectPath: z.string(),
  departmentId: makeNullable(z.string()),
  name: z.string(),
  preview: z.string(),
  isCleared: z.boolean(),
  createdAt: timestampSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

export function acceptsAlertType(
  user: Pick<User, 'availability' | 'notificationSettings'>,
  type: NotificationType,
): boolean {
  return user.availability !== 'off_shift' && user.notificationSettings[type];
}
