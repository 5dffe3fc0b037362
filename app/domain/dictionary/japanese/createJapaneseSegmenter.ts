import type { CharRange } from '../../text/types';
import { findCheapestPath, type Morpheme } from '../segmentation/findCheapestPath';
import type { Lexicon } from '../segmentation/lexicon';
import type { JapaneseLexiconAsset, MorphemeRole } from './japaneseAssets';

/** IPADIC's cost of an unlisted katakana noun, in hundreds. */
const UNKNOWN_WORD_COST = 95;

function isKatakanaCode(code: number): boolean {
  return (
    (code >= 0x30a1 && code <= 0x30fe && code !== 0x30fb) || (code >= 0xff66 && code <= 0xff9f)
  );
}

/** A whole run of katakana may be one unlisted loanword or name. */
function findKatakanaEnd(text: string, charStart: number): number {
  if (isKatakanaCode(text.charCodeAt(charStart - 1))) return charStart;
  let charEnd = charStart;
  while (isKatakanaCode(text.charCodeAt(charEnd))) charEnd += 1;
  return charEnd;
}

function isSameWord(previousRole?: MorphemeRole, role?: MorphemeRole): boolean {
  if (previousRole === 'numeral') return role === 'numeral' || role === 'counter';
  if (previousRole !== 'stem' && previousRole !== 'stemEnding') return false;
  return role === 'ending' || role === 'stemEnding';
}

/** Returns a function that splits a run of letters into printed words, each a list of morphemes. */
export function createJapaneseSegmenter(
  lexicon: Lexicon,
  { roles, contextIds }: Omit<JapaneseLexiconAsset, 'lexicon'>,
): (text: string, run: CharRange) => Morpheme[][] {
  const unknownWords = {
    contextId: contextIds.noun,
    cost: UNKNOWN_WORD_COST,
    findEnd: findKatakanaEnd,
  };

  function getNeighborContextId(character: string): number {
    if (/[\d０-９]/.test(character)) return contextIds.numeral;
    if (/[A-Za-zＡ-ｚ」』）)%％]/.test(character)) return contextIds.noun;
    return /[、，,]/.test(character) ? contextIds.comma : contextIds.boundary;
  }

  return (text, { charStart, charEnd }) => {
    const precedingIndex = text[charStart - 1] === ' ' ? charStart - 2 : charStart - 1;
    const nextCharacter = text.charAt(charEnd);
    const morphemes = findCheapestPath(lexicon, unknownWords, text, {
      charStart,
      charEnd,
      precedingContextId: getNeighborContextId(text.charAt(precedingIndex)),
      followingContextId: /[」』）)]/.test(nextCharacter)
        ? contextIds.boundary
        : getNeighborContextId(nextCharacter),
    });

    const words: Morpheme[][] = [];
    let word: Morpheme[] = [];
    let previousRole: MorphemeRole | undefined;
    for (const morpheme of morphemes) {
      const role = roles[morpheme.contextId];
      if (isSameWord(previousRole, role) || (previousRole && text[morpheme.charStart] === '々')) {
        word.push(morpheme);
      } else {
        word = [morpheme];
        words.push(word);
      }
      previousRole = role;
    }
    return words;
  };
}
