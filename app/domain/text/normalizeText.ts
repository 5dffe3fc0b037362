import { cleanCharacters } from './cleanCharacters';
import type { Language } from './language';
import { unwrapLines } from './unwrapLines';

export const INLINE_FURIGANA_PATTERN = /(\p{Script=Han})[（(《][\u3041-\u3096ー]+[）)》]/gu;

/** Returns pasted or edited `text` in the form in which a passage stores it. */
export function normalizeText(text: string, language: Language): string {
  const unwrappedText = unwrapLines(cleanCharacters(text), language);
  return language === 'ja' ? unwrappedText.replace(INLINE_FURIGANA_PATTERN, '$1') : unwrappedText;
}
