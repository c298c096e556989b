import { v5 as deriveUuid } from 'uuid';
import { z } from 'zod';
import { idSchema, makeNullable, timestampSchema } from '../fields';
import { SERVER_TIME } from '../timeValue';

/** Changing it would detach every stored thread from its members. */
const THREAD_ID_NAMESPACE = '6f1c3a52-8d47-4b0e-9a65-2e7d90c4b813';

/** The teammate or the department that a user writes to. */
export const recipientSchema = z.object({ kind: z.enum(['user', 'department']), id: idSchema });
export type Recipient = z.infer<typeof recipientSchema>;

/** `threads/{id}`. A direct thread does not exist before its first message. */
export const teamThreadSchema = z.object({
  id: z.string(),
  /** Set for a department thread, whose members are the department's current ones. */
  departmentId: makeNullable(z.string()),
  /** The two members of a direct thread. Empty for a department thread. */
  memberIds: z.array(z.string()),
  preview: makeNullable(z.object({ authorId: z.string(), text: z.string() })),
  lastMessageAt: makeNullable(timestampSchema),
});
export type TeamThread = z.infer<typeof teamThreadSchema>;

export const teamMessageSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  authorId: z.string(),
  text: z.string(),
  sentAt: timestampSchema,
});
export type TeamMessage = z.infer<typeof teamMessageSchema>;

export function getThreadPath(threadId: string): string {
  return `threads/${threadId}`;
}

/** Every member derives the same id, so a thread opens without a round trip and is never created twice. */
function buildThread(departmentId: string | null, memberIds: string[]): TeamThread {
  const id = deriveUuid(JSON.stringify([departmentId, memberIds]), THREAD_ID_NAMESPACE);
  return { id, departmentId, memberIds, preview: null, lastMessageAt: null };
}

export function buildDepartmentThread(departmentId: string): TeamThread {
  return buildThread(departmentId, []);
}

export function buildEmptyThread(userId: string, { kind, id }: Recipient): TeamThread {
  return kind === 'department' ? buildDepartmentThread(id) : buildThread(null, [userId, id].sort());
}

export function getRecipient({ departmentId, memberIds }: TeamThread, userId: string): Recipient {
  if (departmentId !== null) return { kind: 'department', id: departmentId };
  return { kind: 'user', id: memberIds.find((id) => id !== userId) ?? userId };
}

export function buildTeamMessageFields(threadId: string, authorId: string, text: string) {
  return { threadId, authorId, text, sentAt: SERVER_TIME };
}
