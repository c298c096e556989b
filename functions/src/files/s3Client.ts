import { AwsClient } from 'aws4fetch';
import { defineSecret } from 'firebase-functions/params';
import { AppError } from '@/domain/errors';

const secretAccessKey = defineSecret('FILE_STORE_SECRET_ACCESS_KEY');
/** Every Function that reaches the file store must list these. */
export const FILE_STORE_SECRETS = [secretAccessKey];

const REQUEST_TIMEOUT_MS = 12_000;
const RETRY_COUNT = 2;

function getSettings() {
  const url = process.env.FILE_STORE_URL;
  const bucket = process.env.FILE_STORE_BUCKET;
  const accessKeyId = process.env.FILE_STORE_ACCESS_KEY_ID;
  if (url && bucket && accessKeyId) return { url, bucket, accessKeyId };
  throw new AppError('not_configured', 'FILE_STORE_URL, FILE_STORE_BUCKET and FILE_STORE_ACCESS_KEY_ID must be set');
}

function createClient(): AwsClient {
  return new AwsClient({
    accessKeyId: getSettings().accessKeyId,
    secretAccessKey: secretAccessKey.value(),
    region: process.env.FILE_STORE_REGION,
    service: 's3',
    retries: RETRY_COUNT,
  });
}

/** Returns the object's path-style address, which is also the form of the `x-amz-copy-source` header. */
export function getObjectPath(key: string): string {
  return `/${getSettings().bucket}/${key.split('/').map(encodeURIComponent).join('/')}`;
}

function getObjectUrl(key: string): URL {
  return new URL(getObjectPath(key), getSettings().url);
}

export async function presignUrl(
  key: string,
  request: { method: string; ttlSec: number; headers?: Record<string, string>; query?: Record<string, string> },
): Promise<string> {
  const { method, ttlSec, headers, query } = request;
  const url = getObjectUrl(key);
  url.search = new URLSearchParams({ ...query, 'X-Amz-Expires': String(ttlSec) }).toString();
  // Without `allHeaders`, aws4fetch leaves Content-Length and Content-Type out of the signature.
  return (await createClient().sign(url, { method, headers, aws: { signQuery: true, allHeaders: true } })).url;
}

function throwUnavailable(error: unknown): never {
  throw new AppError('unavailable', `file: the file store is unreachable (${String(error)})`);
}

/** Throws `not_found` for a missing object, and `unavailable` for a timeout or any other failure. */
export async function sendStoreRequest(key: string, init: RequestInit) {
  const url = getObjectUrl(key);
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const response = await createClient()
    .fetch(url, { ...init, signal })
    .catch(throwUnavailable);
  const content = new Uint8Array(await response.arrayBuffer().catch(throwUnavailable));
  if (response.status === 404) throw new AppError('not_found', 'file: it is not in the file store');
  if (!response.ok) throw new AppError('unavailable', `file: the file store returned ${response.status}`);
  return { headers: response.headers, content };
}
