import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/theme/palette';
import { useTheme } from '@/theme/theme';
import {
  MAX_CHROME_FONT_SCALE,
  MAX_CONTENT_FONT_SCALE,
  SANS_FONTS,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof SANS_FONTS;
  align?: 'center' | 'right';
  /** Takes the free width of its row. */
  fill?: boolean;
  /** Caps font scaling, for text inside chrome of a fixed size. */
  isChrome?: boolean;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  label: 'textSupporting',
  figure: 'textSupporting',
  caption: 'textFaint',
};

/** JetBrains Mono has no lira sign. */
function renderLiraInSans(children: ReactNode): ReactNode {
  return Children.map(children, (child) => {
    if (typeof child !== 'string' || !child.includes('₺')) return child;
    return child.split(/(₺)/).map((part, index) => (
      <NativeText key={index} style={part === '₺' && { fontFamily: SANS_FONTS.medium }}>
        {part}
      </NativeText>
    ));
  });
}

export function Text({
  variant = 'body',
  color,
  weight,
  align,
  fill,
  isChrome,
  style,
  children,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={isChrome ? MAX_CHROME_FONT_SCALE : MAX_CONTENT_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color ?? DEFAULT_COLORS[variant] ?? 'text'], textAlign: align },
        weight && { fontFamily: SANS_FONTS[weight] },
        fill && { flex: 1 },
        textProps.numberOfLines !== undefined && { flexShrink: 1 },
        style,
      ]}
      {...textProps}
    >
      {variant.startsWith('figure') ? renderLiraInSans(children) : children}
    </NativeText>
  );
}
