import { FieldValue, Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { chatSchema, type Chat } from '@/domain/chats/chat';
import { buildStatusFields } from '@/domain/chats/writes';
import { firestore, getDocumentRef, requireDocument } from '../core/firestore';

export interface MessageAddress {
  companyId: string;
  chatId: string;
  messageId: string;
}

export function getChatRef(companyId: string, chatId: string): DocumentReference {
  return getDocumentRef(companyId, `chats/${chatId}`);
}

export function getMessageRef({ companyId, chatId, messageId }: MessageAddress): DocumentReference {
  return getDocumentRef(companyId, `chats/${chatId}/messages/${messageId}`);
}

export function readChat(companyId: string, chatId: string): Promise<Chat> {
  return requireDocument(getChatRef(companyId, chatId), chatSchema);
}

/** Returns the fields that put a chat in the queue. A visitor who is already unanswered keeps that waiting time. */
export function buildQueueFields(unansweredSince: number | null, actorId: string | null) {
  const now = FieldValue.serverTimestamp();
  const waitingSince = unansweredSince === null ? now : Timestamp.fromMillis(unansweredSince);
  return {
    ...buildStatusFields({ status: 'waiting', assigneeId: null, actorId }, now),
    waitingSince,
    unansweredSince: waitingSince,
  };
}

/** Puts the chat in the queue if `shouldQueue` holds for its current state. Returns the resulting status. */
export function queueChatIf(companyId: string, chatId: string, shouldQueue: (chat: Chat) => boolean) {
  const chatRef = getChatRef(companyId, chatId);
  return firestore.runTransaction(async (transaction) => {
    const chat = await requireDocument(chatRef, chatSchema, transaction);
    if (!shouldQueue(chat)) return chat.status;
    const fields = buildQueueFields(chat.unansweredSince, null);
    transaction.update(chatRef, fields);
    return fields.status;
  });
}
