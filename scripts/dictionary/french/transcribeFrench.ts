import { parseWordTable } from '../../../app/domain/dictionary/parseWordTable';
import { transcribeWords } from '../transcribeWords';
import { convertFrenchSymbols, isTranscribedAsEnglish } from './frenchIpa';
import type { LefffForm } from './readLefff';

/** Homographs, words whose vowel varies by speaker, and words that eSpeak misreads in isolation. */
const IPA_OVERRIDES = parseWordTable(`
  est ɛ e ɛst, es ɛ e, et e ɛ, ai e ɛ, les le lɛ, des de dɛ, ces se sɛ, ses se sɛ, mes me mɛ,
  tes te tɛ, sais sɛ se, sait sɛ se, vais vɛ ve, y i, as a as, fils fis fil, plus ply plys,
  tous tus tu, os ɔs o, sens sɑ̃s sɑ̃, six sis si, dix dis di, huit ɥit ɥi, bus bys by, vis vi vis,
  but byt by, fier fjɛʁ fje, lis li lis, août ut u, dos do, maths mat, pays pei, quelque kɛlk,
  quelques kɛlk, oeufs ø, boeufs bø, mme madam, mlle madmwazɛl, dr dɔktœʁ, oignon ɔɲɔ̃, oignons ɔɲɔ̃`);

/** The -ent of a third-person plural is silent, which eSpeak cannot tell from spelling alone. */
function findSpokenSpellings(key: string, forms: readonly LefffForm[]): string[] {
  const isPluralVerb = ({ features }: LefffForm): boolean => features.endsWith('3p');
  if (!/(?<!ai)ent$/.test(key) || !forms.some(isPluralVerb)) return [key];
  const silentSpelling = key.replace(/nt$/, '');
  return forms.every(isPluralVerb) ? [silentSpelling] : [key, silentSpelling];
}

/** eSpeak takes some French words for English because of "th" or "y": rythme, jury. */
function respellAsFrench(spelling: string): string {
  return spelling.replace(/th/g, 't').replace(/(?<![aeou])y/g, 'i');
}

/** Returns the IPA of each of `keys`, the likeliest first. `keyForms` has Lefff's forms by key. */
export async function transcribeFrench(
  keys: readonly string[],
  keyForms: ReadonlyMap<string, readonly LefffForm[]>,
): Promise<Map<string, string[]>> {
  const spellings = new Map(
    keys.map((key) => [key, findSpokenSpellings(key, keyForms.get(key) ?? [])]),
  );
  const symbols = await transcribeWords([...new Set([...spellings.values()].flat())], 'fr');
  const respellings = [...symbols]
    .filter(([, wordSymbols]) => isTranscribedAsEnglish(wordSymbols))
    .map(([spelling]) => respellAsFrench(spelling));
  const respelledSymbols = await transcribeWords(respellings, 'fr');

  function getIpa(spelling: string): string {
    const wordSymbols = symbols.get(spelling) ?? [];
    const retry =
      isTranscribedAsEnglish(wordSymbols) && respelledSymbols.get(respellAsFrench(spelling));
    return convertFrenchSymbols(retry || wordSymbols, spelling);
  }
  return new Map(
    Array.from(spellings, ([key, keySpellings]) => [
      key,
      IPA_OVERRIDES.get(key) ?? keySpellings.map(getIpa),
    ]),
  );
}
