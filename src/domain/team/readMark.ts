import { z } from 'zod';
import { makeNullable, timestampSchema } from '../fields';
import { toTimeValue } from '../timeValue';
import type { TeamMessage } from './thread';

/** `users/{userId}/readMarks/{threadId}`. Only its user listens to it, so reading a thread costs teammates nothing. */
export const readMarkSchema = z.object({
  id: z.string(),
  departmentId: makeNullable(z.string()),
  unreadCount: z.int(),
  /** The `sentAt` of the last message that the user has seen or written. */
  readAt: timestampSchema,
  /** The range of the messages delivered since the user last marked the thread. Earlier history is never unread. */
  firstDeliveredAt: makeNullable(timestampSchema),
  lastDeliveredAt: makeNullable(timestampSchema),
});
export type ReadMark = z.infer<typeof readMarkSchema>;

interface ReadPosition {
  readAt: number;
  firstDeliveredAt: number;
  lastDeliveredAt: number;
}

export function getReadMarkPath(userId: string, threadId: string): string {
  return `users/${userId}/readMarks/${threadId}`;
}

/** The rules refuse these fields when a message later than `readAt` has been delivered. */
export function buildReadMarkFields(readAt: number) {
  return { readAt: toTimeValue(readAt), unreadCount: 0 };
}

/** Returns the user's position after `message`, or null when they have read it. Idempotent and order-independent. */
export function advanceReadPosition(
  mark: Pick<ReadMark, keyof ReadPosition> | null,
  { authorId, sentAt }: Pick<TeamMessage, 'authorId' | 'sentAt'>,
  userId: string,
): ReadPosition | null {
  const readAt = mark?.readAt ?? 0;
  if (sentAt <= readAt) return null;
  return {
    readAt: authorId === userId ? sentAt : readAt,
    firstDeliveredAt: Math.min(mark?.firstDeliveredAt ?? sentAt, sentAt),
    lastDeliveredAt: Math.max(mark?.lastDeliveredAt ?? sentAt, sentAt),
  };
}

/** Returns the time from which messages are unread, or null when none is. Server times are whole milliseconds. */
export function getUnreadStart({ readAt, firstDeliveredAt, lastDeliveredAt }: ReadPosition): number | null {
  return lastDeliveredAt > readAt ? Math.max(readAt + 1, firstDeliveredAt) : null;
}
