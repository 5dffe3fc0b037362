import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { Accent, Language } from '../../domain/text/language';
import { retryQuery } from '../promises/retryQuery';
import { waitForFirst } from '../promises/waitForFirst';
import { selectLocale } from './selectLocale';
import type { RecognizerAvailability, SpeechRecognizer } from './SpeechRecognizer';

/** Below this API level, Android can send audio to a server despite the on-device flag. */
const MIN_ANDROID_API_LEVEL = 33;
/** From API 34 the request settles when the download does, which can take minutes. */
const DOWNLOAD_TIMEOUT_MS = 30_000;

interface Locales {
  locales: string[];
  installedLocales: string[];
}

const NO_LOCALES: Locales = { locales: [], installedLocales: [] };

interface LocaleCatalog extends Pick<SpeechRecognizer, 'getAvailability' | 'downloadLanguage'> {
  isLocaleInstalled: (locale: string) => Promise<boolean>;
}

async function queryLocales(): Promise<Locales> {
  if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) return NO_LOCALES;
  const result = await retryQuery(() => ExpoSpeechRecognitionModule.getSupportedLocales({}));
  return result ?? NO_LOCALES;
}

async function downloadLanguage(
  language: Language,
  accent: Accent,
): Promise<'requested' | 'failed'> {
  if (Platform.OS !== 'android') return 'failed';
  const selection = selectLocale((await queryLocales()).locales, language, accent);
  if (!selection) return 'failed';
  const download = ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({
    locale: selection.locale,
  });
  return waitForFirst([download], DOWNLOAD_TIMEOUT_MS).then(
    () => 'requested',
    () => 'failed',
  );
}

/** Creates the catalogue of the locales that have an on-device model. */
export function createLocaleCatalog(): LocaleCatalog {
  let lastResult = NO_LOCALES;

  async function getAvailability(
    language: Language,
    accent: Accent,
  ): Promise<RecognizerAvailability> {
    lastResult = await queryLocales();
    const selection = selectLocale(lastResult.installedLocales, language, accent);
    if (selection) return { kind: 'available', ...selection };
    const isSupported = selectLocale(lastResult.locales, language, accent) !== null;
    return { kind: 'unavailable', canDownload: Platform.OS === 'android' && isSupported };
  }

  /** A recent positive answer is reused, so that the microphone opens without a query. */
  async function isLocaleInstalled(locale: string): Promise<boolean> {
    if (!lastResult.installedLocales.includes(locale)) lastResult = await queryLocales();
    return lastResult.installedLocales.includes(locale);
  }

  return { getAvailability, downloadLanguage, isLocaleInstalled };
}
