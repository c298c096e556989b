import { test as baseTest, expect, type Locator, type Page, type Route } from '@playwright/test';
import { PORTS } from '@dev/ports';
import { createTestCompany } from './company';
import { waitIfNearMidnight } from './today';

export { expect };

export const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  landscape: { width: 740, height: 360 },
  tablet: { width: 1180, height: 820 },
};

const FIREBASE_URL_PATTERN = new RegExp(`:(${PORTS.auth}|${PORTS.firestore}|${PORTS.functions})/`);
/** Chromium logs every failed request and socket, including those that a test causes on purpose. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

function collectErrors(page: Page, errors: string[]) {
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()) && !NETWORK_LOG_PATTERN.test(message.text()))
      errors.push(message.text());
  });
}

/** Links the device `page` to `userId` through the real screens, and leaves it on Home. */
export async function linkApp(page: Page, company, userId: string) {
  await page.goto(`/link?code=${(await company.createLinkCode(userId)).code}`);
  await page.getByRole('button', { name: /^Continue as|^Continuer en|devam et$/ }).click();
  await expect(page.getByRole('tablist')).toBeVisible();
  return page;
}

export const test = baseTest.extend({
  /** The sample data sets to load, as a comma-separated list or `all`: `test.use({ sampleSets: 'customers,chats' })`. */
  sampleSets: ['', { option: true }],

  company: async ({ sampleSets }, provide) => {
    await waitIfNearMidnight();
    await provide(await createTestCompany(sampleSets === 'all' ? 'all' : sampleSets.split(',')));
  },

  /** Console errors, warnings and exceptions of every opened page. A test that expects one removes it from this array. */
  pageErrors: async ({}, provide) => {
    const errors: string[] = [];
    await provide(errors);
    expect(errors, 'console errors and warnings').toEqual([]);
  },

  /** Opens a new device with a blank page. Takes Playwright's context options. */
  openDevice: async ({ browser, pageErrors }, provide) => {
    const contexts = [];
    await provide(async (contextOptions = {}) => {
      const context = await browser.newContext({
        viewport: VIEWPORTS.phone,
        locale: 'en-GB',
        timezoneId: 'Europe/Istanbul',
        colorScheme: 'dark',
        permissions: ['microphone', 'notifications'],
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      collectErrors(page, pageErrors);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** Opens a new device that is linked to `userId`. */
  openApp: async ({ company, openDevice }, provide) => {
    await provide(async (userId: string, { language, ...contextOptions } = {}) => {
      if (language) await company.putUser(userId, { language });
      return linkApp(await openDevice(contextOptions), company, userId);
    });
  },
});

export async function openTab(page: Page, title: string) {
  await page.getByRole('tab', { name: title }).click();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Finds text on the screen that is showing. The navigator keeps covered screens in the page. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Returns the accessible names of `rows` from top to bottom. A recycling list's document order is arbitrary. */
export function listLabelsInVisualOrder(rows: Locator) {
  return rows.evaluateAll((elements) =>
    elements
      .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
      .map((element) => element.ariaLabel),
  );
}

/** Makes Firebase unreachable. The page can still reload, and then starts with its network up. */
export async function disconnectServer(page: Page) {
  await page.context().route(FIREBASE_URL_PATTERN, (route) => route.abort());
  // Routing affects only new requests. The network event makes the app drop Firestore's open streams.
  await page.evaluate(() => window.dispatchEvent(new Event('offline')));
}

export async function reconnectServer(page: Page) {
  await page.context().unroute(FIREBASE_URL_PATTERN);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
}

/** Lets the request reach the server, then fails it as if the reply were lost. */
export async function dropReply(route: Route) {
  // Only the browser resolves a tab's own loopback name.
  const url = new URL(route.request().url());
  url.hostname = '127.0.0.1';
  await route.fetch({ url: url.href });
  await route.abort();
}

/** Waits until a key or a value in the device's storage holds `text`, so that a restart can find it. */
export async function waitUntilStored(page: Page, text: string) {
  await expect.poll(() => page.evaluate(() => Object.entries(sessionStorage).join())).toContain(text);
}
