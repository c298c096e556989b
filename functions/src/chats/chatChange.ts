import { isChatOwner, type Chat } from '@/domain/chats/chat';
import type { ChatEvent, ChatMessage } from '@/domain/chats/message';
import type { NotificationKind } from '@/domain/notifications/notification';

/** True when the chat is new, or has another status, owner or department. */
export function hasRoutingChanged(before: Chat | null, after: Chat): boolean {
  return (
    before?.status !== after.status ||
    before.assigneeId !== after.assigneeId ||
    before.departmentId !== after.departmentId
  );
}

function getEventType(before: Chat, after: Chat): ChatEvent['type'] {
  if (after.status === 'closed') return 'closed';
  if (after.status === 'mine') {
    if (after.statusChangedBy !== after.assigneeId) return 'assigned';
    return before.status === 'bot' ? 'took_over_from_bot' : 'took_over';
  }
  if (before.departmentId !== after.departmentId) return 'moved';
  if (after.statusChangedBy) return 'handed_back';
  if (before.status === 'bot') return 'handed_off';
  return before.status === 'closed' ? 'reopened' : 'released';
}

/** Returns the system line for a change of routing. */
export function describeChatEvent(before: Chat, after: Chat): ChatEvent {
  const userId = after.assigneeId ?? before.assigneeId;
  return { type: getEventType(before, after), userId, departmentId: after.departmentId };
}

export interface ChatAlert {
  kind: NotificationKind;
  departmentId: string;
  /** Null addresses the whole department. */
  userId: string | null;
  eventKey: string;
}

/** Returns the alert that a write to a chat calls for, if any. */
export function decideChatAlert(before: Chat | null, after: Chat): ChatAlert | null {
  const { status, departmentId, assigneeId: userId, preview } = after;
  if (hasRoutingChanged(before, after)) {
    const alert = { departmentId, userId, eventKey: String(after.statusChangedAt) };
    if (status === 'bot') return { ...alert, kind: 'chat_new' };
    if (status === 'waiting') return { ...alert, kind: 'chat_waiting' };
    return status === 'mine' && after.statusChangedBy !== userId ? { ...alert, kind: 'chat_assigned' } : null;
  }
  if (status !== 'mine' || preview?.sender !== 'visitor' || preview.messageId === before?.preview?.messageId)
    return null;
  return { kind: 'chat_message', departmentId, userId, eventKey: preview.messageId };
}

/** False once the chat has been taken, read, moved or closed. */
export function isAlertCurrent(
  alert: { kind: NotificationKind; departmentId: string | null; userId: string | null },
  chat: Chat,
): boolean {
  if (alert.departmentId !== chat.departmentId) return false;
  if (alert.kind === 'chat_new') return chat.status === 'bot';
  if (alert.kind === 'chat_waiting') return chat.status === 'waiting';
  return alert.userId !== null && isChatOwner(chat, alert.userId) && chat.unread > 0;
}

/** Returns the chat's `unansweredSince` after an agent's `reply`. The visitor may have written again since then. */
export function getUnansweredSince(chat: Chat, reply: Pick<ChatMessage, 'sentAt'>): number | null {
  if (chat.unansweredSince === null || chat.unansweredSince > reply.sentAt) return chat.unansweredSince;
  return chat.preview?.sender === 'visitor' && chat.lastMessageAt > reply.sentAt ? chat.lastMessageAt : null;
}
