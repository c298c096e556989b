import { mapValues } from 'es-toolkit';
import { beforeAll, expect, test, vi } from 'vitest';
import { fileOutbox } from '@/chats/fileOutbox';
import { messageOutbox } from '@/chats/messageOutbox';
import { queryCalls } from '@/domain/calls/queries';
import { queryChatMessages, queryOpenChats } from '@/domain/chats/queries';
import { queryCustomers } from '@/domain/customers/queries';
import { queryLeads } from '@/domain/leads/queries';
import { buildEmptyThread } from '@/domain/team/thread';
import { readSavedProfile } from '@/session/profile';
import { getListKey } from '@/sync/cachedItems';
import { getDraft } from '@/sync/drafts';
import { useEditQueueStore } from '@/sync/editQueue';
import { getFormDraft } from '@/sync/formDrafts';
import { readMirror } from '@/sync/mirror';
import { teamOutbox } from '@/team/teamOutbox';
import { startQueueSession } from '@test/doubles/queueSession';
import storedEntries from '@test/fixtures/storage-1.0.0.json';

// The fixture is what release 1.0.0 stored. If a test here fails, add a migration rather than editing the fixture.

vi.useFakeTimers();

beforeAll(async () => {
  await startQueueSession(mapValues(storedEntries, (value) => JSON.stringify(value)));
});

test('the profile is restored', () => {
  expect(readSavedProfile()).toMatchObject({ user: { name: 'Deniz Aksoy' }, company: { name: 'Lodos Ofis' } });
});

test('the draft is restored', () => {
  expect(getDraft('chats/oliver')).toBe('Anything else?');
});

test('the form draft is restored', () => {
  expect(getFormDraft('customers/ayse')).toEqual({
    values: { phones: [{ number: '0555 111' }] },
    base: { phones: ['+905551112233'] },
  });
});

test('the queued edits are restored in order', () => {
  expect(useEditQueueStore.getState().edits).toMatchObject([
    { kind: 'update', base: { status: 'new' }, changes: { status: 'contacted' } },
    { kind: 'create', changes: { text: 'Wants lockable doors' } },
    { kind: 'update', path: 'customers/ayse', changes: { companyName: 'Demir Hukuk' } },
  ]);
});

test.each([
  ['chat message', messageOutbox, 'oliver', { body: 'We deliver on Friday' }],
  ['file', fileOutbox, 'oliver', { name: 'prices.pdf' }],
  [
    'team message',
    teamOutbox,
    buildEmptyThread('deniz', { kind: 'user', id: 'emre' }).id,
    { text: 'Are the chairs in?' },
  ],
])('the unsent %s is restored', (_, outbox, threadId, content) => {
  expect(outbox.listEntries(threadId)).toMatchObject([{ content, delivery: 'failed' }]);
});

test.each([
  ['calls', queryCalls({ viewerKeys: ['@deniz', 'sales'] }), { remoteNumber: '+905551112233' }],
  ['chats', queryOpenChats({ departmentIds: ['sales'] }), { visitorName: 'Oliver Bennett' }],
  ['messages', queryChatMessages({ chatId: 'oliver' }), { body: 'Hello' }],
  ['leads', queryLeads({ departmentIds: ['sales'], sources: ['web_form', 'chatbot'] }), { name: 'Gökhan Arslan' }],
  ['customers', queryCustomers({ startKey: 'A' }), { name: 'Ayşe Demir' }],
])('the cached %s are restored', (_, query, expected) => {
  expect(readMirror(getListKey(query), query.schema)).toContainEqual(expect.objectContaining(expected));
});
