import { notifyManager, QueryClient, skipToken, useQuery } from '@tanstack/react-query';
import { identity, throttle } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { getErrorCode, type ErrorCode } from '@/domain/errors';
import type { Entity } from '@/domain/query';
import { reportUnexpectedError } from '@/services/errorReporting';
import { useIsOffline, watchReconnect } from './connectivity';
import { clearMirror, writeMirror } from './mirror';
import { reuseEqualItems } from './reuseEqualItems';
import type { ListResult, ListSubscription } from './watchList';

/** A listener outlives its last screen by this long, so that going back and forth costs no reads. */
const LINGER_MS = 20_000;
const MIRROR_THROTTLE_MS = 250;
const RETRY_DELAY_MS = 10_000;
/** After these errors the last data stays on screen, and the source is retried. */
const TRANSIENT_ERROR_CODES: readonly ErrorCode[] = ['unavailable', 'rate_limited'];

// The default scheduler is a timer, which delays every live update by a task or a frame.
notifyManager.setScheduler(queueMicrotask);

export const queryClient = new QueryClient({
  // The app has its own notion of being offline.
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

/** `offline` means that nothing is cached. Cached data is `ready`, whatever the connection. */
export type LoadStatus = 'loading' | 'ready' | 'offline' | 'failed';

export interface LoadState {
  status: LoadStatus;
  /** With the status `ready`, the reason why the data is stale. */
  errorCode: ErrorCode | null;
  retry(): void;
}

/** `retry` repeats only the request that failed. Without it, a retry subscribes again. */
type SourceErrorHandler = (error: unknown, retry?: () => void) => void;

export interface LiveSource<Item> {
  /** Identifies the data in react-query and in the mirror. */
  key: string;
  /** How many leading items to mirror. */
  mirrorLimit: number;
  /** How long the listener outlives its last observer. Zero for a source whose reads have side effects. */
  lingerMs?: number;
  readCached(): Item[] | null;
  subscribe(onResult: (result: ListResult<Item>) => void, onError: SourceErrorHandler): ListSubscription;
}

interface LiveState<Item> extends ListResult<Item> {
  errorCode: ErrorCode | null;
}

interface Feed {
  source: LiveSource<unknown>;
  subscription: ListSubscription;
  observerCount: number;
  lingerTimer?: ReturnType<typeof setTimeout>;
}

const LIVE_KEY_PREFIX = 'live';
const NO_ITEMS: never[] = [];
const feeds = new Map<string, Feed>();

function getQueryKey(key: string | null) {
  return [LIVE_KEY_PREFIX, key];
}

function getLiveState(key: string): LiveState<unknown> | null | undefined {
  return queryClient.getQueryData(getQueryKey(key));
}

/** Connects a source's listener to react-query and the mirror. */
function connectSource(source: LiveSource<unknown>): ListSubscription {
  const setState = (state: LiveState<unknown>) => queryClient.setQueryData(getQueryKey(source.key), state);
  const saveItems = throttle(
    (items: unknown[]) => writeMirror(source.key, items.slice(0, source.mirrorLimit)),
    MIRROR_THROTTLE_MS,
    { edges: ['trailing'] },
  );
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const subscription = source.subscribe(
    (result) => {
      clearTimeout(retryTimer);
      setState({ ...result, errorCode: null });
      if (source.mirrorLimit > 0) saveItems(result.items);
    },
    (error, retry = () => refreshLiveData(source.key)) => {
      reportUnexpectedError(error);
      clearTimeout(retryTimer);
      const errorCode = getErrorCode(error);
      const isTransient = TRANSIENT_ERROR_CODES.includes(errorCode);
      if (isTransient) retryTimer = setTimeout(retry, RETRY_DELAY_MS);
      else saveItems.cancel();
      const keptItems = isTransient ? getLiveState(source.key)?.items : null;
      setState({ items: keptItems ?? NO_ITEMS, hasMore: false, errorCode });
      if (errorCode === 'forbidden') clearMirror(source.key).catch(reportUnexpectedError);
    },
  );
  return {
    ...subscription,
    unsubscribe() {
      clearTimeout(retryTimer);
      saveItems.cancel();
      subscription.unsubscribe();
    },
  };
}

function stopFeed(feed: Feed): void {
  clearTimeout(feed.lingerTimer);
  feed.subscription.unsubscribe();
  feeds.delete(feed.source.key);
  queryClient.removeQueries({
    queryKey: getQueryKey(feed.source.key),
    predicate: (query) => query.getObserversCount() === 0,
  });
}

function restartFeed(feed: Feed | undefined): void {
  if (!feed) return;
  queryClient.setQueryData(getQueryKey(feed.source.key), null);
  refreshLiveData(feed.source.key);
}

/** Stale data stays on screen during the retry. A failure without data becomes `loading`. */
function retryFeed(key: string): void {
  if (getLiveState(key)?.items.length) refreshLiveData(key);
  else restartFeed(feeds.get(key));
}

/** Shares one listener among all the observers of a source. Returns the function that releases it. */
function retainFeed(source: LiveSource<unknown>): () => void {
  const feed: Feed = feeds.get(source.key) ?? { source, subscription: connectSource(source), observerCount: 0 };
  feeds.set(source.key, feed);
  clearTimeout(feed.lingerTimer);
  feed.observerCount += 1;
  return () => {
    feed.observerCount -= 1;
    if (feed.observerCount === 0 && feeds.get(source.key) === feed)
      feed.lingerTimer = setTimeout(() => stopFeed(feed), source.lingerMs ?? LINGER_MS);
  };
}

watchReconnect(() => {
  for (const key of feeds.keys()) if (getLiveState(key)?.errorCode) retryFeed(key);
});

/** Discards all cached data and listens again. Used when the user's role or departments change. */
export function resetLiveData(): void {
  clearMirror().catch(reportUnexpectedError);
  for (const feed of feeds.values()) {
    if (feed.observerCount > 0) restartFeed(feed);
    else stopFeed(feed);
  }
}

/** Subscribes to a source again, and keeps showing its current data meanwhile. */
export function refreshLiveData(key: string): void {
  const feed = feeds.get(key);
  if (!feed) return;
  feed.subscription.unsubscribe();
  feed.subscription = connectSource(feed.source);
}

/** Stops the sources whose key starts with `keyPrefix`, and removes their data from memory and from the mirror. */
export function discardLiveData(keyPrefix: string): void {
  for (const [key, feed] of feeds) if (key.startsWith(keyPrefix)) stopFeed(feed);
  queryClient.setQueriesData({ predicate: ({ queryKey }) => String(queryKey[1]).startsWith(keyPrefix) }, null);
  clearMirror(keyPrefix).catch(reportUnexpectedError);
}

export function stopLiveData(): void {
  feeds.forEach(stopFeed);
  queryClient.clear();
}

function getLoadStatus(state: LiveState<unknown> | null | undefined, isOffline: boolean): LoadStatus {
  if (state) return state.errorCode && state.items.length === 0 ? 'failed' : 'ready';
  return isOffline ? 'offline' : 'loading';
}

function reuseEqualState(previousData: unknown, nextData: unknown): unknown {
  const [previous, next] = [previousData, nextData] as (LiveState<Entity> | null | undefined)[];
  if (!previous || !next) return next;
  const items = reuseEqualItems(previous.items, next.items);
  const isUnchanged =
    items === previous.items && next.hasMore === previous.hasMore && next.errorCode === previous.errorCode;
  return isUnchanged ? previous : { ...next, items };
}

queryClient.setQueryDefaults([LIVE_KEY_PREFIX], { structuralSharing: reuseEqualState });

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
    loadMore: () => feeds.get(key ?? '')?.subscription.loadMore?.(),
    retry: () => retryFeed(key ?? ''),
  };
}
