import type { UploadInput } from '@/domain/chats/actions';
import { chatMessageSchema, type MessageContent } from '@/domain/chats/message';
import { AppError } from '@/domain/errors';
import { assertFileAllowed } from '@/domain/files/fileRules';
import { requireDocument } from '../core/firestore';
import { commitUpload, createDownloadLink, createUploadUrl, deleteFile, deleteUpload } from '../files/fileStore';
import { getMessageRef, type MessageAddress } from './chatDocuments';

function getUploadKey({ companyId, chatId, messageId }: MessageAddress): string {
  return `${companyId}/chats/${chatId}/${messageId}`;
}

export async function createMessageUpload(address: MessageAddress, file: UploadInput) {
  assertFileAllowed(file);
  const uploadUrl = await createUploadUrl(getUploadKey(address), file);
  return { uploadUrl, headers: { 'content-type': file.contentType } };
}

/**
 * Checks the message's upload and passes its content to `createMessage`, which resolves to false when a concurrent
 * request has created the message first. Does nothing when the message exists.
 */
export async function saveFileMessage(
  address: MessageAddress,
  fileName: string,
  createMessage: (content: MessageContent) => Promise<boolean>,
): Promise<void> {
  if ((await getMessageRef(address).get()).exists) return;
  const uploadKey = getUploadKey(address);
  const { key, bytes, contentType } = await commitUpload(uploadKey, (file) => assertFileAllowed({ ...file, fileName }));
  const isCreated = await createMessage({
    kind: 'file',
    fileUrl: key,
    fileName,
    fileBytes: bytes,
    fileType: contentType,
  }).catch(async (error: unknown) => {
    // After any failure but a refusal, the message may have been stored and may need its file.
    if (error instanceof AppError) await Promise.allSettled([deleteFile(key)]);
    throw error;
  });
  // The message is sent, so a failed cleanup must not fail the request.
  await Promise.allSettled([isCreated ? deleteUpload(uploadKey) : deleteFile(key)]);
}

export async function createMessageFileLink(address: MessageAddress) {
  const { fileUrl, fileName } = await requireDocument(getMessageRef(address), chatMessageSchema);
  if (!fileUrl || !fileName) throw new AppError('not_found', `messageId: ${address.messageId} has no file`);
  return createDownloadLink(fileUrl, fileName);
}
