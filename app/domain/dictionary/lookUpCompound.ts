import { getLookupKey } from './getLookupKey';
import type { WordClass } from './predictWordClass';
import { removeDuplicateEntries } from './removeDuplicates';
import { sortByWordClass } from './sortByWordClass';
import type { DictionaryEntry, WordLookup } from './types';

export type FormLookup = Omit<WordLookup, 'reading'>;
type LookUpForm = (lookupKey: string) => Promise<FormLookup>;

/** A word printed in lower case is not a name or an acronym, unless it has no other entry. */
function filterByCase(
  word: string,
  entries: readonly DictionaryEntry[],
): readonly DictionaryEntry[] {
  if (word !== word.toLowerCase()) return entries;
  const lowerCaseEntries = entries.filter(({ headword }) => headword === headword.toLowerCase());
  return lowerCaseEntries.length > 0 ? lowerCaseEntries : entries;
}

async function lookUpPart(part: string, lookUpForm: LookUpForm): Promise<FormLookup> {
  const { ipa, entries } = await lookUpForm(getLookupKey(part));
  return { ipa, entries: filterByCase(part, entries) };
}

/**
 * Looks up `word` whole. A hyphenated compound that is no headword, such as "twenty-six", gives
 * the entries of its parts in order, and their IPA separated by spaces.
 */
export async function lookUpCompound(
  word: string,
  wordClass: WordClass | null,
  lookUpForm: LookUpForm,
): Promise<WordLookup> {
  const wholeLookup = await lookUpPart(word, lookUpForm);
  if (wholeLookup.entries.length > 0 || !word.includes('-')) {
    return {
      ipa: wholeLookup.ipa,
      reading: null,
      entries: sortByWordClass(wholeLookup.entries, wordClass),
    };
  }
  const lookups = await Promise.all(word.split('-').map((part) => lookUpPart(part, lookUpForm)));
  const ipas = lookups.map(({ ipa }) => ipa);
  return {
    ipa: ipas.includes(null) ? null : ipas.join(' '),
    reading: null,
    entries: removeDuplicateEntries(lookups.flatMap(({ entries }) => entries)),
  };
}
