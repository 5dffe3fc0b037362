import * as Speech from 'expo-speech';

import { createDeferred, type Deferred } from '../promises/createDeferred';
import { waitForFirst } from '../promises/waitForFirst';
import type { SpeechOutcome } from './SpeechSynthesizer';
import type { Chunk } from './splitIntoChunks';

/** An engine that rejects an utterance, or that has been shut down, calls no callback. */
const START_TIMEOUT_MS = 8_000;

interface ChunkOptions {
  nativeOptions: Speech.SpeechOptions;
  /** The outcome of the whole utterance. Native callbacks have no effect once it is resolved. */
  utteranceOutcome: Deferred<SpeechOutcome>;
  onWordBoundary?: (charIndex: number) => void;
}

export async function speakChunk(chunk: Chunk, options: ChunkOptions): Promise<SpeechOutcome> {
  const { nativeOptions, utteranceOutcome, onWordBoundary } = options;
  const started = createDeferred();
  const finished = createDeferred<SpeechOutcome>();

  function handleBoundary({ charIndex }: { charIndex: number }): void {
    started.resolve();
    if (utteranceOutcome.isResolved || finished.isResolved) return;
    const isValid = Number.isInteger(charIndex) && charIndex >= 0 && charIndex < chunk.text.length;
    if (isValid) onWordBoundary?.(chunk.charStart + charIndex);
  }

  Speech.speak(chunk.text, {
    ...nativeOptions,
    onStart: () => started.resolve(),
    onBoundary: handleBoundary,
    onDone: () => finished.resolve('completed'),
    onStopped: () => finished.resolve('stopped'),
    onError: () => finished.resolve('failed'),
  });

  const outcome = Promise.race([utteranceOutcome.promise, finished.promise]);
  const startup = await waitForFirst<unknown>([started.promise, outcome], START_TIMEOUT_MS);
  return startup === 'timeout' ? 'failed' : outcome;
}
