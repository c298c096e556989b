const DARK_PALETTE = {
  page: '#080a0f',
  bar: '#0c0f18',
  raised: '#11162a',
  card: 'rgba(124, 146, 196, 0.05)',
  hairline: 'rgba(124, 146, 196, 0.16)',
  rim: 'rgba(124, 146, 196, 0.34)',
  pressed: 'rgba(140, 162, 208, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.58)',
  shadow: 'rgba(0, 0, 0, 0.34)',
  text: '#e2e8f4',
  textSupporting: '#8a98b8',
  textFaint: '#7482a3',
  accent: '#5b8aff',
  accentText: '#a9c0ff',
  onAccent: '#080a0f',
  positive: '#2dd4a0',
  warning: '#f3d27d',
  negative: '#ff5c5c',
  bot: '#b9a2ff',
  info: '#7fd2f7',
  ownBubble: '#2447a8',
  onOwnBubble: '#f4f6fb',
  otherBubble: '#181e33',
};

export type Palette = typeof DARK_PALETTE;
export type ColorName = keyof Palette;

const LIGHT_PALETTE: Palette = {
  page: '#f4f6fb',
  bar: '#eaeef7',
  raised: '#dde4f2',
  card: 'rgba(52, 74, 130, 0.06)',
  hairline: 'rgba(52, 74, 130, 0.18)',
  rim: 'rgba(52, 74, 130, 0.32)',
  pressed: 'rgba(52, 74, 130, 0.1)',
  scrim: 'rgba(23, 29, 46, 0.45)',
  shadow: 'rgba(23, 29, 46, 0.18)',
  text: '#171d2e',
  textSupporting: '#4d5a78',
  textFaint: '#596582',
  accent: '#2456d6',
  accentText: '#0035b8',
  onAccent: '#f4f6fb',
  positive: '#0b6e50',
  warning: '#7a5f0e',
  negative: '#b92525',
  bot: '#6236c9',
  info: '#09577d',
  ownBubble: '#2456d6',
  onOwnBubble: '#f4f6fb',
  otherBubble: '#dde4f2',
};

export type ColorScheme = 'dark' | 'light';

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  /** The opacity of a color behind text of the same color, in tags and selected chips. */
  tintAlpha: number;
  /** The opacity of a color behind initials and icons. */
  avatarAlpha: number;
  /** Darker text for the tags whose own color is too faint on their tint over a selected row or a card. */
  tagTextColors: Partial<Record<ColorName, string>>;
  identityColors: readonly string[];
}

export const THEMES: Record<ColorScheme, Theme> = {
  dark: {
    scheme: 'dark',
    colors: DARK_PALETTE,
    tintAlpha: 0.14,
    avatarAlpha: 0.18,
    tagTextColors: {},
    identityColors: ['#a9c0ff', '#6fdcc0', '#f3c583', '#ff9fbd', '#c4b1ff', '#7fd2f7'],
  },
  light: {
    scheme: 'light',
    colors: LIGHT_PALETTE,
    tintAlpha: 0.08,
    avatarAlpha: 0.14,
    tagTextColors: { positive: '#096247', warning: '#6e550b', negative: '#a81f1f' },
    identityColors: ['#1d47b5', '#095e45', '#7a4708', '#9c1f4d', '#5630b3', '#09577d'],
  },
};

/** Adds an alpha channel to a `#rrggbb` color. */
export function applyAlpha(hexColor: string, alpha: number): string {
  return (
    hexColor +
    Math.round(alpha * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

const HASH_MULTIPLIER = 601;
const HASH_MODULUS = 9973;

/** Returns the color that identifies `name` in avatars and calendar events. */
export function getIdentityColor({ identityColors, colors }: Theme, name: string): string {
  const hash = Array.from(name).reduce(
    (sum, character) => (sum * HASH_MULTIPLIER + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
  return identityColors[hash % identityColors.length] ?? colors.accentText;
}
