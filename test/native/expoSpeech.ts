/**
 * A scripted `expo-speech`, modelled on its Swift and Kotlin source.
 *
 *   jest.mock('expo-speech', () => require('<path>/expoSpeech'));
 *
 * Call `nativeSynthesizer.reset()` before each test. An utterance starts by itself, and continues
 * until the test calls `finishUtterance`.
 */
import { Platform } from 'react-native';

const LOCALES = ['en-GB', 'en-US', 'es-ES', 'fr-FR', 'ja-JP', 'ko-KR', 'zh-CN'];

export const maxSpeechInputLength = Platform.OS === 'android' ? 4000 : Number.MAX_VALUE;

export function createVoice(language: string, identifier = `${language.toLowerCase()}-x-a-local`) {
  return { identifier, name: identifier, quality: 'Default', language };
}

function createInitialState() {
  return {
    voices: LOCALES.map((locale) => createVoice(locale)),
    /** While false, the engine has been shut down and calls no callback. */
    respondsToSpeak: true,
    /** The text, options and callbacks of every `speak` call. */
    utterances: [],
    queue: [],
  };
}

export const nativeSynthesizer = {
  ...createInitialState(),
  emitBoundary(charIndex: number, charLength = 1) {
    nativeSynthesizer.queue[0]?.onBoundary({ charIndex, charLength });
  },
  finishUtterance() {
    nativeSynthesizer.queue.shift()?.onDone();
  },
  reset() {
    Object.assign(nativeSynthesizer, createInitialState());
    getAvailableVoicesAsync.mockReset().mockImplementation(async () => nativeSynthesizer.voices);
  },
};

export const getAvailableVoicesAsync = jest.fn(async () => nativeSynthesizer.voices);

export function speak(text: string, options) {
  const utterance = { text, ...options };
  nativeSynthesizer.utterances.push(utterance);
  if (!nativeSynthesizer.respondsToSpeak || text.length > maxSpeechInputLength) return;
  nativeSynthesizer.queue.push(utterance);
  Promise.resolve().then(utterance.onStart);
}

/** iOS can report a stopped utterance as done. */
export async function stop() {
  for (const utterance of nativeSynthesizer.queue.splice(0)) {
    Promise.resolve().then(Platform.OS === 'ios' ? utterance.onDone : utterance.onStopped);
  }
}
