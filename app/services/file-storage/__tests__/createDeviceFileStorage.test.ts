import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import {
  listPaths,
  moveContainer,
  resetFileSystem,
  writeFile,
} from '../../../../test/native/expoFileSystem';
import { backupExclusionModule } from '../../../../test/native/localModules';
import { createDeviceFileStorage } from '../createDeviceFileStorage';

jest.mock('expo', () => require('../../../../test/native/localModules').createExpoMock());
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

const fileStorage = createDeviceFileStorage();

function importImage() {
  return fileStorage.importFile(writeFile(Paths.cache, 'page.jpg', 'pixels').uri, 'images');
}

function importRecording() {
  return fileStorage.importFile(writeFile(Paths.cache, 'run.wav', 'samples').uri, 'recordings');
}

function readFile(path) {
  return new File(fileStorage.getUri(path)).text();
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  resetFileSystem();
});

test('copies a file to a relative path with the same extension', async () => {
  const path = await importImage();

  expect(path).toMatch(/^images\/[\da-f-]{36}\.jpg$/);
  expect(await readFile(path)).toBe('pixels');
  expect(listPaths(Paths.cache)).toEqual(['page.jpg']);
});

test('gives each import of one file a new path', async () => {
  const { uri } = writeFile(Paths.cache, 'page.jpg');

  await Promise.all([fileStorage.importFile(uri, 'images'), fileStorage.importFile(uri, 'images')]);

  expect(fileStorage.listFiles()).toHaveLength(2);
});

test('deletes the partial copy when storage is full', async () => {
  jest.spyOn(File.prototype, 'copy').mockImplementation(async (destination) => {
    destination.write('pix');
    throw new Error('No space left on device');
  });

  await expect(importImage()).rejects.toThrow('No space left');
  expect(fileStorage.listFiles()).toEqual([]);
});

test('excludes only the recordings directory from backups, and only on iOS', async () => {
  await importImage();
  await importRecording();

  const expectedCalls = Platform.select({
    ios: [[new Directory(Paths.document, 'recordings').uri]],
    android: [],
  });
  expect(backupExclusionModule.excludeFromBackup.mock.calls).toEqual(expectedCalls);
});

test('reads an image and a recording after the container root changes', async () => {
  const paths = [await importImage(), await importRecording()];

  await moveContainer();

  expect(paths.map(fileStorage.hasFile)).toEqual([true, true]);
  expect(await Promise.all(paths.map(readFile))).toEqual(['pixels', 'samples']);
});

test('deletes an image and a recording after the container root changes', async () => {
  const paths = [await importImage(), await importRecording()];
  const documentDirectory = await moveContainer();

  fileStorage.deleteFiles(paths);

  expect(listPaths(documentDirectory)).toEqual([]);
});

test('lists images and recordings but not the database', async () => {
  const paths = [await importImage(), await importRecording()];
  writeFile(Paths.document, 'SQLite/readlark.db');

  expect(fileStorage.listFiles()).toEqual(paths);
});

test('lists no files before the first import', () => {
  expect(fileStorage.listFiles()).toEqual([]);
});

test('ignores a missing path and deletes the others', async () => {
  const path = await importImage();

  fileStorage.deleteFiles(['images/missing.jpg', path]);

  expect(fileStorage.hasFile(path)).toBe(false);
});

describe('clearTemporaryFiles', () => {
  test.each([
    'ImagePicker/4f1c.heic',
    'ImageManipulator/4f1c.jpg',
    'DocumentPicker/4f1c.pdf',
    '4f1c-pdf-thumbnail-0-8512.jpg',
    'recordings/4f1c.wav',
    'temp_4f1c.pcm',
  ])('deletes %s from the cache', (path) => {
    writeFile(Paths.cache, path);

    fileStorage.clearTemporaryFiles();

    expect(listPaths(Paths.cache)).toEqual([]);
  });

  test('keeps cached fonts and dictionary files, and stored recordings', () => {
    const assetNames = ['ExponentAsset-4f1c.ttf', 'ExponentAsset-9b2e.dict'];
    assetNames.forEach((name) => writeFile(Paths.cache, name));
    writeFile(Paths.document, 'recordings/4f1c.wav');

    fileStorage.clearTemporaryFiles();

    expect(listPaths(Paths.cache)).toEqual(assetNames);
    expect(fileStorage.listFiles()).toEqual(['recordings/4f1c.wav']);
  });

  test("deletes the document picker's inbox copy only on iOS", () => {
    const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
    writeFile(temporaryDirectory, 'app.readlark-Inbox/story.pdf');
    writeFile(temporaryDirectory, 'other/data.bin');

    fileStorage.clearTemporaryFiles();

    const expectedPaths = Platform.select({
      ios: ['other/data.bin'],
      android: ['app.readlark-Inbox/story.pdf', 'other/data.bin'],
    });
    expect(listPaths(temporaryDirectory)).toEqual(expectedPaths);
  });
});
