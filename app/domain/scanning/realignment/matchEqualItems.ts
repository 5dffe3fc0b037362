import { diffArrays } from 'diff';

export type Match = readonly [originalIndex: number, editedIndex: number];

/** Bounds the cost of a comparison, which is quadratic in the number of differences. */
const MAXIMUM_EDIT_LENGTH = 400;
const WINDOW_LENGTH = 200;

function compareItems(
  original: string[],
  edited: string[],
  maxEditLength: number,
): Match[] | undefined {
  const changes = diffArrays(original, edited, { maxEditLength });
  if (!changes) return undefined;

  const matches: Match[] = [];
  let originalIndex = 0;
  let editedIndex = 0;
  for (const { added, removed, count } of changes) {
    for (let offset = 0; offset < count && !added && !removed; offset += 1) {
      matches.push([originalIndex + offset, editedIndex + offset]);
    }
    if (!added) originalIndex += count;
    if (!removed) editedIndex += count;
  }
  return matches;
}

/** Compares one window after another, until the two lists have too little in common. */
function compareWindows(original: string[], edited: string[]): Match[] {
  const matches: Match[] = [];
  for (;;) {
    const [originalStart = 0, editedStart = 0] = matches.at(-1)?.map((index) => index + 1) ?? [];
    const windowMatches = compareItems(
      original.slice(originalStart, originalStart + WINDOW_LENGTH),
      edited.slice(editedStart, editedStart + WINDOW_LENGTH),
      WINDOW_LENGTH,
    );
    if (!windowMatches?.length) return matches;
    // Matches near the end of a window are unreliable, so the next window repeats them.
    for (const match of windowMatches.slice(0, WINDOW_LENGTH / 2)) {
      matches.push([originalStart + match[0], editedStart + match[1]]);
    }
  }
}

/** Returns the pairs of equal items that are in the same order in both lists. */
export function matchEqualItems(original: string[], edited: string[]): Match[] {
  return compareItems(original, edited, MAXIMUM_EDIT_LENGTH) ?? compareWindows(original, edited);
}
