export interface Phoneme {
  symbol: string;
  isVowel: boolean;
  stressMark: '' | 'ˈ' | 'ˌ';
}

/** Returns the index at which the longest valid onset before `vowelIndex` starts. */
function findOnsetIndex(
  phonemes: readonly Phoneme[],
  vowelIndex: number,
  onsetPattern: RegExp,
): number {
  if (phonemes.slice(0, vowelIndex).every(({ isVowel }) => !isVowel)) return 0;
  let onsetIndex = vowelIndex;
  let onset = '';
  for (const { symbol, isVowel } of phonemes.slice(0, vowelIndex).reverse()) {
    onset = symbol + onset;
    if (isVowel || !onsetPattern.test(onset)) break;
    onsetIndex -= 1;
  }
  return onsetIndex;
}

/**
 * Joins `phonemes`, with each vowel's stress mark before its syllable. `onsetPattern` matches the
 * consonant clusters that can start a syllable. A monosyllable has no stress mark.
 */
export function formatIpa(phonemes: readonly Phoneme[], onsetPattern: RegExp): string {
  const symbols = phonemes.map(({ symbol }) => symbol);
  if (phonemes.filter(({ isVowel }) => isVowel).length < 2) return symbols.join('');
  phonemes.forEach(({ stressMark }, vowelIndex) => {
    if (stressMark === '') return;
    const onsetIndex = findOnsetIndex(phonemes, vowelIndex, onsetPattern);
    symbols[onsetIndex] = stressMark + (symbols[onsetIndex] ?? '');
  });
  return symbols.join('');
}
