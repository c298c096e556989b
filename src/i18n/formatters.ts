import { getFixedT } from 'i18next';
import moment from 'moment';
import 'moment/locale/en-gb.js';
import 'moment/locale/fr.js';
import 'moment/locale/tr.js';
import type { Language } from '@/domain/fields';
import { getNow } from '@/lib/clock';
import './i18n';

/** British English, like Turkish and French, puts the day first and starts the week on Monday. */
const MOMENT_LOCALES: Record<Language, string> = { en: 'en-gb', tr: 'tr', fr: 'fr' };

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

function splitDuration(durationMs: number) {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

/** Formats a running timer: `02:47`, or `1:02:47` from an hour. */
export function formatTimer(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  return `${hours > 0 ? `${hours}:` : ''}${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
}

export function createFormatters(language: Language) {
  const t = getFixedT(language);
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  const toMoment = (epochMs: number) => moment(epochMs).locale(MOMENT_LOCALES[language]);
  const isInCurrent = (unit: 'day' | 'year', epochMs: number) => moment(epochMs).isSame(getNow(), unit);

  /** `14:26` */
  const formatTime = (epochMs: number) => toMoment(epochMs).format('HH:mm');
  /** `5 Jan`, with the year when it is not the current one. */
  const formatDate = (epochMs: number) =>
    toMoment(epochMs).format(isInCurrent('year', epochMs) ? 'D MMM' : 'D MMM YYYY');
  /** `Tue 5 Jan` */
  const formatDay = (epochMs: number) =>
    t('common.time.weekdayAndDate', { weekday: toMoment(epochMs).format('ddd'), date: formatDate(epochMs) });

  /** `Today`, `Yesterday`, `Tomorrow` or `Tue 5 Jan` */
  function formatRelativeDay(epochMs: number): string {
    const dayOffset = moment(epochMs).startOf('day').diff(moment(getNow()).startOf('day'), 'days');
    if (dayOffset === 0) return t('common.time.today');
    if (dayOffset === -1) return t('common.time.yesterday');
    return dayOffset === 1 ? t('common.time.tomorrow') : formatDay(epochMs);
  }

  /** `20s`, `4m 12s` or `1h 05m` */
  function formatDuration(durationMs: number): string {
    const { hours, minutes, seconds } = splitDuration(durationMs);
    if (hours > 0) return t('common.time.hoursAndMinutes', { hours, minutes: padTwoDigits(minutes) });
    if (minutes > 0) return t('common.time.minutesAndSeconds', { minutes, seconds: padTwoDigits(seconds) });
    return t('common.time.seconds', { seconds });
  }

  /** `₺213,600` or `€1,250.50`. An amount has at most 14 significant digits, which a double holds exactly enough. */
  function formatMoney(amount: string, currency: string): string {
    const fractionDigits = Number.isInteger(Number(amount)) ? 0 : 2;
    const text = new Intl.NumberFormat(language, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    }).format(Number(amount));
    // Outside Turkish, only `currencyDisplay: 'narrowSymbol'` gives ₺, and Hermes ignores that option.
    return text.replace(/TRY\s?/, '₺');
  }

  function formatFileSize(byteCount: number): string {
    return byteCount < 1024 ** 2
      ? t('common.size.kilobytes', { size: numberFormat.format(Math.ceil(byteCount / 1024)) })
      : t('common.size.megabytes', { size: numberFormat.format(byteCount / 1024 ** 2) });
  }

  return {
    language,
    toMoment,
    formatTime,
    formatDate,
    formatDay,
    formatRelativeDay,
    formatDuration,
    formatMoney,
    formatFileSize,
    /** The time for today and the date for other days, as list rows show it. */
    formatRowTime: (epochMs: number) => (isInCurrent('day', epochMs) ? formatTime(epochMs) : formatDate(epochMs)),
    formatNumber: (value: number) => numberFormat.format(value),
    toUpperCase: (text: string) => text.toLocaleUpperCase(language),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
