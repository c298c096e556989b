import { useEffect, useMemo, useState } from 'react';
import type { z } from 'zod';
import type { BoundQuery, Entity } from '@/domain/query';
import { matchesSearchFields, selectSearchToken, type SearchFields } from '@/domain/search';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { readCachedItems } from './cachedItems';
import { useIsOffline } from './connectivity';
import { useLiveList, type LiveList } from './useLiveList';
import { useEditedItems } from './useQueuedEdits';

/** Further pages are read without a scroll until this many candidates match. */
const MIN_MATCH_COUNT = 10;
/** Bounds the reads of a search whose token is common and whose other words are not. */
const MAX_REJECTED_COUNT = 300;

export interface SearchSource<Item> {
  collectionPath: string;
  schema: z.ZodType<Item>;
  createQuery(token: string): BoundQuery<Item>;
  getSearchFields(item: Item): SearchFields;
}

export interface SearchResult<Item> extends LiveList<Item> {
  /** True when candidates were left unread, so that a longer search text may find more. */
  isTruncated: boolean;
}

/** Searches a collection by its `searchTokens`, after a debounce. Offline, it searches the cached items instead. */
export function useTokenSearch<Item extends Entity>(
  searchText: string,
  { collectionPath, schema, createQuery, getSearchFields }: SearchSource<Item>,
  { isPaused = false } = {},
): SearchResult<Item> {
  const isOffline = useIsOffline();
  const token = selectSearchToken(searchText);
  const debouncedToken = useDebouncedValue(token);
  const isSearching = token !== null;
  const list = useLiveList(debouncedToken && !isOffline ? createQuery(debouncedToken) : null, {
    isMirrored: false,
    isPaused,
  });

  // The previous token's candidates stay while the next ones load, so typing narrows the list without a blank frame.
  const [loadedItems, setLoadedItems] = useState(list.items);
  if (list.status !== 'loading' && loadedItems !== list.items) setLoadedItems(list.items);

  const cachedItems = useMemo(
    () => (isOffline && isSearching ? readCachedItems(collectionPath, schema) : null),
    [isOffline, isSearching, collectionPath, schema],
  );
  const candidates = useEditedItems(collectionPath, cachedItems ?? loadedItems, schema);
  const items = useMemo(
    () => (isSearching ? candidates.filter((item) => matchesSearchFields(searchText, getSearchFields(item))) : []),
    [isSearching, candidates, searchText, getSearchFields],
  );

  const isSettled = token === debouncedToken;
  const isTruncated = isSettled && list.hasMore && list.items.length - items.length >= MAX_REJECTED_COUNT;
  const hasMore = isSettled && list.hasMore && !isTruncated;
  const { loadMore } = list;
  useEffect(() => {
    if (hasMore && items.length < MIN_MATCH_COUNT) loadMore();
  }, [hasMore, items, loadMore]);

  return {
    ...list,
    items,
    hasMore,
    isTruncated,
    status: isSettled || !isSearching || isOffline ? list.status : 'loading',
    loadMore: () => (hasMore ? loadMore() : undefined),
  };
}
