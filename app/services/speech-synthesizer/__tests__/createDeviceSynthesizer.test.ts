import { Platform } from 'react-native';

import {
  createVoice,
  getAvailableVoicesAsync,
  nativeSynthesizer,
} from '../../../../test/native/expoSpeech';
import { createAudioSession } from '../../audio-session/createAudioSession';
import { createDeviceSynthesizer } from '../createDeviceSynthesizer';

jest.mock('expo-speech', () => require('../../../../test/native/expoSpeech'));
jest.mock('expo-speech-recognition', () =>
  require('../../../../test/native/expoSpeechRecognition'),
);

const IS_IOS = Platform.OS === 'ios';

let synthesizer;
beforeEach(() => {
  jest.useFakeTimers();
  nativeSynthesizer.reset();
  synthesizer = createDeviceSynthesizer(createAudioSession());
});

/** Returns an object whose `outcome` is null until the utterance resolves. */
async function startSpeaking(overrides = {}, elapsedMs = 0) {
  const speech = { outcome: null, charIndexes: [] };
  const onWordBoundary = (charIndex) => speech.charIndexes.push(charIndex);
  const utterance = { text: 'The cat sat.', language: 'en', accent: 'uk', rate: 1, ...overrides };
  synthesizer.speak({ ...utterance, onWordBoundary }).then((outcome) => (speech.outcome = outcome));
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return speech;
}

test('a voice with no boundaries completes, however long it speaks', async () => {
  const speech = await startSpeaking({}, 60_000);

  nativeSynthesizer.finishUtterance();
  await jest.advanceTimersByTimeAsync(0);

  expect(speech).toEqual({ outcome: 'completed', charIndexes: [] });
});

test('only valid boundary offsets are reported', async () => {
  const speech = await startSpeaking();

  [4, 9999, -1, 12, NaN].forEach((charIndex) => nativeSynthesizer.emitBoundary(charIndex, 900));

  expect(speech.charIndexes).toEqual([4]);
});

test('a stop that the engine reports as done resolves as stopped', async () => {
  const speech = await startSpeaking();

  synthesizer.stop();
  nativeSynthesizer.utterances[0].onDone();
  await jest.advanceTimersByTimeAsync(0);

  expect(speech.outcome).toBe('stopped');
  expect(nativeSynthesizer.queue).toEqual([]);
});

test('late callbacks of a replaced utterance have no effect', async () => {
  const first = await startSpeaking();
  const second = await startSpeaking({ text: 'The dog ran.' });

  nativeSynthesizer.utterances[0].onBoundary({ charIndex: 4, charLength: 3 });
  nativeSynthesizer.utterances[0].onStopped();
  await jest.advanceTimersByTimeAsync(0);

  expect(first).toEqual({ outcome: 'stopped', charIndexes: [] });
  expect(second).toEqual({ outcome: null, charIndexes: [] });
  expect(nativeSynthesizer.queue).toMatchObject([{ text: 'The dog ran.' }]);
});

test('a stop before the engine has initialised speaks nothing', async () => {
  getAvailableVoicesAsync.mockReturnValueOnce(new Promise(() => {}));
  const speech = await startSpeaking();

  synthesizer.stop();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(speech.outcome).toBe('stopped');
  expect(nativeSynthesizer.utterances).toEqual([]);
});

test('an engine that never starts fails after a timeout', async () => {
  nativeSynthesizer.respondsToSpeak = false;

  expect((await startSpeaking({}, 8_000)).outcome).toBe('failed');
});

test('an engine error fails the utterance', async () => {
  const speech = await startSpeaking();

  nativeSynthesizer.utterances[0].onError(new Error('Synthesis failed'));
  await jest.advanceTimersByTimeAsync(0);

  expect(speech.outcome).toBe('failed');
});

test('an empty voice list is queried again, and the local voice is used', async () => {
  getAvailableVoicesAsync.mockResolvedValueOnce([]);
  nativeSynthesizer.voices = ['en-GB-language', 'en-gb-x-gba-network', 'en-gb-x-gba-local'].map(
    (identifier) => createVoice('en-GB', identifier),
  );

  await startSpeaking({}, 1_000);

  const [{ language, voice }] = nativeSynthesizer.utterances;
  expect([language, voice]).toEqual(IS_IOS ? ['en-GB', undefined] : ['en', 'en-gb-x-gba-local']);
});

test('a language with only a network voice is missing and is never spoken', async () => {
  nativeSynthesizer.voices = [createVoice('en-US'), createVoice('ko-KR', 'ko-kr-x-ism-network')];

  const speech = await startSpeaking({ language: 'ko' });

  expect(await synthesizer.getVoiceStatus('ko', 'uk')).toBe('missing');
  expect(speech.outcome).toBe('failed');
  expect(nativeSynthesizer.utterances).toEqual([]);
});

test('a missing accent falls back until its voice is installed', async () => {
  nativeSynthesizer.voices = [createVoice('en-US')];

  const firstStatus = await synthesizer.getVoiceStatus('en', 'uk');
  nativeSynthesizer.voices = [createVoice('en-US'), createVoice('en-GB')];
  const secondStatus = await synthesizer.getVoiceStatus('en', 'uk');

  expect([firstStatus, secondStatus]).toEqual(['fallbackAccent', 'available']);
});

test('a voice query that keeps rejecting reports the voice as missing', async () => {
  getAvailableVoicesAsync.mockRejectedValue(new Error('Unable to get voices'));

  const status = synthesizer.getVoiceStatus('en', 'uk');
  await jest.advanceTimersByTimeAsync(1_000);

  expect(await status).toBe('missing');
});

test.each([
  [0.5, 0.5],
  [1, 1],
  [1.5, IS_IOS ? 1.15 : 1.5],
])('rate %d is native rate %d', async (rate, nativeRate) => {
  await startSpeaking({ rate });

  expect(nativeSynthesizer.utterances[0].rate).toBeCloseTo(nativeRate);
});

if (!IS_IOS) {
  test('text over the input limit is spoken in chunks, with offsets into the whole text', async () => {
    const speech = await startSpeaking({ text: 'word '.repeat(900) });

    nativeSynthesizer.finishUtterance();
    await jest.advanceTimersByTimeAsync(0);
    nativeSynthesizer.emitBoundary(5);
    nativeSynthesizer.finishUtterance();
    await jest.advanceTimersByTimeAsync(0);

    expect(speech).toEqual({ outcome: 'completed', charIndexes: [4005] });
  });
}
