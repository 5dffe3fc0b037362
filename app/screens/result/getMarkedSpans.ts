import type { WordResult, WordStatus } from '../../domain/sessions/session';
import { includePunctuation } from '../../domain/text/includePunctuation';

export interface MarkedSpan {
  status: WordStatus;
  text: string;
  /** The spaces and punctuation up to the next span. */
  trailingText: string;
}

/** Joins consecutive tokens of one status, so that a long passage needs few text nodes. */
export function getMarkedSpans(text: string, wordResults: readonly WordResult[]): MarkedSpan[] {
  const spans: MarkedSpan[] = [];
  let spanStart = wordResults[0] && includePunctuation(text, wordResults[0]).charStart;
  for (const [index, result] of wordResults.entries()) {
    const { status, charEnd } = result;
    const nextResult = wordResults[index + 1];
    if (nextResult?.status === status) continue;
    const trailingEnd = nextResult?.charStart ?? includePunctuation(text, result).charEnd;
    spans.push({
      status,
      text: text.slice(spanStart, charEnd),
      trailingText: text.slice(charEnd, trailingEnd),
    });
    spanStart = trailingEnd;
  }
  return spans;
}
