import { disconnectServer } from '@test/support/browserTest';
import { getAlertBanner } from '@test/support/notifications';
import { captureInEveryVariant } from './variants';

captureInEveryVariant('Settings and alerts', async ({ company, openApp, captureScreen, t }) => {
  const page = await openApp('deniz');
  const pressButton = (name: string) => page.getByRole('button', { name }).click();
  const openStatusMenu = () => pressButton(t('notifications.availability.label', { status: '' }));

  await company.callApi('site', 'PUT', '/v1/leads/ipek', {
    departmentId: 'sales',
    source: 'web_form',
    name: 'İpek Işık',
    message: 'We need twelve standing desks by March.',
  });
  await getAlertBanner(page).waitFor();
  await captureScreen(page, 'alert-banner');
  await getAlertBanner(page).waitFor({ state: 'hidden' });
  await openStatusMenu();
  await captureScreen(page, 'status-menu');

  await page.goto('/more/settings');
  await page.getByText('Sales', { exact: true }).waitFor();
  await captureScreen(page, 'settings');
  await pressButton(`${t('settings.appearance.title')},`);
  await captureScreen(page, 'settings-appearance');
  await page.getByRole('radio', { name: t('settings.appearance.system') }).click();
  await pressButton(t('settings.unlink.title'));
  await captureScreen(page, 'settings-unlink');

  await page.context().clearPermissions();
  await page.goto('/customers');
  await page.getByText(t('notifications.permission.requestTitle')).waitFor();
  await page.getByText(t('customers.directory.emptyTitle')).waitFor();
  await captureScreen(page, 'notification-permission-request');

  await page.context().grantPermissions(['microphone']);
  await page.reload();
  await page.getByText(t('notifications.permission.deniedTitle')).waitFor();
  await captureScreen(page, 'notification-permission-denied');
  await disconnectServer(page);
  await openStatusMenu();
  await captureScreen(page, 'status-menu-offline');
});
