import { chromium } from '@playwright/test';
import { runSweep } from '@dev/stack/sweep';
import { getLinkCodeRef } from '@functions/linking/linkCodes';
import {
  disconnectServer,
  dropReply,
  expect,
  getVisibleText,
  openTab,
  reconnectServer,
  test,
  VIEWPORTS,
} from '@test/support/browserTest';
import { getChatRow, getComposer, openOwnChat } from '@test/support/chatScreens';
import { buildLaunchOptions } from '@test/support/chromium';
import { writeQrVideo } from '@test/support/qrVideo';

const CONFIRM_LABEL = 'Continue as Deniz Aksoy, extension 101';

const getLinkHeading = (page) => page.getByRole('heading', { name: 'Link your phone' });

async function submitCode(page, code: string) {
  await page.getByLabel('Link code').fill(code);
  await page.getByRole('button', { name: 'Link this phone' }).click();
}

/** Opens a freshly installed app whose camera sees `text` as a QR code. */
const cameraTest = test.extend({
  scanQrCode: async ({}, provide, testInfo) => {
    let browser;
    await provide(async (text: string) => {
      const videoPath = testInfo.outputPath('qr.y4m');
      await writeQrVideo(videoPath, text);
      browser = await chromium.launch(buildLaunchOptions([`--use-file-for-fake-video-capture=${videoPath}`]));
      const page = await browser.newPage({
        viewport: VIEWPORTS.phone,
        permissions: ['camera', 'microphone', 'notifications'],
      });
      await page.goto('/');
      return page;
    });
    await browser?.close();
  },
});

cameraTest('scanning a valid QR code opens Home with the extension registered', async ({ company, scanQrCode }) => {
  const page = await scanQrCode((await company.createLinkCode('deniz')).url);

  await page.getByRole('button', { name: CONFIRM_LABEL }).click();

  await expect(page.getByRole('heading', { name: 'Calls' })).toBeVisible();
  await expect(getVisibleText(page, 'Registered')).toBeVisible();
  await expect
    .poll(() => company.callApi('panel', 'GET', '/v1/extensions/deniz'))
    .toMatchObject({ status: 'registered' });
});

cameraTest(
  'scanning a code older than 10 minutes shows "expired" and leaves the app unlinked',
  async ({ company, scanQrCode }) => {
    const { code, url } = await company.createLinkCode('deniz');
    await getLinkCodeRef(code).update({ expiresAt: new Date(Date.now() - 1000) });

    const page = await scanQrCode(url);

    await expect(page.getByText('This code has expired')).toBeVisible();
    await expect(getLinkHeading(page)).toBeVisible();
    expect((await company.readDocument('extensions/deniz')).status).toBe('unlinked');
  },
);

test('a code typed in lowercase groups links the phone', async ({ company, openDevice }) => {
  const { code } = await company.createLinkCode('deniz');
  const page = await openDevice();
  await page.goto('/');

  await submitCode(page, code.toLowerCase().replace(/.{8}/g, '$& '));
  await page.getByRole('button', { name: CONFIRM_LABEL }).click();

  await expect(page.getByRole('tablist')).toBeVisible();
});

for (const [code, message] of [
  ['A'.repeat(32), 'We don’t know this code'],
  ['12345', 'That isn’t a link code'],
]) {
  test(`the code ${code} shows "${message}"`, async ({ openDevice }) => {
    const page = await openDevice();
    await page.goto('/');
    await submitCode(page, code);
    await expect(page.getByText(message)).toBeVisible();
  });
}

test('a used code says so', async ({ company, openDevice }) => {
  const { code } = await company.createLinkCode('deniz');
  await getLinkCodeRef(code).update({ usedAt: new Date() });
  const page = await openDevice();

  await page.goto(`/link?code=${code}`);

  await expect(page.getByText('This code was already used')).toBeVisible();
});

test('a code still says "expired" after 8 days, and is deleted after 31', async ({ company, openDevice }) => {
  async function createExpiredCode(ageDays: number) {
    const { code } = await company.createLinkCode('deniz');
    await getLinkCodeRef(code).update({ expiresAt: new Date(Date.now() - ageDays * 24 * 3_600_000) });
    return code;
  }
  const [recentCode, oldCode] = await Promise.all([createExpiredCode(8), createExpiredCode(31)]);

  await runSweep();

  const page = await openDevice();
  await page.goto(`/link?code=${recentCode}`);
  await expect(page.getByText('This code has expired')).toBeVisible();
  await expect.poll(async () => (await getLinkCodeRef(oldCode).get()).exists).toBe(false);
});

test('a denied camera offers Open settings and manual entry', async ({ openDevice }) => {
  const page = await openDevice({ permissions: [] });
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await expect(page.getByLabel('Link code')).toBeEditable();
});

test('an unreachable server offers Retry, which continues', async ({ company, openDevice }) => {
  const page = await openDevice();
  await page.goto('/');
  await expect(getLinkHeading(page)).toBeVisible();
  await disconnectServer(page);
  await submitCode(page, (await company.createLinkCode('deniz')).code);
  await expect(page.getByText('The server isn’t answering')).toBeVisible();

  await reconnectServer(page);
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('button', { name: CONFIRM_LABEL })).toBeVisible();
});

test('Retry links the phone after the reply to its redemption was lost', async ({ company, openDevice }) => {
  const page = await openDevice();
  await page.goto(`/link?code=${(await company.createLinkCode('deniz')).code}`);
  await expect(page.getByRole('button', { name: CONFIRM_LABEL })).toBeVisible();

  await page.route('**/europe-west1/link', dropReply, { times: 1 });

  await page.getByRole('button', { name: CONFIRM_LABEL }).click();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('tablist')).toBeVisible();
});

test('an unlinked user sees Link on every route', async ({ openDevice }) => {
  const page = await openDevice();
  for (const path of ['/chats', '/more/settings', '/customer/ayse', '/no-such-screen']) {
    await page.goto(path);
    await expect(getLinkHeading(page)).toBeVisible();
  }
});

test('the Link screen can be switched to French', async ({ openDevice }) => {
  const page = await openDevice();
  await page.goto('/');
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect(page.getByRole('heading', { name: 'Associez votre téléphone' })).toBeVisible();
});

test('a linked phone can be relinked to another user, which ends the first session', async ({ company, openApp }) => {
  const page = await openApp('emre');

  await page.goto(`/link?code=${(await company.createLinkCode('deniz')).code}`);
  await expect(page.getByText('This phone is linked to Emre Koç')).toBeVisible();
  await page.getByRole('button', { name: CONFIRM_LABEL }).click();

  await expect(page.getByRole('tablist')).toBeVisible();
  await expect.poll(async () => (await company.readDocument('users/deniz')).isOnline).toBe(true);
  expect((await company.readDocument('extensions/emre')).status).toBe('unlinked');
});

test('a phone that has lost its credentials keeps its drafts for the next link', async ({ company, openApp }) => {
  const page = await openOwnChat({ company, openApp });
  await getComposer(page).fill('Half a reply');
  await page.evaluate(() => {
    for (const key of Object.keys(sessionStorage))
      if (key.startsWith('firebase:authUser')) sessionStorage.removeItem(key);
  });

  await page.reload();
  await submitCode(page, (await company.createLinkCode('deniz')).code);
  await page.getByRole('button', { name: CONFIRM_LABEL }).click();

  await openTab(page, 'Chats');
  await getChatRow(page, 'Oliver Bennett').click();
  await expect(getComposer(page)).toHaveValue('Half a reply');
});
