import type { SpeechOptions, Voice } from 'expo-speech';
import { Platform } from 'react-native';

import type { Accent, Language } from '../../domain/text/language';
import { selectLocale } from '../speech-recognizer/selectLocale';

export interface VoiceSelection {
  options: Pick<SpeechOptions, 'language' | 'voice'>;
  isFallbackAccent: boolean;
}

/** Selects an on-device voice. Only the suffix of an Android identifier says where a voice runs. */
export function selectVoice(
  voices: readonly Voice[],
  language: Language,
  accent: Accent,
): VoiceSelection | null {
  const offlineVoices = voices.filter(({ identifier }) => !identifier.endsWith('-network'));
  const locales = offlineVoices.map((voice) => voice.language);
  const selection = selectLocale(locales, language, accent);
  if (!selection) return null;

  const { locale, isFallbackAccent } = selection;
  // Without `voice`, iOS uses the voice that the user chose for the locale.
  if (Platform.OS === 'ios') return { options: { language: locale }, isFallbackAccent };

  const identifiers = offlineVoices
    .filter((voice) => voice.language === locale)
    .map(({ identifier }) => identifier)
    .sort();
  const voice = identifiers.find((identifier) => identifier.endsWith('-local')) ?? identifiers[0];
  // Android takes the whole tag as a language code, so `en-GB` would select the device language.
  return { options: { language, voice }, isFallbackAccent };
}
