import type { PackedLexicon } from '../segmentation/lexicon';
import type { ShardedTable } from '../shardedTable';
import type { PartOfSpeech } from '../types';

/**
 * How a morpheme joins its neighbours in a printed word. An ending attaches to a stem, and a
 * `stemEnding` is both: 飲み (stem), まし (stemEnding), た (ending).
 */
export type MorphemeRole = 'word' | 'stem' | 'stemEnding' | 'ending' | 'numeral' | 'counter';

export const JAPANESE_LEXICON_ASSET = 'ja-pronunciations';
/** A lexicon reading is the furigana of each run of kanji, joined by this separator. */
export const FURIGANA_SEPARATOR = ' ';

export interface JapaneseLexiconAsset {
  lexicon: PackedLexicon;
  /** By context ID. */
  roles: MorphemeRole[];
  contextIds: Record<'boundary' | 'comma' | 'noun' | 'numeral', number>;
}

export type Conjugation = 'godan' | 'ichidan' | 'suru' | 'kuru' | 'adjective' | 'copula' | 'none';

export type StoredJapaneseEntry = [
  reading: string,
  partOfSpeech: PartOfSpeech,
  conjugation: Conjugation | 0,
  /** The lower, the likelier. Comparable across keys. */
  rank: number,
  definitions: readonly string[],
  headwordIfNotKey?: string,
];

export const JAPANESE_ENTRIES: ShardedTable<StoredJapaneseEntry[]> = {
  name: 'ja-entries',
  shardCount: 128,
};
