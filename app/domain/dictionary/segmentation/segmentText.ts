import { CJK_LETTERS, TOKEN_CHARACTER_PATTERN } from '../../text/characterClasses';
import { findTokenRanges } from '../../text/findTokenRanges';
import type { CharRange } from '../../text/types';
import type { WordSegment } from '../types';

const LETTER_RUN_PATTERN = new RegExp(String.raw`([${CJK_LETTERS}]+)\p{M}*`, 'gu');

/** Appends a segment for each Latin word or number between two runs. */
function appendOtherTokens(segments: WordSegment[], gap: string, gapStart: number): void {
  if (!TOKEN_CHARACTER_PATTERN.test(gap)) return;
  for (const { charStart, charEnd } of findTokenRanges(gap, 'en')) {
    segments.push({
      charStart: gapStart + charStart,
      charEnd: gapStart + charEnd,
      annotations: [],
    });
  }
}

/** Splits `text` into words, calling `segmentRun` for each run of Chinese or Japanese letters. */
export function segmentText(
  text: string,
  segmentRun: (text: string, run: CharRange) => WordSegment[],
): WordSegment[] {
  const segments: WordSegment[] = [];
  let gapStart = 0;
  for (const match of text.matchAll(LETTER_RUN_PATTERN)) {
    const charStart = match.index;
    appendOtherTokens(segments, text.slice(gapStart, charStart), gapStart);
    const charEnd = charStart + (match[1] ?? '').length;
    for (const segment of segmentRun(text, { charStart, charEnd })) {
      // A word that includes the digits before the run (1人) replaces their segment.
      const digits = segment.charStart < charStart ? segments.pop() : undefined;
      segments.push(digits ? { ...segment, charStart: digits.charStart } : segment);
    }

    // A combining mark or variation selector belongs to the token that it follows.
    gapStart = charStart + match[0].length;
    const lastSegment = segments[segments.length - 1];
    if (lastSegment) lastSegment.charEnd = gapStart;
  }
  appendOtherTokens(segments, text.slice(gapStart), gapStart);
  return segments;
}
