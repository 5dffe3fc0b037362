import type { CharRange, Token, TokenizedText, TokenRange } from './types';

export function sliceText(text: string, range: CharRange): string {
  return text.slice(range.charStart, range.charEnd);
}

export function hasOverlap(first: CharRange, second: CharRange): boolean {
  return first.charStart < second.charEnd && second.charStart < first.charEnd;
}

export function containsToken(range: TokenRange, tokenIndex: number): boolean {
  return tokenIndex >= range.tokenStart && tokenIndex < range.tokenEnd;
}

export function getTokens(passage: TokenizedText, range: TokenRange): Token[] {
  return passage.tokens.slice(range.tokenStart, range.tokenEnd);
}

/** Returns whether one of the sorted `ranges` contains `charIndex`. */
export function containsCharIndex(ranges: readonly CharRange[], charIndex: number): boolean {
  return (findRangeFrom(ranges, charIndex)?.charStart ?? Infinity) <= charIndex;
}

/** Returns the first of the sorted `ranges` that ends after `charIndex`. */
export function findRangeFrom<Range extends CharRange>(
  ranges: readonly Range[],
  charIndex: number,
): Range | undefined {
  let low = 0;
  let high = ranges.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((ranges[middle]?.charEnd ?? 0) > charIndex) high = middle;
    else low = middle + 1;
  }
  return ranges[low];
}
