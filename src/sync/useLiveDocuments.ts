import type { z } from 'zod';
import type { Entity } from '@/domain/query';
import { getDocumentKey } from './cachedItems';
import { useLiveData, type LiveSource, type LoadState } from './liveData';
import { readMirror } from './mirror';
import { watchDocument } from './watchDocument';

function createDocumentsSource<Item extends Entity>(
  collectionPath: string,
  ids: readonly string[],
  schema: z.ZodType<Item>,
): LiveSource<Item> {
  const key = getDocumentKey(collectionPath, ids.join());
  return {
    key,
    mirrorLimit: ids.length,
    readCached: () => readMirror(key, schema),
    subscribe(onResult, onError) {
      const itemsById = new Map<string, Item | null>();
      function handleItem(itemId: string, item: Item | null): void {
        itemsById.set(itemId, item);
        if (!ids.every((id) => itemsById.has(id))) return;
        onResult({ items: ids.flatMap((id) => itemsById.get(id) ?? []), hasMore: false });
      }
      const unsubscribes = ids.map((id) =>
        watchDocument(`${collectionPath}/${id}`, schema, (item) => handleItem(id, item), onError),
      );
      return { unsubscribe: () => unsubscribes.forEach((unsubscribe) => unsubscribe()) };
    },
  };
}

/** Returns those of a few documents that exist, such as the counts of each of the user's departments. */
export function useLiveDocuments<Item extends Entity>(
  collectionPath: string,
  ids: readonly string[],
  schema: z.ZodType<Item>,
  { isPaused = false } = {},
): LoadState & { items: Item[] } {
  return useLiveData(ids.length > 0 ? createDocumentsSource(collectionPath, ids, schema) : null, isPaused);
}
