import { Directory, File, Paths } from 'expo-file-system';

import { listPaths, writeFile } from '../../../../test/native/expoFileSystem';
import { nativeRecognizer } from '../../../../test/native/expoSpeechRecognition';
import {
  advanceTime,
  createRecognizer,
  getCorrectWords,
  startListening,
} from './recognizerHarness';

const MINUTE_MS = 60_000;

let recognizer;
beforeEach(() => {
  recognizer = createRecognizer();
});

function startRecording() {
  return startListening(recognizer, { shouldRecord: true });
}

async function stopRecording(recognition) {
  recognition.stop();
  await advanceTime(5_000);
  return recognition.getEndedEvents()[0].recordingUris;
}

function getRunUri(runIndex) {
  const { outputFileName } = nativeRecognizer.runs[runIndex].recordingOptions;
  return new File(Paths.cache, 'recordings', outputFileName).uri;
}

test('a recording is 16 kHz, 16-bit audio in a cache directory that exists', async () => {
  await startRecording();

  expect(nativeRecognizer.runs[0].recordingOptions).toMatchObject({
    persist: true,
    outputDirectory: new Directory(Paths.cache, 'recordings').uri,
    outputSampleRate: 16_000,
    outputEncoding: 'pcmFormatInt16',
  });
  expect(new Directory(Paths.cache, 'recordings').exists).toBe(true);
});

test.each([1, 2])(
  'a client error after stop keeps the words and the recording (end events: %i)',
  async (endEventCount) => {
    nativeRecognizer.respondsToStop = false;
    const recognition = await startRecording();
    nativeRecognizer.emitPartial('the cat sat');

    recognition.stop();
    await advanceTime();
    nativeRecognizer.emitError('client');
    for (let index = 0; index < endEventCount; index += 1) nativeRecognizer.endRun();
    await advanceTime(MINUTE_MS);

    expect(getCorrectWords(recognition.events)).toBe('The cat sat');
    expect(recognition.getEndedEvents()).toEqual([
      { type: 'ended', reason: 'stopped', recordingUris: [getRunUri(0)] },
    ]);
    expect(nativeRecognizer.runs).toHaveLength(1);
  },
);

test('a restart keeps the words and the recording of both runs', async () => {
  const recognition = await startRecording();

  nativeRecognizer.emitFinal('the cat sat');
  nativeRecognizer.failRun('no-speech');
  await advanceTime();
  nativeRecognizer.emitPartial('on the mat');
  const uris = await stopRecording(recognition);

  expect(getCorrectWords(recognition.events)).toBe('The cat sat on the mat');
  expect(uris).toEqual([getRunUri(0), getRunUri(1)]);
  expect(uris[0]).not.toBe(uris[1]);
  expect(uris.every((uri) => new File(uri).exists)).toBe(true);
});

test('an unanswered stop is aborted, and keeps the recording', async () => {
  nativeRecognizer.respondsToStop = false;
  const recognition = await startRecording();
  nativeRecognizer.emitPartial('the cat');

  const uris = await stopRecording(recognition);

  expect(uris).toEqual([getRunUri(0)]);
  expect(nativeRecognizer.isMicrophoneOpen).toBe(false);
});

test('the file of an immediate failure is deleted', async () => {
  const recognition = await startRecording();

  nativeRecognizer.failRun('busy');
  await advanceTime(5_000);
  const uris = await stopRecording(recognition);

  expect(uris).toEqual([getRunUri(1)]);
  expect(new File(getRunUri(0)).exists).toBe(false);
});

test('recording ends after 10 minutes in all, and listening continues', async () => {
  const recognition = await startRecording();

  await advanceTime(6 * MINUTE_MS);
  nativeRecognizer.endRun();
  await advanceTime(4 * MINUTE_MS - 1);
  const typesBeforeLimit = recognition.getEventTypes();
  await advanceTime(30 * MINUTE_MS);
  nativeRecognizer.emitPartial('the cat');
  const uris = await stopRecording(recognition);

  expect(typesBeforeLimit).toEqual(['started', 'restarted']);
  expect(recognition.getEventTypes().slice(2)).toEqual([
    'recordingLimitReached',
    'restarted',
    'hypothesis',
    'ended',
  ]);
  expect(nativeRecognizer.runs[2].recordingOptions).toBeUndefined();
  expect(uris).toEqual([getRunUri(0), getRunUri(1)]);
});

test('a recognition that does not record has no time limit', async () => {
  const recognition = await startListening(recognizer);

  await advanceTime(60 * MINUTE_MS);

  expect(recognition.getEventTypes()).toEqual(['started']);
});

test('a full disk loses the recording but not the recognition', async () => {
  jest.spyOn(Directory.prototype, 'create').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  const recognition = await startRecording();

  nativeRecognizer.emitPartial('the cat');
  const uris = await stopRecording(recognition);

  expect(getCorrectWords(recognition.events)).toBe('The cat');
  expect(uris).toEqual([]);
});

test('leaked PCM files are deleted, and other cached files stay', async () => {
  const recognition = await startListening(recognizer);
  writeFile(Paths.cache, 'temp_5f2c.pcm');
  writeFile(Paths.cache, 'page.jpg');

  await stopRecording(recognition);

  expect(listPaths(Paths.cache)).toEqual(['page.jpg']);
});
