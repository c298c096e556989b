import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { chatSchema, type Chat, type ChatStatus } from '@/domain/chats/chat';
import { buildMessagePreview, type MessageContent } from '@/domain/chats/message';
import { AppError } from '@/domain/errors';
import { getChatRef, getMessageRef, queueChatIf, readChat, type MessageAddress } from '../chats/chatDocuments';
import { firestore, requireDocument } from '../core/firestore';
import { hasGrpcStatus } from '../core/grpcStatus';

function buildMessageWrites({ chatId, messageId }: MessageAddress, sender: 'visitor' | 'bot', content: MessageContent) {
  const sentAt = FieldValue.serverTimestamp();
  const messageFields = { ...content, chatId, sender, agentId: null, sentAt };
  const chatFields = { preview: buildMessagePreview({ ...messageFields, id: messageId }), lastMessageAt: sentAt };
  return { messageFields, chatFields };
}

/**
 * Stores the message in one round trip: the batch's preconditions replace the reads that would find a missing chat
 * or a repeated message. Resolves to false for a repeated message.
 */
export async function createVisitorMessage(address: MessageAddress, content: MessageContent): Promise<boolean> {
  const { messageFields, chatFields } = buildMessageWrites(address, 'visitor', content);
  try {
    await firestore
      .batch()
      .create(getMessageRef(address), messageFields)
      .update(getChatRef(address.companyId, address.chatId), { ...chatFields, unread: FieldValue.increment(1) })
      .commit();
    return true;
  } catch (error) {
    if (hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS)) return false;
    if (hasGrpcStatus(error, GrpcStatus.NOT_FOUND)) {
      throw new AppError('not_found', `id: chats/${address.chatId} does not exist`);
    }
    throw error;
  }
}

/** Closing resets `unread`, so an unread message in a closed chat was written after the closing. */
function needsReopening(chat: Chat): boolean {
  return chat.status === 'closed' && chat.unread > 0;
}

function needsReplyClock(chat: Chat): boolean {
  return chat.status !== 'closed' && chat.unansweredSince === null && chat.preview?.sender === 'visitor';
}

/** Checks again in a transaction, because a reply or a closing may have come since the caller read the chat. */
function startReplyClock(companyId: string, chatId: string): Promise<void> {
  const chatRef = getChatRef(companyId, chatId);
  return firestore.runTransaction(async (transaction) => {
    const chat = await requireDocument(chatRef, chatSchema, transaction);
    if (needsReplyClock(chat)) transaction.update(chatRef, { unansweredSince: new Date(chat.lastMessageAt) });
  });
}

/** Reopens the chat and starts its reply clock, as its stored state requires. Returns the resulting status. */
export async function startVisitorWait(companyId: string, chatId: string): Promise<ChatStatus> {
  const chat = await readChat(companyId, chatId);
  if (needsReopening(chat)) return queueChatIf(companyId, chatId, needsReopening);
  if (needsReplyClock(chat)) await startReplyClock(companyId, chatId);
  return chat.status;
}

/** Throws `conflict` once an agent has taken the chat over. Returns the chat's status. */
export function createBotMessage(address: MessageAddress, content: MessageContent): Promise<ChatStatus> {
  const { messageFields, chatFields } = buildMessageWrites(address, 'bot', content);
  const chatRef = getChatRef(address.companyId, address.chatId);
  const messageRef = getMessageRef(address);
  return firestore.runTransaction(async (transaction) => {
    const [chat, message] = await Promise.all([
      requireDocument(chatRef, chatSchema, transaction),
      transaction.get(messageRef),
    ]);
    if (message.exists) return chat.status;
    if (chat.isBotStopped) throw new AppError('conflict', 'sender: an agent has taken this chat over from the bot');
    transaction.create(messageRef, messageFields);
    // In the queue the visitor is waiting for a person, so a message from the bot answers nothing.
    transaction.update(chatRef, { ...chatFields, ...(chat.status === 'bot' && { unread: 0, unansweredSince: null }) });
    return chat.status;
  });
}
