import type { DictionaryEntry, PartOfSpeech } from '../../../app/domain/dictionary/types';

const OPEN_PARTS_OF_SPEECH: readonly PartOfSpeech[] = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'name',
];

/** "matter" and "number" only look like comparatives, as they are words but not adjectives. */
function removeFalseComparatives(key: string, entries: DictionaryEntry[]): DictionaryEntry[] {
  const ownEntries = entries.filter(({ headword }) => headword === key);
  if (
    ownEntries.length === 0 ||
    ownEntries.some(({ partOfSpeech }) => partOfSpeech === 'adjective')
  ) {
    return entries;
  }
  return entries.filter(({ partOfSpeech }) => partOfSpeech !== 'adjective');
}

/**
 * Returns the `entries` of the form `key` with the glossary's first. A form of a function word has
 * only those, since WordNet takes "I" for iodine and "are" for a unit of area.
 */
export function refineFormEntries(
  key: string,
  entries: DictionaryEntry[],
  glossary: ReadonlySet<DictionaryEntry>,
): DictionaryEntry[] {
  const glossaryEntries = entries.filter((entry) => glossary.has(entry));
  const isContentWord = glossaryEntries.every(({ partOfSpeech }) =>
    OPEN_PARTS_OF_SPEECH.includes(partOfSpeech),
  );
  const wordNetEntries = isContentWord ? entries.filter((entry) => !glossary.has(entry)) : [];
  return removeFalseComparatives(key, [...glossaryEntries, ...wordNetEntries]);
}
