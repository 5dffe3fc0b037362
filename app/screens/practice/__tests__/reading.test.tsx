import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { countRows } from '../../../../test/harness/databaseQueries';
import { grantPremium, setStorageFull } from '../../../../test/harness/deviceState';
import { getAccuracyHeading, openPassage } from '../../../../test/harness/practiceHelpers';
import { advanceTime, relaunchAfterCrash } from '../../../../test/harness/renderApp';
import { reopenApp } from '../../../../test/harness/reopenApp';
import {
  pressControl,
  pressButtonTwice,
  readAloud,
  sayWords,
} from '../../../../test/harness/userActions';

const UNAVAILABLE_MESSAGE = "Speech recognition for this language isn't available on this device";

function openWithRecognizer(properties) {
  return openPassage({}, (device) => Object.assign(device.recognizer, properties));
}

async function readThreeWords(arrangeDevice) {
  const device = await openPassage({}, arrangeDevice);
  await pressControl('Read');
  await sayWords(device, 'the cat sat');
  return device;
}

async function stopWithFullStorage(arrangeDevice) {
  const device = await readThreeWords(arrangeDevice);
  setStorageFull(device, true);
  await pressControl('Stop');
  return device;
}

function getReadButton() {
  return screen.getByRole('button', { name: 'Read' });
}

test('asks for the microphone at the first Read, and then listens', async () => {
  const device = await openWithRecognizer({ permission: 'undetermined' });

  await pressControl('Read');

  expect(device.recognizer.activeOptions).toMatchObject({ locale: 'en-GB', shouldRecord: false });
});

test.each([
  ['denied', /Your voice never leaves this device/],
  ['undetermined', /Tap Read and allow it/],
])('explains a refusal that leaves the permission %s', async (permissionAnswer, message) => {
  const device = await openWithRecognizer({ permission: 'undetermined', permissionAnswer });

  await pressControl('Read');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(device.recognizer.activeOptions).toBeNull();
});

test('disables Read until the permission is granted in Settings', async () => {
  const device = await openWithRecognizer({ permission: 'denied' });
  expect(getReadButton()).toBeDisabled();

  await pressControl('Open Settings');
  device.recognizer.permission = 'granted';
  await reopenApp();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(getReadButton()).toBeEnabled();
  expect(screen.queryByText(/needs the microphone/)).toBeNull();
});

test('disables Read without an on-device recogniser, and says why', async () => {
  await openWithRecognizer({ state: 'unavailable' });

  expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  expect(getReadButton()).toBeDisabled();
  expect(screen.queryByRole('button', { name: /^Download/ })).toBeNull();
});

test('still says why Read is disabled while the voice is paused', async () => {
  await openWithRecognizer({ state: 'unavailable' });

  await pressControl('Play');
  await pressControl('Pause');

  expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
});

test('enables Read after the language is downloaded', async () => {
  await openWithRecognizer({ state: 'downloadable' });

  await pressControl('Download English');

  expect(getReadButton()).toBeEnabled();
});

test.each([
  ['unavailable', UNAVAILABLE_MESSAGE],
  ['failed', /could not listen just now/],
  ['interrupted', /No session was used/],
])('explains a reading that ends as %s before any word', async (reason, message) => {
  const device = await openPassage();
  await pressControl('Read');

  await advanceTime(0, () => device.recognizer.endRecognition(reason));

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(countRows(device, 'sessions')).toBe(0);
});

test.each([
  [9, 5],
  [10, 4],
])('a reading of %i seconds leaves %i sessions', async (durationSec, expectedCount) => {
  const device = await openPassage();

  await readAloud(device, 'the cat sat', durationSec);
  await pressControl('Practise again');

  expect(screen.getByText(new RegExp(`${expectedCount} of 5 left`))).toBeOnTheScreen();
});

test('stops by itself shortly after the last word', async () => {
  const device = await readThreeWords();

  await sayWords(device, 'the cat sat on the mat the dog ran home');
  await advanceTime(1_000);

  expect(getAccuracyHeading('100.0%')).toBeOnTheScreen();
  expect(device.recognizer.activeOptions).toBeNull();
});

