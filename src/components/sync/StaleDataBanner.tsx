import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOffline } from '@/sync/connectivity';
import type { LoadState } from '@/sync/liveData';
import { Banner } from '../Banner';

interface StaleDataBannerProps {
  state: LoadState;
  /** Names the source that does not answer. */
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** Says that the data on screen is the last that loaded. Offline, the offline banner already does. */
export function StaleDataBanner({ state, message, style }: StaleDataBannerProps) {
  const { t } = useTranslation();
  if (useIsOffline() || state.status !== 'ready' || !state.errorCode) return null;
  return (
    <Banner
      icon="alert-circle-outline"
      title={t('common.states.staleTitle')}
      message={message ?? t('common.states.staleMessage')}
      style={style}
    />
  );
}
