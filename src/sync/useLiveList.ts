import { hasEmptyListFilter, type BoundQuery, type Entity } from '@/domain/query';
import { getListKey } from './cachedItems';
import { useLiveData, type LoadState } from './liveData';
import type { LiveSource } from './liveFeeds';
import { readMirror } from './mirror';
import { watchList, type ListResult } from './watchList';

export interface LiveList<Item> extends ListResult<Item>, LoadState {
  loadMore(): void;
}

function createListSource<Item extends Entity>(query: BoundQuery<Item>, isMirrored: boolean): LiveSource<Item> {
  const key = getListKey(query);
  return {
    key,
    mirrorLimit: isMirrored ? query.pageSize : 0,
    readCached: () => readMirror(key, query.schema),
    subscribe: (onResult, onError) => watchList(query, onResult, onError),
  };
}

/**
 * Returns the live, paged result of `query`; a null `query` is ready and empty. The first page is mirrored for
 * offline use, and is parsed again when read back, so `query.schema` must accept its own output.
 */
export function useLiveList<Item extends Entity>(
  query: BoundQuery<Item> | null,
  { isMirrored = true, isPaused = false } = {},
): LiveList<Item> {
  return useLiveData(query && !hasEmptyListFilter(query) ? createListSource(query, isMirrored) : null, isPaused);
}
