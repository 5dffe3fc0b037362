/** Parses comma-separated rows, each a word and its space-separated values: "ox oxen, go went". */
export function parseWordTable(text: string): ReadonlyMap<string, string[]> {
  return new Map(
    text.split(',').map((row) => {
      const [word = '', ...values] = row.trim().split(/\s+/);
      return [word, values];
    }),
  );
}
