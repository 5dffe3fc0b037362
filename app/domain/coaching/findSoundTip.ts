import { diffChars } from 'diff';

import type { Language } from '../text/language';
import type { CharRange } from '../text/types';

/** The range marks the sound that differs within the expected IPA. */
export interface SoundTip extends CharRange {
  id: string;
  message: string;
}

/** Returns a tip on the sound that differs, or null if the words are unrelated or homophones. */
export function findSoundTip(
  expectedIpa: string,
  heardIpa: string,
  language: Language,
): SoundTip | null {
  const changes = diffChars(expectedIpa, heardIpa);
  const [removal, ...otherRemovals] = changes.filter((change) => change.removed);
  if (!removal || otherRemovals.length > 0 || removal.count * 2 > expectedIpa.length) return null;
  const charStart = changes[0] === removal ? 0 : (changes[0]?.value.length ?? 0);
  return {
    id: `${language}-general`,
    message: 'Listen again, and copy the marked sound.',
    charStart,
    charEnd: charStart + removal.value.length,
  };
}
