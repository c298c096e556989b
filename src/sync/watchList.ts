import { uniqBy } from 'es-toolkit';
import type { BoundQuery, Entity } from '@/domain/query';
import type { QueryRange, StoredDocument, Unsubscribe } from '@/services/backend';
import { reportUnexpectedError } from '@/services/errorReporting';
import { getServices } from '@/services/services';
import { toAbsolutePath } from './companyDatabase';
import { parseDocument } from './parseDocument';
import { createConfirmedListener } from './watchDocument';

/** Later pages grow up to this multiple of the page size, so that a long scroll needs few listeners. */
const MAX_PAGE_SIZE_FACTOR = 4;

export interface ListResult<Item> {
  items: Item[];
  hasMore: boolean;
}

export interface ListSubscription {
  loadMore?(): void;
  unsubscribe: Unsubscribe;
}

interface Page {
  range: QueryRange;
  /** Null until the page's first snapshot. */
  documents: StoredDocument[] | null;
  unsubscribe?: Unsubscribe;
}

/**
 * Listens to a paged query outside React. Only the last page has a limit; each earlier page ends at the cursor
 * where the next one starts, so inserts and deletes leave no gap between pages.
 */
export function watchList<Item extends Entity>(
  query: BoundQuery<Item>,
  onResult: (result: ListResult<Item>) => void,
  onError: (error: unknown) => void = reportUnexpectedError,
): Required<ListSubscription> {
  const absoluteQuery = { ...query, path: toAbsolutePath(query.path) };
  const parsedItems = new WeakMap<StoredDocument, Item | null>();
  const pages: Page[] = [];

  function getItem(document: StoredDocument): Item | null {
    if (!parsedItems.has(document)) parsedItems.set(document, parseDocument(document, query.schema));
    return parsedItems.get(document) ?? null;
  }

  function isPageFull(page: Page): boolean {
    return page.documents?.length === page.range.limit;
  }

  function emitResult(): void {
    const items = pages.flatMap((page) => page.documents ?? []).flatMap((document) => getItem(document) ?? []);
    const hasMore = pages.some((page) => page.documents === null || isPageFull(page));
    // A document that moves between pages can be in both until the second listener fires.
    onResult({ items: uniqBy(items, (item) => item.id), hasMore });
  }

  function subscribeToPage(page: Page): void {
    const unsubscribePrevious = page.unsubscribe;
    const listener = createConfirmedListener((documents: StoredDocument[]) => {
      page.documents = documents;
      emitResult();
    }, onError);
    page.unsubscribe = getServices().backend.database.watchQuery(absoluteQuery, page.range, listener);
    unsubscribePrevious?.();
  }

  function appendPage(startAfter?: unknown): void {
    const limit = query.pageSize * Math.min(pages.length + 1, MAX_PAGE_SIZE_FACTOR);
    const page: Page = { range: { startAfter, limit }, documents: null };
    pages.push(page);
    subscribeToPage(page);
  }

  appendPage();
  return {
    loadMore() {
      const lastPage = pages.at(-1);
      if (!lastPage || !isPageFull(lastPage)) return;
      const cursor = lastPage.documents?.at(-1)?.cursor;
      lastPage.range = { startAfter: lastPage.range.startAfter, endAt: cursor };
      subscribeToPage(lastPage);
      appendPage(cursor);
    },
    unsubscribe() {
      for (const page of pages.splice(0)) page.unsubscribe?.();
    },
  };
}
