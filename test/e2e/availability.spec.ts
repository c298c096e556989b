import { PORTS } from '@dev/ports';
import {
  disconnectServer,
  expect,
  getButton,
  getVisibleText,
  reconnectServer,
  test,
  VIEWPORTS,
} from '@test/support/browserTest';
import { startChat, takeOverChat } from '@test/support/chatScreens';
import { getAlertBanner, getTrayAlerts, setAppState } from '@test/support/notifications';

const getStatusPill = (page) => page.getByRole('button', { name: /^Status:/ });

async function selectStatus(page, name: string) {
  await getStatusPill(page).click();
  await page.getByRole('radio', { name }).click();
}

test('Home shows the registered extension, and the status follows the menu', async ({ company, openApp }) => {
  const page = await openApp('deniz');
  await expect(getVisibleText(page, 'Registered')).toBeVisible();
  for (const [name, availability] of [
    ['Break', 'break'],
    ['Off shift', 'off_shift'],
    ['Available', 'available'],
  ]) {
    await selectStatus(page, name);
    await expect(getStatusPill(page)).toHaveAccessibleName(`Status: ${name}, Extension 101, Registered`);
    await expect.poll(() => company.readDocument('users/deniz')).toMatchObject({ availability });
  }
});

test('going off shift with two chats asks first, frees both and tells the department', async ({ company, openApp }) => {
  const page = await openApp('deniz');
  for (const visitorName of ['Elif Kaya', 'Oliver Bennett']) {
    await startChat(company, visitorName);
    await takeOverChat(page, visitorName);
    await getButton(page, 'Back').click();
  }
  const teammatePage = await openApp('emre');
  await setAppState(teammatePage, 'background');

  await selectStatus(page, 'Off shift');
  await expect(page.getByRole('alertdialog')).toContainText('Your 2 open chats return to the queue');
  await getButton(page, 'Cancel').click();
  await expect(getStatusPill(page)).toContainText('Available · 101');

  await selectStatus(page, 'Off shift');
  await getButton(page, 'Go off shift').click();
  await expect(getStatusPill(page)).toContainText('Off shift · 101');
  await expect(getTrayAlerts(teammatePage)).toHaveText([/^Waiting for an agent/, /^Waiting for an agent/]);
  await expect
    .poll(() => company.readCollection('chats'))
    .toMatchObject([{ status: 'waiting' }, { status: 'waiting' }]);
});

test('a failure to go off shift is explained, and the status stays', async ({ openApp }) => {
  const page = await openApp('deniz');
  await page.route(new RegExp(`:${PORTS.functions}/`), (route) => route.abort());
  await selectStatus(page, 'Off shift');
  await expect(page.getByRole('status')).toContainText('Your status wasn’t changed. The server can’t be reached.');
  await expect(getStatusPill(page)).toContainText('Available · 101');
});

test('without the server the pill reads Offline and the status cannot be changed', async ({ openApp }) => {
  const page = await openApp('deniz');
  await disconnectServer(page);
  await expect(getStatusPill(page)).toContainText('Offline · 101');
  await getStatusPill(page).click();
  await expect(page.getByRole('radio', { name: 'Break' })).toBeDisabled();
  await reconnectServer(page);
  await expect(page.getByRole('radio', { name: 'Break' })).toBeEnabled();
});

test('neither the status menu nor a banner covers an incoming call', async ({ company, openApp }) => {
  const page = await openApp('deniz');
  await expect(getStatusPill(page)).toHaveAccessibleName(/Registered$/);
  await expect.poll(() => company.readDocument('users/deniz')).toMatchObject({ isOnline: true, hasMicrophone: true });
  await getStatusPill(page).click();
  await company.callDevPanel('POST', '/api/calls', { from: '+905551112233', to: '101' });
  await expect(getButton(page, 'Decline')).toBeVisible();
  await page.evaluate(() => window.emitTestAlert());
  await expect(page.getByRole('radio', { name: 'Break' })).toHaveCount(0);
  expect(await getAlertBanner(page).count()).toBe(0);

  await getButton(page, 'Decline').click();
  await expect(getAlertBanner(page)).toBeVisible();
});

test('the longest status fits the narrowest phone in French', async ({ openApp }) => {
  const page = await openApp('deniz', { language: 'fr', viewport: VIEWPORTS.small });
  await page.getByRole('button', { name: /^Statut/ }).click();
  await page.getByRole('radio', { name: 'Fin de service' }).click();
  const label = getVisibleText(page, 'Fin de service · 101');
  await expect(label).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Rechercher')).toBeInViewport({ ratio: 1 });
  expect(await label.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
});
