import AxeBuilder from '@axe-core/playwright';
import { getFixedT } from 'i18next';
import '@/i18n/i18n';
import { expect, test, VIEWPORTS } from '@test/support/browserTest';

const OUTPUT_DIRECTORY = '.cache/screens';
/** Longer than the slowest transition. */
const SETTLE_MS = 400;

/** A covering sample: every size, both schemes and every language, with French on the narrowest screen. */
const VARIANTS = [
  { size: 'phone', colorScheme: 'dark', language: 'en' },
  { size: 'phone', colorScheme: 'light', language: 'tr' },
  { size: 'small', colorScheme: 'light', language: 'fr' },
  { size: 'landscape', colorScheme: 'light', language: 'en' },
  { size: 'tablet', colorScheme: 'dark', language: 'fr' },
];

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, any }) =>
          `${id}: ${any[0]?.message ?? ''} ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
      ),
    );
}

/**
 * Runs `visitScreens` once for each variant. It gets `t` in the variant's language, `openApp` and `openDevice`
 * with the variant applied, and `captureScreen(page, name)`, which saves a picture and runs axe.
 */
export function captureInEveryVariant(title: string, visitScreens) {
  for (const variant of VARIANTS) {
    const { size, colorScheme, language } = variant;
    const variantName = `${size}-${colorScheme}-${language}`;
    const deviceOptions = { viewport: VIEWPORTS[size], colorScheme, locale: language };

    test(`${title}, ${variantName}`, ({ company, openApp, openDevice, pageErrors }) =>
      visitScreens({
        company,
        variant,
        pageErrors,
        t: getFixedT(language),
        openApp: (userId, options) => openApp(userId, { ...deviceOptions, language, ...options }),
        openDevice: (options) => openDevice({ ...deviceOptions, ...options }),
        async captureScreen(page, name: string) {
          await page.waitForTimeout(SETTLE_MS);
          await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${variantName}.png` });
          expect.soft(await listSeriousViolations(page), `axe on ${name}`).toEqual([]);
        },
      }));
  }
}
