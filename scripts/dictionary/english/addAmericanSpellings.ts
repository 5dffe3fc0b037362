import { getAmericanSpelling } from '../../../app/domain/dictionary/english/getAmericanSpelling';
import type { DictionaryEntry } from '../../../app/domain/dictionary/types';

/** Repeats each entry of `glossary` under its American spelling, if `knownWords` has that. */
export function addAmericanSpellings(
  glossary: readonly DictionaryEntry[],
  knownWords: ReadonlySet<string>,
): DictionaryEntry[] {
  const headwords = new Set(glossary.map(({ headword }) => headword));
  return glossary.flatMap((entry) => {
    const headword = getAmericanSpelling(entry.headword);
    return knownWords.has(headword) && !headwords.has(headword)
      ? [entry, { ...entry, headword }]
      : [entry];
  });
}
