import { splitWhere } from '../splitWhere';
import { findGutter, isColumnWide, isCrossing, splitSides } from './findGutter';
import { findSections } from './findSections';
import { sortByRow } from './rectangles';
import type { Frame, Line } from './types';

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
