import type { PassageBoxes } from '../../../domain/passages/passage';
import type { SentenceBox, WordBox } from '../../../domain/scanning/types';
import { findRangeFrom, hasOverlap } from '../../../domain/text/ranges';
import type { Sentence, Token, TokenizedText } from '../../../domain/text/types';

/** The part of a sentence that is printed on one page. */
export interface PageSentence {
  sentence: Sentence;
  lineBoxes: SentenceBox[];
  words: { token: Token; box: WordBox }[];
}

export function getPageSentences(
  passage: TokenizedText,
  boxes: PassageBoxes,
  imageIndex: number,
): PageSentence[] {
  const pageSentences = passage.sentences.map((sentence): PageSentence => ({
    sentence,
    lineBoxes: [],
    words: [],
  }));
  for (const box of boxes.sentenceBoxes) {
    if (box.imageIndex === imageIndex) pageSentences[box.sentenceIndex]?.lineBoxes.push(box);
  }
  for (const box of boxes.wordBoxes) {
    const token =
      box.imageIndex === imageIndex ? findRangeFrom(passage.tokens, box.charStart) : undefined;
    if (token && hasOverlap(token, box))
      pageSentences[token.sentenceIndex]?.words.push({ token, box });
  }
  return pageSentences.filter(({ lineBoxes }) => lineBoxes.length > 0);
}
