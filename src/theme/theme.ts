import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { THEMES, type ColorScheme, type Theme } from './palette';

export const ThemeContext = createContext<Theme>(THEMES.dark);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for styles that depend on the theme. Each scheme's style sheet is built once, on first use. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(buildStyles: (theme: Theme) => Styles) {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  const getStyles = (theme: Theme) => (stylesByScheme[theme.scheme] ??= StyleSheet.create(buildStyles(theme)));
  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}
