import { CJK_LETTERS, HAN_PATTERN, TOKEN_CHARACTER_PATTERN } from '../text/characterClasses';
import type { Language } from '../text/language';
import { sliceText } from '../text/ranges';
import { splitText } from './splitText';

export type TextProblem = 'empty' | 'noWords' | 'wrongScript';

const LATIN_PATTERN = /\p{Script=Latin}/u;
const SCRIPT_PATTERNS: Record<Language, RegExp> = {
  en: LATIN_PATTERN,
  es: LATIN_PATTERN,
  fr: LATIN_PATTERN,
  zh: HAN_PATTERN,
  ja: new RegExp(`[${CJK_LETTERS}]`, 'u'),
  ko: /\p{Script=Hangul}/u,
};

/** Returns why the normalised `text` cannot be practised in `language`, or null if it can. */
export function findTextProblem(text: string, language: Language): TextProblem | null {
  if (text === '') return 'empty';
  const hasPartWithoutTokens = splitText(text, language).some(
    (part) => !TOKEN_CHARACTER_PATTERN.test(sliceText(text, part)),
  );
  if (hasPartWithoutTokens) return 'noWords';
  const isWrongScript = /\p{L}/u.test(text) && !SCRIPT_PATTERNS[language].test(text);
  return isWrongScript ? 'wrongScript' : null;
}
