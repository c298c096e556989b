import { randomUUID } from 'node:crypto';
import { SIGNATURE_BYTE_COUNT } from '@/domain/files/fileRules';
import { deriveId } from '../core/hash';
import { getObjectPath, presignUrl, sendStoreRequest } from './s3Client';

export { FILE_STORE_SECRETS } from './s3Client';

/** The store checks expiry when a request starts, so a slow transfer still completes. */
const LINK_TTL_SEC = 10 * 60;

export interface StoredFile {
  key: string;
  bytes: number;
  contentType: string;
  leadingBytes: Uint8Array;
}

function toStagingKey(uploadKey: string): string {
  return `staging/${deriveId(uploadKey)}`;
}

/** Returns a URL that accepts a PUT of exactly this length and type, into the staging area. */
export function createUploadUrl(uploadKey: string, file: { bytes: number; contentType: string }): Promise<string> {
  const headers = { 'content-length': String(file.bytes), 'content-type': file.contentType };
  return presignUrl(toStagingKey(uploadKey), { method: 'PUT', headers, ttlSec: LINK_TTL_SEC });
}

async function inspectFile(key: string): Promise<StoredFile> {
  const { headers } = await sendStoreRequest(key, { method: 'HEAD' });
  const bytes = Number(headers.get('content-length'));
  const range = `bytes=0-${Math.min(bytes, SIGNATURE_BYTE_COUNT) - 1}`;
  const leadingBytes = bytes > 0 ? (await sendStoreRequest(key, { headers: { range } })).content : new Uint8Array();
  return { key, bytes, contentType: headers.get('content-type') ?? 'application/octet-stream', leadingBytes };
}

/**
 * Copies an upload to a new key that no client can write, and passes the copy to `assertAllowed`, which throws to
 * refuse it. Throws `not_found` when nothing was uploaded. Call `deleteUpload` once the returned key is stored.
 */
export async function commitUpload(uploadKey: string, assertAllowed: (file: StoredFile) => void): Promise<StoredFile> {
  // A unique key keeps a repeated commit from replacing a checked file with an unchecked one.
  const key = `${uploadKey}/${randomUUID()}`;
  const stagingKey = toStagingKey(uploadKey);
  // Stores differ in the status of a copy without a source (SeaweedFS returns 400), but all return 404 to a HEAD.
  await sendStoreRequest(stagingKey, { method: 'HEAD' });
  await sendStoreRequest(key, { method: 'PUT', headers: { 'x-amz-copy-source': getObjectPath(stagingKey) } });
  const file = await inspectFile(key);
  try {
    assertAllowed(file);
  } catch (error) {
    await Promise.allSettled([deleteFile(key), deleteUpload(uploadKey)]);
    throw error;
  }
  return file;
}

export function deleteUpload(uploadKey: string): Promise<void> {
  return deleteFile(toStagingKey(uploadKey));
}

export async function deleteFile(key: string): Promise<void> {
  await sendStoreRequest(key, { method: 'DELETE' });
}

export async function saveFile(key: string, content: Uint8Array<ArrayBuffer>, contentType: string): Promise<void> {
  await sendStoreRequest(key, { method: 'PUT', headers: { 'content-type': contentType }, body: content });
}

export async function readFile(key: string): Promise<Blob> {
  const { content, headers } = await sendStoreRequest(key, {});
  return new Blob([content], { type: headers.get('content-type') ?? '' });
}

/** Encodes `fileName` as RFC 8187 requires, which also escapes four characters that a URI component may hold. */
function encodeFileName(fileName: string): string {
  return encodeURIComponent(fileName.toWellFormed()).replace(
    /['()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16)}`,
  );
}

/** Returns a short-lived link that saves the file as `fileName`. It makes no request to the store. */
export async function createDownloadLink(key: string, fileName: string): Promise<{ url: string; expiresAt: number }> {
  const expiresAt = Date.now() + LINK_TTL_SEC * 1000;
  const query = { 'response-content-disposition': `attachment;filename*=UTF-8''${encodeFileName(fileName)}` };
  return { url: await presignUrl(key, { method: 'GET', query, ttlSec: LINK_TTL_SEC }), expiresAt };
}
