import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { availabilitySchema, type Availability } from '@/domain/directory/user';
import { triggerHaptic } from '@/lib/haptics';
import { changeAvailability } from '@/notifications/availability';
import { useOwnUser } from '@/session/sessionStore';
import { useIsOffline } from '@/sync/connectivity';
import { GUTTER, MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/theme/metrics';
import { PRESENCE_COLORS } from '@/theme/presenceColors';
import { CardRow, Divider, FloatingCard } from '../Card';
import { Column, Row } from '../Flex';
import { Icon } from '../Icon';
import { StatusDot } from '../Indicators';
import { Text } from '../Text';
import { ExtensionStatusTag } from './ExtensionStatusTag';

/** The distances from the window's top and right edges to the pill's bottom right corner. */
export interface MenuAnchor {
  top: number;
  right: number;
}

export function AvailabilityMenu({ anchor, onClose }: { anchor: MenuAnchor; onClose(): void }) {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const user = useOwnUser();
  const isOffline = useIsOffline();

  function selectAvailability(availability: Availability): void {
    triggerHaptic('selection');
    onClose();
    void changeAvailability(availability);
  }

  // The menu extends under the search button, so that it lines up with the screen's gutter.
  const position = {
    top: anchor.top,
    right: Math.max(anchor.right - MIN_TOUCH_SIZE, GUTTER),
    maxHeight: windowHeight - anchor.top - GUTTER,
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={t('notifications.availability.menu')}
      onRequestClose={onClose}
    >
      <Pressable
        role="button"
        aria-label={t('common.actions.dismiss')}
        style={StyleSheet.absoluteFill}
        onPress={onClose}
      />
      <FloatingCard onAccessibilityEscape={onClose} style={[styles.menu, position]}>
        <ScrollView bounces={false} style={styles.content}>
          <View role="radiogroup" aria-label={t('notifications.availability.menu')}>
            {availabilitySchema.options.map((availability) => (
              <Fragment key={availability}>
                <CardRow
                  role="radio"
                  aria-checked={availability === user.availability}
                  title={t(`common.presence.${availability}`)}
                  leading={<StatusDot color={PRESENCE_COLORS[availability]} />}
                  trailing={availability === user.availability && <Icon name="checkmark" size={18} color="accent" />}
                  disabled={isOffline}
                  onPress={() => selectAvailability(availability)}
                />
                <Divider />
              </Fragment>
            ))}
          </View>
          <Column gap={SPACE.sm} style={styles.footer}>
            <Row gap={SPACE.sm}>
              <Text variant="label" fill>
                {t('notifications.availability.extension', { number: user.extensionNumber ?? '' })}
              </Text>
              <ExtensionStatusTag />
            </Row>
            {isOffline && (
              <Text variant="label" weight="regular">
                {t('notifications.availability.offlineNote')}
              </Text>
            )}
          </Column>
        </ScrollView>
      </FloatingCard>
    </Modal>
  );
}

const styles = StyleSheet.create({
  menu: { position: 'absolute', width: 216 },
  content: { borderRadius: RADIUS.lg },
  footer: { paddingHorizontal: 14, paddingVertical: 10 },
});
