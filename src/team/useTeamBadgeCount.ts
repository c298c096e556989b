import { sumBy } from 'es-toolkit';
import { useUnreadMarks } from './useUnreadMarks';

/** Returns the number of unread team messages. */
export function useTeamBadgeCount(): number {
  return sumBy(useUnreadMarks(), ({ unreadCount }) => unreadCount);
}
