import { isColumnWide } from './findGutter';
import type { Line } from './types';

const LINE_NUMBER_INTERVAL = 5;

/** Removes the numbers that school books print beside every fifth line of `column`. */
export function removeLineNumbers(column: readonly Line[]): readonly Line[] {
  const wideLines = column.filter(isColumnWide);
  const left = Math.min(...wideLines.map((line) => line.left));
  const right = Math.max(...wideLines.map((line) => line.right));
  const numbers = column.filter(
    (line) => (line.right < left || line.left > right) && /^\d{1,3}$/.test(line.text),
  );
  const areLineNumbers =
    wideLines.length >= LINE_NUMBER_INTERVAL &&
    numbers.every((line) => Number(line.text) % LINE_NUMBER_INTERVAL === 0);
  return areLineNumbers ? column.filter((line) => !numbers.includes(line)) : column;
}
