import { parseRomanNumeral } from '../numbers/parseRomanNumeral';
import { SPANISH_NUMBERS, spellOrdinal } from '../numbers/spanishNumbers';
import { createExpansionTable, createUnitTable } from './createExpansionTable';
import { createWeightFunction } from './createWeightFunction';
import type { LanguageRules, TokenContext } from './types';

const expandAbbreviation = createExpansionTable({
  sr: 'señor',
  sra: 'señora',
  srta: 'señorita',
  sres: 'señores',
  dr: 'doctor',
  dra: 'doctora',
  dña: 'doña',
  prof: 'profesor|profesora',
  ud: 'usted',
  uds: 'ustedes',
  av: 'avenida',
  avda: 'avenida',
  pág: 'página',
  núm: 'número',
  etc: 'etcétera',
  ee: 'estados',
  uu: 'unidos',
  eeuu: 'estados unidos',
  km: 'kilómetros|kilómetro',
  cm: 'centímetros|centímetro',
  mm: 'milímetros|milímetro',
  kg: 'kilogramos|kilogramo|kilos|kilo',
  ghz: 'gigahercios',
  mg: 'miligramos',
  ml: 'mililitros',
  usd: 'dólares',
  aprox: 'aproximadamente',
  mph: 'millas por hora',
  km2: 'kilómetros cuadrados',
  m2: 'metros cuadrados',
});

const expandLetter = createExpansionTable({
  b: 'be',
  c: 'ce',
  d: 'de',
  f: 'efe',
  g: 'ge',
  h: 'hache',
  j: 'jota',
  k: 'ka',
  l: 'ele',
  m: 'eme',
  n: 'ene',
  ñ: 'eñe',
  p: 'pe',
  q: 'cu',
  r: 'erre',
  s: 'ese',
  t: 'te',
  v: 'uve',
  w: 'uve doble',
  x: 'equis',
  z: 'zeta',
});

const expandUnit = createUnitTable({
  m: 'metros|metro',
  g: 'gramos|gramo',
  t: 'toneladas|tonelada',
  l: 'litros|litro',
  h: 'horas|hora',
  min: 'minutos|minuto',
  c: 'celsius|centígrados',
  f: 'fahrenheit',
});

/** NFKC has already turned º and ª into o and a. */
const ORDINAL_PATTERN = /^([1-9]\d{0,2})(?:[oa]|er|[rdtmvn][oa])$/;
const ORDINAL_MARK_PATTERN = /^(?:\.(?:[oa]|er)\b|°)/;

/** Equal vowels merge across a space: "la anotación" sounds like "la notación". */
function mergeFirstVowel({ before, text }: TokenContext): string[] {
  const [, vowel, remainder] = /^h?([aeo])(.{3,})$/.exec(text) ?? [];
  return remainder && before.endsWith(`${vowel} `) ? [remainder] : [];
}

function expandWord(context: TokenContext): readonly string[] {
  const { before, text, after } = context;
  const ordinalDigits = ORDINAL_PATTERN.exec(ORDINAL_MARK_PATTERN.test(after) ? `${text}o` : text);
  if (ordinalDigits) return spellOrdinal(Number(ordinalDigits[1]));
  // "Vi" is also a verb.
  const romanValue = text === 'vi' && !before.endsWith('siglo ') ? null : parseRomanNumeral(text);
  if (romanValue) {
    return [...SPANISH_NUMBERS.spellInteger(romanValue, context), ...spellOrdinal(romanValue)];
  }
  return [
    ...expandAbbreviation(text),
    ...expandUnit(context),
    ...expandLetter(text),
    ...mergeFirstVowel(context),
  ];
}

export const SPANISH_RULES: LanguageRules = {
  jumpWeight: 2.5,
  getTokenWeight: createWeightFunction(
    'el la los las un una de del a al en con por para y que se no es lo su',
  ),
  numbers: SPANISH_NUMBERS,
  getSpellingKey: (word) => word,
  expandWord,
  contextRules: [
    // This a merges with the one before it: "va a la" sounds like "va la".
    { before: /[aá] $/, text: /^h?a$/, after: /^ (\p{L}{1,14})(?!\p{L})/u, templates: ['$1'] },
    { before: /& ?$/, templates: ['y #'] },
    { after: /^\/h\b/, templates: ['# por hora'] },
    { text: /^a$/, after: /^\. ?c\b/, templates: ['antes de cristo'] },
    { text: /^d$/, after: /^\. ?c\b/, templates: ['después de cristo'] },
    { text: /^n$/, after: /^\.o\b/, templates: ['número'] },
  ],
};
