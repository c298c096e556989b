import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { AlertContent, NotificationPermission, NotificationTray, ScheduledAlert } from '@/services/push';
import { createOperationQueue } from '../operationQueue';

/** An alert's identifier is its subject path. iOS replaces a pending request of the same identifier, hence the prefix. */
const SCHEDULED_PREFIX = 'scheduled:';

function toPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted';
  // Android 13 reports `denied` before it has ever asked, and `granted: true` for an app that is muted in its settings.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function toContent({ title, body }: AlertContent): Notifications.NotificationContentInput {
  return { title, body, sound: true };
}

function scheduleAlert(alert: ScheduledAlert): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    identifier: SCHEDULED_PREFIX + alert.subjectPath,
    content: toContent(alert),
    // An interval, unlike a date, is right even when the phone's clock is wrong.
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds: Math.ceil(alert.delayMs / 1000),
      channelId: alert.type,
    },
  });
}

function watchTaps(listener: (subjectPath: string) => void) {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const { identifier } = response.notification.request;
    listener(identifier.startsWith(SCHEDULED_PREFIX) ? identifier.slice(SCHEDULED_PREFIX.length) : identifier);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createDeviceTray(): NotificationTray {
  // The system consults this handler only in the foreground, where the app draws its own banner.
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isScheduled = request.identifier.startsWith(SCHEDULED_PREFIX);
      return {
        shouldShowBanner: isScheduled,
        shouldShowList: isScheduled,
        shouldPlaySound: true,
        shouldSetBadge: false,
      };
    },
  });

  // In order, so that an earlier operation cannot put back what a later one removed.
  const enqueueOperation = createOperationQueue();

  return {
    isAppSuspendedInBackground: Platform.OS === 'ios',
    getPermission: () => Notifications.getPermissionsAsync().then(toPermission),
    requestPermission: () => Notifications.requestPermissionsAsync().then(toPermission),
    onTap: watchTaps,

    async configureChannels(names) {
      if (Platform.OS !== 'android') return;
      await Promise.all(
        Object.entries(names).map(([channelId, name]) =>
          Notifications.setNotificationChannelAsync(channelId, {
            name,
            importance: Notifications.AndroidImportance.HIGH,
            lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
          }),
        ),
      );
    },

    presentAlert: (alert) =>
      enqueueOperation(async () => {
        await Notifications.scheduleNotificationAsync({
          identifier: alert.subjectPath,
          content: toContent(alert),
          trigger: { channelId: alert.type },
        });
      }),

    dismissAlert: (subjectPath) =>
      enqueueOperation(async () => {
        await Notifications.dismissNotificationAsync(subjectPath);
        await Notifications.dismissNotificationAsync(SCHEDULED_PREFIX + subjectPath);
      }),

    replaceScheduledAlerts: (alerts) =>
      enqueueOperation(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Promise.all(alerts.map(scheduleAlert));
      }),

    removeAllAlerts: () =>
      enqueueOperation(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
      }),
  };
}
