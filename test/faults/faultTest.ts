import type { Locator, Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { PORTS } from '@dev/ports';
import { buildLaunchOptions } from '@test/support/chromium';
import { expect, test as phoneTest } from '@test/support/phoneTest';
import { startFaultProxy } from './faultProxy';

export { expect };

export const FAILURE_MODES = ['down', 'hanging'];

const CLOCK_STEP_MS = 8_000;
/** The real time between steps grows, so that a slow machine finishes a request before its timeout is reached. */
const STEP_INTERVALS_MS = range(1, 25).map((step) => step * 150);

export const test = phoneTest.extend({
  proxies: [
    async ({}, provide) => {
      const proxies = await Promise.all(['firestore', 'functions'].map((id) => startFaultProxy(id, PORTS[id])));
      await provide(proxies);
      for (const { stopProxy } of proxies) stopProxy();
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ proxies }, provide) => {
      const hostRules = proxies.map(({ hostRule }) => hostRule);
      return provide(buildLaunchOptions([], hostRules));
    },
    { scope: 'worker' },
  ],

  /** Every device's clock runs normally, and can be advanced past a timeout. */
  openDevice: ({ openDevice }, provide) =>
    provide(async (contextOptions) => {
      const page = await openDevice(contextOptions);
      await page.clock.install();
      return page;
    }),

  /** Sets the mode of `firestore`, `functions` or a stand-in's failure switch, until the end of the test. */
  setServiceMode: async ({ company, proxies }, provide) => {
    const changedIds = new Set<string>();
    async function setServiceMode(id: string, mode: string) {
      changedIds.add(id);
      const proxy = proxies.find(({ failureSwitch }) => failureSwitch.id === id);
      if (proxy) proxy.failureSwitch.setMode(mode);
      else await company.callDevPanel('PUT', `/api/failures/${id}`, { mode });
    }
    await provide(setServiceMode);
    for (const id of changedIds) await setServiceMode(id, 'up');
  },
});

/** Advances the page's clock in steps, which fires its timeouts and retries, until `isDone` resolves to true. */
async function advanceClockUntil(page: Page, isDone: () => Promise<boolean>) {
  async function checkAndAdvance() {
    if (await isDone()) return true;
    await page.clock.fastForward(CLOCK_STEP_MS);
    return false;
  }
  await expect.poll(checkAndAdvance, { intervals: STEP_INTERVALS_MS, timeout: 45_000 }).toBe(true);
}

export const advanceUntilVisible = (locator: Locator) => advanceClockUntil(locator.page(), () => locator.isVisible());
export const advanceUntilHidden = (locator: Locator) => advanceClockUntil(locator.page(), () => locator.isHidden());

export const getAlert = (page: Page, text: string) => page.getByRole('alert').filter({ hasText: text });
export const getToast = (page: Page, text: string) => page.getByRole('status').filter({ hasText: text });
