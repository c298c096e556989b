import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import spawn from 'nano-spawn';
import { FUNCTIONS_URL, HOST } from '../addresses';
import { PORTS, PROJECT_ID } from '../ports';
import { STAND_INS } from '../standIns';
import { CACHE_DIRECTORY, startBackgroundProcess } from './backgroundProcess';
import { requireCommand } from './prerequisites';

export const EMULATOR_PORTS = [PORTS.auth, PORTS.firestore, PORTS.functions];

const EMULATOR_CONFIG_PATH = 'firebase.local.json';
/** Each concurrent request to a function starts a 140 MB worker, so the emulator queues requests past this number. */
const MAX_PARALLEL_REQUESTS = 4;
const HTTP_FUNCTION_NAMES = ['panel', 'site', 'pbx', 'link', 'app', 'mail'];

export function assertEmulatorPrerequisites(): void {
  requireCommand('firebase', 'The Firebase CLI');
  requireCommand('java', 'Java, which the Firestore emulator needs,');
}

function formatDotenv(groups: (Record<string, string> | undefined)[]): string {
  return groups.flatMap((group) => Object.entries(group ?? {}).map(([name, value]) => `${name}=${value}\n`)).join('');
}

/** Bundles the Functions and writes the settings that point them at the stand-ins. */
async function prepareFunctions(): Promise<void> {
  await writeFile('functions/.env.local', formatDotenv(STAND_INS.map((standIn) => standIn.functionSettings)));
  await writeFile('functions/.secret.local', formatDotenv(STAND_INS.map((standIn) => standIn.functionSecrets)));
  await spawn('npm', ['run', '--silent', 'build:functions']);
}

/** The CLI's message of the day has no switch. A fresh timestamp in a private config directory skips the request. */
async function createOfflineCliConfig(): Promise<string> {
  const configDirectory = path.resolve(CACHE_DIRECTORY, 'firebase-config');
  await mkdir(`${configDirectory}/configstore`, { recursive: true });
  await writeFile(
    `${configDirectory}/configstore/firebase-tools.json`,
    JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
  );
  return configDirectory;
}

export async function startEmulators(): Promise<void> {
  await prepareFunctions();
  await writeFile(EMULATOR_CONFIG_PATH, (await readFile('firebase.json', 'utf8')).replaceAll('127.0.0.1', HOST));
  await startBackgroundProcess({
    name: 'emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${EMULATOR_CONFIG_PATH}`,
    ],
    env: {
      XDG_CONFIG_HOME: await createOfflineCliConfig(),
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      FUNCTIONS_EMULATOR_PARALLEL: String(MAX_PARALLEL_REQUESTS),
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
    readyPattern: /All emulators ready/,
  });
}

/** Starts a worker for each HTTP function, so that the first real request does not wait for a cold start. */
export async function warmUpFunctions(): Promise<void> {
  await Promise.all(
    HTTP_FUNCTION_NAMES.map(async (name) => {
      const { status } = await fetch(`${FUNCTIONS_URL}/${name}`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: '{"data":null}',
      });
      if (status === 404) throw new Error(`The ${name} Function did not load. See ${CACHE_DIRECTORY}/emulators.log.`);
    }),
  );
}
