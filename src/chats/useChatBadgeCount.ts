import { useChatCounts } from './useChatCounts';

/** Counts the chats that need the user: those in the queue, and their own with unread messages. */
export function useChatBadgeCount(): number {
  const counts = useChatCounts();
  return counts ? counts.waiting + counts.ownUnread : 0;
}
