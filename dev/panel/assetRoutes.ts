import { kebabCase } from 'es-toolkit';
import express, { Router } from 'express';
import { BRAND_MARK_PATHS, BRAND_MARK_VIEW_BOX } from '@/theme/brandMark';
import { THEMES, type Theme } from '@/theme/palette';

function formatColorVariables({ colors, tintAlpha }: Theme): string {
  const variables = Object.entries(colors).map(([name, color]) => `--${kebabCase(name)}: ${color};`);
  return `:root { ${variables.join(' ')} --tint: ${Math.round(tintAlpha * 100)}%; }`;
}

const PALETTE_CSS = `${formatColorVariables(THEMES.light)}
@media (prefers-color-scheme: dark) { ${formatColorVariables(THEMES.dark)} }`;

const MARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${BRAND_MARK_VIEW_BOX}">
  <path fill="${THEMES.dark.colors.accent}" fill-rule="evenodd" d="${BRAND_MARK_PATHS.join('')}"/></svg>`;

/** What the dev panel and the sample website share: the app's palette, mark and fonts, and the files in dev/assets. */
export const assetRouter = Router()
  .get('/palette.css', (_request, response) => {
    response.type('css').send(PALETTE_CSS);
  })
  .get('/mark.svg', (_request, response) => {
    response.type('svg').send(MARK_SVG);
  })
  .use('/fonts', express.static('node_modules/@expo-google-fonts'))
  .use(express.static('dev/assets'));
