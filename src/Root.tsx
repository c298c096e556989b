import { once } from 'es-toolkit';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { startPhone } from '@/calls/startPhone';
import { startCustomerReconciliation } from '@/customers/startCustomerReconciliation';
import { startInboxGuard } from '@/inbox/startInboxGuard';
import { startFollowUpReminders } from '@/leads/startFollowUpReminders';
import { startNotifications } from '@/notifications/startNotifications';
import { reportUnexpectedError } from '@/services/errorReporting';
import { loadDevicePreferences } from '@/session/devicePreferences';
import { restoreSession, type SessionTask } from '@/session/sessionLifecycle';
import { useSessionStore } from '@/session/sessionStore';
import { useAppFonts } from '@/theme/useAppFonts';
import { startWidgets } from '@/widgets/startWidgets';

const routes = require.context('./app', true, /\.tsx?$/);

const SESSION_TASKS: SessionTask[] = [
  startPhone,
  startNotifications,
  startFollowUpReminders,
  startCustomerReconciliation,
  startInboxGuard,
  startWidgets,
];

/** Runs on the first mount rather than at import: Android also loads this bundle, headless, to redraw widgets. */
const bootstrapApp = once(async () => {
  await loadDevicePreferences().catch(reportUnexpectedError);
  await restoreSession(SESSION_TASKS).catch((error: unknown) => {
    reportUnexpectedError(error);
    useSessionStore.setState({ phase: 'unlinked' });
  });
});

export function Root() {
  const areFontsReady = useAppFonts();
  const isSessionKnown = useSessionStore(({ phase }) => phase !== 'restoring');
  const isReady = areFontsReady && isSessionKnown;

  useEffect(() => void bootstrapApp(), []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  // The router mounts only once the session is known, or it would redirect a deep link to Link.
  return isReady ? <ExpoRoot context={routes} /> : null;
}
