import type { CalendarEvent } from '@/domain/calendar/event';

export const DAY_MS = 86_400_000;
const LONG_PERIOD_MS = 28 * DAY_MS;

/**
 * Returns the period whose summaries hold the event: its UTC day or, when it spans several, its whole four-week blocks.
 * Long events thus share a few summaries, and each has a single copy.
 */
export function getSummaryPeriod(event: Pick<CalendarEvent, 'start' | 'end'>) {
  const isWithinDay = Math.ceil(event.end / DAY_MS) - Math.floor(event.start / DAY_MS) === 1;
  const unitMs = isWithinDay ? DAY_MS : LONG_PERIOD_MS;
  const start = Math.floor(event.start / unitMs) * unitMs;
  const end = Math.ceil(event.end / unitMs) * unitMs;
  return { periodId: `${start / DAY_MS}_${end / DAY_MS}`, start, end };
}
