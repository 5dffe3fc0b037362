import { useMemo, useState } from 'react';

import type { ReadingTarget } from '../../domain/sessions/session';
import { findRangeFrom } from '../../domain/text/ranges';
import type { TokenizedText } from '../../domain/text/types';
import type { PracticeParams } from '../../navigators/routes';
import { useAppContext } from '../../stores/AppContext';
import type { Practice } from '../../stores/practice/createPractice';
import type { PassageDetails } from '../../stores/queries/passageQueries';

export interface PracticeView {
  kind: 'text' | 'photo';
  imageStatus: 'none' | 'missing' | 'available';
  /** What Play and Read cover: one sentence on the photo, or the passage in the text view. */
  target: ReadingTarget;
  switchView: () => void;
  /** Makes a sentence the photo's target, and returns the target of the current view. */
  selectSentence: (sentenceIndex: number) => ReadingTarget;
  selectWord: (charIndex: number) => ReadingTarget;
}

function getTarget(
  passage: TokenizedText,
  sentenceIndex: number | null,
  tokenStart = 0,
): ReadingTarget {
  const sentence = sentenceIndex === null ? undefined : passage.sentences[sentenceIndex];
  return sentence
    ? { sentenceIndex, tokenStart: sentence.tokenStart, tokenEnd: sentence.tokenEnd }
    : { sentenceIndex: null, tokenStart, tokenEnd: passage.tokens.length };
}

export function usePracticeView(
  practice: Practice,
  { passage, boxes }: PassageDetails,
  params: PracticeParams,
): PracticeView {
  const { fileStorage } = useAppContext().services;
  const { tokenizedText } = practice;
  const [imageStatus] = useState<PracticeView['imageStatus']>(() => {
    if (passage.images.length === 0) return 'none';
    return passage.images.every(({ path }) => fileStorage.hasFile(path)) ? 'available' : 'missing';
  });
  const opensOnPhoto =
    params.sentenceIndex !== undefined ||
    (passage.source !== 'pdf' && params.tokenStart === undefined);
  const [isPhoto, setIsPhoto] = useState(imageStatus === 'available' && opensOnPhoto);
  const [sentenceIndex, setSentenceIndex] = useState(
    params.sentenceIndex ?? boxes.sentenceBoxes[0]?.sentenceIndex ?? 0,
  );
  const target = useMemo(
    () => getTarget(tokenizedText, isPhoto ? sentenceIndex : null, params.tokenStart),
    [tokenizedText, isPhoto, sentenceIndex, params.tokenStart],
  );

  function selectSentence(index: number): ReadingTarget {
    practice.resetPlayback();
    setSentenceIndex(index);
    return isPhoto ? getTarget(tokenizedText, index) : target;
  }

  return {
    kind: isPhoto ? 'photo' : 'text',
    imageStatus,
    target,
    switchView: () => {
      practice.resetPlayback();
      setIsPhoto(!isPhoto);
    },
    selectSentence,
    selectWord: (charIndex) =>
      selectSentence(findRangeFrom(tokenizedText.sentences, charIndex)?.index ?? 0),
  };
}
