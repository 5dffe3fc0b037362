import type { Box, ImageSize } from '../types';
import type { Frame, Rectangle } from './types';

/** Limits the correction for tilt, in case a box is tighter than the estimated angle implies. */
const MINIMUM_HEIGHT_RATIO = 0.15;

export function createFrame(size: ImageSize, isVertical: boolean, angle: number): Frame {
  const { width, height } = size;
  return { width, height, isVertical, sine: Math.sin(angle), cosine: Math.cos(angle) };
}

/** Returns the rectangle in `frame` whose axis-aligned bounds in the image are `box`. */
export function convertToRectangle(box: Box, frame: Frame): Rectangle {
  const { width, height, isVertical, sine, cosine } = frame;
  const imageX = (box.x + box.w / 2) * width;
  const imageY = (box.y + box.h / 2) * height;
  const x = isVertical ? imageY : imageX;
  const y = isVertical ? -imageX : imageY;
  const length = isVertical ? box.h * height : box.w * width;
  const thickness = isVertical ? box.w * width : box.h * height;
  const centerX = x * cosine + y * sine;
  return {
    left: centerX - length / 2,
    right: centerX + length / 2,
    centerY: y * cosine - x * sine,
    height: Math.max(thickness - length * Math.abs(sine), thickness * MINIMUM_HEIGHT_RATIO),
  };
}

/** The inverse of `convertToRectangle`. */
export function convertToBox(rectangle: Rectangle, frame: Frame): Box {
  const { width, height, isVertical, sine, cosine } = frame;
  const centerX = (rectangle.left + rectangle.right) / 2;
  const x = centerX * cosine - rectangle.centerY * sine;
  const y = centerX * sine + rectangle.centerY * cosine;
  const length = rectangle.right - rectangle.left;
  const thickness = rectangle.height + length * Math.abs(sine);
  const w = (isVertical ? thickness : length) / width;
  const h = (isVertical ? length : thickness) / height;
  return {
    x: (isVertical ? -y : x) / width - w / 2,
    y: (isVertical ? x : y) / height - h / 2,
    w,
    h,
  };
}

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
