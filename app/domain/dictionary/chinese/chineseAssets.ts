import type { PackedLexicon } from '../segmentation/lexicon';
import type { ShardedTable } from '../shardedTable';
import type { PartOfSpeech } from '../types';

/** Grammatical classes, whose sequence chooses the reading of a polyphone such as 得 or 长. */
export const CHINESE_CONTEXTS = [
  'boundary',
  'noun',
  'verb',
  'adjective',
  'adverb',
  'pronoun',
  'preposition',
  'number',
  'counter',
  'particle',
  'modal',
  'suffixedVerb',
  'countedNoun',
  'negation',
  'potentialComplement',
  'degreeAdverb',
  'verbSuffix',
  'adverbialSuffix',
  'attributiveSuffix',
] as const;
export type ChineseContext = (typeof CHINESE_CONTEXTS)[number];

export const CHINESE_LEXICON_ASSET = 'zh-pronunciations';
export const FIRST_SYLLABLE_CODE = 35;

export interface ChineseLexiconAsset {
  /** A reading has one code unit per character: `FIRST_SYLLABLE_CODE` plus a syllable's index. */
  lexicon: PackedLexicon;
  /** Pinyin with a tone digit, and v for ü. */
  syllables: string[];
}

export type StoredChineseEntry = [
  spacedSyllables: string,
  partOfSpeech: PartOfSpeech,
  definitions: readonly string[],
  headwordIfNotKey?: string,
];

/** A string value is the Simplified key that holds a Traditional spelling's entries. */
export const CHINESE_ENTRIES: ShardedTable<StoredChineseEntry[] | string> = {
  name: 'zh-entries',
  shardCount: 128,
};
