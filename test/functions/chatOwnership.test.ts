import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { ASSIGNEE_OFF_SHIFT_REASON, assignChatAction, moveChatAction } from '@/domain/chats/actions';
import { canTakeOverChat } from '@/domain/chats/chat';
import { queryUnansweredChats } from '@/domain/chats/queries';
import { buildCloseFields, buildHandBackFields, buildMarkReadFields, buildTakeOverFields } from '@/domain/chats/writes';
import { runSweep } from '@dev/stack/sweep';
import { releaseStrandedChats, releaseUserChats } from '@functions/chats/releaseChats';
import { createTestChat } from '@test/support/chats';
import { createTestCompany } from '@test/support/company';
import { linkPhoneClient } from '@test/support/phoneClient';

const phones = [];
let company, deniz, emre, selin;

async function linkPhone(userId: string) {
  const phone = await linkPhoneClient(company, userId);
  phones.push(phone);
  return phone;
}

async function linkNewAgent(userId: string, fields = {}) {
  await company.putUser(userId, { extension: String(200 + phones.length), ...fields });
  return linkPhone(userId);
}

async function createOwnedChat(phone, fields = {}) {
  const chat = await createTestChat(company, fields);
  await chat.takeOver(phone);
  return chat;
}

async function createUnansweredChat(phone, waitSec: number) {
  const chat = await createOwnedChat(phone);
  await company.getRef(chat.path).update({ unansweredSince: new Date(Date.now() - waitSec * 1000) });
  return chat;
}

beforeAll(async () => {
  company = await createTestCompany();
  [deniz, emre, selin] = [await linkPhone('deniz'), await linkPhone('emre'), await linkPhone('selin')];
});

afterAll(() => Promise.all(phones.map((phone) => phone.close())));

test('20 agents racing for a chat give one winner, whose name the other 19 can read', async () => {
  await company.callApi('panel', 'PUT', '/v1/departments/race', { name: 'Race', ringOrder: [] });
  const racers = [];
  for (const index of range(20)) {
    racers.push(await linkNewAgent(`racer${index}`, { name: `Racer ${index}`, departmentIds: ['race'] }));
  }
  const chat = await createTestChat(company, { departmentId: 'race' });

  async function attemptTakeOver(phone) {
    const path = phone.toAbsolutePath(chat.path);
    const hasWon = await phone.database
      .runTransaction(async (transaction) => {
        if (!canTakeOverChat((await transaction.getDocument(path)).fields)) return false;
        transaction.updateDocument(path, buildTakeOverFields(phone.session.access.userId));
        return true;
      }, 5)
      .catch((error) => (error.code === 'forbidden' ? false : Promise.reject(error)));
    const { assigneeId } = (await phone.fetchDocument(chat.path)).fields;
    return { hasWon, ownerName: (await phone.fetchDocument(`users/${assigneeId}`)).fields.name };
  }

  const results = await Promise.all(racers.map(attemptTakeOver));
  const ownerName = `Racer ${results.findIndex(({ hasWon }) => hasWon)}`;
  expect(results.filter(({ hasWon }) => !hasWon)).toEqual(Array(19).fill({ hasWon: false, ownerName }));
});

test('take-over, hand-back and closing each leave a line', async () => {
  const chat = await createOwnedChat(deniz);
  await deniz.updateDocument(chat.path, buildHandBackFields('deniz'));
  await chat.takeOver(emre);
  await emre.updateDocument(chat.path, buildCloseFields('emre'));
  await expect
    .poll(async () => (await chat.listMessages()).map(({ agentId, event }) => `${agentId} ${event.type}`))
    .toEqual(['deniz took_over_from_bot', 'deniz handed_back', 'emre took_over', 'emre closed']);
});

test('a reply becomes the preview and ends the wait for an answer', async () => {
  const chat = await createOwnedChat(deniz);
  await chat.sendVisitorText('Is it in stock?');
  expect((await chat.readChat()).unansweredSince).not.toBeNull();
  await chat.sendAgentMessage(deniz, 'Yes');
  await expect.poll(chat.readChat).toMatchObject({ unansweredSince: null, preview: { agentId: 'deniz', text: 'Yes' } });
});

test('the counts follow take-overs, reading and closing', async () => {
  await company.callApi('panel', 'PUT', '/v1/departments/export', { name: 'Export', ringOrder: [] });
  const phone = await linkNewAgent('exporter', { departmentIds: ['export'] });
  await createTestChat(company, { departmentId: 'export' });
  await createTestChat(company, { departmentId: 'export', status: 'waiting' });
  const [unread, read, closed] = await Promise.all(
    range(3).map(() => createOwnedChat(phone, { departmentId: 'export' })),
  );
  for (const chat of [unread, read, closed]) await chat.sendVisitorText('Hello');
  await phone.updateDocument(read.path, buildMarkReadFields());
  await phone.updateDocument(closed.path, buildCloseFields('exporter'));

  await expect
    .poll(() => Promise.all(['chatCounts/export', 'userChatCounts/exporter'].map(company.readDocument)))
    .toMatchObject([
      { open: 4, waiting: 1, bot: 1, closed: 1 },
      { mine: 2, unread: 1 },
    ]);
});

test('passing a chat twice, as after a lost reply, passes it once', async () => {
  const chat = await createOwnedChat(deniz);
  await deniz.callAction(assignChatAction, { chatId: chat.id, assigneeId: 'emre' });
  await deniz.callAction(assignChatAction, { chatId: chat.id, assigneeId: 'emre' });
  expect(await chat.readChat()).toMatchObject({ status: 'mine', assigneeId: 'emre', unread: 1 });
  await expect.poll(chat.listActiveAlerts).toEqual(['chat_assigned emre']);
});

