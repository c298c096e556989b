import type { Page } from '@playwright/test';

/** Moves the app to the background or the foreground. A reload starts it in the foreground. */
export async function setAppState(page: Page, state: 'active' | 'background') {
  await page.evaluate(
    (visibilityState) => {
      Object.defineProperty(document, 'visibilityState', { value: visibilityState, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    state === 'active' ? 'visible' : 'hidden',
  );
}

/** The in-app banner, which shows for five seconds. */
export function getAlertBanner(page: Page) {
  return page.getByRole('link', { name: /^(Notification|Bildirim)\s?:/ });
}

/** The alerts that arrived while the app was in the background, newest first. */
export function getTrayAlerts(page: Page) {
  return page.getByRole('region', { name: 'Notification tray' }).getByRole('listitem');
}

export async function tapTrayAlert(page: Page, text: string, { isColdStart = false } = {}) {
  await getTrayAlerts(page)
    .filter({ hasText: text })
    .getByRole('button', { name: isColdStart ? 'Cold start' : text })
    .click();
}
