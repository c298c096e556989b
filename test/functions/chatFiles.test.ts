import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createChatUploadAction, getChatFileLinkAction, sendChatFileAction } from '@/domain/chats/actions';
import { buildHandBackFields } from '@/domain/chats/writes';
import { MAX_FILE_BYTES } from '@/domain/files/fileRules';
import { createTestChat } from '@test/support/chats';
import { createTestCompany } from '@test/support/company';
import { linkPhoneClient } from '@test/support/phoneClient';

const PDF = Buffer.from('%PDF-1.7 fiyat listesi');
const EXECUTABLE = Buffer.concat([Buffer.from('MZ'), Buffer.alloc(PDF.length - 2)]);

let company, chat, deniz, emre, zeynep;

beforeAll(async () => {
  company = await createTestCompany();
  [deniz, emre, zeynep] = await Promise.all(['deniz', 'emre', 'zeynep'].map((id) => linkPhoneClient(company, id)));
  chat = await createTestChat(company);
  await chat.takeOver(deniz);
});

afterAll(() => Promise.all([deniz, emre, zeynep].map((phone) => phone.close())));

function describeFile(fields = {}) {
  const defaults = { fileName: 'invoice.pdf', contentType: 'application/pdf', bytes: PDF.length };
  return { chatId: chat.id, messageId: randomUUID(), ...defaults, ...fields };
}

function putContent({ uploadUrl, headers }, body) {
  return fetch(uploadUrl, { method: 'PUT', headers, body });
}

async function uploadAgentFile(content, fields = {}) {
  const file = describeFile({ bytes: content.length, ...fields });
  const upload = await deniz.callAction(createChatUploadAction, file);
  await putContent(upload, content);
  return { file, upload };
}

async function sendVisitorFile(content, fields = {}) {
  const file = describeFile({ bytes: content.length, ...fields });
  await putContent((await chat.sendRequest('POST', '/uploads', file)).body, content);
  return { file, reply: await chat.putMessage({ sender: 'visitor', fileName: file.fileName }, file.messageId) };
}

async function downloadFile(phone, file) {
  const response = await fetch((await phone.callAction(getChatFileLinkAction, file)).url);
  return {
    fileName: decodeURIComponent(response.headers.get('content-disposition').split("UTF-8''")[1]),
    content: Buffer.from(await response.arrayBuffer()),
  };
}

const readMessage = ({ chatId, messageId }) => company.readDocument(`chats/${chatId}/messages/${messageId}`);

test.each(['Fiyat listesi (Şubat).PDF', `l'offre "50%" & co; v2+.pdf`])(
  '%s arrives whole, under its name',
  async (fileName) => {
    const { file } = await uploadAgentFile(PDF, { fileName });
    await deniz.callAction(sendChatFileAction, file);
    expect(await downloadFile(emre, file)).toEqual({ fileName, content: PDF });
  },
);

test('a file of exactly 25 MB is accepted', async () => {
  const { file } = await uploadAgentFile(Buffer.alloc(MAX_FILE_BYTES, 'a'));
  await deniz.callAction(sendChatFileAction, file);
  expect(await readMessage(file)).toMatchObject({ kind: 'file', fileBytes: MAX_FILE_BYTES });
});

test('the website downloads a file through the link in its webhook event', async () => {
  const { file } = await uploadAgentFile(PDF);
  await deniz.callAction(sendChatFileAction, file);
  const findEvent = async () =>
    (await chat.listWebhookEvents()).find(({ data }) => data.message?.id === file.messageId);
  await expect.poll(findEvent).toBeDefined();
  expect(await (await fetch((await findEvent()).data.message.fileUrl)).text()).toBe(PDF.toString());
});

test('an agent downloads the file of a visitor', async () => {
  const { file } = await sendVisitorFile(PDF, { fileName: 'Kat planı.pdf' });
  expect(await downloadFile(deniz, file)).toEqual({ fileName: 'Kat planı.pdf', content: PDF });
});

const REFUSED_FILES = [
  [{ fileName: 'invoice.pdf.exe' }, 'executable_name', 400],
  [{ bytes: MAX_FILE_BYTES + 1 }, 'too_large', 413],
  [{ bytes: 0 }, 'empty', 400],
];

test.each(REFUSED_FILES)('an agent gets no upload URL for %j', async (fields, reason) => {
  await expect(deniz.callAction(createChatUploadAction, describeFile(fields))).rejects.toMatchObject({ reason });
});

test.each(REFUSED_FILES)('a visitor gets no upload URL for %j', async (fields, _, expectedStatus) => {
  expect((await chat.sendRequest('POST', '/uploads', describeFile(fields))).status).toBe(expectedStatus);
});

test('a renamed executable from an agent is refused by its content', async () => {
  const { file } = await uploadAgentFile(EXECUTABLE);
  await expect(deniz.callAction(sendChatFileAction, file)).rejects.toMatchObject({ reason: 'executable_content' });
  expect(await readMessage(file)).toBeUndefined();
});

test('a renamed executable from a visitor is refused by its content', async () => {
  const { reply } = await sendVisitorFile(EXECUTABLE);
  expect(reply).toMatchObject({ status: 400, body: { error: { message: expect.stringContaining('executable') } } });
});

test('an upload cannot be sent under an executable name', async () => {
  const { file } = await uploadAgentFile(PDF);
  const sending = deniz.callAction(sendChatFileAction, { ...file, fileName: 'run.bat' });
  await expect(sending).rejects.toMatchObject({ reason: 'executable_name' });
});

test('the upload URL refuses another length', async () => {
  const upload = await deniz.callAction(createChatUploadAction, describeFile());
  expect((await putContent(upload, Buffer.concat([PDF, PDF]))).status).toBe(403);
});

test('the upload URL refuses another type', async () => {
  const upload = await deniz.callAction(createChatUploadAction, describeFile());
  expect((await putContent({ ...upload, headers: { 'content-type': 'text/html' } }, PDF)).status).toBe(403);
});

test('uploading and sending again does not replace a sent file', async () => {
  const { file, upload } = await uploadAgentFile(PDF);
  await deniz.callAction(sendChatFileAction, file);
  await putContent(upload, EXECUTABLE);
  await deniz.callAction(sendChatFileAction, file);
  expect((await downloadFile(deniz, file)).content).toEqual(PDF);
});

test('sending before the upload is refused', async () => {
  await expect(deniz.callAction(sendChatFileAction, describeFile())).rejects.toMatchObject({ code: 'not_found' });
});

test('a colleague gets no upload URL', async () => {
  await expect(emre.callAction(createChatUploadAction, describeFile())).rejects.toMatchObject({ code: 'forbidden' });
});

test('an agent who lost the chat during the upload cannot send the file', async () => {
  const lostChat = await createTestChat(company);
  await lostChat.takeOver(deniz);
  const { file } = await uploadAgentFile(PDF, { chatId: lostChat.id });
  await deniz.updateDocument(lostChat.path, buildHandBackFields('deniz'));
  await expect(deniz.callAction(sendChatFileAction, file)).rejects.toMatchObject({ code: 'forbidden' });
});

test('another department gets no download link', async () => {
  const { file } = await sendVisitorFile(PDF);
  await expect(zeynep.callAction(getChatFileLinkAction, file)).rejects.toMatchObject({ code: 'forbidden' });
});

test('a download link lasts 10 minutes', async () => {
  const { file } = await sendVisitorFile(PDF);
  const { url } = await deniz.callAction(getChatFileLinkAction, file);
  expect(new URL(url).searchParams.get('X-Amz-Expires')).toBe('600');
});
