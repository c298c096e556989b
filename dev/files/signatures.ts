import type { IncomingMessage } from 'node:http';
import { AwsV4Signer } from 'aws4fetch';

/** s3rver's only account. */
export const CREDENTIALS = { accessKeyId: 'S3RVER', secretAccessKey: 'S3RVER', region: 'us-east-1' };

function getRequestUrl(request: IncomingMessage): URL {
  return new URL(`http://${request.headers.host}${request.url}`);
}

export function isDownloadLink(request: IncomingMessage): boolean {
  return request.method === 'GET' && getRequestUrl(request).searchParams.has('response-content-disposition');
}

/**
 * Covers two gaps in s3rver's own check. It serves unsigned requests, as a public bucket would. And it does not
 * percent-encode `*` and `'` when it computes a signature, so it cannot verify a link that names its file.
 */
export async function isRequestAllowed(request: IncomingMessage): Promise<boolean> {
  const url = getRequestUrl(request);
  const signature = url.searchParams.get('X-Amz-Signature');
  if (!isDownloadLink(request))
    return request.method === 'OPTIONS' || Boolean(signature ?? request.headers.authorization);

  url.searchParams.delete('X-Amz-Signature');
  const datetime = url.searchParams.get('X-Amz-Date') ?? '';
  const signer = new AwsV4Signer({ ...CREDENTIALS, url: url.href, service: 's3', signQuery: true, datetime });
  return signature === (await signer.signature());
}
