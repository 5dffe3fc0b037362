import type {
  FormRecord,
  FormTables,
  HeadwordReference,
  StoredEntry,
} from '../../app/domain/dictionary/formTables';
import type { DictionaryEntry } from '../../app/domain/dictionary/types';
import type { FormIndex } from './createFormIndex';
import { createShards } from './createShards';
import { groupValues } from './groupValues';
import type { AssetContents } from './writeAssets';

/**
 * Returns the other spellings of `key`. A capital is often printed without its accent (Etat), and
 * the French reform of 1990 drops the circumflex from i and u (connaitre).
 */
function getVariantKeys(key: string): string[] {
  return [
    key.charAt(0).normalize('NFD').charAt(0) + key.slice(1),
    key.replace(/î/g, 'i').replace(/û/g, 'u'),
  ];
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
    getVariantKeys(key)
      .filter((variantKey) => !formIndex.has(variantKey))
      .forEach((variantKey) => formRecords.set(variantKey, record));
  }
  return {
    ...createShards(tables.forms, formRecords),
    ...createShards(tables.entries, entryRecords),
  };
}
