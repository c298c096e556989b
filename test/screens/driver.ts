import type { Page } from '@playwright/test';
import { expect, getButton, openTab } from '@test/support/browserTest';

/** Operates `page` by translation keys, so that one flow serves every language. */
export function createDriver(page: Page, t, captureScreen) {
  const findText = (text: string) => page.getByText(text).filter({ visible: true }).last();

  return {
    page,
    findText,
    tapButton: (key: string, values?: object) => getButton(page, t(key, values)).last().click(),
    selectTab: (tabName: string) => openTab(page, t(`common.tabs.${tabName}`)),
    selectOption: (key: string) => page.getByRole('radio', { name: new RegExp(`^${t(key)}(,|$)`) }).click(),
    fillField: (key: string, text: string) => page.getByRole('textbox', { name: t(key), exact: true }).fill(text),
    searchFor: (text: string) => page.getByRole('searchbox').last().fill(text),

    /** Closes the topmost sheet or dialog. */
    dismissOverlay: () =>
      page
        .locator('[aria-modal]')
        .last()
        .getByRole('button', { name: t('common.actions.dismiss'), exact: true })
        .first()
        .dispatchEvent('click'),

    /** Follows a link inside the running app. Unlike `page.goto`, it does not restart the app. */
    openPath: (path: string) =>
      page.evaluate((url) => {
        history.pushState(null, '', url);
        dispatchEvent(new PopStateEvent('popstate'));
      }, path),

    /** Turns the wheel over the detail pane or, in a narrow window, over the screen. */
    async scrollBy(distance: number) {
      const { width, height } = page.viewportSize();
      await page.mouse.move(width * 0.6, height * 0.4);
      await page.mouse.wheel(0, distance);
    },

    /** Captures the screen once it shows the text of `key`. */
    async captureState(name: string, key: string, values?: object) {
      await expect.soft(findText(t(key, values)), `the text of ${name}`).toBeVisible();
      await captureScreen(page, name);
    },

    /** Captures the toast of `key`, and waits until it no longer covers the screen. */
    async captureToast(name: string, key: string, values?: object) {
      const toast = page.getByRole('status').filter({ hasText: t(key, values) });
      await expect.soft(toast, `the toast of ${name}`).toBeVisible();
      await captureScreen(page, name);
      await toast.waitFor({ state: 'hidden' });
    },
  };
}
