import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/i18n/useFormatters';
import { useUserName } from '@/session/useUserName';

/** Returns "Assigned to you", "Assigned to Emre Koç" or "Unassigned". */
export function useAssignmentText(assigneeId: string | null): string {
  const { t } = useTranslation();
  const { name, isViewer } = useUserName(assigneeId);
  if (assigneeId === null) return t('common.unassigned');
  return isViewer ? t('leads.owner.you') : t('leads.owner.other', { name });
}

/** Returns a formatter for `Tomorrow, 10:00`. */
export function useDayTimeFormatter(): (epochMs: number) => string {
  const { formatRelativeDay, formatTime } = useFormatters();
  return (epochMs) => `${formatRelativeDay(epochMs)}, ${formatTime(epochMs)}`;
}
