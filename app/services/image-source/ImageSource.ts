import type { Box, ImageSize } from '../../domain/scanning/types';

/** An upright JPEG. */
export interface ImageFile extends ImageSize {
  uri: string;
}

export type ImagePickResult =
  { kind: 'picked'; image: ImageFile } | { kind: 'canceled' } | { kind: 'permissionDenied' };

export interface ImageEdit {
  /** Clockwise rotation, applied before `crop`. */
  rotationDegrees: number;
  crop: Box | null;
}

/** Every returned image is a new, downscaled file in the cache. A failure rejects. */
export interface ImageSource {
  pickImage: (source: 'camera' | 'photo') => Promise<ImagePickResult>;
  /** Returns the photo that was being taken when Android destroyed the activity, if any. */
  getPendingImage: () => Promise<ImageFile | null>;
  editImage: (image: ImageFile, edit: ImageEdit) => Promise<ImageFile>;
}
