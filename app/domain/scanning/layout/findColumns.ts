import { findGutter, isColumnWide } from './findGutter';
import { getHorizontalGap, getPitches, sortByRow } from './frame';
import { getMedian } from './getQuantile';
import { splitWhere } from '../splitWhere';
import type { Frame, Line } from './types';

const BAND_PITCH_RATIO = 1.7;
/** In line heights. */
const MINIMUM_SINGLE_ROW_GUTTER = 4;
const MAXIMUM_HEADER_LINE_COUNT = 3;
const SPEAKER_PATTERN = /[:：]$/;

interface Section {
  lines: Line[];
  hasColumns: boolean;
}

function splitSides(lines: readonly Line[], gutter: number): [Line[], Line[]] {
  return [lines.filter((line) => line.left < gutter), lines.filter((line) => line.left >= gutter)];
}

function isCrossing(line: Line, gutter: number): boolean {
  return line.left < gutter && line.right > gutter;
}

function hasColumns(lines: readonly Line[], gutter: number): boolean {
  const [leftLines, rightLines] = splitSides(lines.filter(isColumnWide), gutter);
  if (leftLines.every((line) => SPEAKER_PATTERN.test(line.text))) return false;
  const hasSeveralRows = leftLines.length > 1 && rightLines.length > 1;
  return leftLines.some((left) =>
    rightLines.some(
      (right) =>
        Math.abs(left.centerY - right.centerY) < left.height * 1.5 &&
        (hasSeveralRows || getHorizontalGap(left, right) > left.height * MINIMUM_SINGLE_ROW_GUTTER),
    ),
  );
}

/** Separates a short header or footer, which need not reach the gutter, from the columns. */
function splitOuterBands(lines: Line[], gutter: number): Line[][] {
  const pitch = getMedian(splitSides(lines.filter(isColumnWide), gutter).flatMap(getPitches));
  const bands = splitWhere(
    lines,
    (line, next) => next.centerY - line.centerY > pitch * BAND_PITCH_RATIO,
  );
  const isBody = (band: Line[]): boolean =>
    band.length > MAXIMUM_HEADER_LINE_COUNT || hasColumns(band, gutter);
  const start = bands.findIndex(isBody);
  const end = bands.findLastIndex(isBody) + 1;
  if (start < 0) return [lines];
  return [bands.slice(0, start).flat(), bands.slice(start, end).flat(), bands.slice(end).flat()];
}

function findSections(lines: readonly Line[], gutter: number): Section[] {
  const runs = splitWhere(
    lines,
    (line, next) => isCrossing(line, gutter) !== isCrossing(next, gutter),
  );
  return runs
    .flatMap((run) => splitOuterBands(run, gutter))
    .filter((run) => run.length > 0)
    .map((run) => ({ lines: run, hasColumns: hasColumns(run, gutter) }));
}

function splitColumns(lines: readonly Line[]): Line[][] {
  const gutter = findGutter(lines);
  if (gutter === undefined) return [[...lines]];
  const sections = findSections(lines, gutter);
  return splitWhere(sections, (section, next) => section.hasColumns || next.hasColumns).flatMap(
    (group) => {
      const groupLines = group.flatMap((section) => section.lines);
      return group[0]?.hasColumns
        ? splitSides(groupLines, gutter).flatMap(splitColumns)
        : [groupLines];
    },
  );
}

/** Returns the x position of the spine if the image shows two facing pages of horizontal text. */
function findSpine(lines: readonly Line[], frame: Frame): number | undefined {
  if (frame.isVertical || frame.width <= frame.height) return undefined;
  const spine = (frame.width * frame.cosine + frame.height * frame.sine) / 2;
  if (lines.some((line) => isCrossing(line, spine))) return undefined;
  return splitSides(lines, spine).every((side) => side.some(isColumnWide)) ? spine : undefined;
}

/** Groups `lines` into columns in reading order. The lines of a column are sorted from the top. */
export function findColumns(lines: readonly Line[], frame: Frame): Line[][] {
  const sortedLines = sortByRow(lines);
  const spine = findSpine(sortedLines, frame);
  const pages = spine === undefined ? [sortedLines] : splitSides(sortedLines, spine);
  return pages.flatMap(splitColumns);
}
