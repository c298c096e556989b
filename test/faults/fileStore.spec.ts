import { PORTS } from '@dev/ports';
import { getButton } from '@test/support/browserTest';
import { chooseMenuItem, getThread, openOwnChat, pickFile, readAgentMessages } from '@test/support/chatScreens';
import { advanceUntilVisible, expect, FAILURE_MODES, getAlert, test } from './faultTest';

const PRICE_LIST = { name: 'prices.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7\nPrices') };

/** Resolves once the upload's request has been made. */
async function startUpload(page) {
  await pickFile(page, () => chooseMenuItem(page, 'Attach', 'File'), PRICE_LIST);
  await expect(page.getByRole('dialog')).toContainText(PRICE_LIST.name);
  await Promise.all([
    page.waitForRequest(new RegExp(`:${PORTS.fileStore}/`)),
    page.getByRole('dialog').getByRole('button', { name: 'Send' }).click(),
  ]);
}

async function expectRetryToSendFile(page, company) {
  await getButton(page, 'Retry').click();
  await expect(getButton(page, `Download ${PRICE_LIST.name}`)).toBeVisible();
  expect(await readAgentMessages(company, 'oliver')).toMatchObject([{ kind: 'file' }]);
}

for (const mode of FAILURE_MODES) {
  test(`while the file store is ${mode}, a file is kept for Retry`, async ({ company, openApp, setServiceMode }) => {
    const page = await openOwnChat({ company, openApp });

    await setServiceMode('files', mode);
    await startUpload(page);
    await advanceUntilVisible(getAlert(page, 'Not sent · The server couldn’t be reached'));

    await setServiceMode('files', 'up');
    await expectRetryToSendFile(page, company);
  });
}

test('an upload that is interrupted by a restart is kept for Retry', async ({ company, openApp, setServiceMode }) => {
  const page = await openOwnChat({ company, openApp });
  // A phone's picked file outlives the process, and a browser's object URL does not.
  const fileUrl = `data:${PRICE_LIST.mimeType};base64,${PRICE_LIST.buffer.toString('base64')}`;
  await page.evaluate((url) => void (URL.createObjectURL = () => url), fileUrl);
  await setServiceMode('files', 'hanging');
  await startUpload(page);

  await page.reload();
  await setServiceMode('files', 'up');

  await expect(getThread(page)).toContainText(PRICE_LIST.name);
  await expect(getAlert(page, 'Not sent')).toBeVisible();
  await expectRetryToSendFile(page, company);
});
