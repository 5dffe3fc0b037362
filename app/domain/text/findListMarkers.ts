import { LIST_MARKER_SOURCE } from './lineFeatures';
import type { CharRange } from './types';

/** An item can have two markers ("1. A: Hello"), and must have a token after them. */
const MARKERS_PATTERN = new RegExp(
  String.raw`^(?:[^\S\n]*(?:${LIST_MARKER_SOURCE})){1,2}[^\p{L}\p{N}\n]*(?=[\p{L}\p{N}])`,
  'gmu',
);

/** Returns the range from the start of each list item's line to its first word. */
export function findListMarkers(text: string): CharRange[] {
  return Array.from(text.matchAll(MARKERS_PATTERN), (match) => ({
    charStart: match.index,
    charEnd: match.index + match[0].length,
  }));
}
