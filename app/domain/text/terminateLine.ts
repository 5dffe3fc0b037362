import { CJK_CHARACTER_CLASS } from './characterClasses';
import { isCharacterLanguage, type Language } from './language';

const CJK_PATTERN = new RegExp(CJK_CHARACTER_CLASS, 'u');

/** Bounds the search for a line's last word, which is quadratic in the searched length. */
const MAXIMUM_WORD_LENGTH = 48;

/** Matches `left-right` where the hyphen belongs to the spelling. */
const COMPOUND_PATTERNS: Partial<Record<Language, RegExp>> = {
  en: /^(?:(?:twen|thir|for|fif|six|seven|eigh|nine)ty|well|self|half|non|ill|ice|great)-(?!ness|ish|est|ly|er$|sense|way|berg|land)|(?<!^un|thresh)-(?:looking|known|fashioned|haired|eyed|hearted|handed|year|old)$/,
  fr: /^(?:dix|vingt|trente|quarante|cinquante|soixante|quatre|grand|grands|peut|là|demi|après|celui|celle|ceux|week|rendez)-(?!e$|es$|eur|ir$|ième|aine)|-(?:je|il|ils|elle|elles|nous|vous|moi|toi|là|même|mêmes|t)$|^(?:est|a|y)-(?:ce|on)$|^au-de/,
};

/** Returns `line` with the ending that joins it to `nextLine`: a space, a hyphen or neither. */
export function terminateLine(line: string, nextLine: string, language: Language): string {
  if (isCharacterLanguage(language) && CJK_PATTERN.test(line.slice(-1) + nextLine.slice(0, 1))) {
    return line;
  }
  if (!/[\p{L}\p{N}][-—]$/u.test(line.slice(-3))) return `${line} `;

  const left = /\S+$/.exec(line.slice(-MAXIMUM_WORD_LENGTH))?.[0] ?? '';
  const right = /^\p{Ll}+/u.exec(nextLine)?.[0];
  const isSplitWord = right !== undefined && /^[^-]*\p{L}-$/u.test(left);
  if (!isSplitWord) return line;

  const spelling = left.replace(/^.*[^\p{L}-]/u, '').toLowerCase() + right;
  return COMPOUND_PATTERNS[language]?.test(spelling) ? line : line.slice(0, -1);
}
