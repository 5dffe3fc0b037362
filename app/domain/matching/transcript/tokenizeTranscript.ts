import { findTokenRanges } from '../../text/findTokenRanges';
import { getCommonPrefixLength } from '../../text/getCommonPrefixLength';
import type { Language } from '../../text/language';
import { normalizeToken } from '../../text/normalizeToken';
import { containsToken } from '../../text/ranges';
import type { TokenRange } from '../../text/types';
import type { TextToken } from '../keys/types';

/** A token's keys depend on what follows it, so this many tokens before a change are replaced. */
const REPLACED_TOKEN_COUNT = 3;

interface HeardToken extends TextToken {
  /** The token's index when the ignored tokens are counted too. */
  rawIndex: number;
}

/** Everything that was heard in a session, with one line for each segment. */
export interface Transcript {
  text: string;
  /** The tokens that are scored. */
  tokens: readonly HeardToken[];
  /** The number of tokens, including the ignored ones. */
  rawTokenCount: number;
}

export const EMPTY_TRANSCRIPT: Transcript = { text: '', tokens: [], rawTokenCount: 0 };

function countUnchangedTokens(previous: Transcript, text: string): number {
  const prefixLength = getCommonPrefixLength(previous.text, text);
  let tokenCount = previous.tokens.length;
  while ((previous.tokens[tokenCount - 1]?.charEnd ?? 0) > prefixLength) tokenCount -= 1;
  return tokenCount;
}

/** Tokenises only the part of `text` that differs from `previous`. */
export function tokenizeTranscript(
  previous: Transcript,
  text: string,
  language: Language,
  ignoredRanges: readonly TokenRange[],
): { transcript: Transcript; unchangedCount: number } {
  const unchangedCount = countUnchangedTokens(previous, text);
  const tokens = previous.tokens.slice(0, Math.max(0, unchangedCount - REPLACED_TOKEN_COUNT));
  const offset = tokens.at(-1)?.charEnd ?? 0;
  let rawIndex = (tokens.at(-1)?.rawIndex ?? -1) + 1;

  for (const range of findTokenRanges(text.slice(offset), language)) {
    const charStart = offset + range.charStart;
    const charEnd = offset + range.charEnd;
    const word = text.slice(charStart, charEnd);
    const token = { text: word, normalized: normalizeToken(word), charStart, charEnd, rawIndex };
    const isIgnored = ignoredRanges.some((ignoredRange) =>
      containsToken(ignoredRange, token.rawIndex),
    );
    if (!isIgnored) tokens.push(token);
    rawIndex += 1;
  }
  return { transcript: { text, tokens, rawTokenCount: rawIndex }, unchangedCount };
}
