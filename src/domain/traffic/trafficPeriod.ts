import { orderBy, range, sumBy } from 'es-toolkit';
import { addDays } from './trafficDates';
import type { TopPage, TrafficSnapshot } from './trafficSnapshot';

const RANKED_PAGE_COUNT = 10;

export interface TrafficDay {
  date: string;
  /** Null for a date that the panel did not report, which is not the same as no visitors. */
  visitors: number | null;
}

export interface TrafficPeriod {
  /** Every date of the period, oldest first. */
  days: TrafficDay[];
  visitors: number;
  pageViews: number;
  topPages: TopPage[];
}

function rankPages(pages: TopPage[]): TopPage[] {
  const viewsByPath = new Map<string, number>();
  for (const { path, views } of pages) viewsByPath.set(path, (viewsByPath.get(path) ?? 0) + views);
  const totals = Array.from(viewsByPath, ([path, views]) => ({ path, views }));
  return orderBy(totals, ['views', 'path'], ['desc', 'asc']).slice(0, RANKED_PAGE_COUNT);
}

/** Summarizes the `dayCount` days that end on `lastDate`. */
export function summarizePeriod(
  snapshots: readonly TrafficSnapshot[],
  lastDate: string,
  dayCount: number,
): TrafficPeriod {
  const dates = range(1 - dayCount, 1).map((offset) => addDays(lastDate, offset));
  const reported = snapshots.filter(({ date }) => dates.includes(date));
  const visitorsByDate = new Map(reported.map(({ date, visitors }) => [date, visitors]));
  return {
    days: dates.map((date) => ({ date, visitors: visitorsByDate.get(date) ?? null })),
    visitors: sumBy(reported, ({ visitors }) => visitors),
    pageViews: sumBy(reported, ({ pageViews }) => pageViews),
    topPages: rankPages(reported.flatMap(({ topPages }) => topPages)),
  };
}
