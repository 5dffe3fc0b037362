import { pinyin as findPinyin } from 'pinyin-pro';

import type { PartOfSpeech } from '../../../app/domain/dictionary/types';
import { groupValues } from '../../../app/domain/utils/groupValues';
import { readGlossary } from '../readGlossary';
import { inferPartOfSpeech } from './inferPartOfSpeech';
import { normalizePinyin, type CedictEntry } from './readCedict';
import { readJiebaWords, type JiebaWord } from './readJiebaWords';

export interface ChineseWord {
  /** In Simplified characters. */
  headword: string;
  pinyin: string;
  partOfSpeech: PartOfSpeech;
  definitions: readonly string[];
  frequency: number;
  tier: 'glossary' | 'everyday' | 'minor';
  /** Orders the words of one spelling, the lowest first. */
  rank: number;
}

const UNLISTED_FREQUENCY = 2;
const MIN_GLOSSARY_FREQUENCY = 300;
const MIN_NAME_FREQUENCY = 40;
const MIN_LONG_WORD_FREQUENCY = 4;
const TIER_RANKS = { everyday: 100_000, minor: 200_000 };
const QUANTITY_PATTERN = /^[二两三四五六七八九十][条张只个本块件位把头]$/;
/** Characters that Hong Kong and older books print in place of CC-CEDICT's Traditional ones. */
const REGIONAL_VARIANTS = ['裡裏', '為爲', '著着', '臺台', '麼麽', '線綫', '眾衆', '吃喫', '床牀'];

function listSpellings({ simplified, traditional }: CedictEntry): Set<string> {
  const variants = REGIONAL_VARIANTS.filter((pair) => traditional.includes(pair.charAt(0)))
    // 著 is also a Simplified character, read zhù, which has no variant.
    .filter((pair) => !simplified.includes('著') || pair !== '著着')
    .map((pair) => traditional.replaceAll(pair.charAt(0), pair.charAt(1)));
  return new Set([simplified, traditional, ...variants]);
}

function readGlossaryWords(jiebaWords: Map<string, JiebaWord>): Map<string, ChineseWord[]> {
  const words = readGlossary('zh').map((entry, rank): ChineseWord => {
    const { headword, reading, partOfSpeech, definitions } = entry;
    const pinyin = normalizePinyin(headword, reading ?? '');
    if (pinyin.split(' ').length !== headword.length) {
      throw new Error(`Glossary headword ${headword} needs one syllable per character: ${pinyin}`);
    }
    const frequency = Math.max(jiebaWords.get(headword)?.frequency ?? 0, MIN_GLOSSARY_FREQUENCY);
    return { headword, pinyin, partOfSpeech, definitions, frequency, rank, tier: 'glossary' };
  });
  return groupValues(words.map((word) => [word.headword, word]));
}

/** Dictionaries differ on the neutral tones of a compound, so they are ignored in the comparison. */
function isSameReading(word: ChineseWord, entry: CedictEntry): boolean {
  if (word.pinyin === entry.pinyin) return true;
  const syllables = entry.pinyin.split(' ');
  const isSameSyllable = (first: string, second = ''): boolean =>
    first === second || (first.slice(0, -1) === second.slice(0, -1) && /5/.test(first + second));
  return (
    syllables.length > 1 &&
    word.pinyin.split(' ').every((syllable, index) => isSameSyllable(syllable, syllables[index]))
  );
}

function isRareWord({ simplified, isName }: CedictEntry, jiebaWord?: JiebaWord): boolean {
  const frequency = jiebaWord?.frequency ?? 0;
  if (simplified.length === 1) return false;
  // jieba counts 四条 as a number with its counter, but CC-CEDICT has only the poker hand.
  if (jiebaWord?.tag === 'm' && QUANTITY_PATTERN.test(simplified)) return true;
  if (isName && simplified.length > 2) return frequency < MIN_NAME_FREQUENCY;
  return frequency < (simplified.length > 3 ? MIN_LONG_WORD_FREQUENCY : 1);
}

function convertEntry(entry: CedictEntry, jiebaWord: JiebaWord | undefined): ChineseWord {
  const { simplified: headword, pinyin, definitions, everydaySenseCount, isName } = entry;
  const tier = everydaySenseCount > 0 ? 'everyday' : 'minor';
  const isUsualReading =
    headword.length === 1 &&
    pinyin === findPinyin(headword, { toneType: 'num', v: true }).replace('0', '5');
  return {
    headword,
    pinyin,
    definitions,
    partOfSpeech: inferPartOfSpeech(entry, jiebaWord?.tag),
    frequency: jiebaWord?.frequency ?? UNLISTED_FREQUENCY,
    tier,
    rank: TIER_RANKS[tier] - everydaySenseCount - (isUsualReading ? 100 : 0) + (isName ? 50 : 0),
  };
}

/** Returns the words of each Simplified or Traditional spelling, the likeliest first. */
export function collectChineseWords(cedict: readonly CedictEntry[]): Map<string, ChineseWord[]> {
  const jiebaWords = readJiebaWords();
  const glossaryWords = readGlossaryWords(jiebaWords);
  const wordsBySpelling = new Map(glossaryWords);

  for (const entry of cedict) {
    const { simplified, definitions } = entry;
    const jiebaWord = jiebaWords.get(simplified);
    const overrides = glossaryWords.get(simplified)?.filter((word) => isSameReading(word, entry));

    // A character without a suitable definition is kept for its pinyin.
    const isUndefined = definitions.length === 0 && simplified.length > 1;
    if (!overrides?.length && (isUndefined || isRareWord(entry, jiebaWord))) continue;

    const words = overrides?.length ? overrides : [convertEntry(entry, jiebaWord)];
    for (const spelling of listSpellings(entry)) {
      const distinctWords = new Set([...(wordsBySpelling.get(spelling) ?? []), ...words]);
      wordsBySpelling.set(spelling, [...distinctWords]);
    }
  }
  for (const words of wordsBySpelling.values()) {
    words.sort((first, second) => first.rank - second.rank);
  }
  return wordsBySpelling;
}
