import type { Token } from '../../text/types';
import { createKeyedText } from '../keys/createKeyedText';
import type { KeyFunction } from '../keys/types';
import type { LanguageRules } from '../rules/types';
import type { Passage } from './types';

function indexTokens(tokens: readonly Token[]): Map<string, number[]> {
  const indexesBySpelling = new Map<string, number[]>();
  tokens.forEach(({ normalized }, index) => {
    const indexes = indexesBySpelling.get(normalized);
    if (indexes) indexes.push(index);
    else indexesBySpelling.set(normalized, [index]);
  });
  return indexesBySpelling;
}

export function createPassage(
  text: string,
  tokens: readonly Token[],
  computeKeys: KeyFunction,
  rules: LanguageRules,
): Passage {
  const indexesBySpelling = indexTokens(tokens);
  return {
    ...createKeyedText(text, tokens, computeKeys, new WeakMap()),
    rules,
    findBigram: (first, second) =>
      indexesBySpelling.get(first)?.filter((index) => tokens[index + 1]?.normalized === second) ??
      [],
  };
}
