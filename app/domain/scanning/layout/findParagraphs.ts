import {
  CLAUSE_END_PATTERN,
  getWidth,
  INTERNAL_SENTENCE_END_PATTERN,
  ITEM_START_PATTERN,
  QUOTATION_START_PATTERN,
} from '../../text/unwrapLines';
import { measureRows, type Row } from './measureRows';
import { splitWhere } from '../splitWhere';
import type { Line, Paragraph } from './types';

const MINIMUM_VERSE_LINE_COUNT = 3;
const MINIMUM_PUNCTUATED_RATIO = 0.6;
/** The width in Latin characters below which a paragraph of one line is a label or a title. */
const MINIMUM_PROSE_WIDTH = 30;

function startsInLowerCase(row: Row): boolean {
  return /^(?![a-z][.)] )\p{Ll}/u.test(row.line.text);
}

function isPunctuated(row: Row): boolean {
  return CLAUSE_END_PATTERN.test(row.line.text.slice(-1));
}

function isVerse(rows: readonly Row[]): boolean {
  if (rows.length < MINIMUM_VERSE_LINE_COUNT) return false;
  const brokenRows = rows.slice(0, -1);
  if (brokenRows.every((row) => row.endsSentence)) return false;
  const isCapitalized = rows.every((row) => /^\P{L}*\p{Lu}/u.test(row.line.text));
  if (isCapitalized && brokenRows.filter((row) => !row.endsSentence).length > 1) return true;
  const openRows = brokenRows.filter((row) => !row.endsSentence);
  return (
    openRows.filter(isPunctuated).length >
      Math.max(1, openRows.length * MINIMUM_PUNCTUATED_RATIO) &&
    !rows.some((row) => INTERNAL_SENTENCE_END_PATTERN.test(row.line.text))
  );
}

function isWrapped(row: Row, next: Row): boolean {
  const nextText = next.line.text;
  if (ITEM_START_PATTERN.test(nextText) && (row.endsSentence || !row.isFull)) return false;
  if (startsInLowerCase(next)) return true;
  if (!row.endsSentence)
    return row.isFull || /[,，、-]$/.test(row.line.text) || (row.isLarge && next.isLarge);
  return row.isFull && !next.isIndented && !QUOTATION_START_PATTERN.test(nextText);
}

function isGroupBoundary(row: Row, next: Row): boolean {
  if (row.hasSpaceBelow) return true;
  return (
    row.isLarge !== next.isLarge && !startsInLowerCase(next) && (row.endsSentence || row.isLarge)
  );
}

/** Splits rows of one size and spacing. Consecutive one-line items, as in a list, stay together. */
function splitProse(rows: readonly Row[]): { row: Row; isWrapped: boolean }[][] {
  const items = splitWhere(rows, (row, next) => !isWrapped(row, next));
  const isSingleLine = (item: Row[]): boolean => item.length === 1;
  const isTitle = (item: Row[]): boolean => item === items[0] && !item.some(isPunctuated);
  return splitWhere(
    items,
    (item, next) => !isSingleLine(item) || !isSingleLine(next) || isTitle(item),
  ).map((group) =>
    group.flatMap((item) => item.map((row) => ({ row, isWrapped: row !== item.at(-1) }))),
  );
}

function createParagraphs(group: readonly Row[], lastRow: Row | undefined): Paragraph[] {
  if (isVerse(group)) {
    return [{ rows: group.map(({ line }) => ({ line, isWrapped: false })), isHeading: false }];
  }
  return splitProse(group).map((entries) => {
    const isHeading =
      entries.every(({ row }) => row.isLarge) &&
      !entries.some(({ row }) => row.line.text.endsWith('-'));
    const isInterrupted = (row: Row): boolean =>
      row === lastRow &&
      row.isFull &&
      !row.endsSentence &&
      !isHeading &&
      (entries.length > 1 || getWidth(row.line.text) >= MINIMUM_PROSE_WIDTH);
    return {
      rows: entries.map(({ row, isWrapped }) => ({
        line: row.line,
        isWrapped: isWrapped || isInterrupted(row),
      })),
      isHeading,
    };
  });
}

/** Splits `columns` into paragraphs, and marks the lines whose text continues on the next. */
export function findParagraphs(columns: readonly (readonly Line[])[]): Paragraph[] {
  return measureRows(columns).flatMap((rows) =>
    splitWhere(rows, isGroupBoundary).flatMap((group) => createParagraphs(group, rows.at(-1))),
  );
}
