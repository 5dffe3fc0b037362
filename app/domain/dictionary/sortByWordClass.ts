import { isVerb } from './isVerb';
import { moveToFront } from './moveToFront';
import type { WordClass } from './predictWordClass';
import type { DictionaryEntry } from './types';

/** Returns `entries` with those of `wordClass` first. */
export function sortByWordClass(
  entries: readonly DictionaryEntry[],
  wordClass: WordClass | null,
): readonly DictionaryEntry[] {
  const [firstEntry] = entries;
  const hasWordClass = (entry: DictionaryEntry): boolean =>
    isVerb(entry) === (wordClass === 'verb');
  if (wordClass === null || !firstEntry || hasWordClass(firstEntry)) return entries;
  // A pronoun or an adverb can stand between the cue and its verb: "no se", "she still".
  if (wordClass === 'verb' && !['noun', 'adjective'].includes(firstEntry.partOfSpeech))
    return entries;
  // Another headword is likelier than a secondary use of the first: "the leaves" is leaf, not leave.
  const isOtherHeadword = (entry: DictionaryEntry): boolean =>
    hasWordClass(entry) && entry.headword !== firstEntry.headword;
  return moveToFront(moveToFront(entries, hasWordClass), isOtherHeadword);
}
