/** A token or a numeral with the text on either side of it, in lower case and NFKC. */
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

export interface LanguageRules {
  /** The number of consecutive matches that a jump of medium distance needs. */
  jumpMatchCount: number;
  /** Maps the spellings of one normalised word to a single key. */
  getSpellingKey: (normalized: string) => string;
  /** Returns the ways to say a number, an abbreviation or a contraction; none for other tokens. */
  getSpokenForms: (context: TokenContext) => SpokenForm[];
}
