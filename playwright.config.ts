import { defineConfig } from '@playwright/test';
import { APP_URL } from './dev/addresses';
import { buildLaunchOptions } from './test/support/chromium';

export default defineConfig({
  outputDir: '.cache/playwright',
  reporter: 'list',
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { baseURL: APP_URL, launchOptions: buildLaunchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: ['e2e', 'interop', 'faults', 'bench', 'screens'].map((name) => ({ name, testDir: `test/${name}` })),
});
