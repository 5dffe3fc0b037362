import { isCharacterLanguage, type Language } from '../../text/language';
import { getQuantile } from '../../utils/getQuantile';
import type { OcrLine, OcrPage } from '../types';
import { createLine } from './createLine';
import { estimateTilt } from './estimateTilt';
import { createFrame } from './frame';
import { readWords } from './readWords';
import { splitWhere } from '../splitWhere';
import type { Flow, Line, Word } from './types';

/** A gap between words of this many line heights may be a gutter that the recogniser crossed. */
const MINIMUM_GUTTER_WIDTH = 1.2;
const MINIMUM_GUTTER_RATIO = 1.5;
const SPACE_QUANTILE = 0.2;
const ELONGATION_RATIO = 1.5;

function splitAtGaps(line: Line, language: Language): Line[] {
  const splitWords = (maximumGap: number): Word[][] =>
    splitWhere(line.words, (word, next) => next.left - word.right > maximumGap);
  const minimumGutter = line.height * MINIMUM_GUTTER_WIDTH;
  if (splitWords(minimumGutter).length === 1) return [line];

  // The spaces of a justified line are wide too, but they are all alike.
  const gaps = line.words
    .slice(1)
    .map((word, index) => word.left - (line.words[index]?.right ?? 0));
  const spaceWidth = gaps.length > 2 ? getQuantile(gaps, SPACE_QUANTILE) : 0;
  const runs = splitWords(Math.max(minimumGutter, spaceWidth * MINIMUM_GUTTER_RATIO));
  return runs.map((words) => createLine(words, language));
}

function createFlow(page: OcrPage, isVertical: boolean, language: Language): Flow {
  const tilt = estimateTilt(page.lines, createFrame(page, isVertical, 0));
  const frame = createFrame(page, isVertical, tilt);
  const lines = page.lines.flatMap((line) =>
    splitAtGaps(createLine(readWords(line, frame), language), language),
  );
  return { frame, lines };
}

function findVerticalLines(page: OcrPage): Set<OcrLine> {
  const getAspectRatio = ({ box }: OcrLine): number => (box.h * page.height) / (box.w * page.width);
  const longLines = page.lines.filter((line) => line.text.length > 1);
  const tallLines = longLines.filter((line) => getAspectRatio(line) > ELONGATION_RATIO);
  if (tallLines.length * 2 <= longLines.length) return new Set(tallLines);
  // A line of one character has no direction, and follows the majority.
  const isVertical = (line: OcrLine): boolean => line.text.length === 1 || getAspectRatio(line) > 1;
  return new Set(page.lines.filter(isVertical));
}

function getTop(lines: readonly OcrLine[]): number {
  return Math.min(...lines.map((line) => line.box.y));
}

/** Returns the horizontal and the vertical text of `page`, whichever starts higher first. */
export function createFlows(page: OcrPage, language: Language): Flow[] {
  const verticalLines = isCharacterLanguage(language) ? findVerticalLines(page) : new Set();
  return [false, true]
    .map((isVertical) => ({
      isVertical,
      lines: page.lines.filter((line) => verticalLines.has(line) === isVertical),
    }))
    .filter(({ lines }) => lines.length > 0)
    .sort((first, second) => getTop(first.lines) - getTop(second.lines))
    .map(({ isVertical, lines }) => createFlow({ ...page, lines }, isVertical, language));
}
