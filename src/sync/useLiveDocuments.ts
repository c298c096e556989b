import type { z } from 'zod';
import type { Entity } from '@/domain/query';
import { getDocumentKey } from './cachedItems';
import { useLiveData, type LoadState } from './liveData';
import type { LiveSource } from './liveFeeds';
import { readMirror } from './mirror';
import { watchDocuments } from './watchDocument';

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
    subscribe: (onResult, onError) => ({
      unsubscribe: watchDocuments(collectionPath, ids, schema, (items) => onResult({ items, hasMore: false }), onError),
    }),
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
