import type { Language } from '../../app/domain/text/language';
import type { AssetContents } from './writeAssets';

/** The imports are dynamic, so that each process loads only its own language's sources. */
export const ASSET_BUILDERS: Partial<Record<Language, () => Promise<AssetContents>>> = {
  // One line per language:
  // `zh: async () => (await import('./chinese/buildChineseAssets')).buildChineseAssets(),`
  zh: async () => (await import('./chinese/buildChineseAssets')).buildChineseAssets(),
  ja: async () => (await import('./japanese/buildJapaneseAssets')).buildJapaneseAssets(),
};
