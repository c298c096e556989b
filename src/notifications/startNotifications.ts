import i18next from 'i18next';
import { translate } from '@/i18n/i18n';
import { getNow } from '@/lib/clock';
import { combineCleanups } from '@/lib/combineCleanups';
import { watchForeground } from '@/lib/watchForeground';
import type { Unsubscribe } from '@/services/backend';
import { reportUnexpectedError } from '@/services/errorReporting';
import { getServices } from '@/services/services';
import { getSession } from '@/session/sessionStore';
import { watchReconnect } from '@/sync/connectivity';
import { clearVisibleAlerts, handlePushMessage } from './alertDelivery';
import { handleAlertTap } from './alertStore';
import { startLocalReminders } from './localReminders';
import { refreshNotificationPermission } from './permission';

function startReceiving(): Unsubscribe {
  const { push } = getServices();
  const registeredAt = getNow();
  let hasFailed = false;

  function register(): Unsubscribe {
    hasFailed = false;
    return push.register(getSession().access, (error) => {
      hasFailed = true;
      reportUnexpectedError(error);
    });
  }

  const stopMessages = push.onMessage((message) => handlePushMessage(message, registeredAt));
  let unregister = register();
  const stopRetrying = watchReconnect(() => {
    if (hasFailed) unregister = register();
  });
  return () => {
    stopRetrying();
    unregister();
    stopMessages();
  };
}

function startChannelNaming(): Unsubscribe {
  function configureChannels(): void {
    const names = translate('notifications.types', { returnObjects: true });
    getServices().push.tray.configureChannels(names).catch(reportUnexpectedError);
  }
  configureChannels();
  i18next.on('languageChanged', configureChannels);
  return () => i18next.off('languageChanged', configureChannels);
}

/** The user may have changed the permission in the system's settings, and alerts may have arrived for the open screen. */
function startForegroundRefresh(): Unsubscribe {
  refreshNotificationPermission().catch(reportUnexpectedError);
  return watchForeground(() => {
    refreshNotificationPermission().catch(reportUnexpectedError);
    clearVisibleAlerts();
  });
}

export function startNotifications(): Unsubscribe {
  const { push } = getServices();
  return combineCleanups(
    startChannelNaming(),
    startLocalReminders(),
    startForegroundRefresh(),
    startReceiving(),
    push.onTap(handleAlertTap),
    () => push.tray.removeAllAlerts().catch(reportUnexpectedError),
  );
}
