import { mergeBoxes } from '../mergeBoxes';
import { splitWhere } from '../splitWhere';
import type { OcrLine, OcrPage } from '../types';
import { getCenterY, getGapX, isOutermost } from './isOutermost';

const PAGE_NUMBER_PATTERN =
  /^[-–—~·•([ ]*(?:(?:page|página|pág\.|p\.|第) ?)?[\d０-９]{1,4}(?: ?(?:\/|of|de|sur) ?\d{1,4})? ?(?:页|頁|쪽|ページ)?[-–—~·•)\] ]*$/i;
/** A number this close to other text, in its own heights, belongs to that text. */
const LABEL_DISTANCE = 2.5;

function isNear(number: Pick<OcrLine, 'box'>, other: Pick<OcrLine, 'box'>, page: OcrPage): boolean {
  return getGapX(number.box, other.box) * page.width < number.box.h * page.height * LABEL_DISTANCE;
}

/** Separates a number from a distant running head or facing number that was read as its line. */
function splitOffNumbers(line: OcrLine, page: OcrPage): OcrLine[] {
  if (!/^\d/.test(line.text) && !/\d/.test(line.text.slice(-1))) return [line];
  const runs = splitWhere(line.words, (word, next) =>
    /^\d+$/.test(word.text)
      ? !isNear(word, next, page)
      : /^\d+$/.test(next.text) && !isNear(next, word, page),
  );
  if (runs.length < 2) return [line];
  return runs.map((words) => ({
    text: words.map((word) => word.text).join(' '),
    box: words.map((word) => word.box).reduce(mergeBoxes),
    words,
  }));
}

function isLabel(number: OcrLine, textLines: readonly OcrLine[], page: OcrPage): boolean {
  return textLines.some(
    (line) =>
      Math.abs(getCenterY(line.box) - getCenterY(number.box)) < number.box.h / 2 &&
      isNear(number, line, page),
  );
}

/** Returns `page` without the numbers that stand alone above or below its text. */
export function removePageNumbers(page: OcrPage): OcrPage {
  const lines = page.lines.flatMap((line) => splitOffNumbers(line, page));
  const numbers = new Set(lines.filter((line) => PAGE_NUMBER_PATTERN.test(line.text)));
  const textLines = lines.filter((line) => !numbers.has(line));
  const isPageNumber = (line: OcrLine): boolean =>
    numbers.has(line) && !isLabel(line, textLines, page) && isOutermost(line, textLines);
  return { ...page, lines: lines.filter((line) => !isPageNumber(line)) };
}
