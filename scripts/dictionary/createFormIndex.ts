import { getLookupKey } from '../../app/domain/dictionary/getLookupKey';
import type { DictionaryEntry } from '../../app/domain/dictionary/types';
import { isVerb } from '../../app/domain/dictionary/isVerb';
import { groupValues } from '../../app/domain/utils/groupValues';

/** The entries of each lookup key, the likeliest first. */
export type FormIndex = Map<string, DictionaryEntry[]>;

/**
 * One inflection is rarer than its whole headword, so its rank is multiplied by a factor. Thus
 * "est" is first a form of être, but "porte" is first the noun, although porter is commoner.
 */
const VERB_FORM_RANK_FACTOR = 7;
const OTHER_FORM_RANK_FACTOR = 2;
const RARE_FORM_RANK_FACTOR = 40;

interface FormIndexOptions {
  /** Corrects the order for frequent forms that ranks alone get wrong. */
  likeliestHeadwords?: ReadonlyMap<string, readonly string[]>;
  /** Returns whether `key` is a form of `entry` that should rank below other words. */
  isRareForm?: (key: string, entry: DictionaryEntry) => boolean;
}

/** `entries` is in falling frequency. `getInflections` need not return the headword itself. */
export function createFormIndex(
  entries: readonly DictionaryEntry[],
  getInflections: (entry: DictionaryEntry) => readonly string[],
  { likeliestHeadwords, isRareForm }: FormIndexOptions = {},
): FormIndex {
  function getRank(key: string, entry: DictionaryEntry, entryRank: number): number {
    if (likeliestHeadwords?.get(key)?.includes(entry.headword)) return 0;
    if (key === getLookupKey(entry.headword)) return entryRank;
    if (isRareForm?.(key, entry)) return entryRank * RARE_FORM_RANK_FACTOR;
    return entryRank * (isVerb(entry) ? VERB_FORM_RANK_FACTOR : OTHER_FORM_RANK_FACTOR);
  }

  const candidates = entries.flatMap((entry, index) => {
    const keys = new Set([entry.headword, ...getInflections(entry)].map(getLookupKey));
    return Array.from(keys, (key) => ({ key, entry, rank: getRank(key, entry, index + 1) }));
  });
  candidates.sort((first, second) => first.rank - second.rank);
  return groupValues(candidates.map(({ key, entry }) => [key, entry]));
}
