import { memoize } from 'es-toolkit';

const DAY_MS = 24 * 60 * 60_000;

const getDateFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' }),
);

/** Returns the calendar date of `epochMs` in `timeZone`, as `YYYY-MM-DD`. */
export function getDateInZone(epochMs: number, timeZone: string): string {
  const [month, day, year] = getDateFormat(timeZone).format(epochMs).split('/');
  return `${year}-${month}-${day}`;
}

/** Adds calendar days to a `YYYY-MM-DD` date. It works in UTC, where every day has 24 hours. */
export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}
