import { randomUUID } from 'expo-crypto';

import type { Passage } from '../app/domain/passages/passage';
import { toLocalDate } from '../app/domain/progress/localDate';
import { tokenizeText } from '../app/domain/text/tokenizeText';
import type { FinishedReading } from '../app/stores/sessions/completeSession';

const WORD_INTERVAL_MS = 400;

interface SampleReadingOptions {
  endDate: Date;
  durationSec: number;
  isMissed: (tokenIndex: number) => boolean;
}

/** Returns a reading of the whole of `passage`, with no recording and no misheard word. */
export function createSampleReading(
  { id, title, text, language }: Passage,
  { endDate, durationSec, isMissed }: SampleReadingOptions,
): FinishedReading {
  const passage = tokenizeText(text, language);
  const correctTokens = passage.tokens.filter(({ index }) => !isMissed(index));
  const checkpoint = {
    id: randomUUID(),
    passageId: id,
    title,
    language,
    accent: null,
    sentenceIndex: null,
    tokenStart: 0,
    tokenEnd: passage.tokens.length,
    startedAt: endDate.getTime() - durationSec * 1000,
    endedAt: endDate.getTime(),
    localDate: toLocalDate(endDate),
    durationSec,
    matchTimes: new Map(correctTokens.map(({ index }) => [index, index * WORD_INTERVAL_MS])),
  };
  return { checkpoint, passage, getHeardText: () => null, recordingUris: [] };
}
