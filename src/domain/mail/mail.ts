import { z } from 'zod';
import { makeNullable } from '../fields';

export const MAX_REPLY_LENGTH = 20_000;
export const MAILBOX_SUMMARY_PATH = 'mail/summary';

/** The Message-ID of the thread's first message, in base64url. */
export const mailThreadIdSchema = z.string().regex(/^[\w-]{1,1400}$/, 'must be a mail thread id');

const mailAddressSchema = z.object({ name: z.string(), address: z.string() });
export type MailAddress = z.infer<typeof mailAddressSchema>;

export const mailThreadSchema = z.object({
  id: z.string(),
  subject: z.string(),
  from: z.string(),
  snippet: z.string(),
  unread: z.boolean(),
  updatedAt: z.number(),
});
export type MailThread = z.infer<typeof mailThreadSchema>;

export const mailboxNameSchema = z.enum(['inbox', 'sent']);
export type MailboxName = z.infer<typeof mailboxNameSchema>;

export const mailMessageSchema = z.object({
  id: z.string(),
  mailbox: mailboxNameSchema,
  uid: z.number(),
  subject: z.string(),
  from: mailAddressSchema,
  to: z.array(mailAddressSchema),
  /** Where a reply goes: the Reply-To addresses, or else the sender. */
  replyTo: z.array(mailAddressSchema),
  sentAt: z.number(),
  /** Plain text. The server converts HTML, so nothing in a message can run or load on a phone. */
  text: z.string(),
  quotedText: z.string(),
  attachments: z.array(z.object({ fileName: z.string(), bytes: z.number() })),
});
export type MailMessage = z.infer<typeof mailMessageSchema>;

/** What the server last saw in the mailbox. Phones listen to it for the badge, and reload when `version` changes. */
export const mailboxSummarySchema = z.object({
  id: z.string(),
  /** Null while the server cannot read the mailbox. */
  version: makeNullable(z.string()),
  /** Null until the server has first read the mailbox. */
  unreadCount: makeNullable(z.number()),
  latestThread: makeNullable(mailThreadSchema),
});
export type MailboxSummary = z.infer<typeof mailboxSummarySchema>;

/** Merges entries of the same thread. `threads` is newest first, and a thread is unread when any entry is. */
export function mergeThreads(threads: readonly MailThread[]): MailThread[] {
  const threadsById = new Map<string, MailThread>();
  for (const thread of threads) {
    const newest = threadsById.get(thread.id) ?? thread;
    threadsById.set(thread.id, { ...newest, unread: newest.unread || thread.unread });
  }
  return [...threadsById.values()];
}
