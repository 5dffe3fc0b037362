import type { Language } from '../../text/language';
import { createLine } from './createLine';
import { splitWhere } from '../splitWhere';
import { getHorizontalGap, isSameRow } from './rectangles';
import type { Line } from './types';

function isNewRow(line: Line, nextLine: Line): boolean {
  return !isSameRow(line, nextLine) || getHorizontalGap(line, nextLine) < -2 * line.height;
}

/** Merges the lines of a sorted `column` that share a baseline, such as the parts of a gap-fill. */
export function mergeRows(column: readonly Line[], language: Language): Line[] {
  return splitWhere(column, isNewRow).flatMap((row) => {
    if (row.length === 1) return row;
    const words = row
      .sort((first, second) => first.left - second.left)
      .flatMap((line) => line.words);
    return createLine(words, language);
  });
}
