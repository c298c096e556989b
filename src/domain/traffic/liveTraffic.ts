import { getDateInZone } from './trafficDates';
import type { TrafficSnapshot } from './trafficSnapshot';

/** A panel that reports once a minute may miss a few reports before its count stops being live. */
const MAX_LIVE_AGE_MS = 5 * 60_000;
/** A calendar date has ended in every time zone this long after its midnight in UTC. */
const DATE_END_OFFSET_MS = 36 * 60 * 60_000;

export interface LiveTraffic {
  liveVisitors: number;
  measuredAt: number;
  isStale: boolean;
  /** Null until the panel has reported the company's current date. */
  todayVisitors: number | null;
}

/** Returns the latest visitor count of `snapshots`, which are ordered by date, newest first. */
export function getLiveTraffic(
  snapshots: readonly TrafficSnapshot[],
  now: number,
  timeZone: string,
): LiveTraffic | null {
  const today = getDateInZone(now, timeZone);
  const latest = snapshots.find(({ date }) => date <= today);
  if (!latest) return null;
  // An import of history writes old dates at the current time, which must not make their counts live.
  const measuredAt = Math.min(latest.updatedAt, Date.parse(latest.date) + DATE_END_OFFSET_MS);
  return {
    liveVisitors: latest.liveVisitors,
    measuredAt,
    isStale: now - measuredAt > MAX_LIVE_AGE_MS,
    todayVisitors: latest.date === today ? latest.visitors : null,
  };
}
