import { getWidth, SENTENCE_END_PATTERN } from '../../text/unwrapLines';
import { getQuantile } from './getQuantile';
import { getMedianTypeSize, getTypeSize, isLargerType } from './getTypeSize';
import type { Line } from './types';

/** A line of a column, and how it relates to the line that follows it. */
export interface Row {
  line: Line;
  endsSentence: boolean;
  /** Whether its type is larger than the page's body text. */
  isLarge: boolean;
  /** Whether it starts further right than the line above. */
  isIndented: boolean;
  /** Whether the next line's first word would not have fitted on it. */
  isFull: boolean;
  hasSpaceBelow: boolean;
}

/** Distances are in line heights. */
const MINIMUM_INDENT = 0.7;
const MAXIMUM_PITCH = 3.6;
const PARAGRAPH_PITCH_RATIO = 1.28;
/** Widths are in Latin characters. The tolerance allows for a space and for uneven letters. */
const FIT_TOLERANCE = 5;
const UNKNOWN_WORD_WIDTH = 6;
const FIRST_WORD_PATTERN = /^(?:[!-\u2fff\uac00-\ud7af]+|.)/;

function getFirstWordWidth(line: Line | undefined): number {
  const word = line && FIRST_WORD_PATTERN.exec(line.text)?.[0];
  return word ? getWidth(word) : UNKNOWN_WORD_WIDTH;
}

function getPitches(column: readonly Line[]): number[] {
  return column.slice(1).map((line, index) => line.centerY - (column[index]?.centerY ?? 0));
}

/** Returns the rows of each of `columns`. */
export function measureRows(columns: readonly (readonly Line[])[]): Row[][] {
  const sizeByLine = new Map(columns.flat().map((line) => [line, getTypeSize(line)]));
  const longestLines = [...sizeByLine].sort(
    ([first], [second]) => second.text.length - first.text.length,
  );
  const bodySize = getMedianTypeSize(
    longestLines.slice(0, Math.ceil(longestLines.length / 2)).map(([, size]) => size),
  );
  const bodyPitch = Math.min(
    getQuantile(columns.flatMap(getPitches), 0.3),
    bodySize.height * MAXIMUM_PITCH,
  );

  return columns.map((column) => {
    const rightEdge = Math.max(...column.map((line) => line.right));
    return column.map((line, index) => {
      const size = sizeByLine.get(line) ?? bodySize;
      const nextLine = column[index + 1];
      const isLarge = isLargerType(size, bodySize);
      const pitch = isLarge ? Math.max(bodyPitch, line.height * 1.5) : bodyPitch;
      const indent = line.left - (column[index - 1] ?? line).left;
      return {
        line,
        endsSentence: SENTENCE_END_PATTERN.test(line.text.slice(-8)),
        isLarge,
        isIndented: indent > bodySize.height * MINIMUM_INDENT,
        isFull:
          rightEdge - line.right < (getFirstWordWidth(nextLine) + FIT_TOLERANCE) * size.advance,
        hasSpaceBelow:
          nextLine !== undefined && nextLine.centerY - line.centerY > pitch * PARAGRAPH_PITCH_RATIO,
      };
    });
  });
}
