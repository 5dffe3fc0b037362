import { getMedian } from '../../utils/getQuantile';
import type { OcrLine } from '../types';
import { convertToRectangle } from './frame';
import { getHorizontalGap, sortByRow } from './rectangles';
import type { Frame } from './types';

/** Shorter distances between words, in word heights, measure letter shapes rather than tilt. */
const MINIMUM_BASELINE_LENGTH = 4;
const MAXIMUM_SLOPE = 0.2;
const MINIMUM_MARGIN_SAMPLE_COUNT = 2;

function getBaselineSlopes(line: OcrLine, frame: Frame): number[] {
  const firstWord = line.words[0];
  const lastWord = line.words.at(-1);
  if (!firstWord || !lastWord) return [];
  const first = convertToRectangle(firstWord.box, frame);
  const last = convertToRectangle(lastWord.box, frame);
  const distance = (last.left + last.right - first.left - first.right) / 2;
  if (distance <= first.height * MINIMUM_BASELINE_LENGTH) return [];
  return [(last.centerY - first.centerY) / distance];
}

function getMarginSlopes(lines: readonly OcrLine[], frame: Frame): number[] {
  const rectangles = sortByRow(lines.map((line) => convertToRectangle(line.box, frame)));
  return rectangles.flatMap((upper, index) => {
    const lower = rectangles.slice(index + 1).find((other) => getHorizontalGap(upper, other) < 0);
    if (!lower) return [];
    const slope = (upper.left - lower.left) / (lower.centerY - upper.centerY);
    // A tilted line needs a box that is at least as tall as the line rises.
    const isPossible = Math.abs(slope) * (upper.right - upper.left) < upper.height;
    return isPossible && Math.abs(slope) < MAXIMUM_SLOPE ? [slope] : [];
  });
}

/**
 * Returns the clockwise tilt of `lines` in radians, relative to the untilted `frame`. It is read
 * from the words of each line, or from the margin if the recogniser returns whole lines.
 */
export function estimateTilt(lines: readonly OcrLine[], frame: Frame): number {
  const baselineSlopes = lines.flatMap((line) => getBaselineSlopes(line, frame));
  if (baselineSlopes.length > 0) return Math.atan(getMedian(baselineSlopes));
  const marginSlopes = getMarginSlopes(lines, frame);
  return marginSlopes.length < MINIMUM_MARGIN_SAMPLE_COUNT ? 0 : Math.atan(getMedian(marginSlopes));
}
