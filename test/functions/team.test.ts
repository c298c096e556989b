import { afterAll, beforeAll, expect, test } from 'vitest';
import { openThreadAction } from '@/domain/team/actions';
import { buildReadMarkFields, getReadMarkPath } from '@/domain/team/readMark';
import { buildEmptyThread, buildTeamMessageFields, teamMessageSchema } from '@/domain/team/thread';
import { createTestCompany } from '@test/support/company';
import { linkPhoneClient } from '@test/support/phoneClient';
import { DENIZ_RECIPIENT, postTeamMessage, SALES_RECIPIENT } from '@test/support/team';
import { deliverTeamMessage } from '@functions/team/deliverMessage';

let company;
let deniz;

beforeAll(async () => {
  company = await createTestCompany();
  deniz = await linkPhoneClient(company, 'deniz');
});
afterAll(() => deniz.close());

const readUnreadCount = async (userId: string, threadId: string) =>
  (await company.readDocument(getReadMarkPath(userId, threadId)))?.unreadCount;

/** Newest first. */
async function listMessages(threadId: string) {
  const messages = await company.readCollection(`threads/${threadId}/messages`);
  return messages
    .map((message) => teamMessageSchema.parse(message))
    .sort((first, second) => second.sentAt - first.sentAt);
}

async function listAlertedUserIds(threadId: string) {
  const alerts = await company.readCollection('notifications');
  return alerts.flatMap(({ subjectPath, userId }) => (subjectPath === `threads/${threadId}` ? userId : [])).sort();
}

/** Runs the trigger's handler again for every message of the thread, in reverse order. */
async function redeliverMessages(threadId: string) {
  for (const message of await listMessages(threadId)) await deliverTeamMessage(company.companyId, message);
}

test('a first message gives the thread a preview and the teammate an unread count and an alert', async () => {
  const { threadId } = await deniz.callAction(openThreadAction, { kind: 'user', id: 'mina' });
  await deniz.setDocument(`threads/${threadId}/messages/first`, buildTeamMessageFields(threadId, 'deniz', 'Hi\nMina'));

  await expect.poll(() => listAlertedUserIds(threadId)).toEqual(['mina']);
  expect(await readUnreadCount('mina', threadId)).toBe(1);
  expect((await company.readDocument(`threads/${threadId}`)).preview).toEqual({ authorId: 'deniz', text: 'Hi Mina' });
});

test('opening an existing thread keeps its preview', async () => {
  const threadId = await postTeamMessage(company, 'zeynep', DENIZ_RECIPIENT, 'Merhaba');
  await expect.poll(() => readUnreadCount('deniz', threadId)).toBe(1);

  expect(await deniz.callAction(openThreadAction, { kind: 'user', id: 'zeynep' })).toEqual({ threadId });
  expect((await company.readDocument(`threads/${threadId}`)).preview.text).toBe('Merhaba');
});

test.each([
  [{ kind: 'department', id: 'support' }, 'forbidden'],
  [{ kind: 'user', id: 'deniz' }, 'invalid_argument'],
  [{ kind: 'user', id: 'unknown' }, 'invalid_argument'],
  [{ kind: 'user', id: 'emre/readMarks' }, 'invalid_argument'],
])('opening a thread with %j is refused as %s', async (recipient, code) => {
  await expect(deniz.callAction(openThreadAction, recipient)).rejects.toMatchObject({ code });
});

test('a department message alerts its other members only', async () => {
  const threadId = await postTeamMessage(company, 'selin', SALES_RECIPIENT, 'Samples are here');
  await expect.poll(() => listAlertedUserIds(threadId)).toEqual(['burak', 'deniz', 'emre']);
});

test('repeated and unordered triggers change neither the count, the preview nor the alerts', async () => {
  const { id: threadId } = buildEmptyThread('emre', DENIZ_RECIPIENT);
  for (const text of ['One', 'Two', 'Three']) await postTeamMessage(company, 'emre', DENIZ_RECIPIENT, text);

  await redeliverMessages(threadId);
  await redeliverMessages(threadId);

  expect(await readUnreadCount('deniz', threadId)).toBe(3);
  expect((await company.readDocument(`threads/${threadId}`)).preview.text).toBe('Three');
  expect(await listAlertedUserIds(threadId)).toEqual(['deniz', 'deniz', 'deniz']);
});

test('only the messages after a read mark are unread', async () => {
  const threadId = await postTeamMessage(company, 'burak', DENIZ_RECIPIENT, 'Read');
  const [{ sentAt }] = await listMessages(threadId);
  await deniz.setDocument(getReadMarkPath('deniz', threadId), buildReadMarkFields(sentAt));

  await postTeamMessage(company, 'burak', DENIZ_RECIPIENT, 'Unread');
  await redeliverMessages(threadId);

  expect(await readUnreadCount('deniz', threadId)).toBe(1);
});

test('a department message is delivered to the current members', async () => {
  const support = { kind: 'department', id: 'support' };
  const threadId = await postTeamMessage(company, 'zeynep', support, 'Before');
  await expect.poll(() => listAlertedUserIds(threadId)).toEqual(['burak']);

  await company.putUser('burak', { departmentIds: ['sales'] });
  await company.putUser('oya', { departmentIds: ['support'] });
  await postTeamMessage(company, 'zeynep', support, 'After');

  await expect.poll(() => listAlertedUserIds(threadId)).toEqual(['oya']);
  expect(await readUnreadCount('oya', threadId)).toBe(1);
});
