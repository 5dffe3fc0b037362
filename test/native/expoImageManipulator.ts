const images = new Map();

/** The contexts and bitmaps that were created and not released. */
export const retainedObjects = new Set();
/** The pixel rectangle of each crop, in order. */
export const cropRects = [];

export const SaveFormat = { JPEG: 'jpeg' };

export function resetImageManipulator() {
  images.clear();
  retainedObjects.clear();
  cropRects.length = 0;
}

/** Adds a decodable file. `width` and `height` are the stored size, before `exifOrientation`. */
export function addImage(uri: string, { width, height, exifOrientation = 1 }) {
  images.set(uri, exifOrientation >= 5 ? { width: height, height: width } : { width, height });
  return { uri, width, height };
}

function retainObject(members) {
  const sharedObject = { ...members, release: () => retainedObjects.delete(sharedObject) };
  retainedObjects.add(sharedObject);
  return sharedObject;
}

function createBitmap(size) {
  const bitmap = retainObject({
    ...size,
    async saveAsync({ format }) {
      if (!retainedObjects.has(bitmap)) throw new Error('The bitmap was released');
      const uri = `file:///cache/ImageManipulator/${images.size}.${format}`;
      return { ...addImage(uri, size), base64: null };
    },
  });
  return bitmap;
}

function cropSize(size, rect) {
  const { originX, originY, width, height } = rect;
  const isInside =
    Math.min(originX, originY, width - 1, height - 1) >= 0 &&
    originX + width <= size.width &&
    originY + height <= size.height;
  if (!isInside) throw new Error(`Invalid crop ${JSON.stringify(rect)}`);
  cropRects.push(rect);
  return { width, height };
}

export const ImageManipulator = {
  manipulate(uri) {
    let size = images.get(uri);
    return retainObject({
      rotate(degrees) {
        if (degrees % 180 !== 0) size = { width: size.height, height: size.width };
      },
      crop(rect) {
        size = cropSize(size, rect);
      },
      resize({ width, height }) {
        const scale = width ? width / size.width : height / size.height;
        size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
      },
      async renderAsync() {
        if (!size) throw new Error(`Could not load the image ${uri}`);
        return createBitmap(size);
      },
    });
  },
};
