import {
  CLAUSE_END_PATTERN,
  getWidth,
  INTERNAL_SENTENCE_END_PATTERN,
  ITEM_START_PATTERN,
  QUOTATION_START_PATTERN,
} from '../../text/unwrapLines';
import { splitWhere } from '../splitWhere';
import { startsInLowerCase } from '../startsInLowerCase';
import { measureRows, type Row } from './measureRows';
import type { Line, Paragraph } from './types';

const MINIMUM_OPEN_VERSE_LINE_COUNT = 2;
const MINIMUM_PUNCTUATED_RATIO = 0.6;
/** The width in Latin characters below which a paragraph of one line is a label or a title. */
const MINIMUM_PROSE_WIDTH = 30;

/** Rows that are joined into one line of the passage. */
type Item = readonly Row[];

function isPunctuated(row: Row): boolean {
  return CLAUSE_END_PATTERN.test(row.line.text.slice(-1));
}

/** Returns whether the lines that end within a sentence were broken by the author. */
function isVerse(rows: readonly Row[]): boolean {
  const openRows = rows.slice(0, -1).filter((row) => !row.endsSentence);
  if (openRows.length < MINIMUM_OPEN_VERSE_LINE_COUNT || rows.every((row) => row.isLarge))
    return false;
  if (rows.every((row) => /^\P{L}*\p{Lu}\P{Lu}/u.test(row.line.text))) return true;
  return (
    openRows.filter(isPunctuated).length > openRows.length * MINIMUM_PUNCTUATED_RATIO &&
    !rows.some((row) => INTERNAL_SENTENCE_END_PATTERN.test(row.line.text))
  );
}

function isWrapped(row: Row, next: Row): boolean {
  const nextText = next.line.text;
  if (ITEM_START_PATTERN.test(nextText) && (isPunctuated(row) || !row.isFull)) return false;
  if (startsInLowerCase(nextText)) return true;
  if (row.endsSentence)
    return row.isFull && !next.isIndented && !QUOTATION_START_PATTERN.test(nextText);
  return row.isFull || /[,，、-]$/.test(row.line.text) || (row.isLarge && next.isLarge);
}

function isGroupBoundary(row: Row, next: Row): boolean {
  if (row.hasSpaceBelow) return true;
  if (row.isLarge === next.isLarge || startsInLowerCase(next.line.text)) return false;
  return row.isLarge || row.endsSentence;
}

/** Splits rows of one size and spacing. Consecutive one-line items, as in a list, stay together. */
function groupItems(rows: readonly Row[]): Item[][] {
  if (isVerse(rows)) return [rows.map((row) => [row])];
  const items = splitWhere(rows, (row, next) => !isWrapped(row, next));
  const isTitle = (item: Item): boolean => item === items[0] && !item.some(isPunctuated);
  return splitWhere(items, (item, next) => item.length > 1 || next.length > 1 || isTitle(item));
}

/** Returns whether `item` is cut off in mid-sentence, by the end of its column. */
function isInterrupted(item: Item): boolean {
  const row = item.at(-1);
  if (!row || row.endsSentence || !row.isFull || /[:：]$/.test(row.line.text)) return false;
  return item.length > 1 || getWidth(row.line.text) >= MINIMUM_PROSE_WIDTH;
}

function createParagraph(items: readonly Item[], lastRow: Row | undefined): Paragraph {
  const isHeading = items.flat().every((row) => row.isLarge);
  const rows = items.flatMap((item) =>
    item.map((row) => ({
      line: row.line,
      isWrapped: row !== item.at(-1) || (row === lastRow && isInterrupted(item)),
    })),
  );
  return { rows, isHeading };
}

/** Splits `columns` into paragraphs, and marks the lines whose text continues on the next. */
export function findParagraphs(columns: readonly (readonly Line[])[]): Paragraph[] {
  return measureRows(columns).flatMap((rows) =>
    splitWhere(rows, isGroupBoundary)
      .flatMap(groupItems)
      .map((items) => createParagraph(items, rows.at(-1))),
  );
}
