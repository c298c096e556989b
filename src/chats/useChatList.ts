import type { Chat } from '@/domain/chats/chat';
import {
  queryBotChats,
  queryClosedChats,
  queryOpenChats,
  queryOwnChats,
  queryWaitingChats,
} from '@/domain/chats/queries';
import { useIsScreenHidden } from '@/lib/useIsScreenHidden';
import { useAccess } from '@/session/sessionStore';
import { useLiveList, type LiveList } from '@/sync/useLiveList';

export const CHAT_FILTERS = ['open', 'waiting', 'mine', 'bot', 'closed'] as const;
export type ChatFilter = (typeof CHAT_FILTERS)[number];

const QUERY_BY_FILTER = {
  open: queryOpenChats,
  waiting: queryWaitingChats,
  mine: queryOwnChats,
  bot: queryBotChats,
  closed: queryClosedChats,
} satisfies Record<ChatFilter, unknown>;

export function useChatList(filter: ChatFilter): LiveList<Chat> {
  return useLiveList(QUERY_BY_FILTER[filter](useAccess()), { isPaused: useIsScreenHidden() });
}
