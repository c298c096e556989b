import '@dev/emulatorEnvironment';
import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { MAILBOX_SUMMARY_PATH } from '@/domain/mail/mail';
import { composeMessage, MAILBOX_ADDRESS } from '@dev/mail/mailboxes';
import { mailStandIn } from '@dev/mail/standIn';
import { runImapSession } from '@functions/mail/imapSession';
import { listThreads, pollMailbox, readThread, replyToThread } from '@functions/mail/operations';
import { readThreadPage } from '@functions/mail/threadList';
import { expect, test as browserTest } from '@test/support/browserTest';
import { readSentMail, setMailEnabled } from '@test/support/mailbox';
import { INTEROP_PORTS, LOOPBACK } from './servers/addresses';
import { runImapCommands, SENT_MAILBOX_PATH, startDovecot } from './servers/dovecot';

const SENDER = 'elif@customer.example';
const FIRST_PAGE = { beforeUid: null };

const test = browserTest.extend({
  /** An agent of a company with the mail add-on. The mailbox's user name is the company's id. */
  agent: async ({ company }, provide) => {
    await setMailEnabled(company, true);
    await provide({ companyId: company.companyId, userId: 'deniz' });
  },
});

let dovecot;

test.beforeAll(async () => {
  Object.assign(process.env, mailStandIn.functionSettings, {
    MAIL_IMAP_URL: `imap://${LOOPBACK}:${INTEROP_PORTS.dovecot}`,
  });
  dovecot = await startDovecot();
});

test.afterAll(() => dovecot?.stop());

/** Appends messages to the inbox, a minute apart. Each is a raw Buffer or nodemailer's message options. */
function appendMessages({ companyId }, ...messages) {
  return runImapCommands(companyId, async (client) => {
    for (const [index, message] of messages.entries()) {
      const source = Buffer.isBuffer(message) ? message : await composeMessage({ from: SENDER, ...message });
      await client.append('INBOX', source, [], new Date(Date.now() - (messages.length - index) * 60_000));
    }
  });
}

function readMailboxStatus({ companyId }, path: string) {
  return runImapCommands(companyId, (client) => client.status(path, { messages: true, unseen: true }));
}

async function readNewestThread(agent) {
  const [{ id: threadId }] = (await listThreads(FIRST_PAGE, agent)).items;
  return { threadId, ...(await readThread({ threadId }, agent)) };
}

const listSubjects = ({ items }) => items.map(({ subject }) => subject);

test('an empty mailbox has no threads', async ({ agent }) => {
  expect(await listThreads(FIRST_PAGE, agent)).toMatchObject({ items: [], nextUid: null });
});

test('pages list each message once, newest first, while mail arrives and is deleted', async ({ agent }) => {
  const subjects = range(30).map((index) => `Order ${index}`);
  await appendMessages(agent, ...subjects.map((subject) => ({ subject })));

  const firstPage = await listThreads(FIRST_PAGE, agent);
  await appendMessages(agent, { subject: 'Newer' });
  await runImapCommands(agent.companyId, async (client) => {
    await client.mailboxOpen('INBOX');
    await client.messageDelete([firstPage.nextUid], { uid: true });
  });
  const secondPage = await listThreads({ beforeUid: firstPage.nextUid }, agent);

  expect([firstPage, secondPage].flatMap(listSubjects)).toEqual(subjects.toReversed());
  expect(secondPage.nextUid).toBeNull();
});

test('the list fetches only the start of a message with a large attachment', async ({ agent }) => {
  const attachments = [{ filename: 'plan.pdf', content: Buffer.alloc(2_000_000) }];
  await appendMessages(agent, { text: 'First floor', attachments }, { text: 'Second floor', attachments });

  const { items, receivedByteCount } = await runImapSession(agent.companyId, async (session) => ({
    ...(await readThreadPage(session, null, 25)),
    receivedByteCount: session.client.stats().received,
  }));

  expect(items).toMatchObject([{ snippet: 'Second floor' }, { snippet: 'First floor' }]);
  expect(receivedByteCount).toBeGreaterThan(0);
  expect(receivedByteCount).toBeLessThan(100_000);
});

