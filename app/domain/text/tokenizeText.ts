import { findListMarkers } from './findListMarkers';
import { findSentenceEnds } from './findSentenceEnds';
import { findTokenRanges } from './findTokenRanges';
import type { Language } from './language';
import { normalizeToken } from './normalizeToken';
import { containsCharIndex } from './ranges';
import type { CharRange, Sentence, Token, TokenizedText } from './types';

function trimRange(text: string, charStart: number, charEnd: number): CharRange {
  const content = text.slice(charStart, charEnd);
  return {
    charStart: charEnd - content.trimStart().length,
    charEnd: charStart + content.trimEnd().length,
  };
}

/**
 * Splits `text` into tokens and sentences, whose character ranges index `text` itself. A list
 * marker is part of its sentence, but is no token.
 */
export function tokenizeText(text: string, language: Language): TokenizedText {
  const markers = findListMarkers(text);
  const tokenRanges = findTokenRanges(text, language).filter(
    ({ charStart }) => !containsCharIndex(markers, charStart),
  );
  const tokens: Token[] = [];
  const sentences: Sentence[] = [];
  let sentenceStart = 0;

  for (const sentenceEnd of findSentenceEnds(text, language)) {
    const tokenStart = tokens.length;
    let range = tokenRanges[tokens.length];
    while (range && range.charStart < sentenceEnd) {
      const tokenText = text.slice(range.charStart, range.charEnd);
      tokens.push({
        index: tokens.length,
        text: tokenText,
        normalized: normalizeToken(tokenText),
        sentenceIndex: sentences.length,
        charStart: range.charStart,
        charEnd: range.charEnd,
      });
      range = tokenRanges[tokens.length];
    }
    if (tokens.length > tokenStart) {
      const charRange = trimRange(text, sentenceStart, sentenceEnd);
      sentences.push({
        index: sentences.length,
        ...charRange,
        tokenStart,
        tokenEnd: tokens.length,
      });
    }
    sentenceStart = sentenceEnd;
  }
  return { text, language, tokens, sentences };
}
