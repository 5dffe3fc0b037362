import { createStore, type StoreApi } from 'zustand';

import type { Passage } from '../../domain/passages/passage';
import { tokenizeText } from '../../domain/text/tokenizeText';
import type { TokenizedText } from '../../domain/text/types';
import type { AppContext } from '../AppContext';
import { createReadingActions, type ReadingActions } from './createReadingActions';
import { createVoiceActions, type VoiceActions } from './createVoiceActions';
import { IDLE_STATE, isInSession, type PracticeState } from './practiceState';

/** Listening to and reading one passage. The text view and the Photo Overlay share it. */
export interface Practice extends VoiceActions, ReadingActions {
  store: StoreApi<PracticeState>;
  tokenizedText: TokenizedText;
  /** Stops the voice and forgets its position, for a change of target. */
  resetPlayback: () => void;
  /** Silences the voice, and ends a session as Stop does. */
  leavePractice: () => void;
}

export function createPractice(context: AppContext, passage: Passage): Practice {
  const tokenizedText = tokenizeText(passage.text, passage.language);
  const store = createStore<PracticeState>(() => IDLE_STATE);
  const voice = createVoiceActions(context, tokenizedText, store);
  const reading = createReadingActions({ context, passage, tokenizedText, store, voice });

  // A recording stays in the cache until its session is stored or discarded.
  let releaseFiles: (() => void) | undefined;
  store.subscribe(({ phase }) => {
    if (isInSession(phase) && phase.kind !== 'completed') {
      releaseFiles ??= context.temporaryFiles.retainFiles();
    } else {
      releaseFiles?.();
      releaseFiles = undefined;
    }
  });

  function resetPlayback(): void {
    voice.pausePlayback();
    if (!isInSession(store.getState().phase)) store.setState(IDLE_STATE);
  }

  function leavePractice(): void {
    voice.pausePlayback();
    reading.leaveReading();
  }

  return { store, tokenizedText, resetPlayback, leavePractice, ...voice, ...reading };
}