test('a thread holds the messages that refer to its first one, and no other with that subject', async ({ agent }) => {
  const rootId = '<quote+1@customer.example>';
  await appendMessages(
    agent,
    { subject: 'Quote', text: 'First', messageId: rootId },
    { subject: 'Quote', text: 'Unrelated', messageId: '<other.quote+1@customer.example>' },
    { subject: 'Re: Quote', text: 'Second', inReplyTo: rootId, messageId: '<quote+2@customer.example>' },
    { subject: 'Re: Quote', text: 'Third', references: [rootId, '<quote+2@customer.example>'] },
  );

  const { items } = await readNewestThread(agent);

  expect(items.map(({ text }) => text)).toEqual(['First', 'Second', 'Third']);
});

test('reading a thread marks it read on the server, and listing marks nothing', async ({ agent }) => {
  await appendMessages(agent, { subject: 'Older' }, { subject: 'Newer' });

  await readNewestThread(agent);

  expect((await listThreads(FIRST_PAGE, agent)).items).toMatchObject([{ unread: false }, { unread: true }]);
  expect(await readMailboxStatus(agent, 'INBOX')).toMatchObject({ messages: 2, unseen: 1 });
});

test('the mailbox’s version changes only when the mailbox does', async ({ company, agent }) => {
  async function pollSummary() {
    await pollMailbox(agent.companyId);
    return company.readDocument(MAILBOX_SUMMARY_PATH);
  }
  await appendMessages(agent, { subject: 'Older' });
  const { version } = await readNewestThread(agent);

  expect(await readNewestThread(agent)).toMatchObject({ version });
  expect(await pollSummary()).toMatchObject({ version });
  await appendMessages(agent, { subject: 'Newer' });
  const summary = await pollSummary();
  expect(summary.unreadCount).toBe(1);
  expect(summary.version).not.toBe(version);
});

test('a repeated reply is sent once, kept once in the Sent mailbox and joins the thread', async ({
  company,
  agent,
}) => {
  await appendMessages(agent, { subject: 'Teklif', text: 'Fiyat nedir?' });
  const { threadId, items } = await readNewestThread(agent);
  const reply = { replyId: randomUUID(), threadId, parentUid: items[0].uid, text: 'Yarın gönderiyoruz.' };

  await replyToThread(reply, agent);
  await replyToThread(reply, agent);

  expect((await readSentMail(company)).submissions).toHaveLength(1);
  expect(await readMailboxStatus(agent, SENT_MAILBOX_PATH)).toMatchObject({ messages: 1, unseen: 0 });
  expect((await readThread({ threadId }, agent)).items).toMatchObject([
    { mailbox: 'inbox', text: 'Fiyat nedir?' },
    { mailbox: 'sent', subject: 'Re: Teklif', text: reply.text },
  ]);
});

for (const [charset, latin1Bytes, expectedText] of [
  ['iso-8859-9', 'Ýþ güvenliði', 'İş güvenliği'],
  ['windows-1252', 'L\x92\x9cuvre d\x92Éloïse', 'L’œuvre d’Éloïse'],
]) {
  test(`an 8-bit message in ${charset} reads correctly in the list and in the thread`, async ({ agent }) => {
    const subject = `=?${charset}?B?${Buffer.from(latin1Bytes, 'latin1').toString('base64')}?=`;
    const headers = [`From: ${SENDER}`, `Subject: ${subject}`, `Content-Type: text/plain; charset=${charset}`];
    await appendMessages(agent, Buffer.from([...headers, '', latin1Bytes].join('\r\n'), 'latin1'));

    expect((await listThreads(FIRST_PAGE, agent)).items).toMatchObject([{ snippet: expectedText }]);
    expect((await readNewestThread(agent)).items).toMatchObject([{ subject: expectedText, text: expectedText }]);
  });
}

test('a wrong mailbox password is reported as not configured', async ({ company, agent }) => {
  const mailbox = { address: MAILBOX_ADDRESS, user: company.companyId, password: 'outdated' };
  await company.callApi('panel', 'PATCH', '/v1/settings', { mailbox });

  await expect(listThreads(FIRST_PAGE, agent)).rejects.toMatchObject({ code: 'not_configured' });
});
