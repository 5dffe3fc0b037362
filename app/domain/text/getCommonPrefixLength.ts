/** Uses a binary search with native comparisons, since a transcript can be very long. */
export function getCommonPrefixLength(first: string, second: string): number {
  if (second.startsWith(first)) return first.length;
  let low = 0;
  let high = Math.min(first.length, second.length);
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (second.startsWith(first.slice(low, middle), low)) low = middle;
    else high = middle - 1;
  }
  return low;
}
