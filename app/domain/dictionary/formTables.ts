import type { Language } from '../text/language';
import type { AssetReader } from './LanguageDictionary';
import type { ShardedTable } from './shardedTable';
import type { DictionaryEntry, PartOfSpeech } from './types';

export type StoredEntry = [partOfSpeech: PartOfSpeech, ...definitions: string[]];
/** A headword, and the indexes of those of its entries that a form belongs to. */
export type HeadwordReference = [headword: string, ...entryIndexes: number[]];
/** `ipas` is [UK, US] in English, one element in French, and empty where IPA follows by rule. */
export type FormRecord = [ipas: string[], ...references: HeadwordReference[]];

/** The tables of English, French, Spanish or Korean. */
export interface FormTables {
  /** By `getLookupKey` of the printed form. The likeliest headword is first. */
  forms: ShardedTable<FormRecord>;
  /** By headword. */
  entries: ShardedTable<StoredEntry[]>;
}

export interface Form {
  ipas: string[];
  entries: DictionaryEntry[];
}

export function defineFormTables(
  language: Language,
  shardCounts: Record<keyof FormTables, number>,
): FormTables {
  return {
    forms: { name: `${language}-forms`, shardCount: shardCounts.forms },
    entries: { name: `${language}-entries`, shardCount: shardCounts.entries },
  };
}

export async function readEntries(
  [headword, ...entryIndexes]: HeadwordReference,
  table: FormTables['entries'],
  assets: AssetReader,
): Promise<DictionaryEntry[]> {
  const storedEntries = (await assets.readRecord(table, headword)) ?? [];
  return storedEntries
    .filter((_, entryIndex) => entryIndexes.includes(entryIndex))
    .map(([partOfSpeech, ...definitions]) => ({
      headword,
      reading: null,
      partOfSpeech,
      definitions,
    }));
}

/** Returns an empty form if `lookupKey` is not in the table. */
export async function readForm(
  lookupKey: string,
  tables: FormTables,
  assets: AssetReader,
): Promise<Form> {
  const [ipas, ...references] = (await assets.readRecord(tables.forms, lookupKey)) ?? [[]];
  const entryLists = await Promise.all(
    references.map((reference) => readEntries(reference, tables.entries, assets)),
  );
  return { ipas, entries: entryLists.flat() };
}
