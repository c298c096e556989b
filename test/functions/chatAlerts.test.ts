import { afterAll, beforeAll, expect, test } from 'vitest';
import { chatSchema } from '@/domain/chats/chat';
import { buildCloseFields, buildHandBackFields, buildMarkReadFields } from '@/domain/chats/writes';
import { PANEL_URL } from '@dev/addresses';
import { handleChatChange } from '@functions/chats/changeHandlers';
import { createTestChat } from '@test/support/chats';
import { createTestCompany } from '@test/support/company';
import { linkPhoneClient } from '@test/support/phoneClient';

const SALES_USER_IDS = ['burak', 'deniz', 'emre', 'selin'];

let company;
let deniz;

beforeAll(async () => {
  company = await createTestCompany();
  deniz = await linkPhoneClient(company, 'deniz');
});

afterAll(() => deniz.close());

/** Runs `write`, and returns the function that delivers its trigger event once more. */
async function captureChange(chat, write) {
  const readVersion = async () => chatSchema.parse({ ...(await chat.readChat()), id: chat.id });
  const before = await readVersion();
  await write();
  const after = await readVersion();
  return () => handleChatChange({ companyId: company.companyId, before, after });
}

test.each([
  ['bot', 'chat_new'],
  ['waiting', 'chat_waiting'],
])('a new %s chat alerts its department and nobody else', async (status, kind) => {
  const chat = await createTestChat(company, { status });
  await expect.poll(chat.listActiveAlerts).toEqual(SALES_USER_IDS.map((userId) => `${kind} ${userId}`));
});

test('a hand-off replaces the alerts of the new chat', async () => {
  const chat = await createTestChat(company);
  await expect.poll(chat.listActiveAlerts).toHaveLength(4);
  await chat.sendRequest('POST', '/handoff');
  await expect.poll(chat.listActiveAlerts).toEqual(SALES_USER_IDS.map((userId) => `chat_waiting ${userId}`));
});

test('a message from the bot alerts nobody', async () => {
  const chat = await createTestChat(company);
  await expect.poll(chat.listAlerts).toHaveLength(4);
  const deliverEvent = await captureChange(chat, () => chat.sendBotText('Welcome'));
  await deliverEvent();
  expect(await chat.listAlerts()).toHaveLength(4);
});

test('a take-over clears the alerts of the whole department', async () => {
  const chat = await createTestChat(company, { status: 'waiting' });
  await expect.poll(chat.listActiveAlerts).toHaveLength(4);
  await chat.takeOver(deniz);
  await expect.poll(chat.listActiveAlerts).toEqual([]);
});

test('after a take-over, a message alerts only the owner, until the owner reads it', async () => {
  const chat = await createTestChat(company);
  await chat.takeOver(deniz);
  await chat.sendVisitorText('Are you there?');
  await expect.poll(chat.listActiveAlerts).toEqual(['chat_message deniz']);
  await deniz.updateDocument(chat.path, buildMarkReadFields());
  await expect.poll(chat.listActiveAlerts).toEqual([]);
});

test('a hand-back alerts the rest of the department', async () => {
  const chat = await createTestChat(company);
  await chat.takeOver(deniz);
  await deniz.updateDocument(chat.path, buildHandBackFields('deniz'));
  await expect.poll(chat.listActiveAlerts).toEqual(['chat_waiting burak', 'chat_waiting emre', 'chat_waiting selin']);
});

test('a message whose trigger is delivered repeatedly alerts once', async () => {
  const chat = await createTestChat(company);
  await chat.takeOver(deniz);
  const deliverEvent = await captureChange(chat, () => chat.sendVisitorText('Hello'));
  await deliverEvent();
  await deliverEvent();
  expect((await chat.listAlerts()).filter(({ kind }) => kind === 'chat_message')).toMatchObject([
    { userId: 'deniz', name: 'Elif Kaya', preview: 'Hello' },
  ]);
});

test('a take-over whose trigger is delivered repeatedly leaves one line', async () => {
  const chat = await createTestChat(company);
  const deliverEvent = await captureChange(chat, () => chat.takeOver(deniz));
  await deliverEvent();
  await deliverEvent();
  expect(await chat.listEventTypes()).toEqual(['took_over_from_bot']);
});

test('a hand-off whose trigger arrives after the take-over leaves no alert', async () => {
  const chat = await createTestChat(company);
  const deliverHandOff = await captureChange(chat, () => chat.sendRequest('POST', '/handoff'));
  await chat.takeOver(deniz);
  await expect.poll(chat.listEventTypes).toHaveLength(2);
  await expect.poll(chat.listActiveAlerts).toEqual([]);
  // Without its earlier alerts, the next delivery counts as the first.
  for (const { id } of await chat.listAlerts()) await company.getRef(`notifications/${id}`).delete();
  await deliverHandOff();
  await expect.poll(chat.listActiveAlerts).toEqual([]);
});

test('the webhook reports the take-over, the reply and the closing', async () => {
  const chat = await createTestChat(company);
  await chat.sendVisitorText('Hello');
  await chat.takeOver(deniz);
  await chat.sendAgentMessage(deniz, 'Merhaba 👋');
  await deniz.updateDocument(chat.path, buildCloseFields('deniz'));
  await expect
    .poll(chat.listWebhookEvents)
    .toMatchObject([
      { type: 'chat.taken_over', data: { status: 'mine', agentName: 'Deniz Aksoy' } },
      { type: 'chat.message', data: { message: { sender: 'agent', body: 'Merhaba 👋' } } },
      { type: 'chat.closed' },
    ]);
});

test('the webhook is retried after a failure', async () => {
  const otherCompany = await createTestCompany();
  await otherCompany.callDevPanel('PATCH', '/api/website/settings', { webhookFailureCount: 2 });
  const chat = await createTestChat(otherCompany);
  await chat.sendRequest('POST', '/handoff');
  await expect.poll(chat.listWebhookEvents).toMatchObject([{ type: 'chat.waiting' }]);
  expect((await otherCompany.callDevPanel('GET', '/api/website/state')).webhookFailureCount).toBe(0);
});

test('the sample website refuses an unsigned event', async () => {
  const response = await fetch(`${PANEL_URL}/website/webhook`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ type: 'chat.closed', data: { companyId: company.companyId, chatId: 'chat' } }),
  });
  expect(response.status).toBe(400);
});
