import { beforeAll, expect, test } from 'vitest';
import { claimCallBackAction } from '@/domain/calls/actions';
import { createTestCompany } from '@test/support/company';
import { createCallerNumber, createPbxClient } from '@test/support/pbxClient';
import { linkPhoneClient } from '@test/support/phoneClient';

let company;
let pbx;
const phones = {};

beforeAll(async () => {
  company = await createTestCompany();
  pbx = createPbxClient(company);
  for (const userId of ['deniz', 'emre', 'zeynep']) phones[userId] = await linkPhoneClient(company, userId);
});

/** Nobody is online, so the first step already finds nobody to ring. */
async function missCall(number = createCallerNumber()) {
  const call = pbx.createIncomingCall(number);
  await call.requestNext(0);
  return { ...call, number };
}

async function speakToNumber(extension: string, number: string) {
  const call = pbx.createOutgoingCall(extension, number);
  await call.reportStart();
  await call.reportAnswer(extension);
  await call.reportEnd();
  return call;
}

async function findCallBack(number: string) {
  return (await company.readCollection('callBacks')).find((callBack) => callBack.number === number && callBack.isOpen);
}

async function readOpenCount() {
  return (await company.readDocument('callBackCounts/sales'))?.openCount ?? 0;
}

async function claimCallBack(userId: string, number: string) {
  const { id: callBackId } = await findCallBack(number);
  return (await phones[userId].callAction(claimCallBackAction, { callBackId })).claimantId;
}

test('a missed call alerts each member of its department once', async () => {
  const call = await missCall();
  await call.requestNext(0);
  await call.reportEnd();
  expect((await call.listAlerts()).map(({ userId }) => userId).sort()).toEqual(['burak', 'deniz', 'emre', 'selin']);
});

test('missed calls from one number form one call-back', async () => {
  const initialCount = await readOpenCount();
  const first = await missCall('+905554081762');
  const second = await missCall('0555 408 17 62');
  await first.reportEnd();
  expect(await findCallBack('+905554081762')).toMatchObject({
    departmentId: 'sales',
    callIds: [first.callId, second.callId],
  });
  expect(await readOpenCount()).toBe(initialCount + 1);
});

test('a withheld number alerts the department and makes no call-back', async () => {
  const initialCount = await readOpenCount();
  const call = await missCall('anonymous');
  expect(await call.listAlerts()).toHaveLength(4);
  expect(await readOpenCount()).toBe(initialCount);
});

test('speaking to the number, even from another department, clears the call-back and its alerts', async () => {
  const initialCount = await readOpenCount();
  const missed = await missCall();
  await speakToNumber('105', missed.number);
  expect(await findCallBack(missed.number)).toBeUndefined();
  expect(await missed.listAlerts()).toEqual([]);
  expect(await readOpenCount()).toBe(initialCount);
});

test('a repeated report of a missed call does not reopen its call-back', async () => {
  const missed = await missCall();
  await speakToNumber('101', missed.number);
  await missed.reportEnd();
  expect(await findCallBack(missed.number)).toBeUndefined();
});

test('a repeated report of a conversation does not clear a later missed call', async () => {
  const { number } = await missCall();
  const conversation = await speakToNumber('101', number);
  const { callId } = await missCall(number);
  await conversation.reportEnd();
  expect(await findCallBack(number)).toMatchObject({ callIds: [callId] });
});

test('two simultaneous claims name the same claimant', async () => {
  const { number } = await missCall();
  const claimantIds = await Promise.all([claimCallBack('deniz', number), claimCallBack('emre', number)]);
  const { claim } = await findCallBack(number);
  expect(claimantIds).toEqual([claim.userId, claim.userId]);
});

test('an expired claim can be taken over', async () => {
  const { number } = await missCall();
  await claimCallBack('deniz', number);
  await company.getRef(`callBacks/${(await findCallBack(number)).id}`).update({ 'claim.expiresAt': new Date(0) });
  expect(await claimCallBack('emre', number)).toBe('emre');
});

test('a member of another department cannot claim a call-back', async () => {
  const { number } = await missCall();
  await expect(claimCallBack('zeynep', number)).rejects.toMatchObject({ code: 'forbidden' });
});

test('dialling the number claims the call-back until that call fails', async () => {
  const { number } = await missCall();
  const call = pbx.createOutgoingCall('102', number);
  await call.reportStart();
  expect(await findCallBack(number)).toMatchObject({ claim: { userId: 'emre' } });
  await call.reportEnd({ sipStatus: 486 });
  expect(await findCallBack(number)).toMatchObject({ claim: null });
});
