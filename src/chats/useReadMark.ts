import { useEffect } from 'react';
import { useIsScreenVisible } from '@/calls/useIsScreenVisible';
import { isChatOwner, type Chat } from '@/domain/chats/chat';
import { buildMarkReadFields } from '@/domain/chats/writes';
import { reportUnexpectedError } from '@/services/errorReporting';
import { useAccess } from '@/session/sessionStore';
import { updateDocument } from '@/sync/companyDatabase';
import { useConnectivityStore } from '@/sync/connectivity';
import { getChatPath } from './chatPath';

/** The write renders the chat again, so it waits until the new message has been painted. */
const READ_MARK_DELAY_MS = 50;

/** Clears the chat's unread count while its owner has it on screen. */
export function useReadMark(chat: Chat, areMessagesLoaded: boolean): void {
  const isOwner = isChatOwner(chat, useAccess().userId);
  const isVisible = useIsScreenVisible();
  // A mark that is sent after reconnecting would also clear the messages that arrived in between.
  const isOnline = useConnectivityStore(({ phase }) => phase === 'online');
  const shouldMarkRead = chat.unread > 0 && isOwner && isVisible && isOnline && areMessagesLoaded;

  useEffect(() => {
    if (!shouldMarkRead) return;
    const markRead = () => updateDocument(getChatPath(chat.id), buildMarkReadFields()).catch(reportUnexpectedError);
    const timer = setTimeout(markRead, READ_MARK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shouldMarkRead, chat.id, chat.lastMessageAt]);
}
