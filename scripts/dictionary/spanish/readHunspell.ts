import { readFileSync } from 'node:fs';
import path from 'node:path';

import { groupValues } from '../../../app/domain/utils/groupValues';

export interface Hunspell {
  /** Returns the affix flags of `word`, or an empty string if it is not listed. */
  getFlags: (word: string) => string;
  /** Returns the forms that the suffix rules of `flags` derive from `word`. */
  applySuffixes: (word: string, flags: string) => string[];
}

function readRows(fileName: string, separator: RegExp): string[][] {
  const directory = path.dirname(require.resolve('dictionary-es'));
  const lines = readFileSync(path.join(directory, fileName), 'utf8').split(/\r?\n/);
  return lines.map((line) => line.split(separator));
}

/** Reads the Spanish spelling dictionary, whose suffix rules hold each word's inflections. */
export function readHunspell(): Hunspell {
  const wordFlags = groupValues(
    readRows('index.dic', /\//).map(([word = '', flags = '']) => [word, flags]),
  );
  const suffixRules = groupValues(
    readRows('index.aff', /\s+/)
      .filter((row) => row[0] === 'SFX' && row.length >= 5)
      .map(([, flag = '', strip = '', suffix = '', condition]) => [
        flag,
        {
          stripLength: strip === '0' ? 0 : strip.length,
          suffix: suffix.replace(/^0|\/.*/g, ''),
          pattern: new RegExp(`${condition}$`),
        },
      ]),
  );

  return {
    getFlags: (word) => wordFlags.get(word)?.join('') ?? '',
    applySuffixes: (word, flags) =>
      [...new Set(flags)]
        .flatMap((flag) => suffixRules.get(flag) ?? [])
        .filter(({ pattern }) => pattern.test(word))
        .map(({ stripLength, suffix }) => word.slice(0, word.length - stripLength) + suffix),
  };
}
