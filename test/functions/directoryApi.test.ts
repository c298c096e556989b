import spawn from 'nano-spawn';
import { beforeAll, expect, test } from 'vitest';
import { sendApiRequest } from '@dev/companyApi';
import { createTestCompany } from '@test/support/company';

let company;

beforeAll(async () => {
  company = await createTestCompany();
});

async function runScript(name: string, ...args: string[]) {
  return (await spawn('npm', ['run', '--silent', name, '--', ...args])).stdout;
}

async function getSettingsStatus(panelKey: string) {
  return (await sendApiRequest({ keys: { panel: panelKey } }, 'panel', 'PATCH', '/v1/settings', {})).status;
}

test('company:create prints keys that work', async () => {
  const { keys } = JSON.parse(await runScript('company:create', '--name', 'Yeni Şirket'));
  expect(await getSettingsStatus(keys.panel)).toBe(200);
});

test('company:rotate-key replaces the previous key', async () => {
  const { companyId, keys } = await createTestCompany();
  const newKey = await runScript('company:rotate-key', '--company', companyId, '--scope', 'panel');
  expect([await getSettingsStatus(keys.panel), await getSettingsStatus(newKey)]).toEqual([401, 200]);
});

test.each([
  [
    'PUT',
    '/v1/users/ali',
    { name: 'Ali', email: 'ali', role: 'agent', departmentIds: [], language: 'tr' },
    400,
    'email',
  ],
  ['PUT', '/v1/users/a%2Fb', {}, 400, 'id'],
  ['PUT', '/v1/extensions/new', { userId: 'deniz', number: '1' }, 400, 'number'],
  ['PUT', '/v1/extensions/new', { userId: 'nobody', number: '300' }, 400, 'userId'],
  ['PUT', '/v1/extensions/new', { userId: 'deniz', number: '300' }, 409, 'userId'],
  ['PUT', '/v1/extensions/deniz', { userId: 'deniz', number: '102' }, 409, 'number'],
  ['PUT', '/v1/departments/new', { name: 'New', ringOrder: [], numbers: ['0212 555 01 00'] }, 409, 'numbers'],
  ['DELETE', '/v1/departments/sales', undefined, 409, 'id'],
  ['PATCH', '/v1/settings', { timeZone: 'Mars/Olympus' }, 400, 'timeZone'],
  ['GET', '/v1/extensions/missing', undefined, 404, 'id'],
  ['GET', '/v1/unknown', undefined, 404, 'path'],
])('%s %s with %j gets %i and names %s', async (method, path, body, expectedStatus, field) => {
  const reply = await company.sendRequest('panel', method, path, body);
  expect(reply).toMatchObject({
    status: expectedStatus,
    body: { error: { message: expect.stringMatching(`^${field}:`) } },
  });
});

test.each(['110', '112'])('the emergency number %s is refused as an extension', async (number) => {
  const reply = await company.sendRequest('panel', 'PUT', '/v1/extensions/deniz', { userId: 'deniz', number });
  expect(reply).toMatchObject({
    status: 400,
    body: { error: { message: `number: ${number} is an emergency number in TR` } },
  });
});

test('a country is refused until no extension has one of its emergency numbers', async () => {
  const movingCompany = await createTestCompany();
  const moveToFrance = () => movingCompany.sendRequest('panel', 'PATCH', '/v1/settings', { defaultCountry: 'FR' });
  await movingCompany.putUser('emre', { extension: '115' });
  expect(await moveToFrance()).toMatchObject({
    status: 409,
    body: { error: { message: 'defaultCountry: extension emre has 115, an emergency number in FR' } },
  });

  await movingCompany.putUser('emre', { extension: '215' });
  expect(await moveToFrance()).toMatchObject({ status: 200, body: { defaultCountry: 'FR' } });
});

test('a body over 1 MB gets 413', async () => {
  const { status } = await company.sendRequest('panel', 'PATCH', '/v1/settings', { name: 'a'.repeat(1024 * 1024) });
  expect(status).toBe(413);
});

test('the mailbox password stays out of the company document', async () => {
  await company.callApi('panel', 'PATCH', '/v1/settings', {
    mailbox: { address: 'info@lodos.example', user: 'info', password: 'hunter2' },
  });
  expect(JSON.stringify(await company.readDocument(''))).not.toContain('hunter2');
});

test('repeating a user request keeps the language that the user chose in the app', async () => {
  await company.getRef('users/deniz').update({ language: 'fr' });
  await company.putUser('deniz');
  expect((await company.readDocument('users/deniz')).language).toBe('fr');
});
