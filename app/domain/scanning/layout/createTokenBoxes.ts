import { TOKEN_CHARACTER_PATTERN } from '../../text/characterClasses';
import { findTokenRanges } from '../../text/findTokenRanges';
import { getDisplayWidth } from '../../text/getDisplayWidth';
import type { Language } from '../../text/language';
import type { CharRange } from '../../text/types';
import { mergeBoxes } from '../mergeBoxes';
import type { Box, WordBox } from '../types';
import { convertToBox } from './frame';
import { sliceRectangle } from './rectangles';
import type { Frame, Line, Word } from './types';

const OPENING_MARK_PATTERN = /[«“‘「『（(《¿¡]/;
/** A gap-fill line is not punctuation of the word beside it. */
const BLANK_PATTERN = /_|\.{4}/;

/** Returns the offset that divides the punctuation of `token` from that of `nextToken`. */
function getPunctuationEnd(
  text: string,
  token: CharRange,
  nextToken: CharRange | undefined,
): number {
  if (!nextToken) return text.length;
  if (nextToken.charStart === token.charEnd) return token.charEnd;
  const gap = text.slice(token.charEnd, nextToken.charStart);
  if (gap === ' ') return token.charEnd;
  const openingIndex = gap.search(OPENING_MARK_PATTERN);
  if (openingIndex >= 0) return token.charEnd + openingIndex;
  return token.charEnd + (gap.includes(' ') ? gap.lastIndexOf(' ') : gap.length);
}

/** Returns the offset of each character of `text` as a fraction of its printed length. */
function getOffsetFractions(text: string): number[] {
  const width = getDisplayWidth(text);
  const isUniform = width === text.length || width === text.length * 2;
  // A final full stop or comma leaves the second half of its cell empty.
  const inkWidth = text.length > 1 && /[。、，]$/.test(text) ? width - 1 : width;
  const fractions = [0];
  let offset = 0;
  for (let index = 0; index < text.length; index += 1) {
    offset += isUniform ? width / text.length : getDisplayWidth(text.charAt(index));
    fractions.push(Math.min(1, offset / inkWidth));
  }
  return fractions;
}

function createWordSlicer(word: Word, frame: Frame): (start: number, end: number) => Box {
  let fractions: number[] | undefined;
  return (start, end) => {
    if (start <= 0 && end >= word.text.length) return word.box;
    fractions ??= getOffsetFractions(word.text);
    return convertToBox(sliceRectangle(word, fractions[start] ?? 0, fractions[end] ?? 1), frame);
  };
}

/** Returns a box for each token of `line`, which also covers the token's punctuation. */
export function createTokenBoxes(
  line: Line,
  frame: Frame,
  imageIndex: number,
  language: Language,
): WordBox[] {
  const { text } = line;
  const tokens = findTokenRanges(text, language);
  const punctuationEnds = tokens.map((token, index) =>
    getPunctuationEnd(text, token, tokens[index + 1]),
  );
  const boxes: Box[] = [];
  let tokenIndex = 0;
  let wordEnd = 0;

  for (const word of line.words) {
    const wordStart = text[wordEnd] === ' ' ? wordEnd + 1 : wordEnd;
    wordEnd = wordStart + word.text.length;
    if (BLANK_PATTERN.test(word.text) && !TOKEN_CHARACTER_PATTERN.test(word.text)) continue;
    const sliceWord = createWordSlicer(word, frame);
    for (let start = wordStart; start < wordEnd && tokens.length > 0;) {
      while ((punctuationEnds[tokenIndex] ?? Infinity) <= start) tokenIndex += 1;
      const end = Math.min(wordEnd, punctuationEnds[tokenIndex] ?? wordEnd);
      const box = sliceWord(start - wordStart, end - wordStart);
      const previousBox = boxes[tokenIndex];
      boxes[tokenIndex] = previousBox ? mergeBoxes(previousBox, box) : box;
      start = end;
    }
  }
  return boxes.map(({ x, y, w, h }, index) => {
    const { charStart = 0, charEnd = 0 } = tokens[index] ?? {};
    return { charStart, charEnd, imageIndex, x, y, w, h };
  });
}
