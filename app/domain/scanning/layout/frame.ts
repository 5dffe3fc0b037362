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
