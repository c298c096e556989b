import { delay } from 'es-toolkit';
import moment from 'moment';

const MIDNIGHT_MARGIN_MS = 45_000;

/** Returns the start of today in Europe/Istanbul, the zone of the test devices and the sample company. */
export function getToday() {
  return moment().utcOffset('+03:00').startOf('day');
}

/** Keeps "today" from changing between a test's setup and its assertions. */
export async function waitIfNearMidnight() {
  const remainingMs = getToday().add(1, 'day').diff(moment());
  if (remainingMs < MIDNIGHT_MARGIN_MS) await delay(remainingMs);
}
