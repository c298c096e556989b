import { expect, getButton, getVisibleText, openTab } from '@test/support/browserTest';
import { getIncomingCall, test } from '@test/support/phoneTest';
import { addMembers, getRow, openHubCard, postTeamMessage, SALES_RECIPIENT } from '@test/support/team';

/** Longer than the time for which a listener outlives its screen. */
const LISTENER_RELEASE_DELAY_MS = 21_000;

async function openMembers(page) {
  await openHubCard(page, 'Team');
  await page.getByRole('radio', { name: 'Members' }).click();
}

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
  await expect(page.getByRole('tab', { name: 'More' })).toHaveAccessibleName('More, 1');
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

test('a teammate picker finds one of 200 members without loading the others', async ({ company, openApp }) => {
  const [page] = await Promise.all([openApp('deniz'), addMembers(company, 200)]);
  await page.goto('/event-form');
  await getButton(page, 'Assignee, You').click();

  await page.getByRole('searchbox').fill('7199');
  await expect(getRow(page, 'Member 199')).toBeVisible();

  await page.getByRole('searchbox').clear();
  await expect(getRow(page, 'Member 000')).toBeVisible();
  await expect(getRow(page, 'Member 198')).toHaveCount(0);
});
