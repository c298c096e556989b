import { speak, stop } from 'expo-speech';
import type { Language } from '@/domain/fields';
import type { Speech } from '@/services/phone';

const VOICE_LOCALES: Record<Language, string> = { tr: 'tr-TR', en: 'en-GB', fr: 'fr-FR' };

export const speech: Speech = {
  // An announcement starts as its call ends, just when CallKit deactivates the app's own audio session.
  speak: (text, language) => speak(text, { language: VOICE_LOCALES[language], useApplicationAudioSession: false }),
  stop,
};
