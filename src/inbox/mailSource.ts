import type { z } from 'zod';
import { MAILBOX_SUMMARY_PATH, mailboxSummarySchema } from '@/domain/mail/mail';
import type { LiveSource } from '@/sync/liveFeeds';
import { readMirror } from '@/sync/mirror';
import { watchDocument } from '@/sync/watchDocument';

/** Starts the key of everything cached from the mailbox, its summary document included. */
export const MAIL_KEY_PREFIX = 'mail?';
/** A request is several IMAP or SMTP exchanges. */
export const MAIL_REQUEST_TIMEOUT_MS = 40_000;

const MIRRORED_ITEM_COUNT = 100;

interface MailPage<Item> {
  items: Item[];
  version: string;
  nextUid?: number | null;
}

/** Presents proxied mail as live data. The first page loads again whenever the mailbox summary's version changes. */
export function createMailSource<Item>(
  name: string,
  schema: z.ZodType<Item>,
  fetchPage: (beforeUid: number | null) => Promise<MailPage<Item>>,
): LiveSource<Item> {
  const key = MAIL_KEY_PREFIX + name;
  return {
    key,
    mirrorLimit: MIRRORED_ITEM_COUNT,
    readCached: () => readMirror(key, schema),

    subscribe(onResult, onError) {
      let pages: MailPage<Item>[] = [];
      let isStopped = false;
      let pendingWork = Promise.resolve();

      /** Fetches pages after `keptPages` until there are `pageCount`, or the mailbox ends. */
      async function loadPages(keptPages: MailPage<Item>[], pageCount: number): Promise<void> {
        const loadedPages = [...keptPages];
        do loadedPages.push(await fetchPage(loadedPages.at(-1)?.nextUid ?? null));
        while (loadedPages.length < pageCount && loadedPages.at(-1)?.nextUid);
        pages = loadedPages;
        if (!isStopped)
          onResult({ items: pages.flatMap((page) => page.items), hasMore: Boolean(pages.at(-1)?.nextUid) });
      }

      /** Runs `task` after the tasks before it, so that each sees the pages that they loaded. */
      function enqueueTask(task: () => Promise<void>): void {
        pendingWork = pendingWork
          .then(() => (isStopped ? undefined : task()))
          .catch((error: unknown) => {
            if (!isStopped) onError(error, () => enqueueTask(task));
          });
      }

      function refreshPages(version: string | null | undefined): void {
        enqueueTask(async () => {
          if (pages.length === 0 || pages[0]?.version !== version) await loadPages([], pages.length);
        });
      }

      const stopWatching = watchDocument(
        MAILBOX_SUMMARY_PATH,
        mailboxSummarySchema,
        (summary) => refreshPages(summary?.version),
        onError,
      );
      return {
        loadMore() {
          const pageCount = pages.length + 1;
          enqueueTask(async () => {
            if (pages.length < pageCount && pages.at(-1)?.nextUid) await loadPages(pages, pageCount);
          });
        },
        unsubscribe() {
          isStopped = true;
          stopWatching();
        },
      };
    },
  };
}
