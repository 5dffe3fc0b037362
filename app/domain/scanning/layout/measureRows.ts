import { getDisplayWidth } from '../../text/getDisplayWidth';
import { SENTENCE_END_PATTERN } from '../../text/lineFeatures';
import { getQuantile } from '../../utils/getQuantile';
import { isColumnWide } from './findGutter';
import { getBodyTypeSize, getTypeSize, isLargerType } from './getTypeSize';
import { getPitches } from './rectangles';
import type { Line } from './types';

/** A line of a column, and how it relates to its neighbours. */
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

/** These four distances are in line heights. */
const MINIMUM_INDENT = 0.7;
const MINIMUM_PROSE_LENGTH = 10;
const HEADING_PITCH = 1.5;
const MAXIMUM_PITCH = 3.6;
const BODY_PITCH_QUANTILE = 0.3;
const PARAGRAPH_PITCH_RATIO = 1.28;
/** These two widths are in Latin characters. The tolerance allows for a space and uneven letters. */
const FIT_TOLERANCE = 5;
const UNKNOWN_WORD_WIDTH = 10;
const FIRST_WORD_PATTERN = /^(?:[!-\u2fff\uac00-\ud7af]+|.)/;
/** Patterns that are anchored at the end are much faster on a suffix. */
const SUFFIX_LENGTH = 6;

function endsSentence(line: Line): boolean {
  return SENTENCE_END_PATTERN.test(line.text.slice(-SUFFIX_LENGTH));
}

/** Returns the distance between the lines of a paragraph, measured within sentences if possible. */
function getBodyPitch(columns: readonly (readonly Line[])[]): number {
  const innerPitches = columns.flatMap((column) =>
    getPitches(column).filter((_, index) => column[index] && !endsSentence(column[index])),
  );
  const pitches = innerPitches.length > 1 ? innerPitches : columns.flatMap(getPitches);
  return getQuantile(pitches, BODY_PITCH_QUANTILE);
}

/** Returns whether two long lines end together, as they do beside a picture. */
function hasCommonEdge(line: Line, otherLine: Line | undefined): boolean {
  return (
    otherLine !== undefined &&
    Math.abs(line.right - otherLine.right) < line.height &&
    line.right - line.left > line.height * MINIMUM_PROSE_LENGTH
  );
}

function getRequiredWidth(nextLine: Line | undefined): number {
  const word = nextLine && FIRST_WORD_PATTERN.exec(nextLine.text)?.[0];
  return (word ? getDisplayWidth(word) : UNKNOWN_WORD_WIDTH) + FIT_TOLERANCE;
}

/** Returns the right margin of `column`, or Infinity for a list of words, which has none. */
function getRightEdge(column: readonly Line[]): number {
  const wideLines = column.filter(isColumnWide);
  if (wideLines.length === 0 && !column.some(endsSentence)) return Infinity;
  return Math.max(...(wideLines.length > 0 ? wideLines : column).map((line) => line.right));
}

/** Returns the rows of each of `columns`. */
export function measureRows(columns: readonly (readonly Line[])[]): Row[][] {
  const bodySize = getBodyTypeSize(columns.flat());
  const bodyPitch = Math.min(getBodyPitch(columns), bodySize.height * MAXIMUM_PITCH);

  return columns.map((column) => {
    const rightEdge = getRightEdge(column);
    return column.map((line, index) => {
      const previousLine = column[index - 1];
      const nextLine = column[index + 1];
      const size = getTypeSize(line);
      const isLarge = isLargerType(size, bodySize);
      const pitch = isLarge ? Math.max(bodyPitch, line.height * HEADING_PITCH) : bodyPitch;
      const tolerance = isColumnWide(line)
        ? getRequiredWidth(nextLine) * size.advance
        : line.height;
      return {
        line,
        endsSentence: endsSentence(line),
        isLarge,
        isIndented: line.left - (previousLine ?? line).left > bodySize.height * MINIMUM_INDENT,
        isFull:
          rightEdge - line.right < tolerance ||
          hasCommonEdge(line, nextLine) ||
          hasCommonEdge(line, previousLine),
        hasSpaceBelow: (nextLine ?? line).centerY - line.centerY > pitch * PARAGRAPH_PITCH_RATIO,
      };
    });
  });
}
