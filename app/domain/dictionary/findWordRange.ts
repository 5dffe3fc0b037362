import { findTokenRanges } from '../text/findTokenRanges';
import { isCharacterLanguage, type Language } from '../text/language';
import type { CharRange } from '../text/types';
import { findContextRange, SENTENCE_BOUNDARY_PATTERN } from './findContextRange';
import type { PronunciationTable } from './types';

const WHITESPACE_PATTERN = /\s/;
const HYPHEN_PATTERN = /^[-\u2010\u2011]$/;

/** Returns the token ranges of `text`, with the parts of each hyphenated compound merged. */
function findCompoundRanges(text: string, language: Language): CharRange[] {
  const ranges: CharRange[] = [];
  for (const range of findTokenRanges(text, language)) {
    const previousRange = ranges.at(-1);
    if (previousRange && HYPHEN_PATTERN.test(text.slice(previousRange.charEnd, range.charStart))) {
      previousRange.charEnd = range.charEnd;
    } else {
      ranges.push(range);
    }
  }
  return ranges;
}

/** Returns the range of each printed word of `text`, in order. */
export function findWordRanges(text: string, pronunciations: PronunciationTable): CharRange[] {
  const { language } = pronunciations;
  return isCharacterLanguage(language)
    ? pronunciations.segmentWords(text)
    : findCompoundRanges(text, language);
}

/**
 * Returns the printed word to look up for the token at `charIndex`: the covering dictionary word
 * in Chinese and Japanese, and the token or its whole hyphenated compound elsewhere. The range is
 * empty if `charIndex` is in no word.
 */
export function findWordRange(
  text: string,
  charIndex: number,
  pronunciations: PronunciationTable,
): CharRange {
  const isSegmented = isCharacterLanguage(pronunciations.language);
  const boundaryPattern = isSegmented ? SENTENCE_BOUNDARY_PATTERN : WHITESPACE_PATTERN;
  const { charStart: offset, charEnd } = findContextRange(text, charIndex, boundaryPattern);
  const wordRange = findWordRanges(text.slice(offset, charEnd), pronunciations).find(
    (range) => offset + range.charStart <= charIndex && charIndex < offset + range.charEnd,
  );
  if (!wordRange) return { charStart: charIndex, charEnd: charIndex };
  return { charStart: offset + wordRange.charStart, charEnd: offset + wordRange.charEnd };
}
