import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useFormatters } from '@/i18n/useFormatters';
import { getNow } from '@/lib/clock';
import { useIsOffline } from '@/sync/connectivity';
import { getMirrorSavedAt } from '@/sync/mirror';
import { Banner } from '../Banner';

export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const { formatTime, formatDate, toMoment } = useFormatters();
  if (!useIsOffline()) return null;

  function describeSavedAt(savedAt: number | null): string {
    if (savedAt === null) return '';
    return toMoment(savedAt).isSame(getNow(), 'day')
      ? t('common.offline.savedAt', { time: formatTime(savedAt) })
      : t('common.offline.savedOn', { date: formatDate(savedAt) });
  }

  const message = `${describeSavedAt(getMirrorSavedAt())} ${t('common.offline.queueNote')}`.trim();
  return <Banner icon="cloud-offline-outline" title={t('common.offline.title')} message={message} style={style} />;
}
