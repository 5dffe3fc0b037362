import type { CharRange } from '../../text/types';
import {
  findCheapestPath,
  UNKNOWN_ENTRY_INDEX,
  type Morpheme,
  type UnknownWordModel,
} from '../segmentation/findCheapestPath';
import { FALLBACK_COST, findEntryIndexes, unpackLexicon } from '../segmentation/lexicon';
import { segmentText } from '../segmentation/segmentText';
import type { PronunciationTable, RubyAnnotation, WordSegment } from '../types';
import { applyToneSandhi } from './applyToneSandhi';
import { CHINESE_CONTEXTS, FIRST_SYLLABLE_CODE, type ChineseLexiconAsset } from './chineseAssets';
import { formatPinyin } from './pinyin';

const BOUNDARY_CONTEXT_ID = CHINESE_CONTEXTS.indexOf('boundary');
const NUMBER_CONTEXT_ID = CHINESE_CONTEXTS.indexOf('number');
const UNKNOWN_WORDS: UnknownWordModel = {
  contextId: CHINESE_CONTEXTS.indexOf('noun'),
  cost: FALLBACK_COST,
};
const DIGIT_PATTERN = /\p{Nd} ?$/u;

export function createChinesePronunciations(asset: ChineseLexiconAsset): PronunciationTable {
  const lexicon = unpackLexicon(asset.lexicon);
  const pinyinBySyllable = new Map(asset.syllables.map((name) => [name, formatPinyin(name)]));

  function getSyllable(entryIndex: number, charOffset: number): string | undefined {
    if (entryIndex === UNKNOWN_ENTRY_INDEX) return undefined;
    const code = lexicon.readings.charCodeAt(
      (lexicon.readingBoundaries[entryIndex] ?? 0) + charOffset,
    );
    return asset.syllables[code - FIRST_SYLLABLE_CODE];
  }

  function findWords(text: string, { charStart, charEnd }: CharRange): Morpheme[] {
    const followsDigit = DIGIT_PATTERN.test(text.slice(Math.max(0, charStart - 2), charStart));
    return findCheapestPath(lexicon, UNKNOWN_WORDS, text, {
      charStart,
      charEnd,
      precedingContextId: followsDigit ? NUMBER_CONTEXT_ID : BOUNDARY_CONTEXT_ID,
      followingContextId: BOUNDARY_CONTEXT_ID,
    });
  }

  function annotateWord(text: string, word: Morpheme, nextWord?: Morpheme): WordSegment {
    const { charStart, charEnd, entryIndex } = word;
    const annotations: RubyAnnotation[] = [];
    // Sandhi crosses a word boundary only from a one-character word: 一 天, but 统一 了.
    const nextWordSyllable =
      nextWord && charEnd - charStart === 1 ? getSyllable(nextWord.entryIndex, 0) : undefined;
    let syllable = getSyllable(entryIndex, 0);
    for (let index = charStart; index < charEnd && syllable !== undefined; index += 1) {
      const nextSyllable =
        index + 1 < charEnd ? getSyllable(entryIndex, index + 1 - charStart) : nextWordSyllable;
      const printedSyllable = applyToneSandhi(text, index, syllable, nextSyllable);
      const pinyin = pinyinBySyllable.get(printedSyllable) ?? formatPinyin(printedSyllable);
      annotations.push({ charStart: index, charEnd: index + 1, text: pinyin });
      syllable = nextSyllable;
    }
    return { charStart, charEnd, annotations };
  }

  function segmentRun(text: string, run: CharRange): WordSegment[] {
    return findWords(text, run).map((word, index, words) =>
      annotateWord(text, word, words[index + 1]),
    );
  }

  function getEntryKey(entryIndex: number, length: number): string {
    let key = '';
    for (let offset = 0; offset < length; offset += 1) key += getSyllable(entryIndex, offset) ?? '';
    return key;
  }

  function getSoundKeys(word: string): string[] {
    const entryIndexes = findEntryIndexes(lexicon, word);
    if (entryIndexes.length > 0) {
      return [...new Set(entryIndexes.map((entryIndex) => getEntryKey(entryIndex, word.length)))];
    }
    const parts = findWords(word, { charStart: 0, charEnd: word.length });
    if (parts.length === 0 || parts.some((part) => part.entryIndex === UNKNOWN_ENTRY_INDEX))
      return [];
    return [
      parts.map((part) => getEntryKey(part.entryIndex, part.charEnd - part.charStart)).join(''),
    ];
  }

  return { language: 'zh', getSoundKeys, segmentWords: (text) => segmentText(text, segmentRun) };
}
