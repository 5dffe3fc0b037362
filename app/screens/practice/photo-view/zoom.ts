import type { ImageSize } from '../../../domain/scanning/types';

const MAXIMUM_SCALE = 5;

/** A scale about the viewport's centre, followed by a translation. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export interface ZoomBounds {
  /** The image's size at a scale of 1. */
  content: ImageSize;
  viewport: ImageSize;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  'worklet';
  const limit = Math.max(0, (contentLength - viewportLength) / 2);
  return Math.min(limit, Math.max(-limit, offset));
}

/** Moves the image, but never so far that an edge leaves a gap. */
export function panZoom(
  { scale, x, y }: Zoom,
  deltaX: number,
  deltaY: number,
  { content, viewport }: ZoomBounds,
): Zoom {
  'worklet';
  return {
    scale,
    x: clampOffset(x + deltaX, content.width * scale, viewport.width),
    y: clampOffset(y + deltaY, content.height * scale, viewport.height),
  };
}

/** Multiplies the scale by `factor`, and keeps the viewport point (`focalX`, `focalY`) in position. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focalX: number,
  focalY: number,
  bounds: ZoomBounds,
): Zoom {
  'worklet';
  const scale = Math.min(MAXIMUM_SCALE, Math.max(1, zoom.scale * factor));
  const growth = scale / zoom.scale - 1;
  const deltaX = (zoom.x - (focalX - bounds.viewport.width / 2)) * growth;
  const deltaY = (zoom.y - (focalY - bounds.viewport.height / 2)) * growth;
  return panZoom({ scale, x: zoom.x, y: zoom.y }, deltaX, deltaY, bounds);
}
