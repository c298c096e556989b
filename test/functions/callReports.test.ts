import { beforeAll, beforeEach, expect, test } from 'vitest';
import { leaveCallAction, renewCallAction } from '@/domain/calls/actions';
import { runSweep } from '@dev/stack/sweep';
import { createTestCompany } from '@test/support/company';
import { createCallerNumber, createPbxClient, makeUsersAvailable, SALES_NUMBER } from '@test/support/pbxClient';
import { linkPhoneClient } from '@test/support/phoneClient';

let company;
let pbx;
let deniz;

beforeAll(async () => {
  company = await createTestCompany();
  pbx = createPbxClient(company);
  deniz = await linkPhoneClient(company, 'deniz');
});

beforeEach(() => makeUsersAvailable(company, ['deniz']));

async function connectCall() {
  const call = pbx.createOutgoingCall('101');
  await call.reportStart();
  await call.reportAnswer('101');
  return call;
}

test.each([
  'next answered ended',
  'next ended answered',
  'answered next ended',
  'answered ended next',
  'ended next answered',
  'ended answered next',
])('the reports "%s", sent twice, give one answered call and nothing missed', async (order) => {
  const number = createCallerNumber();
  const call = pbx.createIncomingCall(number);
  const reports = {
    next: () => call.requestNext(0),
    answered: () => call.reportAnswer('101'),
    ended: () => call.reportEnd(),
  };
  for (const name of `${order} ${order}`.split(' ')) await reports[name]();

  expect(await call.readLog()).toMatchObject({ outcome: 'answered', userId: 'deniz', isEndReported: true });
  expect(await pbx.readActiveCallId('deniz')).toBeNull();
  expect(await call.listAlerts()).toEqual([]);
  expect(await company.readCollection('callBacks')).not.toContainEqual(
    expect.objectContaining({ number, isOpen: true }),
  );
});

test.each([
  [{ sipStatus: 486 }, 'busy'],
  [{ sipStatus: 480 }, 'unreachable'],
  [{ sipStatus: '', cause: '1' }, 'not_found'],
  [{ sipStatus: 487 }, 'cancelled'],
  [{ cause: 19 }, 'no_answer'],
])('an outgoing call that ends with %j is %s, and not missed', async (endCause, outcome) => {
  const call = pbx.createOutgoingCall('101');
  await call.reportStart();
  await call.reportEnd(endCause);
  expect(await call.readLog()).toMatchObject({ outcome, analysisState: null, audiences: { missed: [] } });
  expect(await call.listAlerts()).toEqual([]);
});

test('a start that comes after its end reserves nobody', async () => {
  const call = pbx.createOutgoingCall('101');
  await call.reportEnd({ sipStatus: 486 });
  await call.reportStart();
  expect(await call.readLog()).toMatchObject({ outcome: 'busy' });
  expect(await pbx.readActiveCallId('deniz')).toBeNull();
});

test('a phone cannot start a call under the id of another user’s call', async () => {
  const { callId } = await connectCall();
  const reply = await company.sendRequest('pbx', 'POST', '/v1/started', { callId, extension: '102', to: '101' });
  expect(reply.status).toBe(409);
});

test('the sweep logs a ringing call whose end was never reported as missed', async () => {
  const call = pbx.createIncomingCall();
  await call.requestNext(0);
  await company.getRef(`calls/${call.callId}`).update({ expiresAt: new Date(Date.now() - 1000) });
  await runSweep();

  expect(await call.readLog()).toMatchObject({ outcome: 'missed', attempts: [{ result: 'no_answer' }] });
  expect(await pbx.readActiveCallId('deniz')).toBeNull();
  await expect.poll(call.listAlerts).toHaveLength(4);
});

test('the sweep deletes an old report whose call never started', async () => {
  const call = pbx.createIncomingCall();
  await call.reportEnd();
  await company.getRef(`earlyCallReports/${call.callId}`).update({ receivedAt: new Date(0) });
  await runSweep();
  expect(await company.readDocument(`earlyCallReports/${call.callId}`)).toBeUndefined();
});

test('a renewal extends the reservation of the user', async () => {
  const { callId } = await connectCall();
  const readExpiry = async () => (await company.readDocument('users/deniz')).activeCall.expiresAt.toMillis();
  const firstExpiry = await readExpiry();
  await deniz.callAction(renewCallAction, { callId });
  expect(await readExpiry()).toBeGreaterThan(firstExpiry);
});

test('a phone that has lost its call can be rung again at once', async () => {
  const { callId } = await connectCall();
  await deniz.callAction(leaveCallAction, { callId });
  expect(await pbx.createIncomingCall().requestNext(0)).toMatchObject({ extension: '101' });
});

test.each([renewCallAction, leaveCallAction])('$name refuses a user who is not on the call', async (action) => {
  const { callId } = await connectCall();
  const emre = await linkPhoneClient(company, 'emre');
  await expect(emre.callAction(action, { callId })).rejects.toMatchObject({ code: 'forbidden' });
});

test('the change feed of the panel lists a call', async () => {
  const { callId } = await connectCall();
  const { items } = await company.callApi('panel', 'GET', '/v1/calls');
  expect(items.find(({ id }) => id === callId)).toMatchObject({
    direction: 'out',
    startedAt: expect.stringMatching(/Z$/),
  });
});

test.each([
  ['next', { callId: 'a/b' }, 400, 'callId'],
  ['next', { step: -1 }, 400, 'step'],
  ['next', { step: undefined }, 400, 'step'],
  ['next', { from: '5'.repeat(65) }, 400, 'from'],
  ['next', { to: '+902129999999' }, 404, 'to'],
  ['started', { extension: '999' }, 404, 'extension'],
  ['answered', { extension: 'deniz' }, 400, 'extension'],
  ['ended', { sipStatus: 'BUSY' }, 400, 'sipStatus'],
])('%s with %j gets %i, which names %s', async (name, changes, status, field) => {
  const body = { callId: 'refused', from: '+905550001122', to: SALES_NUMBER, step: 0, extension: '101', ...changes };
  expect(await company.sendRequest('pbx', 'POST', `/v1/${name}`, body)).toMatchObject({
    status,
    body: { error: { message: expect.stringMatching(`^${field}: `) } },
  });
});
