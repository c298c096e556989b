import { writeFile } from 'node:fs/promises';
import { AwsClient } from 'aws4fetch';
import { INTEROP_PORTS, LOOPBACK } from './addresses';
import { startServer } from './serverProcess';

const ACCESS_KEY = 'interop';
const SECRET_KEY = 'interop-secret';

export const FILE_STORE_SETTINGS = {
  FILE_STORE_URL: `http://${LOOPBACK}:${INTEROP_PORTS.seaweedS3}`,
  FILE_STORE_BUCKET: 'ahize',
  FILE_STORE_REGION: 'us-east-1',
  FILE_STORE_ACCESS_KEY_ID: ACCESS_KEY,
  FILE_STORE_SECRET_ACCESS_KEY: SECRET_KEY,
};

async function createWritableBucket(): Promise<boolean> {
  const client = new AwsClient({ accessKeyId: ACCESS_KEY, secretAccessKey: SECRET_KEY, service: 's3', retries: 0 });
  const bucketUrl = `${FILE_STORE_SETTINGS.FILE_STORE_URL}/${FILE_STORE_SETTINGS.FILE_STORE_BUCKET}`;
  await client.fetch(bucketUrl, { method: 'PUT' });
  const writeObject = async () => (await client.fetch(`${bucketUrl}/readiness`, { method: 'PUT', body: 'ready' })).ok;
  // A new server accepts one write at once, then blocks writes until about 15 s after its start.
  return (await writeObject()) && writeObject();
}

/** Starts an S3 server with the private bucket of `FILE_STORE_SETTINGS`. */
export function startSeaweedfs() {
  const identity = {
    name: 'ahize',
    credentials: [{ accessKey: ACCESS_KEY, secretKey: SECRET_KEY }],
    actions: ['Admin'],
  };
  return startServer({
    program: 'weed',
    async prepareArgs(directory) {
      await writeFile(`${directory}/s3.json`, JSON.stringify({ identities: [identity] }));
      return [
        '-logtostderr',
        'server',
        `-dir=${directory}`,
        `-ip=${LOOPBACK}`,
        `-ip.bind=${LOOPBACK}`,
        `-master.port=${INTEROP_PORTS.seaweedMaster}`,
        // Skips the leader election.
        '-master.peers=none',
        '-master.telemetry=false',
        '-master.volumeSizeLimitMB=64',
        `-volume.port=${INTEROP_PORTS.seaweedVolume}`,
        '-volume.max=32',
        `-filer.port=${INTEROP_PORTS.seaweedFiler}`,
        `-filer.localSocket=${directory}/filer.sock`,
        '-s3',
        `-s3.port=${INTEROP_PORTS.seaweedS3}`,
        '-s3.port.iceberg=0',
        `-s3.localSocket=${directory}/s3.sock`,
        `-s3.config=${directory}/s3.json`,
      ];
    },
    isReady: () => createWritableBucket().catch(() => false),
  });
}
