import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { queryOpenChats, queryProductsByToken } from '@/domain/chats/queries';
import { buildCloseFields, buildHandBackFields, buildPollContent } from '@/domain/chats/writes';
import { selectSearchToken } from '@/domain/search';
import { createTestChat } from '@test/support/chats';
import { createTestCompany } from '@test/support/company';
import { linkPhoneClient } from '@test/support/phoneClient';
import { rotateApiKey } from '@functions/core/apiKeys';

const LAMP = { name: 'Işık masa lambası', price: '1250.5', currency: 'try', url: 'https://lodosofis.example/lamp' };

let company;
let deniz;

beforeAll(async () => {
  company = await createTestCompany();
  deniz = await linkPhoneClient(company, 'deniz');
  await company.callApi('panel', 'PUT', '/v1/products/lamp', LAMP);
});

afterAll(() => deniz.close());

async function fetchIds(phone, query) {
  const documents = await phone.database.fetchQuery({ ...query, path: phone.toAbsolutePath(query.path) }, {});
  return documents.map(({ id }) => id);
}

async function createChatWithPoll() {
  const chat = await createTestChat(company);
  await chat.takeOver(deniz);
  await chat.sendAgentMessage(deniz, buildPollContent({ question: 'Finish?', options: ['A', 'B', 'C'] }), 'poll');
  return chat;
}

test('a visitor message sets the preview and the unread count', async () => {
  const chat = await createTestChat(company);
  await chat.sendVisitorText('Hello');
  await chat.sendVisitorText('Anyone\nthere?');
  expect(await chat.readChat()).toMatchObject({
    status: 'bot',
    unread: 2,
    preview: { sender: 'visitor', text: 'Anyone there?' },
  });
});

test('a repeated chat PUT changes nothing', async () => {
  const chat = await createTestChat(company);
  await chat.takeOver(deniz);
  const { status } = await chat.sendRequest('PUT', '', { departmentId: 'support', visitorName: 'Other' });
  expect(status).toBe(200);
  expect(await chat.readChat()).toMatchObject({ status: 'mine', departmentId: 'sales', visitorName: 'Elif Kaya' });
});

test('a message that is sent three times at once is stored and counted once', async () => {
  const chat = await createTestChat(company);
  const replies = await Promise.all(range(3).map(() => chat.sendVisitorText('Hello', 'm1')));
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect([(await chat.listMessages()).length, (await chat.readChat()).unread]).toEqual([1, 1]);
});

test('simultaneous messages are all stored and counted', async () => {
  const chat = await createTestChat(company);
  await Promise.all(range(8).map((index) => chat.sendVisitorText('Hello', `m${index}`)));
  expect([(await chat.listMessages()).length, (await chat.readChat()).unread]).toEqual([8, 8]);
});

test('a key that was in use is refused as soon as it is rotated, and stores nothing', async () => {
  const otherCompany = await createTestCompany();
  const chat = await createTestChat(otherCompany);
  await chat.sendVisitorText('Before');
  await rotateApiKey(otherCompany.companyId, 'site');
  expect((await chat.sendVisitorText('After')).status).toBe(401);
  expect(await chat.listMessages()).toHaveLength(1);
});

test.each([
  ['markup', '<b>hi</b>'],
  ['Arabic', 'مرحبا، هل لديكم كراسي؟'],
  ['emoji', '👩🏽‍💻 🪑'],
  ['4,000 characters without a space', 'ğ'.repeat(4000)],
])('a message of %s is returned as typed', async (_, body) => {
  const chat = await createTestChat(company);
  await chat.sendVisitorText(body);
  expect((await chat.sendRequest('GET', '')).body.messages).toMatchObject([{ sender: 'visitor', body }]);
});

test('a reply from the bot leaves nothing unread', async () => {
  const chat = await createTestChat(company);
  await chat.sendVisitorText('Hello');
  await chat.sendBotText('Hi');
  expect(await chat.readChat()).toMatchObject({ unread: 0, unansweredSince: null, preview: { sender: 'bot' } });
});

test('the bot is refused after a take-over', async () => {
  const chat = await createTestChat(company);
  await chat.takeOver(deniz);
  expect((await chat.sendBotText('Too late', 'late')).status).toBe(409);
  expect(await company.readDocument(`${chat.path}/messages/late`)).toBeUndefined();
});

test('the bot stays refused after a hand-back', async () => {
  const chat = await createTestChat(company);
  await chat.takeOver(deniz);
  await deniz.updateDocument(chat.path, buildHandBackFields('deniz'));
  expect((await chat.sendBotText('Too late')).status).toBe(409);
});

test('a hand-off puts a bot chat in the queue', async () => {
  const chat = await createTestChat(company);
  expect((await chat.sendRequest('POST', '/handoff')).body.status).toBe('waiting');
  await expect.poll(chat.listEventTypes).toEqual(['handed_off']);
});

test('a hand-off leaves a taken chat with its owner', async () => {
  const chat = await createTestChat(company);
  await chat.takeOver(deniz);
  await chat.sendRequest('POST', '/handoff');
  expect((await chat.sendRequest('GET', '')).body).toMatchObject({ status: 'mine', agentName: 'Deniz Aksoy' });
});

