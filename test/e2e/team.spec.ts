import {
  disconnectServer,
  expect,
  getButton,
  getVisibleText,
  openTab,
  reconnectServer,
  VIEWPORTS,
} from '@test/support/browserTest';
import { COMMIT_URL_PATTERN, getComposer, getThread, sendText } from '@test/support/chatScreens';
import { getAlertBanner } from '@test/support/notifications';
import { getIncomingCall, test } from '@test/support/phoneTest';
import { refuseReads } from '@test/support/refuseReads';
import { addMembers, DENIZ_RECIPIENT, getRow, openHubCard, postTeamMessage, SALES_RECIPIENT } from '@test/support/team';

/** Longer than the time for which a listener outlives its screen. */
const LISTENER_RELEASE_DELAY_MS = 21_000;

const getMoreTab = (page) => page.getByRole('tab', { name: 'More' });

async function openMembers(page) {
  await openHubCard(page, 'Team');
  await page.getByRole('radio', { name: 'Members' }).click();
}

test('a direct message is unread until the teammate opens it, and their reply arrives live', async ({ openApp }) => {
  const [deniz, emre] = await Promise.all([openApp('deniz'), openApp('emre')]);
  await openMembers(deniz);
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

test('a fifth favorite is refused with a message', async ({ company, openApp }) => {
  const page = await openApp('deniz');
  await openMembers(page);
  for (const name of ['Burak Şahin', 'Emre Koç', 'Mina Arı', 'Selin Yurt', 'Zeynep Öztürk'])
    await getButton(page, `Add ${name} to favourites`).click();

  await expect(getVisibleText(page, 'Quick dial holds 4 favourites. Remove one to add another.')).toBeVisible();
  await expect
    .poll(async () => (await company.readDocument('users/deniz')).favoriteIds)
    .toEqual(['burak', 'emre', 'mina', 'selin']);
});

test('quick dial shows live presence and rings the teammate', async ({ company, openPhone }) => {
  await company.getRef('users/deniz').update({ favoriteIds: ['emre'] });
  const deniz = await openPhone('deniz');
  await openHubCard(deniz, 'Team');
  await expect(getButton(deniz, 'Call Emre Koç, Offline')).toBeVisible();

  const emre = await openPhone('emre');
  await getButton(deniz, 'Call Emre Koç, Available').click();

  await expect(getIncomingCall(emre)).toContainText('Deniz Aksoy');
});

test('a widget’s link opens a thread whose call button rings the teammate', async ({ openPhone }) => {
  const [deniz, emre] = await Promise.all([openPhone('deniz'), openPhone('emre')]);
  await deniz.goto('/teammate/emre');

  await getButton(deniz, 'Call Emre Koç').click();

  await expect(getIncomingCall(emre)).toContainText('Deniz Aksoy');
});

test('the member list of a company’s only user is empty', async ({ company, openApp }) => {
  await Promise.all(
    ['emre', 'selin', 'burak', 'zeynep', 'mina'].map((id) => company.getRef(`users/${id}`).update({ deleted: true })),
  );
  const page = await openApp('deniz');

  await openMembers(page);

  await expect(getVisibleText(page, 'No teammates yet')).toBeVisible();
});

test('presence is followed only while the screen is focused', async ({ company, openApp }) => {
  const page = await openApp('deniz');
  await page.clock.install();
  await page.goto('/more/team?view=members');
  const row = page.getByLabel(/^Emre Koç, .*102$/);
  await expect(row).toContainText('Offline');

  await openTab(page, 'Calls');
  await expect(getRow(page, 'Emre Koç')).toBeHidden();
  await page.clock.fastForward(LISTENER_RELEASE_DELAY_MS);
  await company.getRef('users/emre').update({ isOnline: true });
  // Snapshots arrive in commit order, so the badge proves that a presence listener would have fired.
  await postTeamMessage(company, 'selin', SALES_RECIPIENT, 'Samples are here');
  await expect(getMoreTab(page)).toHaveAccessibleName('More, 1');
  await expect(row).toContainText('Offline');

  await openTab(page, 'More');
  await expect(row).toContainText('Available');
});

test('a team of 200 mounts few rows, and search reaches past the loaded page', async ({ company, openApp }) => {
  const [page] = await Promise.all([openApp('deniz'), addMembers(company, 200)]);
  await openMembers(page);
  await expect(getRow(page, 'Member 000')).toBeVisible();
  expect(await getRow(page, 'Member \\d+').count()).toBeLessThan(30);

  await page.getByRole('searchbox').fill('7199');
  await expect(getRow(page, 'Member 199')).toBeVisible();
  await page.getByRole('searchbox').fill('OZTURK');
  await expect(getRow(page, 'Zeynep Öztürk')).toBeVisible();
  await page.getByRole('searchbox').fill('nobody');
  await expect(getVisibleText(page, 'No matches')).toBeVisible();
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
