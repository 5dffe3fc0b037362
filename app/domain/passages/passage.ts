import type { ImageSize, SentenceBox, WordBox } from '../scanning/types';
import type { Language } from '../text/language';

export const MAXIMUM_TITLE_LENGTH = 80;
export const MAXIMUM_PASSAGE_LENGTH = 5_000;
export const MAXIMUM_PAGE_COUNT = 20;
/** The longest text that Review accepts, which is then split into passages. */
export const MAXIMUM_IMPORT_LENGTH = MAXIMUM_PASSAGE_LENGTH * MAXIMUM_PAGE_COUNT;

export const PASSAGE_SOURCES = ['camera', 'photo', 'pdf', 'paste', 'library'] as const;
export type PassageSource = (typeof PASSAGE_SOURCES)[number];

export interface PassageImage extends ImageSize {
  path: string;
}

/** Times are epoch milliseconds. */
export interface Passage {
  id: string;
  title: string;
  language: Language;
  source: PassageSource;
  text: string;
  wordCount: number;
  images: readonly PassageImage[];
  libraryItemId: string | null;
  createdAt: number;
  updatedAt: number;
}

export interface PassageBoxes {
  sentenceBoxes: readonly SentenceBox[];
  wordBoxes: readonly WordBox[];
}
