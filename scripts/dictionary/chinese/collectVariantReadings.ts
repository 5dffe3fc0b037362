import { groupValues } from '../../../app/domain/utils/groupValues';
import type { ChineseWord } from './collectChineseWords';
import type { CedictEntry } from './readCedict';

type Reading = [spelling: string, pinyin: string];

/** Admits zai3 for 仔 (牛仔), but not dai4 for 大 (大夫). */
const MIN_COMPOUND_SHARE = 0.05;

function sumFrequencies(uses: readonly { frequency: number }[]): number {
  return uses.reduce((sum, { frequency }) => sum + frequency, 0);
}

/** Returns the full-tone readings that each character often has in longer words. */
function listCompoundReadings(
  wordsBySpelling: ReadonlyMap<string, readonly ChineseWord[]>,
): Reading[] {
  const usesByCharacter = groupValues(
    [...wordsBySpelling].flatMap(([spelling, [word]]) =>
      (word?.pinyin.split(' ') ?? []).map(
        (syllable, index) =>
          [spelling.charAt(index), { syllable, frequency: word?.frequency ?? 0 }] as const,
      ),
    ),
  );
  return [...usesByCharacter].flatMap(([character, uses]) => {
    const minFrequency = MIN_COMPOUND_SHARE * sumFrequencies(uses);
    return [...groupValues(uses.map((use) => [use.syllable, use]))]
      .filter(
        ([syllable, group]) => !syllable.endsWith('5') && sumFrequencies(group) >= minFrequency,
      )
      .map(([syllable]): Reading => [character, syllable]);
  });
}

/** Returns, by spelling, the readings that the matcher accepts although no entry shows them. */
export function collectVariantReadings(
  cedict: readonly CedictEntry[],
  wordsBySpelling: ReadonlyMap<string, readonly ChineseWord[]>,
): Map<string, string[]> {
  const notedReadings = cedict.flatMap(({ simplified, traditional, variantPinyins }) =>
    variantPinyins.flatMap((pinyin): Reading[] => [
      [simplified, pinyin],
      [traditional, pinyin],
    ]),
  );
  return groupValues([...notedReadings, ...listCompoundReadings(wordsBySpelling)]);
}
