import * as ImagePicker from 'expo-image-picker';

import {
  addImage,
  cropRects,
  resetImageManipulator,
  retainedObjects,
} from '../../../../test/native/expoImageManipulator';
import { createNativeCorners, textRecognitionModule } from '../../../../test/native/localModules';
import { createDeviceOcr } from '../../ocr/createDeviceOcr';
import { createDeviceImageSource } from '../createDeviceImageSource';

jest.mock('expo', () => require('../../../../test/native/localModules').createExpoMock());
jest.mock('expo-image-manipulator', () => require('../../../../test/native/expoImageManipulator'));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const PHOTO_URI = 'file:///cache/ImagePicker/photo.heic';
const PORTRAIT_PHOTO = { width: 4032, height: 3024, exifOrientation: 6 };

const imageSource = createDeviceImageSource();

function createPickerResult(photo) {
  return { canceled: false, assets: [addImage(PHOTO_URI, photo)] };
}

function pickPhoto(photo) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(createPickerResult(photo));
  return imageSource.pickImage('photo');
}

beforeEach(() => {
  jest.clearAllMocks();
  resetImageManipulator();
});

describe('pickImage', () => {
  test.each([
    [{ width: 4032, height: 3024 }, 2400, 1800],
    [PORTRAIT_PHOTO, 1800, 2400],
    [{ width: 800, height: 600 }, 800, 600],
  ])('re-encodes %j as an upright %i × %i JPEG', async (photo, width, height) => {
    const result = await pickPhoto(photo);

    const uri = expect.stringMatching(/ImageManipulator.*\.jpeg$/);
    expect(result).toEqual({ kind: 'picked', image: { uri, width, height } });
  });

  test('recognises a rotated photo from its upright copy and normalises by that size', async () => {
    const points = [
      [900, 0],
      [1800, 0],
      [1800, 600],
      [900, 600],
    ];
    const corners = createNativeCorners(points, { width: 1800, height: 2400 });
    textRecognitionModule.recognizeText.mockResolvedValue([{ text: 'Title', corners, words: [] }]);

    const { image } = await pickPhoto(PORTRAIT_PHOTO);
    const [line] = await createDeviceOcr().recognizeText(image, 'en');

    expect(image.uri).not.toBe(PHOTO_URI);
    expect(textRecognitionModule.recognizeText).toHaveBeenCalledWith(image.uri, 'en-US');
    expect(line.box).toEqual({ x: 0.5, y: 0, w: 0.5, h: 0.25 });
  });

  test('opens the camera once its permission is granted', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchCameraAsync.mockResolvedValue(createPickerResult(PORTRAIT_PHOTO));

    expect(await imageSource.pickImage('camera')).toMatchObject({ kind: 'picked' });
  });

  test('reports a denied camera permission', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await imageSource.pickImage('camera')).toEqual({ kind: 'permissionDenied' });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test('requests no permission for the photo picker', async () => {
    await pickPhoto(PORTRAIT_PHOTO);

    expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('reports a cancelled pick', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await imageSource.pickImage('photo')).toEqual({ kind: 'canceled' });
  });

  test('releases every bitmap', async () => {
    await pickPhoto(PORTRAIT_PHOTO);

    expect(retainedObjects.size).toBe(0);
  });

  test('rejects an undecodable file and releases its context', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: PHOTO_URI }] });

    await expect(imageSource.pickImage('photo')).rejects.toThrow('Could not load');
    expect(retainedObjects.size).toBe(0);
  });
});

describe('getPendingImage', () => {
  test('returns the upright photo of a destroyed activity', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(createPickerResult(PORTRAIT_PHOTO));

    expect(await imageSource.getPendingImage()).toMatchObject({ width: 1800, height: 2400 });
  });

  test.each([null, { canceled: true, assets: null }])('returns null for %j', async (result) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await imageSource.getPendingImage()).toBeNull();
  });

  test('rejects when the pending pick failed', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'E_FAILED', message: 'No file' });

    await expect(imageSource.getPendingImage()).rejects.toThrow('E_FAILED');
  });
});

describe('editImage', () => {
  test('applies the crop to the rotated image', async () => {
    const image = addImage(PHOTO_URI, { width: 2400, height: 1800 });
    const crop = { x: 0.5, y: 0.25, w: 0.5, h: 0.5 };

    const editedImage = await imageSource.editImage(image, { rotationDegrees: 90, crop });

    expect(cropRects).toEqual([{ originX: 900, originY: 600, width: 900, height: 1200 }]);
    expect(editedImage).toMatchObject({ width: 900, height: 1200 });
  });

  test.each([
    ['rounds past the edge', { x: 0.5, y: 0.5, w: 0.5, h: 0.5 }, 50],
    ['extends beyond the image', { x: -0.1, y: -0.1, w: 1.3, h: 1.3 }, 101],
    ['has no area', { x: 1, y: 1, w: 0, h: 0 }, 1],
  ])('keeps a crop that %s inside the image', async (_description, crop, expectedSide) => {
    const image = addImage(PHOTO_URI, { width: 101, height: 101 });

    const editedImage = await imageSource.editImage(image, { rotationDegrees: 0, crop });

    expect(editedImage).toMatchObject({ width: expectedSide, height: expectedSide });
  });
});
