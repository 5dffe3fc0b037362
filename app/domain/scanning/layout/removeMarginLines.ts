import type { Box, OcrLine, OcrPage } from '../types';

const PAGE_NUMBER_PATTERN =
  /^[-–—~·•([ ]*(?:(?:page|página|pág\.|p\.|第) ?)?[\d０-９]{1,4}(?: ?(?:\/|of|de|sur) ?\d{1,4})? ?(?:页|頁|쪽|ページ)?[-–—~·•)\] ]*$/i;
/** The fractions of the image's height, at the top and the bottom, that count as a margin. */
const PAGE_NUMBER_MARGIN = 0.2;
const RUNNING_HEAD_MARGIN = 0.1;
/** A number this close to other text, in its own heights, labels that text. */
const LABEL_DISTANCE = 2.5;

function getCenterY(box: Box): number {
  return box.y + box.h / 2;
}

function getGapX(first: Box, second: Box): number {
  return Math.max(first.x, second.x) - Math.min(first.x + first.w, second.x + second.w);
}

/** Returns whether `line` is the first or last of the page, or of its part of the margin. */
function isOutermost(line: OcrLine, otherLines: readonly OcrLine[], margin: number): boolean {
  const centerY = getCenterY(line.box);
  const isInMargin = centerY < margin || centerY > 1 - margin;
  const offsets = otherLines
    .filter((other) => !isInMargin || getGapX(line.box, other.box) < 0)
    .map((other) => getCenterY(other.box) - centerY);
  return offsets.every((offset) => offset <= 0) || offsets.every((offset) => offset >= 0);
}

function isPageNumber(line: OcrLine, page: OcrPage): boolean {
  if (!PAGE_NUMBER_PATTERN.test(line.text)) return false;
  const { box } = line;
  const textLines = page.lines.filter((other) => !PAGE_NUMBER_PATTERN.test(other.text));
  const isLabel = textLines.some(
    (other) =>
      Math.abs(getCenterY(other.box) - getCenterY(box)) < box.h / 2 &&
      getGapX(box, other.box) * page.width < box.h * page.height * LABEL_DISTANCE,
  );
  return !isLabel && isOutermost(line, textLines, PAGE_NUMBER_MARGIN);
}

/** Returns the text, without its page number, of a line that may be a running header or footer. */
function getRunningHeadKey(line: OcrLine, page: OcrPage): string | undefined {
  const centerY = getCenterY(line.box);
  if (centerY > RUNNING_HEAD_MARGIN && centerY < 1 - RUNNING_HEAD_MARGIN) return undefined;
  const otherLines = page.lines.filter((other) => other !== line);
  if (otherLines.length === 0 || !isOutermost(line, otherLines, RUNNING_HEAD_MARGIN))
    return undefined;
  const key = line.text.replace(/^\d+ | \d+$/, '').trim();
  // A repeated sentence is a refrain.
  return /[\p{L}\p{N}]$/u.test(key) ? key : undefined;
}

/** Returns `pages` without blank lines, page numbers and the repeats of a running header or footer. */
export function removeMarginLines(pages: readonly OcrPage[]): OcrPage[] {
  const pageIndexByKey = new Map<string, number>();
  return pages.map((page, pageIndex) => {
    const lines = page.lines.filter((line) => {
      if (line.text.trim() === '' || isPageNumber(line, page)) return false;
      const key = getRunningHeadKey(line, page);
      if (key === undefined) return true;
      if (!pageIndexByKey.has(key)) pageIndexByKey.set(key, pageIndex);
      return pageIndexByKey.get(key) === pageIndex;
    });
    return { ...page, lines };
  });
}
