import type { DictionaryEntry } from './types';

/** Keeps the first of the `items` that share a key. */
function removeDuplicates<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | undefined,
): Item[] {
  const keys = items.map(getKey);
  return items.filter((_, index) => keys.indexOf(keys[index]) === index);
}

/** Keeps one entry for each headword and part of speech. */
export function removeDuplicateEntries(entries: readonly DictionaryEntry[]): DictionaryEntry[] {
  return removeDuplicates(entries, ({ headword, partOfSpeech }) => `${headword} ${partOfSpeech}`);
}

/** Keeps one entry for each first definition, which a word's other spellings repeat. */
export function removeDuplicateMeanings<Entry extends Pick<DictionaryEntry, 'definitions'>>(
  entries: readonly Entry[],
): Entry[] {
  return removeDuplicates(entries, ({ definitions }) => definitions[0]);
}
