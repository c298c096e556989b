import { mapValues } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { createTestCompany } from '@test/support/company';

const CUSTOMER = { name: 'Elif Kaya', email: 'elif@customer.example' };

let company;

beforeAll(async () => {
  company = await createTestCompany();
  await company.callApi('panel', 'PUT', '/v1/customers/elif', CUSTOMER);
});

test.each([
  ['site', 'leads', { departmentId: 'sales', source: 'web_form', name: 'Elif' }, { message: '', phone: null }],
  ['site', 'chats', { departmentId: 'sales' }, { status: 'bot', visitorName: '', visitorPage: '' }],
  ['panel', 'departments', { name: 'Export', ringOrder: [] }, { ringTimeoutSec: 20, numbers: [], savedReplies: [] }],
  ['panel', 'customers', CUSTOMER, { phones: [], createdAt: expect.anything() }],
  ['panel', 'activities', { customerId: 'elif', type: 'note', text: 'Hello' }, { at: expect.anything() }],
])('the %s API gives a null optional field of %s its default', async (scope, collection, requiredFields, defaults) => {
  const path = `${collection}/with-nulls`;
  await company.callApi(scope, 'PUT', `/v1/${path}`, { ...requiredFields, ...mapValues(defaults, () => null) });
  expect(await company.readDocument(path)).toMatchObject(defaults);
});
