import { escape as escapeHtml } from 'es-toolkit';
import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  type AndroidAction,
  type NotificationAndroid,
} from 'react-native-notify-kit';
import { translate } from '@/i18n/i18n';
import type { SystemCall } from '@/services/phone';
import { THEMES } from '@/theme/palette';

/** Each names a notification and its channel. */
const RING_ID = 'incoming-call';
const SERVICE_ID = 'phone-service';
/** Longer than any ring. It removes the notification of a process that was killed while ringing. */
const RING_TIMEOUT_MS = 130_000;

const OPEN_APP = { id: 'default', launchActivity: 'default' };
const SHARED_OPTIONS: NotificationAndroid = {
  // The drawable that the expo-notifications plugin generates.
  smallIcon: 'notification_icon',
  color: THEMES.light.colors.accent,
  visibility: AndroidVisibility.PUBLIC,
  pressAction: OPEN_APP,
  ongoing: true,
  autoCancel: false,
  onlyAlertOnce: true,
};

/** The library parses a title as HTML. */
const describeCall = ({ id, title }: SystemCall) => ({ title: escapeHtml(title), data: { callId: id } });
const createHangUpAction = (title: string): AndroidAction => ({ title, pressAction: { id: 'hangUp' } });

export async function displayRingNotification(call: SystemCall): Promise<void> {
  // Silent, because InCallManager plays the ringtone at the ringer's volume.
  const channelId = await notifee.createChannel({
    id: RING_ID,
    name: translate('phone.incoming.title'),
    importance: AndroidImportance.HIGH,
    vibration: false,
    badge: false,
  });
  await notifee.displayNotification({
    ...describeCall(call),
    id: RING_ID,
    body: translate('phone.incoming.title'),
    android: {
      ...SHARED_OPTIONS,
      channelId,
      category: AndroidCategory.CALL,
      fullScreenAction: OPEN_APP,
      timeoutAfter: RING_TIMEOUT_MS,
      actions: [
        createHangUpAction(translate('phone.incoming.decline')),
        // Opens the app, because Android gives the microphone only to an app in the foreground.
        { title: translate('phone.incoming.answer'), pressAction: { ...OPEN_APP, id: 'answer' } },
      ],
    },
  });
}

export function cancelRingNotification(): Promise<void> {
  return notifee.cancelDisplayedNotification(RING_ID);
}

/** Starts the foreground service, or updates its text and types. `activeCall` is null outside a call. */
export async function displayServiceNotification(activeCall: SystemCall | null, hasMicrophone: boolean): Promise<void> {
  const channelId = await notifee.createChannel({
    id: SERVICE_ID,
    name: translate('phone.service.channel'),
    importance: AndroidImportance.LOW,
    vibration: false,
    badge: false,
  });
  await notifee.displayNotification({
    ...(activeCall
      ? { ...describeCall(activeCall), body: translate('phone.service.ongoingCall') }
      : { title: translate('phone.service.title'), body: translate('phone.service.message') }),
    id: SERVICE_ID,
    android: {
      ...SHARED_OPTIONS,
      channelId,
      category: activeCall ? AndroidCategory.CALL : AndroidCategory.SERVICE,
      actions: activeCall ? [createHangUpAction(translate('phone.controls.hangUp'))] : [],
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
        ...(hasMicrophone ? [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE] : []),
      ],
    },
  });
}
