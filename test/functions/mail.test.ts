import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { simpleParser } from 'mailparser';
import { beforeAll, expect, test } from 'vitest';
import {
  getMailAttachmentLinkAction,
  listMailThreadsAction,
  readMailThreadAction,
  sendMailReplyAction,
} from '@/domain/mail/actions';
import { runSweep } from '@dev/stack/sweep';
import { createTestCompany } from '@test/support/company';
import { deliverMail, readSentMail, setMailEnabled } from '@test/support/mailbox';
import { linkPhoneClient } from '@test/support/phoneClient';

const ELIF = 'elif@customer.example';
let company;
let phone;

beforeAll(async () => {
  company = await createTestCompany();
  await setMailEnabled(company, true);
  phone = await linkPhoneClient(company, 'deniz');
});

const readThread = async (threadId: string) => (await phone.callAction(readMailThreadAction, { threadId })).items;

/** Delivers `content`, and returns its list entry and its message as a phone receives them. */
async function receiveMail(content) {
  await deliverMail(company, Buffer.isBuffer(content) ? content : { from: ELIF, subject: 'Question', ...content });
  const [thread] = (await phone.callAction(listMailThreadsAction)).items;
  return { thread, message: (await readThread(thread.id)).at(-1) };
}

function sendReply({ thread, message }, replyId = randomUUID()) {
  return phone.callAction(sendMailReplyAction, {
    replyId,
    threadId: thread.id,
    parentUid: message.uid,
    text: 'Yarın gönderiyoruz.',
  });
}

test.each([
  ['iso-8859-9', 'Ýþ güvenliði', 'İş güvenliği'],
  ['windows-1254', 'Þubat\x92ta çaðrý', 'Şubat’ta çağrı'],
  ['iso-8859-15', 'C\xbdur à 5 \xa4', 'Cœur à 5 €'],
  ['windows-1252', 'L\x92\x9cuvre d\x92Éloïse', 'L’œuvre d’Éloïse'],
])('a subject and body in %s read correctly', async (charset, latin1Bytes, expectedText) => {
  const subject = `=?${charset}?B?${Buffer.from(latin1Bytes, 'latin1').toString('base64')}?=`;
  const source = `From: ${ELIF}\r\nSubject: ${subject}\r\nContent-Type: text/plain; charset=${charset}\r\n\r\n${latin1Bytes}`;
  const { message } = await receiveMail(Buffer.from(source, 'latin1'));
  expect(message).toMatchObject({ subject: expectedText, text: expectedText });
});

test('an HTML-only message becomes text without its script, styles or remote image', async () => {
  const html =
    '<style>p{color:red}</style><script>alert(1)</script><h1>Teklif</h1><p>Fiyat &lt; 100</p><img src="https://tracker.example/p.gif">';
  const { message } = await receiveMail({ html });
  expect(message.text).toBe('Teklif\n\nFiyat < 100');
});

test('reading a thread marks it read', async () => {
  const { thread } = await receiveMail({ text: 'Hello' });
  const [threadAfterReading] = (await phone.callAction(listMailThreadsAction)).items;
  expect([thread.unread, threadAfterReading.unread]).toEqual([true, false]);
});

test('a reply goes to Reply-To and joins the thread', async () => {
  const received = await receiveMail({
    from: 'form@site.example',
    replyTo: ELIF,
    messageId: '<form-1@site.example>',
    text: 'Price?',
  });

  await sendReply(received);

  const { recipients, source } = (await readSentMail(company)).submissions.at(-1);
  expect(recipients).toEqual([ELIF]);
  expect(await simpleParser(source)).toMatchObject({
    subject: 'Re: Question',
    inReplyTo: '<form-1@site.example>',
    references: '<form-1@site.example>',
  });
  expect(await readThread(received.thread.id)).toMatchObject([
    { mailbox: 'inbox' },
    { mailbox: 'sent', text: 'Yarın gönderiyoruz.' },
  ]);
});

test('a repeated reply is sent once and kept in Sent once', async () => {
  const received = await receiveMail({ text: 'Hello' });
  const before = await readSentMail(company);
  const replyId = randomUUID();

  await Promise.allSettled([sendReply(received, replyId), sendReply(received, replyId)]);
  await sendReply(received, replyId);

  const after = await readSentMail(company);
  expect([after.submissions.length - before.submissions.length, after.storedCount - before.storedCount]).toEqual([
    1, 1,
  ]);
});

test('a name with a line break and quotes stays text in the From header', async () => {
  await company.putUser('deniz', { name: 'Deniz "D"\r\nBcc: spy@rival.example' });
  await sendReply(await receiveMail({ text: 'Hello' }));

  const { recipients, source } = (await readSentMail(company)).submissions.at(-1);
  const { bcc, from } = await simpleParser(source);
  expect({ recipients, bcc }).toEqual({ recipients: [ELIF], bcc: undefined });
  expect(from.value).toEqual([{ address: 'info@lodosofis.example', name: expect.stringContaining('Deniz "D"') }]);
});

test('an attachment downloads whole', async () => {
  const { message } = await receiveMail({
    attachments: [{ filename: 'Fiyat listesi (Şubat).PDF', content: '%PDF-1.7 şubat' }],
  });
  const { url } = await phone.callAction(getMailAttachmentLinkAction, { ...message, attachmentIndex: 0 });
  expect(message.attachments[0].fileName).toBe('Fiyat listesi (Şubat).PDF');
  expect(await (await fetch(url)).text()).toBe('%PDF-1.7 şubat');
});

test('an executable attachment is refused', async () => {
  const { message } = await receiveMail({ attachments: [{ filename: 'invoice.pdf', content: 'MZ\x00\x00' }] });
  await expect(phone.callAction(getMailAttachmentLinkAction, { ...message, attachmentIndex: 0 })).rejects.toMatchObject(
    { reason: 'executable_content' },
  );
});

test('paging skips and repeats nothing when mail arrives between pages', async () => {
  const subjects = range(50).map((index) => `Order ${index}`);
  await deliverMail(company, ...subjects.map((subject) => ({ from: ELIF, subject, text: 'Hello' })));

  const firstPage = await phone.callAction(listMailThreadsAction);
  await deliverMail(company, { from: ELIF, subject: 'Late arrival', text: 'Hello' });
  const secondPage = await phone.callAction(listMailThreadsAction, { beforeUid: firstPage.nextUid });

  expect([...firstPage.items, ...secondPage.items].map(({ subject }) => subject)).toEqual(subjects.toReversed());
});

test('the sweep notices new mail', async () => {
  await deliverMail(company, { from: ELIF, subject: 'Noticed', text: 'Hello' });
  await runSweep();
  expect((await company.readDocument('mail/summary')).latestThread).toMatchObject({ subject: 'Noticed', unread: true });
});

test('without the add-on every mail action is refused', async () => {
  const otherPhone = await linkPhoneClient(await createTestCompany(), 'deniz');
  const input = {
    threadId: 'MQ',
    replyId: randomUUID(),
    parentUid: 1,
    text: 'Hello',
    mailbox: 'inbox',
    uid: 1,
    attachmentIndex: 0,
  };
  for (const action of [
    listMailThreadsAction,
    readMailThreadAction,
    sendMailReplyAction,
    getMailAttachmentLinkAction,
  ]) {
    await expect(otherPhone.callAction(action, input), action.name).rejects.toMatchObject({ code: 'forbidden' });
  }
});
