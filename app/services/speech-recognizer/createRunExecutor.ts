import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorEvent,
  type ExpoSpeechRecognitionOptions,
  type RecordingOptions,
} from 'expo-speech-recognition';

import { RECORDING_CATEGORY } from '../audio-session/createAudioSession';
import { createDeferred } from '../promises/createDeferred';
import { waitForFirst } from '../promises/waitForFirst';
import { observeRun, type RunObserver } from './observeRun';
import type { RecognitionEvent } from './SpeechRecognizer';
import { subscribeToInterruptions } from './subscribeToInterruptions';

const START_TIMEOUT_MS = 8_000;
const STOP_TIMEOUT_MS = 2_000;
const ABORT_TIMEOUT_MS = 1_000;

const NATIVE_OPTIONS: ExpoSpeechRecognitionOptions = {
  requiresOnDeviceRecognition: true,
  continuous: true,
  interimResults: true,
  // Further alternatives, like `contextualStrings`, would turn misread words green.
  maxAlternatives: 1,
  iosTaskHint: 'dictation',
  iosCategory: RECORDING_CATEGORY,
  androidIntentOptions: { EXTRA_MASK_OFFENSIVE_WORDS: false },
  volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
};

interface RunOptions {
  locale: string;
  recordingOptions?: RecordingOptions;
  maxDurationMs: number;
  stopRequest: Promise<unknown>;
  onEvent: (event: RecognitionEvent) => void;
}

interface RunOutcome {
  hasStartTimedOut: boolean;
  /** The error that ended the run. Errors that follow `stop()` are omitted. */
  error: ExpoSpeechRecognitionErrorEvent | null;
  durationMs: number;
}

export type RunResult = RunOutcome & Pick<RunObserver, 'hasHeardSpeech' | 'audioUris'>;

/** Executes one native run, and resolves when the microphone is closed. */
export type RunExecutor = (options: RunOptions) => Promise<RunResult>;

/** An interruption ends the wait, because Android suspends timers in the background. */
async function waitForEnd(run: RunObserver): Promise<void> {
  const interrupted = createDeferred();
  const unsubscribe = subscribeToInterruptions(interrupted.resolve);
  await waitForFirst([run.ended.promise, interrupted.promise], STOP_TIMEOUT_MS);
  unsubscribe();
}

async function waitForRun(run: RunObserver, options: RunOptions): Promise<RunOutcome> {
  // A stop request waits for this, because stopping iOS during start-up leaves the microphone on.
  const startup = await waitForFirst([run.opened.promise, run.failed.promise], START_TIMEOUT_MS);
  if (startup === 'timeout') return { hasStartTimedOut: true, error: null, durationMs: 0 };

  const startTimeMs = performance.now();
  const endConditions = [run.ended.promise, run.failed.promise, options.stopRequest];
  await waitForFirst(endConditions, options.maxDurationMs);
  const durationMs = performance.now() - startTimeMs;
  const { error } = run;
  if (!error && !run.ended.isResolved) ExpoSpeechRecognitionModule.stop();
  await waitForEnd(run);
  return { hasStartTimedOut: false, error, durationMs };
}

/** An `end` event is no proof, because it can be a late repeat from the previous run. */
async function isMicrophoneClosed(run: RunObserver): Promise<boolean> {
  if (!run.ended.isResolved) return false;
  const query = ExpoSpeechRecognitionModule.getStateAsync();
  const state = await waitForFirst([query], ABORT_TIMEOUT_MS).catch(() => null);
  return state === 'inactive';
}

/** Waits for `end`, because the recording of an aborted run is complete only then. */
async function abortRun(): Promise<void> {
  const ended = createDeferred();
  const subscription = ExpoSpeechRecognitionModule.addListener('end', () => ended.resolve());
  ExpoSpeechRecognitionModule.abort();
  await waitForFirst([ended.promise], ABORT_TIMEOUT_MS);
  subscription.remove();
}

export function createRunExecutor(): RunExecutor {
  let isStartExpected = false;
  // A run that timed out can still open the microphone later.
  for (const eventName of ['start', 'audiostart'] as const) {
    ExpoSpeechRecognitionModule.addListener(eventName, () => {
      if (!isStartExpected) ExpoSpeechRecognitionModule.abort();
    });
  }

  return async (options) => {
    const { locale, recordingOptions } = options;
    const run = observeRun(options.onEvent);
    let outcome: RunOutcome;
    try {
      isStartExpected = true;
      ExpoSpeechRecognitionModule.start({ ...NATIVE_OPTIONS, lang: locale, recordingOptions });
      outcome = await waitForRun(run, options);
    } finally {
      isStartExpected = false;
      if (!(await isMicrophoneClosed(run))) await abortRun();
      run.unsubscribe();
    }
    return { ...outcome, hasHeardSpeech: run.hasHeardSpeech, audioUris: run.audioUris };
  };
}
