import type { SpokenForm, TokenContext } from '../rules/types';
import type { NumberRules } from './types';

/** NFKC writes ½ with a fraction slash. A second slash would make it a date. */
const FRACTION_PATTERN = /^([1-9])[/⁄]([2-9]|10)(?![\d/])/;

/** Returns the ways to say a simple fraction that starts at the token, such as 3/4. */
export function spellFraction(rules: NumberRules, { text, after }: TokenContext): SpokenForm[] {
  const match = FRACTION_PATTERN.exec(text + after);
  if (!match) return [];
  const extraLength = match[0].length - text.length;
  return rules
    .spellFraction(Number(match[1]), Number(match[2]))
    .map((words) => ({ words, extraLength }));
}
