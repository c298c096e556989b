import { chatSchema, type Chat } from '@/domain/chats/chat';
import type { SearchFields } from '@/domain/search';
import { useAccess } from '@/session/sessionStore';
import { useTokenSearch, type SearchResult } from '@/sync/useTokenSearch';
import { queryOpenChatsByToken } from './queries';

function getChatSearchFields({ visitorName }: Chat): SearchFields {
  return { texts: [visitorName] };
}

/** Finds the open chats of the user's departments by the visitor's name. The query is debounced. */
export function useChatSearch(searchText: string): SearchResult<Chat> {
  const { departmentIds } = useAccess();
  const result = useTokenSearch<Chat>(searchText, {
    collectionPath: 'chats',
    schema: chatSchema,
    createQuery: (token) => queryOpenChatsByToken({ departmentIds, token }),
    getSearchFields: getChatSearchFields,
  });
  // Offline, the candidates are all the cached chats.
  return { ...result, items: result.items.filter(({ status }) => status !== 'closed') };
}
