import { getDateInZone } from '@/domain/traffic/trafficDates';
import { SAMPLE_UTC_OFFSET } from '../sample/sampleTime';

export const SAMPLE_TIME_ZONE = 'Europe/Istanbul';
const DAY_MS = 24 * 60 * 60_000;

/** From Sunday to Saturday. An office furniture shop is quiet at weekends. */
const VISITORS_BY_WEEKDAY = [690, 1340, 1510, 1420, 1380, 1190, 560];
const VIEWS_PER_VISITOR = 2.9;

/** Each page's share of the views of its scope. A null `departmentId` is the whole site. */
const SCOPES = [
  {
    departmentId: null,
    visitorShare: 1,
    pages: {
      '/chairs/poyraz': 0.18,
      '/desks/meltem': 0.135,
      '/bulk-orders': 0.082,
      '/catalog': 0.055,
      '/delivery': 0.034,
      '/warranty': 0.021,
    },
  },
  {
    departmentId: 'sales',
    visitorShare: 0.62,
    pages: { '/chairs/poyraz': 0.29, '/desks/meltem': 0.217, '/bulk-orders': 0.132, '/catalog': 0.088 },
  },
];

/** Returns a number from -1 to 1 that looks random and is the same for the same `seed`. */
const getNoise = (seed: number) => Math.sin(seed * 12.9898 + Math.sin(seed) * 78.233);

/** Returns what the web panel would report for `date` at the time `now`: one request body for each scope. */
export function buildTrafficReports(date: string, now: number) {
  const isToday = date === getDateInZone(now, SAMPLE_TIME_ZONE);
  const elapsedShare = isToday ? (now - Date.parse(`${date}T00:00${SAMPLE_UTC_OFFSET}`)) / DAY_MS : 1;
  const usualVisitors = VISITORS_BY_WEEKDAY[new Date(date).getUTCDay()] ?? 0;
  const dayVisitors = usualVisitors * (1 + 0.12 * getNoise(Date.parse(date) / DAY_MS));
  const liveVisitors = isToday ? 36 + 6 * Math.sin(now / 90_000) + 2 * getNoise(now) : 0;

  return SCOPES.map(({ departmentId, visitorShare, pages }) => {
    const visitors = Math.round(Math.max(dayVisitors * elapsedShare, liveVisitors) * visitorShare);
    const pageViews = Math.round(visitors * VIEWS_PER_VISITOR);
    return {
      departmentId,
      visitors,
      pageViews,
      liveVisitors: Math.round(liveVisitors * visitorShare),
      topPages: Object.entries(pages).map(([path, share]) => ({ path, views: Math.round(pageViews * share) })),
    };
  });
}
