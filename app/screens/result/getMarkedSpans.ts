import type { WordResult, WordStatus } from '../../domain/sessions/session';

export interface MarkedSpan {
  status: WordStatus;
  text: string;
  /** The spaces and punctuation up to the next span. */
  trailingText: string;
}

const OPENING_PUNCTUATION_PATTERN = /[\p{Ps}\p{Pi}¿¡]{0,4}$/u;
const CLOSING_PUNCTUATION_PATTERN = /^[^\p{L}\p{N}\s]*/u;

/** Joins consecutive tokens of one status, so that a long passage needs few text nodes. */
export function getMarkedSpans(text: string, wordResults: readonly WordResult[]): MarkedSpan[] {
  const spans: MarkedSpan[] = [];
  let spanStart: number | undefined = text
    .slice(0, wordResults[0]?.charStart)
    .search(OPENING_PUNCTUATION_PATTERN);
  for (const [index, { status, charEnd }] of wordResults.entries()) {
    const nextResult = wordResults[index + 1];
    if (nextResult?.status === status) continue;
    const trailingText = nextResult
      ? text.slice(charEnd, nextResult.charStart)
      : (CLOSING_PUNCTUATION_PATTERN.exec(text.slice(charEnd))?.[0] ?? '');
    spans.push({ status, text: text.slice(spanStart, charEnd), trailingText });
    spanStart = nextResult?.charStart;
  }
  return spans;
}
