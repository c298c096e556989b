import { disconnectServer, expect, getVisibleText, reconnectServer, test } from '@test/support/browserTest';

test('the session survives a restart while the server is unreachable', async ({ openApp }) => {
  const page = await openApp('deniz');
  await disconnectServer(page);

  await page.reload();

  await expect(page.getByRole('alert').filter({ hasText: 'Changes send when you reconnect' })).toBeVisible();
  await expect(getVisibleText(page, 'Lodos Ofis')).toBeVisible();
});

test('the Offline banner comes and goes with the server', async ({ company, openApp }) => {
  const page = await openApp('deniz');
  const banner = page.getByRole('alert').filter({ hasText: 'Changes send when you reconnect' });
  await expect.poll(async () => (await company.readDocument('users/deniz')).isOnline).toBe(true);

  await disconnectServer(page);
  await expect(banner).toBeVisible();

  await reconnectServer(page);
  await expect(banner).toBeHidden();
});

test('linking a new phone unlinks and wipes the old one', async ({ openApp }) => {
  const oldPhone = await openApp('deniz');

  await openApp('deniz');

  await expect(oldPhone.getByText('This phone was unlinked')).toBeVisible();
  await expect.poll(() => oldPhone.evaluate(() => Object.keys(sessionStorage))).toEqual([]);
});

test('removing the user returns their phone to Link', async ({ company, openApp }) => {
  const page = await openApp('deniz');
  await expect.poll(async () => (await company.readDocument('users/deniz')).isOnline).toBe(true);
  await company.callApi('panel', 'DELETE', '/v1/users/deniz');
  await expect(page.getByText('This phone was unlinked')).toBeVisible();
});
