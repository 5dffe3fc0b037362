import type { CharRange } from '../text/types';

/** Segmentation never crosses these characters, so a word's reading depends on no text beyond. */
export const SENTENCE_BOUNDARY_PATTERN = /[\n。！？]/;

/** Returns the longest range around `charIndex` without a match of `boundaryPattern`. */
export function findContextRange(
  text: string,
  charIndex: number,
  boundaryPattern: RegExp,
): CharRange {
  let charStart = charIndex;
  let charEnd = charIndex;
  while (charStart > 0 && !boundaryPattern.test(text.charAt(charStart - 1))) charStart -= 1;
  while (charEnd < text.length && !boundaryPattern.test(text.charAt(charEnd))) charEnd += 1;
  return { charStart, charEnd };
}
