import { CJK_LETTERS } from './characterClasses';
import { isCharacterLanguage, type Language } from './language';
import type { CharRange } from './types';

const INTERNAL_SEPARATOR = String.raw`['’‘ʼ](?=\p{L})|(?<=\d)[.,:](?=\d)|(?<=[０-９])[．：](?=[０-９])`;

function createWordSource(letterPrefix: string): string {
  const run = String.raw`${letterPrefix}[\p{L}\p{N}](?:${letterPrefix}[\p{L}\p{N}\p{M}])*`;
  // A circled list number is often printed with no space before its word.
  return `[①-⑳]|${run}(?:(?:${INTERNAL_SEPARATOR})${run})*`;
}

const WORD_PATTERN = new RegExp(createWordSource(''), 'gu');
const CHARACTER_PATTERN = new RegExp(
  String.raw`[${CJK_LETTERS}]\p{M}*|${createWordSource(`(?![${CJK_LETTERS}])`)}`,
  'gu',
);

/**
 * Returns the range of each token in `text`. In Chinese and Japanese a token is one character,
 * but an embedded Latin word or number is still one token.
 */
export function findTokenRanges(text: string, language: Language): CharRange[] {
  const pattern = isCharacterLanguage(language) ? CHARACTER_PATTERN : WORD_PATTERN;
  return Array.from(text.matchAll(pattern), (match) => ({
    charStart: match.index,
    charEnd: match.index + match[0].length,
  }));
}
