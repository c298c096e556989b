import { useMailboxSummary } from './useMail';

export function useInboxBadgeCount(): number {
  return useMailboxSummary()?.unreadCount ?? 0;
}
