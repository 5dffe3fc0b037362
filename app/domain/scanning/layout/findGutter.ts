import { getMedian } from '../../utils/getQuantile';
import type { Line } from './types';

/** How many line heights a column may start before its long lines, as a list number does. */
const MAXIMUM_OUTDENT = 3;
/** Narrower text, in line heights, is a list number or a label rather than a column. */
const MINIMUM_COLUMN_WIDTH = 4.5;

export function isColumnWide(line: Line): boolean {
  return line.right - line.left >= line.height * MINIMUM_COLUMN_WIDTH;
}

export function isCrossing(line: Line, gutter: number): boolean {
  return line.left < gutter && line.right > gutter;
}

export function splitSides(lines: readonly Line[], gutter: number): [Line[], Line[]] {
  return [lines.filter((line) => line.left < gutter), lines.filter((line) => line.left >= gutter)];
}

/** Returns the x position that has most lines on both sides and is crossed by fewest, if any. */
export function findGutter(lines: readonly Line[]): number | undefined {
  const wideLines = lines.filter(isColumnWide);
  const rightEdges = Float64Array.from(wideLines, (line) => line.right).sort();
  const leftEdges = Float64Array.from(wideLines, (line) => line.left).sort();
  const outdent = getMedian(wideLines.map((line) => line.height)) * MAXIMUM_OUTDENT;

  let bestGutter: number | undefined;
  let bestScore = -Infinity;
  let leftCount = 0;
  leftEdges.forEach((leftEdge, index) => {
    while ((rightEdges[leftCount] ?? Infinity) < leftEdge) leftCount += 1;
    const rightCount = wideLines.length - index;
    const crossingCount = index - leftCount;
    const score = Math.min(leftCount, rightCount) / (1 + crossingCount);
    if (leftCount === 0 || score <= bestScore) return;
    bestGutter = Math.max(rightEdges[leftCount - 1] ?? 0, leftEdge - outdent);
    bestScore = score;
  });
  return bestGutter;
}
