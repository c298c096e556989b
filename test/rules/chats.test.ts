import { mapValues } from 'es-toolkit';
import { deleteDoc, getDoc, getDocs, query, serverTimestamp, setDoc, updateDoc, where } from 'firebase/firestore';
import { expect, test } from 'vitest';
import {
  buildAgentMessageFields,
  buildCloseFields,
  buildHandBackFields,
  buildMarkReadFields,
  buildPollContent,
  buildProductContent,
  buildTakeOverFields,
  buildTextContent,
} from '@/domain/chats/writes';
import { isTimeValue } from '@/domain/timeValue';
import {
  COMPANY_MEMBERS,
  createClient,
  isAllowed,
  listAllowedPersonas,
  NOBODY,
  OWNER_ONLY,
  SALES_MEMBERS,
  seedDocuments,
} from './matrix';

const card = { name: 'Chair', price: '10.00', currency: 'TRY', imageUrl: null, url: 'https://shop.example/chair' };
const chat = {
  departmentId: 'sales',
  visitorName: 'Elif',
  assigneeId: null,
  unread: 3,
  listRank: 1,
  waitingSince: null,
  unansweredSince: new Date(),
  isBotStopped: false,
};
const documents = {
  'chats/bot': { ...chat, status: 'bot' },
  'chats/waiting': { ...chat, status: 'waiting', listRank: 0, waitingSince: new Date() },
  'chats/owned': { ...chat, status: 'mine', assigneeId: 'owner', isBotStopped: true },
  'chats/closed': { ...chat, status: 'closed', assigneeId: 'owner', listRank: 2 },
  'chats/owned/messages/sent': { sender: 'agent', agentId: 'owner', kind: 'poll', poll: { votes: [0, 0] } },
  'chats/owned/messages/new': null,
  'chatCounts/sales': { open: 3 },
  'userChatCounts/owner': { mine: 1 },
  'products/chair': { ...card, sortName: 'chair', searchTokens: ['c'] },
};

const TEXT = buildTextContent('Hello');
const POLL = buildPollContent({ question: 'Finish?', options: ['Sand', 'Graphite'] });
const PRODUCT = buildProductContent({ ...card, id: 'chair' });

const encodeTimes = (fields) => mapValues(fields, (value) => (isTimeValue(value) ? serverTimestamp() : value));
const changePoll = (changes) => ({ ...POLL, poll: { ...POLL.poll, ...changes } });

function listUpdaters(path: string, buildFields) {
  return listAllowedPersonas(documents, ({ getRef, userId }) =>
    updateDoc(getRef(path), encodeTimes(buildFields(userId))),
  );
}

function listSenders(chatId: string, content, changes = {}) {
  return listAllowedPersonas(documents, ({ getRef, userId }) =>
    setDoc(
      getRef(`chats/${chatId}/messages/new`),
      encodeTimes({ ...buildAgentMessageFields(chatId, userId, content), ...changes }),
    ),
  );
}

test.each([
  ['chats/owned', SALES_MEMBERS],
  ['chats/missing', COMPANY_MEMBERS],
  ['chats/owned/messages/sent', SALES_MEMBERS],
  ['chats/owned/messages/new', SALES_MEMBERS],
  ['chatCounts/sales', SALES_MEMBERS],
  ['userChatCounts/owner', OWNER_ONLY],
  ['products/chair', COMPANY_MEMBERS],
])('%s is readable by %j', async (path, expected) => {
  expect(await listAllowedPersonas(documents, ({ getRef }) => getDoc(getRef(path)))).toEqual(expected);
});

test.each([
  ['chats', NOBODY],
  ['chats/owned/messages', SALES_MEMBERS],
  ['chatCounts', NOBODY],
  ['userChatCounts', NOBODY],
  ['products', COMPANY_MEMBERS],
])('%s can be listed without a filter by %j', async (path, expected) => {
  expect(await listAllowedPersonas(documents, ({ getCollection }) => getDocs(getCollection(path)))).toEqual(expected);
});

test('only its members list the chats of a department', async () => {
  const allowed = await listAllowedPersonas(documents, ({ getCollection }) =>
    getDocs(query(getCollection('chats'), where('departmentId', 'in', ['sales']))),
  );
  expect(allowed).toEqual(SALES_MEMBERS);
});

test('a department that is still in the token but no longer in the access document grants nothing', async () => {
  const claims = { companyId: 'acme', userId: 'moved', deviceId: 'current', role: 'agent', departmentIds: ['sales'] };
  const { getRef } = await createClient({ claims, access: { ...claims, departmentIds: [] } });
  await seedDocuments(documents);
  expect(await isAllowed(getDoc(getRef('chats/owned')))).toBe(false);
});

test.each([
  ['chats/bot', SALES_MEMBERS],
  ['chats/waiting', SALES_MEMBERS],
  ['chats/owned', NOBODY],
  ['chats/closed', NOBODY],
])('%s can be taken over by %j', async (path, expected) => {
  expect(await listUpdaters(path, buildTakeOverFields)).toEqual(expected);
});

