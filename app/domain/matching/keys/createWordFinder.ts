import type { PronunciationTable, WordSegment } from '../../dictionary/types';
import { findRangeFrom, sliceText } from '../../text/ranges';
import type { Sentence, TokenizedText } from '../../text/types';
import type { CoveringWord } from '../rules/types';

/** Returns a function that finds the word at an offset. It segments each sentence on first use. */
export function createWordFinder(
  { text, sentences }: TokenizedText,
  pronunciations: PronunciationTable,
): (charIndex: number) => CoveringWord | null {
  const segmentsBySentence = new Map<Sentence, WordSegment[]>();

  return (charIndex) => {
    const sentence = findRangeFrom(sentences, charIndex);
    if (!sentence) return null;
    const sentenceText = sliceText(text, sentence);
    const segments = segmentsBySentence.get(sentence) ?? pronunciations.segmentWords(sentenceText);
    segmentsBySentence.set(sentence, segments);

    const index = charIndex - sentence.charStart;
    const segment = findRangeFrom(segments, index);
    if (!segment) return null;
    return {
      text: sliceText(sentenceText, segment),
      offset: index - segment.charStart,
      annotation: segment.annotations.find(({ charStart }) => charStart === index),
    };
  };
}
