import type { TokenContext } from './types';

type Expansions = Readonly<Record<string, string>>;

const AFTER_NUMBER_PATTERN = /\d ?°?$/;

/** Takes each abbreviation's expansions, separated by "|", and returns a look-up function. */
export function createExpansionTable(
  expansions: Expansions,
): (abbreviation: string) => readonly string[] {
  const table = new Map(Object.entries(expansions).map(([key, value]) => [key, value.split('|')]));
  return (abbreviation) => table.get(abbreviation) ?? [];
}

/** Like `createExpansionTable`, for abbreviations that are units only after a number. */
export function createUnitTable(
  expansions: Expansions,
): (context: TokenContext) => readonly string[] {
  const expandUnit = createExpansionTable(expansions);
  return ({ before, text }) => (AFTER_NUMBER_PATTERN.test(before) ? expandUnit(text) : []);
}
