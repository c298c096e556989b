import { deleteDoc, getDoc, getDocs, query, serverTimestamp, setDoc, updateDoc, where } from 'firebase/firestore';
import { expect, test } from 'vitest';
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

const SENT_AT = new Date('2020-01-07T09:00Z');
const EARLIER = new Date('2020-01-07T08:00Z');
const DIRECT_MEMBERS = ['owner', 'otherDepartment'];
const THREADS = [
  ['direct', DIRECT_MEMBERS],
  ['sales', SALES_MEMBERS],
];
const message = { authorId: 'owner', text: 'Hello', sentAt: SENT_AT };
const documents = {
  'threads/direct': { departmentId: null, memberIds: DIRECT_MEMBERS },
  'threads/sales': { departmentId: 'sales', memberIds: [] },
  'threads/support': { departmentId: 'support', memberIds: [] },
  'threads/direct/messages/sent': { ...message, threadId: 'direct' },
  'threads/direct/messages/new': null,
  'threads/sales/messages/new': null,
  'users/owner/readMarks/direct': { readAt: EARLIER, lastDeliveredAt: SENT_AT, unreadCount: 1 },
  'users/owner/readMarks/sales': null,
};

const listAllowed = (operate) => listAllowedPersonas(documents, operate);

function sendMessage({ getRef, userId }, threadId: string, changes = {}) {
  const fields = { threadId, authorId: userId, text: 'Hello', sentAt: serverTimestamp(), ...changes };
  return setDoc(getRef(`threads/${threadId}/messages/new`), fields);
}

function markRead({ getRef }, threadId: string, changes = {}) {
  return setDoc(getRef(`users/owner/readMarks/${threadId}`), { readAt: SENT_AT, unreadCount: 0, ...changes });
}

test.each(THREADS)('only its members read the %s thread', async (threadId, expected) => {
  expect(await listAllowed(({ getRef }) => getDoc(getRef(`threads/${threadId}`)))).toEqual(expected);
});

test.each(THREADS)('only its members list the messages of the %s thread', async (threadId, expected) => {
  const listMessages = ({ getCollection }) => getDocs(getCollection(`threads/${threadId}/messages`));
  expect(await listAllowed(listMessages)).toEqual(expected);
});

test.each(THREADS)('only its members write in the %s thread', async (threadId, expected) => {
  expect(await listAllowed((client) => sendMessage(client, threadId))).toEqual(expected);
});

test('company members can see that a thread does not exist', async () => {
  expect(await listAllowed(({ getRef }) => getDoc(getRef('threads/missing')))).toEqual(COMPANY_MEMBERS);
});

test('only a user lists their direct threads', async () => {
  const listThreads = ({ getCollection }) =>
    getDocs(query(getCollection('threads'), where('memberIds', 'array-contains', 'owner')));
  expect(await listAllowed(listThreads)).toEqual(OWNER_ONLY);
});

test('a token that still names a lost department does not read its thread', async () => {
  const claims = { companyId: 'acme', deviceId: 'current', role: 'agent', userId: 'owner', departmentIds: ['sales'] };
  const { getCollection } = await createClient({ claims, access: { ...claims, departmentIds: [] } });
  await seedDocuments(documents);
  expect(await isAllowed(getDocs(getCollection('threads/sales/messages')))).toBe(false);
});

test.each([
  ['lists all threads', ({ getCollection }) => getDocs(getCollection('threads'))],
  ['creates a thread', ({ getRef }) => setDoc(getRef('threads/new'), documents['threads/direct'])],
  ['changes a thread', ({ getRef }) => updateDoc(getRef('threads/direct'), { memberIds: ['owner', 'admin'] })],
  ['deletes a thread', ({ getRef }) => deleteDoc(getRef('threads/direct'))],
  ['writes in a missing thread', (client) => sendMessage(client, 'missing')],
  ['edits a message', ({ getRef }) => updateDoc(getRef('threads/direct/messages/sent'), { text: 'Edited' })],
  ['deletes a message', ({ getRef }) => deleteDoc(getRef('threads/direct/messages/sent'))],
  ['marks another department’s thread', (client) => markRead(client, 'support')],
  ['deletes a read mark', ({ getRef }) => deleteDoc(getRef('users/owner/readMarks/direct'))],
])('nobody %s', async (_, operate) => {
  expect(await listAllowed(operate)).toEqual(NOBODY);
});

test.each([
  ['another author', { authorId: 'admin' }],
  ['another thread id', { threadId: 'sales' }],
  ['blank text', { text: ' ' }],
  ['oversized text', { text: 'a'.repeat(4001) }],
  ['a client time', { sentAt: SENT_AT }],
  ['an extra field', { isPinned: true }],
])('a message with %s is refused', async (_, changes) => {
  expect(await listAllowed((client) => sendMessage(client, 'direct', changes))).toEqual(NOBODY);
});

test('only a user lists their read marks', async () => {
  expect(await listAllowed(({ getCollection }) => getDocs(getCollection('users/owner/readMarks')))).toEqual(OWNER_ONLY);
});

test.each(['direct', 'sales'])('only a user writes their read mark of the %s thread', async (threadId) => {
  expect(await listAllowed((client) => markRead(client, threadId))).toEqual(OWNER_ONLY);
});

test.each([
  ['a time before the last delivery', { readAt: EARLIER }],
  ['a future time', { readAt: new Date('2200-01-01') }],
  ['a number for a time', { readAt: 1 }],
  ['a nonzero count', { unreadCount: 3 }],
  ['a server field', { lastDeliveredAt: EARLIER }],
])('a read mark with %s is refused', async (_, changes) => {
  expect(await listAllowed((client) => markRead(client, 'direct', changes))).toEqual(NOBODY);
});
