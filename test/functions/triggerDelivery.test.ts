import '@dev/emulatorEnvironment';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildCloseFields } from '@/domain/chats/writes';
import { getLeadCountsPath } from '@/domain/leads/leadCounts';
import { logCall } from '@test/support/callLog';
import { createTestChat } from '@test/support/chats';
import { createTestCompany } from '@test/support/company';
import { listAlertedUserIds, putLead } from '@test/support/leads';
import { linkPhoneClient } from '@test/support/phoneClient';
import { onAnalysisJobWritten } from '@functions/analysis/triggers';
import { onChatMessageWritten, onChatWritten } from '@functions/chats/triggers';
import { onLeadWritten } from '@functions/leads/triggers';

let company;
let deniz;

beforeAll(async () => {
  company = await createTestCompany();
  deniz = await linkPhoneClient(company, 'deniz');
});

afterAll(() => deniz.close());

/** Runs `write`, and returns the event that it causes for the document at `path`. */
async function captureEvent(path: string, write) {
  const before = await company.getRef(path).get();
  await write();
  return { params: { companyId: company.companyId }, data: { before, after: await company.getRef(path).get() } };
}

async function deliverTwiceInReverse(trigger, events) {
  for (const event of [...events, ...events].reverse()) await trigger.run(event);
}

test('repeated and unordered chat events leave a closed chat without counts, alerts or extra lines', async () => {
  const chat = await createTestChat(company, { status: 'waiting' });
  const events = [
    await captureEvent(chat.path, () => chat.takeOver(deniz)),
    await captureEvent(chat.path, () => chat.sendVisitorText('Thanks')),
    await captureEvent(chat.path, () => deniz.updateDocument(chat.path, buildCloseFields('deniz'))),
  ];

  await deliverTwiceInReverse(onChatWritten, events);

  await expect.poll(() => company.readDocument('chatCounts/sales')).toMatchObject({ open: 0, waiting: 0, closed: 1 });
  await expect.poll(chat.listActiveAlerts).toEqual([]);
  expect(await chat.listEventTypes()).toHaveLength(2);
});

test('repeated and unordered message events leave the latest reply as the preview', async () => {
  const chat = await createTestChat(company);
  await chat.takeOver(deniz);
  const sendReply = (id: string) =>
    captureEvent(`${chat.path}/messages/${id}`, () => chat.sendAgentMessage(deniz, id, id));
  const events = [await sendReply('first'), await sendReply('second')];

  await deliverTwiceInReverse(onChatMessageWritten, events);

  expect(await chat.readChat()).toMatchObject({ preview: { text: 'second' } });
});

test('a reply’s late event leaves the visitor’s newer message unanswered', async () => {
  const chat = await createTestChat(company);
  await chat.takeOver(deniz);
  const event = await captureEvent(`${chat.path}/messages/reply`, () => chat.sendAgentMessage(deniz, 'Hello', 'reply'));
  await chat.sendVisitorText('Is it in stock?');

  await deliverTwiceInReverse(onChatMessageWritten, [event]);

  expect(await chat.readChat()).toMatchObject({
    preview: { text: 'Is it in stock?' },
    unansweredSince: expect.anything(),
  });
});

test('repeated and unordered lead events leave the counts and alerts of the latest state', async () => {
  const leadId = await putLead(company);
  const path = `leads/${leadId}`;
  const updateLead = (fields) => captureEvent(path, () => company.getRef(path).update(fields));
  const events = [
    await updateLead({ status: 'contacted', assigneeId: 'deniz' }),
    await updateLead({ status: 'qualified' }),
  ];

  await deliverTwiceInReverse(onLeadWritten, events);

  const readCount = async (status) => (await company.readDocument(`${getLeadCountsPath(status)}/sales`))?.web_form ?? 0;
  expect(await Promise.all(['new', 'contacted', 'qualified'].map(readCount))).toEqual([0, 0, 1]);
  expect(await listAlertedUserIds(company, leadId, 'lead_new')).toEqual([]);
});

test('a repeated analysis event leaves an analysed call unchanged', async () => {
  await logCall(company, 'analysed');
  const expected = await company.readDocument('calls/analysed');
  const path = 'analysisJobs/analysed';
  const event = await captureEvent(path, () => company.getRef(path).set({ createdAt: new Date() }));

  await deliverTwiceInReverse(onAnalysisJobWritten, [event]);

  expect(await company.readDocument('calls/analysed')).toEqual(expected);
});
