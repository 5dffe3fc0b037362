import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import type { Deferred } from '../promises/createDeferred';
import { waitForFirst } from '../promises/waitForFirst';
import { classifyError } from './classifyError';
import type { Recording } from './createRecording';
import type { RunExecutor, RunResult } from './createRunExecutor';
import type { RecognitionEndReason, RecognitionEvent } from './SpeechRecognizer';

/** A silent run that is shorter than this is a failure. A longer one is the reader's pause. */
const MIN_SILENT_RUN_MS = 1_000;
/** The delay before each restart after consecutive failures. One more failure ends the loop. */
const RETRY_DELAYS_MS = [100, 250, 500, 1_000, 1_000];

interface ListenOptions {
  locale: string;
  executeRun: RunExecutor;
  recording: Recording;
  /** The first reason to end, from the caller or from a run. */
  endRequest: Deferred<RecognitionEndReason>;
  onEvent: (event: RecognitionEvent) => void;
}

/** Returns null if the recogniser should restart after `result`. */
async function getEndReason(result: RunResult): Promise<RecognitionEndReason | null> {
  if (result.hasStartTimedOut) return 'failed';
  const errorClass = result.error ? classifyError(result.error) : 'transient';
  if (errorClass === 'transient') return null;
  if (errorClass !== 'speechPermissionRequired') return errorClass;
  // On-device runs normally need only the microphone, so this prompt waits until iOS demands it.
  const { granted, restricted } =
    await ExpoSpeechRecognitionModule.requestSpeechRecognizerPermissionsAsync();
  if (granted) return null;
  // A parental restriction cannot be lifted in the app's own settings.
  return restricted ? 'unavailable' : 'permissionDenied';
}

/** Executes consecutive native runs until `endRequest` is resolved. */
export async function listenUntilEnd(options: ListenOptions): Promise<void> {
  const { locale, executeRun, recording, endRequest, onEvent } = options;
  let hasStarted = false;
  let failureCount = 0;

  function forwardEvent(event: RecognitionEvent): void {
    const isRestart = hasStarted && event.type === 'started';
    hasStarted = true;
    onEvent(isRestart ? { type: 'restarted' } : event);
  }

  async function prepareRestart(result: RunResult): Promise<void> {
    const endReason = await Promise.race([getEndReason(result), endRequest.promise]);
    if (endReason) return endRequest.resolve(endReason);
    if (result.hasHeardSpeech || result.durationMs >= MIN_SILENT_RUN_MS) {
      failureCount = 0;
      return;
    }
    const delayMs = RETRY_DELAYS_MS[failureCount];
    failureCount += 1;
    if (delayMs === undefined) return endRequest.resolve('failed');
    await waitForFirst([endRequest.promise], delayMs);
  }

  while (!endRequest.isResolved) {
    const result = await executeRun({
      ...recording.startPart(),
      locale,
      stopRequest: endRequest.promise,
      onEvent: forwardEvent,
    });
    if (recording.finishPart(result).hasReachedLimit) onEvent({ type: 'recordingLimitReached' });
    if (!endRequest.isResolved) await prepareRestart(result);
  }
}
