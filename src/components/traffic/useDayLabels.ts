import moment from 'moment';
import { useTranslation } from 'react-i18next';
import type { TrafficDay } from '@/domain/traffic/trafficPeriod';
import { useFormatters } from '@/i18n/useFormatters';

/** The formatters work in the device's zone, so a company date is passed to them as the device's midnight. */
const toDeviceMidnight = (date: string) => moment(date).valueOf();

export function useDayLabels(today: string) {
  const { t } = useTranslation();
  const { formatDay, formatDate, toMoment } = useFormatters();
  return {
    formatFullDay: (date: string) => (date === today ? t('common.time.today') : formatDay(toDeviceMidnight(date))),
    formatWeekday: (date: string) =>
      date === today ? t('traffic.chart.todayShort') : toMoment(toDeviceMidnight(date)).format('ddd'),
    formatDayOfMonth: (date: string) => (date === today ? t('common.time.today') : formatDate(toDeviceMidnight(date))),
    formatVisitors: ({ visitors }: TrafficDay) =>
      visitors === null ? t('traffic.chart.notReported') : t('traffic.visitors', { count: visitors }),
  };
}
