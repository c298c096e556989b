import { useMemo } from 'react';
import { listMailThreadsAction, readMailThreadAction } from '@/domain/mail/actions';
import {
  MAILBOX_SUMMARY_PATH,
  mailboxSummarySchema,
  mailMessageSchema,
  mailThreadSchema,
  mergeThreads,
  type MailboxSummary,
  type MailMessage,
  type MailThread,
} from '@/domain/mail/mail';
import { useIsScreenHidden } from '@/lib/useIsScreenHidden';
import { useCompany } from '@/session/sessionStore';
import { callAction } from '@/sync/callAction';
import { useLiveData } from '@/sync/liveData';
import { refreshLiveData } from '@/sync/liveFeeds';
import { useLiveDocument } from '@/sync/useLiveDocument';
import type { LiveList } from '@/sync/useLiveList';
import { createMailSource, MAIL_REQUEST_TIMEOUT_MS } from './mailSource';

const threadListSource = createMailSource('threads', mailThreadSchema, (beforeUid) =>
  callAction(listMailThreadsAction, { beforeUid }, MAIL_REQUEST_TIMEOUT_MS),
);

function createThreadSource(threadId: string) {
  return createMailSource(`thread/${threadId}`, mailMessageSchema, () =>
    callAction(readMailThreadAction, { threadId }, MAIL_REQUEST_TIMEOUT_MS),
  );
}

/** Null without the mail add-on. */
export function useMailboxSummary(): MailboxSummary | null {
  const path = useCompany().mailEnabled ? MAILBOX_SUMMARY_PATH : null;
  return useLiveDocument(path, mailboxSummarySchema, { isPaused: useIsScreenHidden() }).item;
}

export function useMailThreads(): LiveList<MailThread> {
  const list = useLiveData(useCompany().mailEnabled ? threadListSource : null, useIsScreenHidden());
  // A thread's messages can fall on several pages.
  const items = useMemo(() => mergeThreads(list.items), [list.items]);
  return { ...list, items };
}

/** Loading a thread marks it read, so it follows the mailbox only while `isOnScreen`. */
export function useMailMessages(threadId: string, isOnScreen: boolean): LiveList<MailMessage> {
  return useLiveData(useCompany().mailEnabled ? { ...createThreadSource(threadId), lingerMs: 0 } : null, !isOnScreen);
}

export function refreshMailMessages(threadId: string): void {
  refreshLiveData(createThreadSource(threadId).key);
}
