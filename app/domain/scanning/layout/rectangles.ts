import type { Rectangle } from './types';

/** Returns the part of `rectangle` between two fractions (0 to 1) of its length. */
export function sliceRectangle(rectangle: Rectangle, start: number, end: number): Rectangle {
  const { left, right, centerY, height } = rectangle;
  return {
    left: left + (right - left) * start,
    right: left + (right - left) * end,
    centerY,
    height,
  };
}

export function sortByRow<Item extends Rectangle>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => first.centerY - second.centerY);
}

/** Returns the distance from each of the sorted `rows` to the next. */
export function getPitches(rows: readonly Rectangle[]): number[] {
  return rows.slice(1).map((row, index) => row.centerY - (rows[index]?.centerY ?? 0));
}

export function isSameRow(first: Rectangle, second: Rectangle): boolean {
  return Math.abs(first.centerY - second.centerY) < Math.max(first.height, second.height) * 0.6;
}

/** Returns the horizontal distance between two rectangles, which is negative if they overlap. */
export function getHorizontalGap(first: Rectangle, second: Rectangle): number {
  return Math.max(first.left, second.left) - Math.min(first.right, second.right);
}

export function getVerticalGap(upper: Rectangle, lower: Rectangle): number {
  return lower.centerY - upper.centerY - (upper.height + lower.height) / 2;
}
