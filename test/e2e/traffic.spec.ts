import { addDays, getDateInZone } from '@/domain/traffic/trafficDates';
import { disconnectServer, expect, getVisibleText, reconnectServer, test } from '@test/support/browserTest';
import { refuseReads } from '@test/support/refuseReads';

const getDate = (daysAgo: number, timeZone = 'Europe/Istanbul') =>
  addDays(getDateInZone(Date.now(), timeZone), -daysAgo);

function putTraffic(company, date: string, changes = {}) {
  const figures = { visitors: 1284, pageViews: 3000, topPages: [], liveVisitors: 38 };
  return company.callApi('panel', 'PUT', `/v1/traffic/${date}`, { ...figures, ...changes });
}

async function openTraffic(openApp, userId = 'deniz', options = {}) {
  const page = await openApp(userId, options);
  await page.goto('/more/traffic');
  return page;
}

test('the first report replaces the empty state, and the count follows later ones', async ({ company, openApp }) => {
  const page = await openTraffic(openApp);
  await expect(getVisibleText(page, 'No traffic yet')).toBeVisible();

  await putTraffic(company, getDate(0));
  await expect(getVisibleText(page, '1,284 so far today')).toBeVisible();

  await putTraffic(company, getDate(0), { liveVisitors: 41 });
  await expect(getVisibleText(page, '41')).toBeVisible();
  await expect(getVisibleText(page, 'Live')).toBeVisible();
});

test('dragging across the chart reads a day', async ({ company, openApp }) => {
  await putTraffic(company, getDate(0));
  await putTraffic(company, getDate(3), { visitors: 1518 });
  const page = await openTraffic(openApp);

  await page.getByRole('img', { name: 'Today, 1,284 visitors' }).hover();
  await page.mouse.down();
  const { x, y, width, height } = await page.getByRole('img', { name: '1,518 visitors' }).boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 8 });

  await expect(getVisibleText(page, '1,518 visitors')).toBeVisible();
});

test('the chart and the top pages follow the chosen period', async ({ company, openApp }) => {
  await putTraffic(company, getDate(0), { topPages: [{ path: '/chairs', views: 100 }] });
  await putTraffic(company, getDate(6), { topPages: [{ path: '/chairs', views: 20 }] });
  await putTraffic(company, getDate(7), { topPages: [{ path: '/sale', views: 900 }] });
  const page = await openTraffic(openApp);
  await expect(page.getByRole('listitem').first()).toHaveAccessibleName('/chairs, 120 page views');

  await page.getByRole('radio', { name: '30 days' }).click();

  await expect(page.getByRole('listitem').first()).toHaveAccessibleName('/sale, 900 page views');
  await expect(page.getByRole('group', { name: 'Daily visitors' }).getByRole('img')).toHaveCount(30);
});

test('today is the company’s date, not the phone’s', async ({ company, openApp }) => {
  // These zones are 25 hours apart, so their dates always differ.
  await company.callApi('panel', 'PATCH', '/v1/settings', { timeZone: 'Pacific/Kiritimati' });
  await putTraffic(company, getDate(0, 'Pacific/Kiritimati'));
  const page = await openTraffic(openApp, 'deniz', { timezoneId: 'Pacific/Pago_Pago' });
  await expect(page.getByRole('img', { name: 'Today, 1,284 visitors' })).toBeVisible();
});

test('a stale count says how old it is', async ({ company, openApp }) => {
  await putTraffic(company, getDate(0));
  await company.getRef(`traffic/${getDate(0)}`).update({ updatedAt: new Date(Date.now() - 2 * 3_600_000) });
  const page = await openTraffic(openApp);
  await expect(getVisibleText(page, 'Updated 2 hours ago')).toBeVisible();
  await expect(getVisibleText(page, 'Live')).toBeHidden();
});

test('a manager also sees the department’s traffic, until the role is taken away', async ({ company, openApp }) => {
  await putTraffic(company, getDate(0));
  await putTraffic(company, getDate(0), { visitors: 455, departmentId: 'sales' });
  const page = await openTraffic(openApp, 'selin');

  await page.getByRole('radio', { name: 'Sales' }).click();
  await expect(getVisibleText(page, '455 so far today')).toBeVisible();

  await company.putUser('selin', { role: 'agent' });
  await expect(page.getByRole('radio', { name: 'Sales' })).toBeHidden();
  await expect(getVisibleText(page, '1,284 so far today')).toBeVisible();
});

test('offline, traffic that was never loaded appears on reconnection', async ({ company, openApp }) => {
  await putTraffic(company, getDate(0));
  const page = await openApp('deniz');
  await disconnectServer(page);
  await page.goto('/more/traffic');
  await expect(getVisibleText(page, 'Not saved on this phone')).toBeVisible();

  await reconnectServer(page);

  await expect(getVisibleText(page, '1,284 so far today')).toBeVisible();
});

test('offline, the saved count is not called live', async ({ company, openApp }) => {
  await putTraffic(company, getDate(0));
  const page = await openTraffic(openApp);
  await expect(getVisibleText(page, 'Live')).toBeVisible();

  await disconnectServer(page);

  await expect(getVisibleText(page, 'Visitors at last count')).toBeVisible();
  await expect(getVisibleText(page, '38')).toBeVisible();
});

test('a failed load can be retried', async ({ company, openApp }) => {
  await putTraffic(company, getDate(0));
  const page = await openApp('deniz');
  const allowReads = await refuseReads(page, 'traffic');
  await page.goto('/more/traffic');
  await expect(getVisibleText(page, 'This didn’t load')).toBeVisible();

  await allowReads();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getVisibleText(page, '1,284 so far today')).toBeVisible();
});
