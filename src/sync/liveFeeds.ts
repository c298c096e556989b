import { throttle } from 'es-toolkit';
import { getErrorCode, type ErrorCode } from '@/domain/errors';
import type { Entity } from '@/domain/query';
import { reportUnexpectedError } from '@/services/errorReporting';
import { watchReconnect } from './connectivity';
import { clearMirror, writeMirror } from './mirror';
import { queryClient } from './queryClient';
import { reuseEqualItems } from './reuseEqualItems';
import type { ListResult, ListSubscription } from './watchList';

/** A listener outlives its last screen by this long, so that going back and forth costs no reads. */
export const LINGER_MS = 20_000;
const MIRROR_THROTTLE_MS = 250;
/** A resumed list reloads the pages that it shows, up to this many items, so that it keeps its scroll position. */
const MAX_RESTORED_ITEM_COUNT = 300;
const RETRY_DELAY_MS = 10_000;
/** After these errors the last data stays on screen, and the source is retried. */
const TRANSIENT_ERROR_CODES: readonly ErrorCode[] = ['unavailable', 'rate_limited'];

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

export interface LiveState<Item> extends ListResult<Item> {
  errorCode: ErrorCode | null;
}

interface Feed {
  source: LiveSource<unknown>;
  subscription: ListSubscription;
  observerCount: number;
  lingerTimer?: ReturnType<typeof setTimeout>;
}

const LIVE_KEY_PREFIX = 'live';
export const NO_ITEMS: never[] = [];
const feeds = new Map<string, Feed>();

export function getQueryKey(key: string | null) {
  return [LIVE_KEY_PREFIX, key];
}

function getLiveState(key: string): LiveState<unknown> | null | undefined {
  return queryClient.getQueryData(getQueryKey(key));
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

/** Connects a source's listener to react-query and the mirror. */
function connectSource(source: LiveSource<unknown>): ListSubscription {
  const setState = (state: LiveState<unknown>) => queryClient.setQueryData(getQueryKey(source.key), state);
  const saveItems = throttle(
    (items: unknown[]) => writeMirror(source.key, items.slice(0, source.mirrorLimit)),
    MIRROR_THROTTLE_MS,
    { edges: ['trailing'] },
  );
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let minItemCount = Math.min(getLiveState(source.key)?.items.length ?? 0, MAX_RESTORED_ITEM_COUNT);

  const subscription = source.subscribe(
    (result) => {
      clearTimeout(retryTimer);
      if (result.hasMore && result.items.length < minItemCount) return subscription.loadMore?.();
      minItemCount = 0;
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
export function retryFeed(key: string): void {
  if (getLiveState(key)?.items.length) refreshLiveData(key);
  else restartFeed(feeds.get(key));
}

export function loadNextPage(key: string): void {
  feeds.get(key)?.subscription.loadMore?.();
}

/** Shares one listener among all the observers of a source. Returns the function that releases it. */
export function retainFeed(source: LiveSource<unknown>): () => void {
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
