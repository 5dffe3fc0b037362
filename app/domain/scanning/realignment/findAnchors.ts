import type { CharRange } from '../../text/types';

export interface TokenList {
  text: string;
  tokens: readonly CharRange[];
}

const PHRASE_LENGTH = 3;
const AMBIGUOUS_INDEX = -1;
const SENTENCE_BOUNDARY_PATTERN = /[.!?。！？\n]/;

/** Maps each phrase within a sentence to the index of its first token, if it occurs only once. */
function indexPhrases({ text, tokens }: TokenList): Map<string, number> {
  const indexByPhrase = new Map<string, number>();
  tokens.forEach((token, index) => {
    const lastToken = tokens[index + PHRASE_LENGTH - 1];
    if (!lastToken) return;
    const phrase = text.slice(token.charStart, lastToken.charEnd);
    if (SENTENCE_BOUNDARY_PATTERN.test(phrase)) return;
    indexByPhrase.set(phrase, indexByPhrase.has(phrase) ? AMBIGUOUS_INDEX : index);
  });
  return indexByPhrase;
}

/**
 * Returns, for each edited token in a phrase that occurs once in both texts, the index of the
 * original token. This follows moved text, and leaves only short runs to be compared.
 */
export function findAnchors(original: TokenList, edited: TokenList): (number | undefined)[] {
  const originalIndexes = indexPhrases(original);
  const anchors = new Array<number | undefined>(edited.tokens.length).fill(undefined);
  const isUsed = new Uint8Array(original.tokens.length);
  indexPhrases(edited).forEach((editedIndex, phrase) => {
    const originalIndex = originalIndexes.get(phrase) ?? AMBIGUOUS_INDEX;
    if (editedIndex === AMBIGUOUS_INDEX || originalIndex === AMBIGUOUS_INDEX) return;
    for (let offset = 0; offset < PHRASE_LENGTH; offset += 1) {
      if (isUsed[originalIndex + offset] || anchors[editedIndex + offset] !== undefined) continue;
      anchors[editedIndex + offset] = originalIndex + offset;
      isUsed[originalIndex + offset] = 1;
    }
  });
  return anchors;
}
