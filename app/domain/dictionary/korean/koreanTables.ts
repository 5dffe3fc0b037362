import type { FormTables, HeadwordReference } from '../formTables';
import type { ShardedTable } from '../shardedTable';

/** Each kind of stem takes its own endings. The examples are from 먹다 and 살다. */
export type StemKind =
  | 'noun' // also pronouns and names
  | 'number'
  | 'counter'
  | 'adverb'
  | 'invariable' // determiners, interjections, particles and set phrases
  | 'plain' // 먹, 살
  | 'reduced' // 먹, 사: before ㄴ
  | 'linking' // 먹으, 살: before 면 and 려
  | 'honorific' // 먹으, 사: before 시 and 니까
  | 'formal' // 먹습, 먹읍, 삽
  | 'adnominal' // 먹은, 산
  | 'prospective' // 먹을, 살
  | 'nominal' // 먹음, 삶
  | 'infinitive' // 먹어, 살아
  | 'past'; // 먹었, 살았

/** `rank` is the entry's index in the glossary, so a lower one is more frequent. */
export type StemRecord = [kind: StemKind, rank: number, ...reference: HeadwordReference];

export const KOREAN_ENTRIES: FormTables['entries'] = { name: 'ko-entries', shardCount: 6 };
/** Keyed by first syllable, so that one shard has every stem with which a word can start. */
export const KOREAN_STEMS: ShardedTable<[stem: string, ...record: StemRecord][]> = {
  name: 'ko-stems',
  shardCount: 32,
};
