import { getLocale, type Accent, type Language } from '../../domain/text/language';

export interface LocaleSelection {
  /** The tag as the platform spells it. */
  locale: string;
  isFallbackAccent: boolean;
}

const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

function getSubtags(locale: string): string[] {
  return locale.toLowerCase().split(/[-_]/);
}

/** Android calls Mandarin `cmn`. Traditional characters would not match a Simplified passage. */
function isLocaleOfLanguage(locale: string, language: Language): boolean {
  const [code, scriptOrRegion = ''] = getSubtags(locale);
  if (language !== 'zh') return code === language;
  return (code === 'zh' || code === 'cmn') && !TRADITIONAL_CHINESE_SUBTAGS.includes(scriptOrRegion);
}

function findSameRegion(locales: readonly string[], preferredLocale: string): string | undefined {
  const [, region = ''] = getSubtags(preferredLocale);
  return locales.find((locale) => getSubtags(locale).slice(1).includes(region));
}

/** Selects the preferred region from `locales`, else another of the same language and script. */
export function selectLocale(
  locales: readonly string[],
  language: Language,
  accent: Accent,
): LocaleSelection | null {
  const candidates = locales.filter((locale) => isLocaleOfLanguage(locale, language));
  const preferred = findSameRegion(candidates, getLocale(language, accent));
  if (preferred) return { locale: preferred, isFallbackAccent: false };

  const otherAccent = accent === 'uk' ? 'us' : 'uk';
  const fallback = findSameRegion(candidates, getLocale(language, otherAccent)) ?? candidates[0];
  return fallback ? { locale: fallback, isFallbackAccent: language === 'en' } : null;
}
