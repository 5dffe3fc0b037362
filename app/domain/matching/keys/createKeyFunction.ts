import type { PronunciationTable } from '../../dictionary/types';
import { normalizeToken } from '../../text/normalizeToken';
import { getSpokenForms } from '../rules/getSpokenForms';
import type { LanguageRules, TokenContext } from '../rules/types';
import type { KeyFunction, MatchKey, TextToken } from './types';

const CONTEXT_LENGTH = 16;
const WORD_SEPARATOR_PATTERN = /[ -]/;

function getContext(text: string, { charStart, charEnd }: TextToken): TokenContext {
  const getSlice = (start: number, end: number): string =>
    text.slice(start, end).normalize('NFKC').toLowerCase().replace(/[’‘ʼ]/g, "'");
  return {
    before: getSlice(Math.max(0, charStart - CONTEXT_LENGTH), charStart),
    text: getSlice(charStart, charEnd),
    after: getSlice(charEnd, charEnd + CONTEXT_LENGTH),
  };
}

/** Returns the number of tokens from `tokenIndex` that start before `charEnd`. */
export function countTokens(
  tokens: readonly TextToken[],
  tokenIndex: number,
  charEnd: number,
): number {
  let tokenCount = 1;
  while ((tokens[tokenIndex + tokenCount]?.charStart ?? charEnd) < charEnd) tokenCount += 1;
  return tokenCount;
}

/** Returns a function that gives the keys of a token as written and of each way to say it. */
export function createKeyFunction(
  rules: LanguageRules,
  pronunciations: PronunciationTable,
): KeyFunction {
  function getSoundKeys(words: readonly string[]): readonly string[] {
    const keysByWord = words.map((word) => pronunciations.getSoundKeys(word));
    if (keysByWord.length === 1) return keysByWord[0] ?? [];
    const isKnown = keysByWord.every((keys) => keys.length > 0);
    return isKnown ? [keysByWord.map((keys) => keys[0]).join('')] : [];
  }

  function getPhraseKeys(phrase: string, tokenCount: number): MatchKey[] {
    const words = phrase.split(WORD_SEPARATOR_PATTERN).filter((word) => word !== '');
    const spelling = words.map((word) => rules.getSpellingKey(normalizeToken(word))).join('');
    return [
      { kind: 'spelling', value: spelling, tokenCount },
      ...getSoundKeys(words).map((value): MatchKey => ({ kind: 'sound', value, tokenCount })),
    ];
  }

  return (text, tokens, tokenIndex) => {
    const token = tokens[tokenIndex];
    if (!token) return [];
    return getSpokenForms(rules, getContext(text, token))
      .flatMap(({ words, extraLength }) =>
        getPhraseKeys(words, countTokens(tokens, tokenIndex, token.charEnd + extraLength)),
      )
      .filter((key) => key.value !== '');
  };
}
