import { disconnectServer, expect, getButton, getVisibleText, reconnectServer, test } from '@test/support/browserTest';

async function openSettings(openApp, userId = 'deniz') {
  const page = await openApp(userId);
  await page.goto('/more/settings');
  await expect(getVisibleText(page, /^Sales/)).toBeVisible();
  return page;
}

test('Settings shows the registered extension, the departments and the version', async ({ openApp }) => {
  const page = await openSettings(openApp, 'burak');
  for (const text of ['Registered', '104', 'Sales, Support', /^Ahize · Version \d+\.\d+\.\d+$/]) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
});

test('a language applies at once and is saved to the user', async ({ company, openApp }) => {
  const page = await openSettings(openApp);
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await expect(page.getByRole('heading', { name: 'Ayarlar' })).toBeVisible();
  await expect.poll(() => company.readDocument('users/deniz')).toMatchObject({ language: 'tr' });
});

test('settings changed offline survive a restart and are saved on reconnecting', async ({ company, openApp }) => {
  const page = await openSettings(openApp);
  await disconnectServer(page);
  await getButton(page, 'Appearance, System').click();
  await page.getByRole('radio', { name: 'Light' }).click();
  await page.getByRole('switch', { name: 'Leads' }).click();
  await page.getByRole('radio', { name: 'Français' }).click();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Réglages' })).toHaveCSS('color', 'rgb(23, 29, 46)');
  await expect(page.getByRole('switch', { name: 'Prospects' })).not.toBeChecked();
  await reconnectServer(page);
  await expect
    .poll(() => company.readDocument('users/deniz'))
    .toMatchObject({ language: 'fr', notificationSettings: { leads: false, chats: true } });
});

for (const { row, confirmation, status } of [
  { row: 'Unlink this device', confirmation: 'Unlink', status: 'unlinked' },
  { row: 'Sign out', confirmation: 'Sign out', status: 'offline' },
]) {
  test(`${row} asks first, then leaves the extension ${status}`, async ({ company, openApp }) => {
    const page = await openSettings(openApp);
    await getButton(page, row).click();
    await expect(page.getByRole('alertdialog')).toContainText('you need a new code');
    await getButton(page.getByRole('alertdialog'), confirmation).click();
    await expect(page.getByRole('heading', { name: 'Link your phone' })).toBeVisible();
    await expect(page.getByRole('alert')).toHaveCount(0);
    expect(await company.readDocument('extensions/deniz')).toMatchObject({ status, deviceId: null });
  });
}

test('signing out offline warns of an unsent edit, fails with the cause and loses nothing', async ({
  company,
  openApp,
}) => {
  const page = await openApp('deniz');
  await disconnectServer(page);
  await page.goto('/event-form');
  await page.getByLabel('Title').fill('Site visit');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('tablist')).toBeVisible();

  await page.goto('/more/settings');
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('alertdialog')).toContainText('1 change hasn’t been sent yet');
  await getButton(page.getByRole('alertdialog'), 'Sign out').click();
  await expect(page.getByRole('status')).toContainText('You’re still signed in. The server can’t be reached.');
  await reconnectServer(page);
  await expect.poll(() => company.readCollection('events')).toMatchObject([{ title: 'Site visit' }]);
});
