import { getWidth } from '../../text/unwrapLines';
import { getMedian } from './getQuantile';
import type { Line } from './types';

/** Either measure alone varies with the letters of a line, so sizes are compared by both. */
export interface TypeSize {
  height: number;
  /** The width of a Latin character, or half that of a CJK character. */
  advance: number;
}

const LARGER_HEIGHT_RATIO = 1.12;
const LARGER_ADVANCE_RATIO = 1.2;

export function getTypeSize(line: Line): TypeSize {
  let inkLength = 0;
  let text = '';
  for (const word of line.words) {
    inkLength += word.right - word.left;
    text += word.text;
  }
  // Justified spaces are excluded, and so are overlaps between inexact word boxes.
  const length = Math.min(inkLength, line.right - line.left);
  return { height: line.height, advance: length / getWidth(text) };
}

export function getMedianTypeSize(sizes: readonly TypeSize[]): TypeSize {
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
