import { describe, expect, test } from 'vitest';
import { getContrastRatio } from '@test/support/contrast';
import { applyAlpha, getIdentityColor, THEMES } from './palette';

const MIN_CONTRAST = 4.5;
const STATUS_COLORS = ['accentText', 'textSupporting', 'positive', 'warning', 'negative', 'bot', 'info'];

describe.each(Object.values(THEMES))(
  'the $scheme theme',
  ({ colors, tintAlpha, tagTextColors, avatarAlpha, identityColors }) => {
    test.each(['text', 'textFaint', ...STATUS_COLORS])('%s is readable on the page, bars and cards', (name) => {
      for (const layers of [[colors.page], [colors.bar], [colors.page, colors.card]]) {
        expect(getContrastRatio(colors[name], layers)).toBeGreaterThanOrEqual(MIN_CONTRAST);
      }
    });

    test.each(['text', 'textFaint', ...STATUS_COLORS])('%s is readable on a raised surface', (name) => {
      expect(getContrastRatio(colors[name], [colors.raised])).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });

    test.each(STATUS_COLORS)('a %s tag is readable on the page, a selected row and a card in a pane', (name) => {
      const tint = applyAlpha(colors[name], tintAlpha);
      for (const layers of [[colors.page], [colors.raised], [colors.bar, colors.card]]) {
        expect(getContrastRatio(tagTextColors[name] ?? colors[name], [...layers, tint])).toBeGreaterThanOrEqual(
          MIN_CONTRAST,
        );
      }
    });

    test.each(identityColors)('initials in %s are readable on their avatar', (color) => {
      expect(getContrastRatio(color, [colors.page, applyAlpha(color, avatarAlpha)])).toBeGreaterThanOrEqual(
        MIN_CONTRAST,
      );
    });

    test.each([
      ['onAccent', 'accent'],
      ['onAccent', 'negative'],
      ['onAccent', 'positive'],
      ['onOwnBubble', 'ownBubble'],
      ['text', 'otherBubble'],
    ])('%s is readable on %s', (foreground, background) => {
      expect(getContrastRatio(colors[foreground], [colors[background]])).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
  },
);

test('each sample person has a different identity color', () => {
  const names = ['Deniz Aksoy', 'Emre Koç', 'Selin Yurt', 'Burak Şahin', 'Zeynep Öztürk', 'Mina Arı'];
  expect(new Set(names.map((name) => getIdentityColor(THEMES.dark, name))).size).toBe(names.length);
});
