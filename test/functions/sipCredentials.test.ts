import { createHash } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { getSipAccountAction } from '@/domain/linking/actions';
import { FUNCTIONS_URL } from '@dev/addresses';
import { createTestCompany } from '@test/support/company';
import { linkPhoneClient } from '@test/support/phoneClient';

let company;

beforeAll(async () => {
  company = await createTestCompany();
});

/** Links a new phone to extension 101, and returns the digest credentials of its SIP account. */
async function linkSipPhone() {
  const phone = await linkPhoneClient(company, 'deniz');
  const { domain, password } = await phone.callAction(getSipAccountAction);
  return { realm: domain, ha1: createHash('md5').update(`101:${domain}:${password}`).digest('hex') };
}

async function postAsteriskForm(operation: string, fields: Record<string, string>) {
  const response = await fetch(`${FUNCTIONS_URL}/pbx/v1/credentials/${operation}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${company.keys.pbx}` },
    body: new URLSearchParams(fields),
  });
  return response.text();
}

test('the credentials match only the latest linked phone', async () => {
  const replaced = await linkSipPhone();
  const current = await linkSipPhone();
  expect(await company.callApi('pbx', 'POST', '/v1/credentials', { extension: '101' })).toEqual(current);
  expect(current.ha1).not.toBe(replaced.ha1);
});

test.each(['102', '999', 'admin'])('the unlinked or unknown extension %s has no credentials', async (extension) => {
  expect((await company.sendRequest('pbx', 'POST', '/v1/credentials', { extension })).status).toBe(404);
});

test('Asterisk gets the credentials as one URL-encoded row', async () => {
  const { realm, ha1 } = await linkSipPhone();
  expect(await postAsteriskForm('single', { id: '101' })).toBe(
    `id=101&auth_type=md5&username=101&realm=${realm}&md5_cred=${ha1}\n`,
  );
});

test.each([
  ['single', { id: '102' }],
  ['multi', { 'id LIKE': '%' }],
])('Asterisk’s %s lookup of %j gets no rows', async (operation, fields) => {
  expect(await postAsteriskForm(operation, fields)).toBe('');
});
