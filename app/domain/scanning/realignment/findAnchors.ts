import type { CharRange } from '../../text/types';

export interface TokenList {
  text: string;
  tokens: readonly CharRange[];
}

interface Phrase {
  tokenIndex: number;
  tokenCount: number;
  isUnique: boolean;
}

/** A phrase is shorter at the end of a sentence, because it never spans two. */
const PHRASE_LENGTHS = [3, 2];
const SENTENCE_BOUNDARY_PATTERN = /[.!?。！？\n]/;

function indexPhrases({ text, tokens }: TokenList): Map<string, Phrase> {
  const phrases = new Map<string, Phrase>();
  tokens.forEach((token, tokenIndex) => {
    for (const tokenCount of PHRASE_LENGTHS) {
      const lastToken = tokens[tokenIndex + tokenCount - 1];
      const key = lastToken && text.slice(token.charStart, lastToken.charEnd);
      if (!key || SENTENCE_BOUNDARY_PATTERN.test(key)) continue;
      const phrase = phrases.get(key);
      if (phrase) phrase.isUnique = false;
      else phrases.set(key, { tokenIndex, tokenCount, isUnique: true });
      return;
    }
  });
  return phrases;
}

/**
 * Returns, for each edited token in a phrase that occurs once in both texts, the index of the
 * original token. This follows moved text, and leaves only short runs to be compared.
 */
export function findAnchors(original: TokenList, edited: TokenList): (number | undefined)[] {
  const originalPhrases = indexPhrases(original);
  const anchors = new Array<number | undefined>(edited.tokens.length).fill(undefined);
  const isUsed = new Uint8Array(original.tokens.length);
  indexPhrases(edited).forEach((phrase, key) => {
    const originalPhrase = originalPhrases.get(key);
    if (!phrase.isUnique || !originalPhrase?.isUnique) return;
    for (let offset = 0; offset < phrase.tokenCount; offset += 1) {
      const originalIndex = originalPhrase.tokenIndex + offset;
      if (isUsed[originalIndex] || anchors[phrase.tokenIndex + offset] !== undefined) continue;
      anchors[phrase.tokenIndex + offset] = originalIndex;
      isUsed[originalIndex] = 1;
    }
  });
  return anchors;
}
