import { noop } from 'es-toolkit';
import { warn } from 'firebase-functions/logger';
import { ImapFlow, type MailboxObject } from 'imapflow';
import { AppError } from '@/domain/errors';
import type { MailboxName } from '@/domain/mail/mail';
import { readMailAccount, readMailServer, type MailAccount } from './mailAccount';

export interface ImapSession {
  client: ImapFlow;
  account: MailAccount;
}

/** Runs `operation` on a connection to the company's mailbox. A mail server failure becomes `unavailable`. */
export async function runImapSession<Result>(
  companyId: string,
  operation: (session: ImapSession) => Promise<Result>,
): Promise<Result> {
  const account = await readMailAccount(companyId);
  const { options, needsStartTls } = readMailServer('MAIL_IMAP_URL');
  const client = new ImapFlow({
    ...options,
    doSTARTTLS: needsStartTls,
    auth: { user: account.user, pass: account.password },
    disableAutoIdle: true,
    logger: false,
  });
  // The pending command also rejects. Without a listener, the event would end the process.
  client.on('error', noop);
  try {
    await client.connect();
    return await operation({ client, account });
  } catch (error) {
    if (error instanceof AppError) throw error;
    warn('The IMAP session failed', { companyId, cause: String(error) });
    const isLoginRefused = error instanceof Error && 'authenticationFailed' in error;
    throw isLoginRefused
      ? new AppError('not_configured', 'The mail server refused the login')
      : new AppError('unavailable', 'The mail server did not answer');
  } finally {
    client.close();
  }
}

async function findSentPath(client: ImapFlow): Promise<string> {
  const sentMailbox = (await client.list()).find(({ specialUse }) => specialUse === '\\Sent');
  return (sentMailbox ?? (await client.mailboxCreate('Sent'))).path;
}

export async function openMailbox({ client }: ImapSession, name: MailboxName): Promise<MailboxObject> {
  return client.mailboxOpen(name === 'inbox' ? 'INBOX' : await findSentPath(client));
}
