import type { Formatters } from '@/i18n/formatters';
import { getDayRange, type TimeRange } from './calendarTime';

/** `Thu 7 Jan, 09:00 – 10:00`, with the second day too when the range passes midnight. */
export function formatTimeRange({ start, end }: TimeRange, { formatDay, formatTime }: Formatters): string {
  const formatDayAndTime = (time: number) => `${formatDay(time)}, ${formatTime(time)}`;
  return `${formatDayAndTime(start)} – ${end < getDayRange(start).end ? formatTime(end) : formatDayAndTime(end)}`;
}