test.each([
  { assigneeId: 'another' },
  { statusChangedBy: 'another' },
  { statusChangedAt: new Date(0) },
  { departmentId: 'support' },
  { isBotStopped: false },
  { listRank: 2 },
  { visitorName: 'Other' },
])('nobody takes a chat over with %j', async (changes) => {
  expect(await listUpdaters('chats/bot', (userId) => ({ ...buildTakeOverFields(userId), ...changes }))).toEqual(NOBODY);
});

const OWNER_WRITES = [
  ['hands back', buildHandBackFields],
  ['closes', buildCloseFields],
  ['marks as read', buildMarkReadFields],
];

test.each(OWNER_WRITES)('only the owner %s a chat', async (_, buildFields) => {
  expect(await listUpdaters('chats/owned', buildFields)).toEqual(OWNER_ONLY);
});

test.each(OWNER_WRITES)('nobody %s an unowned chat', async (_, buildFields) => {
  expect(await listUpdaters('chats/bot', buildFields)).toEqual(NOBODY);
});

test.each(OWNER_WRITES)('nobody %s a closed chat', async (_, buildFields) => {
  expect(await listUpdaters('chats/closed', buildFields)).toEqual(NOBODY);
});

test.each([
  ['chats/owned', { assigneeId: 'colleague' }],
  ['chats/owned', { departmentId: 'support' }],
  ['chats/owned', { status: 'bot' }],
  ['chats/owned', { unread: 1 }],
  ['chats/owned', { unread: 0, preview: { text: 'Edited' } }],
  ['chats/owned/messages/sent', { 'poll.votes': [5, 0] }],
  ['chatCounts/sales', { open: 0 }],
  ['userChatCounts/owner', { mine: 0 }],
  ['products/chair', { price: '1.00' }],
])('nobody updates %s with %j', async (path, changes) => {
  expect(await listUpdaters(path, () => changes)).toEqual(NOBODY);
});

test.each([
  ['chats/new', documents['chats/owned']],
  ['products/new', card],
  ['chatCounts/support', { open: 1 }],
  ['userChatCounts/colleague', { mine: 1 }],
])('nobody creates %s', async (path, fields) => {
  expect(await listAllowedPersonas(documents, ({ getRef }) => setDoc(getRef(path), fields))).toEqual(NOBODY);
});

test.each(['chats/owned', 'chats/owned/messages/sent', 'chatCounts/sales', 'userChatCounts/owner', 'products/chair'])(
  'nobody deletes %s',
  async (path) => {
    expect(await listAllowedPersonas(documents, ({ getRef }) => deleteDoc(getRef(path)))).toEqual(NOBODY);
  },
);

test.each([
  ['text', TEXT],
  ['the longest text', buildTextContent('ğ'.repeat(4000))],
  ['the longest text of emoji', buildTextContent('🪑'.repeat(2000))],
  ['a product card', PRODUCT],
  ['a poll', POLL],
  ['the largest poll', buildPollContent({ question: 'ş'.repeat(200), options: Array(6).fill('ö'.repeat(100)) })],
])('only the owner sends %s', async (_, content) => {
  expect(await listSenders('owned', content)).toEqual(OWNER_ONLY);
});

test.each(['bot', 'waiting', 'closed', 'missing'])('nobody sends a message in a %s chat', async (chatId) => {
  expect(await listSenders(chatId, TEXT)).toEqual(NOBODY);
});

test.each([
  ['as the visitor', TEXT, { sender: 'visitor' }],
  ['as another agent', TEXT, { agentId: 'another' }],
  ['with a chosen time', TEXT, { sentAt: new Date(0) }],
  ['with the id of another chat', TEXT, { chatId: 'bot' }],
  ['with blank text', TEXT, { body: ' ' }],
  ['with oversized text', TEXT, { body: 'x'.repeat(4001) }],
  ['with a file key beside its text', TEXT, { fileUrl: 'acme/recordings/call' }],
  ['with an unchecked file', { kind: 'file', fileUrl: 'acme/recordings/call', fileName: 'a.wav' }, {}],
  ['with a price that is not in the catalog', PRODUCT, { product: { ...card, price: '1.00' } }],
  ['with an unknown product', PRODUCT, { productId: 'unknown' }],
  ['with a poll of one option', changePoll({ options: ['A'], votes: [0] }), {}],
  ['with a poll of seven options', changePoll({ options: [...'ABCDEFG'], votes: Array(7).fill(0) }), {}],
  ['with a poll that has votes', changePoll({ votes: [1, 0] }), {}],
  ['with a poll that has an empty option', changePoll({ options: ['A', ''] }), {}],
])('nobody sends a message %s', async (_, content, changes) => {
  expect(await listSenders('owned', content, changes)).toEqual(NOBODY);
});
