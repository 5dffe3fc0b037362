import { NativeModules } from 'react-native';

export const pdfThumbnailModule = { getPageCount: jest.fn(), generate: jest.fn() };

/** Returns the library's own JavaScript, linked to `pdfThumbnailModule`. */
export function createPdfThumbnailMock() {
  NativeModules.PdfThumbnail = pdfThumbnailModule;
  return jest.requireActual('react-native-pdf-thumbnail');
}

/** Returns what React Native rejects with for a native `reject(code, …)`. */
export function createNativeError(code: string) {
  return Object.assign(new Error(`Native failure ${code}`), { code });
}
