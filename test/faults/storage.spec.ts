import { waitUntilStored } from '@test/support/browserTest';
import { getComposer, getThread, openChat, openOwnChat } from '@test/support/chatScreens';
import { putLead } from '@test/support/leads';
import { addNote, openLead } from '@test/support/leadScreens';
import { expect, getToast, test } from './faultTest';

/** Makes every write to the device's storage fail. Returns the function that frees the space. */
async function fillStorage(page) {
  const setItem = await page.evaluateHandle(() => Storage.prototype.setItem);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The quota is exceeded', 'QuotaExceededError');
    };
  });
  return () => setItem.evaluate((original) => void (Storage.prototype.setItem = original));
}

/** Truncates the stored values whose key matches `keyPattern`, and restarts the app. */
async function corruptStorage(page, keyPattern: RegExp) {
  await page.addInitScript((source) => {
    if (sessionStorage.wasCorrupted) return;
    sessionStorage.wasCorrupted = true;
    for (const [key, value] of Object.entries(sessionStorage))
      if (new RegExp(source).test(key)) sessionStorage.setItem(key, value.slice(0, value.length / 2));
  }, keyPattern.source);
  await page.reload();
}

async function openChatWithDraft(fixtures) {
  const page = await openOwnChat(fixtures);
  await getComposer(page).fill('We deliver on Friday');
  await waitUntilStored(page, 'We deliver on Friday');
  return page;
}

test.describe('with full storage', () => {
  test('a draft warns the user, and is stored once there is space', async ({ company, openApp }) => {
    const page = await openOwnChat({ company, openApp });
    const freeStorage = await fillStorage(page);

    await getComposer(page).fill('We deliver on Friday');
    await expect(getToast(page, 'This phone’s storage is full')).toBeVisible();

    await freeStorage();
    await waitUntilStored(page, 'We deliver on Friday');
    await page.reload();
    await expect(getComposer(page)).toHaveValue('We deliver on Friday');
  });

  test('a note that cannot be queued stays in its field', async ({ company, openApp }) => {
    const [page] = await Promise.all([openApp('deniz'), putLead(company, {}, { assigneeId: 'deniz' })]);
    await openLead(page);
    await fillStorage(page);

    await addNote(page, 'Wants lockable doors');

    await expect(getToast(page, 'storage is full')).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Add a note' })).toHaveValue('Wants lockable doors');
  });
});

test.describe('with corrupt storage', () => {
  test('the app says so, loads its data again and keeps the intact draft', async ({ company, openApp }) => {
    const page = await openChatWithDraft({ company, openApp });

    await corruptStorage(page, /^ahize\/(?!.*\/drafts$)/);

    await expect(getToast(page, 'Some data saved on this phone was damaged')).toBeVisible();
    await expect(getThread(page)).toContainText('Hello');
    await expect(getComposer(page)).toHaveValue('We deliver on Friday');
  });

  test('a user whose session is unreadable links again and finds their draft', async ({ company, openApp }) => {
    const page = await openChatWithDraft({ company, openApp });
    await corruptStorage(page, /^ahize-session/);
    await expect(page.getByRole('heading', { name: 'Link your phone' })).toBeVisible();

    await page.goto(`/link?code=${(await company.createLinkCode('deniz')).code}`);
    await page.getByRole('button', { name: /^Continue as/ }).click();
    await openChat(page, 'Oliver Bennett');

    await expect(getComposer(page)).toHaveValue('We deliver on Friday');
  });
});
