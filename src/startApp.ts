// Must be the first import: it sets up Fast Refresh and the router's runtime.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { Root } from '@/Root';
import { registerServices, type Services } from '@/services/services';

export function startApp(services: Services): void {
  registerServices(services);
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(Root);
}
