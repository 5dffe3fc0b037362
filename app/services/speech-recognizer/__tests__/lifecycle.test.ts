import { setAppState } from '../../../../test/native/appState';
import {
  ExpoSpeechRecognitionModule as nativeModule,
  nativeRecognizer,
} from '../../../../test/native/expoSpeechRecognition';
import {
  advanceTime,
  createRecognizer,
  startListening,
  startRecognition,
} from './recognizerHarness';

let recognizer;
beforeEach(() => {
  recognizer = createRecognizer();
});

afterEach(() => {
  expect(nativeRecognizer.isMicrophoneOpen).toBe(false);
});

test('stop is idempotent and leaves no listener or timer', async () => {
  const listenerCount = nativeRecognizer.getListenerCount();
  const recognition = await startListening(recognizer);

  recognition.stop();
  recognition.stop();
  await advanceTime();
  recognition.stop();

  expect(recognition.getEndReasons()).toEqual(['stopped']);
  expect(nativeModule.stop).toHaveBeenCalledTimes(1);
  expect(nativeRecognizer.getListenerCount()).toBe(listenerCount);
  expect(jest.getTimerCount()).toBe(0);
});

test('an immediate stop never opens the microphone, and ends asynchronously', async () => {
  const recognition = startRecognition(recognizer);

  recognition.stop();
  const synchronousEvents = [...recognition.events];
  await advanceTime();

  expect(synchronousEvents).toEqual([]);
  expect(recognition.getEndReasons()).toEqual(['stopped']);
  expect(nativeModule.start).not.toHaveBeenCalled();
});

test('a stop during start-up waits for the microphone to open', async () => {
  nativeRecognizer.respondsToStart = false;
  const recognition = await startListening(recognizer);

  recognition.stop();
  await advanceTime(500);
  const earlyStopCount = nativeModule.stop.mock.calls.length;
  nativeRecognizer.completeStart();
  await advanceTime();

  expect(earlyStopCount).toBe(0);
  expect(recognition.getEndReasons()).toEqual(['stopped']);
});

test('a stop between two runs cancels the restart', async () => {
  const recognition = await startListening(recognizer);
  nativeRecognizer.failRun('busy');
  await advanceTime(50);

  recognition.stop();
  await advanceTime(5_000);

  expect(recognition.getEndReasons()).toEqual(['stopped']);
  expect(nativeRecognizer.runs).toHaveLength(1);
});

test('a start that times out fails, and is aborted if it completes later', async () => {
  nativeRecognizer.respondsToStart = false;
  const recognition = await startListening(recognizer);

  await advanceTime(10_000);
  nativeRecognizer.completeStart();
  await advanceTime();

  expect(recognition.getEventTypes()).toEqual(['ended']);
  expect(recognition.getEndReasons()).toEqual(['failed']);
});

test('a failed native constructor, which emits no end, ends as unavailable', async () => {
  nativeRecognizer.respondsToStart = false;
  const recognition = await startListening(recognizer);

  nativeRecognizer.emitError('not-allowed', '(ExpoSpeechRecognition.RecognizerError error 0.)');
  await advanceTime(3_000);

  expect(recognition.getEndReasons()).toEqual(['unavailable']);
});

test('a native start that throws ends as failed', async () => {
  nativeModule.start.mockImplementation(() => {
    throw new Error('React context is lost');
  });

  const recognition = await startListening(recognizer);

  expect(recognition.getEndReasons()).toEqual(['failed']);
});

test('an end event does not count as proof that the microphone is closed', async () => {
  nativeRecognizer.respondsToStop = false;
  const recognition = await startListening(recognizer);

  recognition.stop();
  nativeRecognizer.emit('end');
  await advanceTime();

  expect(nativeModule.abort).toHaveBeenCalledTimes(1);
});

test('the background interrupts, and the inactive state does not', async () => {
  const recognition = await startListening(recognizer);

  setAppState('inactive');
  await advanceTime(1_000);
  const reasonsWhileInactive = recognition.getEndReasons();
  setAppState('background');
  await advanceTime();

  expect(reasonsWhileInactive).toEqual([]);
  expect(recognition.getEndReasons()).toEqual(['interrupted']);
});

test.each([
  ['interrupted', () => {}],
  ['stopped', (recognition) => recognition.stop()],
])(
  'the background closes an unanswered stop with no timer (%s)',
  async (reason, arrangeRecognition) => {
    nativeRecognizer.respondsToStop = false;
    const recognition = await startListening(recognizer);
    arrangeRecognition(recognition);
    await advanceTime();

    setAppState('background');
    await advanceTime();

    expect(recognition.getEndReasons()).toEqual([reason]);
  },
);

test('a recognition that starts in the background never opens the microphone', async () => {
  setAppState('background');

  const recognition = await startListening(recognizer);

  expect(recognition.getEndReasons()).toEqual(['interrupted']);
  expect(nativeModule.start).not.toHaveBeenCalled();
});

test.each([
  ['stopped', (recognition) => recognition.stop()],
  ['interrupted', () => {}],
])(
  'the next recognition starts only after the %s one has closed',
  async (reason, arrangeRecognition) => {
    nativeRecognizer.respondsToStop = false;
    const first = await startListening(recognizer);

    arrangeRecognition(first);
    const second = await startListening(recognizer);
    const overlappingRunCount = nativeRecognizer.runs.length - 1;
    nativeRecognizer.emitFinal('first');
    nativeRecognizer.endRun();
    await advanceTime();
    second.stop();
    await advanceTime(3_000);

    expect(overlappingRunCount).toBe(0);
    expect(first.getEventTypes()).toEqual(['started', 'hypothesis', 'ended']);
    expect(first.getEndReasons()).toEqual([reason]);
    expect(second.getEventTypes()).toEqual(['started', 'ended']);
  },
);
