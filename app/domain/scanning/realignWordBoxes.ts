import { findTokenRanges } from '../text/findTokenRanges';
import type { Language } from '../text/language';
import { concatenateTexts } from './concatenateTexts';
import { matchEditedTokens } from './realignment/matchEditedTokens';
import { transferBoxes } from './realignment/transferBoxes';
import { slicePositionedText } from './slicePositionedText';
import type { PositionedText } from './types';

/** Returns the length of the whole paragraphs with which both texts start. */
function getPrefixLength(first: string, second: string): number {
  let length = 0;
  for (let end = first.indexOf('\n') + 1; end > 0; end = first.indexOf('\n', end) + 1) {
    if (!second.startsWith(first.slice(length, end), length)) break;
    length = end;
  }
  return length;
}

/** Returns the length of the whole paragraphs with which both texts end. */
function getSuffixLength(first: string, second: string): number {
  let length = 0;
  for (const line of first.split('\n').slice(1).reverse()) {
    if (!second.endsWith(`\n${line}`, second.length - length)) break;
    length += line.length + 1;
  }
  return length;
}

function realignTokens(original: PositionedText, text: string, language: Language): PositionedText {
  const originalTokens = findTokenRanges(original.text, language);
  const tokens = findTokenRanges(text, language);
  const matches = matchEditedTokens(
    { text: original.text, tokens: originalTokens },
    { text, tokens },
  );
  return { text, wordBoxes: transferBoxes(original.wordBoxes, originalTokens, tokens, matches) };
}

/**
 * Returns `editedText` with the boxes of `original` on the same words. A corrected or moved word
 * keeps its box, and an inserted word has none.
 */
export function realignWordBoxes(
  original: PositionedText,
  editedText: string,
  language: Language,
): PositionedText {
  if (editedText === original.text) return original;
  const { length } = original.text;
  const prefixLength = getPrefixLength(original.text, editedText);
  const suffixLength = getSuffixLength(
    original.text.slice(prefixLength),
    editedText.slice(prefixLength),
  );
  const sliceOriginal = (charStart: number, charEnd: number): PositionedText =>
    slicePositionedText(original, { charStart, charEnd });

  const changedText = editedText.slice(prefixLength, editedText.length - suffixLength);
  return concatenateTexts([
    sliceOriginal(0, prefixLength),
    realignTokens(sliceOriginal(prefixLength, length - suffixLength), changedText, language),
    sliceOriginal(length - suffixLength, length),
  ]);
}
