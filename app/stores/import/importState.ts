import type { PassageSource } from '../../domain/passages/passage';
import { composeText } from '../../domain/scanning/composeText';
import { layOutPages } from '../../domain/scanning/layOutPages';
import type { OcrPage, PositionedText, TextBlock } from '../../domain/scanning/types';
import type { Language } from '../../domain/text/language';
import { mergeTextChange } from '../../domain/text/mergeTextChange';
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
  | { kind: 'cancelled' }
  | { kind: 'saving' }
  | { kind: 'saved' };

export type ScannedPage = ImageFile & OcrPage;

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
  excludedBlockIds: readonly string[];
  /** The included blocks as they were recognised, without the learner's edits. */
  recognized: PositionedText;
}

export const NOTHING_RECOGNIZED: PositionedText = { text: '', wordBoxes: [] };

/** Returns `state` with its text derived from `blocks` again, and the learner's edits kept. */
function recomposeText(state: ImportState, addedText = ''): ImportState {
  const includedBlocks = state.blocks.filter((block) => !state.excludedBlockIds.includes(block.id));
  const recognized = composeText(includedBlocks, state.language);
  const mergedText = mergeTextChange(state.recognized.text, recognized.text, state.text);
  return { ...state, recognized, text: mergedText ?? state.text + addedText };
}

export function toggleBlock(state: ImportState, blockId: string): ImportState {
  const excludedBlockIds = state.excludedBlockIds.includes(blockId)
    ? state.excludedBlockIds.filter((id) => id !== blockId)
    : [...state.excludedBlockIds, blockId];
  return recomposeText({ ...state, excludedBlockIds });
}

export function appendPages(state: ImportState, addedPages: readonly ScannedPage[]): ImportState {
  const pages = [...state.pages, ...addedPages];
  const blocks = layOutPages(pages, state.language);
  const addedBlocks = blocks.filter((block) => block.imageIndex >= state.pages.length);
  const addedText = addedBlocks.map((block) => `\n\n${block.text}`).join('');
  return recomposeText({ ...state, pages, blocks, phase: { kind: 'reviewing' } }, addedText);
}

/** Returns `state` as it was before any page was read, in `language`. */
export function clearPages(state: ImportState, language: Language): ImportState {
  return {
    ...state,
    language,
    text: '',
    pages: [],
    blocks: [],
    excludedBlockIds: [],
    recognized: NOTHING_RECOGNIZED,
  };
}

export function hasUnsavedWork({ phase, text, pages }: ImportState): boolean {
  return phase.kind !== 'saved' && (text.trim() !== '' || pages.length > 0);
}