test('starts one reading when Read is tapped twice', async () => {
  const device = await openPassage();
  const startRecognition = jest.spyOn(device.recognizer, 'startRecognition');

  await pressButtonTwice('Read');

  expect(startRecognition).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Stop' })).toBeEnabled();
});

test('stores one session when Stop is tapped twice', async () => {
  const device = await readThreeWords();

  await pressButtonTwice('Stop');

  expect([countRows(device, 'sessions'), countRows(device, 'activeSessions')]).toEqual([1, 0]);
});

test('stores the session and closes the microphone when the learner leaves', async () => {
  const device = await readThreeWords();

  await pressControl('Back');

  expect(screen.getByRole('button', { name: /last score 30%$/ })).toBeOnTheScreen();
  expect(device.recognizer.activeOptions).toBeNull();
});

test('never opens the microphone if the learner leaves during the permission prompt', async () => {
  let answerPrompt;
  const requestPermission = () => new Promise((resolve) => (answerPrompt = resolve));
  const device = await openWithRecognizer({ requestPermission });
  await pressControl('Read');

  await pressControl('Back');
  await advanceTime(0, () => answerPrompt('granted'));

  expect(device.recognizer.activeOptions).toBeNull();
});

test.each([
  ['a call', 'interrupted'],
  ['a revoked permission', 'permissionDenied'],
])('scores the words that were read before %s', async (_event, reason) => {
  const device = await readThreeWords();

  await advanceTime(0, () => device.recognizer.endRecognition(reason));

  expect(getAccuracyHeading('30.0%')).toBeOnTheScreen();
  expect(screen.getByText(/Listening was interrupted/)).toBeOnTheScreen();
});

test('keeps the score and the recording when storage is full, until Try again works', async () => {
  const device = await stopWithFullStorage(grantPremium);
  await pressControl('Try again');
  expect(screen.getByRole('heading', { name: 'Your score is not saved yet' })).toBeOnTheScreen();
  setStorageFull(device, false);

  await pressButtonTwice('Try again');

  expect(getAccuracyHeading('30.0%')).toBeOnTheScreen();
  expect([countRows(device, 'sessions'), device.fileStorage.listFiles().length]).toEqual([1, 1]);
});

test('saves the score without a recording that does not fit', async () => {
  const device = await readThreeWords(grantPremium);
  device.fileStorage.isFull = true;
  await pressControl('Stop');

  await pressControl('Save without the recording');

  expect(getAccuracyHeading('30.0%')).toBeOnTheScreen();
  expect(device.fileStorage.temporaryUris.size).toBe(0);
});

test('keeps no recording and no session after "Leave without the score"', async () => {
  const device = await stopWithFullStorage(grantPremium);
  setStorageFull(device, false);

  await pressControl('Leave without the score');

  expect(device.fileStorage.temporaryUris.size).toBe(0);
  expect(countRows(await relaunchAfterCrash(device), 'sessions')).toBe(0);
});

test('recovers at launch a session that could not be stored when the learner left', async () => {
  const device = await readThreeWords(grantPremium);
  setStorageFull(device, true);

  await pressControl('Back');

  expect(device.fileStorage.temporaryUris.size).toBe(0);
  expect(countRows(await relaunchAfterCrash(device), 'sessions')).toBe(1);
});

test('completes a session from its last checkpoint, once, after the app dies', async () => {
  const device = await readThreeWords();
  await sayWords(device, 'the cat sat on the mat');
  await advanceTime(2_000);

  const relaunchedDevice = await relaunchAfterCrash(await relaunchAfterCrash(device));

  expect(screen.getByRole('button', { name: /last score 60%$/ })).toBeOnTheScreen();
  expect(countRows(relaunchedDevice, 'sessions')).toBe(1);
});

test('discards a session without a correct word after the app dies', async () => {
  const device = await openPassage();
  await pressControl('Read');
  await sayWords(device, 'hello');
  await advanceTime(12_000);

  expect(countRows(await relaunchAfterCrash(device), 'sessions')).toBe(0);
});
