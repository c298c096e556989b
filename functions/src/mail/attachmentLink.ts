import type { z } from 'zod';
import { AppError } from '@/domain/errors';
import { assertFileAllowed, contentTypeSchema } from '@/domain/files/fileRules';
import type { getMailAttachmentLinkAction } from '@/domain/mail/actions';
import { deriveId } from '../core/hash';
import { createDownloadLink, saveFile } from '../files/fileStore';
import { openMailbox, type ImapSession } from './imapSession';
import { fetchMessage, getAttachmentName } from './parseMessage';

/** Copies an attachment to the file store's staging area, which expires, and returns a short-lived link to the copy. */
export async function createAttachmentLink(
  session: ImapSession,
  { mailbox, uid, attachmentIndex }: z.infer<typeof getMailAttachmentLinkAction.input>,
): Promise<{ url: string }> {
  await openMailbox(session, mailbox);
  const attachment = (await fetchMessage(session, uid)).mail.attachments[attachmentIndex];
  if (!attachment)
    throw new AppError('not_found', `attachmentIndex: message ${uid} has no attachment ${attachmentIndex}`);

  const fileName = getAttachmentName(attachment, attachmentIndex);
  const content = new Uint8Array(attachment.content);
  assertFileAllowed({ fileName, bytes: content.length, leadingBytes: content });

  const key = `staging/${deriveId(session.account.companyId, mailbox, String(uid), String(attachmentIndex))}`;
  await saveFile(key, content, contentTypeSchema.catch('application/octet-stream').parse(attachment.contentType));
  return createDownloadLink(key, fileName);
}
