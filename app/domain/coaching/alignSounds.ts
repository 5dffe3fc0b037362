import { diffArrays } from 'diff';

import type { CharRange } from '../text/types';

export interface Sound extends CharRange {
  index: number;
  symbol: string;
}

/** A run of sounds that differs between two words. One side is empty if it was dropped or added. */
export interface SoundDifference {
  /** The index among the expected word's sounds at which the run starts. */
  soundIndex: number;
  expectedSymbols: string[];
  heardSymbols: string[];
}

export function splitSounds(ipa: string, soundPattern: RegExp): Sound[] {
  return Array.from(ipa.matchAll(soundPattern), ({ 0: symbol, index: charStart }, index) => ({
    index,
    symbol,
    charStart,
    charEnd: charStart + symbol.length,
  }));
}

/** Returns the runs that lie between the sounds that both words share, in order. */
export function alignSounds(
  expectedSounds: readonly Sound[],
  heardSounds: readonly Sound[],
): SoundDifference[] {
  // Words of equal length align by index, or a repeated vowel could pair across syllables:
  // the second vowel of dezɛʁ with the first of dɛsɛʁ.
  const isEqualLength = expectedSounds.length === heardSounds.length;
  const changes = diffArrays([...expectedSounds], [...heardSounds], {
    comparator: (first, second) =>
      first.symbol === second.symbol && (!isEqualLength || first.index === second.index),
  }).map((change) => ({ ...change, value: change.value.map(({ symbol }) => symbol) }));
  const differences: SoundDifference[] = [];
  let soundIndex = 0;
  changes.forEach(({ added, removed, value }, changeIndex) => {
    // diffArrays reports a substitution as a removal followed by an addition.
    const nextChange = changes[changeIndex + 1];
    if (removed) {
      const heardSymbols = nextChange?.added ? nextChange.value : [];
      differences.push({ soundIndex, expectedSymbols: value, heardSymbols });
    } else if (added && !changes[changeIndex - 1]?.removed) {
      differences.push({ soundIndex, expectedSymbols: [], heardSymbols: value });
    }
    if (!added) soundIndex += value.length;
  });
  return differences;
}

/** Returns one difference per sound, or `difference` itself if its sides do not pair one to one. */
export function splitDifference(difference: SoundDifference): SoundDifference[] {
  const { soundIndex, expectedSymbols, heardSymbols } = difference;
  if (expectedSymbols.length !== heardSymbols.length) return [difference];
  return expectedSymbols.map((symbol, offset) => ({
    soundIndex: soundIndex + offset,
    expectedSymbols: [symbol],
    heardSymbols: heardSymbols.slice(offset, offset + 1),
  }));
}
