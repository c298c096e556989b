import { getFixedT } from 'i18next';
import '@/i18n/i18n';
import { expect, test, VIEWPORTS } from '@test/support/browserTest';
import { listSeriousViolations } from './accessibility';
import { createDriver } from './driver';

const OUTPUT_DIRECTORY = '.cache/screens';
/** Longer than the slowest transition. */
const SETTLE_MS = 400;

/** A covering sample: every size, both schemes and every language, with French on the narrowest screen. */
const MAIN_VARIANTS = ['phone-dark-en', 'phone-light-tr', 'small-light-fr', 'landscape-light-en', 'tablet-dark-fr'];

/**
 * Runs `visitScreens` once for each `<size>-<scheme>-<language>` of `variantNames`. It gets `t` in the variant's
 * language, `openApp` and `openDevice` with the variant applied, `createDriver(page)`, and `captureScreen(page, name)`,
 * which saves a picture and runs axe.
 */
export function captureInVariants(title: string, variantNames: string[], visitScreens) {
  for (const variantName of variantNames) {
    const [size, colorScheme, language] = variantName.split('-');
    const deviceOptions = { viewport: VIEWPORTS[size], colorScheme, locale: language };
    const t = getFixedT(language);

    async function captureScreen(page, name: string) {
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${variantName}.png` });
      expect.soft(await listSeriousViolations(page), `axe on ${name}`).toEqual([]);
    }

    test(`${title}, ${variantName}`, async ({ company, openApp, openDevice, pageErrors }) => {
      test.slow();
      await visitScreens({
        company,
        variant: { size, colorScheme, language },
        pageErrors,
        t,
        openApp: (userId, options) => openApp(userId, { ...deviceOptions, language, ...options }),
        openDevice: (options) => openDevice({ ...deviceOptions, ...options }),
        createDriver: (page) => createDriver(page, t, captureScreen),
        captureScreen,
      });
    });
  }
}

export function captureInEveryVariant(title: string, visitScreens) {
  captureInVariants(title, MAIN_VARIANTS, visitScreens);
}
