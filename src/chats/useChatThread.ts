import { useMemo } from 'react';
import { queryChatMessages } from '@/domain/chats/queries';
import { useAccess } from '@/session/sessionStore';
import { useLiveList } from '@/sync/useLiveList';
import { buildChatThread } from './chatThread';
import { fileOutbox } from './fileOutbox';
import { messageOutbox } from './messageOutbox';

const OUTBOXES = [messageOutbox, fileOutbox];

export function useChatThread(chatId: string) {
  const { userId } = useAccess();
  const history = useLiveList(queryChatMessages({ chatId }));
  const serverMessages = history.items;
  const pendingMessages = messageOutbox.usePendingEntries(chatId, serverMessages);
  const pendingFiles = fileOutbox.usePendingEntries(chatId, serverMessages);
  const items = useMemo(
    () => buildChatThread({ serverMessages, pendingMessages, pendingFiles, userId }),
    [serverMessages, pendingMessages, pendingFiles, userId],
  );
  return { items, history };
}

export function useHasFailedMessages(chatId: string): boolean {
  const hasFailedMessage = messageOutbox.useHasFailedEntries(chatId);
  const hasFailedFile = fileOutbox.useHasFailedEntries(chatId);
  return hasFailedMessage || hasFailedFile;
}

export function retryFailedMessages(chatId: string): void {
  for (const outbox of OUTBOXES) outbox.retryFailedEntries(chatId);
}

export function discardFailedMessages(chatId: string): void {
  for (const outbox of OUTBOXES) outbox.discardFailedEntries(chatId);
}
