/** Returns the value at `fraction` (0 to 1) of the sorted `values`, or 0 if there are none. */
export function getQuantile(values: readonly number[], fraction: number): number {
  return Float64Array.from(values).sort()[Math.round((values.length - 1) * fraction)] ?? 0;
}

export function getMedian(values: readonly number[]): number {
  return getQuantile(values, 0.5);
}
