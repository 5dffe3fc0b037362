import type { RecordingOptions } from 'expo-speech-recognition';

import type { RunResult } from './createRunExecutor';
import { deleteUnusedFiles, prepareRecording } from './recordingFiles';

const MAX_DURATION_MS = 10 * 60_000;
const MIN_PART_DURATION_MS = 1_000;

/** The recording of one recognition, with one file for each native run. */
export interface Recording {
  /** Returns the run options that record the next part, or that only listen. */
  startPart: () => { recordingOptions?: RecordingOptions; maxDurationMs: number };
  /** Returns whether this part reached the limit of the whole recording. */
  finishPart: (result: RunResult) => { hasReachedLimit: boolean };
  /** Deletes the files that are no part of the recording, and returns the URIs of the others. */
  finish: () => string[];
}

let partCount = 0;

export function createRecording(shouldRecord: boolean): Recording {
  const uris: string[] = [];
  const fileNames: string[] = [];
  let remainingMs = shouldRecord ? MAX_DURATION_MS : 0;

  function hasTimeLeft(): boolean {
    return remainingMs >= MIN_PART_DURATION_MS;
  }

  return {
    startPart: () => {
      if (!hasTimeLeft()) return { maxDurationMs: Infinity };
      partCount += 1;
      const fileName = `${Date.now()}-${partCount}.wav`;
      fileNames.push(fileName);
      const recordingOptions = prepareRecording(fileName);
      return { recordingOptions, maxDurationMs: recordingOptions ? remainingMs : Infinity };
    },
    finishPart: ({ audioUris, durationMs, hasHeardSpeech }) => {
      const uri = audioUris.find((audioUri) => audioUri.endsWith(`/${fileNames.at(-1)}`));
      // A run that ended at once can leave a file with no samples, which no player loads.
      const isEmpty = !hasHeardSpeech && durationMs < MIN_PART_DURATION_MS;
      if (!uri || isEmpty || !hasTimeLeft()) return { hasReachedLimit: false };
      uris.push(uri);
      remainingMs -= durationMs;
      return { hasReachedLimit: !hasTimeLeft() };
    },
    finish: () => {
      deleteUnusedFiles(fileNames.filter((name) => !uris.some((uri) => uri.endsWith(name))));
      return uris;
    },
  };
}
