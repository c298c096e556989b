import './emulatorEnvironment';
import { PANEL_URL, PHONE_HOST } from './addresses';
import { SAMPLE_COMPANY_ID } from './companies';
import { PORTS } from './ports';
import { createSampleCompany } from './sample/sampleCompany';
import { startBrowserBundler, startPhoneBundler } from './stack/bundler';
import { assertEmulatorPrerequisites, EMULATOR_PORTS, startEmulators, warmUpFunctions } from './stack/emulators';
import { runStep, runWithCleanup } from './stack/lifecycle';
import { assertPortsFree } from './stack/prerequisites';
import { STAND_IN_PORTS, startStandInServers } from './stack/standInServers';
import { runSweep } from './stack/sweep';

const SWEEP_INTERVAL_MS = 30_000;

async function startBackend(): Promise<void> {
  await runStep('Firebase emulators', startEmulators);
  await runStep('Functions', warmUpFunctions);
  await runStep('Stand-ins and dev panel', startStandInServers);
  await runStep('Sample company', () => createSampleCompany(SAMPLE_COMPANY_ID, 'all'));
  setInterval(() => runSweep().catch((error: Error) => console.error(error.message)), SWEEP_INTERVAL_MS);
}

runWithCleanup(async () => {
  assertEmulatorPrerequisites();
  await assertPortsFree([...EMULATOR_PORTS, ...STAND_IN_PORTS, PORTS.app, ...(PHONE_HOST ? [PORTS.phoneBundler] : [])]);

  await Promise.all([startBackend(), runStep('App bundle (the first one takes a minute or two)', startBrowserBundler)]);
  if (PHONE_HOST) await runStep(`Phone bundler on port ${PORTS.phoneBundler}`, startPhoneBundler);

  console.log(`
Ahize is ready.

  Open the app as Deniz, a sales agent   ${PANEL_URL}/open/deniz
  Dev panel                              ${PANEL_URL}

Ctrl-C stops everything.`);
});
