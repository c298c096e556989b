import spawn from 'nano-spawn';
import { APP_URL, PHONE_HOST } from '../addresses';
import { PORTS } from '../ports';
import { CACHE_DIRECTORY, startBackgroundProcess } from './backgroundProcess';

const EXPO_CLI_PATH = 'node_modules/expo/bin/cli';
const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_DEV_HOST: PHONE_HOST ?? '' };

export const BROWSER_BUILD_DIRECTORY = 'dev/browser/dist';

function startBundler(entryName: 'browser' | 'phone', args: string[]): Promise<void> {
  return startBackgroundProcess({
    name: `${entryName}-bundler`,
    command: process.execPath,
    args: [EXPO_CLI_PATH, 'start', `dev/${entryName}`, ...args],
    env: { ...EXPO_ENV, EXPO_UNSTABLE_HEADLESS: '1' },
    readyPattern: /Waiting on/,
  });
}

/** Starts the browser app's dev server and builds its first bundle, so that the first page opens at once. */
export async function startBrowserBundler(): Promise<void> {
  await startBundler('browser', ['--localhost', `--port=${PORTS.app}`]);
  const page = await (await fetch(APP_URL, { headers: { accept: 'text/html' } })).text();
  const bundle = await fetch(APP_URL + /<script src="([^"]+)"/.exec(page)?.[1]);
  await bundle.arrayBuffer();
  if (!bundle.ok) throw new Error(`The app did not bundle. See ${CACHE_DIRECTORY}/browser-bundler.log.`);
}

export function startPhoneBundler(): Promise<void> {
  return startBundler('phone', ['--dev-client', '--lan', `--port=${PORTS.phoneBundler}`]);
}

/** Writes an optimized build of the browser app to `BROWSER_BUILD_DIRECTORY`. */
export async function exportBrowserApp(): Promise<void> {
  await spawn(process.execPath, [EXPO_CLI_PATH, 'export', '--platform=web', 'dev/browser'], { env: EXPO_ENV });
}
