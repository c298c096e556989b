import type { AlertContent, NotificationPermission, NotificationTray } from '@/services/push';
import { renderTray } from './trayView';

const ALERTS_KEY = 'dev/tray/alerts';
const LAUNCH_TAP_KEY = 'dev/tray/launchTap';
/** Set this sessionStorage entry to `true` and reload to get the reminders and the Settings note of an iPhone. */
const SUSPENSION_KEY = 'dev/tray/isAppSuspendedInBackground';

const PERMISSION_BY_STATE = { granted: 'granted', prompt: 'undetermined', denied: 'denied' } as const;

async function getPermission(): Promise<NotificationPermission> {
  return PERMISSION_BY_STATE[(await navigator.permissions.query({ name: 'notifications' })).state];
}

function readAlerts(): AlertContent[] {
  return JSON.parse(sessionStorage.getItem(ALERTS_KEY) ?? '[]');
}

/** A tray drawn over the page. A hidden tab is a backgrounded app, and the alerts outlive a reload. */
export function createBrowserTray(): NotificationTray {
  const tapListeners = new Set<(subjectPath: string) => void>();
  let scheduleTimers: ReturnType<typeof setTimeout>[] = [];

  function saveAlerts(alerts: AlertContent[]): void {
    if (alerts.length > 0) sessionStorage.setItem(ALERTS_KEY, JSON.stringify(alerts));
    else sessionStorage.removeItem(ALERTS_KEY);
    renderTray(alerts, {
      onTap(subjectPath) {
        removeAlert(subjectPath);
        tapListeners.forEach((listener) => listener(subjectPath));
      },
      onColdStart(subjectPath) {
        removeAlert(subjectPath);
        sessionStorage.setItem(LAUNCH_TAP_KEY, subjectPath);
        location.assign('/');
      },
      onSwipeAway: () => saveAlerts([]),
    });
  }

  function addAlert(alert: AlertContent): void {
    saveAlerts([alert, ...readAlerts().filter(({ subjectPath }) => subjectPath !== alert.subjectPath)]);
  }

  function removeAlert(subjectPath: string): void {
    saveAlerts(readAlerts().filter((alert) => alert.subjectPath !== subjectPath));
  }

  saveAlerts(readAlerts());

  return {
    isAppSuspendedInBackground: sessionStorage.getItem(SUSPENSION_KEY) === 'true',
    getPermission,
    requestPermission: () => Notification.requestPermission().then(getPermission),
    // A browser has no channels.
    configureChannels: async () => undefined,
    async presentAlert(alert) {
      if (document.visibilityState === 'hidden') addAlert(alert);
    },
    dismissAlert: async (subjectPath) => removeAlert(subjectPath),
    async replaceScheduledAlerts(alerts) {
      scheduleTimers.forEach(clearTimeout);
      // setTimeout fires at once when its delay overflows 32 bits.
      scheduleTimers = alerts
        .filter(({ delayMs }) => delayMs < 2 ** 31)
        .map((alert) => setTimeout(() => addAlert(alert), alert.delayMs));
    },
    async removeAllAlerts() {
      scheduleTimers.forEach(clearTimeout);
      saveAlerts([]);
    },
    onTap(listener) {
      tapListeners.add(listener);
      const launchSubjectPath = sessionStorage.getItem(LAUNCH_TAP_KEY);
      sessionStorage.removeItem(LAUNCH_TAP_KEY);
      if (launchSubjectPath) listener(launchSubjectPath);
      return () => tapListeners.delete(listener);
    },
  };
}
