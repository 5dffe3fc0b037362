import { createMatcher } from '../../domain/matching/createMatcher';
import type { Hypothesis } from '../../domain/matching/types';
import type { MissedWord } from '../../domain/sessions/session';
import { findTokenRanges } from '../../domain/text/findTokenRanges';
import { tokenizeText } from '../../domain/text/tokenizeText';
import type { AppContext } from '../AppContext';
import { loadPronunciations } from '../loadPronunciations';
import { recognizeSpeech } from '../recognizeSpeech';

const SILENCE_TIMEOUT_MS = 8_000;
/** The pause after speech that ends an attempt. */
const SPEECH_END_TIMEOUT_MS = 1_200;

export type AttemptResult =
  | { kind: 'correct' }
  | { kind: 'incorrect'; heardText: string }
  | { kind: 'nothingHeard' }
  | { kind: 'failed' };

interface AttemptRequest {
  missedWord: MissedWord;
  controller: AbortController;
  onStart: () => void;
  onLevel: (level: number) => void;
}

/** Listens for one word, and stops by itself. It never rejects. */
export async function runAttempt(
  context: AppContext,
  request: AttemptRequest,
): Promise<AttemptResult> {
  const { missedWord, controller, onStart, onLevel } = request;
  const { word, language } = missedWord;
  const passage = tokenizeText(word, language);
  const range = { tokenStart: 0, tokenEnd: passage.tokens.length };
  const pronunciations = await loadPronunciations(context, language);
  const matcher = createMatcher({ passage, range, pronunciations });
  let correctCount = 0;
  let heardText = '';
  let stopTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleStop(delayMs: number): void {
    clearTimeout(stopTimer);
    stopTimer = setTimeout(() => controller.abort(), delayMs);
  }

  function handleHypothesis(hypothesis: Hypothesis): void {
    correctCount += matcher.matchHypothesis(hypothesis).correctTokenIndexes.length;
    const heardRanges = findTokenRanges(hypothesis.transcript, language);
    if (heardRanges.length === 0) return;
    heardText = hypothesis.transcript.slice(heardRanges[0]?.charStart, heardRanges.at(-1)?.charEnd);
    if (correctCount === range.tokenEnd) controller.abort();
    else scheduleStop(SPEECH_END_TIMEOUT_MS);
  }

  const { reason } = await recognizeSpeech(context, {
    language,
    shouldRecord: false,
    signal: controller.signal,
    onEvent: (event) => {
      if (event.type === 'started') {
        scheduleStop(SILENCE_TIMEOUT_MS);
        onStart();
      } else if (event.type === 'hypothesis') handleHypothesis(event.hypothesis);
      else if (event.type === 'restarted') matcher.endSegment();
      else if (event.type === 'level') onLevel(event.level);
    },
  });
  clearTimeout(stopTimer);

  if (correctCount === range.tokenEnd) return { kind: 'correct' };
  if (heardText !== '') return { kind: 'incorrect', heardText };
  return { kind: reason === 'stopped' || reason === 'interrupted' ? 'nothingHeard' : 'failed' };
}
