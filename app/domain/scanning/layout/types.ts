import type { Box, ImageSize } from '../types';

/**
 * The coordinate system in which a page is read: pixels, without tilt, and with lines that run left
 * to right and follow each other downwards. Vertical text is turned a quarter to match.
 */
export interface Frame extends ImageSize {
  isVertical: boolean;
  /** The sine and cosine of the clockwise tilt. */
  sine: number;
  cosine: number;
}

/** A rectangle in a `Frame`. */
export interface Rectangle {
  left: number;
  right: number;
  centerY: number;
  height: number;
}

export interface Word extends Rectangle {
  text: string;
  hasLeadingSpace: boolean;
  box: Box;
}

/** Adjacent words on one baseline. `height` is that of its taller words. */
export interface Line extends Rectangle {
  text: string;
  words: readonly Word[];
}

/** The lines of a page that share a writing direction. */
export interface Flow {
  frame: Frame;
  lines: readonly Line[];
}

export interface Paragraph {
  rows: readonly { line: Line; isWrapped: boolean }[];
  isHeading: boolean;
}
