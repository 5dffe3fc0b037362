import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { DictionaryEntry } from '../../app/domain/dictionary/types';
import type { Language } from '../../app/domain/text/language';
import { parseGlossary } from './parseGlossary';
import { GLOSSARY_DIRECTORY } from './paths';

/** Returns the project's glossary of `language`, the most frequent entry first. */
export function readGlossary(language: Language): DictionaryEntry[] {
  const directory = path.join(GLOSSARY_DIRECTORY, language);
  const files = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.tsv'))
    .sort()
    .map((fileName) => path.join(directory, fileName))
    .map((filePath) => ({ filePath, text: readFileSync(filePath, 'utf8') }));
  return parseGlossary(files, language);
}
