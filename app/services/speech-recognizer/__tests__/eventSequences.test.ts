import fc from 'fast-check';

import { setAppState } from '../../../../test/native/appState';
import { nativeRecognizer } from '../../../../test/native/expoSpeechRecognition';
import { advanceTime, createRecognizer, startRecognition } from './recognizerHarness';

const ERRORS = ['no-speech', 'client', 'busy', 'aborted', 'interrupted', 'not-allowed', 'unknown'];
const DELAYS_MS = [0, 0, 0, 100, 1_000, 2_000, 9_000, 600_000];
const EVENT_ORDER = /^(started (hypothesis |level |restarted |recordingLimitReached )*)?ended $/;

const ACTIONS = {
  startRecognition: ({ recognizer, recognitions }, { flag }) =>
    recognitions.push(startRecognition(recognizer, { shouldRecord: flag })),
  stopRecognition: ({ recognitions }) => recognitions.at(-1).stop(),
  setAppState: (_, { flag }) => setAppState(flag ? 'background' : 'active'),
  setRespondsToStart: (_, { flag }) => Object.assign(nativeRecognizer, { respondsToStart: flag }),
  setRespondsToStop: (_, { flag }) => Object.assign(nativeRecognizer, { respondsToStop: flag }),
  completeStart: () => nativeRecognizer.completeStart(),
  endRun: () => nativeRecognizer.endRun(),
  failRun: (_, { error }) => nativeRecognizer.failRun(error),
  emitPartial: () => nativeRecognizer.emitPartial('the cat'),
  emitVolume: () => nativeRecognizer.emit('volumechange', { value: 3 }),
  emitUnexpectedError: (_, { error }) => nativeRecognizer.emitError(error),
  emitUnexpectedEnd: () => nativeRecognizer.emit('end'),
  emitUnexpectedStart: () => nativeRecognizer.emit('audiostart', { uri: null }),
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  flag: fc.boolean(),
  error: fc.constantFrom(...ERRORS),
  /** With null, the next step follows in the same tick. */
  delayMs: fc.constantFrom(null, null, ...DELAYS_MS),
});

async function runSteps(steps) {
  const context = { recognizer: createRecognizer(), recognitions: [] };
  ACTIONS.startRecognition(context, { flag: true });
  for (const step of steps) {
    ACTIONS[step.action](context, step);
    if (step.delayMs !== null) await advanceTime(step.delayMs);
  }
  ACTIONS.stopRecognition(context);
  await advanceTime(15_000);
  return context.recognitions;
}

test('any native event sequence ends each recognition once and closes the microphone', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
    async (steps) => {
      const recognitions = await runSteps(steps);
      const wasMicrophoneOpen = nativeRecognizer.isMicrophoneOpen;
      nativeRecognizer.runs.forEach(() => nativeRecognizer.completeStart());
      await advanceTime(15_000);

      for (const { getEventTypes } of recognitions) {
        expect(`${getEventTypes().join(' ')} `).toMatch(EVENT_ORDER);
      }
      expect(wasMicrophoneOpen).toBe(false);
      expect(nativeRecognizer.isMicrophoneOpen).toBe(false);
      expect(jest.getTimerCount()).toBe(0);
    },
  );

  await fc.assert(property, { seed: 20270110, numRuns: 1_000 });
});
