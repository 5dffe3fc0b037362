import { getLookupKey } from '../../../app/domain/dictionary/getLookupKey';
import type { DictionaryEntry } from '../../../app/domain/dictionary/types';
import type { LefffForm } from './readLefff';

/** Returns the regular forms of a noun or adjective that Lefff lacks. */
function getRegularForms(lemma: string, isAdjective: boolean): string[] {
  const plural = /[sxz]$/.test(lemma) ? lemma : lemma + (/[ae]u$/.test(lemma) ? 'x' : 's');
  if (!isAdjective || lemma.endsWith('e')) return [plural];
  const feminine = `${lemma.replace(/[eo]n$/, '$&n')}e`;
  return [plural, feminine, `${feminine}s`];
}

/** Returns the adverbs in -ment that Lefff has for an adjective's `keys`: lente, lentement. */
function getAdverbs(
  keys: readonly string[],
  lefff: ReadonlyMap<string, readonly LefffForm[]>,
): string[] {
  return keys
    .map((key) => (key.endsWith('nt') ? key.replace(/nt$/, 'mment') : `${key}ment`))
    .filter((adverb) => lefff.get(adverb)?.some(({ partOfSpeech }) => partOfSpeech === 'adverb'));
}

export function getFrenchInflections(
  { headword, partOfSpeech }: DictionaryEntry,
  lefff: ReadonlyMap<string, readonly LefffForm[]>,
): string[] {
  const lemma = getLookupKey(headword);
  const lemmaForms = lefff.get(lemma) ?? [];
  const forms = lemmaForms.filter((form) => form.partOfSpeech === partOfSpeech);
  // "La" and "les" have entries of their own.
  if (lemma === 'le') return ["l'"];
  if (partOfSpeech === 'determiner' || partOfSpeech === 'pronoun') {
    // Lefff gives unrelated words one lemma, such as "mes" and "son".
    return forms.map(({ key }) => key).filter((key) => key.startsWith(lemma.slice(0, -1)));
  }
  const keys = forms.map(({ key }) => key);
  if (keys.length > 0)
    return partOfSpeech === 'adjective' ? [...keys, ...getAdverbs(keys, lefff)] : keys;
  if (!['noun', 'adjective', 'number'].includes(partOfSpeech)) return [];
  return getRegularForms(lemma, partOfSpeech !== 'noun');
}
