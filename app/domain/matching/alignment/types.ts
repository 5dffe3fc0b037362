import type { Token, TokenRange } from '../../text/types';
import type { KeyedText } from '../keys/types';
import type { LanguageRules } from '../rules/types';

/** Passage tokens and the transcript tokens that sound the same. Both ranges are half-open. */
export interface Match extends TokenRange {
  heardStart: number;
  heardEnd: number;
}

/** An accepted match. The links to `previous` form the whole alignment, so revisions share it. */
export interface AlignmentNode extends Match {
  previous: AlignmentNode | null;
  /** The greatest `tokenEnd` so far. It exceeds `tokenEnd` while the reader rereads. */
  furthestTokenEnd: number;
  /** The unmatched transcript tokens since the last two consecutive matches. */
  missCount: number;
}

export interface IndexedPassage extends KeyedText<Token> {
  rules: LanguageRules;
  /** Returns the indexes around `nearIndex` at which two normalised tokens are adjacent. */
  findBigram: (first: string, second: string, nearIndex: number) => readonly number[];
}

export interface TextPair {
  passage: IndexedPassage;
  heard: KeyedText;
}
