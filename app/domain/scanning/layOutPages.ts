import type { Language } from '../text/language';
import { joinLines } from './joinLines';
import { createFlows } from './layout/createFlows';
import { createTokenBoxes } from './layout/createTokenBoxes';
import { findColumns } from './layout/findColumns';
import { findParagraphs } from './layout/findParagraphs';
import { mergeRows } from './layout/mergeRows';
import { removeLineNumbers } from './layout/removeLineNumbers';
import { removePageNumbers } from './layout/removePageNumbers';
import { removeReadingAids } from './layout/removeReadingAids';
import { removeRunningHeads } from './layout/removeRunningHeads';
import type { Flow } from './layout/types';
import { mergeBoxes } from './mergeBoxes';
import type { OcrPage, TextBlock } from './types';

/** A letter, a digit, a gap-fill line, or punctuation that can stand on a line of its own. */
const CONTENT_PATTERN = /[\p{L}\p{N}_—«»。」』！？]/u;

/** Removes the lines of noise that a recogniser finds in pictures and shadows. */
function removeNoiseLines(page: OcrPage): OcrPage {
  return { ...page, lines: page.lines.filter((line) => CONTENT_PATTERN.test(line.text)) };
}

function layOutFlow(flow: Flow, imageIndex: number, language: Language): Omit<TextBlock, 'id'>[] {
  const columns = findColumns(removeReadingAids(flow.lines, language), flow.frame);
  const rowsByColumn = columns.map((column) => mergeRows(removeLineNumbers(column), language));

  return findParagraphs(rowsByColumn).map(({ rows, isHeading }) => {
    const lines = rows.map(({ line, isWrapped }) => ({
      text: line.text,
      wordBoxes: createTokenBoxes(line, flow.frame, imageIndex, language),
      isWrapped,
    }));
    const box = rows.flatMap(({ line }) => line.words.map((word) => word.box)).reduce(mergeBoxes);
    const textLines = lines.map((line) => ({ ...line, wordBoxes: [] }));
    return { imageIndex, box, text: joinLines(textLines, language).text, isHeading, lines };
  });
}

/** Returns the text blocks of `pages` in reading order. `imageIndex` is the index in `pages`. */
export function layOutPages(pages: readonly OcrPage[], language: Language): TextBlock[] {
  return removeRunningHeads(pages.map(removeNoiseLines).map(removePageNumbers)).flatMap(
    (page, imageIndex) =>
      createFlows(page, language)
        .flatMap((flow) => layOutFlow(flow, imageIndex, language))
        .filter((block) => block.lines.some((line) => line.wordBoxes.length > 0))
        .map((block, blockIndex) => ({ id: `${imageIndex}-${blockIndex}`, ...block })),
  );
}
