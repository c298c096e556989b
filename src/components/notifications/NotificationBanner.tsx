import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { handleAlertTap, hideBanner } from '@/notifications/alertStore';
import type { AlertContent } from '@/services/push';
import { SPACE } from '@/theme/metrics';
import { FADE_IN } from '@/theme/motion';
import { FloatingCard } from '../Card';
import { IconButton } from '../IconButton';
import { IconTile } from '../Indicators';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { NOTIFICATION_ICONS } from './notificationIcons';

const BANNER_DURATION_MS = 5_000;
/** Under the top bar, so that a run of alerts never covers Back, the status menu or search. */
const TOP_OFFSET = 52;

export function NotificationBanner({ alert }: { alert: AlertContent }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(alert.title);
    const timer = setTimeout(hideBanner, BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [alert]);

  return (
    <Animated.View entering={FADE_IN} style={[styles.host, { top: insets.top + TOP_OFFSET }]}>
      <FloatingCard style={styles.card}>
        <Touchable
          role="link"
          label={t('notifications.banner.label', { title: alert.title, body: alert.body })}
          style={styles.content}
          onPress={() => handleAlertTap(alert.subjectPath)}
        >
          <IconTile icon={NOTIFICATION_ICONS[alert.type]} isRound />
          <Text color="textSupporting" fill numberOfLines={3}>
            <Text weight="semibold">{alert.title}</Text>
            {`\n${alert.body}`}
          </Text>
        </Touchable>
        <IconButton
          icon="close"
          variant="plain"
          color="textSupporting"
          label={t('notifications.banner.hide')}
          onPress={hideBanner}
        />
      </FloatingCard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', alignSelf: 'center', width: '100%', maxWidth: 480, paddingHorizontal: SPACE.md },
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SPACE.md,
    paddingVertical: 10,
  },
});