test('after a manager reassigns a chat, its previous owner cannot send', async () => {
  const chat = await createOwnedChat(deniz);
  await selin.callAction(assignChatAction, { chatId: chat.id, assigneeId: 'emre' });
  await expect(chat.sendAgentMessage(deniz, 'Still here')).rejects.toMatchObject({ code: 'forbidden' });
});

test('a manager returns a chat to the queue', async () => {
  const chat = await createOwnedChat(deniz);
  await selin.callAction(assignChatAction, { chatId: chat.id, assigneeId: null });
  expect(await chat.readChat()).toMatchObject({ status: 'waiting', assigneeId: null });
});

test('a colleague cannot reassign a chat', async () => {
  const input = { chatId: (await createOwnedChat(deniz)).id, assigneeId: 'emre' };
  await expect(emre.callAction(assignChatAction, input)).rejects.toMatchObject({ code: 'forbidden' });
});

test('the manager of another department cannot reassign a chat', async () => {
  const manager = await linkNewAgent('support-manager', { role: 'manager', departmentIds: ['support'] });
  const input = { chatId: (await createOwnedChat(deniz)).id, assigneeId: 'emre' };
  await expect(manager.callAction(assignChatAction, input)).rejects.toMatchObject({ code: 'forbidden' });
});

test('a chat cannot be assigned outside its department', async () => {
  const input = { chatId: (await createOwnedChat(deniz)).id, assigneeId: 'zeynep' };
  await expect(selin.callAction(assignChatAction, input)).rejects.toMatchObject({ code: 'invalid_argument' });
});

test('a chat cannot be assigned to an agent who is off shift', async () => {
  await company.putUser('resting');
  await company.getRef('users/resting').update({ availability: 'off_shift' });
  const input = { chatId: (await createOwnedChat(deniz)).id, assigneeId: 'resting' };
  await expect(deniz.callAction(assignChatAction, input)).rejects.toMatchObject({ reason: ASSIGNEE_OFF_SHIFT_REASON });
});

test('a chat that is passed to another department waits there and alerts only its members', async () => {
  await company.callApi('panel', 'PUT', '/v1/departments/billing', { name: 'Billing', ringOrder: [] });
  await company.putUser('accountant', { departmentIds: ['billing'] });
  const chat = await createOwnedChat(deniz);
  await deniz.callAction(moveChatAction, { chatId: chat.id, departmentId: 'billing' });
  expect(await chat.readChat()).toMatchObject({ status: 'waiting', assigneeId: null, departmentId: 'billing' });
  await expect.poll(chat.listActiveAlerts).toEqual(['chat_waiting accountant']);
});

test('only the owner passes a chat to another department', async () => {
  const input = { chatId: (await createOwnedChat(deniz)).id, departmentId: 'support' };
  await expect(selin.callAction(moveChatAction, input)).rejects.toMatchObject({ code: 'forbidden' });
});

test('a chat cannot be passed to a department without members', async () => {
  const input = { chatId: (await createOwnedChat(deniz)).id, departmentId: 'unknown' };
  await expect(deniz.callAction(moveChatAction, input)).rejects.toMatchObject({ code: 'invalid_argument' });
});

test('releasing an agent returns each of their chats to the queue and tells the department', async () => {
  const phone = await linkNewAgent('leaving');
  const chats = [await createOwnedChat(phone), await createOwnedChat(phone)];
  await releaseUserChats(company.companyId, 'leaving');
  for (const chat of chats) {
    expect(await chat.readChat()).toMatchObject({ status: 'waiting', assigneeId: null });
    await expect.poll(chat.listActiveAlerts).toContain('chat_waiting emre');
  }
});

test('leaving a department frees only the chats of that department', async () => {
  const phone = await linkNewAgent('moving', { departmentIds: ['sales', 'support'] });
  const salesChat = await createOwnedChat(phone);
  const supportChat = await createOwnedChat(phone, { departmentId: 'support' });
  await company.putUser('moving', { departmentIds: ['support'] });
  expect([(await salesChat.readChat()).status, (await supportChat.readChat()).status]).toEqual(['waiting', 'mine']);
});

test('the sweep returns the chat of an offline owner after 3 minutes, and keeps its waiting time', async () => {
  const chat = await createUnansweredChat(deniz, 181);
  await runSweep();
  const { status, waitingSince } = await chat.readChat();
  expect(status).toBe('waiting');
  expect(waitingSince.toMillis()).toBeLessThan(Date.now() - 180_000);
});

test('the sweep leaves the chat of an offline owner before 3 minutes', async () => {
  const chat = await createUnansweredChat(deniz, 60);
  await runSweep();
  expect((await chat.readChat()).status).toBe('mine');
});

test('the sweep leaves the chat of an online owner', async () => {
  await selin.updateDocument('users/selin', { isOnline: true });
  const chat = await createUnansweredChat(selin, 600);
  await runSweep();
  expect((await chat.readChat()).status).toBe('mine');
});

test('the sweep reaches a stranded chat beyond a full page of chats with online owners', async () => {
  await selin.updateDocument('users/selin', { isOnline: true });
  await createUnansweredChat(selin, 900);
  await createUnansweredChat(selin, 200);
  const chat = await createUnansweredChat(deniz, 400);
  vi.spyOn(queryUnansweredChats.declaration, 'pageSize', 'get').mockReturnValueOnce(1);

  await releaseStrandedChats(Date.now());

  expect((await chat.readChat()).status).toBe('waiting');
});
