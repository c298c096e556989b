// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { languageSchema, type Language } from '@/domain/fields';
import { en } from './en';
import { fr } from './fr';
import { tr } from './tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en }, tr: { translation: tr }, fr: { translation: fr } },
  initAsync: false,
  // Text is drawn by React Native, never parsed as HTML.
  interpolation: { escapeValue: false },
});

/** Translates outside React. Components use `useTranslation`, which re-renders when the language changes. */
export const translate = i18next.t;

export function getLanguage(): Language {
  return languageSchema.parse(i18next.language);
}

export function watchLanguage(onChange: () => void): () => void {
  i18next.on('languageChanged', onChange);
  return () => i18next.off('languageChanged', onChange);
}

export function setLanguage(language: Language): void {
  if (language !== i18next.language) void i18next.changeLanguage(language);
}

/** Each language's name for itself. */
export const LANGUAGE_NAMES: Record<Language, string> = { tr: 'Türkçe', en: 'English', fr: 'Français' };
