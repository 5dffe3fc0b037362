import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';

import { resetFileSystem, writeFile } from '../../../../test/native/expoFileSystem';
import { createNativeError, pdfThumbnailModule } from '../../../../test/native/pdfThumbnail';
import { createDevicePdfRenderer } from '../createDevicePdfRenderer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-pdf-thumbnail', () =>
  require('../../../../test/native/pdfThumbnail').createPdfThumbnailMock(),
);

const DOCUMENT = { uri: 'file:///mock/cache/DocumentPicker/story.pdf', pageCount: 3 };

const pdfRenderer = createDevicePdfRenderer();

function pickFile(content = '%PDF-1.7') {
  const { uri } = writeFile(Paths.cache, 'DocumentPicker/story.pdf', content);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri }] });
  return pdfRenderer.pickDocument();
}

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
});

test('returns the cached copy and its page count without rendering a page', async () => {
  pdfThumbnailModule.getPageCount.mockResolvedValue(3);

  const result = await pickFile();

  expect(result).toEqual({ kind: 'picked', document: DOCUMENT });
  expect(pdfThumbnailModule.generate).not.toHaveBeenCalled();
});

test('reports a cancelled pick', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pdfRenderer.pickDocument()).toEqual({ kind: 'canceled' });
});

test.each([
  ['FILE_LOCKED', 'locked'],
  ['FILE_CORRUPT', 'corrupt'],
])('reports %s as %s', async (code, kind) => {
  pdfThumbnailModule.getPageCount.mockRejectedValue(createNativeError(code));

  expect(await pickFile()).toEqual({ kind });
});

test('reports a document with no pages as empty', async () => {
  pdfThumbnailModule.getPageCount.mockResolvedValue(0);

  expect(await pickFile()).toEqual({ kind: 'empty' });
});

test('reports a file of zero bytes as empty, not corrupt', async () => {
  pdfThumbnailModule.getPageCount.mockRejectedValue(createNativeError('FILE_CORRUPT'));

  expect(await pickFile('')).toEqual({ kind: 'empty' });
});

test('rejects any other failure', async () => {
  pdfThumbnailModule.getPageCount.mockRejectedValue(createNativeError('FILE_NOT_FOUND'));

  await expect(pickFile()).rejects.toThrow('FILE_NOT_FOUND');
});

test('renders the requested page', async () => {
  const page = { uri: 'file:///mock/cache/story-pdf-thumbnail-2-7.jpg', width: 1697, height: 2400 };
  pdfThumbnailModule.generate.mockResolvedValue(page);

  expect(await pdfRenderer.renderPage(DOCUMENT, 2)).toEqual(page);
  expect(pdfThumbnailModule.generate).toHaveBeenCalledWith(DOCUMENT.uri, 2, 85);
});

test('rejects an unreadable page', async () => {
  pdfThumbnailModule.generate.mockRejectedValue(createNativeError('INTERNAL_ERROR'));

  await expect(pdfRenderer.renderPage(DOCUMENT, 0)).rejects.toThrow('INTERNAL_ERROR');
});
