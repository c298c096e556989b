import { memoize } from 'es-toolkit';
import { useSyncExternalStore } from 'react';
import { selectOffsetMinutes, useClockStore } from '@/lib/clock';
import { createFormatters, type Formatters } from './formatters';
import { getLanguage, watchLanguage } from './i18n';

export const getFormatters = memoize(createFormatters);

export function useFormatters(): Formatters {
  // Every row calls this hook, and `useTranslation` copies the i18next instance on each mount.
  const language = useSyncExternalStore(watchLanguage, getLanguage);
  // `Today` and the other relative dates follow the calibrated clock.
  useClockStore(selectOffsetMinutes);
  return getFormatters(language);
}
