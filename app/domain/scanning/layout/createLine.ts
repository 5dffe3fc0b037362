import { CJK_CHARACTER_CLASS, CJK_LETTERS } from '../../text/characterClasses';
import { getDisplayWidth } from '../../text/getDisplayWidth';
import { isCharacterLanguage, type Language } from '../../text/language';
import { getMedian, getQuantile } from '../../utils/getQuantile';
import type { Line, Word } from './types';

/** Words without ascenders are low and noise is tall, so neither extreme is the height. */
const HEIGHT_QUANTILE = 0.7;
const CJK_START_PATTERN = new RegExp(`^${CJK_CHARACTER_CLASS}{3}`, 'u');
const CJK_SPACE_PATTERN = new RegExp(
  ` (?=${CJK_CHARACTER_CLASS})|(?<=${CJK_CHARACTER_CLASS}) `,
  'gu',
);
const NARROW_TERMINATOR_PATTERN = new RegExp(`(?<=[${CJK_LETTERS}] ?)[.!?](?!\\.)`, 'gu');
const WIDE_TERMINATORS: Record<string, string> = { '.': '。', '!': '！', '?': '？' };

/** Removes spaces. A narrow terminator is widened, as it needs a space to end a sentence. */
function normalizeCjkSpacing(text: string): string {
  return text
    .replace(NARROW_TERMINATOR_PATTERN, (mark) => WIDE_TERMINATORS[mark] ?? mark)
    .replace(CJK_SPACE_PATTERN, '');
}

/** Returns the line that `words` form. Its text differs from theirs in length only by spaces. */
export function createLine(words: readonly Word[], language: Language): Line {
  let text = '';
  let left = Infinity;
  let right = -Infinity;
  for (const word of words) {
    text += word.hasLeadingSpace && text !== '' ? ` ${word.text}` : word.text;
    if (word.left < left) left = word.left;
    if (word.right > right) right = word.right;
  }
  if (isCharacterLanguage(language)) text = normalizeCjkSpacing(text);
  const heights = words.map((word) => word.height);
  // CJK characters are square, which bounds the height of boxes that include neighbouring lines.
  const maximumHeight = CJK_START_PATTERN.test(text)
    ? (2 * (right - left)) / getDisplayWidth(text)
    : Infinity;
  return {
    text,
    words,
    left,
    right,
    centerY: getMedian(words.map((word) => word.centerY)),
    height: Math.min(getQuantile(heights, HEIGHT_QUANTILE), maximumHeight),
  };
}
