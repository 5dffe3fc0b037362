import {
  CHINESE_ENTRIES,
  CHINESE_LEXICON_ASSET,
  type StoredChineseEntry,
} from '../../../app/domain/dictionary/chinese/chineseAssets';
import { removeDuplicateMeanings } from '../../../app/domain/dictionary/removeDuplicates';
import { createShards } from '../createShards';
import type { AssetContents } from '../writeAssets';
import { buildChineseLexicon } from './buildChineseLexicon';
import { collectChineseWords, type ChineseWord } from './collectChineseWords';
import { collectVariantReadings } from './collectVariantReadings';
import { readCedict } from './readCedict';

const MAX_ENTRY_COUNT = 5;

/** Surnames and literary readings are shown only where there is no everyday word. */
function selectShownWords(words: readonly ChineseWord[]): ChineseWord[] {
  const definedWords = words.filter((word) => word.definitions.length > 0);
  const everydayWords = definedWords.filter((word) => word.tier !== 'minor');
  return removeDuplicateMeanings(everydayWords.length > 0 ? everydayWords : definedWords).slice(
    0,
    MAX_ENTRY_COUNT,
  );
}

function createStoredEntry(spelling: string, word: ChineseWord): StoredChineseEntry {
  const { headword, pinyin, partOfSpeech, definitions } = word;
  return headword === spelling
    ? [pinyin, partOfSpeech, definitions]
    : [pinyin, partOfSpeech, definitions, headword];
}

function createRecord(
  spelling: string,
  wordsBySpelling: ReadonlyMap<string, ChineseWord[]>,
): StoredChineseEntry[] | string {
  const words = selectShownWords(wordsBySpelling.get(spelling) ?? []);
  const headword = words[0]?.headword ?? spelling;
  const simplifiedWords = selectShownWords(wordsBySpelling.get(headword) ?? []);
  const isAlias =
    headword !== spelling &&
    words.length === simplifiedWords.length &&
    words.every((word, index) => word === simplifiedWords[index]);
  return isAlias ? headword : words.map((word) => createStoredEntry(spelling, word));
}

export function buildChineseAssets(): AssetContents {
  const cedict = readCedict();
  const wordsBySpelling = collectChineseWords(cedict);
  const records = [...wordsBySpelling.keys()]
    .map((spelling) => [spelling, createRecord(spelling, wordsBySpelling)] as const)
    .filter(([, record]) => record.length > 0);
  return {
    [CHINESE_LEXICON_ASSET]: buildChineseLexicon(
      wordsBySpelling,
      collectVariantReadings(cedict, wordsBySpelling),
    ),
    ...createShards(CHINESE_ENTRIES, new Map(records)),
  };
}
