import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { requestMicrophoneAccess } from '@/calls/microphoneAccess';
import { usePhoneStore } from '@/calls/phoneStore';
import { retryRegistration } from '@/calls/registration';
import { showErrorToast } from '@/lib/toast';
import { getServices } from '@/services/services';
import { useIsOffline } from '@/sync/connectivity';
import { Banner } from '../Banner';

/** Says why this phone cannot ring or call, and renders nothing when it can. */
export function PhoneStatusBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const registration = usePhoneStore((state) => state.registration);
  const microphone = usePhoneStore((state) => state.microphone);
  const isBatteryRestricted = usePhoneStore((state) => state.isBatteryRestricted);
  const isOffline = useIsOffline();

  if (registration === 'not_configured') {
    return (
      <Banner
        icon="call-outline"
        color="accentText"
        title={t('phone.registration.not_configured.title')}
        message={t('phone.registration.not_configured.message')}
        style={style}
      />
    );
  }
  if (microphone === 'undetermined' || microphone === 'denied') {
    return (
      <Banner
        icon="mic-off-outline"
        title={t(`phone.microphone.${microphone}.title`)}
        message={t(`phone.microphone.${microphone}.message`)}
        action={{
          label: t(`phone.microphone.${microphone}.action`),
          onPress: () => requestMicrophoneAccess().catch(showErrorToast),
        }}
        style={style}
      />
    );
  }
  if (isBatteryRestricted && registration === 'registered') {
    return (
      <Banner
        icon="battery-half-outline"
        title={t('phone.battery.title')}
        message={t('phone.battery.message')}
        action={{
          label: t('phone.battery.action'),
          onPress: () => getServices().phone.batteryOptimization?.openSettings().catch(showErrorToast),
        }}
        style={style}
      />
    );
  }
  // The offline banner already gives the cause.
  if (isOffline || (registration !== 'unreachable' && registration !== 'refused')) return null;
  return (
    <Banner
      icon="alert-circle-outline"
      title={t(`phone.registration.${registration}.title`)}
      message={t(`phone.registration.${registration}.message`)}
      action={{ label: t('common.actions.retry'), onPress: retryRegistration }}
      style={style}
    />
  );
}
