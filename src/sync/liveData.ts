import { skipToken, useQuery } from '@tanstack/react-query';
import { identity } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import type { ErrorCode } from '@/domain/errors';
import type { Entity } from '@/domain/query';
import { useIsOffline } from './connectivity';
import {
  getQueryKey,
  LINGER_MS,
  loadNextPage,
  NO_ITEMS,
  retainFeed,
  retryFeed,
  type LiveSource,
  type LiveState,
} from './liveFeeds';

/** `offline` means that nothing is cached. Cached data is `ready`, whatever the connection. */
export type LoadStatus = 'loading' | 'ready' | 'offline' | 'failed';

export interface LoadState {
  status: LoadStatus;
  /** With the status `ready`, the reason why the data is stale. */
  errorCode: ErrorCode | null;
  retry(): void;
}

function getLoadStatus(state: LiveState<unknown> | null | undefined, isOffline: boolean): LoadStatus {
  if (state) return state.errorCode && state.items.length === 0 ? 'failed' : 'ready';
  return isOffline ? 'offline' : 'loading';
}

/**
 * Renders the mirrored data first and live data afterwards. A null `source` is ready and empty.
 * While `isPaused`, the last data stays and no listener is held.
 */
export function useLiveData<Item extends Entity>(source: LiveSource<Item> | null, isPaused = false) {
  const key = source?.key ?? null;
  const isOffline = useIsOffline();
  const { data: state } = useQuery<LiveState<Item> | null>({
    queryKey: getQueryKey(key),
    queryFn: skipToken,
    gcTime: 2 * LINGER_MS,
    // With `select`, `structuralSharing` also spans a change of key, so a new filter renders only the rows that differ.
    select: identity,
    // A hidden screen does not render the updates that its lingering listener still receives.
    notifyOnChangeProps: isPaused ? [] : ['data'],
    initialData() {
      const items = source ? source.readCached() : NO_ITEMS;
      return items && { items, hasMore: false, errorCode: null };
    },
  });

  // Not `useEffectEvent`: in React 19.2 it keeps its first closure inside a `memo` component.
  const sourceRef = useRef(source);
  useEffect(() => {
    sourceRef.current = source;
  });
  useEffect(() => (sourceRef.current && !isPaused ? retainFeed(sourceRef.current) : undefined), [key, isPaused]);

  return {
    items: state?.items ?? NO_ITEMS,
    hasMore: state?.hasMore ?? false,
    status: getLoadStatus(state, isOffline),
    errorCode: state?.errorCode ?? null,
    loadMore: () => loadNextPage(key ?? ''),
    retry: () => retryFeed(key ?? ''),
  };
}
