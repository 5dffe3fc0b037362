import type { PackedLexicon } from '../../../app/domain/dictionary/segmentation/lexicon';
import { packIntegers } from '../../../app/domain/dictionary/segmentation/packedIntegers';

export interface LexiconEntry {
  spelling: string;
  reading: string;
  contextId: number;
  cost: number;
}

/** A trie node: the sorted entries from `start` to `end` share their first `depth` code units. */
interface TrieNode {
  label: number;
  depth: number;
  start: number;
  end: number;
}

function compareEntries(first: LexiconEntry, second: LexiconEntry): number {
  if (first.spelling === second.spelling) return first.cost - second.cost;
  return first.spelling < second.spelling ? -1 : 1;
}

/** Sorts by spelling and cost, and keeps the cheapest of otherwise equal entries. */
function sortDistinctEntries(entries: readonly LexiconEntry[]): LexiconEntry[] {
  const keys = new Set<string>();
  return [...entries].sort(compareEntries).filter(({ spelling, reading, contextId }) => {
    const key = `${spelling} ${reading} ${contextId}`;
    return !keys.has(key) && keys.add(key);
  });
}

function splitNode(
  sortedEntries: readonly LexiconEntry[],
  { depth, start, end }: TrieNode,
): { entries: LexiconEntry[]; children: TrieNode[] } {
  const entries: LexiconEntry[] = [];
  const children: TrieNode[] = [];
  sortedEntries.slice(start, end).forEach((entry, offset) => {
    const label = entry.spelling.charCodeAt(depth);
    const lastChild = children.at(-1);
    if (entry.spelling.length === depth) entries.push(entry);
    else if (lastChild?.label === label) lastChild.end += 1;
    else children.push({ label, depth: depth + 1, start: start + offset, end: start + offset + 1 });
  });
  return { entries, children };
}

export function packLexicon<Context>(
  entries: readonly LexiconEntry[],
  contexts: readonly Context[],
  getConnectionCost: (preceding: Context, following: Context) => number,
): PackedLexicon {
  const sortedEntries = sortDistinctEntries(entries);
  const nodes: TrieNode[] = [{ label: 0, depth: 0, start: 0, end: sortedEntries.length }];
  const childCounts: number[] = [];
  const entryCounts: number[] = [];
  const orderedEntries: LexiconEntry[] = [];
  // The loop also visits the nodes that it appends, which makes the order breadth-first.
  for (const node of nodes) {
    const { entries: nodeEntries, children } = splitNode(sortedEntries, node);
    childCounts.push(children.length);
    entryCounts.push(nodeEntries.length);
    orderedEntries.push(...nodeEntries);
    nodes.push(...children);
  }
  return {
    nodeLabels: packIntegers(nodes.map((node) => node.label)),
    nodeChildCounts: packIntegers(childCounts),
    nodeEntryCounts: packIntegers(entryCounts),
    entryContextIds: packIntegers(orderedEntries.map((entry) => entry.contextId)),
    entryCosts: packIntegers(orderedEntries.map((entry) => entry.cost)),
    entryReadingLengths: packIntegers(orderedEntries.map((entry) => entry.reading.length)),
    readings: orderedEntries.map((entry) => entry.reading).join(''),
    connectionCosts: packIntegers(
      contexts.flatMap((following) =>
        contexts.map((preceding) => getConnectionCost(preceding, following)),
      ),
    ),
  };
}
