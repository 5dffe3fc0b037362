import type { StoreApi } from 'zustand';

import { MAXIMUM_PAGE_COUNT } from '../../domain/passages/passage';
import type { Language } from '../../domain/text/language';
import type { ImageEdit, ImageFile } from '../../services/image-source/ImageSource';
import type { PdfDocument } from '../../services/pdf-renderer/PdfRenderer';
import type { AppContext } from '../AppContext';
import { appendPages, clearPages } from './draftChanges';
import type {
  ImportFailure,
  ImportPhase,
  ImportSource,
  ImportState,
  ScannedPage,
} from './importState';
import { recognizePages, type PageSource } from './recognizePages';

export interface ScanActions {
  /** Opens the camera, the photo library or the file picker. */
  pickPage: () => void;
  recognizePhoto: (image: ImageFile, edit: ImageEdit) => void;
  recognizeDocument: (document: PdfDocument, firstPageIndex: number) => void;
  /** Replaces the recognised text, and any edits, with that of `pages` in `language`. */
  recognizeAgain: (pages: readonly ScannedPage[], language: Language) => void;
  /** Abandons the current step. It returns to Review if there is a page, and else ends the import. */
  cancelStep: () => void;
}

export function createScanActions(
  context: AppContext,
  source: ImportSource,
  store: StoreApi<ImportState>,
): ScanActions {
  const { imageSource, ocr, pdfRenderer } = context.services;
  let stepController: AbortController | undefined;

  function reportFailure(failure: ImportFailure, pages?: readonly ScannedPage[]): void {
    store.setState({ phase: { kind: 'failed', failure, pages } });
  }

  function cancelStep(): void {
    stepController?.abort();
    store.setState(({ pages }) => ({
      phase: { kind: pages.length > 0 ? 'reviewing' : 'canceled' },
    }));
  }

  /** Runs `step` unless one is running. Its files stay in the cache until it has ended. */
  function runStep(step: (signal: AbortSignal) => Promise<void>): void {
    if (stepController && !stepController.signal.aborted) return;
    const controller = new AbortController();
    stepController = controller;
    const releaseFiles = context.temporaryFiles.retainFiles();
    void step(controller.signal)
      .catch(() => !controller.signal.aborted && reportFailure('unreadable'))
      .finally(() => {
        controller.abort();
        releaseFiles();
      });
  }

  /** `baseState` is what the pages are appended to. It takes effect only if they have text. */
  async function runPageRecognition(
    sources: PageSource[],
    baseState: ImportState,
    signal: AbortSignal,
  ): Promise<void> {
    const { pages, unreadablePageNumbers } = await recognizePages(ocr, {
      sources,
      language: baseState.language,
      signal,
      onPageStart: (pageIndex) =>
        store.setState({ phase: { kind: 'recognizing', pageIndex, pageCount: sources.length } }),
    });
    if (signal.aborted) return;
    if (pages.length === 0) return reportFailure('unreadable');

    const state = appendPages(baseState, pages);
    if (!state.blocks.some((block) => block.imageIndex >= baseState.pages.length))
      return reportFailure('noText', pages);
    store.setState({
      ...state,
      unreadablePageNumbers: [...baseState.unreadablePageNumbers, ...unreadablePageNumbers],
    });
  }

  function runDocumentRecognition(
    document: PdfDocument,
    firstPageIndex: number,
    signal: AbortSignal,
  ): Promise<void> {
    const length = Math.min(MAXIMUM_PAGE_COUNT, document.pageCount - firstPageIndex);
    const sources = Array.from({ length }, (_, offset) => ({
      pageNumber: firstPageIndex + offset + 1,
      loadImage: () => pdfRenderer.renderPage(document, firstPageIndex + offset),
    }));
    return runPageRecognition(sources, store.getState(), signal);
  }

  async function pickDocument(signal: AbortSignal): Promise<void> {
    const result = await pdfRenderer.pickDocument();
    if (signal.aborted) return;
    if (result.kind === 'canceled') return cancelStep();
    if (result.kind !== 'picked') return reportFailure(result.kind);
    if (result.document.pageCount <= MAXIMUM_PAGE_COUNT)
      return runDocumentRecognition(result.document, 0, signal);
    store.setState({ phase: { kind: 'choosingPages', document: result.document } });
  }

  async function pickImage(previousPhase: ImportPhase, signal: AbortSignal): Promise<void> {
    const result = await imageSource.pickImage(source === 'camera' ? 'camera' : 'photo');
    if (signal.aborted) return;
    if (result.kind === 'canceled' && previousPhase.kind === 'cropping')
      return store.setState({ phase: previousPhase });
    if (result.kind === 'canceled') return cancelStep();
    if (result.kind === 'permissionDenied') return reportFailure(result.kind);
    store.setState({ phase: { kind: 'cropping', image: result.image } });
  }

  return {
    cancelStep,
    pickPage: () =>
      runStep((signal) => {
        const { phase } = store.getState();
        store.setState({ phase: { kind: 'picking' } });
        return source === 'pdf' ? pickDocument(signal) : pickImage(phase, signal);
      }),
    recognizeDocument: (document, firstPageIndex) =>
      runStep((signal) => runDocumentRecognition(document, firstPageIndex, signal)),
    recognizePhoto: (image, edit) =>
      runStep((signal) => {
        const state = store.getState();
        const isUnchanged = edit.crop === null && edit.rotationDegrees === 0;
        const loadImage = (): Promise<ImageFile> =>
          isUnchanged ? Promise.resolve(image) : imageSource.editImage(image, edit);
        return runPageRecognition(
          [{ pageNumber: state.pages.length + 1, loadImage }],
          state,
          signal,
        );
      }),
    recognizeAgain: (pages, language) =>
      runStep((signal) => {
        const sources = pages.map((page, index) => ({
          pageNumber: index + 1,
          loadImage: () => Promise.resolve(page),
        }));
        return runPageRecognition(sources, clearPages(store.getState(), language), signal);
      }),
  };
}
