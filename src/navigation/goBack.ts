import { router, useNavigation, useRoute } from 'expo-router';
import { getFocusedRouteNameFromRoute } from 'expo-router/react-navigation';
import { HOME_PATH, TAB_NAMES, type TabName } from './tabs';

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(HOME_PATH);
}

/** Returns the tab that going back reveals, or null when it reveals another detail screen. */
export function usePreviousTab(): TabName | null {
  const { key } = useRoute();
  const routes = useNavigation().getState()?.routes ?? [];
  const previousRoute = routes[routes.findIndex((route) => route.key === key) - 1];
  // More is the only tab with a stack of its own.
  if (previousRoute?.name === 'index') return 'more';
  if (previousRoute?.name !== '(tabs)') return null;
  return TAB_NAMES.find((name) => name === getFocusedRouteNameFromRoute(previousRoute)) ?? null;
}
