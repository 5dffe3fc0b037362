import { combinePhrases } from '../rules/combinePhrases';
import type { TokenContext } from '../rules/types';
import type { NumberRules } from './types';

export const NUMERAL_SOURCE = String.raw`\d+(?:[.,:]\d+)*`;

/** Either separator can group thousands or start the fraction, as recognisers mix conventions. */
const NUMBER_PATTERN = /^([1-9]\d{0,2}(?:[.,]\d{3})+|\d+)(?:[.,](\d+))?$/;
const TIME_PATTERN = /^([01]?\d|2[0-4])[:.]([0-5]\d)$/;
/** A code, a year or a counting rhyme: 07, 403, 2008, 12345, but not 15 or 200. */
const DIGIT_SEQUENCE_PATTERN = /^(?:0\d|(?!\d00$)\d{3})/;
const MAX_INTEGER_LENGTH = 15;

/** Returns the digits of the integer and of the fraction, or null if `text` is not one number. */
export function parseNumeral(text: string): { integer: string; fraction: string } | null {
  const [, integer, fraction = ''] = NUMBER_PATTERN.exec(text) ?? [];
  return integer === undefined ? null : { integer: integer.replace(/\D/g, ''), fraction };
}

/** Reads `digits` one at a time, once with each set of names. */
function spellDigits(digitNames: NumberRules['digitNames'], digits: string): string[] {
  return digitNames.map((names) => Array.from(digits, (digit) => names[Number(digit)]).join(' '));
}

export function spellIntegerDigits(
  rules: NumberRules,
  digits: string,
  context: TokenContext,
): string[] {
  if (digits.length > MAX_INTEGER_LENGTH) return spellDigits(rules.digitNames, digits);
  const phrases = rules.spellInteger(Number(digits), context);
  const canBeReadByDigit = digits === context.text && DIGIT_SEQUENCE_PATTERN.test(digits);
  return canBeReadByDigit ? [...phrases, ...spellDigits(rules.digitNames, digits)] : phrases;
}

function spellDecimal(
  rules: NumberRules,
  integer: string,
  fraction: string,
  context: TokenContext,
): string[] {
  const partContext = { ...context, after: '' };
  const fractions = spellDigits(rules.digitNames, fraction);
  if (!fraction.startsWith('0'))
    fractions.push(...spellIntegerDigits(rules, fraction, partContext));
  // After a round integer the pair would make another number: 100,25 is not "cent vingt-cinq".
  const isWordOptional =
    rules.readsHundredthsAsPair && fraction.length === 2 && !integer.endsWith('0');
  const decimalWords = isWordOptional ? [...rules.decimalWords, ''] : rules.decimalWords;
  return combinePhrases(spellIntegerDigits(rules, integer, partContext), decimalWords, [
    ...new Set(fractions),
  ]);
}

/** Returns the ways to say the numeral `context.text`: an integer, a decimal or a time. */
export function spellNumeral(rules: NumberRules, context: TokenContext): string[] {
  const { text } = context;
  const phrases: string[] = [];
  const [, hour, minute] = TIME_PATTERN.exec(text) ?? [];
  if (hour && minute) phrases.push(...rules.spellTime(Number(hour), Number(minute)));

  const numeral = parseNumeral(text);
  if (numeral?.fraction) {
    phrases.push(...spellDecimal(rules, numeral.integer, numeral.fraction, context));
  } else if (numeral) {
    phrases.push(...spellIntegerDigits(rules, numeral.integer, context));
    // "3.142" parses as thousands, but it is as likely to be a decimal.
    const [integer, fraction, ...otherGroups] = text.split(/[.,]/);
    if (integer && fraction && otherGroups.length === 0) {
      phrases.push(...spellDecimal(rules, integer, fraction, context));
    }
  }
  if (phrases.length > 0) return phrases;

  const groups = text.split(/\D/).map((digits) => spellIntegerDigits(rules, digits, context));
  const [first = [], second = []] = groups;
  const ratios = /^\d+:\d+$/.test(text) ? combinePhrases(first, rules.ratioWords, second) : [];
  return [...combinePhrases(...groups), ...ratios];
}
