import type { PronunciationTable } from '../../dictionary/types';
import { normalizeToken } from '../../text/normalizeToken';
import type { TokenizedText } from '../../text/types';
import { getSpokenForms } from '../rules/getSpokenForms';
import type { LanguageRules, Sound, SoundLookup, TokenContext } from '../rules/types';
import { createWordFinder } from './createWordFinder';
import type { KeyFunction, MatchKey, TextToken } from './types';

const CONTEXT_LENGTH = 16;
const WORD_PATTERN = /[^ -]+/g;

type SoundFunction = (context: TokenContext, token: TextToken) => Sound[];

function getContext(text: string, { charStart, charEnd }: TextToken): TokenContext {
  const getSlice = (start: number, end: number): string =>
    text.slice(start, end).normalize('NFKC').toLowerCase().replace(/[’‘ʼ]/g, "'");
  return {
    before: getSlice(Math.max(0, charStart - CONTEXT_LENGTH), charStart),
    text: getSlice(charStart, charEnd),
    after: getSlice(charEnd, charEnd + CONTEXT_LENGTH),
  };
}

function hasDigit({ text }: TokenContext): boolean {
  return /\d/.test(text);
}

/** Returns the number of tokens from `tokenIndex` that start before `charEnd`. */
function countTokens(tokens: readonly TextToken[], tokenIndex: number, charEnd: number): number {
  let tokenCount = 1;
  while ((tokens[tokenIndex + tokenCount]?.charStart ?? charEnd) < charEnd) tokenCount += 1;
  return tokenCount;
}

function memoizeLookup<T>(lookUp: (word: string) => T): (word: string) => T {
  const cache = new Map<string, T>();
  return (word) => {
    const value = cache.get(word) ?? lookUp(word);
    cache.set(word, value);
    return value;
  };
}

function getPhraseSoundKeys(words: readonly string[], lookUpSound: SoundLookup): readonly string[] {
  const keysByWord = words.map(lookUpSound);
  if (keysByWord.length === 1) return keysByWord[0] ?? [];
  const isKnown = keysByWord.every((keys) => keys.length > 0);
  return isKnown ? [keysByWord.map((keys) => keys[0]).join('')] : [];
}

function createKeyFunction(
  rules: LanguageRules,
  lookUpSound: SoundLookup,
  getSounds: SoundFunction,
): KeyFunction {
  const getSpellingKey = memoizeLookup((word) => rules.getSpellingKey(normalizeToken(word)));

  return (text, tokens, tokenIndex) => {
    const token = tokens[tokenIndex];
    if (!token) return [];
    const keys: MatchKey[] = [];
    const addKey = (kind: MatchKey['kind'], value: string, extraLength: number): void => {
      const tokenCount = countTokens(tokens, tokenIndex, token.charEnd + extraLength);
      if (value !== '') keys.push({ kind, value, tokenCount });
    };

    const context = getContext(text, token);
    // Digits have keys only when spelled out, so that "1 5" does not concatenate to "15".
    if (!hasDigit(context)) addKey('spelling', getSpellingKey(context.text), 0);
    for (const sound of getSounds(context, token)) addKey('sound', sound.key, sound.extraLength);
    for (const form of getSpokenForms(rules, context)) {
      const words = form.words.match(WORD_PATTERN) ?? [];
      addKey('spelling', words.map(getSpellingKey).join(''), form.extraLength);
      for (const key of getPhraseSoundKeys(words, lookUpSound)) {
        addKey('sound', key, form.extraLength);
      }
    }
    return keys;
  };
}

/**
 * Returns the key functions of both sides. A passage character is read as part of its word. The
 * transcript changes too often to be segmented, so each of its characters has every reading.
 */
export function createKeyFunctions(
  passage: TokenizedText,
  rules: LanguageRules,
  pronunciations: PronunciationTable,
): { computePassageKeys: KeyFunction; computeHeardKeys: KeyFunction } {
  const lookUpSound = memoizeLookup((word) =>
    pronunciations.getSoundKeys(word).map((key) => rules.foldSoundKey?.(key) ?? key),
  );
  const findWord = createWordFinder(passage, pronunciations);

  const getHeardSounds: SoundFunction = (context) => {
    if (hasDigit(context)) return [];
    return (
      rules.getSoundsWithoutWord?.(context, lookUpSound) ??
      lookUpSound(context.text).map((key) => ({ key, extraLength: 0 }))
    );
  };

  const getPassageSounds: SoundFunction = (context, token) => {
    const word = rules.getSoundsInWord && findWord(token.charStart);
    if (!word || !rules.getSoundsInWord) return getHeardSounds(context, token);
    // Digits have a sound only as part of a word with furigana: 2日間.
    if (hasDigit(context) && !word.annotation) return [];
    return rules.getSoundsInWord(context, word, lookUpSound);
  };

  return {
    computePassageKeys: createKeyFunction(rules, lookUpSound, getPassageSounds),
    computeHeardKeys: createKeyFunction(rules, lookUpSound, getHeardSounds),
  };
}
