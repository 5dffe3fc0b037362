import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import PdfThumbnail from 'react-native-pdf-thumbnail';

import type { PdfPickResult, PdfRenderer } from './PdfRenderer';

const JPEG_QUALITY_PERCENT = 85;

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

/** `getPageCount` and its error codes come from the library's patch. */
async function openDocument(uri: string): Promise<PdfPickResult> {
  if (new File(uri).size === 0) return { kind: 'empty' };
  try {
    const pageCount = await PdfThumbnail.getPageCount(uri);
    return pageCount > 0 ? { kind: 'picked', document: { uri, pageCount } } : { kind: 'empty' };
  } catch (error) {
    if (hasErrorCode(error, 'FILE_LOCKED')) return { kind: 'locked' };
    if (hasErrorCode(error, 'FILE_CORRUPT')) return { kind: 'corrupt' };
    throw error;
  }
}

export function createDevicePdfRenderer(): PdfRenderer {
  return {
    async pickDocument() {
      // The iOS renderer opens only a file:// URI, which the copy has.
      const result = await getDocumentAsync({
        type: 'application/pdf',
        copyToCacheDirectory: true,
      });
      const asset = result.assets?.[0];
      return asset ? openDocument(asset.uri) : { kind: 'canceled' };
    },

    renderPage: (document, pageIndex) =>
      PdfThumbnail.generate(document.uri, pageIndex, JPEG_QUALITY_PERCENT),
  };
}
