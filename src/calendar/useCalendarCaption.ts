import { minBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/i18n/useFormatters';
import { useNow } from '@/lib/useNow';
import { useCalendarItems } from './useCalendarItems';

/** Returns the lines under Calendar in the More hub: "Next at 15:30: Revise proposal" and "3 events for you today". */
export function useCalendarCaption(): { caption: string; detail: string | null } {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const now = useNow(60_000);
  const { items, status } = useCalendarItems({ mode: 'day', scope: 'me', dayTime: now });
  if (status !== 'ready') return { caption: t('calendar.caption.unknown'), detail: null };
  if (items.length === 0) return { caption: t('calendar.caption.none'), detail: null };

  const nextItem = minBy(
    items.filter(({ start }) => start > now),
    ({ start }) => start,
  );
  return {
    caption: nextItem
      ? t('calendar.caption.next', { time: formatTime(nextItem.start), title: nextItem.title })
      : t('calendar.caption.noMore'),
    detail: t('calendar.caption.count', { count: items.length }),
  };
}
