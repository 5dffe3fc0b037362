import { readForm } from '../formTables';
import { isVerb } from '../isVerb';
import type { AssetReader } from '../LanguageDictionary';
import type { FormLookup } from '../lookUpCompound';
import { removeDuplicateEntries } from '../removeDuplicates';
import type { DictionaryEntry } from '../types';
import { FRENCH_TABLES } from './frenchTables';
import { type Elision, splitElision } from './splitElision';

/** A verb, an optional euphonic t, and a pronoun: a-t-il, vas-y, donne-le-moi. */
const INVERSION_PATTERN =
  /^(.+?)(-t)?-(je|tu|ils?|elles?|on|nous|vous|ce|moi|toi|lui|leur|les?|la|y|en)$/;
/** Of the elided words, only these can precede a noun, which is then the likeliest: l'été. */
const NOUN_ELISION_PATTERN = /^(?:l|d|\w*qu)'(?!est$|a$|as$)/;

function isNoun({ partOfSpeech }: DictionaryEntry): boolean {
  return partOfSpeech === 'noun';
}

/** Gives the entries of the host word, then the elided word's: "l'ours" is ours, le, la. */
async function lookUpElision(
  key: string,
  elision: Elision,
  assets: AssetReader,
): Promise<FormLookup> {
  const host = await lookUpFrenchForm(elision.host, assets);
  const ipa = host.ipa && elision.ipa + host.ipa;
  const nouns = NOUN_ELISION_PATTERN.test(key) ? host.entries.filter(isNoun) : [];
  const hostEntries = [...nouns, ...host.entries.filter((entry) => !isNoun(entry))];
  if (hostEntries.length === 0) return { ipa, entries: [] };
  const elidedForms = await Promise.all(
    elision.fullForms.map((fullForm) => readForm(fullForm, FRENCH_TABLES, assets)),
  );
  const elidedEntries = elidedForms
    .flatMap((form) => form.entries)
    .filter((entry) => !isNoun(entry));
  return { ipa, entries: removeDuplicateEntries([...hostEntries, ...elidedEntries]) };
}

/** Returns the consonant that links `verb` to a following `pronoun`: est-il, allons-y. */
function getLiaison(verb: string, pronoun: string): string {
  if (!/^[eioy]/.test(pronoun)) return '';
  if (/[td]$/.test(verb)) return 't';
  return /[sz]$/.test(verb) ? 'z' : '';
}

async function lookUpInversion(key: string, assets: AssetReader): Promise<FormLookup> {
  const [, verb, euphonicT = '', pronoun] = INVERSION_PATTERN.exec(key) ?? [];
  if (!verb || !pronoun) return { ipa: null, entries: [] };
  const [verbLookup, pronounLookup] = await Promise.all([
    lookUpFrenchForm(verb, assets),
    lookUpFrenchForm(pronoun, assets),
  ]);
  if (!verbLookup.entries.some(isVerb)) return { ipa: null, entries: [] };
  const liaison = getLiaison(verb + euphonicT, pronoun);
  const isPronoun = ({ partOfSpeech }: DictionaryEntry): boolean => partOfSpeech === 'pronoun';
  return {
    ipa: verbLookup.ipa && pronounLookup.ipa && verbLookup.ipa + liaison + pronounLookup.ipa,
    entries: [
      ...verbLookup.entries.filter((entry) => isVerb(entry) || isPronoun(entry)),
      ...pronounLookup.entries.filter(isPronoun),
    ],
  };
}

export async function lookUpFrenchForm(key: string, assets: AssetReader): Promise<FormLookup> {
  const { ipas, entries } = await readForm(key, FRENCH_TABLES, assets);
  if (entries.length > 0) return { ipa: ipas[0] ?? null, entries };
  const elision = splitElision(key);
  return elision ? lookUpElision(key, elision, assets) : lookUpInversion(key, assets);
}
