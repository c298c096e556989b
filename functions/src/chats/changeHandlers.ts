import { Timestamp } from 'firebase-admin/firestore';
import { chatSchema, type Chat } from '@/domain/chats/chat';
import { buildMessagePreview, type ChatMessage } from '@/domain/chats/message';
import { firestore, readDocument } from '../core/firestore';
import { deriveId } from '../core/hash';
import type { DocumentChange } from '../core/trigger';
import { reportAgentMessage, reportChatStatus } from '../site/webhook';
import { updateChatAlerts } from './chatAlerts';
import { describeChatEvent, getUnansweredSince, hasRoutingChanged } from './chatChange';
import { updateChatCounts } from './chatCounts';
import { getChatRef, getMessageRef } from './chatDocuments';

/** Lets every task finish before a failure ends the invocation, so that a webhook outage delays nothing else. */
async function finishTasks(tasks: Promise<void>[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}

async function writeSystemLine(companyId: string, before: Chat, after: Chat): Promise<void> {
  const event = describeChatEvent(before, after);
  const messageId = deriveId(event.type, String(after.statusChangedAt));
  await getMessageRef({ companyId, chatId: after.id, messageId }).set({
    chatId: after.id,
    sender: 'system',
    agentId: after.statusChangedBy,
    kind: 'event',
    event,
    // A reopening is stored just after the message that causes it, and its line belongs above that message.
    sentAt: Timestamp.fromMillis(event.type === 'reopened' ? after.lastMessageAt - 1 : after.statusChangedAt),
  });
}

/** Follows up every write to a chat, whether a phone or the server made it. */
export async function handleChatChange({ companyId, before, after }: DocumentChange<Chat>): Promise<void> {
  if (!after) return;
  const tasks = [updateChatAlerts(companyId, before, after), updateChatCounts(companyId, before, after)];
  if (before && hasRoutingChanged(before, after)) {
    tasks.push(writeSystemLine(companyId, before, after), reportChatStatus(companyId, after));
  }
  await finishTasks(tasks);
}

function recordReply(companyId: string, reply: ChatMessage): Promise<void> {
  const chatRef = getChatRef(companyId, reply.chatId);
  return firestore.runTransaction(async (transaction) => {
    const chat = await readDocument(chatRef, chatSchema, transaction);
    if (!chat || chat.preview?.messageId === reply.id) return;
    const unansweredSince = chat.status === 'closed' ? null : getUnansweredSince(chat, reply);
    const isLatest = reply.sentAt >= chat.lastMessageAt;
    transaction.update(chatRef, {
      unansweredSince: unansweredSince === null ? null : Timestamp.fromMillis(unansweredSince),
      ...(isLatest && { preview: buildMessagePreview(reply), lastMessageAt: Timestamp.fromMillis(reply.sentAt) }),
    });
  });
}

export async function handleMessageChange({ companyId, before, after }: DocumentChange<ChatMessage>): Promise<void> {
  if (before || after?.sender !== 'agent') return;
  await finishTasks([reportAgentMessage(companyId, after), recordReply(companyId, after)]);
}
