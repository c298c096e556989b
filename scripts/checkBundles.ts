import { readdir, readFile, stat } from 'node:fs/promises';
import spawn from 'nano-spawn';
import { z } from 'zod';
import { runCommand } from './runCommand';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'];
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
