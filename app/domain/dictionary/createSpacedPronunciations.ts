import type { Language } from '../text/language';
import { getLookupKey } from './getLookupKey';
import type { PronunciationTable } from './types';

/** Returns the table of a language that is written with spaces, and so needs no segmentation. */
export function createSpacedPronunciations(
  language: Language,
  findSoundKeys: (lookupKey: string) => readonly string[],
): PronunciationTable {
  return {
    language,
    getSoundKeys: (word) => findSoundKeys(getLookupKey(word)),
    segmentWords: () => [],
  };
}
