import type { Box } from '../../domain/scanning/types';
import { clamp } from '../../domain/utils/clamp';

const MINIMUM_CROP_SIZE = 0.15;

export const FULL_IMAGE: Box = { x: 0, y: 0, w: 1, h: 1 };

export interface Corner {
  isLeft: boolean;
  isTop: boolean;
}

/** Moves the start or the end of an interval within 0 to 1. Returns its new start and length. */
function moveEdge(
  start: number,
  length: number,
  isStart: boolean,
  delta: number,
): [number, number] {
  const end = start + length;
  if (!isStart) return [start, clamp(length + delta, MINIMUM_CROP_SIZE, 1 - start)];
  const newStart = clamp(start + delta, 0, end - MINIMUM_CROP_SIZE);
  return [newStart, end - newStart];
}

/** `deltaX` and `deltaY` are fractions of the image's size. */
export function moveCorner(
  crop: Box,
  { isLeft, isTop }: Corner,
  deltaX: number,
  deltaY: number,
): Box {
  const [x, w] = moveEdge(crop.x, crop.w, isLeft, deltaX);
  const [y, h] = moveEdge(crop.y, crop.h, isTop, deltaY);
  return { x, y, w, h };
}
