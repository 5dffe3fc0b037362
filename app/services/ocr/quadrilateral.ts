import type { Box, ImageSize } from '../../domain/scanning/types';
import { clamp } from '../../domain/utils/clamp';

export interface Point {
  x: number;
  y: number;
}

/** Corners in pixels from the image's top left. */
export interface Quadrilateral {
  topLeft: Point;
  topRight: Point;
  bottomRight: Point;
  bottomLeft: Point;
}

function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Returns the part between the fractions `start` and `end` of the longer side. */
export function sliceQuadrilateral(
  { topLeft, topRight, bottomRight, bottomLeft }: Quadrilateral,
  start: number,
  end: number,
): Quadrilateral {
  const isVertical = getDistance(topLeft, bottomLeft) > getDistance(topLeft, topRight);
  if (isVertical) {
    return {
      topLeft: interpolatePoint(topLeft, bottomLeft, start),
      topRight: interpolatePoint(topRight, bottomRight, start),
      bottomRight: interpolatePoint(topRight, bottomRight, end),
      bottomLeft: interpolatePoint(topLeft, bottomLeft, end),
    };
  }
  return {
    topLeft: interpolatePoint(topLeft, topRight, start),
    topRight: interpolatePoint(topLeft, topRight, end),
    bottomRight: interpolatePoint(bottomLeft, bottomRight, end),
    bottomLeft: interpolatePoint(bottomLeft, bottomRight, start),
  };
}

/** Returns the enclosing box, clipped to the image, since a corner can lie outside it. */
export function getBoundingBox(
  { topLeft, topRight, bottomRight, bottomLeft }: Quadrilateral,
  size: ImageSize,
): Box {
  const corners = [topLeft, topRight, bottomRight, bottomLeft];
  const xValues = corners.map(({ x }) => clamp(x / size.width, 0, 1));
  const yValues = corners.map(({ y }) => clamp(y / size.height, 0, 1));
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, w: Math.max(...xValues) - x, h: Math.max(...yValues) - y };
}
