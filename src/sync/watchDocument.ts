import type { z } from 'zod';
import { combineCleanups } from '@/lib/combineCleanups';
import type { SnapshotListener, Unsubscribe } from '@/services/backend';
import { reportUnexpectedError } from '@/services/errorReporting';
import { getServices } from '@/services/services';
import { toAbsolutePath } from './companyDatabase';
import { parseDocument } from './parseDocument';

/** Drops snapshots until the server has confirmed one. Offline, the SDK reports data that it has not cached as absent. */
export function createConfirmedListener<Value>(
  onValue: (value: Value) => void,
  onError: (error: unknown) => void,
): SnapshotListener<Value> {
  let isConfirmed = false;
  return {
    onSnapshot(value, isFromCache) {
      isConfirmed ||= !isFromCache;
      if (isConfirmed) onValue(value);
    },
    onError,
  };
}

/** Listens to one document outside React. `onItem` receives null when it is missing or malformed. */
export function watchDocument<Item>(
  path: string,
  schema: z.ZodType<Item>,
  onItem: (item: Item | null) => void,
  onError: (error: unknown) => void = reportUnexpectedError,
): Unsubscribe {
  return getServices().backend.database.watchDocument(
    toAbsolutePath(path),
    createConfirmedListener((document) => onItem(parseDocument(document, schema)), onError),
  );
}

/** Listens to a few documents. Once all have loaded, `onItems` receives those that exist, in the order of `ids`. */
export function watchDocuments<Item>(
  collectionPath: string,
  ids: readonly string[],
  schema: z.ZodType<Item>,
  onItems: (items: Item[]) => void,
  onError?: (error: unknown) => void,
): Unsubscribe {
  const itemsById = new Map<string, Item | null>();
  function handleItem(itemId: string, item: Item | null): void {
    itemsById.set(itemId, item);
    if (ids.every((id) => itemsById.has(id))) onItems(ids.flatMap((id) => itemsById.get(id) ?? []));
  }

  if (ids.length === 0) onItems([]);
  return combineCleanups(
    ...ids.map((id) => watchDocument(`${collectionPath}/${id}`, schema, (item) => handleItem(id, item), onError)),
  );
}
