import { createSpacedPronunciations } from '../createSpacedPronunciations';
import { readEntries } from '../formTables';
import type { AssetReader, LanguageDictionary } from '../LanguageDictionary';
import { type FormLookup, lookUpCompound } from '../lookUpCompound';
import { removeDuplicateEntries } from '../removeDuplicates';
import { analyzeKoreanWord } from './analyzeKoreanWord';
import { findKoreanSoundKeys, getKoreanIpa } from './koreanPhonology';
import { KOREAN_ENTRIES } from './koreanTables';

const LEADING_NUMBER_PATTERN = /^\d[\d.,]*/;

async function lookUpForm(key: string, assets: AssetReader): Promise<FormLookup> {
  // A counter is printed directly after its digits: 3시에.
  const references = await analyzeKoreanWord(key.replace(LEADING_NUMBER_PATTERN, ''), assets);
  const entryLists = await Promise.all(
    references.map((reference) => readEntries(reference, KOREAN_ENTRIES, assets)),
  );
  return { ipa: getKoreanIpa(key), entries: removeDuplicateEntries(entryLists.flat()) };
}

export const koreanDictionary: LanguageDictionary = {
  lookUpWord: (word, assets, { wordClass }) =>
    lookUpCompound(word, wordClass, (key) => lookUpForm(key, assets)),
  loadPronunciations: () => Promise.resolve(createSpacedPronunciations('ko', findKoreanSoundKeys)),
};
