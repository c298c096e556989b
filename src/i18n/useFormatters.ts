import { memoize } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { languageSchema } from '@/domain/fields';
import { selectOffsetMinutes, useClockStore } from '@/lib/clock';
import { createFormatters, type Formatters } from './formatters';

export const getFormatters = memoize(createFormatters);

export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  // `Today` and the other relative dates follow the calibrated clock.
  useClockStore(selectOffsetMinutes);
  return getFormatters(languageSchema.parse(i18n.language));
}
