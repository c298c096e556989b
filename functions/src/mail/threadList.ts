import { mergeThreads, type MailThread } from '@/domain/mail/mail';
import { openMailbox, type ImapSession } from './imapSession';
import { parseFetchedMessage, toMailThread } from './parseMessage';

/** Enough for the headers and the start of the text, whatever is attached. */
const PREVIEW_BYTE_COUNT = 24 * 1024;

/** Returns the sequence number of the newest message older than `beforeUid`. */
async function findPageEnd({ client }: ImapSession, messageCount: number, beforeUid: number | null): Promise<number> {
  if (beforeUid === null) return messageCount;
  // `n:*` always matches the last message, even when its UID is below n.
  const newerUids = (await client.search({ uid: `${beforeUid}:*` }, { uid: true })) || [];
  return messageCount - newerUids.filter((uid) => uid >= beforeUid).length;
}

/** Reads the threads of the `pageSize` inbox messages before `beforeUid`. Its cost does not depend on the mailbox's size. */
export async function readThreadPage(
  session: ImapSession,
  beforeUid: number | null,
  pageSize: number,
): Promise<{ items: MailThread[]; nextUid: number | null }> {
  const { exists } = await openMailbox(session, 'inbox');
  const lastSequence = await findPageEnd(session, exists, beforeUid);
  if (lastSequence < 1) return { items: [], nextUid: null };

  const firstSequence = Math.max(1, lastSequence - pageSize + 1);
  const fetched = await session.client.fetchAll(`${firstSequence}:${lastSequence}`, {
    uid: true,
    flags: true,
    internalDate: true,
    source: { maxLength: PREVIEW_BYTE_COUNT },
  });
  const newestFirst = fetched.toSorted((first, second) => second.uid - first.uid);
  const messages = await Promise.all(
    newestFirst.filter(({ flags }) => !flags?.has('\\Deleted')).map(parseFetchedMessage),
  );
  return {
    items: mergeThreads(messages.map(toMailThread)),
    nextUid: firstSequence > 1 ? (newestFirst.at(-1)?.uid ?? null) : null,
  };
}
