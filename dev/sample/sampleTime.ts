export const DAY_MINUTES = 24 * 60;
/** The sample company is in Istanbul, which has no clock changes. */
export const SAMPLE_UTC_OFFSET = '+03:00';

export function getPastTime(minutesAgo: number): Date {
  return new Date(Date.now() - minutesAgo * 60_000);
}
