import { findContextRange, SENTENCE_BOUNDARY_PATTERN } from './findContextRange';
import type { PronunciationTable, RubyAnnotation, WordContext } from './types';

/**
 * Returns the pinyin or furigana that is printed above `word` in `context`, by offset in `word`.
 * The result is empty unless `word` is the segment that starts at `context.charStart`.
 */
export function findWordAnnotations(
  word: string,
  { text, charStart }: WordContext,
  pronunciations: PronunciationTable,
): RubyAnnotation[] {
  const sentenceRange = findContextRange(text, charStart, SENTENCE_BOUNDARY_PATTERN);
  const sentence = text.slice(sentenceRange.charStart, sentenceRange.charEnd);
  const wordStart = charStart - sentenceRange.charStart;
  const segment = pronunciations
    .segmentWords(sentence)
    .find((candidate) => candidate.charStart === wordStart);
  if (!segment || sentence.slice(wordStart, segment.charEnd) !== word) return [];
  return segment.annotations.map((annotation) => ({
    text: annotation.text,
    charStart: annotation.charStart - wordStart,
    charEnd: annotation.charEnd - wordStart,
  }));
}
