import { readFileSync } from 'node:fs';

type WordListName = 'commonWords' | 'wikipedia' | 'firstnames' | 'lastnames';

/** Returns a lower-case word list. `commonWords` and `wikipedia` are in falling frequency. */
export function readWordList(locale: 'en' | 'fr', listName: WordListName): string[] {
  const filePath = require.resolve(`@zxcvbn-ts/language-${locale}/src/${listName}.json`);
  return (JSON.parse(readFileSync(filePath, 'utf8')) as string[]).map((word) => word.toLowerCase());
}
