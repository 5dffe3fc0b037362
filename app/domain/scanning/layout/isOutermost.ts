import type { Box, OcrLine } from '../types';

/** Only lines within this fraction of the image's width are compared, which allows for tilt. */
const NEIGHBOR_DISTANCE = 0.2;

export function getCenterY(box: Box): number {
  return box.y + box.h / 2;
}

export function getGapX(first: Box, second: Box): number {
  return Math.max(first.x, second.x) - Math.min(first.x + first.w, second.x + second.w);
}

/** Returns whether `line` is above or below all of `lines` on its side of the page. */
export function isOutermost(line: OcrLine, lines: readonly OcrLine[]): boolean {
  const centerY = getCenterY(line.box);
  const offsets = lines
    .filter((other) => getGapX(line.box, other.box) < NEIGHBOR_DISTANCE)
    .map((other) => getCenterY(other.box) - centerY)
    .filter((offset) => Math.abs(offset) > line.box.h / 2);
  return offsets.every((offset) => offset < 0) || offsets.every((offset) => offset > 0);
}
