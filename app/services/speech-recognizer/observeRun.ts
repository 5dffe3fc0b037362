import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorEvent,
} from 'expo-speech-recognition';

import { clamp } from '../../domain/utils/clamp';
import { createDeferred, type Deferred } from '../promises/createDeferred';
import type { RecognitionEvent } from './SpeechRecognizer';

const MIN_VOLUME = -2;
const MAX_VOLUME = 10;

/** What the native module has reported about one run, from `start()` to `end`. */
export interface RunObserver {
  opened: Deferred<void>;
  failed: Deferred<void>;
  ended: Deferred<void>;
  error: ExpoSpeechRecognitionErrorEvent | null;
  hasHeardSpeech: boolean;
  audioUris: string[];
  unsubscribe: () => void;
}

function getLevel(volume: number): number {
  const level = (volume - MIN_VOLUME) / (MAX_VOLUME - MIN_VOLUME);
  return Number.isNaN(level) ? 0 : clamp(level, 0, 1);
}

/**
 * Subscribes to the native events of the next run. They carry no run identifier, so those that
 * precede its `audiostart` or `error` are attributed to the previous run and dropped.
 */
export function observeRun(onEvent: (event: RecognitionEvent) => void): RunObserver {
  const run: RunObserver = {
    opened: createDeferred(),
    failed: createDeferred(),
    ended: createDeferred(),
    error: null,
    hasHeardSpeech: false,
    audioUris: [],
    unsubscribe: () => subscriptions.forEach((subscription) => subscription.remove()),
  };

  const subscriptions = [
    ExpoSpeechRecognitionModule.addListener('audiostart', () => {
      if (run.opened.isResolved || run.ended.isResolved) return;
      run.opened.resolve();
      onEvent({ type: 'started' });
    }),
    ExpoSpeechRecognitionModule.addListener('result', ({ results, isFinal }) => {
      if (!run.opened.isResolved) return;
      const transcript = results[0]?.transcript ?? '';
      run.hasHeardSpeech ||= transcript.trim() !== '';
      onEvent({ type: 'hypothesis', hypothesis: { transcript, isFinal } });
    }),
    ExpoSpeechRecognitionModule.addListener('volumechange', ({ value }) => {
      if (run.opened.isResolved) onEvent({ type: 'level', level: getLevel(value) });
    }),
    ExpoSpeechRecognitionModule.addListener('error', (event) => {
      // `aborted` only echoes the adapter's own `abort()`.
      if (event.error === 'aborted') return;
      run.error ??= event;
      run.failed.resolve();
    }),
    ExpoSpeechRecognitionModule.addListener('audioend', ({ uri }) => {
      if (uri) run.audioUris.push(uri);
    }),
    ExpoSpeechRecognitionModule.addListener('end', () => {
      if (run.opened.isResolved || run.failed.isResolved) run.ended.resolve();
    }),
  ];
  return run;
}
