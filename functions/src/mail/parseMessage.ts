import { convert, type HtmlToTextOptions } from 'html-to-text';
import type { FetchMessageObject } from 'imapflow';
import { simpleParser, type AddressObject, type Attachment, type ParsedMail } from 'mailparser';
import { AppError } from '@/domain/errors';
import { normalizeFileName } from '@/domain/files/fileRules';
import type { MailAddress, MailboxName, MailMessage, MailThread } from '@/domain/mail/mail';
import { splitQuotedText } from '@/domain/mail/quotedText';
import { toPreview } from '@/domain/text';
import type { ImapSession } from './imapSession';
import { encodeThreadId } from './threadId';

/** Longer bodies are logs or newsletters, and one text view of that size stalls a phone. */
const MAX_BODY_LENGTH = 100_000;

const HTML_OPTIONS: HtmlToTextOptions = {
  wordwrap: false,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'img', format: 'skip' },
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    ...['td', 'th'].map((selector) => ({ selector, format: 'block' })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, options: { uppercase: false } })),
  ],
};

export interface StoredMessage {
  uid: number;
  isUnread: boolean;
  receivedAt: number;
  mail: ParsedMail;
}

export async function parseFetchedMessage({
  uid,
  flags,
  internalDate,
  source,
}: FetchMessageObject): Promise<StoredMessage> {
  const mail = await simpleParser(source ?? '', { skipHtmlToText: true, skipTextToHtml: true, keepCidLinks: true });
  return { uid, isUnread: !flags?.has('\\Seen'), receivedAt: new Date(internalDate ?? 0).getTime(), mail };
}

/** Reads one whole message of the open mailbox. */
export async function fetchMessage({ client }: ImapSession, uid: number): Promise<StoredMessage> {
  const fetched = await client.fetchOne(uid, { flags: true, internalDate: true, source: true }, { uid: true });
  if (!fetched) throw new AppError('not_found', `uid: message ${uid} does not exist`);
  return parseFetchedMessage(fetched);
}

function listAddresses(header: AddressObject | AddressObject[] = []): MailAddress[] {
  return [header]
    .flat()
    .flatMap(({ value }) => value)
    .flatMap((entry) => entry.group ?? entry)
    .flatMap(({ name, address }) => (address ? [{ name, address }] : []));
}

export function listReplyRecipients(mail: ParsedMail): MailAddress[] {
  const replyTo = listAddresses(mail.replyTo);
  return replyTo.length > 0 ? replyTo : listAddresses(mail.from);
}

/** Returns the Message-IDs from the thread's first message to this one, as a reply's References header lists them. */
export function listReferences({ references, inReplyTo, messageId }: ParsedMail): string[] {
  return (
    [references ?? inReplyTo, messageId]
      .flat()
      .join(' ')
      .match(/<[^\s<>]{1,990}>/g) ?? []
  );
}

export function getThreadId({ mail, uid }: StoredMessage): string {
  return encodeThreadId(listReferences(mail)[0] ?? uid);
}

export function getAttachmentName(attachment: Attachment, index: number): string {
  return normalizeFileName(attachment.filename ?? '') || `attachment-${index + 1}`;
}

function readBody(mail: ParsedMail) {
  const body = mail.text?.trim() || convert(mail.html || '', HTML_OPTIONS);
  return splitQuotedText(body.length > MAX_BODY_LENGTH ? `${body.slice(0, MAX_BODY_LENGTH)} […]` : body);
}

export function toMailThread(message: StoredMessage): MailThread {
  const [sender] = listAddresses(message.mail.from);
  return {
    id: getThreadId(message),
    subject: toPreview(message.mail.subject ?? ''),
    from: toPreview(sender?.name || (sender?.address ?? '')),
    snippet: toPreview(readBody(message.mail).text),
    unread: message.isUnread,
    updatedAt: message.receivedAt,
  };
}

export function toMailMessage({ uid, receivedAt, mail }: StoredMessage, mailbox: MailboxName): MailMessage {
  return {
    id: mail.messageId ?? `${mailbox}:${uid}`,
    mailbox,
    uid,
    subject: mail.subject ?? '',
    from: listAddresses(mail.from)[0] ?? { name: '', address: '' },
    to: listAddresses(mail.to),
    replyTo: listReplyRecipients(mail),
    sentAt: receivedAt,
    ...readBody(mail),
    attachments: mail.attachments.map((attachment, index) => ({
      fileName: getAttachmentName(attachment, index),
      bytes: attachment.size,
    })),
  };
}
