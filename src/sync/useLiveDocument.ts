import type { z } from 'zod';
import type { Entity } from '@/domain/query';
import { findCachedItem, getDocumentKey } from './cachedItems';
import { isDocumentPath, splitDocumentPath } from './documentPath';
import { useLiveData, type LoadState } from './liveData';
import type { LiveSource } from './liveFeeds';
import { watchDocument } from './watchDocument';

export interface LiveDocument<Item> extends LoadState {
  /** Null with status `ready` means that the document does not exist. */
  item: Item | null;
}

type DocumentMode = 'live' | 'once';

function createDocumentSource<Item extends Entity>(
  path: string,
  schema: z.ZodType<Item>,
  mode: DocumentMode,
): LiveSource<Item> {
  const { collectionPath, id } = splitDocumentPath(path);
  return {
    key: `${getDocumentKey(collectionPath, id)}#${mode}`,
    mirrorLimit: 1,
    readCached() {
      const item = findCachedItem(collectionPath, id, schema);
      return item && [item];
    },
    subscribe(onResult, onError) {
      function handleItem(item: Item | null): void {
        onResult({ items: item ? [item] : [], hasMore: false });
        if (mode === 'once') unsubscribe();
      }
      const unsubscribe = watchDocument(path, schema, handleItem, onError);
      return { unsubscribe };
    },
  };
}

function useDocument<Item extends Entity>(
  path: string | null,
  schema: z.ZodType<Item>,
  mode: DocumentMode,
  isPaused = false,
): LiveDocument<Item> {
  const { items, status, errorCode, retry } = useLiveData(
    path && isDocumentPath(path) ? createDocumentSource(path, schema, mode) : null,
    isPaused,
  );
  return { item: items[0] ?? null, status, errorCode, retry };
}

/** Returns the live document at `path`, relative to the company. A null `path` is ready and absent. */
export function useLiveDocument<Item extends Entity>(
  path: string | null,
  schema: z.ZodType<Item>,
  { isPaused = false } = {},
): LiveDocument<Item> {
  return useDocument(path, schema, 'live', isPaused);
}

/** Like `useLiveDocument`, but stops listening after the server's first answer. */
export function useDocumentOnce<Item extends Entity>(path: string | null, schema: z.ZodType<Item>): LiveDocument<Item> {
  return useDocument(path, schema, 'once');
}
