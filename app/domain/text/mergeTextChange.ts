import { diffWordsWithSpace, type Change } from 'diff';

import { getCommonPrefixLength } from './getCommonPrefixLength';

/** Bounds the diff's running time, which is quadratic in the number of edits. */
const MAXIMUM_EDIT_LENGTH = 1_500;

function getCommonSuffixLength(first: string, second: string): number {
  const shorterLength = Math.min(first.length, second.length);
  let length = 0;
  while (length < shorterLength && first.at(-1 - length) === second.at(-1 - length)) length += 1;
  return length;
}

/** Returns the lengths of the start and the end that both texts share, without overlap. */
function getCommonEnds(first: string, second: string): [prefix: number, suffix: number] {
  const shorterLength = Math.min(first.length, second.length);
  const prefixLength = getCommonPrefixLength(first, second);
  const suffixLength = getCommonSuffixLength(first, second);
  // Where two blocks start with the same words, the change starts with the line and not after them.
  const lineStart = first.slice(0, prefixLength).lastIndexOf('\n') + 1;
  const start = lineStart + suffixLength >= shorterLength ? lineStart : prefixLength;
  return [start, Math.min(suffixLength, shorterLength - start)];
}

/**
 * Returns the offset in the edited text that corresponds to `baseOffset`. Text that was typed
 * exactly there stays with its line: it follows the start of a line, and precedes any other offset.
 */
function mapOffset(baseText: string, edits: readonly Change[], baseOffset: number): number {
  const isLineStart = baseOffset < baseText.length && (baseText[baseOffset - 1] ?? '\n') === '\n';
  let baseIndex = 0;
  let editedIndex = 0;
  for (const { added, removed, value } of edits) {
    if (baseIndex === baseOffset && (isLineStart || !added)) break;
    const length = added ? value.length : Math.min(value.length, baseOffset - baseIndex);
    if (!added) baseIndex += length;
    if (!removed) editedIndex += length;
    if (length < value.length) break;
  }
  return editedIndex;
}

/**
 * Applies the change from `baseText` to `changedText`, such as a block left out or a page added,
 * to `editedText`. Edits outside the changed range are kept. Returns null if `editedText` differs
 * too much from `baseText` to locate that range.
 */
export function mergeTextChange(
  baseText: string,
  changedText: string,
  editedText: string,
): string | null {
  const edits = diffWordsWithSpace(baseText, editedText, { maxEditLength: MAXIMUM_EDIT_LENGTH });
  if (!edits) return null;

  const [prefixLength, suffixLength] = getCommonEnds(baseText, changedText);
  return (
    editedText.slice(0, mapOffset(baseText, edits, prefixLength)) +
    changedText.slice(prefixLength, changedText.length - suffixLength) +
    editedText.slice(mapOffset(baseText, edits, baseText.length - suffixLength))
  );
}
