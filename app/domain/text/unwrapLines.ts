import { getLineJoint } from './getLineJoint';
import type { Language } from './language';

/** Line widths are in columns; a CJK character occupies two. */
const MINIMUM_PROSE_WIDTH = 36;
const MAXIMUM_VERSE_WIDTH = 60;
const FULL_LINE_RATIO = 0.8;

const WIDE_CHARACTER_PATTERN = /[\u3000-\u9fff\uac00-\ud7af\uff00-\uff60]/g;
export const SENTENCE_END_PATTERN = /[.!?…。！？]["'”’» 」』)]*$/;
export const INTERNAL_SENTENCE_END_PATTERN = /[\p{L}]{3}[.!?] \p{Lu}|다\. |。[^」”]/u;
export const CLAUSE_END_PATTERN = /[^\p{L}\p{N}-]$/u;
/** A dialogue dash, a bullet, a list number or a speaker's name. */
export const ITEM_START_PATTERN =
  /^(?:[-–—•*·]|\d{1,2}[.)] |\p{Lu}[\p{L} ]{0,15}: |\p{Lo}{1,4}[:：])/u;
export const QUOTATION_START_PATTERN = /^["“‘«「]/;

export function getWidth(line: string): number {
  return line.length + (line.match(WIDE_CHARACTER_PATTERN)?.length ?? 0);
}

/** Returns whether the author chose the line breaks, as in a poem, a dialogue or a list. */
function hasDeliberateBreaks(lines: readonly string[], width: number): boolean {
  const brokenLines = lines.slice(0, -1);
  if (brokenLines.every((line) => SENTENCE_END_PATTERN.test(line))) return true;
  if (width > MAXIMUM_VERSE_WIDTH) return false;
  if (lines.every((line) => /^\P{L}*\p{Lu}/u.test(line))) return true;
  if (lines.some((line) => INTERNAL_SENTENCE_END_PATTERN.test(line))) return false;

  const punctuatedCount = brokenLines.filter((line) => CLAUSE_END_PATTERN.test(line)).length;
  return width < MINIMUM_PROSE_WIDTH || punctuatedCount * 2 > brokenLines.length;
}

function isWrapped(line: string, nextLine: string, width: number): boolean {
  if (ITEM_START_PATTERN.test(nextLine)) return false;
  if (SENTENCE_END_PATTERN.test(line) && QUOTATION_START_PATTERN.test(nextLine)) return false;
  const nextWord = /^[!-\u2fff]*/.exec(nextLine)?.[0] ?? '';
  return /^\p{Ll}/u.test(nextLine) || getWidth(line) + nextWord.length >= width * FULL_LINE_RATIO;
}

function unwrapParagraph(paragraph: string, language: Language): string {
  const lines = paragraph.split('\n');
  const width = lines.reduce((maximum, line) => Math.max(maximum, getWidth(line)), 0);
  const isDeliberate = hasDeliberateBreaks(lines, width);

  const terminatedLines = lines.map((line, index) => {
    const nextLine = lines[index + 1];
    if (nextLine === undefined) return line;
    const joint = getLineJoint(line, nextLine, language);
    if (joint === 'removeHyphen') return line.slice(0, -1);
    const isJoined = /\p{L}-$/u.test(line) || (!isDeliberate && isWrapped(line, nextLine, width));
    if (!isJoined) return `${line}\n`;
    return joint === 'space' ? `${line} ` : line;
  });
  return terminatedLines.join('');
}

/** Joins the lines of hard-wrapped prose. Poems, dialogues, lists and headings keep their lines. */
export function unwrapLines(text: string, language: Language): string {
  return text
    .split(/\n{2,}/)
    .map((paragraph) => unwrapParagraph(paragraph, language))
    .join('\n\n');
}
