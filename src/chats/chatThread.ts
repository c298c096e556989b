import { sortBy } from 'es-toolkit';
import { chatMessageSchema, type ChatMessage, type MessageContent } from '@/domain/chats/message';
import type { ErrorCode } from '@/domain/errors';
import type { PickedFile } from '@/services/files';
import type { Delivery, OutboxEntry } from '@/sync/outbox';

/** A message from the server or from an outbox, as the thread shows it. */
export interface ChatThreadItem {
  id: string;
  sentAt: number;
  authorKey: string | null;
  delivery: Delivery;
  message: ChatMessage;
  errorCode: ErrorCode | null;
  /** The phone's copy of a file whose message the server has not listed yet. */
  localUri: string | null;
}

function toThreadItem(message: ChatMessage): ChatThreadItem {
  const { id, sentAt, sender, agentId } = message;
  const authorKey = sender === 'system' ? null : `${sender}/${agentId}`;
  return { id, sentAt, authorKey, delivery: 'sent', message, errorCode: null, localUri: null };
}

function toPendingItem(entry: OutboxEntry<MessageContent>, agentId: string): ChatThreadItem {
  const { id, threadId, content, queuedAt, delivery, errorCode } = entry;
  const fields = { ...content, id, chatId: threadId, sender: 'agent', agentId, sentAt: queuedAt };
  return { ...toThreadItem(chatMessageSchema.parse(fields)), delivery, errorCode };
}

function toPendingFileItem(entry: OutboxEntry<PickedFile>, agentId: string): ChatThreadItem {
  const { name, byteCount, contentType, uri } = entry.content;
  const content = { kind: 'file', fileName: name, fileBytes: byteCount, fileType: contentType } as const;
  return { ...toPendingItem({ ...entry, content }, agentId), localUri: uri };
}

interface ChatThreadSources {
  /** Newest first, as queried. */
  serverMessages: readonly ChatMessage[];
  pendingMessages: readonly OutboxEntry<MessageContent>[];
  pendingFiles: readonly OutboxEntry<PickedFile>[];
  userId: string;
}

/** Lists the server's messages in its order, then the failed ones, then those on their way. */
export function buildChatThread({ serverMessages, pendingMessages, pendingFiles, userId }: ChatThreadSources) {
  const pendingItems = [
    ...pendingMessages.map((entry) => toPendingItem(entry, userId)),
    ...pendingFiles.map((entry) => toPendingFileItem(entry, userId)),
  ];
  return [
    ...serverMessages.map(toThreadItem).reverse(),
    ...sortBy(pendingItems, [({ delivery }) => delivery !== 'failed']),
  ];
}
