export const WEAK_TOKEN_WEIGHT = 0.5;

/** Takes a language's commonest words, which occur in any speech and so are weak evidence. */
export function createWeightFunction(commonWords: string): (normalized: string) => number {
  const words = new Set(commonWords.split(' '));
  return (normalized) => (words.has(normalized) ? WEAK_TOKEN_WEIGHT : 1);
}
