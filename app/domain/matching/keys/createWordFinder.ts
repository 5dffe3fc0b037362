import type { PronunciationTable, WordSegment } from '../../dictionary/types';
import type { Sentence, TokenizedText } from '../../text/types';
import type { CoveringWord } from '../rules/types';

/** Returns a function that finds the word at an offset. It segments each sentence on first use. */
export function createWordFinder(
  { text, sentences }: TokenizedText,
  pronunciations: PronunciationTable,
): (charIndex: number) => CoveringWord | null {
  const segmentsBySentence = new Map<Sentence, WordSegment[]>();

  return (charIndex) => {
    const sentence = sentences.find(({ charEnd }) => charIndex < charEnd);
    if (!sentence) return null;
    const sentenceText = text.slice(sentence.charStart, sentence.charEnd);
    const segments = segmentsBySentence.get(sentence) ?? pronunciations.segmentWords(sentenceText);
    segmentsBySentence.set(sentence, segments);

    const index = charIndex - sentence.charStart;
    const segment = segments.find(({ charEnd }) => index < charEnd);
    if (!segment) return null;
    return {
      text: sentenceText.slice(segment.charStart, segment.charEnd),
      offset: index - segment.charStart,
      annotation: segment.annotations.find(({ charStart }) => charStart === index),
    };
  };
}
