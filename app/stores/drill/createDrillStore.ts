import { createStore, type StoreApi } from 'zustand';

import { resolveMissedWords } from '../../database/missedWordRepository';
import type { MissedWord } from '../../domain/sessions/session';
import type { AppContext } from '../AppContext';
import { playHaptic } from '../playHaptic';
import { refreshStoredData } from '../queries/queryClient';
import { runAttempt, type AttemptResult } from './runAttempt';

const MAXIMUM_ATTEMPT_COUNT = 3;

export type DrillPhase =
  | { kind: 'ready' }
  | { kind: 'starting' }
  | { kind: 'listening' }
  | { kind: 'attemptsExhausted' }
  | AttemptResult;

export function isAttemptActive({ kind }: DrillPhase): boolean {
  return kind === 'starting' || kind === 'listening';
}

export interface DrillState {
  /** Equals the number of words when the drill has ended. */
  wordIndex: number;
  phase: DrillPhase;
  incorrectAttemptCount: number;
  correctWordIndexes: readonly number[];
  level: number;
  startAttempt: () => Promise<void>;
  stopAttempt: () => void;
  goToNextWord: () => void;
}

export function createDrillStore(
  context: AppContext,
  words: readonly MissedWord[],
): StoreApi<DrillState> {
  let attemptController: AbortController | undefined;

  async function markWordResolved({ language, word }: MissedWord): Promise<void> {
    await resolveMissedWords(context.database, language, [word]);
    await refreshStoredData(context);
  }

  return createStore<DrillState>((set, get) => {
    function applyResult(result: AttemptResult, missedWord: MissedWord): void {
      const { wordIndex, correctWordIndexes } = get();
      if (result.kind === 'correct') {
        set({ phase: result, correctWordIndexes: [...correctWordIndexes, wordIndex] });
        playHaptic(context);
        // If this write fails, the word only stays on the list of words to practise.
        markWordResolved(missedWord).catch(() => undefined);
      } else if (result.kind === 'incorrect') {
        const incorrectAttemptCount = get().incorrectAttemptCount + 1;
        const isExhausted = incorrectAttemptCount >= MAXIMUM_ATTEMPT_COUNT;
        set({ incorrectAttemptCount, phase: isExhausted ? { kind: 'attemptsExhausted' } : result });
      } else {
        set({ phase: result });
      }
    }

    return {
      wordIndex: 0,
      phase: { kind: 'ready' },
      incorrectAttemptCount: 0,
      correctWordIndexes: [],
      level: 0,
      startAttempt: async () => {
        const { wordIndex, phase } = get();
        const missedWord = words[wordIndex];
        if (!missedWord || isAttemptActive(phase)) return;

        attemptController = new AbortController();
        set({ phase: { kind: 'starting' }, level: 0 });
        const isCurrentWord = (): boolean => get().wordIndex === wordIndex;
        const result = await runAttempt(context, {
          missedWord,
          controller: attemptController,
          onStart: () => isCurrentWord() && set({ phase: { kind: 'listening' } }),
          onLevel: (level) => set({ level }),
        });
        if (isCurrentWord()) applyResult(result, missedWord);
      },
      stopAttempt: () => attemptController?.abort(),
      goToNextWord: () => {
        attemptController?.abort();
        const wordIndex = Math.min(words.length, get().wordIndex + 1);
        set({ wordIndex, phase: { kind: 'ready' }, incorrectAttemptCount: 0 });
      },
    };
  });
}
