import { beforeAll, expect, test } from 'vitest';
import { createTestCompany } from '@test/support/company';

const figures = { visitors: 120, pageViews: 400, topPages: [{ path: '/chairs', views: 90 }], liveVisitors: 7 };

let company;

beforeAll(async () => {
  company = await createTestCompany();
});

test('a later report replaces the row of its date', async () => {
  await company.callApi('panel', 'PUT', '/v1/traffic/2024-05-01', figures);
  await company.callApi('panel', 'PUT', '/v1/traffic/2024-05-01', { ...figures, visitors: 130 });
  expect(await company.readDocument('traffic/2024-05-01')).toMatchObject({ ...figures, visitors: 130 });
});

test('a department’s row is stored apart from the company’s', async () => {
  await company.callApi('panel', 'PUT', '/v1/traffic/2024-05-02', figures);
  await company.callApi('panel', 'PUT', '/v1/traffic/2024-05-02', { ...figures, visitors: 45, departmentId: 'sales' });
  expect((await company.readDocument('traffic/2024-05-02')).visitors).toBe(120);
  expect((await company.readDocument('departments/sales/traffic/2024-05-02')).visitors).toBe(45);
});

test.each([
  ['date', '2023-02-29', {}],
  ['date', '03.05.2024', {}],
  ['date', '2999-01-01', {}],
  ['visitors', '2024-05-03', { visitors: -1 }],
  ['liveVisitors', '2024-05-03', { liveVisitors: 1.5 }],
  ['topPages', '2024-05-03', { topPages: Array(101).fill({ path: '/', views: 1 }) }],
  ['departmentId', '2024-05-03', { departmentId: 'missing' }],
])('an invalid %s is refused by name (%s)', async (field, date, changes) => {
  const { status, body } = await company.sendRequest('panel', 'PUT', `/v1/traffic/${date}`, { ...figures, ...changes });
  expect([status, body.error.message.split(':')[0]]).toEqual([400, field]);
});
