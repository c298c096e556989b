import { getLiveTraffic, type LiveTraffic } from '@/domain/traffic/liveTraffic';
import { queryDepartmentTraffic, queryLatestTraffic, queryTraffic } from '@/domain/traffic/queries';
import { getDateInZone } from '@/domain/traffic/trafficDates';
import type { TrafficSnapshot } from '@/domain/traffic/trafficSnapshot';
import type { Department } from '@/domain/directory/department';
import type { BoundQuery } from '@/domain/query';
import { useNow } from '@/lib/useNow';
import { useAccess, useCompany } from '@/session/sessionStore';
import { useOwnDepartments } from '@/session/useOwnDepartments';
import { useLiveList } from '@/sync/useLiveList';

/** How often the company's date and the age of the live count are evaluated. */
const CLOCK_INTERVAL_MS = 30_000;

function useTrafficQuery(query: BoundQuery<TrafficSnapshot>) {
  const { timeZone } = useCompany();
  const now = useNow(CLOCK_INTERVAL_MS);
  const snapshots = useLiveList(query);
  return { snapshots, now, today: getDateInZone(now, timeZone), live: getLiveTraffic(snapshots.items, now, timeZone) };
}

/** Returns the last 30 days of a department's traffic or, for a null `departmentId`, the whole site's. */
export function useTraffic(departmentId: string | null) {
  return useTrafficQuery(departmentId ? queryDepartmentTraffic({ departmentId }) : queryTraffic({}));
}

/** Returns the whole site's latest visitor count without reading its history. */
export function useLiveTraffic(): { live: LiveTraffic | null; now: number } {
  return useTrafficQuery(queryLatestTraffic({}));
}

/** Returns the departments whose own traffic the user may see. */
export function useTrafficDepartments(): Department[] {
  const departments = useOwnDepartments();
  return useAccess().role === 'manager' ? departments : [];
}
