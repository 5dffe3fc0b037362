import { getMedian } from '../../utils/getQuantile';
import { splitWhere } from '../splitWhere';
import { isColumnWide, isCrossing, splitSides } from './findGutter';
import { getBodyTypeSize, getTypeSize, isLargerType } from './getTypeSize';
import { getHorizontalGap, getPitches } from './rectangles';
import type { Line } from './types';

/** Consecutive rows of a page that are either set in columns or read straight across. */
interface Section {
  lines: Line[];
  hasColumns: boolean;
}

const BAND_PITCH_RATIO = 1.7;
const MAXIMUM_HEADER_LINE_COUNT = 3;
/** These two distances are in line heights. */
const MINIMUM_SINGLE_ROW_GUTTER = 4;
const MAXIMUM_ROW_OFFSET = 1.5;
const SPEAKER_PATTERN = /[:：]$/;

function hasColumns(lines: readonly Line[], gutter: number, minimumRowCount: number): boolean {
  const [leftLines, rightLines] = splitSides(lines.filter(isColumnWide), gutter);
  if (Math.max(leftLines.length, rightLines.length) < minimumRowCount) return false;
  if (leftLines.every((line) => SPEAKER_PATTERN.test(line.text))) return false;

  const isSingleRow = leftLines.length === 1 && rightLines.length === 1;
  const minimumGap = isSingleRow ? MINIMUM_SINGLE_ROW_GUTTER : 0;
  return leftLines.some((left) =>
    rightLines.some(
      (right) =>
        Math.abs(left.centerY - right.centerY) < left.height * MAXIMUM_ROW_OFFSET &&
        getHorizontalGap(left, right) > left.height * minimumGap,
    ),
  );
}

/** Separates a short header or footer, which need not reach the gutter, from the columns. */
function splitOuterBands(lines: Line[], gutter: number): Line[][] {
  const pitch = getMedian(splitSides(lines.filter(isColumnWide), gutter).flatMap(getPitches));
  const bodySize = getBodyTypeSize(lines);
  const bands = splitWhere(lines, (line, next) => {
    const distance = next.centerY - line.centerY;
    const isBelowHeading = distance > line.height && isLargerType(getTypeSize(line), bodySize);
    return isBelowHeading || distance > pitch * BAND_PITCH_RATIO;
  });
  const isBody = (band: Line[]): boolean =>
    band.length > MAXIMUM_HEADER_LINE_COUNT || hasColumns(band, gutter, 1);
  const start = bands.findIndex(isBody);
  const end = bands.findLastIndex(isBody) + 1;
  if (start < 0) return [lines];
  return [bands.slice(0, start).flat(), bands.slice(start, end).flat(), bands.slice(end).flat()];
}

/** Splits the sorted `lines` wherever text starts or stops crossing `gutter`. */
export function findSections(lines: readonly Line[], gutter: number): Section[] {
  // Among lines that cross, a gap in one or two rows is a stretched space or a blank.
  const crossingCount = lines.filter((line) => isCrossing(line, gutter)).length;
  const minimumRowCount = Math.min(crossingCount, 2) + 1;

  return splitWhere(lines, (line, next) => isCrossing(line, gutter) !== isCrossing(next, gutter))
    .flatMap((run) => splitOuterBands(run, gutter))
    .filter((run) => run.length > 0)
    .map((run) => ({ lines: run, hasColumns: hasColumns(run, gutter, minimumRowCount) }));
}
