import type { Language } from '../../app/domain/text/language';
import type { AssetContents } from './writeAssets';

/** The imports are dynamic, so that each process loads only its own language's sources. */
export const ASSET_BUILDERS: Record<Language, () => Promise<AssetContents>> = {
  en: async () => (await import('./english/buildEnglishAssets')).buildEnglishAssets(),
  zh: async () => (await import('./chinese/buildChineseAssets')).buildChineseAssets(),
  ja: async () => (await import('./japanese/buildJapaneseAssets')).buildJapaneseAssets(),
  ko: async () => (await import('./korean/buildKoreanAssets')).buildKoreanAssets(),
  es: async () => (await import('./spanish/buildSpanishAssets')).buildSpanishAssets(),
  fr: async () => (await import('./french/buildFrenchAssets')).buildFrenchAssets(),
};
