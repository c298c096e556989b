import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildTakeOverFields } from '@/domain/chats/writes';
import { endShiftAction } from '@/domain/notifications/actions';
import { NOTIFICATION_RETENTION_MS } from '@/domain/notifications/notification';
import { runSweep } from '@dev/stack/sweep';
import { clearNotifications, notifyDepartment, notifyUser } from '@functions/notifications/notify';
import { createTestCompany } from '@test/support/company';
import { linkPhoneClient } from '@test/support/phoneClient';

const SALES_MEMBERS = ['burak', 'deniz', 'emre', 'selin'];
const SUPPORT_MEMBERS = ['burak', 'zeynep'];
const ALL_ON = { calls: true, chats: true, leads: true, team: true };

let company;
let deniz;

beforeAll(async () => {
  company = await createTestCompany();
  deniz = await linkPhoneClient(company, 'deniz');
});
afterAll(() => deniz.close());

function buildAlert(subjectPath: string, changes = {}) {
  return { kind: 'lead_new', subjectPath, departmentId: 'sales', name: 'Elif', preview: '', eventKey: '1', ...changes };
}

/** Lists the recipient of each uncleared notification about `subjectPath`. */
async function listRecipients(subjectPath: string) {
  const notifications = await company.readCollection('notifications');
  return notifications
    .filter((notification) => notification.subjectPath === subjectPath && !notification.isCleared)
    .map(({ userId }) => userId)
    .sort();
}

async function changeOwnUser(changes, onTestFinished) {
  onTestFinished(() =>
    deniz.updateDocument('users/deniz', { availability: 'available', notificationSettings: ALL_ON }),
  );
  await deniz.updateDocument('users/deniz', changes);
}

function startWaitingChat(chatId: string, departmentId = 'sales') {
  const chat = { departmentId, visitorName: 'Elif', visitorPage: '/', status: 'waiting' };
  return company.callApi('site', 'PUT', `/v1/chats/${chatId}`, chat);
}

async function takeOverNewChat(chatId: string) {
  await startWaitingChat(chatId);
  await expect.poll(() => listRecipients(`chats/${chatId}`)).toEqual(SALES_MEMBERS);
  await deniz.updateDocument(`chats/${chatId}`, buildTakeOverFields('deniz'));
  await expect.poll(() => listRecipients(`chats/${chatId}`)).toEqual([]);
}

test('a waiting chat alerts its department, and neither another one nor an admin outside it', async () => {
  await startWaitingChat('support-chat', 'support');
  await expect.poll(() => listRecipients('chats/support-chat')).toEqual(SUPPORT_MEMBERS);
});

test('a new lead alerts its department only', async () => {
  await company.callApi('site', 'PUT', '/v1/leads/new', { departmentId: 'sales', source: 'web_form', name: 'İpek' });
  await expect.poll(() => listRecipients('leads/new')).toEqual(SALES_MEMBERS);
});

test('a missed call alerts its department only', async () => {
  const callId = 'missed';
  await company.callApi('pbx', 'POST', '/v1/next', { callId, from: '+905551112233', to: '+902125550200', step: 0 });
  await company.callApi('pbx', 'POST', '/v1/ended', { callId });
  await expect.poll(() => listRecipients('calls/missed')).toEqual(SUPPORT_MEMBERS);
});

test('a user is not sent the content of another department, even by name', async () => {
  await notifyUser(company.companyId, 'zeynep', buildAlert('leads/foreign'));
  expect(await listRecipients('leads/foreign')).toEqual([]);
});

test.for([
  ['calls', 'call_missed'],
  ['chats', 'chat_waiting'],
  ['leads', 'lead_new'],
  ['team', 'team_message'],
])('turning %s off silences %s for that user alone', async ([type, kind], { onTestFinished }) => {
  await changeOwnUser({ notificationSettings: { ...ALL_ON, [type]: false } }, onTestFinished);
  await notifyDepartment(company.companyId, buildAlert(`toggles/${type}`, { kind }));
  expect(await listRecipients(`toggles/${type}`)).toEqual(['burak', 'emre', 'selin']);
});

test.for([
  ['break', ['deniz']],
  ['off_shift', []],
])('with availability %s, the recipients are %j', async ([availability, expected], { onTestFinished }) => {
  await changeOwnUser({ availability }, onTestFinished);
  await notifyUser(company.companyId, 'deniz', buildAlert(`leads/${availability}`));
  expect(await listRecipients(`leads/${availability}`)).toEqual(expected);
});

test('an event that is delivered several times at once alerts once', async () => {
  await Promise.all([1, 2, 3].map(() => notifyDepartment(company.companyId, buildAlert('leads/repeated'))));
  expect(await listRecipients('leads/repeated')).toEqual(SALES_MEMBERS);
});

test('a redelivered event does not bring back a cleared alert', async () => {
  await notifyDepartment(company.companyId, buildAlert('leads/cleared'));
  await clearNotifications(company.companyId, 'leads/cleared');
  await notifyDepartment(company.companyId, buildAlert('leads/cleared'));
  expect(await listRecipients('leads/cleared')).toEqual([]);
});

test('after a take-over, a visitor’s message alerts only the owner', async () => {
  await takeOverNewChat('owned');
  await company.callApi('site', 'PUT', '/v1/chats/owned/messages/m1', { sender: 'visitor', body: 'Hello' });
  await expect.poll(() => listRecipients('chats/owned')).toEqual(['deniz']);
});

test('ending a shift frees the agent’s chats and tells the rest of the department', async ({ onTestFinished }) => {
  await changeOwnUser({ availability: 'available' }, onTestFinished);
  await takeOverNewChat('released');
  await deniz.callAction(endShiftAction);
  expect(await company.readDocument('chats/released')).toMatchObject({ status: 'waiting', assigneeId: null });
  await expect.poll(() => listRecipients('chats/released')).toEqual(['burak', 'emre', 'selin']);
});

test('leaving a department deletes the alerts from it, and no others', async ({ onTestFinished }) => {
  onTestFinished(() => company.putUser('burak'));
  await notifyUser(company.companyId, 'burak', buildAlert('leads/lost', { departmentId: 'support' }));
  await notifyUser(company.companyId, 'burak', buildAlert('leads/kept'));
  await company.putUser('burak', { departmentIds: ['sales'] });
  expect([await listRecipients('leads/lost'), await listRecipients('leads/kept')]).toEqual([[], ['burak']]);
});

test('the sweep deletes expired notifications, and no others', async () => {
  await notifyDepartment(company.companyId, buildAlert('leads/aging'));
  const notifications = await company.readCollection('notifications');
  const { id } = notifications.find(({ subjectPath, userId }) => subjectPath === 'leads/aging' && userId === 'deniz');
  await company
    .getRef(`notifications/${id}`)
    .update({ createdAt: new Date(Date.now() - NOTIFICATION_RETENTION_MS - 1) });
  await runSweep();
  expect(await listRecipients('leads/aging')).toEqual(['burak', 'emre', 'selin']);
});
