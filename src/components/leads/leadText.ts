import { useTranslation } from 'react-i18next';
import { useMemberName } from '@/calendar/useMemberName';
import { useFormatters } from '@/i18n/useFormatters';

/** Returns "Assigned to you", "Assigned to Emre Koç" or "Unassigned". */
export function useAssignmentText(assigneeId: string | null): string {
  const { t } = useTranslation();
  const { name, isOwnUser } = useMemberName(assigneeId);
  if (assigneeId === null) return t('common.unassigned');
  return isOwnUser ? t('leads.owner.you') : t('leads.owner.other', { name });
}

/** Returns a formatter for `Tomorrow, 10:00`. */
export function useDayTimeFormatter(): (epochMs: number) => string {
  const { formatRelativeDay, formatTime } = useFormatters();
  return (epochMs) => `${formatRelativeDay(epochMs)}, ${formatTime(epochMs)}`;
}
