import { useCallBadgeCount } from '@/calls/history/useCallBadgeCount';
import { useChatBadgeCount } from '@/chats/useChatBadgeCount';
import { useInboxBadgeCount } from '@/inbox/useInboxBadgeCount';
import { useLeadBadgeCount } from '@/leads/useLeadBadgeCount';
import type { TabName } from '@/navigation/tabs';
import { useTeamBadgeCount } from '@/team/useTeamBadgeCount';

export function useTabBadges(): Record<TabName, number> {
  return {
    calls: useCallBadgeCount(),
    chats: useChatBadgeCount(),
    leads: useLeadBadgeCount(),
    customers: 0,
    more: useTeamBadgeCount() + useInboxBadgeCount(),
  };
}
