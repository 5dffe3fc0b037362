import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { Box, ImageSize } from '../../domain/scanning/types';
import { clamp } from '../../domain/utils/clamp';
import type { ImageEdit, ImageFile } from './ImageSource';

/** Gives 11 pt text on an A4 page about 30 pixels a character; ML Kit needs 16. */
const MAX_SIDE_PIXELS = 2400;
const JPEG_QUALITY = 0.85;

interface PixelRange {
  start: number;
  length: number;
}

/** Returns at least one pixel, within `pixelCount`: Android rejects any other crop. */
function getPixelRange(start: number, length: number, pixelCount: number): PixelRange {
  const first = clamp(Math.round(start * pixelCount), 0, pixelCount - 1);
  const end = Math.min(Math.round((start + length) * pixelCount), pixelCount);
  return { start: first, length: Math.max(end - first, 1) };
}

function getCropRect(crop: Box, size: ImageSize): ImageSize & { originX: number; originY: number } {
  const columns = getPixelRange(crop.x, crop.w, size.width);
  const rows = getPixelRange(crop.y, crop.h, size.height);
  return {
    originX: columns.start,
    originY: rows.start,
    width: columns.length,
    height: rows.length,
  };
}

/** Writes the image at `uri` to the cache as an upright, edited and downscaled JPEG. */
export async function renderImage(uri: string, edit?: ImageEdit): Promise<ImageFile> {
  const context = ImageManipulator.manipulate(uri);
  let latestBitmap: ImageRef | undefined;

  async function renderBitmap(): Promise<ImageRef> {
    const bitmap = await context.renderAsync();
    latestBitmap?.release();
    latestBitmap = bitmap;
    return bitmap;
  }

  try {
    if (edit?.rotationDegrees) context.rotate(edit.rotationDegrees);
    if (edit?.crop) context.crop(getCropRect(edit.crop, await renderBitmap()));
    // The picker's size can ignore the EXIF orientation, so the decoded bitmap is measured.
    const { width, height } = await renderBitmap();
    if (Math.max(width, height) > MAX_SIDE_PIXELS) {
      context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
    }
    const bitmap = await renderBitmap();
    const file = await bitmap.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri: file.uri, width: file.width, height: file.height };
  } finally {
    // A decoded 12-megapixel photo holds 48 MB until it is released or garbage-collected.
    latestBitmap?.release();
    context.release();
  }
}
