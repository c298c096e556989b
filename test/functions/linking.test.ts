import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import {
  endSessionAction,
  getServerTimeAction,
  getSipAccountAction,
  lookUpLinkCodeAction,
  redeemLinkCodeAction,
  refreshTokenAction,
} from '@/domain/linking/actions';
import { runSweep } from '@dev/stack/sweep';
import { getLinkCodeRef } from '@functions/linking/linkCodes';
import { createTestCompany } from '@test/support/company';
import { createPhoneClient, linkPhoneClient } from '@test/support/phoneClient';

const unlinkedPhone = createPhoneClient();
let company;

beforeAll(async () => {
  company = await createTestCompany();
  await company.callApi('panel', 'PATCH', '/v1/settings', { sip: { url: 'wss://pbx.example', domain: 'pbx.example' } });
});

function redeemCode(code: string, attemptSecret = randomUUID()) {
  return unlinkedPhone.callAction(redeemLinkCodeAction, { code, attemptSecret });
}

test('looking a code up names its user and extension without using it', async () => {
  const { code } = await company.createLinkCode('deniz');
  const preview = await unlinkedPhone.callAction(lookUpLinkCodeAction, { code });

  expect(preview).toEqual({ userName: 'Deniz Aksoy', companyName: 'Lodos Ofis', extensionNumber: '101' });
  await expect(redeemCode(code)).resolves.toMatchObject({ extensionId: 'deniz' });
});

test('a code is stored only as a hash', async () => {
  const { code } = await company.createLinkCode('deniz');
  const snapshot = await getLinkCodeRef(code).get();
  expect(snapshot.exists).toBe(true);
  expect(JSON.stringify([snapshot.id, snapshot.data()])).not.toContain(code);
});

test('20 simultaneous redemptions of one code link one phone', async () => {
  const { code } = await company.createLinkCode('deniz');
  const results = await Promise.allSettled(range(20).map(() => redeemCode(code)));

  const winners = results.filter(({ status }) => status === 'fulfilled');
  expect(winners).toHaveLength(1);
  expect(results.filter(({ reason }) => reason?.reason === 'used')).toHaveLength(19);
  expect((await company.readDocument('extensions/deniz')).deviceId).toBe(winners[0].value.access.deviceId);
});

test('an expired code is refused', async () => {
  const { code } = await company.createLinkCode('deniz');
  await getLinkCodeRef(code).update({ expiresAt: new Date(Date.now() - 1) });
  await expect(redeemCode(code)).rejects.toMatchObject({ reason: 'expired' });
});

test('the same phone can repeat a redemption whose reply was lost', async () => {
  const { code } = await company.createLinkCode('deniz');
  const attemptSecret = randomUUID();
  const { access } = await redeemCode(code, attemptSecret);
  await expect(redeemCode(code, attemptSecret)).resolves.toMatchObject({ access });
});

test('a redemption cannot be repeated after the retry window', async () => {
  const { code } = await company.createLinkCode('deniz');
  const attemptSecret = randomUUID();
  await redeemCode(code, attemptSecret);
  await getLinkCodeRef(code).update({ usedAt: new Date(Date.now() - 3 * 60_000) });
  await expect(redeemCode(code, attemptSecret)).rejects.toMatchObject({ reason: 'used' });
});

test('a code is void once its extension belongs to another user', async () => {
  await company.putUser('first', { extension: '201' });
  await company.putUser('second');
  const { code } = await company.createLinkCode('first');
  await company.callApi('panel', 'PUT', '/v1/extensions/first', { userId: 'second', number: '201' });
  await expect(redeemCode(code)).rejects.toMatchObject({ reason: 'unknown' });
});

test.each([
  ['a new link', () => linkPhoneClient(company, 'temporary')],
  ['unlinking in the panel', () => company.callApi('panel', 'POST', '/v1/extensions/temporary/unlink')],
  ['deleting the extension', () => company.callApi('panel', 'DELETE', '/v1/extensions/temporary')],
  ['removing the user', () => company.callApi('panel', 'DELETE', '/v1/users/temporary')],
  ['signing out', (phone) => phone.callAction(endSessionAction, { mode: 'sign_out' })],
])('%s cuts a phone off from data and callables', async (_, revokeAccess) => {
  await company.putUser('temporary', { extension: '202' });
  const phone = await linkPhoneClient(company, 'temporary');

  await revokeAccess(phone);

  await expect(phone.fetchDocument('users/deniz')).rejects.toMatchObject({ code: 'forbidden' });
  await expect(phone.callAction(getServerTimeAction)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('a new link rotates the SIP password', async () => {
  const firstAccount = await (await linkPhoneClient(company, 'emre')).callAction(getSipAccountAction);
  const secondAccount = await (await linkPhoneClient(company, 'emre')).callAction(getSipAccountAction);
  expect(secondAccount.password).not.toBe(firstAccount.password);
});

test.each([
  ['unlink', 'unlinked'],
  ['sign_out', 'offline'],
])('ending a session with %s leaves the extension %s', async (mode, status) => {
  await (await linkPhoneClient(company, 'emre')).callAction(endSessionAction, { mode });
  expect(await company.callApi('panel', 'GET', '/v1/extensions/emre')).toMatchObject({ status });
});

test('a refreshed token carries the current role and departments', async () => {
  const phone = await linkPhoneClient(company, 'burak');
  await company.putUser('burak', { role: 'manager', departmentIds: ['support'] });
  expect((await phone.callAction(refreshTokenAction)).access).toMatchObject({
    role: 'manager',
    departmentIds: ['support'],
  });
});

test('the sweep marks a phone without a heartbeat for 90 seconds as offline', async () => {
  await company.getRef('users/zeynep').update({ isOnline: true });
  await company.getRef('heartbeats/zeynep').set({ at: new Date(Date.now() - 91_000) });

  await runSweep();

  expect((await company.readDocument('users/zeynep')).isOnline).toBe(false);
  expect((await company.readDocument('extensions/zeynep')).status).toBe('offline');
});
