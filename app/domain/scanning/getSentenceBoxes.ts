import { isCharacterLanguage } from '../text/language';
import { findRangeFrom, sliceText } from '../text/ranges';
import type { Sentence, TokenizedText } from '../text/types';
import { mergeBoxes } from './mergeBoxes';
import type { SentenceBox, WordBox } from './types';

interface LineSegment {
  sentence: Sentence;
  wordBoxes: WordBox[];
}

/** Returns whether two intervals share more than half of the shorter one. */
function isAligned(start: number, length: number, nextStart: number, nextLength: number): boolean {
  const overlap = Math.min(start + length, nextStart + nextLength) - Math.max(start, nextStart);
  return overlap > Math.min(length, nextLength) / 2;
}

function isOnSameLine(box: WordBox, next: WordBox, allowsVertical: boolean): boolean {
  if (box.imageIndex !== next.imageIndex) return false;
  if (isAligned(box.y, box.h, next.y, next.h) && next.x + next.w > box.x) return true;
  return allowsVertical && isAligned(box.x, box.w, next.x, next.w) && next.y + next.h > box.y;
}

function findSegments(passage: TokenizedText, wordBoxes: readonly WordBox[]): LineSegment[] {
  const allowsVertical = isCharacterLanguage(passage.language);
  const segments: LineSegment[] = [];
  for (const wordBox of wordBoxes) {
    const sentence = findRangeFrom(passage.sentences, wordBox.charStart);
    if (!sentence) break;
    const segment = segments.at(-1);
    const previous = segment?.sentence === sentence ? segment.wordBoxes.at(-1) : undefined;
    if (previous && isOnSameLine(previous, wordBox, allowsVertical))
      segment?.wordBoxes.push(wordBox);
    else segments.push({ sentence, wordBoxes: [wordBox] });
  }
  return segments;
}

/** Returns one box for each printed line that a sentence covers, in reading order. */
export function getSentenceBoxes(
  passage: TokenizedText,
  wordBoxes: readonly WordBox[],
): SentenceBox[] {
  const segments = findSegments(passage, wordBoxes);
  return segments.flatMap(({ sentence, wordBoxes: [first, ...rest] }, index) => {
    if (!first) return [];
    const { x, y, w, h } = rest.reduce(mergeBoxes, first);
    const next = segments[index + 1];
    const nextStart = next?.sentence === sentence ? next.wordBoxes[0]?.charStart : undefined;
    const text = sliceText(passage.text, {
      charStart: segments[index - 1]?.sentence === sentence ? first.charStart : sentence.charStart,
      charEnd: nextStart ?? sentence.charEnd,
    }).trim();
    return { imageIndex: first.imageIndex, sentenceIndex: sentence.index, text, x, y, w, h };
  });
}
