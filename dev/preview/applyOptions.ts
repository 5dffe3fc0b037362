import samplePage from '../assets/sample-page.json';
import type { StandIns } from '../stand-ins/createStandIns';
import type { PreviewOptions } from './previewOptions';

const LONG_PDF_PAGE_COUNT = 46;
const SHORT_PDF_PAGE_COUNT = 3;

export function applyOptions(standIns: StandIns, options: PreviewOptions): void {
  const { billing, fileStorage, imageSource, ocr, pdfRenderer, recognizer, synthesizer } = standIns;
  const { camera, pdf, voice } = options;
  billing.mode = options.billing;
  fileStorage.isFull = options.storage === 'full';
  recognizer.permission = options.microphone;
  recognizer.state = options.recognizer;
  synthesizer.voiceStatus = voice === 'withoutBoundaries' ? 'available' : voice;
  imageSource.outcome = camera === 'noText' ? 'picked' : camera;
  ocr.lines = camera === 'noText' ? [] : samplePage.lines;
  pdfRenderer.outcome = pdf === 'long' || pdf === 'unreadablePage' ? 'picked' : pdf;
  pdfRenderer.pageCount = pdf === 'long' ? LONG_PDF_PAGE_COUNT : SHORT_PDF_PAGE_COUNT;
  pdfRenderer.unreadablePageIndexes = pdf === 'unreadablePage' ? [1] : [];
}
