import { compact } from 'es-toolkit';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, type View } from 'react-native';
import { usePhoneStore } from '@/calls/phoneStore';
import { useCallOverlay } from '@/calls/useCallOverlay';
import { useShiftStore } from '@/notifications/availability';
import { useOwnUser } from '@/session/sessionStore';
import { useIsOffline } from '@/sync/connectivity';
import { useTheme } from '@/theme/theme';
import { PRESENCE_COLORS } from '@/theme/presenceColors';
import { Icon } from '../Icon';
import { StatusDot } from '../Indicators';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { AvailabilityMenu, type MenuAnchor } from './AvailabilityMenu';
import { useExtensionStatus } from './ExtensionStatusTag';

export function AvailabilityButton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const { availability, extensionNumber } = useOwnUser();
  const { isEndingShift } = useShiftStore();
  const extensionStatus = useExtensionStatus();
  const presence = useIsOffline() ? 'offline' : availability;
  const hasRegistrationFailed = usePhoneStore(({ registration }) => ['unreachable', 'refused'].includes(registration));
  // Only the Calls tab has the banner, and "Available" would hide on the others that no call can ring.
  const hasNoLine = presence === 'available' && hasRegistrationFailed;
  const pillRef = useRef<View>(null);
  const [anchor, setAnchor] = useState<MenuAnchor | null>(null);

  // The menu is a native modal, which would cover an incoming call.
  if (useCallOverlay() && anchor) setAnchor(null);

  function openMenu(): void {
    pillRef.current?.measureInWindow((x, y, width, height) =>
      setAnchor({ top: y + height, right: windowWidth - x - width }),
    );
  }

  const status = t(hasNoLine ? 'notifications.availability.noLine' : `common.presence.${presence}`);
  const label = compact([
    t('notifications.availability.label', { status }),
    t('notifications.availability.extension', { number: extensionNumber ?? '' }),
    extensionStatus && t(`common.extensionStatus.${extensionStatus}`),
  ]).join(', ');

  return (
    <>
      <Pill
        ref={pillRef}
        label={label}
        aria-expanded={anchor !== null}
        aria-busy={isEndingShift}
        disabled={isEndingShift}
        variant={anchor ? 'selected' : 'filled'}
        onPress={openMenu}
      >
        <StatusDot color={hasNoLine ? 'warning' : PRESENCE_COLORS[presence]} />
        <Text variant="label" color={anchor ? 'accentText' : 'text'} isChrome numberOfLines={1}>
          {`${status} · `}
          <Text variant="figure" color={anchor ? 'accentText' : undefined} isChrome>
            {extensionNumber}
          </Text>
        </Text>
        {isEndingShift ? (
          <ActivityIndicator aria-hidden color={colors.text} />
        ) : (
          <Icon name={anchor ? 'chevron-up' : 'chevron-down'} size={12} />
        )}
      </Pill>
      {anchor && <AvailabilityMenu anchor={anchor} onClose={() => setAnchor(null)} />}
    </>
  );
}
