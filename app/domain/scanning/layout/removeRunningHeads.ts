import { TOKEN_CHARACTER_PATTERN } from '../../text/characterClasses';
import type { OcrLine, OcrPage } from '../types';
import { getCenterY, isOutermost } from './isOutermost';

/** The fraction of the image's height, at the top and the bottom, in which a running head lies. */
const MARGIN_HEIGHT = 0.1;

/** Returns the text, without its page number, of a line that may be a running header or footer. */
function getRunningHeadKey(line: OcrLine, page: OcrPage): string | undefined {
  const centerY = getCenterY(line.box);
  if (centerY > MARGIN_HEIGHT && centerY < 1 - MARGIN_HEIGHT) return undefined;
  if (page.lines.length === 1 || !isOutermost(line, page.lines)) return undefined;
  const key = line.text.trim().replace(/^\d+ | \d+$/, '');
  // A repeated sentence is a refrain, and "Lesson 2" after "Lesson 1" is a new heading.
  const isHeading = key !== line.text && !key.includes(' ');
  return !isHeading && TOKEN_CHARACTER_PATTERN.test(key.slice(-1)) ? key : undefined;
}

/** Removes the margin lines that repeat on several pages. The first header stays as the title. */
export function removeRunningHeads(pages: readonly OcrPage[]): OcrPage[] {
  const keysByPage = pages.map((page) => page.lines.map((line) => getRunningHeadKey(line, page)));
  return pages.map((page, pageIndex) => ({
    ...page,
    lines: page.lines.filter((line, lineIndex) => {
      const key = keysByPage[pageIndex]?.[lineIndex];
      if (key === undefined) return true;
      const isHeader = getCenterY(line.box) <= MARGIN_HEIGHT;
      return !keysByPage.some(
        (keys, index) => (isHeader ? index < pageIndex : index !== pageIndex) && keys.includes(key),
      );
    }),
  }));
}
