import type { LanguageDictionary } from '../LanguageDictionary';
import { createJapanesePronunciations } from './createJapanesePronunciations';
import { JAPANESE_LEXICON_ASSET, type JapaneseLexiconAsset } from './japaneseAssets';
import { lookUpJapaneseWord } from './lookUpJapaneseWord';

export const japaneseDictionary: LanguageDictionary = {
  lookUpWord: lookUpJapaneseWord,
  loadPronunciations: async (assets) =>
    createJapanesePronunciations(
      await assets.readJson<JapaneseLexiconAsset>(JAPANESE_LEXICON_ASSET),
    ),
};
