import type { SearchObject } from 'imapflow';
import { AppError } from '@/domain/errors';
import type { MailboxName } from '@/domain/mail/mail';

/** `root` is the Message-ID of the thread's first message, or the inbox UID of a message that has none. */
export function encodeThreadId(root: string | number): string {
  return Buffer.from(String(root)).toString('base64url');
}

/** Returns the IMAP search for a thread's messages in `mailbox`, or null when that mailbox can hold none. */
export function buildThreadSearch(threadId: string, mailbox: MailboxName): SearchObject | null {
  const root = Buffer.from(threadId, 'base64url').toString();
  if (/^[1-9]\d{0,8}$/.test(root)) return mailbox === 'inbox' ? { uid: root } : null;
  if (!/^<[^\s<>\p{Cc}]+>$/u.test(root))
    throw new AppError('invalid_argument', 'threadId: does not encode a Message-ID');
  return { or: ['message-id', 'references', 'in-reply-to'].map((name) => ({ header: { [name]: root } })) };
}
