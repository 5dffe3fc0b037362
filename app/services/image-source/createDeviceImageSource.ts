import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { ImageFile, ImageSource } from './ImageSource';
import { renderImage } from './renderImage';

// At quality 1 the picker copies the file, so the photo is compressed only once.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

async function renderPickedImage(result: ImagePickerResult): Promise<ImageFile | null> {
  const asset = result.assets?.[0];
  return asset ? renderImage(asset.uri) : null;
}

export function createDeviceImageSource(): ImageSource {
  return {
    async pickImage(source) {
      // The system's photo picker runs outside the app and needs no permission.
      if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
        return { kind: 'permissionDenied' };
      }
      const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      const image = await renderPickedImage(await launchPicker(PICKER_OPTIONS));
      return image ? { kind: 'picked', image } : { kind: 'canceled' };
    },

    async getPendingImage() {
      const result = await getPendingResultAsync();
      if (!result) return null;
      if ('code' in result) {
        throw new Error(`The pending image pick failed with ${result.code}: ${result.message}`);
      }
      return renderPickedImage(result);
    },

    editImage: (image, edit) => renderImage(image.uri, edit),
  };
}
