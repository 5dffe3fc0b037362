import { z } from 'zod';

import { ACCENTS, LANGUAGES, type Accent, type Language } from '../text/language';

export const MINIMUM_SPEECH_RATE = 0.5;
export const MAXIMUM_SPEECH_RATE = 1.5;
export const TEXT_SIZES = ['small', 'medium', 'large', 'huge'] as const;
export type TextSize = (typeof TEXT_SIZES)[number];

export interface Settings {
  practiceLanguage: Language;
  accent: Accent;
  speechRate: number;
  hasHaptics: boolean;
  textSize: TextSize;
  hasWideSpacing: boolean;
  hasSentenceFocus: boolean;
  /** Pinyin or furigana above the text. */
  hasRuby: boolean;
}

export interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
}

/** Returns the settings in `stored`, with a default for each missing or invalid field. */
export function parseSettings(stored: unknown, locale: DeviceLocale): Settings {
  const deviceLanguage = LANGUAGES.find((language) => language === locale.languageCode);
  const schema = z.object({
    practiceLanguage: z.enum(LANGUAGES).catch(deviceLanguage ?? 'en'),
    accent: z.enum(ACCENTS).catch(locale.regionCode === 'US' ? 'us' : 'uk'),
    speechRate: z.number().min(MINIMUM_SPEECH_RATE).max(MAXIMUM_SPEECH_RATE).catch(1),
    hasHaptics: z.boolean().catch(true),
    textSize: z.enum(TEXT_SIZES).catch('medium'),
    hasWideSpacing: z.boolean().catch(false),
    hasSentenceFocus: z.boolean().catch(false),
    hasRuby: z.boolean().catch(true),
  });
  return schema.safeParse(stored).data ?? schema.parse({});
}
