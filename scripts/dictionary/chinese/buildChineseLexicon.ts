import {
  CHINESE_CONTEXTS,
  FIRST_SYLLABLE_CODE,
  type ChineseLexiconAsset,
} from '../../../app/domain/dictionary/chinese/chineseAssets';
import { FALLBACK_COST } from '../../../app/domain/dictionary/segmentation/lexicon';
import { packLexicon } from '../segmentation/packLexicon';
import { getChineseContext, getConnectionCost } from './chineseContexts';
import type { ChineseWord } from './collectChineseWords';

/** The size of the corpus behind jieba's frequencies. */
const CORPUS_WORD_COUNT = 60_000_000;
const SECOND_READING_PENALTY = 12;

/** A second reading competes only if the glossary has it, since only its class is reliable. */
function getWordCost(word: ChineseWord, likeliestWord: ChineseWord): number {
  if (word !== likeliestWord && word.tier !== 'glossary') return FALLBACK_COST;
  const cost = Math.round(-10 * Math.log(likeliestWord.frequency / CORPUS_WORD_COUNT));
  return word.pinyin === likeliestWord.pinyin ? cost : cost + SECOND_READING_PENALTY;
}

/** Returns the words that supply a spelling's readings, with one more for each new variant. */
function listReadingSources(
  words: readonly ChineseWord[],
  variantPinyins: readonly string[],
): ChineseWord[] {
  const sourceWords = words.filter((word, index) => index === 0 || word.tier !== 'minor');
  const variants = [...new Set(variantPinyins)]
    .filter((pinyin) => sourceWords.every((word) => word.pinyin !== pinyin))
    .flatMap((pinyin) =>
      words.slice(0, 1).map((word): ChineseWord => ({ ...word, pinyin, tier: 'minor' })),
    );
  return [...sourceWords, ...variants];
}

export function buildChineseLexicon(
  wordsBySpelling: ReadonlyMap<string, readonly ChineseWord[]>,
  variantReadings: ReadonlyMap<string, readonly string[]>,
): ChineseLexiconAsset {
  const syllableCodes = new Map<string, string>();

  function encodeSyllable(syllable: string): string {
    const nextCode = String.fromCharCode(FIRST_SYLLABLE_CODE + syllableCodes.size);
    if (!syllableCodes.has(syllable)) syllableCodes.set(syllable, nextCode);
    return syllableCodes.get(syllable) ?? nextCode;
  }

  const entries = [...wordsBySpelling].flatMap(([spelling, words]) =>
    listReadingSources(words, variantReadings.get(spelling) ?? []).map((word) => ({
      spelling,
      reading: word.pinyin.split(' ').map(encodeSyllable).join(''),
      contextId: CHINESE_CONTEXTS.indexOf(getChineseContext(word)),
      cost: getWordCost(word, words[0] ?? word),
    })),
  );
  return {
    lexicon: packLexicon(entries, CHINESE_CONTEXTS, getConnectionCost),
    syllables: [...syllableCodes.keys()],
  };
}
