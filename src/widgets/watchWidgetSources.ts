import { compact } from 'es-toolkit';
import { userSchema, type User } from '@/domain/directory/user';
import { queryLatestTraffic } from '@/domain/traffic/queries';
import type { TrafficSnapshot } from '@/domain/traffic/trafficSnapshot';
import { WIDGET_SNAPSHOTS_PATH, widgetSnapshotSchema, type WidgetSnapshot } from '@/domain/widgets/widgetSnapshot';
import type { Unsubscribe } from '@/services/backend';
import { watchDocument } from '@/sync/watchDocument';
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
  const usersById = new Map<string, User | null>();
  const snapshotsById = new Map<string, WidgetSnapshot | null>();
  let trafficSnapshots: TrafficSnapshot[] | null = null;

  function emitSources(): void {
    const hasAllDocuments =
      favoriteIds.every((id) => usersById.has(id)) && departmentIds.every((id) => snapshotsById.has(id));
    if (!trafficSnapshots || !hasAllDocuments) return;
    onChange({
      favorites: compact(favoriteIds.map((id) => usersById.get(id))),
      snapshots: compact([...snapshotsById.values()]),
      trafficSnapshots,
    });
  }

  function createSetter<Item>(itemsById: Map<string, Item>, id: string) {
    return (item: Item) => {
      itemsById.set(id, item);
      emitSources();
    };
  }

  const unsubscribers = [
    ...favoriteIds.map((id) => watchDocument(`users/${id}`, userSchema, createSetter(usersById, id))),
    ...departmentIds.map((id) =>
      watchDocument(`${WIDGET_SNAPSHOTS_PATH}/${id}`, widgetSnapshotSchema, createSetter(snapshotsById, id)),
    ),
    watchList(queryLatestTraffic({}), ({ items }) => {
      trafficSnapshots = items;
      emitSources();
    }).unsubscribe,
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
