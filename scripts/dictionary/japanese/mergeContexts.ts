import type { MorphemeRole } from '../../../app/domain/dictionary/japanese/japaneseAssets';

export interface Context {
  ipadicId: number;
  role: MorphemeRole;
}

/** The root-mean-square difference of connection costs below which two contexts are merged. */
const MAX_MEAN_DIFFERENCE = 2.5;
/** One large difference is a rule of grammar: 読ん takes で, but 書い takes て. */
const MAX_SINGLE_DIFFERENCE = 18;

function isSimilar(first: Int16Array, second: Int16Array): boolean {
  let remainingSquaredError = MAX_MEAN_DIFFERENCE ** 2 * first.length;
  for (let index = 0; index < first.length && remainingSquaredError >= 0; index += 1) {
    const difference = Math.abs((first[index] ?? 0) - (second[index] ?? 0));
    if (difference > MAX_SINGLE_DIFFERENCE) return false;
    remainingSquaredError -= difference ** 2;
  }
  return remainingSquaredError >= 0;
}

/**
 * Merges contexts that connect alike, since IPADIC's full matrix is too slow to load. An earlier
 * context represents later ones. `mergedIds` maps an index of `contexts` to one of the result.
 */
export function mergeContexts(
  contexts: readonly Context[],
  getConnectionCost: (precedingId: number, followingId: number) => number,
): { mergedContexts: Context[]; mergedIds: number[] } {
  const merged: (Context & { costs: Int16Array })[] = [];
  const mergedIds = contexts.map((context) => {
    const costs = Int16Array.from([
      ...contexts.map(({ ipadicId }) => getConnectionCost(context.ipadicId, ipadicId)),
      ...contexts.map(({ ipadicId }) => getConnectionCost(ipadicId, context.ipadicId)),
    ]);
    const index = merged.findIndex(
      (other) => other.role === context.role && isSimilar(costs, other.costs),
    );
    return index >= 0 ? index : merged.push({ ...context, costs }) - 1;
  });
  return { mergedContexts: merged, mergedIds };
}
