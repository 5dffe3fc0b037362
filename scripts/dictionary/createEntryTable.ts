import type { HeadwordReference, StoredEntry } from '../../app/domain/dictionary/formTables';
import type { DictionaryEntry } from '../../app/domain/dictionary/types';
import { groupValues } from '../../app/domain/utils/groupValues';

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
