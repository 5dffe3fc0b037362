import { useEffect, useMemo, useState } from 'react';

import { findWordRange } from '../../domain/dictionary/findWordRange';
import type { RubyAnnotation } from '../../domain/dictionary/types';
import { findRangeFrom, sliceText } from '../../domain/text/ranges';
import type { CharRange } from '../../domain/text/types';
import type { Practice } from '../../stores/practice/createPractice';
import { usePronunciations } from '../../stores/queries/dictionaryQueries';

/** Each function takes the offset of a token, and acts on the word that contains it. */
export interface WordActions {
  openWord: (charIndex: number) => void;
  playWord: (charIndex: number) => void;
}

interface PassageWords {
  wordActions: WordActions;
  /** Empty until the pronunciations have loaded. */
  annotations: readonly RubyAnnotation[];
  /** The word in the Word Sheet. */
  openedWord: CharRange | null;
  closeWord: () => void;
}

export function usePassageWords(practice: Practice): PassageWords {
  const { text, language, tokens } = practice.tokenizedText;
  const pronunciations = usePronunciations(language);
  const [openedWord, setOpenedWord] = useState<CharRange | null>(null);
  const segments = useMemo(() => pronunciations?.segmentWords(text) ?? [], [pronunciations, text]);
  const annotations = useMemo(() => segments.flatMap((segment) => segment.annotations), [segments]);

  useEffect(() => {
    practice.setWordRanges(segments);
  }, [practice, segments]);

  const wordActions = useMemo<WordActions>(() => {
    function playWord(charIndex: number): CharRange | null {
      const range = pronunciations && findWordRange(text, charIndex, pronunciations);
      const word =
        range && range.charEnd > range.charStart ? range : findRangeFrom(tokens, charIndex);
      if (word) void practice.speakWord(sliceText(text, word));
      return word ?? null;
    }
    return { playWord, openWord: (charIndex) => setOpenedWord(playWord(charIndex)) };
  }, [practice, pronunciations, text, tokens]);

  return { wordActions, annotations, openedWord, closeWord: () => setOpenedWord(null) };
}
