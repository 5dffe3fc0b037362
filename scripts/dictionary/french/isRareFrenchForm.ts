import { getLookupKey } from '../../../app/domain/dictionary/getLookupKey';
import type { DictionaryEntry } from '../../../app/domain/dictionary/types';
import type { LefffForm } from './readLefff';

/** Lefff's features of the forms for tu, the past historic, plural participles and the subjunctive. */
const RARE_VERB_FEATURES_PATTERN = /^(?:PS2s|J12s|Kmp|S\w+)$/;

/** Returns whether `key` ranks below a noun that it spells: "tu élèves", or reine under roi. */
export function isRareFrenchForm(
  key: string,
  { headword, partOfSpeech }: DictionaryEntry,
  lefff: ReadonlyMap<string, readonly LefffForm[]>,
): boolean {
  const forms = (lefff.get(getLookupKey(headword)) ?? []).filter(
    (form) => form.partOfSpeech === partOfSpeech,
  );
  const keyForms = forms.filter((form) => form.key === key);
  if (partOfSpeech === 'verb')
    return keyForms.every(({ features }) => RARE_VERB_FEATURES_PATTERN.test(features));
  const isFeminine = ({ features }: LefffForm): boolean => features.startsWith('f');
  return partOfSpeech === 'noun' && !forms.every(isFeminine) && keyForms.every(isFeminine);
}
