import { toCardinal, toOrdinal } from 'n2words/en-US';

import { combinePhrases } from '../rules/combinePhrases';
import type { TokenContext } from '../rules/types';
import { createOperatorRules } from './createOperatorRules';
import type { NumberRules } from './types';

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
const MONTH_BEFORE_PATTERN = new RegExp(`\\b${MONTH}\\.? $`);
const MONTH_AFTER_PATTERN = new RegExp(`^ ${MONTH}`);
const ONE_TO_NINE = 'one two three four five six seven eight nine'.split(' ');
const DIGIT_NAMES = [
  ['zero', ...ONE_TO_NINE],
  ['oh', ...ONE_TO_NINE],
];

/** Reads the minutes of a time, or the end of a year: "oh five", "thirty". */
function spellDigitPair(value: number): string {
  return value < 10 ? `oh ${toCardinal(value)}` : toCardinal(value);
}

function spellYear(value: number): string {
  const century = toCardinal(Math.floor(value / 100));
  return `${century} ${value % 100 === 0 ? 'hundred' : spellDigitPair(value % 100)}`;
}

function spellInteger(value: number, { before, after }: TokenContext): string[] {
  const phrases = [toCardinal(value)];
  if (value === 0) phrases.push('oh', 'nought');
  if (value >= 100) {
    phrases.push(toCardinal(value, { and: true }), toCardinal(value, { hundredPairing: true }));
    phrases.push(...phrases.map((phrase) => phrase.replace(/^one /, 'a ')));
    if (/^10+$/.test(String(value))) phrases.push(toCardinal(value).replace(/^one /, ''));
    if (value < 10_000 && value % 1000 !== 0) phrases.push(spellYear(value));
  }
  if (value >= 1 && value <= 31) {
    const ordinal = toOrdinal(value);
    if (MONTH_BEFORE_PATTERN.test(before)) phrases.push(ordinal, `the ${ordinal}`);
    if (MONTH_AFTER_PATTERN.test(after)) phrases.push(ordinal, `${ordinal} of`);
  }
  return [...new Set(phrases)];
}

function spellTime(hour: number, minute: number): string[] {
  const hours = [...new Set([toCardinal(hour), toCardinal(hour % 12 || 12)])];
  if (minute === 0) return combinePhrases(hours, ['', "o'clock"]);
  const isPast = minute <= 30;
  const distance = isPast ? minute : 60 - minute;
  const distances = [toCardinal(distance), `${toCardinal(distance)} minutes`];
  if (distance === 15) distances.push('quarter', 'a quarter');
  if (distance === 30) distances.push('half');
  const relation = isPast ? `past ${hours.at(-1)}` : `to ${toCardinal((hour % 12) + 1)}`;
  return [
    ...combinePhrases(hours, [spellDigitPair(minute)]),
    ...combinePhrases(distances, [relation]),
  ];
}

/** Returns the words for an ordinal ("21st") or a decade ("1990s"); none for other tokens. */
export function spellSuffixedNumeral(text: string): string[] {
  const [, digits, suffix] = /^([1-9][\d,]{0,8})(st|nd|rd|th|'?s)$/.exec(text) ?? [];
  if (!digits || !suffix) return [];
  const value = Number(digits.replace(/,/g, ''));
  if (!suffix.endsWith('s')) {
    const ordinal = toOrdinal(value);
    return [
      ordinal,
      ordinal.replace(/(hundred|thousand) /, '$1 and '),
      ordinal.replace(/^one /, ''),
    ];
  }
  const isYear = value > 1000 && value < 10_000 && value % 1000 !== 0;
  return [`${(isYear ? spellYear(value) : toCardinal(value)).replace(/y$/, 'ie')}s`];
}

function spellFraction(numerator: number, denominator: number): string[] {
  const names = [denominator === 2 ? 'half' : toOrdinal(denominator)];
  if (denominator === 4) names.push('quarter');
  if (numerator === 1) return combinePhrases(['one', 'a', ''], names);
  return names.map((name) => `${toCardinal(numerator)} ${name}s`);
}

export const ENGLISH_NUMBERS: NumberRules = {
  spellInteger,
  spellTime,
  spellFraction,
  digitNames: DIGIT_NAMES,
  minusWords: ['minus', 'negative'],
  decimalWords: ['point'],
  ratioWords: ['to'],
  currencyNames: {
    $: ['dollars', 'dollar'],
    '£': ['pounds', 'pound'],
    '€': ['euros', 'euro'],
    '¥': ['yen', 'yuan'],
  },
  priceTemplates: [
    '# ¢',
    '# $ ¢',
    '# $ ¢ cents',
    '# $ and ¢ cents',
    '# $ ¢ pence',
    '# $ and ¢ pence',
    '¢ cents',
    '¢ pence',
  ],
  symbolRules: [
    ...createOperatorRules({
      '+': 'plus',
      '−': 'minus',
      '×': 'times',
      '÷': 'divided by',
      '=': 'equals',
    }),
    { after: /^ ?%/, templates: ['# percent'] },
    { after: /^ ?¢/, templates: ['# cents'] },
    { after: /^ ?°/, templates: ['# degrees', '# degree'] },
    { after: /^[-–](?=\d)/, templates: ['# to'] },
  ],
};
