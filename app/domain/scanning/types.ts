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

/** A printed line. Its word boxes index its own text. */
export interface BlockLine extends PositionedText {
  /** Whether the line ends only because it reached the margin, so that the text continues. */
  isWrapped: boolean;
}

/** A paragraph, heading or instruction, which the learner can leave out as a whole. */
export interface TextBlock {
  id: string;
  imageIndex: number;
  box: Box;
  text: string;
  isHeading: boolean;
  lines: readonly BlockLine[];
}
