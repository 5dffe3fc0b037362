import { toCardinal, toOrdinal } from 'n2words/en-US';

import { getAmericanSpelling } from '../../dictionary/english/getAmericanSpelling';
import { ENGLISH_NUMBERS, spellSuffixedNumeral } from '../numbers/englishNumbers';
import { parseRomanNumeral } from '../numbers/parseRomanNumeral';
import { createExpansionTable, createUnitTable } from './createExpansionTable';
import { createWeightFunction } from './createWeightFunction';
import type { LanguageRules, TokenContext } from './types';

const expandAbbreviation = createExpansionTable({
  mr: 'mister',
  mrs: 'missus|misses|missis',
  ms: 'miz',
  dr: 'doctor|drive',
  prof: 'professor',
  st: 'saint|street',
  mt: 'mount',
  rd: 'road',
  ave: 'avenue',
  jr: 'junior',
  sr: 'senior',
  capt: 'captain',
  vs: 'versus',
  etc: 'et cetera',
  ok: 'okay',
  alright: 'all right',
  km: 'kilometers|kilometer',
  cm: 'centimeters|centimeter',
  mm: 'millimeters|millimeter',
  kg: 'kilograms|kilogram|kilos|kilo',
  mg: 'milligrams|milligram',
  ml: 'milliliters|milliliter',
  lb: 'pounds|pound',
  lbs: 'pounds',
  oz: 'ounces|ounce',
  ft: 'feet|foot',
  sq: 'square',
  mph: 'miles per hour|miles an hour',
  kph: 'kilometers per hour',
  km2: 'square kilometers',
  m2: 'square meters',
  ghz: 'gigahertz',
  mhz: 'megahertz',
  usd: 'dollars|us dollars',
  approx: 'approximately',
  jan: 'january',
  feb: 'february',
  aug: 'august',
  sept: 'september',
  oct: 'october',
  nov: 'november',
  dec: 'december',
  "can't": 'cannot',
  "won't": 'will not',
  "shan't": 'shall not',
  "let's": 'let us',
  gonna: 'going to',
  wanna: 'want to',
  gotta: 'got to',
});

const expandUnit = createUnitTable({
  m: 'meters|meter|million',
  g: 'grams|gram',
  l: 'liters|liter',
  p: 'pence',
  in: 'inches|inch',
  yd: 'yards|yard',
  mi: 'miles|mile',
  h: 'hours|hour',
  hr: 'hours|hour',
  sec: 'seconds|second',
  min: 'minutes|minute',
  c: 'celsius|centigrade',
  f: 'fahrenheit',
});

const expandClitic = createExpansionTable({
  "n't": 'not',
  "'m": 'am',
  "'re": 'are',
  "'ve": 'have',
  "'ll": 'will',
  "'d": 'would|had',
  "'s": 'is|has',
});

/** After other words, 's is more likely to be possessive. */
const CONTRACTION_PATTERN =
  /^(?:(.+)(n't|'m|'re|'ve|'ll|'d)|(s?he|it|that|t?here|what|where|who|how)('s))$/;

function expandContraction(text: string): string[] {
  const [stem, clitic] = CONTRACTION_PATTERN.exec(text)?.slice(1).filter(Boolean) ?? [];
  return stem && clitic ? expandClitic(clitic).map((word) => `${stem} ${word}`) : [];
}

/** A lone I, V or X is more often a word or a letter. */
function spellRomanNumeral(text: string): string[] {
  const value = text.length > 1 ? parseRomanNumeral(text) : null;
  return value ? [toCardinal(value), `the ${toOrdinal(value)}`] : [];
}

function expandWord(context: TokenContext): readonly string[] {
  const { text, after } = context;
  if (text === 'no' && /^\. ?\d/.test(after)) return ['number'];
  const abbreviations = expandAbbreviation(text);
  if (abbreviations.length > 0) return abbreviations;
  return [
    ...expandUnit(context),
    ...expandContraction(text),
    ...spellSuffixedNumeral(text),
    ...spellRomanNumeral(text),
  ];
}

export const ENGLISH_RULES: LanguageRules = {
  jumpWeight: 2.5,
  getTokenWeight: createWeightFunction(
    'the a an of in on to into at for with and that this is was are be it i you he she we they what do have',
  ),
  numbers: ENGLISH_NUMBERS,
  // Other apostrophes change the sound: we'll and well.
  getSpellingKey: (word) => getAmericanSpelling(word.replace(/'(?=s$|clock)/, '')),
  expandWord,
  contextRules: [
    { text: /^e$/, after: /^\.g\b/, templates: ['for example'] },
    { text: /^i$/, after: /^\.e\b/, templates: ['that is'] },
    { before: /#$/, templates: ['number #'] },
    { before: /& ?$/, templates: ['and #'] },
    { after: /^\/h\b/, templates: ['# per hour', '# an hour'] },
  ],
};
