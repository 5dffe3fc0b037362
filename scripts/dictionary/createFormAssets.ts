import type { FormRecord, FormTables } from '../../app/domain/dictionary/formTables';
import type { DictionaryEntry } from '../../app/domain/dictionary/types';
import { createEntryTable } from './createEntryTable';
import type { FormIndex } from './createFormIndex';
import { createShards } from './createShards';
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
