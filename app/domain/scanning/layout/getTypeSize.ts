import { getDisplayWidth } from '../../text/getDisplayWidth';
import { getMedian } from '../../utils/getQuantile';
import type { Line } from './types';

/** Either measure alone varies with the letters of a line, so sizes are compared by both. */
interface TypeSize {
  height: number;
  /** The width of a Latin character, or half that of a CJK character. */
  advance: number;
}

const LARGER_HEIGHT_RATIO = 1.12;
const LARGER_ADVANCE_RATIO = 1.2;

export function getTypeSize({ text, words, left, right, height }: Line): TypeSize {
  // Spaces stretch in justified text, so they are excluded. Without spaces, only blanks are.
  const minimumGap = text.includes(' ') ? 0 : height;
  let length = right - left;
  words.forEach((word, index) => {
    const gap = word.left - (words[index - 1]?.right ?? word.left);
    if (gap > minimumGap) length -= gap;
  });
  return { height, advance: length / getDisplayWidth(text.replaceAll(' ', '')) };
}

/** Returns the size of the longer half of `lines`, which leaves out headings and captions. */
export function getBodyTypeSize(lines: readonly Line[]): TypeSize {
  const sizes = [...lines]
    .sort((first, second) => second.text.length - first.text.length)
    .slice(0, Math.ceil(lines.length / 2))
    .map(getTypeSize);
  return {
    height: getMedian(sizes.map((size) => size.height)),
    advance: getMedian(sizes.map((size) => size.advance)),
  };
}

export function isLargerType(size: TypeSize, otherSize: TypeSize): boolean {
  return (
    size.height > otherSize.height * LARGER_HEIGHT_RATIO &&
    size.advance > otherSize.advance * LARGER_ADVANCE_RATIO
  );
}
