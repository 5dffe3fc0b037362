import {
  ExpoSpeechRecognitionModule as nativeModule,
  nativeRecognizer,
} from '../../../../test/native/expoSpeechRecognition';
import { advanceTime, createRecognizer, IS_IOS, startListening } from './recognizerHarness';

let recognition;
beforeEach(async () => {
  recognition = await startListening(createRecognizer());
});

test.each(['no-speech', 'speech-timeout', 'network', 'busy', 'client', 'too-many-requests'])(
  'the error %s restarts the recogniser',
  async (error) => {
    nativeRecognizer.failRun(error);
    await advanceTime(100);

    expect(recognition.getEventTypes()).toEqual(['started', 'restarted']);
    expect(nativeRecognizer.isMicrophoneOpen).toBe(true);
  },
);

test('any number of silent runs restart with no delay', async () => {
  for (let runIndex = 0; runIndex < 200; runIndex += 1) {
    await advanceTime(5_000);
    if (runIndex % 2 === 0) nativeRecognizer.failRun('no-speech');
    else nativeRecognizer.endRun();
  }
  await advanceTime();

  expect(nativeRecognizer.runs).toHaveLength(201);
  expect(nativeRecognizer.isMicrophoneOpen).toBe(true);
});

test('consecutive immediate failures stop at the retry limit', async () => {
  nativeModule.start.mockImplementation(() => nativeRecognizer.failRun('busy'));

  nativeRecognizer.failRun('busy');
  await advanceTime(60_000);

  expect(nativeModule.start).toHaveBeenCalledTimes(6);
  expect(recognition.getEndReasons()).toEqual(['failed']);
});

test('heard speech resets the retry limit', async () => {
  for (let failureIndex = 0; failureIndex < 10; failureIndex += 1) {
    nativeRecognizer.failRun('busy');
    await advanceTime(100);
    nativeRecognizer.emitPartial('the');
    nativeRecognizer.endRun();
    await advanceTime();
  }

  expect(recognition.getEndReasons()).toEqual([]);
});

test('late events of the previous run do not affect the next one', async () => {
  nativeRecognizer.respondsToStart = false;
  nativeRecognizer.endRun();
  await advanceTime(100);

  nativeRecognizer.emitFinal('the cat');
  nativeRecognizer.endRun();
  await advanceTime(1_000);
  nativeRecognizer.completeStart();
  await advanceTime(5_000);

  expect(nativeRecognizer.runs).toHaveLength(2);
  expect(recognition.getEventTypes()).toEqual(['started', 'restarted']);
});

test.each([
  ['language-not-supported', 'Not yet downloaded.', 'unavailable'],
  ['not-allowed', 'On-device recognition is not available for this locale.', 'unavailable'],
  ['not-allowed', 'Not permitted to record audio', 'permissionDenied'],
  ['service-not-allowed', 'Refused.', IS_IOS ? 'unavailable' : 'permissionDenied'],
  ['interrupted', 'Audio session was interrupted', 'interrupted'],
  ['audio-capture', 'The audio input is busy', 'failed'],
  ['unknown', 'Unknown error', 'failed'],
])('the error %s (%s) ends as %s with no restart', async (error, message, reason) => {
  nativeRecognizer.failRun(error, message);
  await advanceTime(60_000);

  expect(recognition.getEndReasons()).toEqual([reason]);
  expect(nativeRecognizer.runs).toHaveLength(1);
});

test.each([
  [true, ['started', 'restarted'], []],
  [false, ['started', 'ended'], ['permissionDenied']],
])('speech permission is requested on demand (granted: %s)', async (granted, types, reasons) => {
  nativeModule.requestSpeechRecognizerPermissionsAsync.mockResolvedValue({ granted });

  nativeRecognizer.failRun('not-allowed', 'Request is not authorized.');
  await advanceTime(100);

  expect(recognition.getEventTypes()).toEqual(types);
  expect(recognition.getEndReasons()).toEqual(reasons);
});

test('a demanded speech permission that is restricted ends as unavailable', async () => {
  nativeModule.requestSpeechRecognizerPermissionsAsync.mockResolvedValue({
    granted: false,
    restricted: true,
  });

  nativeRecognizer.failRun('not-allowed', 'Request is not authorized.');
  await advanceTime(100);

  expect(recognition.getEndReasons()).toEqual(['unavailable']);
});
