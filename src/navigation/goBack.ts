import { router, useNavigation, useRoute } from 'expo-router';
import { getFocusedRouteNameFromRoute } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { HOME_PATH, TAB_NAMES } from './tabs';

/** The screens under More that open a screen over the tabs. */
const MORE_SCREEN_NAMES = ['calendar', 'department', 'inbox', 'team'] as const;

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(HOME_PATH);
}

/** Returns the title of the screen that going back reveals, or null when it has no fixed title. */
export function usePreviousTitle(): string | null {
  const { t } = useTranslation();
  const { key } = useRoute();
  const routes = useNavigation().getState()?.routes ?? [];
  const previousRoute = routes[routes.findIndex((route) => route.key === key) - 1];
  // More is the only tab with a stack of its own.
  if (previousRoute?.name === 'index') return t('common.tabs.more');
  if (previousRoute?.name !== '(tabs)') return null;

  const tabName = TAB_NAMES.find((name) => name === getFocusedRouteNameFromRoute(previousRoute));
  const tabRoute = previousRoute.state?.routes.find(({ name }) => name === tabName);
  const screenName = (tabRoute && getFocusedRouteNameFromRoute(tabRoute)) ?? 'index';
  if (tabName && screenName === 'index') return t(`common.tabs.${tabName}`);
  const moreScreenName = MORE_SCREEN_NAMES.find((name) => name === screenName);
  return moreScreenName ? t(`${moreScreenName}.title`) : null;
}
