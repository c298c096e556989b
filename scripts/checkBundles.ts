import { readdir, readFile, stat } from 'node:fs/promises';
import spawn from 'nano-spawn';
import { z } from 'zod';
import { expo } from '../package.json';
import { runCommand } from './runCommand';

const OUTPUT_DIRECTORY = 'dist';
/** The packages that `expo.autolinking` in package.json leaves out. Importing one crashes the app at startup. */
const UNLINKED_PACKAGES: Record<string, string[]> = {
  android: expo.autolinking.android.exclude,
  ios: expo.autolinking.ios.exclude,
};
const PLATFORMS = Object.keys(UNLINKED_PACKAGES);
/** A second copy would split Firebase's service registry, or break `instanceof FirebaseError`. */
const SINGLETON_PACKAGES = ['@firebase/app', '@firebase/util'];
const NON_RELEASE_SOURCE = /^\/?(dev|test)\/|^\/?src\/.*\.test\.tsx?$/;

async function checkBundle(platform: string): Promise<void> {
  const directory = `${OUTPUT_DIRECTORY}/_expo/static/js/${platform}`;
  const bundlePath = `${directory}/${(await readdir(directory)).find((name) => !name.endsWith('.map'))}`;
  const { sources } = z
    .object({ sources: z.array(z.string()) })
    .parse(JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')));

  // Guards the check itself: it would pass vacuously if the map's paths changed form.
  if (!sources.some((source) => /^\/?src\/startApp\.ts$/.test(source)))
    throw new Error(`The ${platform} source map lacks src/startApp.ts`);
  const leakedSources = sources.filter((source) => NON_RELEASE_SOURCE.test(source));
  if (leakedSources.length > 0) throw new Error(`The ${platform} bundle includes ${leakedSources.join(', ')}`);

  const listPackageSources = (name: string) => sources.filter((source) => source.includes(`node_modules/${name}/`));
  for (const name of UNLINKED_PACKAGES[platform] ?? []) {
    if (listPackageSources(name).length > 0) throw new Error(`The ${platform} bundle includes the unlinked ${name}`);
  }
  for (const name of SINGLETON_PACKAGES) {
    const copyCount = listPackageSources(name).filter((source) => source.includes('/index.')).length;
    if (copyCount !== 1) throw new Error(`The ${platform} bundle has ${copyCount} copies of ${name}, expected 1`);
  }

  const megabytes = ((await stat(bundlePath)).size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB, ${sources.length} modules, none from dev/ or test/`);
}

runCommand(async () => {
  // The Hermes compiler has no Linux build for Arm.
  const bytecodeArgs = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  await spawn(
    'expo',
    ['export', ...PLATFORMS.map((platform) => `--platform=${platform}`), '--source-maps', ...bytecodeArgs],
    {
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      preferLocal: true,
      stderr: 'inherit',
    },
  );
  for (const platform of PLATFORMS) await checkBundle(platform);
});
