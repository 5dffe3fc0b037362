import { unpackBoundaries, unpackIntegers, type PackedIntegers } from './packedIntegers';

/**
 * A trie of spellings in breadth-first order, so that a node's children are consecutive. Each node
 * has one entry per reading and context (a grammatical class), the cheapest first.
 */
export interface PackedLexicon {
  nodeLabels: PackedIntegers;
  nodeChildCounts: PackedIntegers;
  nodeEntryCounts: PackedIntegers;
  entryContextIds: PackedIntegers;
  entryCosts: PackedIntegers;
  entryReadingLengths: PackedIntegers;
  readings: string;
  /** The cost of context `a` followed by context `b` is at `b * contextCount + a`. */
  connectionCosts: PackedIntegers;
}

/** Typed arrays load and search quickly without a JIT, and need no object per word. */
export interface Lexicon {
  nodeLabels: Int32Array;
  childBoundaries: Int32Array;
  entryBoundaries: Int32Array;
  /** The root's child for each code unit, which avoids the longest binary search. */
  rootChildren: Uint16Array;
  entryContextIds: Int32Array;
  entryCosts: Int32Array;
  readingBoundaries: Int32Array;
  readings: string;
  connectionCosts: Int32Array;
  contextCount: number;
}

export const ROOT_NODE = 0;
/** No node has the root as a child, so its index also means that there is no such child. */
export const NO_NODE = 0;
/** An entry of this cost supplies a reading, but is segmented only if its node has no other. */
export const FALLBACK_COST = 300;

export function unpackLexicon(packed: PackedLexicon): Lexicon {
  const nodeLabels = unpackIntegers(packed.nodeLabels);
  const childBoundaries = unpackBoundaries(packed.nodeChildCounts, ROOT_NODE + 1);
  const rootChildren = new Uint16Array(0x10000);
  nodeLabels.subarray(1, childBoundaries[1]).forEach((label, index) => {
    rootChildren[label] = index + 1;
  });
  return {
    nodeLabels,
    childBoundaries,
    rootChildren,
    entryBoundaries: unpackBoundaries(packed.nodeEntryCounts),
    entryContextIds: unpackIntegers(packed.entryContextIds),
    entryCosts: unpackIntegers(packed.entryCosts),
    readingBoundaries: unpackBoundaries(packed.entryReadingLengths),
    readings: packed.readings,
    connectionCosts: unpackIntegers(packed.connectionCosts),
    contextCount: Math.sqrt(packed.connectionCosts.text.length),
  };
}

export function findChildNode(lexicon: Lexicon, node: number, codeUnit: number): number {
  if (node === ROOT_NODE) return lexicon.rootChildren[codeUnit] ?? NO_NODE;
  const { nodeLabels, childBoundaries } = lexicon;
  let low = childBoundaries[node] ?? 0;
  let high = childBoundaries[node + 1] ?? 0;
  while (low < high) {
    const middle = (low + high) >> 1;
    const label = nodeLabels[middle] ?? 0;
    if (label === codeUnit) return middle;
    if (label < codeUnit) low = middle + 1;
    else high = middle;
  }
  return NO_NODE;
}

/** Returns the indexes of the entries spelt exactly `spelling`, the cheapest first. */
export function findEntryIndexes(lexicon: Lexicon, spelling: string): number[] {
  let node = ROOT_NODE;
  for (let index = 0; index < spelling.length; index += 1) {
    node = findChildNode(lexicon, node, spelling.charCodeAt(index));
    if (node === NO_NODE) return [];
  }
  const entryIndexes: number[] = [];
  const entryEnd = lexicon.entryBoundaries[node + 1] ?? 0;
  for (let index = lexicon.entryBoundaries[node] ?? 0; index < entryEnd; index += 1) {
    entryIndexes.push(index);
  }
  return entryIndexes;
}

export function getEntryReading(
  { readings, readingBoundaries }: Lexicon,
  entryIndex: number,
): string {
  return readings.slice(readingBoundaries[entryIndex], readingBoundaries[entryIndex + 1]);
}
