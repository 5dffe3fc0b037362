import { diffChars, type Change } from 'diff';

/** Bounds the diff's running time, which is quadratic in the number of edits. */
const MAXIMUM_EDIT_LENGTH = 3_000;

function getCommonLength(maximumLength: number, isEqualAt: (offset: number) => boolean): number {
  let length = 0;
  while (length < maximumLength && isEqualAt(length)) length += 1;
  return length;
}

/** Returns the offset in the edited text that corresponds to `baseOffset`. */
function mapOffset(edits: readonly Change[], baseOffset: number): number {
  let baseIndex = 0;
  let editedIndex = 0;
  for (const { added, removed, value } of edits) {
    if (!added && baseIndex + value.length > baseOffset) {
      return editedIndex + (removed ? 0 : baseOffset - baseIndex);
    }
    if (!added) baseIndex += value.length;
    if (!removed) editedIndex += value.length;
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
  const edits = diffChars(baseText, editedText, { maxEditLength: MAXIMUM_EDIT_LENGTH });
  if (!edits) return null;

  const shorterLength = Math.min(baseText.length, changedText.length);
  const prefixLength = getCommonLength(
    shorterLength,
    (offset) => baseText[offset] === changedText[offset],
  );
  const suffixLength = getCommonLength(
    shorterLength - prefixLength,
    (offset) => baseText.at(-1 - offset) === changedText.at(-1 - offset),
  );
  return (
    editedText.slice(0, mapOffset(edits, prefixLength)) +
    changedText.slice(prefixLength, changedText.length - suffixLength) +
    editedText.slice(mapOffset(edits, baseText.length - suffixLength))
  );
}
