import type { CharRange } from '../text/types';

/** A rectangle in fractions (0 to 1) of the image's size, from its top left corner. */
export interface Box {
  x: number;
  y: number;
  w: number;
  h: number;
}

export interface ImageSize {
  width: number;
  height: number;
}

export interface OcrWord {
  text: string;
  box: Box;
}

export interface OcrLine {
  text: string;
  box: Box;
  words: readonly OcrWord[];
}

export interface OcrPage extends ImageSize {
  lines: readonly OcrLine[];
}

/** The position of some characters of a passage. A word split over two lines has two. */
export interface WordBox extends CharRange, Box {
  imageIndex: number;
}

/** The part of one sentence that lies on one printed line. */
export interface SentenceBox extends Box {
  imageIndex: number;
  sentenceIndex: number;
  text: string;
}

/** A text and the positions of its words, which are sorted by `charStart`. */
export interface PositionedText {
  text: string;
  wordBoxes: readonly WordBox[];
}
