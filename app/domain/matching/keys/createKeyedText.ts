import type { KeyedText, KeyFunction, MatchKey, TextToken } from './types';

/** Computes each token's keys on first use. `keyCache` holds those that are already known. */
export function createKeyedText<T extends TextToken>(
  text: string,
  tokens: readonly T[],
  computeKeys: KeyFunction,
  keyCache: WeakMap<TextToken, readonly MatchKey[]>,
): KeyedText<T> {
  function getKeys(tokenIndex: number): readonly MatchKey[] {
    const token = tokens[tokenIndex];
    if (!token) return [];
    let keys = keyCache.get(token);
    if (!keys) {
      keys = computeKeys(text, tokens, tokenIndex);
      keyCache.set(token, keys);
    }
    return keys;
  }
  return { text, tokens, getKeys };
}
