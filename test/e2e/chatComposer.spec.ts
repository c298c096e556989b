import { randomBytes } from 'node:crypto';
import { readFile, truncate, writeFile } from 'node:fs/promises';
import { PORTS } from '@dev/ports';
import { MAX_FILE_BYTES } from '@/domain/files/fileRules';
import { expect, getButton, getVisibleText, test, waitUntilStored } from '@test/support/browserTest';
import {
  chooseMenuItem,
  getComposer,
  getThread,
  openOwnChat,
  pickFile,
  readAgentMessages,
  sendText,
} from '@test/support/chatScreens';
import { getField, submitForm } from '@test/support/customers';

const FILE_STORE_URL_PATTERN = new RegExp(`:${PORTS.fileStore}/`);
const PRICE_LIST = {
  name: 'Fiyat listesi (Şubat).PDF',
  mimeType: 'application/pdf',
  buffer: Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(200_000)]),
};

const attachFile = (page, file, source = 'File') => pickFile(page, () => chooseMenuItem(page, 'Attach', source), file);

async function sendFile(page, file, source) {
  await attachFile(page, file, source);
  await expect(page.getByRole('dialog')).toContainText(file.name);
  await page.getByRole('dialog').getByRole('button', { name: 'Send' }).click();
}

let page;

test.beforeEach(async ({ company, openApp }) => {
  page = await openOwnChat({ company, openApp });
});

test('a poll with three options shows no votes on each, then the visitor’s vote', async ({ company }) => {
  await chooseMenuItem(page, 'Attach', 'Poll');
  await page.getByRole('textbox', { name: 'Question' }).fill('Which finish?');
  await page.getByRole('textbox', { name: 'Option 1' }).fill('Graphite');
  await getButton(page, 'Send poll').click();
  await expect(getVisibleText(page, 'A poll needs at least two options.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Option 2' }).fill('Sand');
  await getButton(page, 'Add option').click();
  await page.getByRole('textbox', { name: 'Option 3' }).fill('Ocean blue');
  await getButton(page, 'Send poll').click();

  const options = getThread(page).getByRole('list', { name: 'Which finish?' }).getByRole('listitem');
  await expect(options).toHaveText(['Graphite0', 'Sand0', 'Ocean blue0']);
  await expect(getThread(page)).toContainText('Sent');
  const [poll] = await readAgentMessages(company, 'oliver');
  await company.callApi('site', 'PUT', `/v1/chats/oliver/messages/${poll.id}/vote`, { option: 1 });
  await expect(options).toHaveText(['Graphite0', 'Sand1', 'Ocean blue0']);
});

test('a poll is refused and stays in its form after the chat is reassigned', async ({ company }) => {
  await chooseMenuItem(page, 'Attach', 'Poll');
  await company.getRef('chats/oliver').update({ assigneeId: 'emre' });
  await waitUntilStored(page, '"assigneeId":"emre"');
  await submitForm(page, { Question: 'Which finish?', 'Option 1': 'Oak', 'Option 2': 'Walnut' }, 'Send poll');

  await expect(page.getByRole('status').filter({ hasText: 'This chat is no longer yours' })).toBeVisible();
  await expect(getField(page, 'Question')).toHaveValue('Which finish?');
});

test('a product found in the catalog is sent as a card', async ({ company }) => {
  for (const [id, name] of Object.entries({ chair: 'Poyraz task chair', desk: 'Işık çalışma masası' })) {
    const product = { name, price: '8900', currency: 'TRY', url: `https://lodosofis.example/${id}` };
    await company.callApi('panel', 'PUT', `/v1/products/${id}`, product);
  }
  await chooseMenuItem(page, 'Attach', 'Product card');
  const products = page.getByRole('dialog').getByRole('button', { name: /^Send / });
  await expect(products).toHaveCount(2);
  await page.getByRole('searchbox').fill('CALISMA');
  await expect(products).toHaveText([/Işık çalışma masası/]);
  await products.click();

  await expect(getThread(page).getByRole('link', { name: 'Işık çalışma masası, ₺8,900' })).toBeVisible();
  await expect.poll(() => readAgentMessages(company, 'oliver')).toMatchObject([{ kind: 'product', productId: 'desk' }]);
});

test('saved replies are inserted for editing, not sent', async ({ company }) => {
  await getComposer(page).fill('/waiting');
  await page.getByRole('button', { name: 'Thanks for waiting.' }).click();
  await chooseMenuItem(page, 'Attach', 'Saved replies');
  await page.getByRole('button', { name: 'Teklifinizi' }).click();
  await expect(getComposer(page)).toHaveValue(
    'Thanks for waiting. How can I help? Teklifinizi bugün e-postayla gönderiyorum.',
  );
  expect(await readAgentMessages(company, 'oliver')).toEqual([]);
});

test('executables and oversized files are refused with their cause', async ({}, testInfo) => {
  await attachFile(page, { ...PRICE_LIST, name: 'invoice.pdf.exe' });
  await expect(page.getByText('This file’s extension makes it an executable')).toBeVisible();

  await attachFile(page, { ...PRICE_LIST, name: 'invoice.pdf', buffer: Buffer.from('\x7fELF'.padEnd(100, '\0')) });
  await expect(page.getByText('This file is an executable under another name')).toBeVisible();

  const oversizedPath = testInfo.outputPath('catalog.pdf');
  await writeFile(oversizedPath, '%PDF');
  await truncate(oversizedPath, MAX_FILE_BYTES + 1);
  await attachFile(page, oversizedPath);
  await expect(page.getByText('This file is over 25 MB.')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a file whose first upload fails arrives whole and under its name after Retry', async () => {
  await page.route(FILE_STORE_URL_PATTERN, (route) => route.abort(), { times: 1 });
  await sendFile(page, PRICE_LIST);
  await getButton(page, 'Retry').click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, `Download ${PRICE_LIST.name}`).click(),
  ]);
  expect(download.suggestedFilename()).toBe(PRICE_LIST.name);
  expect((await readFile(await download.path())).equals(PRICE_LIST.buffer)).toBe(true);
});

test('a stalled upload holds back no text and can be cancelled', async ({ company }) => {
  await page.route(FILE_STORE_URL_PATTERN, () => {});
  await Promise.all([page.waitForRequest(FILE_STORE_URL_PATTERN), sendFile(page, PRICE_LIST)]);
  await sendText(page, 'The list is on its way.');
  await expect.poll(() => readAgentMessages(company, 'oliver')).toMatchObject([{ kind: 'text' }]);
  await expect(getThread(page).getByRole('progressbar', { name: 'Uploading' })).toBeVisible();

  const abortedUpload = page.waitForEvent('requestfailed', (request) => FILE_STORE_URL_PATTERN.test(request.url()));
  await getButton(page, 'Cancel upload').click();
  await abortedUpload;
  await expect(getThread(page)).not.toContainText(PRICE_LIST.name);
});

test('a sent photo opens in the viewer', async () => {
  const buffer = await page.screenshot({ clip: { x: 0, y: 0, width: 120, height: 80 } });
  await sendFile(page, { name: 'chair.png', mimeType: 'image/png', buffer }, 'Photo');
  await getButton(page, 'View chair.png').click();
  await expect(getButton(page, 'Download chair.png')).toBeVisible();
  await expect(page.getByRole('img', { name: 'chair.png' })).toHaveJSProperty('naturalWidth', 120);
});
