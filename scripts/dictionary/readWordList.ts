import { readFileSync } from 'node:fs';
import path from 'node:path';

type WordListName = 'commonWords' | 'wikipedia' | 'firstnames' | 'lastnames';

const PACKAGE_PATHS = {
  en: require.resolve('@zxcvbn-ts/language-en/package.json'),
  fr: require.resolve('@zxcvbn-ts/language-fr/package.json'),
};

/** Returns a lower-case word list. `commonWords` and `wikipedia` are in falling frequency. */
export function readWordList(locale: 'en' | 'fr', listName: WordListName): string[] {
  const filePath = path.join(path.dirname(PACKAGE_PATHS[locale]), 'src', `${listName}.json`);
  return (JSON.parse(readFileSync(filePath, 'utf8')) as string[]).map((word) => word.toLowerCase());
}
