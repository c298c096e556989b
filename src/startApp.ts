// Must be the first import: it sets up Fast Refresh and the router's runtime.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { languageSchema } from '@/domain/fields';
import { setLanguage } from '@/i18n/i18n';
import { Root } from '@/Root';
import { registerServices, type Services } from '@/services/services';

export function startApp(services: Services): void {
  registerServices(services);
  const deviceLanguages = getLocales().flatMap(({ languageCode }) => languageSchema.safeParse(languageCode).data ?? []);
  setLanguage(deviceLanguages[0] ?? 'en');
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(Root);
}
