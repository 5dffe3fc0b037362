import { toCardinal, toOrdinal } from 'n2words/fr-FR';

import { FRENCH_NUMBERS } from '../numbers/frenchNumbers';
import { parseRomanNumeral } from '../numbers/parseRomanNumeral';
import { createExpansionTable, createUnitTable } from './createExpansionTable';
import { createWeightFunction } from './createWeightFunction';
import type { LanguageRules, Sound, SoundLookup, TokenContext } from './types';

const expandAbbreviation = createExpansionTable({
  m: 'monsieur|mètres|mètre',
  mm: 'messieurs|millimètres|millimètre',
  mr: 'monsieur',
  mme: 'madame',
  mlle: 'mademoiselle',
  dr: 'docteur',
  pr: 'professeur',
  st: 'saint',
  ste: 'sainte',
  av: 'avenue|avant',
  apr: 'après',
  bd: 'boulevard',
  etc: 'et cetera|et cætera',
  km: 'kilomètres|kilomètre',
  cm: 'centimètres|centimètre',
  kg: 'kilogrammes|kilogramme|kilos|kilo',
  ghz: 'gigahertz',
  mg: 'milligrammes',
  ml: 'millilitres',
  mph: 'miles par heure',
  usd: 'dollars',
  km2: 'kilomètres carrés',
  m2: 'mètres carrés',
  '1er': 'premier',
  ier: 'premier',
  '1re': 'première',
  '1ère': 'première',
  '2nd': 'second',
  '2de': 'seconde',
  '2nde': 'seconde',
});

const expandUnit = createUnitTable({
  g: 'grammes|gramme',
  l: 'litres|litre',
  h: 'heures|heure',
  min: 'minutes|minute',
  c: 'celsius',
  f: 'fahrenheit',
});

const ORDINAL_PATTERN = /^([1-9]\d{0,5}|[ivx]+)(?:e|[èe]me|ième)$/;
const TIME_PATTERN = /^([01]?\d|2[0-3])h([0-5]\d)?$/;

function spellOrdinal(text: string): string[] {
  // "Vie" is far more often the noun than the sixth.
  const numeral = text === 'vie' ? undefined : ORDINAL_PATTERN.exec(text)?.[1];
  const value = numeral && (parseRomanNumeral(numeral) ?? Number(numeral));
  return value ? [toOrdinal(value)] : [];
}

function expandWord(context: TokenContext): readonly string[] {
  const { text } = context;
  const [, hour, minute = 0] = TIME_PATTERN.exec(text) ?? [];
  if (hour) return FRENCH_NUMBERS.spellTime(Number(hour), Number(minute));
  const romanValue = parseRomanNumeral(text);
  if (romanValue) return [toCardinal(romanValue)];
  return [...expandAbbreviation(text), ...expandUnit(context), ...spellOrdinal(text)];
}

/** Merges spellings that never differ in sound, since the table's keys for names are uneven. */
function respellWord(word: string): string {
  return word
    .replace(/(?<=^|')h/, '')
    .replace(/^c(?=[eéèiy])/, 's')
    .replace(/(?<![aeou])y/g, 'i')
    .replace(/shh?/g, 'ch')
    .replace(/^wh/, 'w')
    .replace(/oo(?=[klmr])/, 'ou')
    .replace(/(?<=[^'c]{2})ee$/, 'i')
    .replace(/c?k|cc(?=[aou])/g, 'k')
    .replace(/(?<=[^']{4}[abdegimnort])s$/, '')
    .replace(/(?<![eé])([bdfmnprt]|(?<!i)l)\1/g, '$1');
}

function getSoundsWithoutWord({ text }: TokenContext, lookUpSound: SoundLookup): Sound[] {
  // The brackets keep a respelling apart from the table's keys.
  return [...lookUpSound(text), `<${respellWord(text)}>`].map((key) => ({ key, extraLength: 0 }));
}

export const FRENCH_RULES: LanguageRules = {
  jumpWeight: 2.5,
  getTokenWeight: createWeightFunction(
    'le la les un une de du des a au en dans sur pour et que qui est il elle se ne pas',
  ),
  numbers: FRENCH_NUMBERS,
  getSpellingKey: (word) => word.replace(/'/g, ''),
  expandWord,
  contextRules: [
    { before: /& ?$/, templates: ['et #'] },
    { after: /^\/h\b/, templates: ['# heure', '# par heure', "# à l'heure"] },
    { text: /^j$/, after: /^\.?-c\b/, templates: ['jésus christ'] },
    { text: /^n$/, after: /^°/, templates: ['numéro'] },
    // The minutes of "22 h 00" are silent.
    { text: /h$/, after: /^ 00\b/, templates: ['#'] },
  ],
  getSoundsWithoutWord,
};
