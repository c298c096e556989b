import { userSchema, type User } from '@/domain/directory/user';
import { queryLatestTraffic } from '@/domain/traffic/queries';
import type { TrafficSnapshot } from '@/domain/traffic/trafficSnapshot';
import { WIDGET_SNAPSHOTS_PATH, widgetSnapshotSchema, type WidgetSnapshot } from '@/domain/widgets/widgetSnapshot';
import { combineCleanups } from '@/lib/combineCleanups';
import type { Unsubscribe } from '@/services/backend';
import { watchDocuments } from '@/sync/watchDocument';
import { watchList } from '@/sync/watchList';

export interface WidgetSources {
  favorites: User[];
  snapshots: WidgetSnapshot[];
  trafficSnapshots: TrafficSnapshot[];
}

/** Calls `onChange` once every document that the widgets draw has loaded, and after each later change. */
export function watchWidgetSources(
  favoriteIds: string[],
  departmentIds: string[],
  onChange: (sources: WidgetSources) => void,
): Unsubscribe {
  const loadedSources: Partial<WidgetSources> = {};

  function updateSources(changes: Partial<WidgetSources>): void {
    const { favorites, snapshots, trafficSnapshots } = Object.assign(loadedSources, changes);
    if (favorites && snapshots && trafficSnapshots) onChange({ favorites, snapshots, trafficSnapshots });
  }

  return combineCleanups(
    watchDocuments('users', favoriteIds, userSchema, (favorites) => updateSources({ favorites })),
    watchDocuments(WIDGET_SNAPSHOTS_PATH, departmentIds, widgetSnapshotSchema, (snapshots) =>
      updateSources({ snapshots }),
    ),
    watchList(queryLatestTraffic({}), ({ items }) => updateSources({ trafficSnapshots: items })).unsubscribe,
  );
}
