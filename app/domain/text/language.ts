export const LANGUAGES = ['en', 'zh', 'ja', 'ko', 'es', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const ACCENTS = ['uk', 'us'] as const;
export type Accent = (typeof ACCENTS)[number];

const LOCALES = { zh: 'zh-CN', ja: 'ja-JP', ko: 'ko-KR', es: 'es-ES', fr: 'fr-FR' } as const;
const ENGLISH_LOCALES = { uk: 'en-GB', us: 'en-US' } as const;

/** Returns the BCP 47 tag of the preferred voice and recogniser. `accent` affects only English. */
export function getLocale(language: Language, accent: Accent): string {
  return language === 'en' ? ENGLISH_LOCALES[accent] : LOCALES[language];
}

/** Returns whether `language` is written without spaces, so that a token is one character. */
export function isCharacterLanguage(language: Language): language is 'zh' | 'ja' {
  return language === 'zh' || language === 'ja';
}
