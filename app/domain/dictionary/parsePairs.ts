/** Parses a table of space-separated `key:value` pairs. */
export function parsePairs(pairs: string): ReadonlyMap<string, string> {
  return new Map(pairs.split(' ').map((pair) => pair.split(':') as [string, string]));
}
