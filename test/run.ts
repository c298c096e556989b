import '@dev/emulatorEnvironment';
import path from 'node:path';
import spawn from 'nano-spawn';
import express from 'express';
import { listenHttp } from '@dev/listen';
import { PORTS } from '@dev/ports';
import { BROWSER_BUILD_DIRECTORY, exportBrowserApp } from '@dev/stack/bundler';
import { assertEmulatorPrerequisites, EMULATOR_PORTS, startEmulators, warmUpFunctions } from '@dev/stack/emulators';
import { registerCleanup, runStep, runWithCleanup, shutDown } from '@dev/stack/lifecycle';
import { assertPortsFree, findChromium } from '@dev/stack/prerequisites';
import { STAND_IN_PORTS, startStandInServers } from '@dev/stack/standInServers';
import { loadBenchFunctions } from './bench/support/benchFunctions';
import { assertInteropPrerequisites } from './interop/servers/programs';

// Usage: npm test [-- <suite> [arguments for its runner]]
// AHIZE_REUSE_EMULATORS=1 and AHIZE_REUSE_BUILD=1 skip starting the emulators and building the app.

const defineVitestSuite = (name: string) => ({
  command: ['vitest', 'run', `--project=${name}`],
  needsBackend: name !== 'unit',
  needsApp: false,
});
const defineBrowserSuite = (name: string, ...options: string[]) => ({
  command: ['playwright', 'test', `--project=${name}`, ...options],
  needsBackend: true,
  needsApp: true,
});

const SUITES = {
  unit: defineVitestSuite('unit'),
  native: { command: ['jest'], needsBackend: false, needsApp: false },
  rules: defineVitestSuite('rules'),
  functions: defineVitestSuite('functions'),
  e2e: defineBrowserSuite('e2e'),
  interop: defineBrowserSuite('interop', '--workers=1'),
  faults: defineBrowserSuite('faults', '--workers=1'),
  bench: {
    ...defineBrowserSuite('bench', '--workers=1', '--reporter=list,./test/bench/support/summaryReporter.ts'),
    prepare: loadBenchFunctions,
  },
  screens: defineBrowserSuite('screens'),
};
const DEFAULT_SUITE_NAMES = ['unit', 'native', 'rules', 'functions', 'e2e'];

async function startBackend() {
  if (!process.env.AHIZE_REUSE_EMULATORS) {
    assertEmulatorPrerequisites();
    await assertPortsFree(EMULATOR_PORTS);
    await startEmulators();
  }
  await assertPortsFree(STAND_IN_PORTS);
  await Promise.all([warmUpFunctions(), startStandInServers()]);
}

async function serveApp() {
  findChromium();
  await assertPortsFree([PORTS.app]);
  if (!process.env.AHIZE_REUSE_BUILD) await exportBrowserApp();
  const app = express()
    .use(express.static(BROWSER_BUILD_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: path.resolve(BROWSER_BUILD_DIRECTORY) }));
  registerCleanup(await listenHttp(app, PORTS.app));
}

runWithCleanup(async () => {
  const [requestedName, ...runnerArgs] = process.argv.slice(2);
  if (requestedName && !SUITES[requestedName])
    throw new Error(`Unknown suite ${requestedName}. Choose one of: ${Object.keys(SUITES).join(', ')}.`);
  const suiteNames = requestedName ? [requestedName] : DEFAULT_SUITE_NAMES;
  if (requestedName === 'interop') assertInteropPrerequisites();

  await Promise.all([
    suiteNames.some((name) => SUITES[name].needsBackend) && runStep('Emulators and stand-ins', startBackend),
    suiteNames.some((name) => SUITES[name].needsApp) && runStep('App build', serveApp),
  ]);

  const failedNames = [];
  for (const name of suiteNames) {
    await SUITES[name].prepare?.();
    const [command, ...args] = SUITES[name].command;
    await spawn(command, [...args, ...runnerArgs], { stdio: 'inherit', preferLocal: true }).catch(() =>
      failedNames.push(name),
    );
  }
  if (failedNames.length > 0) throw new Error(`Failed suites: ${failedNames.join(', ')}`);
  await shutDown(0);
});
