import { applyReplacements, type Replacement } from '../applyReplacements';

const WORD_PATTERN = /^[a-zàâäçéèêëîïôöùûüÿ]{3,}$/;
const VOWEL = '[aeiouyéèəøAOEU]';
const NASAL_END = `[nm](?![nmh]|${VOWEL})`;

/** French spelling rules, in the notation of the sound table. é and è stand for e and ɛ. */
const SPELLING_RULES: readonly Replacement[] = [
  [/[àâä]/g, 'a'],
  [/[êë]/g, 'è'],
  [/[îÿ]/g, 'i'],
  [/[ôö]/g, 'o'],
  [/[ùûü]/g, 'u'],
  [/s?ch|sh/g, 'ʃ'],
  [/ph/g, 'f'],
  [/gn/g, 'ɲ'],
  [new RegExp(`(?<=${VOWEL})s(?=${VOWEL})`, 'g'), 'z'],
  [/ç|s?c(?=[eiyéè])|t(?=ion)/g, 's'],
  [/j|g(?=[eiyéè])/g, 'ʒ'],
  [/gu(?=[eiyéè])|g/g, 'ɡ'],
  [/c?qu?|c/g, 'k'],
  [/(?<=u)x$/, ''],
  [/(?<=[ié])en(?=s?$)/, 'E'],
  [/oy(?=[aeiou])/g, 'oij'],
  [/(?<=[aeu])y(?=[aeiou])|(?<=[ae])ill?(?=e|$)/g, 'j'],
  [/y|ee/g, 'i'],
  [/(?<![oae])u(?![nm](?![aeiouéènm]))/g, 'y'],
  [/oi/g, 'ua'],
  [/o[ou]|w/g, 'u'],
  [/e?au/g, 'o'],
  [/o?eu/g, 'ø'],
  [new RegExp(`[ae]?i${NASAL_END}`, 'g'), 'E'],
  [new RegExp(`[ae]${NASAL_END}`, 'g'), 'A'],
  [new RegExp(`o${NASAL_END}`, 'g'), 'O'],
  [new RegExp(`(?<=[^aeo])u${NASAL_END}`, 'g'), 'U'],
  [/[ae]i/g, 'è'],
  [/ï/g, 'i'],
  [/h/g, ''],
  [/(?<=[AOEUr])[td]s?$/, ''],
  [/e[rz]$/, 'é'],
  [/ets?$/, 'è'],
  [/(?<=.{2})es?$/, ''],
  [new RegExp(`e(?=x|(?!${VOWEL}).(?:$|(?!${VOWEL}|(?<![lr])[lr]).))`, 'g'), 'è'],
  [/e/g, 'ə'],
  [/x/g, 'ks'],
  [/r/g, 'ʁ'],
  [/([^aeiouy])\1/g, '$1'],
  [new RegExp(`(?<=[bdfɡkptv][lʁ])i(?=${VOWEL})`, 'g'), 'ij'],
  [new RegExp(`i(?=${VOWEL})`, 'g'), 'j'],
  [new RegExp(`é|è(?=.*${VOWEL})`, 'g'), 'e'],
  [/è/g, 'ɛ'],
  [/ø(?=[ʁlnfvj]$)/, 'œ'],
  [new RegExp(`o(?=(?!z$|${VOWEL})[^aeiouyɛAOEU]+$)`), 'ɔ'],
];

/** Reads a name or a rare word that the sound table lacks. A final -s or -ent may be silent. */
export function predictFrenchSoundKeys(key: string): string[] {
  if (!WORD_PATTERN.test(key)) return [];
  const spellings = new Set([key.replace(/(?<!s)s$/, ''), key, key.replace(/(?<!m)ent$/, 'e')]);
  return [
    ...new Set(Array.from(spellings, (spelling) => applyReplacements(spelling, SPELLING_RULES))),
  ];
}
