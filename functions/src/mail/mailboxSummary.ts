import { MAILBOX_SUMMARY_PATH, mailboxSummarySchema } from '@/domain/mail/mail';
import { getDocumentRef, readDocument } from '../core/firestore';
import type { ImapSession } from './imapSession';
import { readThreadPage } from './threadList';

/** Stores the mailbox's unread count and latest thread when they have changed. Returns the mailbox's version. */
export async function refreshMailboxSummary(session: ImapSession): Promise<string> {
  const summaryRef = getDocumentRef(session.account.companyId, MAILBOX_SUMMARY_PATH);
  const [status, storedSummary] = await Promise.all([
    session.client.status('INBOX', {
      messages: true,
      unseen: true,
      uidNext: true,
      uidValidity: true,
      highestModseq: true,
    }),
    readDocument(summaryRef, mailboxSummarySchema),
  ]);
  if (!status) throw new Error('STATUS INBOX failed');

  const version = [status.uidValidity, status.uidNext, status.messages, status.unseen, status.highestModseq].join(':');
  if (version !== storedSummary?.version) {
    const { items } = await readThreadPage(session, null, 1);
    await summaryRef.set({ version, unreadCount: status.unseen ?? 0, latestThread: items[0] ?? null });
  }
  return version;
}

/** Makes each open Inbox reload, and so learn why the mailbox fails. It writes once for an outage. */
export async function clearMailboxVersion(companyId: string): Promise<void> {
  const summaryRef = getDocumentRef(companyId, MAILBOX_SUMMARY_PATH);
  if ((await readDocument(summaryRef, mailboxSummarySchema))?.version) await summaryRef.update({ version: null });
}
