import type { StoreApi } from 'zustand';

import { deleteCheckpoint } from '../../database/checkpointRepository';
import type { Passage } from '../../domain/passages/passage';
import type { ReadingTarget } from '../../domain/sessions/session';
import type { TokenizedText } from '../../domain/text/types';
import type { RecognitionEndReason } from '../../services/speech-recognizer/SpeechRecognizer';
import type { AppContext } from '../AppContext';
import { playHaptic } from '../playHaptic';
import { completeSession, type FinishedReading } from '../sessions/completeSession';
import { loadRemainingSessions } from '../sessions/loadRemainingSessions';
import type { VoiceActions } from './createVoiceActions';
import {
  applyMatchUpdate,
  IDLE_STATE,
  isInSession,
  type PracticeNotice,
  type PracticeState,
} from './practiceState';
import { runReading, type ReadingEvent } from './runReading';

const DISCARD_NOTICES: Record<RecognitionEndReason, PracticeNotice> = {
  stopped: 'nothingHeard',
  interrupted: 'nothingHeard',
  permissionDenied: 'permissionRefused',
  unavailable: 'recognizerUnavailable',
  failed: 'recognitionFailed',
};

export interface ReadingActions {
  /** Resolves when the session is stored, discarded or refused. */
  startReading: (target: ReadingTarget, onLimitReached: () => void) => Promise<void>;
  stopReading: () => void;
  /** Ends a session as Stop does, or discards the one whose failed save the learner has seen. */
  leaveReading: () => void;
  retrySave: (options: { shouldKeepRecording: boolean }) => Promise<void>;
}

interface ReadingDependencies {
  context: AppContext;
  passage: Passage;
  tokenizedText: TokenizedText;
  store: StoreApi<PracticeState>;
  voice: VoiceActions;
}

export function createReadingActions(dependencies: ReadingDependencies): ReadingActions {
  const { context, passage, tokenizedText, store, voice } = dependencies;
  let readingController: AbortController | undefined;
  let hasLeftScreen = false;

  function handleEvent(event: ReadingEvent): void {
    switch (event.type) {
      case 'started':
        if (store.getState().phase.kind === 'starting')
          store.setState({ phase: { kind: 'listening' } });
        return;
      case 'matched':
        store.setState((state) => applyMatchUpdate(state, tokenizedText, event.update));
        if (event.update.correctTokenIndexes.length > 0) playHaptic(context);
        return;
      case 'level':
        return store.setState({ level: event.level });
      case 'recordingLimitReached':
        return store.setState({ notice: 'recordingLimitReached' });
    }
  }

  async function saveReading(reading: FinishedReading, wasInterrupted: boolean): Promise<void> {
    store.setState({ phase: { kind: 'saving' }, nextTokenIndex: null });
    try {
      await completeSession(context, reading);
      store.setState({
        phase: { kind: 'completed', sessionId: reading.checkpoint.id, wasInterrupted },
      });
    } catch {
      // After leaving, nobody can retry. The next launch completes the session from its checkpoint.
      store.setState(
        hasLeftScreen ? IDLE_STATE : { phase: { kind: 'saveFailed', reading, wasInterrupted } },
      );
    }
  }

  async function startReading(target: ReadingTarget, onLimitReached: () => void): Promise<void> {
    if (isInSession(store.getState().phase)) return;
    voice.pausePlayback();
    const controller = new AbortController();
    readingController = controller;
    hasLeftScreen = false;
    store.setState({
      ...IDLE_STATE,
      phase: { kind: 'starting' },
      nextTokenIndex: target.tokenStart,
    });

    const isPremium = context.premiumStore.getState().checkCachedEntitlement();
    const remainingSessions = isPremium
      ? Infinity
      : await loadRemainingSessions(context).catch(() => null);
    if (!remainingSessions) {
      store.setState({
        ...IDLE_STATE,
        notice: remainingSessions === null ? 'recognitionFailed' : null,
      });
      if (remainingSessions === 0 && !controller.signal.aborted) onLimitReached();
      return;
    }

    const { reason, reading } = await runReading(context, {
      passage,
      tokenizedText,
      target,
      shouldRecord: isPremium,
      controller,
      isVoiceAudible: voice.isVoiceAudible,
      onEvent: handleEvent,
    });
    if (reading) await saveReading(reading, reason !== 'stopped');
    else store.setState({ ...IDLE_STATE, notice: DISCARD_NOTICES[reason] });
  }

  function stopReading(): void {
    const { kind } = store.getState().phase;
    if (kind === 'starting' || kind === 'listening') store.setState({ phase: { kind: 'saving' } });
    readingController?.abort();
  }

  function leaveReading(): void {
    hasLeftScreen = true;
    const { phase } = store.getState();
    if (phase.kind !== 'saveFailed') return stopReading();
    store.setState(IDLE_STATE);
    // If storage still refuses the deletion, the next launch completes the session instead.
    deleteCheckpoint(context.database, phase.reading.checkpoint.id).catch(() => undefined);
  }

  async function retrySave({
    shouldKeepRecording,
  }: {
    shouldKeepRecording: boolean;
  }): Promise<void> {
    const { phase } = store.getState();
    if (phase.kind !== 'saveFailed') return;
    const recordingUris = shouldKeepRecording ? phase.reading.recordingUris : [];
    await saveReading({ ...phase.reading, recordingUris }, phase.wasInterrupted);
  }

  return { startReading, stopReading, leaveReading, retrySave };
}
