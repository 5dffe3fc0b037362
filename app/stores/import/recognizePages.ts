import type { Language } from '../../domain/text/language';
import type { ImageFile } from '../../services/image-source/ImageSource';
import type { Ocr } from '../../services/ocr/Ocr';
import type { ScannedPage } from './importState';

export interface PageSource {
  pageNumber: number;
  loadImage: () => Promise<ImageFile>;
}

interface RecognitionRequest {
  sources: readonly PageSource[];
  language: Language;
  signal: AbortSignal;
  onPageStart: (pageIndex: number) => void;
}

export interface RecognizedPages {
  pages: ScannedPage[];
  unreadablePageNumbers: number[];
}

/** Reads one page at a time, so that only one is in memory. A page that fails is reported and skipped. */
export async function recognizePages(
  ocr: Ocr,
  request: RecognitionRequest,
): Promise<RecognizedPages> {
  const result: RecognizedPages = { pages: [], unreadablePageNumbers: [] };
  for (const [pageIndex, { pageNumber, loadImage }] of request.sources.entries()) {
    if (request.signal.aborted) break;
    request.onPageStart(pageIndex);
    try {
      const image = await loadImage();
      result.pages.push({ ...image, lines: await ocr.recognizeText(image, request.language) });
    } catch {
      result.unreadablePageNumbers.push(pageNumber);
    }
  }
  return result;
}
