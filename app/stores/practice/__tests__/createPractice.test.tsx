import fc from 'fast-check';

import { createTestDevice } from '../../../../test/harness/createTestDevice';
import { countRows } from '../../../../test/harness/databaseQueries';
import { grantPremium, setStorageFull } from '../../../../test/harness/deviceState';
import { addPassage } from '../../../../test/harness/seedData';
import { createAppContext } from '../../createAppContext';
import { createPractice } from '../createPractice';

const WHOLE_PASSAGE = { sentenceIndex: null, tokenStart: 0, tokenEnd: 10 };

const EVENTS = {
  read: ({ practice }) => void practice.startReading(WHOLE_PASSAGE, () => {}),
  stop: ({ practice }) => practice.stopReading(),
  play: ({ practice }) => void practice.playTarget(WHOLE_PASSAGE),
  pause: ({ practice }) => practice.pausePlayback(),
  tapWord: ({ practice }) => void practice.speakWord('cat'),
  retrySave: ({ practice }) => void practice.retrySave({ shouldKeepRecording: true }),
  finishUtterance: ({ device }) => device.synthesizer.finishUtterance(),
  sayStart: ({ device }) => device.recognizer.emitTranscript('the cat'),
  sayAll: ({ device }) =>
    device.recognizer.emitTranscript('the cat sat on the mat the dog ran home'),
  restartRecognizer: ({ device }) => device.recognizer.emitEvent({ type: 'restarted' }),
  receiveCall: ({ device }) => device.recognizer.endRecognition('interrupted'),
  revokePermission: ({ device }) => device.recognizer.endRecognition('permissionDenied'),
  fillStorage: ({ device }) => setStorageFull(device, true),
  freeStorage: ({ device }) => setStorageFull(device, false),
  reopenScreen: (run) => {
    run.practice.leavePractice();
    run.practice = createPractice(run.context, run.passage);
  },
};

/** A null delay delivers the next event before any promise settles. */
const stepArbitrary = fc.record({
  name: fc.oneof(fc.constantFrom('read', 'sayStart'), fc.constantFrom(...Object.keys(EVENTS))),
  delayMs: fc.constantFrom(null, 0, 0, 1_000, 11_000),
});

/** Runs `steps`, leaves the screen, and launches again. Counts the readings that heard speech. */
async function runSteps(steps, isPremium) {
  const device = await createTestDevice();
  const passage = await addPassage(device);
  if (isPremium) grantPremium(device);
  const context = await createAppContext(device);
  await context.premiumStore.getState().refreshEntitlement();
  const run = { device, context, passage, practice: createPractice(context, passage) };
  const heardRecognitions = new Set();

  for (const { name, delayMs } of steps) {
    const { activeOptions } = device.recognizer;
    if (name.startsWith('say') && activeOptions) heardRecognitions.add(activeOptions);
    EVENTS[name](run);
    if (delayMs === null) continue;
    await jest.advanceTimersByTimeAsync(delayMs);
    const isListening = run.practice.store.getState().phase.kind === 'listening';
    expect(device.recognizer.activeOptions !== null).toBe(isListening);
  }
  run.practice.leavePractice();
  await jest.advanceTimersByTimeAsync(5_000);
  const temporaryFileCount = device.fileStorage.temporaryUris.size;
  setStorageFull(device, false);
  await createAppContext(device);
  return { device, temporaryFileCount, readingCount: heardRecognitions.size };
}

test('no sequence of events stores a session twice or leaves the microphone on', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });
  let totalSessionCount = 0;

  const property = fc.asyncProperty(stepsArbitrary, fc.boolean(), async (steps, isPremium) => {
    const { device, temporaryFileCount, readingCount } = await runSteps(steps, isPremium);

    const sessionCount = countRows(device, 'sessions');
    expect(sessionCount).toBeLessThanOrEqual(readingCount);
    expect(countRows(device, 'activeSessions')).toBe(0);
    expect(device.recognizer.activeOptions).toBeNull();
    expect(temporaryFileCount).toBe(0);
    totalSessionCount += sessionCount;
    device.connection.sqlite.close();
  });
  await fc.assert(property, { seed: 20_270_113, numRuns: 200 });

  // The sequences must reach the code that stores a session.
  expect(totalSessionCount).toBeGreaterThan(100);
});
