import { Platform } from 'react-native';

import { resetAppState } from '../../../../test/native/appState';
import { resetFileSystem } from '../../../../test/native/expoFileSystem';
import { nativeRecognizer } from '../../../../test/native/expoSpeechRecognition';
import { startReading } from '../../../domain/matching/__tests__/startReading';
import { createAudioSession } from '../../audio-session/createAudioSession';
import { createDeviceRecognizer } from '../createDeviceRecognizer';

jest.mock('expo-speech-recognition', () =>
  require('../../../../test/native/expoSpeechRecognition'),
);

export const IS_IOS = Platform.OS === 'ios';

/** Resets the native modules and the timers, and returns a new adapter. */
export function createRecognizer() {
  jest.useFakeTimers();
  jest.clearAllTimers();
  resetAppState();
  resetFileSystem();
  nativeRecognizer.reset();
  return createDeviceRecognizer(createAudioSession());
}

/** Advances the timers by `durationMs`, and runs every pending promise callback. */
export async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

export function startRecognition(recognizer, options = {}) {
  const events = [];
  const { stop } = recognizer.startRecognition({
    locale: 'en-US',
    shouldRecord: false,
    onEvent: (event) => events.push(event),
    ...options,
  });
  return {
    events,
    stop,
    getEventTypes: () => events.map(({ type }) => type),
    getEndedEvents: () => events.filter(({ type }) => type === 'ended'),
    getEndReasons: () => events.flatMap(({ reason }) => reason ?? []),
  };
}

/** Starts a recognition and waits for the microphone to open. */
export async function startListening(recognizer, options = {}) {
  const recognition = startRecognition(recognizer, options);
  await advanceTime();
  return recognition;
}

/** Returns the words of `text` that `events` turn correct, in the order of the text. */
export function getCorrectWords(events, text = 'The cat sat on the mat. The dog ran home.') {
  const reading = startReading(text);
  for (const { type, hypothesis } of events) {
    if (type === 'restarted') reading.matcher.endSegment();
    if (type === 'hypothesis') reading.sendHypothesis(hypothesis.transcript, hypothesis.isFinal);
  }
  return reading.getCorrectText();
}
