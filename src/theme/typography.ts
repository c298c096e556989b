export const SANS_FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const MONO_FONTS = { regular: 'JetBrainsMono_400Regular', medium: 'JetBrainsMono_500Medium' } as const;

export const TEXT_VARIANTS = {
  title: { fontFamily: SANS_FONTS.bold, fontSize: 34, lineHeight: 41, letterSpacing: -0.9 },
  display: { fontFamily: SANS_FONTS.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: SANS_FONTS.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  subheading: { fontFamily: SANS_FONTS.semibold, fontSize: 18, lineHeight: 22, letterSpacing: -0.25 },
  input: { fontFamily: SANS_FONTS.regular, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: SANS_FONTS.medium, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  message: { fontFamily: SANS_FONTS.regular, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  body: { fontFamily: SANS_FONTS.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: SANS_FONTS.medium, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: SANS_FONTS.regular, fontSize: 11, lineHeight: 15 },
  figure: { fontFamily: MONO_FONTS.regular, fontSize: 12, lineHeight: 16 },
  figureLarge: { fontFamily: MONO_FONTS.medium, fontSize: 14, lineHeight: 20 },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_CONTENT_FONT_SCALE = 2;
/** For text inside chrome of a fixed size: bars, badges and avatars. */
export const MAX_CHROME_FONT_SCALE = 1.2;
