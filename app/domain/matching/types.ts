import type { PronunciationTable } from '../dictionary/types';
import type { TokenizedText, TokenRange } from '../text/types';

/** A partial or final recognition result. */
export interface Hypothesis {
  transcript: string;
  isFinal: boolean;
}

export interface MatcherOptions {
  passage: TokenizedText;
  /** The tokens that can turn correct. Reading is expected to start at `range.tokenStart`. */
  range: TokenRange;
  pronunciations: PronunciationTable;
}

export interface MatchUpdate {
  /** The indexes of the tokens that this hypothesis turned correct. */
  correctTokenIndexes: readonly number[];
  /** The index of the token that is expected next, or `range.tokenEnd` after the last one. */
  nextTokenIndex: number;
}

export interface Matcher {
  matchHypothesis: (hypothesis: Hypothesis) => MatchUpdate;
  /**
   * Excludes the words that `hypothesis` adds from scoring, also when a later hypothesis repeats
   * them. It is for results that arrive while the model voice is audible.
   */
  ignoreHypothesis: (hypothesis: Hypothesis) => void;
  /** Declares that the next hypothesis starts a new transcript, after a recogniser restart. */
  endSegment: () => void;
  /** Returns what was heard in the position of a token that is not correct, if anything. */
  getHeardText: (tokenIndex: number) => string | null;
}
