import { sumBy } from 'es-toolkit';
import { departmentChatCountsSchema, userChatCountsSchema } from '@/domain/chats/chat';
import { useAccess } from '@/session/sessionStore';
import { useLiveDocuments } from '@/sync/useLiveDocuments';
import type { ChatFilter } from './useChatList';

export type ChatCounts = Record<ChatFilter, number> & { ownUnread: number };

/** Sums the server's counts over the user's departments. Returns null until they have loaded. */
export function useChatCounts(): ChatCounts | null {
  const { userId, departmentIds } = useAccess();
  const departments = useLiveDocuments('chatCounts', departmentIds, departmentChatCountsSchema);
  const own = useLiveDocuments('userChatCounts', [userId], userChatCountsSchema);
  if (departments.status !== 'ready') return null;
  return {
    open: sumBy(departments.items, ({ open }) => open),
    waiting: sumBy(departments.items, ({ waiting }) => waiting),
    bot: sumBy(departments.items, ({ bot }) => bot),
    closed: sumBy(departments.items, ({ closed }) => closed),
    mine: own.items[0]?.mine ?? 0,
    ownUnread: own.items[0]?.unread ?? 0,
  };
}
