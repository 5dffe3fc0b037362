import { cleanCharacters } from './cleanCharacters';
import type { Language } from './language';
import { unwrapLines } from './unwrapLines';

export const INLINE_FURIGANA_PATTERN = /(\p{Script=Han})(?:[（(《][\u3041-\u3096ー]+[）)》])+/gu;
/** Reference numbers, as in text copied from an encyclopedia: "in 1903.[2][3]". */
const CITATION_PATTERN = /([\p{L}.,;:!?)"”。，、])(?:\[\d{1,3}\])+/gu;

function applyRules(text: string, language: Language): string {
  const unwrappedText = unwrapLines(cleanCharacters(text), language);
  const uncitedText = unwrappedText.replace(CITATION_PATTERN, '$1');
  return language === 'ja' ? uncitedText.replace(INLINE_FURIGANA_PATTERN, '$1') : uncitedText;
}

/** Returns pasted or edited `text` in the form in which a passage stores it. It is idempotent. */
export function normalizeText(text: string, language: Language): string {
  const normalizedText = applyRules(text, language);
  // Joining lines and removing characters changes the line widths that `unwrapLines` judges by.
  return normalizedText === text ? text : normalizeText(normalizedText, language);
}
