import { combinePhrases } from '../rules/combinePhrases';
import type { TokenContext } from '../rules/types';
import { parseNumeral, spellIntegerDigits, spellNumeral } from './spellNumeral';
import type { NumberRules } from './types';

const SYMBOL_BEFORE_PATTERN = /([$£€¥₩]) ?$/;
const SYMBOL_AFTER_PATTERN = /^ ?([$£€¥₩])(?!\d)/;
/** The currency is said after the scale word: "$3 million" is "three million dollars". */
const SCALE_PATTERN = /^ ?(?:[mb]illion|trillion|thousand|millones|[万萬亿億])/;
const SYMBOL_BEFORE_SCALE_PATTERN = /([$£€¥₩]) ?[\d.,]+ ?$/;

function spellAmountWithCents(
  rules: NumberRules,
  context: TokenContext,
  names: readonly string[],
): string[] {
  const numeral = parseNumeral(context.text);
  if (numeral?.fraction.length !== 2) return [];
  const amounts = spellIntegerDigits(rules, numeral.integer, context);
  const cents = Number(numeral.fraction);
  if (cents === 0) return combinePhrases(amounts, names);

  const placeholders: Partial<Record<string, readonly string[]>> = {
    '#': amounts,
    $: names,
    '¢': rules.spellInteger(cents, context),
  };
  return rules.priceTemplates
    .filter((template) => template.includes('#') || Number(numeral.integer) === 0)
    .flatMap((template) =>
      combinePhrases(...template.split(' ').map((word) => placeholders[word] ?? [word])),
    );
}

/** Returns the ways to say a number that has a currency symbol on either side. */
export function spellPrice(rules: NumberRules, context: TokenContext): string[] {
  const symbol =
    SYMBOL_BEFORE_PATTERN.exec(context.before)?.[1] ??
    SYMBOL_AFTER_PATTERN.exec(context.after)?.[1];
  const names = rules.currencyNames[symbol ?? ''];
  if (!names || !parseNumeral(context.text) || SCALE_PATTERN.test(context.after)) return [];
  return [
    ...combinePhrases(spellNumeral(rules, context), names),
    ...spellAmountWithCents(rules, context, names),
  ];
}

/** Returns the ways to say the scale word of a price, with the currency after it. */
export function spellPriceScale(rules: NumberRules, { before, text }: TokenContext): string[] {
  const symbol = SCALE_PATTERN.test(text) && SYMBOL_BEFORE_SCALE_PATTERN.exec(before)?.[1];
  return symbol ? combinePhrases([text], rules.currencyNames[symbol] ?? []) : [];
}
