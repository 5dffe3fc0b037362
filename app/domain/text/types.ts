import type { Language } from './language';

/** A half-open range of UTF-16 code units. */
export interface CharRange {
  charStart: number;
  charEnd: number;
}

/** A half-open range of token indexes. */
export interface TokenRange {
  tokenStart: number;
  tokenEnd: number;
}

export interface Token extends CharRange {
  index: number;
  text: string;
  normalized: string;
  sentenceIndex: number;
}

/** The character range includes the sentence's punctuation. A sentence has at least one token. */
export interface Sentence extends CharRange, TokenRange {
  index: number;
}

export interface TokenizedText {
  text: string;
  language: Language;
  tokens: readonly Token[];
  sentences: readonly Sentence[];
}
