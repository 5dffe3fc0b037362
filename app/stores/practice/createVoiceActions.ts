import type { StoreApi } from 'zustand';

import type { ReadingTarget } from '../../domain/sessions/session';
import { findRangeFrom } from '../../domain/text/ranges';
import type { CharRange, TokenizedText } from '../../domain/text/types';
import type { AppContext } from '../AppContext';
import { speakText } from '../speakText';
import { playPassage } from './playPassage';
import { IDLE_STATE, isInSession, type PracticeState } from './practiceState';

/** A recogniser reports a word a moment after the voice has said it. */
const RECOGNITION_LATENCY_MS = 500;

export interface VoiceActions {
  /** Plays `target` from `charIndex`, or else from the paused word or the start. */
  playTarget: (target: ReadingTarget, charIndex?: number) => Promise<void>;
  pausePlayback: () => void;
  speakWord: (word: string, rate?: number) => Promise<void>;
  isVoiceAudible: () => boolean;
  /** Supplies the dictionary words of a Chinese or Japanese passage, to highlight them whole. */
  setWordRanges: (ranges: readonly CharRange[]) => void;
}

export function createVoiceActions(
  context: AppContext,
  passage: TokenizedText,
  store: StoreApi<PracticeState>,
): VoiceActions {
  let playbackController: AbortController | undefined;
  let audibleWordCount = 0;
  let wordRanges: readonly CharRange[] = [];

  function pausePlayback(): void {
    playbackController?.abort();
    context.services.synthesizer.stop();
    if (store.getState().phase.kind === 'playing') store.setState({ phase: { kind: 'paused' } });
  }

  async function playTarget(target: ReadingTarget, charIndex?: number): Promise<void> {
    const { phase, highlight } = store.getState();
    if (isInSession(phase)) return;
    playbackController?.abort();
    playbackController = new AbortController();
    const { signal } = playbackController;
    const charStart =
      charIndex ?? highlight?.charStart ?? passage.tokens[target.tokenStart]?.charStart ?? 0;
    const charEnd = passage.tokens[target.tokenEnd - 1]?.charEnd ?? 0;

    store.setState({ ...IDLE_STATE, phase: { kind: 'playing' } });
    const outcome = await playPassage(context, {
      passage,
      range: { charStart, charEnd },
      signal,
      findWord: (index) => findRangeFrom(wordRanges, index) ?? findRangeFrom(passage.tokens, index),
      onHighlight: (range) => store.setState({ highlight: range }),
    });
    if (signal.aborted) return;
    if (outcome === 'stopped') store.setState({ phase: { kind: 'paused' } });
    else store.setState({ ...IDLE_STATE, notice: outcome === 'failed' ? 'voiceFailed' : null });
  }

  async function speakWord(word: string, rate?: number): Promise<void> {
    pausePlayback();
    audibleWordCount += 1;
    const outcome = await speakText(context, word, passage.language, { rate });
    setTimeout(() => (audibleWordCount -= 1), RECOGNITION_LATENCY_MS);
    if (outcome === 'failed') store.setState({ notice: 'voiceFailed' });
  }

  return {
    playTarget,
    pausePlayback,
    speakWord,
    isVoiceAudible: () => audibleWordCount > 0,
    setWordRanges: (ranges) => (wordRanges = ranges),
  };
}
