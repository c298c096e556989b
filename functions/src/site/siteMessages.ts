import { FieldValue, type DocumentData } from 'firebase-admin/firestore';
import { chatSchema, type Chat, type ChatStatus } from '@/domain/chats/chat';
import { buildMessagePreview, chatMessageSchema, type MessageContent } from '@/domain/chats/message';
import { AppError } from '@/domain/errors';
import { buildQueueFields, getChatRef, getMessageRef, type MessageAddress } from '../chats/chatDocuments';
import { runOptimisticTransaction, type OptimisticTransaction } from '../core/optimisticTransaction';

type SiteMessage = MessageContent & { sender: 'visitor' | 'bot' };
type ChatChanges = DocumentData & { status?: ChatStatus };

/** A visitor's message reopens a closed chat, and starts the reply clock unless it is running. */
function buildVisitorChanges(chat: Chat): ChatChanges {
  const unread = chat.unread + 1;
  if (chat.status === 'closed') return { unread, ...buildQueueFields(null, null) };
  return chat.unansweredSince === null ? { unread, unansweredSince: FieldValue.serverTimestamp() } : { unread };
}

function buildBotChanges(chat: Chat): ChatChanges {
  if (chat.isBotStopped) throw new AppError('conflict', 'sender: an agent has taken this chat over from the bot');
  // In the queue the visitor is waiting for a person, so a message from the bot answers nothing.
  return chat.status === 'bot' ? { unread: 0, unansweredSince: null } : {};
}

export function prefetchSiteMessage(transaction: OptimisticTransaction, address: MessageAddress): Promise<void> {
  return transaction.prefetch([getChatRef(address.companyId, address.chatId), getMessageRef(address)]);
}

/**
 * Stores the message and its effect on the chat in one commit, so that listeners and triggers see one change.
 * Returns the chat's resulting status. A repeated message changes nothing.
 */
export function createSiteMessage(
  address: MessageAddress,
  message: SiteMessage,
  prefetched: OptimisticTransaction,
): Promise<{ isCreated: boolean; status: ChatStatus }> {
  const { companyId, chatId, messageId } = address;
  const chatRef = getChatRef(companyId, chatId);
  const messageRef = getMessageRef(address);
  const messageFields = { ...message, chatId, agentId: null, sentAt: FieldValue.serverTimestamp() };
  const preview = buildMessagePreview({ ...messageFields, id: messageId });

  return runOptimisticTransaction(async (transaction) => {
    await prefetchSiteMessage(transaction, address);
    const chat = await transaction.read(chatRef, chatSchema);
    if (!chat) throw new AppError('not_found', `id: chats/${chatId} does not exist`);
    if (await transaction.read(messageRef, chatMessageSchema)) return { isCreated: false, status: chat.status };

    const changes = message.sender === 'bot' ? buildBotChanges(chat) : buildVisitorChanges(chat);
    transaction.write(messageRef, messageFields);
    transaction.write(chatRef, { ...changes, preview, lastMessageAt: messageFields.sentAt });
    return { isCreated: true, status: changes.status ?? chat.status };
  }, prefetched);
}
