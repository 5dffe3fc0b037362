import { findWordRanges } from '../../app/domain/dictionary/findWordRange';
import type { PronunciationTable } from '../../app/domain/dictionary/types';

/** Returns the running words of `text` as a tap would select them, except those with digits. */
export function listPrintedWords(text: string, pronunciations: PronunciationTable): string[] {
  return text
    .split('\n')
    .flatMap((line) =>
      findWordRanges(line, pronunciations).map(({ charStart, charEnd }) =>
        line.slice(charStart, charEnd),
      ),
    )
    .filter((word) => !/\p{Nd}/u.test(word));
}
