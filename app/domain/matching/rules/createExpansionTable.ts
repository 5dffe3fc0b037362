/** Takes each abbreviation's expansions, separated by "|", and returns a look-up function. */
export function createExpansionTable(
  expansions: Readonly<Record<string, string>>,
): (abbreviation: string) => readonly string[] {
  const table = new Map(Object.entries(expansions).map(([key, value]) => [key, value.split('|')]));
  return (abbreviation) => table.get(abbreviation) ?? [];
}
