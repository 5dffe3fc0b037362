import { findLineBreaks, type LineBreak } from './findLineBreaks';
import { getDisplayWidth } from './getDisplayWidth';
import type { Language } from './language';
import { INTERNAL_SENTENCE_END_PATTERN } from './lineFeatures';
import { terminateLine } from './terminateLine';

/** Widths are in columns. */
const MINIMUM_PROSE_WIDTH = 36;
const MAXIMUM_VERSE_WIDTH = 60;
const MAXIMUM_WRAP_WIDTH = 140;
/** Lines in a proportional font differ in their number of characters. */
const FULL_LINE_RATIO = 0.8;
/** Applies where the width is the only evidence of wrapping. */
const STRICT_FULL_LINE_RATIO = 0.92;

/** Lines with no blank line between them. */
interface Paragraph {
  lines: readonly string[];
  breaks: readonly LineBreak[];
  width: number;
}

function getMaximum(values: readonly number[]): number {
  return values.reduce((maximum, value) => Math.max(maximum, value), 0);
}

function parseParagraph(text: string): Paragraph {
  const lines = text.split('\n');
  // An address cannot be wrapped, so it may exceed the width of the other lines.
  const wrappableLines = lines.filter((line) => !/^https?:\S+$/.test(line));
  return {
    lines,
    breaks: findLineBreaks(lines),
    width: getMaximum(wrappableLines.map(getDisplayWidth)),
  };
}

function isFull({ extendedWidth }: LineBreak, width: number, ratio: number): boolean {
  return width <= MAXIMUM_WRAP_WIDTH && extendedWidth > width * ratio;
}

function isWrapped(lineBreak: LineBreak, width: number): boolean {
  if (lineBreak.isBeforeItem) return false;
  const ratio = lineBreak.isOpen ? FULL_LINE_RATIO : STRICT_FULL_LINE_RATIO;
  return lineBreak.isBeforeContinuation || isFull(lineBreak, width, ratio);
}

/** Returns whether the lines look like a poem or a list without bullets. */
function isVerse({ lines, breaks, width }: Paragraph): boolean {
  if (width > MAXIMUM_VERSE_WIDTH) return false;
  if (lines.every((line) => /^\P{L}*\p{Lu}/u.test(line))) return true;

  // The first line may be a heading.
  const openBreaks = breaks.slice(1).filter(({ isOpen }) => isOpen);
  const shortBreaks = openBreaks.filter((lineBreak) => !isFull(lineBreak, width, FULL_LINE_RATIO));
  if (shortBreaks.length * 2 > openBreaks.length) return true;
  if (lines.some((line) => INTERNAL_SENTENCE_END_PATTERN.test(line))) return false;

  const proseBreaks = breaks.filter(({ isBeforeItem }) => !isBeforeItem);
  const punctuatedCount = proseBreaks.filter(({ isPunctuated }) => isPunctuated).length;
  return width < MINIMUM_PROSE_WIDTH || punctuatedCount * 2 > proseBreaks.length;
}

function isWrappedProse(paragraph: Paragraph): boolean {
  const { breaks, width } = paragraph;
  const hasWrappedSentence = breaks.some((each) => each.isOpen && isWrapped(each, width));
  return hasWrappedSentence && !isVerse(paragraph);
}

/** Returns whether wrapping at `wrapWidth` explains every break inside a sentence. */
function isWrappedAt({ breaks, width }: Paragraph, wrapWidth: number): boolean {
  return (
    width * STRICT_FULL_LINE_RATIO <= wrapWidth &&
    breaks.every((each) => !each.isOpen || isFull(each, wrapWidth, STRICT_FULL_LINE_RATIO))
  );
}

/** `wrapWidth` is null if only a word that is split by a hyphen may be joined. */
function joinParagraph(
  { lines, breaks }: Paragraph,
  wrapWidth: number | null,
  language: Language,
): string {
  const terminatedLines = lines.map((line, index) => {
    const lineBreak = breaks[index];
    if (!lineBreak) return line;
    const isHyphenated = !lineBreak.isBeforeItem && /\p{L}-$/u.test(line.slice(-3));
    const isJoined = isHyphenated || (wrapWidth !== null && isWrapped(lineBreak, wrapWidth));
    return isJoined ? terminateLine(line, lines[index + 1] ?? '', language) : `${line}\n`;
  });
  return terminatedLines.join('');
}

/** Joins the lines of hard-wrapped prose. Poems, dialogues, lists and headings keep their lines. */
export function unwrapLines(text: string, language: Language): string {
  const paragraphs = text.split(/\n{2,}/).map(parseParagraph);
  const proseParagraphs = new Set(paragraphs.filter(isWrappedProse));
  // A short paragraph is often ambiguous by itself, so the others show how the text was wrapped.
  const proseWidth = getMaximum([...proseParagraphs].map(({ width }) => width));

  function getWrapWidth(paragraph: Paragraph): number | null {
    if (proseParagraphs.has(paragraph)) return paragraph.width;
    return isWrappedAt(paragraph, proseWidth) ? proseWidth : null;
  }

  return paragraphs
    .map((paragraph) => joinParagraph(paragraph, getWrapWidth(paragraph), language))
    .join('\n\n');
}
