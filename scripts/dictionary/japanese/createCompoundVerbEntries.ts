import { isKanaText } from '../../../app/domain/dictionary/japanese/kana';
import type { DictionaryEntry } from '../../../app/domain/dictionary/types';
import { groupValues } from '../../../app/domain/utils/groupValues';
import { getBaseReading, type IpadicEntry } from './readIpadic';

const MIN_VERB_LENGTH = 2;

/** Returns the forms of glossary verbs that IPADIC lacks, copied from the verb that each ends in. */
export function createCompoundVerbEntries(
  ipadic: readonly IpadicEntry[],
  glossary: readonly DictionaryEntry[],
): IpadicEntry[] {
  const formsByVerb = groupValues(
    ipadic.filter(({ tag }) => tag.startsWith('動詞,自立')).map((form) => [form.baseForm, form]),
  );

  function createForms(verb: DictionaryEntry, prefixLength: number): IpadicEntry[] {
    const { headword, reading } = verb;
    if (!reading || headword.length - prefixLength < MIN_VERB_LENGTH) return [];
    const forms = (formsByVerb.get(headword.slice(prefixLength)) ?? [])
      .filter((form) => reading.endsWith(getBaseReading(form)))
      .map((form) => ({
        ...form,
        spelling: headword.slice(0, prefixLength) + form.spelling,
        reading: reading.slice(0, -getBaseReading(form).length) + form.reading,
        baseForm: headword,
      }));
    return forms.length > 0 ? forms : createForms(verb, prefixLength + 1);
  }

  return glossary
    .filter(({ headword, partOfSpeech }) => partOfSpeech === 'verb' && !formsByVerb.has(headword))
    .filter(({ headword }) => !isKanaText(headword))
    .flatMap((entry) => createForms(entry, 1));
}
