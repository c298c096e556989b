import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { showErrorToast } from '@/lib/toast';
import { requestNotificationPermission, usePermissionStore } from '@/notifications/permission';
import { getServices } from '@/services/services';
import { Banner } from '../Banner';

/** Explains the permission before the system asks for it, and warns while it is denied. */
export function NotificationPermissionBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const { permission } = usePermissionStore();
  const { push, openSystemSettings } = getServices();

  if (permission === 'undetermined') {
    return (
      <Banner
        icon="notifications-outline"
        color="accentText"
        title={t('notifications.permission.requestTitle')}
        message={t(
          push.tray.isAppSuspendedInBackground
            ? 'notifications.permission.requestForReminders'
            : 'notifications.permission.requestForCalls',
        )}
        action={{
          label: t('notifications.permission.allow'),
          onPress: () => requestNotificationPermission().catch(showErrorToast),
        }}
        style={style}
      />
    );
  }
  if (permission !== 'denied') return null;
  return (
    <Banner
      icon="notifications-off-outline"
      title={t('notifications.permission.deniedTitle')}
      message={t('notifications.permission.deniedMessage')}
      action={{ label: t('common.actions.openSettings'), onPress: () => openSystemSettings().catch(showErrorToast) }}
      style={style}
    />
  );
}
