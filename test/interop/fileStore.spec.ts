import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { noop } from 'es-toolkit';
import { commitUpload, createDownloadLink, createUploadUrl, readFile, saveFile } from '@functions/files/fileStore';
import { presignUrl } from '@functions/files/s3Client';
import { FILE_STORE_SETTINGS, startSeaweedfs } from './servers/seaweedfs';

const CONTENT = '%PDF-1.7 floor plan';
const CONTENT_TYPE = 'application/pdf';

let seaweedfs;

test.beforeAll(async () => {
  Object.assign(process.env, FILE_STORE_SETTINGS);
  seaweedfs = await startSeaweedfs();
});

test.afterAll(() => seaweedfs?.stop());

/** The key has every punctuation character that an id may hold. */
const createKey = () => `lodos/chats/a.b:c@d_e/${randomUUID()}`;
const fetchStatus = async (url: string | URL, init?: RequestInit) => (await fetch(url, init)).status;

/** Signs an upload of `CONTENT`. `sendUpload` returns the store's status. */
async function prepareUpload() {
  const uploadKey = createKey();
  const url = await createUploadUrl(uploadKey, { bytes: CONTENT.length, contentType: CONTENT_TYPE });
  const sendUpload = (body = CONTENT, contentType = CONTENT_TYPE) =>
    fetchStatus(url, { method: 'PUT', headers: { 'content-type': contentType }, body });
  return { uploadKey, sendUpload };
}

async function storeFile() {
  const key = createKey();
  await saveFile(key, new TextEncoder().encode(CONTENT), CONTENT_TYPE);
  return key;
}

test('a signed upload is committed with its length, type and leading bytes', async () => {
  const { uploadKey, sendUpload } = await prepareUpload();
  expect(await sendUpload()).toBe(200);

  const file = await commitUpload(uploadKey, noop);

  expect(file).toMatchObject({ bytes: CONTENT.length, contentType: CONTENT_TYPE });
  expect(new TextDecoder().decode(file.leadingBytes)).toMatch(/^%PDF/);
  expect(await (await readFile(file.key)).text()).toBe(CONTENT);
});

for (const [description, body, contentType] of [
  ['longer than signed', `${CONTENT}!`, CONTENT_TYPE],
  ['shorter than signed', CONTENT.slice(1), CONTENT_TYPE],
  ['of another type', CONTENT, 'text/html'],
]) {
  test(`an upload ${description} is refused and stores nothing`, async () => {
    const { uploadKey, sendUpload } = await prepareUpload();

    expect(await sendUpload(body, contentType)).toBe(403);

    await expect(commitUpload(uploadKey, noop)).rejects.toMatchObject({ code: 'not_found' });
  });
}

test('a second upload to the same link does not change the verified copy', async () => {
  const { uploadKey, sendUpload } = await prepareUpload();
  await sendUpload();
  const { key } = await commitUpload(uploadKey, noop);

  expect(await sendUpload('x'.repeat(CONTENT.length))).toBe(200);

  expect(await (await readFile(key)).text()).toBe(CONTENT);
});

test('a copy that fails verification is deleted with its upload', async () => {
  const { uploadKey, sendUpload } = await prepareUpload();
  await sendUpload();
  let copyKey;

  const commit = commitUpload(uploadKey, ({ key }) => {
    copyKey = key;
    throw new Error('refused');
  });

  await expect(commit).rejects.toThrow('refused');
  await expect(readFile(copyKey)).rejects.toMatchObject({ code: 'not_found' });
  await expect(commitUpload(uploadKey, noop)).rejects.toMatchObject({ code: 'not_found' });
});

test('a download link serves the file as an attachment under its name', async () => {
  const fileName = `Şişli "ofis" d'Éloïse (2); 100% + KDV.pdf`;
  const { url } = await createDownloadLink(await storeFile(), fileName);

  const response = await fetch(url);

  expect(await response.text()).toBe(CONTENT);
  expect(decodeURIComponent(response.headers.get('content-disposition'))).toBe(
    `attachment;filename*=UTF-8''${fileName}`,
  );
});

test('a link is refused once it has expired', async () => {
  const url = await presignUrl(await storeFile(), { method: 'GET', ttlSec: 1 });

  await expect.poll(() => fetchStatus(url)).toBe(403);

  expect(await (await fetch(url)).text()).toMatch(/expired/i);
});

for (const [description, alterUrl] of Object.entries({
  'another file’s key': async (url) =>
    (url.pathname = `/${FILE_STORE_SETTINGS.FILE_STORE_BUCKET}/${await storeFile()}`),
  'a longer lifetime': (url) => url.searchParams.set('X-Amz-Expires', '86400'),
  'an inline disposition': (url) => url.searchParams.set('response-content-disposition', 'inline'),
  'no signature': (url) => (url.search = ''),
})) {
  test(`a download link with ${description} is refused`, async () => {
    const url = new URL((await createDownloadLink(await storeFile(), 'plan.pdf')).url);
    expect(await fetchStatus(url)).toBe(200);

    await alterUrl(url);

    expect(await fetchStatus(url)).toBe(403);
  });
}
