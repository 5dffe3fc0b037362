import type { Token } from '../../text/types';
import { groupValues } from '../../utils/groupValues';
import { createKeyedText } from '../keys/createKeyedText';
import type { KeyFunction } from '../keys/types';
import type { LanguageRules } from '../rules/types';
import type { IndexedPassage } from './types';

/** Bounds the search in a passage that repeats itself many times. */
const OCCURRENCES_PER_DIRECTION = 6;

function indexBigrams(tokens: readonly Token[]): Map<string, number[]> {
  return groupValues(
    tokens.map(({ normalized }, index) => [
      `${normalized} ${tokens[index + 1]?.normalized ?? ''}`,
      index,
    ]),
  );
}

export function createIndexedPassage(
  text: string,
  tokens: readonly Token[],
  computeKeys: KeyFunction,
  rules: LanguageRules,
): IndexedPassage {
  const indexesByBigram = indexBigrams(tokens);

  function findBigram(first: string, second: string, nearIndex: number): number[] {
    const indexes = indexesByBigram.get(`${first} ${second}`) ?? [];
    const firstFollowingIndex = indexes.findIndex((index) => index >= nearIndex);
    const middle = firstFollowingIndex < 0 ? indexes.length : firstFollowingIndex;
    return indexes.slice(
      Math.max(0, middle - OCCURRENCES_PER_DIRECTION),
      middle + OCCURRENCES_PER_DIRECTION,
    );
  }

  return { ...createKeyedText(text, tokens, computeKeys, new WeakMap()), rules, findBigram };
}
