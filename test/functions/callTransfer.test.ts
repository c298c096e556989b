import { beforeAll, beforeEach, expect, test } from 'vitest';
import { reportTransferAction } from '@/domain/calls/actions';
import { createTestCompany } from '@test/support/company';
import { createPbxClient, makeUsersAvailable } from '@test/support/pbxClient';
import { linkPhoneClient } from '@test/support/phoneClient';

const USER_IDS = ['deniz', 'zeynep'];
const CALLER_NUMBER = '+905551112233';
let company;
let pbx;
const phones = {};

beforeAll(async () => {
  company = await createTestCompany();
  pbx = createPbxClient(company);
  await company.callApi('panel', 'PUT', '/v1/customers/ayse', { name: 'Ayşe Demir', phones: [CALLER_NUMBER] });
  for (const userId of USER_IDS) phones[userId] = await linkPhoneClient(company, userId);
});

beforeEach(() => makeUsersAvailable(company, USER_IDS));

function listActiveCallIds() {
  return Promise.all(USER_IDS.map((userId) => pbx.readActiveCallId(userId)));
}

/** Deniz, in sales, answers a customer and then calls Zeynep, in support. */
async function startConsultation() {
  const held = pbx.createIncomingCall(CALLER_NUMBER);
  await held.requestNext(0);
  await held.reportAnswer('101');
  const consultation = pbx.createOutgoingCall('101', '105');
  await consultation.reportStart();
  const reportTransfer = (userId = 'deniz') =>
    phones[userId].callAction(reportTransferAction, { callId: held.callId, consultationCallId: consultation.callId });
  return { held, consultation, reportTransfer };
}

test('an internal call reserves both ends and names the caller', async () => {
  const call = pbx.createOutgoingCall('101', '105');
  expect(await call.reportStart()).toMatchObject({ extension: '105', callerName: 'Deniz Aksoy', sipStatus: 0 });
  expect(await listActiveCallIds()).toEqual([call.callId, call.callId]);
});

test('an unanswered internal call alerts only its callee', async () => {
  const call = pbx.createOutgoingCall('101', '105');
  await call.reportStart();
  await call.reportEnd({ sipStatus: 408 });
  expect(await call.listAlerts()).toMatchObject([{ userId: 'zeynep', name: 'Deniz Aksoy' }]);
});

test('a teammate on a call is busy and keeps that call', async () => {
  const otherCall = pbx.createOutgoingCall('105');
  await otherCall.reportStart();
  const call = pbx.createOutgoingCall('101', '105');
  expect(await call.reportStart()).toMatchObject({ extension: '', sipStatus: 486 });
  await call.reportEnd({ sipStatus: 486 });
  expect(await listActiveCallIds()).toEqual([null, otherCall.callId]);
});

test('a teammate without a phone is unreachable', async () => {
  expect(await pbx.createOutgoingCall('101', '102').reportStart()).toMatchObject({ extension: '', sipStatus: 480 });
});

test('a consultation shows the teammate who is waiting', async () => {
  const { held, consultation } = await startConsultation();
  expect((await consultation.readLog()).heldCall).toMatchObject({ id: held.callId, contact: { name: 'Ayşe Demir' } });
});

test.each(['before', 'after'])(
  'a transfer reported %s the consultation ends moves the call to the teammate',
  async (order) => {
    const { held, consultation, reportTransfer } = await startConsultation();
    await consultation.reportAnswer('105');
    if (order === 'before') await reportTransfer();
    await consultation.reportEnd();
    await reportTransfer();

    expect(await held.readLog()).toMatchObject({
      outcome: 'transferred',
      transferredToId: 'zeynep',
      transfers: [{ fromUserId: 'deniz', toUserId: 'zeynep', toExtension: '105' }],
      audiences: { all: ['sales', '@deniz', '@zeynep'] },
    });
    expect((await consultation.readLog()).heldCall.isTransferred).toBe(true);
    expect(await listActiveCallIds()).toEqual([null, held.callId]);
  },
);

test('the end of a transferred call keeps its outcome and frees the teammate', async () => {
  const { held, consultation, reportTransfer } = await startConsultation();
  await consultation.reportAnswer('105');
  await reportTransfer();
  await held.reportEnd();
  expect(await held.readLog()).toMatchObject({ outcome: 'transferred', analysisState: 'pending' });
  expect(await listActiveCallIds()).toEqual([null, null]);
});

test('a cancelled consultation returns the agent to the caller and cannot be reported as a transfer', async () => {
  const { held, consultation, reportTransfer } = await startConsultation();
  await consultation.reportEnd({ sipStatus: 487 });
  await expect(reportTransfer()).rejects.toMatchObject({ code: 'conflict' });
  expect(await listActiveCallIds()).toEqual([held.callId, null]);
});

test('a call whose caller left while the teammate rang is never transferred', async () => {
  const { held, consultation, reportTransfer } = await startConsultation();
  await held.reportEnd();
  await consultation.reportAnswer('105');
  await expect(reportTransfer()).rejects.toMatchObject({ code: 'conflict' });
  expect(await listActiveCallIds()).toEqual([consultation.callId, consultation.callId]);
});

test('only the consulting agent can report a transfer', async () => {
  const { consultation, reportTransfer } = await startConsultation();
  await consultation.reportAnswer('105');
  await expect(reportTransfer('zeynep')).rejects.toMatchObject({ code: 'forbidden' });
});
