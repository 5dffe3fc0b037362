import type { ContextRule, TokenContext } from '../rules/types';

/** Each function returns every usual way to say its arguments. */
export interface NumberRules {
  spellInteger: (value: number, context: TokenContext) => string[];
  spellTime: (hour: number, minute: number) => string[];
  spellFraction: (numerator: number, denominator: number) => string[];
  /** The words for the digits 0 to 9, as read one at a time. */
  digitNames: readonly (readonly string[])[];
  minusWords: readonly string[];
  decimalWords: readonly string[];
  /** The words for the colon in a ratio or a score. */
  ratioWords: readonly string[];
  /** Whether two decimal digits can follow the integer directly: 1,80 is "uno ochenta". */
  readsHundredthsAsPair?: boolean;
  /** The words for each currency symbol. */
  currencyNames: Readonly<Record<string, readonly string[]>>;
  /** The ways to say a price, where `#` is the whole amount, `$` the currency and `¢` the cents. */
  priceTemplates: readonly string[];
  /** The rules for the symbols next to a number, such as a per cent sign. */
  symbolRules: readonly ContextRule[];
}
