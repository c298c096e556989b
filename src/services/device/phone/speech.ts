import { speak, stop } from 'expo-speech';
import type { Language } from '@/domain/fields';
import type { Speech } from '@/services/phone';

const VOICE_LOCALES: Record<Language, string> = { tr: 'tr-TR', en: 'en-GB', fr: 'fr-FR' };

export const speech: Speech = {
  speak: (text, language) => speak(text, { language: VOICE_LOCALES[language] }),
  stop,
};
