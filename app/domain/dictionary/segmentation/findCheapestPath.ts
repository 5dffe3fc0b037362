import { FALLBACK_COST, findChildNode, NO_NODE, ROOT_NODE, type Lexicon } from './lexicon';
import type { CharRange } from '../../text/types';

export const UNKNOWN_ENTRY_INDEX = -1;

/** The index of a lexicon entry, or `UNKNOWN_ENTRY_INDEX`, at a range of the text. */
export interface Morpheme extends CharRange {
  entryIndex: number;
  contextId: number;
}

/** A range of Chinese or Japanese letters, and the contexts of what precedes and follows it. */
export interface LetterRun extends CharRange {
  precedingContextId: number;
  followingContextId: number;
}

export interface UnknownWordModel {
  contextId: number;
  cost: number;
  /** Returns the end of an unlisted word that may start at `charStart`, or `charStart` if none. */
  findEnd?: (text: string, charStart: number) => number;
}

interface LatticeNode extends Morpheme {
  pathCost: number;
  previous: LatticeNode | null;
  /** The next node with the same `charEnd`. */
  sibling: LatticeNode | null;
}

/** Returns the Viterbi segmentation of `run`, by entry costs and connection costs. */
export function findCheapestPath(
  lexicon: Lexicon,
  unknownWords: UnknownWordModel,
  text: string,
  run: LetterRun,
): Morpheme[] {
  const { entryBoundaries, entryContextIds, entryCosts, connectionCosts, contextCount } = lexicon;
  const { charStart: runStart, charEnd: runEnd } = run;
  const nodesByEnd = new Array<LatticeNode | null>(runEnd - runStart + 1).fill(null);

  function addNode(
    charStart: number,
    charEnd: number,
    entryIndex: number,
    contextId: number,
    cost: number,
  ): LatticeNode {
    const rowStart = contextId * contextCount;
    let previous = nodesByEnd[charStart - runStart] ?? null;
    let lowestCost = previous ? 0x3fffffff : 0;
    for (let node = previous; node !== null; node = node.sibling) {
      const pathCost = node.pathCost + (connectionCosts[rowStart + node.contextId] ?? 0);
      if (pathCost < lowestCost) {
        lowestCost = pathCost;
        previous = node;
      }
    }
    const pathCost = lowestCost + cost;
    const sibling = nodesByEnd[charEnd - runStart] ?? null;
    const node = { charStart, charEnd, entryIndex, contextId, pathCost, previous, sibling };
    nodesByEnd[charEnd - runStart] = node;
    return node;
  }

  function addListedWords(charStart: number): boolean {
    let hasWord = false;
    let trieNode = ROOT_NODE;
    for (let charEnd = charStart + 1; charEnd <= runEnd; charEnd += 1) {
      trieNode = findChildNode(lexicon, trieNode, text.charCodeAt(charEnd - 1));
      if (trieNode === NO_NODE) break;
      const firstEntryIndex = entryBoundaries[trieNode] ?? 0;
      const entryEnd = entryBoundaries[trieNode + 1] ?? 0;
      for (let entryIndex = firstEntryIndex; entryIndex < entryEnd; entryIndex += 1) {
        const cost = entryCosts[entryIndex] ?? 0;
        if (cost >= FALLBACK_COST && entryIndex > firstEntryIndex) break;
        addNode(charStart, charEnd, entryIndex, entryContextIds[entryIndex] ?? 0, cost);
        hasWord = true;
      }
    }
    return hasWord;
  }

  addNode(runStart, runStart, UNKNOWN_ENTRY_INDEX, run.precedingContextId, 0);
  for (let charStart = runStart; charStart < runEnd; charStart += 1) {
    if (nodesByEnd[charStart - runStart] === null) continue;
    const hasWord = addListedWords(charStart);
    let charEnd = unknownWords.findEnd?.(text, charStart) ?? charStart;
    if (!hasWord && charEnd === charStart) {
      charEnd += (text.codePointAt(charStart) ?? 0) > 0xffff ? 2 : 1;
    }
    if (charEnd > charStart) {
      addNode(charStart, charEnd, UNKNOWN_ENTRY_INDEX, unknownWords.contextId, unknownWords.cost);
    }
  }
  return listPath(addNode(runEnd, runEnd, UNKNOWN_ENTRY_INDEX, run.followingContextId, 0));
}

/** Returns the nodes between the start node and `endNode`, in the text's order. */
function listPath(endNode: LatticeNode): Morpheme[] {
  const path: Morpheme[] = [];
  for (let node = endNode.previous; node?.previous; node = node.previous) path.push(node);
  return path.reverse();
}
