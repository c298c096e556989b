import { useEffect } from 'react';
import { useIsScreenVisible } from '@/calls/useIsScreenVisible';
import { chatSchema, isChatOwner } from '@/domain/chats/chat';
import { buildMarkReadFields } from '@/domain/chats/writes';
import { reportUnexpectedError } from '@/services/errorReporting';
import { useAccess } from '@/session/sessionStore';
import { updateDocument } from '@/sync/companyDatabase';
import { useConnectivityStore } from '@/sync/connectivity';
import { useLiveDocument } from '@/sync/useLiveDocument';
import { getChatPath } from './chatPath';

/** The write renders the chat again, so it waits until the new message has been painted. */
const READ_MARK_DELAY_MS = 50;

/** Clears the chat's unread count while its owner has it on screen. */
export function useReadMark(chatId: string): void {
  const { userId } = useAccess();
  const chat = useLiveDocument(getChatPath(chatId), chatSchema).item;
  const isVisible = useIsScreenVisible();
  // A mark that is sent after reconnecting would also clear the messages that arrived in between.
  const isOnline = useConnectivityStore(({ phase }) => phase === 'online');
  const shouldMarkRead = chat !== null && chat.unread > 0 && isChatOwner(chat, userId) && isVisible && isOnline;

  useEffect(() => {
    if (!shouldMarkRead) return;
    const markRead = () => updateDocument(getChatPath(chatId), buildMarkReadFields()).catch(reportUnexpectedError);
    const timer = setTimeout(markRead, READ_MARK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shouldMarkRead, chatId, chat?.lastMessageAt]);
}
