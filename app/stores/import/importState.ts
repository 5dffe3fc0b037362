import type { PassageSource } from '../../domain/passages/passage';
import type { OcrPage, PositionedText, TextBlock } from '../../domain/scanning/types';
import type { Language } from '../../domain/text/language';
import type { ImageFile } from '../../services/image-source/ImageSource';
import type { PdfDocument } from '../../services/pdf-renderer/PdfRenderer';

export type ImportSource = Exclude<PassageSource, 'library'>;

export type ImportFailure =
  'permissionDenied' | 'noText' | 'locked' | 'corrupt' | 'empty' | 'unreadable';

export type ImportPhase =
  | { kind: 'picking' }
  | { kind: 'cropping'; image: ImageFile }
  | { kind: 'choosingPages'; document: PdfDocument }
  | { kind: 'recognizing'; pageIndex: number; pageCount: number }
  | { kind: 'reviewing' }
  /** `pages` are the pages without text, which another language might still read. */
  | { kind: 'failed'; failure: ImportFailure; pages?: readonly ScannedPage[] }
  | { kind: 'canceled' }
  | { kind: 'saving' }
  | { kind: 'saved' };

export type ScannedPage = ImageFile & OcrPage;

/** A block that is left out, with the editor's text before and after, to restore its edits. */
export interface ExcludedBlock {
  id: string;
  textWithBlock: string;
  textWithoutBlock: string;
}

export interface ImportState {
  phase: ImportPhase;
  title: string;
  language: Language;
  /** The text in the editor. */
  text: string;
  pages: readonly ScannedPage[];
  /** The one-based numbers of the PDF pages that could not be read. */
  unreadablePageNumbers: readonly number[];
  blocks: readonly TextBlock[];
  excludedBlocks: readonly ExcludedBlock[];
  /** The included blocks as they were recognised, without the learner's edits. */
  recognized: PositionedText;
}

export const NOTHING_RECOGNIZED: PositionedText = { text: '', wordBoxes: [] };

export function hasUnsavedWork({ phase, text, pages }: ImportState): boolean {
  return phase.kind !== 'saved' && (text.trim() !== '' || pages.length > 0);
}
