import { range } from 'es-toolkit';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { createTestCompany } from '@test/support/company';
import { createCallerNumber, createPbxClient, makeUsersAvailable, SUPPORT_NUMBER } from '@test/support/pbxClient';
import { linkPhoneClient } from '@test/support/phoneClient';

const USER_IDS = ['deniz', 'emre', 'selin', 'burak', 'oya'];
let company;
let pbx;

beforeAll(async () => {
  company = await createTestCompany();
  pbx = createPbxClient(company);
  await company.putUser('oya', { extension: '106' });
  await company.callApi('panel', 'PUT', '/v1/departments/sales', {
    name: 'Sales',
    numbers: ['0212 555 01 00'],
    // Ids of users who do not exist or are in another department fill the first page of candidates.
    ringOrder: [...range(6).map((index) => `unknown${index}`), 'zeynep', ...USER_IDS],
    ringTimeoutSec: 120,
  });
  for (const userId of USER_IDS) await linkPhoneClient(company, userId);
});

beforeEach(() => makeUsersAvailable(company, USER_IDS));

test('the first member rings for the time of the department, and the call names who is next', async () => {
  const call = pbx.createIncomingCall();
  expect(await call.requestNext(0)).toEqual({
    extension: '101',
    timeoutSec: 120,
    callerName: '',
    departmentId: 'sales',
  });
  expect(await call.readLog()).toMatchObject({ outcome: null, nextUserId: 'emre' });
  expect(await pbx.readActiveCallId('deniz')).toBe(call.callId);
});

test('a call that one member lets ring and the next answers is not missed, and logs both', async () => {
  const call = pbx.createIncomingCall();
  await call.requestNext(0);
  expect(await call.requestNext(1, { sipStatus: 408 })).toMatchObject({ extension: '102' });
  expect(await pbx.readActiveCallId('deniz')).toBeNull();
  await call.reportAnswer('102');
  await call.reportEnd();

  expect(await call.readLog()).toMatchObject({
    outcome: 'answered',
    userId: 'emre',
    analysisState: 'pending',
    audiences: { missed: [] },
    attempts: [
      { userId: 'deniz', result: 'no_answer' },
      { userId: 'emre', result: 'answered' },
    ],
  });
  expect(await call.listAlerts()).toEqual([]);
  expect(await pbx.readActiveCallId('emre')).toBeNull();
});

test('the log keeps why each member was skipped', async () => {
  await pbx.createOutgoingCall('101').reportStart();
  await company.getRef('heartbeats/emre').delete();
  await company.getRef('users/selin').update({ availability: 'break' });
  await company.getRef('users/burak').update({ hasMicrophone: false });
  const call = pbx.createIncomingCall();

  expect(await call.requestNext(0)).toMatchObject({ extension: '106' });
  const { attempts } = await call.readLog();
  expect(attempts.map(({ skipReason }) => skipReason)).toEqual(['on_call', 'offline', 'break', 'no_microphone', null]);
});

test('a member without a linked phone is skipped', async () => {
  const call = pbx.createIncomingCall(createCallerNumber(), SUPPORT_NUMBER);
  expect(await call.requestNext(0)).toMatchObject({ extension: '104' });
  expect((await call.readLog()).attempts[0]).toMatchObject({ userId: 'zeynep', skipReason: 'unlinked' });
});

test('an expired reservation does not keep a member from ringing', async () => {
  await company
    .getRef('users/deniz')
    .update({ activeCall: { callId: 'crashed', expiresAt: new Date(Date.now() - 1) } });
  expect(await pbx.createIncomingCall().requestNext(0)).toMatchObject({ extension: '101' });
});

test('a repeated or late step gets its first reply again and rings nobody else', async () => {
  const call = pbx.createIncomingCall();
  const extensions = [];
  for (const step of [0, 0, 1, 0, 1]) extensions.push((await call.requestNext(step)).extension);
  expect(extensions).toEqual(['101', '101', '102', '101', '102']);
  expect((await call.readLog()).attempts).toMatchObject([{ result: 'declined' }, { result: 'ringing' }]);
});

test('nobody rings after the caller has left, and the call is missed', async () => {
  const call = pbx.createIncomingCall();
  await call.requestNext(0);
  await call.reportEnd({ sipStatus: 487 });

  expect(await call.requestNext(1)).toMatchObject({ extension: '' });
  expect(await call.readLog()).toMatchObject({
    outcome: 'missed',
    analysisState: null,
    attempts: [{ result: 'cancelled' }],
  });
  expect(await pbx.readActiveCallId('deniz')).toBeNull();
});

test('a call to an extension rings that phone only, and is missed for the department of its user', async () => {
  const call = pbx.createIncomingCall(createCallerNumber(), '102');
  expect(await call.requestNext(0)).toMatchObject({ extension: '102', timeoutSec: 30 });
  expect(await call.requestNext(1)).toMatchObject({ extension: '' });
  expect(await call.readLog()).toMatchObject({ outcome: 'missed', calleeId: 'emre', departmentId: 'sales' });
});

test('10 simultaneous callers and 5 agents never ring one phone twice at once', async () => {
  const calls = range(10).map(() => pbx.createIncomingCall());
  const firstReplies = await Promise.all(calls.map((call) => call.requestNext(0)));
  expect(firstReplies.flatMap(({ extension }) => extension || []).sort()).toEqual(['101', '102', '103', '104', '106']);

  // Every phone declines at once, so each call competes for the phones that the others release.
  const secondReplies = await Promise.all(calls.map((call) => call.requestNext(1)));
  const ringing = secondReplies.flatMap(({ extension }, index) =>
    extension ? [[extension, calls[index].callId]] : [],
  );
  const users = await company.readCollection('users');
  const reserved = users.flatMap(({ extensionNumber, activeCall }) =>
    activeCall ? [[extensionNumber, activeCall.callId]] : [],
  );
  expect(ringing.sort()).toEqual(reserved.sort());
});

test('a national number is read in the country that the company has just moved to', async () => {
  const movedCompany = await createTestCompany();
  const movedPbx = createPbxClient(movedCompany);
  await movedCompany.callApi('panel', 'PUT', '/v1/customers/alice', { name: 'Alice', phones: ['+33612345678'] });
  await movedPbx.createIncomingCall().requestNext(0);
  await movedCompany.callApi('panel', 'PATCH', '/v1/settings', { defaultCountry: 'FR' });
  expect(await movedPbx.createIncomingCall('06 12 34 56 78').requestNext(0)).toMatchObject({ callerName: 'Alice' });
});

test('a number reaches the department that it has just been moved to', async () => {
  const number = '+902125550199';
  const putDepartment = (id: string, numbers: string[]) =>
    company.callApi('panel', 'PUT', `/v1/departments/${id}`, { name: id, ringOrder: [], numbers });
  await putDepartment('billing', [number]);
  await pbx.createIncomingCall(undefined, number).requestNext(0);
  await putDepartment('billing', []);
  await putDepartment('returns', [number]);
  expect(await pbx.createIncomingCall(undefined, number).requestNext(0)).toMatchObject({ departmentId: 'returns' });
});
