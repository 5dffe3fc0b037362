import type {
  FormRecord,
  FormTables,
  HeadwordReference,
  StoredEntry,
} from '../../app/domain/dictionary/formTables';
import { getLookupKey } from '../../app/domain/dictionary/getLookupKey';
import type { DictionaryEntry } from '../../app/domain/dictionary/types';
import { createShards } from './createShards';
import { groupValues } from './groupValues';
import type { AssetContents } from './writeAssets';

/** The entries of each lookup key, the likeliest first. */
export type FormIndex = Map<string, DictionaryEntry[]>;

/**
 * One inflection is rarer than its whole headword, so its rank is multiplied by this factor. Thus
 * "est" is first a form of être, but "porte" is first the noun, although porter is commoner.
 */
const INFLECTION_RANK_FACTOR = 6;

/** Sentence-initial capitals are often printed without an accent: Etat, Ecole. */
function removeInitialAccent(key: string): string {
  return key.charAt(0).normalize('NFD').charAt(0) + key.slice(1);
}

/** `entries` is in falling frequency. `getInflections` need not return the headword itself. */
export function createFormIndex(
  entries: readonly DictionaryEntry[],
  getInflections: (entry: DictionaryEntry) => readonly string[],
): FormIndex {
  const candidates = entries.flatMap((entry, index) => {
    const headwordKey = getLookupKey(entry.headword);
    const keys = new Set([headwordKey, ...getInflections(entry).map(getLookupKey)]);
    return Array.from(keys, (key) => ({
      key,
      entry,
      rank: (index + 1) * (key === headwordKey ? 1 : INFLECTION_RANK_FACTOR),
    }));
  });
  candidates.sort((first, second) => first.rank - second.rank);
  return groupValues(candidates.map(({ key, entry }) => [key, entry]));
}

/** Returns the records of the entry table, and a function that refers to entries in it. */
export function createEntryTable(entries: Iterable<DictionaryEntry>): {
  records: Map<string, StoredEntry[]>;
  createReferences: (formEntries: readonly DictionaryEntry[]) => HeadwordReference[];
} {
  const headwordEntries = groupValues(Array.from(entries, (entry) => [entry.headword, entry]));
  const records = new Map<string, StoredEntry[]>();
  for (const [headword, group] of headwordEntries) {
    records.set(
      headword,
      group.map(({ partOfSpeech, definitions }) => [partOfSpeech, ...definitions]),
    );
  }

  function createReferences(formEntries: readonly DictionaryEntry[]): HeadwordReference[] {
    const entryIndexes = groupValues(
      formEntries.map((entry) => [
        entry.headword,
        headwordEntries.get(entry.headword)?.indexOf(entry) ?? -1,
      ]),
    );
    return Array.from(entryIndexes, ([headword, indexes]) => [headword, ...indexes]);
  }
  return { records, createReferences };
}

export function createFormAssets(
  tables: FormTables,
  entries: readonly DictionaryEntry[],
  formIndex: FormIndex,
  getIpas: (key: string) => string[] = () => [],
): AssetContents {
  const { records: entryRecords, createReferences } = createEntryTable(entries);
  const formRecords = new Map<string, FormRecord>();
  for (const [key, formEntries] of formIndex) {
    const record: FormRecord = [getIpas(key), ...createReferences(formEntries)];
    formRecords.set(key, record);
    if (!formIndex.has(removeInitialAccent(key))) formRecords.set(removeInitialAccent(key), record);
  }
  return {
    ...createShards(tables.forms, formRecords),
    ...createShards(tables.entries, entryRecords),
  };
}
