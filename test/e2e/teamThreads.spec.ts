import {
  disconnectServer,
  expect,
  getButton,
  getVisibleText,
  reconnectServer,
  VIEWPORTS,
} from '@test/support/browserTest';
import { COMMIT_URL_PATTERN, getComposer, getThread, sendText } from '@test/support/chatScreens';
import { getAlertBanner } from '@test/support/notifications';
import { test } from '@test/support/phoneTest';
import { refuseReads } from '@test/support/refuseReads';
import { DENIZ_RECIPIENT, getRow, openHubCard, postTeamMessage, SALES_RECIPIENT } from '@test/support/team';

const getMoreTab = (page) => page.getByRole('tab', { name: 'More' });

test('a direct message is unread until the teammate opens it, and their reply arrives live', async ({ openApp }) => {
  const [deniz, emre] = await Promise.all([openApp('deniz'), openApp('emre')]);
  await openHubCard(deniz, 'Team');
  await deniz.getByRole('radio', { name: 'Members' }).click();
  await getRow(deniz, 'Emre Koç').click();
  await expect(getVisibleText(deniz, 'No messages yet')).toBeVisible();
  await sendText(deniz, 'Are the chairs in?');
  await sendText(deniz, 'In graphite');

  await expect(getMoreTab(emre)).toHaveAccessibleName('More, 2');
  await openHubCard(emre, 'Team');
  await getButton(emre, 'Deniz Aksoy, 2 unread, In graphite').click();
  await expect(getThread(emre)).toContainText('Are the chairs in?');
  await getButton(emre, 'Back').click();
  await expect(getMoreTab(emre)).toHaveAccessibleName('More');

  await getButton(emre, 'Deniz Aksoy, In graphite').click();
  await sendText(emre, 'Yes, 31');
  await expect(getThread(deniz)).toContainText('Yes, 31');
});

test('an alert opens its thread beside the list on a tablet', async ({ company, openApp }) => {
  const page = await openApp('deniz', { viewport: VIEWPORTS.tablet });
  await postTeamMessage(company, 'selin', SALES_RECIPIENT, 'Samples are here');

  await getAlertBanner(page).filter({ hasText: 'Selin Yurt · Sales' }).click();

  await expect(getThread(page)).toContainText('Samples are here');
  await expect(getButton(page, 'Sales, Selin: Samples are here')).toBeVisible();
});

test('leaving a department removes its thread and its unread count', async ({ company, openApp }) => {
  const threadId = await postTeamMessage(company, 'selin', SALES_RECIPIENT, 'Samples are here');
  const page = await openApp('deniz');
  await openHubCard(page, 'Team');
  await expect(getMoreTab(page)).toHaveAccessibleName('More, 1');

  await company.putUser('deniz', { departmentIds: [] });

  await expect(getVisibleText(page, 'No conversations yet')).toBeVisible();
  await expect(getMoreTab(page)).toHaveAccessibleName('More');
  await page.goto(`/thread/${threadId}`);
  await expect(getVisibleText(page, 'You’re not in this conversation')).toBeVisible();
});

test('a failed message is kept and is sent once on Retry', async ({ company, openApp }) => {
  const threadId = await postTeamMessage(company, 'emre', DENIZ_RECIPIENT, 'Lunch?');
  const page = await openApp('deniz');
  await page.goto(`/thread/${threadId}`);
  await expect(getThread(page)).toContainText('Lunch?');

  await page.route(COMMIT_URL_PATTERN, (route) => route.abort(), { times: 1 });
  await sendText(page, 'At one');
  await getButton(page, 'Retry').click();

  await expect(getThread(page)).toContainText('· Sent');
  expect(await company.readCollection(`threads/${threadId}/messages`)).toHaveLength(2);
});

test('signing out warns of a message that failed to send', async ({ company, openApp }) => {
  const threadId = await postTeamMessage(company, 'emre', DENIZ_RECIPIENT, 'Lunch?');
  const page = await openApp('deniz');
  await page.goto(`/thread/${threadId}`);
  await expect(getThread(page)).toContainText('Lunch?');
  await page.route(COMMIT_URL_PATTERN, (route) => route.abort());
  await sendText(page, 'At one');
  await expect(getButton(page, 'Retry')).toBeVisible();

  await page.goto('/more/settings');
  await getButton(page, 'Sign out').click();

  await expect(page.getByRole('alertdialog')).toContainText('1 message hasn’t been sent yet');
});

test('offline, a thread stays readable and keeps its draft until sending is possible', async ({ company, openApp }) => {
  await postTeamMessage(company, 'emre', DENIZ_RECIPIENT, 'Lunch?');
  const page = await openApp('deniz');
  await openHubCard(page, 'Team');
  await getRow(page, 'Emre Koç').click();
  await expect(getThread(page)).toContainText('Lunch?');

  await disconnectServer(page);
  await getComposer(page).fill('At one');
  await expect(getButton(page, 'Send')).toBeDisabled();
  await getButton(page, 'Back').click();
  await getButton(page, 'Emre Koç, Draft: At one').click();
  await expect(getThread(page)).toContainText('Lunch?');

  await reconnectServer(page);
  await expect(getButton(page, 'Send')).toBeEnabled();
});

test('a thread list that fails to load recovers on Retry', async ({ openApp }) => {
  const page = await openApp('deniz');
  const allowReads = await refuseReads(page, 'threads');
  await openHubCard(page, 'Team');
  await expect(getVisibleText(page, 'This didn’t load')).toBeVisible();

  await allowReads();
  await getButton(page, 'Retry').click();

  await expect(getButton(page, 'Sales, No messages yet')).toBeVisible();
});
