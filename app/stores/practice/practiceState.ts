import type { MatchUpdate } from '../../domain/matching/types';
import { findRangeFrom } from '../../domain/text/ranges';
import type { CharRange, Token, TokenizedText } from '../../domain/text/types';
import type { FinishedReading } from '../sessions/completeSession';

export type PracticePhase =
  | { kind: 'idle' }
  | { kind: 'playing' }
  | { kind: 'paused' }
  | { kind: 'starting' }
  | { kind: 'listening' }
  | { kind: 'saving' }
  | { kind: 'saveFailed'; reading: FinishedReading; wasInterrupted: boolean }
  | { kind: 'completed'; sessionId: string; wasInterrupted: boolean };

export type PracticeNotice =
  | 'nothingHeard'
  | 'permissionRefused'
  | 'recognizerUnavailable'
  | 'recognitionFailed'
  | 'voiceFailed'
  | 'recordingLimitReached';

export interface PracticeState {
  phase: PracticePhase;
  notice: PracticeNotice | null;
  /** What the model voice is speaking, or where it paused. */
  highlight: CharRange | null;
  /** Indexed by sentence, so that an update changes only the sets of the sentences it affects. */
  correctTokensBySentence: readonly (ReadonlySet<number> | undefined)[];
  correctCount: number;
  /** The token that the reader is expected to say next, or the target's last once that is correct. */
  nextTokenIndex: number | null;
  /** The microphone level, from 0 to 1. */
  level: number;
}

export const IDLE_STATE: PracticeState = {
  phase: { kind: 'idle' },
  notice: null,
  highlight: null,
  correctTokensBySentence: [],
  correctCount: 0,
  nextTokenIndex: null,
  level: 0,
};

/** Returns whether a session has started and is not yet stored or discarded. */
export function isInSession({ kind }: PracticePhase): boolean {
  return kind !== 'idle' && kind !== 'playing' && kind !== 'paused';
}

export function applyMatchUpdate(
  state: PracticeState,
  passage: TokenizedText,
  { correctTokenIndexes, nextTokenIndex }: MatchUpdate,
): Partial<PracticeState> {
  const correctTokensBySentence = [...state.correctTokensBySentence];
  for (const tokenIndex of correctTokenIndexes) {
    const sentenceIndex = passage.tokens[tokenIndex]?.sentenceIndex ?? 0;
    correctTokensBySentence[sentenceIndex] = new Set(correctTokensBySentence[sentenceIndex]).add(
      tokenIndex,
    );
  }
  return {
    correctTokensBySentence,
    correctCount: state.correctCount + correctTokenIndexes.length,
    nextTokenIndex,
  };
}

/** Returns the token that is being spoken, or that the reader should say next. */
export function getCurrentToken(state: PracticeState, passage: TokenizedText): Token | undefined {
  if (state.highlight) return findRangeFrom(passage.tokens, state.highlight.charStart);
  return state.nextTokenIndex === null ? undefined : passage.tokens[state.nextTokenIndex];
}
