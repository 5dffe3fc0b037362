import type { Language } from '../text/language';
import type { CharRange } from '../text/types';

export const PARTS_OF_SPEECH = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'pronoun',
  'determiner',
  'preposition',
  'conjunction',
  'interjection',
  'number',
  'particle',
  'counter',
  'auxiliary',
  'prefix',
  'suffix',
  'name',
  'phrase',
] as const;
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

export interface DictionaryEntry {
  headword: string;
  /** The headword's pinyin with tone marks, or its kana. Null in the other languages. */
  reading: string | null;
  partOfSpeech: PartOfSpeech;
  definitions: readonly string[];
}

export interface WordLookup {
  /** The pronunciation of the printed form, without enclosing slashes. */
  ipa: string | null;
  /** The printed form's pinyin with tone marks, or its kana. Null in the other languages. */
  reading: string | null;
  /** The likeliest entry first. Empty if the dictionary lacks the word. */
  entries: readonly DictionaryEntry[];
}

/** The text around a word, and the word's offset in it. */
export interface WordContext {
  text: string;
  charStart: number;
}

/** Pinyin or furigana, and the characters that it is printed above. */
export interface RubyAnnotation extends CharRange {
  text: string;
}

/** A dictionary word as printed, with its inflection: 图书馆, 飲みました. */
export interface WordSegment extends CharRange {
  /** In Chinese, one per character. In Japanese, one per run of kanji. */
  annotations: readonly RubyAnnotation[];
}

/** One language's pronunciations, held in memory so that every call is synchronous. */
export interface PronunciationTable {
  language: Language;
  /**
   * Returns one key for each pronunciation of `word`, the likeliest first, or none if it is
   * unknown. Homophones share a key, and a phrase's key is the concatenation of its words' keys.
   */
  getSoundKeys: (word: string) => readonly string[];
  /**
   * Returns the words of a Chinese or Japanese `text` in order; every token lies in exactly one.
   * Returns an empty array in the other languages.
   */
  segmentWords: (text: string) => WordSegment[];
}
