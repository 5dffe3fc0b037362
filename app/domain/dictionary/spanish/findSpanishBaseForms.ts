import { applyReplacements, type Replacement } from '../applyReplacements';
import type { PartOfSpeech } from '../types';

/** A form from which a word may be derived, and the parts of speech that allow the derivation. */
export interface BaseForm {
  key: string;
  partsOfSpeech: readonly PartOfSpeech[];
}

const CLITIC_PATTERN = /(?:me|te|se|nos|os|les?|los?|las?)$/;
const MAX_CLITIC_COUNT = 3;
const ACCENT_RULES: readonly Replacement[] = [
  [/á/g, 'a'],
  [/é/g, 'e'],
  [/í/g, 'i'],
  [/ó/g, 'o'],
  [/ú/g, 'u'],
];
/** Diminutives and superlatives: gatito, florecita, poquito, grandísimo. */
const SUFFIX_PATTERN = /^(.{3,}?)(?:e?cit|it|ísim|e?cill|ill)([oa])s?$/;
/** Spelling changes that keep a consonant's sound before i. */
const STEM_RULES: readonly Replacement[] = [
  [/c$/, 'z'],
  [/qu$/, 'c'],
  [/gu$/, 'g'],
  [/bil$/, 'bl'],
];

/** Returns the verb forms that remain as enclitic pronouns are removed: dámelo, dáme, dá. */
function removeClitics(key: string, maxCount: number): string[] {
  const clitic = CLITIC_PATTERN.exec(key)?.[0];
  if (!clitic || maxCount === 0) return [];
  const host = key.slice(0, -clitic.length);
  // "vamos" loses its s before "nos" and "se", and "sentad" its d before "os".
  const hosts = [host.replace(/mo$/, 'mos'), ...(clitic.endsWith('os') ? [`${host}d`] : [])];
  const unaccentedHosts = hosts.map((candidate) => applyReplacements(candidate, ACCENT_RULES));
  // A final accent is absent before one clitic: "deme", "estate", "detente".
  const accentedHost = host
    .replace(/(?<=^d)e$|(?<=^est)a$|(?<=.[tv])e(?=n$)|(?<=.p)o(?=n$)/, '$&\u0301')
    .normalize();
  return [accentedHost, ...unaccentedHosts, ...removeClitics(host, maxCount - 1)];
}

function removeSuffix(key: string): string[] {
  const [, suffixedStem, vowel] = SUFFIX_PATTERN.exec(key) ?? [];
  if (!suffixedStem || !vowel) return [];
  const stem = applyReplacements(suffixedStem, STEM_RULES);
  // The c of "dulcísimo" and "lucecita" belongs to the stem.
  return [
    stem + vowel,
    `${suffixedStem}e`,
    `${stem}e`,
    stem,
    `${suffixedStem}ce`,
    `${stem}z`,
  ].concat(stem.replace(/on$/, 'ón'), `${stem}é`);
}

/** Returns the forms to try, in order, for a `key` that is not in the form table. */
export function findSpanishBaseForms(key: string): BaseForm[] {
  const derivations: [string[], PartOfSpeech[]][] = [
    [removeClitics(key, MAX_CLITIC_COUNT), ['verb', 'auxiliary']],
    [removeSuffix(key), ['noun', 'adjective', 'adverb', 'determiner']],
    [key.endsWith('mente') ? [key.slice(0, -'mente'.length)] : [], ['adjective']],
  ];
  return derivations.flatMap(([keys, partsOfSpeech]) =>
    Array.from(new Set(keys), (baseKey) => ({ key: baseKey, partsOfSpeech })),
  );
}
