import type { RubyAnnotation } from '../../dictionary/types';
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
 * Adds words where a token and the text around it match. In a template, `#` is the token, and
 * `$1` is a group of `after`. The spoken form covers the text that `after` matches.
 */
export interface ContextRule {
  before?: RegExp;
  text?: RegExp;
  after?: RegExp;
  templates: readonly string[];
}

/** A pronunciation of a token, together with the first `extraLength` characters after it. */
export interface Sound {
  key: string;
  extraLength: number;
}

export type SoundLookup = (word: string) => readonly string[];

/** The Chinese or Japanese dictionary word that contains a passage token. */
export interface CoveringWord {
  text: string;
  /** The token's offset in `text`. */
  offset: number;
  /** The pinyin or furigana that starts at the token. */
  annotation: RubyAnnotation | undefined;
}

export interface LanguageRules {
  /** The total weight of the consecutive matches that a jump of medium distance needs. */
  jumpWeight: number;
  /** Returns the weight of a normalised token as evidence of position. The default is 1. */
  getTokenWeight?: (normalized: string) => number;
  numbers: NumberRules;
  /** Maps the spellings of one normalised word to a single key. */
  getSpellingKey: (normalized: string) => string;
  /** Returns the other ways to say an abbreviation, a contraction or an ordinal. */
  expandWord: (context: TokenContext) => readonly string[];
  contextRules: readonly ContextRule[];
  /** Merges the table's sound keys where speakers, and so recognisers, make no distinction. */
  foldSoundKey?: (soundKey: string) => string;
  /** Returns the sounds of a token whose word is unknown. The default is its own sound keys. */
  getSoundsWithoutWord?: (context: TokenContext, lookUpSound: SoundLookup) => Sound[];
  /** Returns the sounds of a passage character as part of `word`. */
  getSoundsInWord?: (
    context: TokenContext,
    word: CoveringWord,
    lookUpSound: SoundLookup,
  ) => Sound[];
}