test('a visitor message reopens a closed chat as waiting and unowned', async () => {
  const chat = await createTestChat(company);
  await chat.takeOver(deniz);
  await deniz.updateDocument(chat.path, buildCloseFields('deniz'));
  await chat.sendVisitorText('One more thing');
  expect(await chat.readChat()).toMatchObject({ status: 'waiting', assigneeId: null, unread: 1 });
  await expect
    .poll(async () => (await chat.listMessages()).map(({ event, body }) => event?.type ?? body))
    .toEqual(['took_over_from_bot', 'closed', 'reopened', 'One more thing']);
});

test('a repeated earlier message does not reopen a closed chat', async () => {
  const chat = await createTestChat(company);
  await chat.sendVisitorText('Hello', 'm1');
  await chat.takeOver(deniz);
  await deniz.updateDocument(chat.path, buildCloseFields('deniz'));
  expect((await chat.sendVisitorText('Hello', 'm1')).body.status).toBe('closed');
});

test('the cursor returns only later messages, without system lines', async () => {
  const chat = await createTestChat(company);
  await chat.sendVisitorText('First');
  const { cursor } = (await chat.sendRequest('GET', '')).body;
  await chat.takeOver(deniz);
  await chat.sendAgentMessage(deniz, 'Second');
  await expect.poll(chat.listEventTypes).toEqual(['took_over_from_bot']);
  expect((await chat.sendRequest('GET', `?after=${cursor}`)).body.messages).toMatchObject([{ body: 'Second' }]);
});

test('voting again moves the vote', async () => {
  const chat = await createChatWithPoll();
  await chat.sendRequest('PUT', '/messages/poll/vote', { option: 0 });
  await chat.sendRequest('PUT', '/messages/poll/vote', { option: 2 });
  expect((await company.readDocument(`${chat.path}/messages/poll`)).poll.votes).toEqual([0, 0, 1]);
});

test('a vote for an option that does not exist is refused', async () => {
  const chat = await createChatWithPoll();
  const { status, body } = await chat.sendRequest('PUT', '/messages/poll/vote', { option: 3 });
  expect([status, body.error.message]).toEqual([400, expect.stringMatching(/^option/)]);
});

test('a product card outlives the product', async () => {
  const chat = await createTestChat(company);
  await company.callApi('panel', 'PUT', '/v1/products/stool', { ...LAMP, name: 'Stool' });
  await chat.putMessage({ sender: 'bot', productId: 'stool' });
  await company.callApi('panel', 'DELETE', '/v1/products/stool');
  expect(await company.readDocument('products/stool')).toBeUndefined();
  expect(await chat.listMessages()).toMatchObject([{ product: { name: 'Stool', price: '1250.50', currency: 'TRY' } }]);
});

test.each(['ISIK', 'lamb', 'lambasi isik'])('the catalog search for %j finds the product', async (searchText) => {
  expect(await fetchIds(deniz, queryProductsByToken({ token: selectSearchToken(searchText) }))).toEqual(['lamp']);
});

test.each([
  ['PUT', '/v1/chats/new', { departmentId: 'unknown' }, 400, 'departmentId'],
  ['PUT', '/v1/chats/new', { departmentId: 'sales', status: 'mine' }, 400, 'status'],
  ['GET', '/v1/chats/unknown', undefined, 404, 'id'],
  ['GET', '/v1/chats/unknown?after=a/b', undefined, 400, 'after'],
  ['POST', '/v1/chats/unknown/handoff', undefined, 404, 'id'],
  ['POST', '/v1/chats/unknown/uploads', { fileName: 'a.pdf', bytes: 1 }, 404, 'id'],
  ['PUT', '/v1/chats/unknown/messages/m', { sender: 'visitor', body: 'Hi' }, 404, 'id'],
  ['PUT', '/v1/chats/unknown/messages/m', { sender: 'bot', body: 'Hi' }, 404, 'id'],
  ['PUT', '/v1/chats/c/messages/m', { sender: 'agent', body: 'Hi' }, 400, 'sender'],
  ['PUT', '/v1/chats/c/messages/m', { sender: 'visitor' }, 400, 'body'],
  ['PUT', '/v1/chats/c/messages/m', { sender: 'visitor', body: ' ' }, 400, 'body'],
  ['PUT', '/v1/chats/c/messages/m', { sender: 'visitor', body: 'x'.repeat(4001) }, 400, 'body'],
  ['PUT', '/v1/chats/c/messages/m', { sender: 'bot', productId: 'unknown' }, 400, 'productId'],
])('refusal %#: %s %s names the field', async (method, path, requestBody, expectedStatus, field) => {
  const { status, body } = await company.sendRequest('site', method, path, requestBody);
  expect([status, body.error.message.split(':')[0]]).toEqual([expectedStatus, field]);
});

test('the open list has the longest wait first, then the latest message', async () => {
  const phone = await linkPhoneClient(await createTestCompany(['chats']), 'deniz');
  const ids = await fetchIds(phone, queryOpenChats({ departmentIds: ['sales'] }));
  await phone.close();
  expect(ids).toEqual(['elif', 'camille', 'oliver', 'hannah', 'can', 'hugo']);
});
