import type { Line } from './types';

/** How far a gutter lies from the left edge of a line, in line heights. */
const GUTTER_OFFSET = 0.5;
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
  const leftEdges = Float64Array.from(
    wideLines,
    (line) => line.left - line.height * GUTTER_OFFSET,
  ).sort();

  let bestGutter: number | undefined;
  let bestScore = -Infinity;
  let leftCount = 0;
  leftEdges.forEach((gutter, index) => {
    while ((rightEdges[leftCount] ?? Infinity) <= gutter) leftCount += 1;
    const rightCount = wideLines.length - index;
    const crossingCount = index - leftCount;
    const score = Math.min(leftCount, rightCount) / (1 + crossingCount);
    if (leftCount === 0 || score <= bestScore) return;
    bestGutter = gutter;
    bestScore = score;
  });
  return bestGutter;
}
