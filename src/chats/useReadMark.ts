import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useCallOverlay } from '@/calls/useCallOverlay';
import { isChatOwner, type Chat } from '@/domain/chats/chat';
import { buildMarkReadFields } from '@/domain/chats/writes';
import { reportUnexpectedError } from '@/services/errorReporting';
import { useAccess } from '@/session/sessionStore';
import { updateDocument } from '@/sync/companyDatabase';
import { useConnectivityStore } from '@/sync/connectivity';
import { getChatPath } from './chatPath';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** True while the calling screen is focused, the app is active and no call covers it. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isCoveredByCall = useCallOverlay() !== null;
  const isAppActive = useSyncExternalStore(watchAppState, () => AppState.currentState === 'active');
  return isFocused && isAppActive && !isCoveredByCall;
}

/** Clears the chat's unread count while its owner has it on screen. */
export function useReadMark(chat: Chat, areMessagesLoaded: boolean): void {
  const isOwner = isChatOwner(chat, useAccess().userId);
  const isVisible = useIsScreenVisible();
  // A mark that is sent after reconnecting would also clear the messages that arrived in between.
  const isOnline = useConnectivityStore(({ phase }) => phase === 'online');
  const shouldMarkRead = chat.unread > 0 && isOwner && isVisible && isOnline && areMessagesLoaded;

  useEffect(() => {
    if (shouldMarkRead) updateDocument(getChatPath(chat.id), buildMarkReadFields()).catch(reportUnexpectedError);
  }, [shouldMarkRead, chat.id, chat.lastMessageAt]);
}
