import { useTranslation } from 'react-i18next';
import type { NotificationType } from '@/domain/directory/user';
import { getServices } from '@/services/services';
import { useOwnUser } from '@/session/sessionStore';
import { saveUserSettings } from '@/session/userSettings';
import { SPACE } from '@/theme/metrics';
import { CardList } from '../Card';
import { Column } from '../Flex';
import { NOTIFICATION_ICONS } from '../notifications/notificationIcons';
import { NotificationPermissionBanner } from '../notifications/NotificationPermissionBanner';
import { SwitchRow } from '../SwitchRow';
import { Text } from '../Text';

const NOTIFICATION_TYPES: NotificationType[] = ['calls', 'chats', 'leads', 'team'];

export function NotificationSettings() {
  const { t } = useTranslation();
  const { notificationSettings, availability } = useOwnUser();
  return (
    <Column gap={SPACE.sm}>
      <NotificationPermissionBanner />
      <CardList>
        {NOTIFICATION_TYPES.map((type) => (
          <SwitchRow
            key={type}
            icon={NOTIFICATION_ICONS[type]}
            title={t(`notifications.types.${type}`)}
            isOn={notificationSettings[type]}
            onToggle={(isOn) => saveUserSettings({ notificationSettings: { ...notificationSettings, [type]: isOn } })}
          />
        ))}
      </CardList>
      {!notificationSettings.calls && (
        <Text variant="label" color="warning">
          {t('settings.notifications.callsOff')}
        </Text>
      )}
      {availability === 'off_shift' && (
        <Text variant="label" color="warning">
          {t('settings.notifications.offShift')}
        </Text>
      )}
      {getServices().push.tray.isAppSuspendedInBackground && (
        <Text variant="label" weight="regular">
          {t('settings.notifications.suspended')}
        </Text>
      )}
    </Column>
  );
}
