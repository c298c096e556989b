import { mkdir, rm } from 'node:fs/promises';
import type { RequestListener } from 'node:http';
import { HOST } from '../addresses';
import { FailureSwitch } from '../failureSwitch';
import { listenHttp } from '../listen';
import { PORTS } from '../ports';
import { CACHE_DIRECTORY } from '../stack/backgroundProcess';
import type { StandIn } from '../standIn';
import { CREDENTIALS, isDownloadLink, isRequestAllowed } from './signatures';

const BUCKET = 'ahize';
const DIRECTORY = `${CACHE_DIRECTORY}/file-store`;
const CORS_CONFIGURATION = `<CORSConfiguration><CORSRule>
  <AllowedOrigin>*</AllowedOrigin><AllowedHeader>*</AllowedHeader>
  <AllowedMethod>GET</AllowedMethod><AllowedMethod>PUT</AllowedMethod>
</CORSRule></CORSConfiguration>`;

const failureSwitch = new FailureSwitch('files', 'File store');

async function createRequestHandler(): Promise<RequestListener> {
  const { default: S3rver } = await import('@20minutes/s3rver');
  const options = { directory: DIRECTORY, silent: true, vhostBuckets: false };
  const store = new S3rver({ ...options, configureBuckets: [{ name: BUCKET, configs: [CORS_CONFIGURATION] }] });
  await rm(DIRECTORY, { recursive: true, force: true });
  await store.configureBuckets();
  // s3rver removes a directory that a deletion leaves empty, which would break a concurrent upload into it.
  await mkdir(`${DIRECTORY}/${BUCKET}/staging/.keep`, { recursive: true });

  const handleRequest = store.callback();
  const handleDownload = new S3rver({ ...options, allowMismatchedSignatures: true }).callback();
  return async (request, response) => {
    if (!(await isRequestAllowed(request))) response.writeHead(403).end();
    else if (isDownloadLink(request)) handleDownload(request, response);
    else handleRequest(request, response);
  };
}

export const filesStandIn: StandIn = {
  ports: [PORTS.fileStore],
  functionSettings: {
    FILE_STORE_URL: `http://${HOST}:${PORTS.fileStore}`,
    FILE_STORE_BUCKET: BUCKET,
    FILE_STORE_REGION: CREDENTIALS.region,
    FILE_STORE_ACCESS_KEY_ID: CREDENTIALS.accessKeyId,
  },
  functionSecrets: { FILE_STORE_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey },
  start: async () => listenHttp(failureSwitch.guardHttp(await createRequestHandler()), PORTS.fileStore),
};
