import { omit } from 'es-toolkit';
import { z } from 'zod';
import { makeNullable, timestampSchema } from '../fields';
import { isDepartmentManager, type Access } from '../linking/access';
import { messagePreviewSchema } from './message';

/** `mine` means that `assigneeId` owns the chat, whoever is looking at it. */
const chatStatusSchema = z.enum(['bot', 'waiting', 'mine', 'closed']);
export type ChatStatus = z.infer<typeof chatStatusSchema>;

/** Stored as `listRank`, so that one query lists the queue first and then the other open chats by recency. */
export const LIST_RANK_BY_STATUS: Record<ChatStatus, number> = { waiting: 0, bot: 1, mine: 1, closed: 2 };

export const chatSchema = z.object({
  id: z.string(),
  departmentId: z.string(),
  /** Empty for a visitor who has given no name. */
  visitorName: z.string(),
  visitorPage: z.string(),
  status: chatStatusSchema,
  /** A closed chat keeps its last owner. */
  assigneeId: makeNullable(z.string()),
  lastMessageAt: timestampSchema,
  /** The visitor's messages that the owner has not read and the bot has not answered. */
  unread: z.int(),
  preview: makeNullable(messagePreviewSchema),
  /** The start of the wait in the queue. Null unless the status is `waiting`. */
  waitingSince: makeNullable(timestampSchema),
  /** Since when the visitor has expected a reply from a person. */
  unansweredSince: makeNullable(timestampSchema),
  /** The last change of status, owner or department, and the user who made it. */
  statusChangedAt: timestampSchema,
  statusChangedBy: makeNullable(z.string()),
  /** True from the first take-over on, also after a hand-back. */
  isBotStopped: z.boolean().default(false),
});
export type Chat = z.infer<typeof chatSchema>;

/** Omits the fields that change with every message. */
export function getChatDetails(chat: Chat) {
  return omit(chat, ['lastMessageAt', 'unread', 'preview', 'unansweredSince']);
}
export type ChatDetails = ReturnType<typeof getChatDetails>;

/** `chatCounts/{departmentId}`. It does not exist before the department's first chat. */
export const departmentChatCountsSchema = z.object({
  id: z.string(),
  open: z.int(),
  waiting: z.int(),
  bot: z.int(),
  closed: z.int(),
});

/** `userChatCounts/{userId}`: the chats that the user owns, and how many of them have unread messages. */
export const userChatCountsSchema = z.object({ id: z.string(), mine: z.int(), unread: z.int() });

export function canTakeOverChat(chat: Pick<Chat, 'status'>): boolean {
  return chat.status === 'bot' || chat.status === 'waiting';
}

/** Only the owner may send, mark as read, hand back, move and close. */
export function isChatOwner(chat: Pick<Chat, 'status' | 'assigneeId'>, userId: string): boolean {
  return chat.status === 'mine' && chat.assigneeId === userId;
}

export function canAssignChat(chat: ChatDetails, access: Access): boolean {
  return (
    isChatOwner(chat, access.userId) || (chat.status !== 'closed' && isDepartmentManager(access, chat.departmentId))
  );
}
