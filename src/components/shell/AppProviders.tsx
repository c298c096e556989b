import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QueryClientProvider } from '@tanstack/react-query';
import { ShellGeometryContext } from '@/navigation/shellContext';
import { computeShellGeometry } from '@/navigation/shellGeometry';
import { useDevicePreferences } from '@/session/devicePreferences';
import { queryClient } from '@/sync/queryClient';
import { THEMES, type Theme } from '@/theme/palette';
import { ThemeContext } from '@/theme/theme';

function useSelectedTheme(): Theme {
  const { appearance } = useDevicePreferences();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return THEMES[appearance === 'system' ? systemScheme : appearance];
}

function buildNavigationTheme({ scheme, colors }: Theme) {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
}

export function AppProviders({ children }: { children: ReactNode }) {
  const theme = useSelectedTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const geometry = useMemo(() => computeShellGeometry(windowSize, insets), [windowSize, insets]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.page }}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeContext value={theme}>
            <ThemeProvider value={navigationTheme}>
              <ShellGeometryContext value={geometry}>{children}</ShellGeometryContext>
            </ThemeProvider>
          </ThemeContext>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
