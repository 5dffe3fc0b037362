import type { CharRange } from '../../text/types';
import type { Morpheme } from '../segmentation/findCheapestPath';
import { findEntryIndexes, unpackLexicon } from '../segmentation/lexicon';
import { segmentText } from '../segmentation/segmentText';
import type { PronunciationTable, WordSegment } from '../types';
import { createJapaneseSegmenter } from './createJapaneseSegmenter';
import { createWordAnnotator } from './createWordAnnotator';
import { spellInKana } from './furigana';
import type { JapaneseLexiconAsset } from './japaneseAssets';
import { createSoundKey, foldDoubledVowels, isKanaText } from './kana';

const PARTICLE_SOUNDS: Record<string, string> = { は: 'わ', へ: 'え' };

export function createJapanesePronunciations({
  lexicon: packedLexicon,
  roles,
  contextIds,
}: JapaneseLexiconAsset): PronunciationTable {
  const lexicon = unpackLexicon(packedLexicon);
  const findWords = createJapaneseSegmenter(lexicon, { roles, contextIds });
  const annotateWord = createWordAnnotator(lexicon, roles);

  function segmentRun(text: string, run: CharRange): WordSegment[] {
    return findWords(text, run).map((word) => annotateWord(text, word));
  }

  function getWordReading(text: string, word: readonly Morpheme[]): string {
    const segment = annotateWord(text, word);
    return spellInKana(text, segment, segment.annotations);
  }

  function listHomographs(text: string, { charStart, charEnd }: CharRange): Morpheme[] {
    return findEntryIndexes(lexicon, text.slice(charStart, charEnd)).map((entryIndex) => ({
      charStart,
      charEnd,
      entryIndex,
      contextId: lexicon.entryContextIds[entryIndex] ?? 0,
    }));
  }

  /** Returns the readings of a stem with its endings: いった and おこなった for 行った. */
  function listInflectedReadings(text: string, [stem, ...endings]: Morpheme[] = []): string[] {
    if (!stem || roles[stem.contextId] !== 'stem') return [];
    return listHomographs(text, stem)
      .filter((homograph) => roles[homograph.contextId] === 'stem')
      .map((homograph) => getWordReading(text, [homograph, ...endings]));
  }

  function listReadings(text: string): string[] {
    if (isKanaText(text)) return [text, PARTICLE_SOUNDS[text] ?? text];
    const range = { charStart: 0, charEnd: text.length };
    const words = findWords(text, range);
    return [
      words.map((word) => getWordReading(text, word)).join(''),
      ...(words.length === 1 ? listInflectedReadings(text, words[0]) : []),
      ...listHomographs(text, range).map((homograph) => getWordReading(text, [homograph])),
    ].filter(isKanaText);
  }

  function getSoundKeys(word: string): string[] {
    const keys = listReadings(word.normalize('NFKC')).map(createSoundKey);
    // Folded keys come last, since folding across a word boundary would break concatenation.
    return [...new Set([...keys, ...keys.map(foldDoubledVowels)])];
  }

  return { language: 'ja', getSoundKeys, segmentWords: (text) => segmentText(text, segmentRun) };
}
