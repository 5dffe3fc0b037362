import type { Accent } from '../text/language';
import type { WordClass } from './predictWordClass';
import type { ShardedTable } from './shardedTable';
import type { PronunciationTable, RubyAnnotation, WordContext, WordLookup } from './types';

export interface AssetReader {
  /** Reads and parses a whole asset, without caching it. */
  readJson: <Content>(assetName: string) => Promise<Content>;
  /** Returns the value of `key`, through the shard cache, or undefined if `table` lacks it. */
  readRecord: <Value>(table: ShardedTable<Value>, key: string) => Promise<Value | undefined>;
}

export interface LookupOptions {
  accent: Accent;
  /** The pinyin or furigana of the word in its context, by offset in the word. May be empty. */
  annotations: readonly RubyAnnotation[];
  /** The class that the preceding words call for, if any. */
  wordClass: WordClass | null;
  context?: WordContext;
}

/** The run-time half of one language. Its assets come from the builder in scripts/dictionary. */
export interface LanguageDictionary {
  /** `word` is in NFC, with straight apostrophes and hyphens. */
  lookUpWord: (word: string, assets: AssetReader, options: LookupOptions) => Promise<WordLookup>;
  loadPronunciations: (assets: AssetReader) => Promise<PronunciationTable>;
}
