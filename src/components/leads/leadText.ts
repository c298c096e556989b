import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/i18n/useFormatters';
import { useUserIdentity } from '@/session/directory';
import { useAccess } from '@/session/sessionStore';

/** Returns "You" or the teammate's name. Null for a null `userId`. */
export function useTeammateName(userId: string | null): string | null {
  const { t } = useTranslation();
  const isOwnId = useAccess().userId === userId;
  const user = useUserIdentity(isOwnId ? null : userId);
  if (userId === null) return null;
  return isOwnId ? t('common.you') : (user?.name ?? t('leads.owner.teammate'));
}

/** Returns "Assigned to you", "Assigned to Emre Koç" or "Unassigned". */
export function useAssignmentText(assigneeId: string | null): string {
  const { t } = useTranslation();
  const { userId } = useAccess();
  const name = useTeammateName(assigneeId);
  if (name === null) return t('common.unassigned');
  return assigneeId === userId ? t('leads.owner.you') : t('leads.owner.other', { name });
}

/** Returns a formatter for `Tomorrow, 10:00`. */
export function useDayTimeFormatter(): (epochMs: number) => string {
  const { formatRelativeDay, formatTime } = useFormatters();
  return (epochMs) => `${formatRelativeDay(epochMs)}, ${formatTime(epochMs)}`;
}
