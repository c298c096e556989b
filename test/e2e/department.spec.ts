import { disconnectServer, expect, getButton, getVisibleText, test } from '@test/support/browserTest';
import { logMissedCall } from '@test/support/callLog';
import { chooseMenuItem, startChat } from '@test/support/chatScreens';
import { putLead } from '@test/support/leads';
import { refuseReads } from '@test/support/refuseReads';
import { getRow, openHubCard } from '@test/support/team';

const getSection = (page, name: string) => page.getByRole('region', { name });

test('a manager reassigns a waiting chat and an untouched lead', async ({ company, openApp }) => {
  await Promise.all([startChat(company, 'Elif Kaya'), putLead(company)]);
  const page = await openApp('selin');
  await openHubCard(page, 'Department');
  await expect(getRow(page, 'Elif Kaya')).toContainText(/Waiting\d+:\d\d/);

  await chooseMenuItem(page, 'Reassign Elif Kaya', 'Emre Koç, Offline');
  await expect(getVisibleText(page, 'No visitor is waiting.')).toBeVisible();
  expect(await company.readDocument('chats/elif')).toMatchObject({ status: 'mine', assigneeId: 'emre' });

  await chooseMenuItem(page, 'Reassign Gökhan Arslan', 'Deniz Aksoy, Offline');
  await expect(getRow(page, 'Gökhan Arslan')).toContainText('Deniz');
});

test('a teammate who becomes available moves to the top', async ({ company, openApp }) => {
  const page = await openApp('selin');
  await openHubCard(page, 'Department');
  const firstRow = getSection(page, 'Who is free').getByRole('button').first();
  await expect(firstRow).toHaveAccessibleName('Burak Şahin, Offline, 104');

  await company.getRef('users/emre').update({ isOnline: true });

  await expect(firstRow).toHaveAccessibleName('Emre Koç, Available, 102');
});

test('the department switch shows one department at a time', async ({ company, openApp }) => {
  await company.putUser('selin', { departmentIds: ['sales', 'support'] });
  await Promise.all([logMissedCall(company, 'missed'), putLead(company, { departmentId: 'support' })]);
  const page = await openApp('selin');
  await openHubCard(page, 'Department');
  await expect(getSection(page, 'Calls to return')).toContainText('+90 555 111 22 33');
  await expect(getVisibleText(page, 'No lead is waiting for a first contact.')).toBeVisible();

  await page.getByRole('radio', { name: 'Support' }).click();

  await expect(getRow(page, 'Gökhan Arslan')).toBeVisible();
  await expect(getVisibleText(page, 'Nobody is waiting for a call.')).toBeVisible();
});

test('a failed section recovers on Retry, and stays without Reassign offline', async ({ company, openApp }) => {
  await startChat(company, 'Elif Kaya');
  const page = await openApp('selin');
  const allowReads = await refuseReads(page, 'chats');
  await openHubCard(page, 'Department');
  await expect(getSection(page, 'Waiting chats')).toContainText('This didn’t load');

  await allowReads();
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Reassign Elif Kaya')).toBeEnabled();

  await disconnectServer(page);
  await expect(getButton(page, 'Reassign Elif Kaya')).toBeDisabled();
});

test('a department’s only member sees an empty member list', async ({ company, openApp }) => {
  await Promise.all(['deniz', 'emre', 'burak'].map((id) => company.putUser(id, { departmentIds: ['support'] })));
  const page = await openApp('selin');

  await openHubCard(page, 'Department');

  await expect(getSection(page, 'Who is free')).toContainText('You’re this department’s only member.');
});
