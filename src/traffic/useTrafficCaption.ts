import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/i18n/useFormatters';
import { useLiveTraffic } from './useTraffic';

/** Returns the lines under Traffic in the More hub: "38 visitors on the site now" and "1,284 so far today". */
export function useTrafficCaption(): { caption: string; detail: string | null } {
  const { t } = useTranslation();
  const { toMoment } = useFormatters();
  const { live, now } = useLiveTraffic();
  if (!live) return { caption: t('traffic.caption.none'), detail: null };
  return {
    caption: live.isStale
      ? t('traffic.caption.stale', { count: live.liveVisitors, age: toMoment(live.measuredAt).from(now) })
      : t('traffic.caption.live', { count: live.liveVisitors }),
    detail: live.todayVisitors === null ? null : t('traffic.live.today', { visitors: live.todayVisitors }),
  };
}
