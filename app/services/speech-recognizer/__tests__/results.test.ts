import { nativeRecognizer } from '../../../../test/native/expoSpeechRecognition';
import {
  advanceTime,
  createRecognizer,
  getCorrectWords,
  startListening,
} from './recognizerHarness';

const { emit, emitFinal, emitPartial } = nativeRecognizer;

let recognition;
beforeEach(async () => {
  recognition = await startListening(createRecognizer());
});

test('a run is on-device and continuous, with one unmasked alternative and no recording', () => {
  expect(nativeRecognizer.runs).toEqual([
    expect.objectContaining({
      lang: 'en-US',
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      maxAlternatives: 1,
      androidIntentOptions: { EXTRA_MASK_OFFENSIVE_WORDS: false },
      recordingOptions: undefined,
    }),
  ]);
});

test.each([
  ['an empty final', () => emitFinal('')],
  ['a final with no results', () => emit('result', { isFinal: true, results: [] })],
  ['nomatch', () => emit('nomatch')],
])('a word stays correct and listening continues after %s', async (_, emitEmptyResult) => {
  emitPartial('Shock');
  emitEmptyResult();
  await advanceTime(5_000);

  expect(getCorrectWords(recognition.events, 'Shock.')).toBe('Shock');
  expect(recognition.getEndReasons()).toEqual([]);
});

test.each([
  ['resets with no final', emitPartial, ['the', 'the dog ran']],
  ['resets after a final', emitFinal, [' the dog ran']],
  ['is cumulative', emitPartial, ['the cat sat on the mat the dog ran']],
])('nine words are correct when the transcript %s', (_, emitFirstSentence, laterPartials) => {
  emitFirstSentence('the cat sat on the mat');
  laterPartials.forEach((transcript) => emitPartial(transcript));

  expect(getCorrectWords(recognition.events)).toBe('The cat sat on the mat The dog ran');
});

test('repeated and revised partials count once', () => {
  ['the', 'the', 'the', 'the cap', 'the cat sat'].forEach((transcript) => emitPartial(transcript));
  emitFinal('the cat sat');

  expect(getCorrectWords(recognition.events)).toBe('The cat sat');
});

test('a final that follows stop is delivered before ended', async () => {
  nativeRecognizer.respondsToStop = false;

  recognition.stop();
  await advanceTime(500);
  emitFinal('the cat');
  nativeRecognizer.endRun();
  await advanceTime();

  expect(recognition.getEventTypes()).toEqual(['started', 'hypothesis', 'ended']);
});

test.each([
  [-2, 0],
  [4, 0.5],
  [10, 1],
  [-160, 0],
  [40, 1],
  [NaN, 0],
])('volume %d is level %d', (value, level) => {
  emit('volumechange', { value });

  expect(recognition.events.at(-1)).toEqual({ type: 'level', level });
});
