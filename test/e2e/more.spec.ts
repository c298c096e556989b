import { getDateInZone } from '@/domain/traffic/trafficDates';
import {
  disconnectServer,
  expect,
  getButton,
  getVisibleText,
  openTab,
  reconnectServer,
  test,
} from '@test/support/browserTest';
import { deliverMail, setMailEnabled } from '@test/support/mailbox';
import { refuseReads } from '@test/support/refuseReads';
import { getRow, openHubCard, postTeamMessage, SALES_RECIPIENT } from '@test/support/team';

test('the captions and badges follow the data and the connection', async ({ company, openApp }) => {
  const page = await openApp('deniz');
  await openTab(page, 'More');
  await expect(getVisibleText(page, 'Agent · Sales')).toBeVisible();
  await expect(getButton(page, 'Team, Message or call a teammate')).toBeVisible();
  await expect(getRow(page, 'Settings')).toContainText('Extension 101 is registered');

  await postTeamMessage(company, 'selin', SALES_RECIPIENT, 'Samples are here');
  const traffic = { visitors: 1284, pageViews: 3000, topPages: [], liveVisitors: 38 };
  await company.callApi('panel', 'PUT', `/v1/traffic/${getDateInZone(Date.now(), 'Europe/Istanbul')}`, traffic);
  await expect(getButton(page, 'Team, 1 unread, Selin: Samples are here')).toBeVisible();
  await expect(getRow(page, 'Traffic')).toContainText('38 visitors on the site now');

  await disconnectServer(page);
  await expect(getRow(page, 'Settings')).toContainText('Extension 101 is offline');
  await expect(getRow(page, 'Team')).toContainText('Selin: Samples are here');
});

test('a card whose read failed keeps a neutral caption, and opens a screen that offers Retry', async ({ openApp }) => {
  const page = await openApp('deniz');
  await refuseReads(page, 'events');
  await openHubCard(page, 'Calendar');
  await expect(getVisibleText(page, 'This didn’t load')).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'Calendar, Who does what, and when').click();

  await expect(getButton(page, 'Retry')).toBeVisible();
});

test('the Inbox card shows the latest mail, and the notice once the add-on is off', async ({ company, openApp }) => {
  await setMailEnabled(company, true);
  await deliverMail(company, { from: 'Alice Moreau <alice@rive.example>', subject: 'Devis', text: 'Bonjour' });
  const page = await openApp('deniz');
  await openHubCard(page, 'Inbox');
  await expect(getVisibleText(page, 'Bonjour')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getRow(page, 'Inbox, 1 unread')).toContainText('Alice Moreau: Devis');

  await setMailEnabled(company, false);
  await getButton(page, 'Inbox, The mail add-on is off').click();

  await expect(getVisibleText(page, /^Your company admin can turn it on/)).toBeVisible();
});

test('an agent has no Department or Extensions card, and their routes explain why', async ({ openApp }) => {
  const page = await openApp('deniz');
  await openTab(page, 'More');
  await expect(getRow(page, 'Calendar')).toBeVisible();
  await expect(getRow(page, '(Department|Extensions)')).toHaveCount(0);

  await page.goto('/more/department');
  await expect(getVisibleText(page, 'This screen is for managers')).toBeVisible();
  await page.goto('/more/extensions');
  await expect(getVisibleText(page, 'This screen is for admins')).toBeVisible();
});

test('an admin sees each extension’s user and live status', async ({ company, openApp }) => {
  const page = await openApp('mina');
  await openHubCard(page, 'Extensions');
  await expect(page.getByRole('group', { name: 'Emre Koç, 102, Unlinked' })).toBeVisible();

  await company.getRef('extensions/emre').update({ status: 'registered' });

  await expect(page.getByRole('group', { name: 'Emre Koç, 102, Registered' })).toBeVisible();
});

test('the extension list reports being offline and failing, and recovers', async ({ openApp }) => {
  const page = await openApp('mina');
  await expect(page.getByRole('button', { name: 'Extension 100, Registered' })).toBeVisible();
  await disconnectServer(page);
  await openHubCard(page, 'Extensions');
  await expect(getVisibleText(page, 'Not saved on this phone')).toBeVisible();

  const allowReads = await refuseReads(page, 'extensions');
  await reconnectServer(page);
  await page.reload();
  await expect(getVisibleText(page, 'This didn’t load')).toBeVisible();

  await allowReads();
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('group', { name: 'Deniz Aksoy, 101' })).toBeVisible();
});

test('Back names the screen that it returns to', async ({ openApp }) => {
  const page = await openApp('deniz');
  await openHubCard(page, 'Calendar');
  await expect(getButton(page, 'Back')).toContainText('More');

  await getButton(page, 'New event').click();

  await expect(getButton(page, 'Back')).toContainText('Calendar');
});
