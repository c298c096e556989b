import { startCrashReports } from '@/services/device/crashReports';
import { createDeviceServices } from '@/services/device/deviceServices';
import { createFirebaseClients } from '@/services/device/firebaseClients';
import { createFirebaseBackend } from '@/services/firebase/firebaseBackend';
import { startApp } from '@/startApp';

/** Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions, so the caller passes both `name` and `value`. */
function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} is not set. See .env.example.`);
  return value;
}

const reportError = startCrashReports(
  requireSetting('EXPO_PUBLIC_BUGSNAG_API_KEY', process.env.EXPO_PUBLIC_BUGSNAG_API_KEY),
);

const firebaseClients = createFirebaseClients({
  apiKey: requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
  projectId: requireSetting('EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
  appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
});

startApp({ ...createDeviceServices(createFirebaseBackend(firebaseClients)), reportError });
