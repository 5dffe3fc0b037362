import { CJK_LETTERS } from './findTokenRanges';
import { isCharacterLanguage, type Language } from './language';

/** How two lines of one paragraph are joined. */
export type LineJoint = 'space' | 'direct' | 'removeHyphen';

const CJK_PATTERN = new RegExp(String.raw`[${CJK_LETTERS}\u3000-\u303f\uff00-\uffef]`, 'u');

/** Bounds the search for a line's last word, which is quadratic in the searched length. */
const MAXIMUM_WORD_LENGTH = 48;

/** Matches `left-right` where the hyphen belongs to the spelling. */
const COMPOUND_PATTERNS: Partial<Record<Language, RegExp>> = {
  en: /^(?:(?:twen|thir|for|fif|six|seven|eigh|nine)ty|well|self|half|non|ill|ice|great)-(?!ness|ish|est|ly|er$|sense|way|berg|land)|(?<!^un|thresh)-(?:looking|known|fashioned|haired|eyed|hearted|handed|year|old)$/,
  fr: /^(?:dix|vingt|trente|quarante|cinquante|soixante|quatre|grand|grands|peut|là|demi|après|celui|celle|ceux|week|rendez)-(?!e$|es$|eur|ir$|ième|aine)|-(?:je|il|ils|elle|elles|nous|vous|moi|toi|là|même|mêmes|t)$|^(?:est|a|y)-(?:ce|on)$|^au-de/,
};

export function getLineJoint(line: string, nextLine: string, language: Language): LineJoint {
  if (isCharacterLanguage(language) && CJK_PATTERN.test(line.slice(-1) + nextLine.slice(0, 1))) {
    return 'direct';
  }
  if (!/[\p{L}\p{N}][-—]$/u.test(line.slice(-3))) return 'space';

  const left = /\S+$/.exec(line.slice(-MAXIMUM_WORD_LENGTH))?.[0] ?? '';
  const right = /^\p{Ll}+/u.exec(nextLine)?.[0];
  const isSplitWord = right !== undefined && /^[^-]*\p{L}-$/u.test(left);
  if (!isSplitWord) return 'direct';

  const spelling = left.replace(/^.*[^\p{L}-]/u, '').toLowerCase() + right;
  return COMPOUND_PATTERNS[language]?.test(spelling) ? 'direct' : 'removeHyphen';
}
