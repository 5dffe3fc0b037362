import type { AssetReader, LanguageDictionary } from '../LanguageDictionary';
import type { DictionaryEntry, WordLookup } from '../types';
import { applyToneSandhi } from './applyToneSandhi';
import {
  CHINESE_ENTRIES,
  CHINESE_LEXICON_ASSET,
  type ChineseLexiconAsset,
  type StoredChineseEntry,
} from './chineseAssets';
import { convertPinyinToIpa } from './convertPinyinToIpa';
import { createChinesePronunciations } from './createChinesePronunciations';
import { formatPinyin } from './formatPinyin';

function formatReading(syllables: readonly string[]): string {
  return syllables.map(formatPinyin).join(' ');
}

function createEntry(key: string, storedEntry: StoredChineseEntry): DictionaryEntry {
  const [spacedSyllables, partOfSpeech, definitions, headword = key] = storedEntry;
  const reading = formatReading(spacedSyllables.split(' '));
  return { headword, reading, partOfSpeech, definitions };
}

async function lookUpWord(word: string, assets: AssetReader, key = word): Promise<WordLookup> {
  const record = await assets.readRecord(CHINESE_ENTRIES, key);
  if (typeof record === 'string') return lookUpWord(word, assets, record);
  if (!record?.[0]) return { ipa: null, reading: null, entries: [] };

  const syllables = record[0][0]
    .split(' ')
    .map((syllable, index, all) => applyToneSandhi(word, index, syllable, all[index + 1]));
  return {
    ipa: convertPinyinToIpa(syllables),
    reading: formatReading(syllables),
    entries: record.map((storedEntry) => createEntry(key, storedEntry)),
  };
}

export const chineseDictionary: LanguageDictionary = {
  lookUpWord: (word, assets) => lookUpWord(word, assets),
  loadPronunciations: async (assets) =>
    createChinesePronunciations(await assets.readJson<ChineseLexiconAsset>(CHINESE_LEXICON_ASSET)),
};
