import type { NumberRules } from '../numbers/types';

/** A token, or a part of one, with the text on either side of it, in lower case and NFKC. */
export interface TokenContext {
  before: string;
  text: string;
  after: string;
}

/** A way to say a token, together with the first `extraLength` characters after it. */
export interface SpokenForm {
  words: string;
  extraLength: number;
}

/**
 * Adds words where the text before and after a token matches. In a template, `#` is the token, and
 * `$1` is a group of `after`. The spoken form covers the text that `after` matches.
 */
export interface ContextRule {
  before?: RegExp;
  after?: RegExp;
  templates: readonly string[];
}

export interface LanguageRules {
  /** The number of consecutive matches that a jump of medium distance needs. */
  jumpMatchCount: number;
  numbers: NumberRules;
  /** Maps the spellings of one normalised word to a single key. */
  getSpellingKey: (normalized: string) => string;
  /** Returns the other ways to say an abbreviation, a contraction or an ordinal. */
  expandWord: (context: TokenContext) => readonly string[];
  /** The rules for tokens without digits. */
  wordRules: readonly ContextRule[];
}
