import { warn } from 'firebase-functions/logger';
import type { ParsedMail } from 'mailparser';
import { createTransport } from 'nodemailer';
import MailComposer from 'nodemailer/lib/mail-composer';
import type { z } from 'zod';
import { userSchema } from '@/domain/directory/user';
import { AppError } from '@/domain/errors';
import { RECIPIENT_REFUSED_REASON, type sendMailReplyAction } from '@/domain/mail/actions';
import { requireDocument } from '../core/firestore';
import { getUserRef } from '../core/users';
import { openMailbox, type ImapSession } from './imapSession';
import { readMailServer, type MailAccount } from './mailAccount';
import { fetchMessage, getThreadId, listReferences, listReplyRecipients } from './parseMessage';
import { sendOnce } from './replyLedger';

type ReplyInput = z.infer<typeof sendMailReplyAction.input>;

function buildReplyHeaders(parent: ParsedMail) {
  const subject = parent.subject ?? '';
  return {
    to: listReplyRecipients(parent),
    subject: /^(re|ynt)\s*:/i.test(subject) ? subject : `Re: ${subject}`,
    inReplyTo: parent.messageId,
    references: listReferences(parent),
  };
}

async function submitMessage(account: MailAccount, recipients: string[], source: Buffer): Promise<void> {
  const { options, needsStartTls } = readMailServer('MAIL_SMTP_URL');
  const transport = createTransport({
    ...options,
    requireTLS: needsStartTls,
    auth: { user: account.user, pass: account.password },
  });
  try {
    await transport.sendMail({ envelope: { from: account.address, to: recipients }, raw: source });
  } catch (error) {
    const code = error instanceof Error && 'code' in error ? error.code : null;
    warn('The SMTP submission failed', { companyId: account.companyId, code });
    if (code === 'EENVELOPE')
      throw new AppError('invalid_argument', 'The mail server refused the recipients', RECIPIENT_REFUSED_REASON);
    throw new AppError(
      code === 'EAUTH' ? 'not_configured' : 'unavailable',
      'The mail server did not accept the message',
    );
  }
}

async function saveToSent(session: ImapSession, messageId: string, source: Buffer): Promise<void> {
  const { path } = await openMailbox(session, 'sent');
  // An earlier attempt may have saved it, and some providers save submitted mail themselves.
  const copies = (await session.client.search({ header: { 'message-id': messageId } })) || [];
  if (copies.length === 0) await session.client.append(path, source, ['\\Seen']);
}

export async function sendReply(
  session: ImapSession,
  userId: string,
  { replyId, threadId, parentUid, text }: ReplyInput,
): Promise<void> {
  const { account, client } = session;
  const user = await requireDocument(getUserRef(account.companyId, userId), userSchema);
  await openMailbox(session, 'inbox');
  const parent = await fetchMessage(session, parentUid);
  // A server that renumbers its mailbox would otherwise send the reply to a stranger.
  if (getThreadId(parent) !== threadId)
    throw new AppError('not_found', `parentUid: message ${parentUid} is not in this thread`);

  const headers = buildReplyHeaders(parent.mail);
  const messageId = `<${replyId}@${account.address.split('@')[1]}>`;
  const source = await new MailComposer({
    ...headers,
    from: { name: user.name, address: account.address },
    messageId,
    text,
  })
    .compile()
    .build();
  const recipients = headers.to.map(({ address }) => address);

  await sendOnce(account.companyId, replyId, () => submitMessage(account, recipients, source));
  await client.messageFlagsAdd([parentUid], ['\\Answered'], { uid: true });
  await saveToSent(session, messageId, source);
}
