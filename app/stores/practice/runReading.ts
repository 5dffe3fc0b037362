import { randomUUID } from 'expo-crypto';

import { createMatcher } from '../../domain/matching/createMatcher';
import type { Hypothesis, MatchUpdate } from '../../domain/matching/types';
import type { Passage } from '../../domain/passages/passage';
import type { ReadingTarget } from '../../domain/sessions/session';
import type { TokenizedText } from '../../domain/text/types';
import type { RecognitionEndReason } from '../../services/speech-recognizer/SpeechRecognizer';
import type { AppContext } from '../AppContext';
import { loadPronunciations } from '../loadPronunciations';
import { recognizeSpeech } from '../recognizeSpeech';
import type { FinishedReading } from '../sessions/completeSession';
import { createReadingLog } from './createReadingLog';

/** Long enough to see the last word turn green. */
const AUTO_STOP_DELAY_MS = 900;

export type ReadingEvent =
  | { type: 'started' }
  | { type: 'matched'; update: MatchUpdate }
  | { type: 'level'; level: number }
  | { type: 'recordingLimitReached' };

interface ReadingRequest {
  passage: Passage;
  tokenizedText: TokenizedText;
  target: ReadingTarget;
  shouldRecord: boolean;
  /** Aborting it is Stop. The reading aborts it after the last token. */
  controller: AbortController;
  isVoiceAudible: () => boolean;
  onEvent: (event: ReadingEvent) => void;
}

interface ReadingResult {
  reason: RecognitionEndReason;
  /** Null if the session is discarded. */
  reading: FinishedReading | null;
}

/** Listens to one reading of `target` and matches it as it arrives. It never rejects. */
export async function runReading(
  context: AppContext,
  request: ReadingRequest,
): Promise<ReadingResult> {
  const { passage, tokenizedText, target, shouldRecord, controller, onEvent } = request;
  const { clock } = context.services;
  const { language } = passage;
  const pronunciations = await loadPronunciations(context, language);
  const matcher = createMatcher({ passage: tokenizedText, range: target, pronunciations });
  const log = createReadingLog(context, {
    ...target,
    id: randomUUID(),
    passageId: passage.id,
    title: passage.title,
    language,
    accent: language === 'en' ? context.settingsStore.getState().settings.accent : null,
    startedAt: clock.getNow().getTime(),
  });
  let autoStopTimer: ReturnType<typeof setTimeout> | undefined;
  let stopDate: Date | undefined;
  controller.signal.addEventListener('abort', () => (stopDate = clock.getNow()));

  function handleHypothesis(hypothesis: Hypothesis): void {
    if (request.isVoiceAudible()) return matcher.ignoreHypothesis(hypothesis);
    const update = matcher.matchHypothesis(hypothesis);
    if (hypothesis.transcript.trim() !== '') log.recordSpeech(update.correctTokenIndexes);
    // The views follow this index, and must not move to a sentence or a page outside the target.
    const nextTokenIndex = Math.min(update.nextTokenIndex, target.tokenEnd - 1);
    onEvent({ type: 'matched', update: { ...update, nextTokenIndex } });
    if (update.correctTokenIndexes.includes(target.tokenEnd - 1)) {
      autoStopTimer = setTimeout(() => controller.abort(), AUTO_STOP_DELAY_MS);
    }
  }

  const { reason, recordingUris } = await recognizeSpeech(context, {
    language,
    shouldRecord,
    signal: controller.signal,
    onEvent: (event) => {
      if (event.type === 'hypothesis') handleHypothesis(event.hypothesis);
      else if (event.type === 'restarted') matcher.endSegment();
      else onEvent(event);
    },
  });
  clearTimeout(autoStopTimer);

  const checkpoint = log.closeLog(stopDate ?? clock.getNow());
  const { getHeardText } = matcher;
  return {
    reason,
    reading: checkpoint && { checkpoint, passage: tokenizedText, getHeardText, recordingUris },
  };
}
