import { sortBy, uniqBy } from 'es-toolkit';
import type { MailboxName, MailMessage } from '@/domain/mail/mail';
import { openMailbox, type ImapSession } from './imapSession';
import { fetchMessage, toMailMessage } from './parseMessage';
import { buildThreadSearch } from './threadId';

/** The newest messages of a thread that are read from each of the two mailboxes. */
const MAX_MESSAGE_COUNT = 50;

async function readMailboxMessages(
  session: ImapSession,
  threadId: string,
  mailbox: MailboxName,
): Promise<MailMessage[]> {
  const search = buildThreadSearch(threadId, mailbox);
  if (!search) return [];
  await openMailbox(session, mailbox);
  const uids = (await session.client.search(search, { uid: true })) || [];

  const messages: MailMessage[] = [];
  // One at a time, so that only one message's attachments are in memory.
  for (const uid of uids.slice(-MAX_MESSAGE_COUNT))
    messages.push(toMailMessage(await fetchMessage(session, uid), mailbox));
  if (mailbox === 'inbox' && uids.length > 0) await session.client.messageFlagsAdd(uids, ['\\Seen'], { uid: true });
  return messages;
}

/** Returns a thread's received and sent messages, oldest first, and marks the received ones read. */
export async function readThreadMessages(session: ImapSession, threadId: string): Promise<MailMessage[]> {
  const received = await readMailboxMessages(session, threadId, 'inbox');
  const sent = await readMailboxMessages(session, threadId, 'sent');
  return sortBy(
    uniqBy([...received, ...sent], ({ id }) => id),
    ['sentAt'],
  );
}
