import type { AssetReader, LanguageDictionary, LookupOptions } from '../LanguageDictionary';
import { moveToFront } from '../moveToFront';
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
import { formatPinyin, parsePinyin } from './pinyin';

function formatReading(syllables: readonly string[]): string {
  return syllables.map(formatPinyin).join(' ');
}

function createEntry(key: string, storedEntry: StoredChineseEntry): DictionaryEntry {
  const [spacedSyllables, partOfSpeech, definitions, headword = key] = storedEntry;
  const reading = formatReading(spacedSyllables.split(' '));
  return { headword, reading, partOfSpeech, definitions };
}

function getPrintedSyllables(word: string, [spacedSyllables]: StoredChineseEntry): string[] {
  return spacedSyllables
    .split(' ')
    .map((syllable, index, all) => applyToneSandhi(word, index, syllable, all[index + 1]));
}

/** Follows a Traditional spelling to the Simplified key that holds its entries. */
async function readStoredEntries(
  key: string,
  assets: AssetReader,
): Promise<{ key: string; storedEntries: StoredChineseEntry[] }> {
  const record = (await assets.readRecord(CHINESE_ENTRIES, key)) ?? [];
  return typeof record === 'string'
    ? readStoredEntries(record, assets)
    : { key, storedEntries: record };
}

async function lookUpWord(
  word: string,
  assets: AssetReader,
  { annotations }: LookupOptions,
): Promise<WordLookup> {
  const { key, storedEntries } = await readStoredEntries(word, assets);
  const [likeliestEntry] = storedEntries;
  const syllables =
    annotations.length === 0 && likeliestEntry
      ? getPrintedSyllables(word, likeliestEntry)
      : annotations.map(({ text }) => parsePinyin(text));
  if (syllables.length === 0) return { ipa: null, reading: null, entries: [] };

  const hasReading = (entry: StoredChineseEntry): boolean =>
    getPrintedSyllables(word, entry).join() === syllables.join();
  return {
    ipa: convertPinyinToIpa(syllables),
    reading: formatReading(syllables),
    entries: moveToFront(storedEntries, hasReading).map((entry) => createEntry(key, entry)),
  };
}

export const chineseDictionary: LanguageDictionary = {
  lookUpWord,
  loadPronunciations: async (assets) =>
    createChinesePronunciations(await assets.readJson<ChineseLexiconAsset>(CHINESE_LEXICON_ASSET)),
};
