import { getDisplayWidth } from '../../text/getDisplayWidth';
import {
  CLAUSE_END_PATTERN,
  INTERNAL_SENTENCE_END_PATTERN,
  ITEM_START_PATTERN,
  QUOTATION_START_PATTERN,
} from '../../text/lineFeatures';
import { splitWhere } from '../splitWhere';
import { startsInLowerCase } from '../startsInLowerCase';
import { isColumnWide } from './findGutter';
import { measureRows, type Row } from './measureRows';
import type { Line, Paragraph } from './types';

const MINIMUM_OPEN_ROW_COUNT = 2;
const MINIMUM_PUNCTUATED_RATIO = 0.5;
/** The width in Latin characters below which a line on its own is a label or a title. */
const MINIMUM_PROSE_WIDTH = 30;

/** A comma, a hyphen, or a Japanese particle, after which first readers start a new line. */
const UNFINISHED_END_PATTERN = /[-,，、はがをにへで]/;

/** Rows that are joined into one line of the passage. */
type Item = readonly Row[];

function isPunctuated(row: Row): boolean {
  return CLAUSE_END_PATTERN.test(row.line.text.slice(-1));
}

/** Returns whether the lines that end within a sentence were broken by the author: a poem or a list. */
function hasDeliberateBreaks(rows: readonly Row[]): boolean {
  const openRows = rows.slice(0, -1).filter((row) => !row.endsSentence);
  if (openRows.length < MINIMUM_OPEN_ROW_COUNT || rows.every((row) => row.isLarge)) return false;
  if (rows.every((row) => !row.endsSentence && !isColumnWide(row.line))) return true;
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
  if (next.isIndented && isPunctuated(row) && !ITEM_START_PATTERN.test(row.line.text)) return false;
  if (row.endsSentence) return row.isFull && !QUOTATION_START_PATTERN.test(nextText);
  if (row.isFull || (row.isLarge && next.isLarge)) return true;
  return UNFINISHED_END_PATTERN.test(row.line.text.slice(-1)) && !/^\P{L}*\p{Lu}/u.test(nextText);
}

function isGroupBoundary(row: Row, next: Row): boolean {
  if (row.hasSpaceBelow) return true;
  if (row.isLarge === next.isLarge || startsInLowerCase(next.line.text)) return false;
  return row.isLarge || row.endsSentence;
}

/** Splits rows of one size and spacing. Consecutive one-line items, as in a list, stay together. */
function groupItems(rows: readonly Row[]): Item[][] {
  if (hasDeliberateBreaks(rows)) return [rows.map((row) => [row])];
  const items = splitWhere(rows, (row, next) => !isWrapped(row, next));
  const isTitle = (item: Item): boolean => item === items[0] && !item.some(isPunctuated);
  return splitWhere(items, (item, next) => item.length > 1 || next.length > 1 || isTitle(item));
}

/** Returns whether `item` is cut off in mid-sentence, by a picture or the end of its column. */
function isInterrupted(item: Item, column: readonly Row[]): boolean {
  const row = item.at(-1);
  if (!row || row.endsSentence || !row.isFull || /[:：]$/.test(row.line.text)) return false;
  if (item.length > 1) return true;
  const isProse =
    column.some((other) => other.endsSentence) ||
    getDisplayWidth(row.line.text) >= MINIMUM_PROSE_WIDTH;
  return isProse && row === column.at(-1);
}

function createParagraph(items: readonly Item[], column: readonly Row[]): Paragraph {
  const isHeading = items.flat().every((row) => row.isLarge);
  const rows = items.flatMap((item) =>
    item.map((row) => ({
      line: row.line,
      isWrapped: row !== item.at(-1) || isInterrupted(item, column),
    })),
  );
  return { rows, isHeading };
}

/** Splits `columns` into paragraphs, and marks the lines whose text continues on the next. */
export function findParagraphs(columns: readonly (readonly Line[])[]): Paragraph[] {
  return measureRows(columns).flatMap((rows) =>
    splitWhere(rows, isGroupBoundary)
      .flatMap(groupItems)
      .map((items) => createParagraph(items, rows)),
  );
}
