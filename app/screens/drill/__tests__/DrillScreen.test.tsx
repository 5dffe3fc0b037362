import { fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice } from '../../../../test/harness/createTestDevice';
import { selectRows } from '../../../../test/harness/databaseQueries';
import { advanceTime, renderApp } from '../../../../test/harness/renderApp';
import { addPassage, addSessions } from '../../../../test/harness/seedData';
import { openTab, pressControl, sayWords } from '../../../../test/harness/userActions';

const TEXT = 'We think the ship and the boat sail under a bright moon tonight.';
const TH_TIP = 'Put your tongue between your teeth and blow gently: th.';
const SPEECH_END_TIMEOUT_MS = 1_200;
const SILENCE_TIMEOUT_MS = 8_000;

/** By default, the reading missed "think" and "ship". */
async function openDrill({ sessionCount = 1, arrangeDevice = () => {}, ...options } = {}) {
  const device = await createTestDevice();
  arrangeDevice(device);
  const passage = await addPassage(device, { text: TEXT });
  await addSessions(device, passage, sessionCount, { missedTokenIndexes: [1, 3], ...options });
  await renderApp(device);
  await openTab('Progress');
  fireEvent.press(screen.getAllByRole('button', { name: /^Cat story/ })[0]);
  await pressControl('Practise these');
  await screen.findByText(/^Word 1 of/);
  return device;
}

async function attemptWord(device, transcript) {
  await pressControl(/^(Say it|Try again)$/);
  await sayWords(device, transcript);
  await advanceTime(SPEECH_END_TIMEOUT_MS);
}

test('shows the word with its IPA and sentence, and says it', async () => {
  const device = await openDrill();

  expect(screen.getByRole('heading', { name: 'think' })).toBeOnTheScreen();
  expect(await screen.findByText('/θɪŋk/')).toBeOnTheScreen();
  expect(screen.getByText(TEXT)).toBeOnTheScreen();
  expect(device.synthesizer.activeUtterance).toMatchObject({ text: 'think', rate: 1 });
});

test('plays the word slowly', async () => {
  const device = await openDrill();

  await pressControl('Play slowly');

  expect(device.synthesizer.activeUtterance).toMatchObject({ text: 'think', rate: 0.5 });
});

test('takes at most five words, content words first', async () => {
  const device = await openDrill({ missedTokenIndexes: [0, 1, 2, 3, 4, 6, 11] });

  for (let index = 0; index < 5; index += 1) await pressControl('Skip');

  const spokenWords = device.synthesizer.utterances.map(({ text }) => text);
  expect(spokenWords).toEqual(['think', 'ship', 'boat', 'moon', 'We']);
  expect(screen.getByRole('heading', { name: '0 of 5' })).toBeOnTheScreen();
});

test('celebrates a correct word and closes the microphone', async () => {
  const device = await openDrill();

  await pressControl('Say it');
  await sayWords(device, 'think');

  expect(screen.getByText('You got it!')).toBeOnTheScreen();
  expect(device.recognizer.activeOptions).toBeNull();
});

test('silences the voice while it listens', async () => {
  const device = await openDrill();

  await pressControl('Say it');

  expect(device.synthesizer.activeUtterance).toBeNull();
});

test('records nothing while it listens', async () => {
  const device = await openDrill();

  await pressControl('Say it');

  expect(device.recognizer.activeOptions).toMatchObject({ shouldRecord: false });
});

test('gives a sound tip for a similar word', async () => {
  const device = await openDrill();

  await attemptWord(device, 'sink');

  expect(await screen.findByText('That sounded like “sink”')).toBeOnTheScreen();
  expect(screen.getByText(TH_TIP)).toBeOnTheScreen();
});

test('starts with the tip for what was heard in the reading', async () => {
  await openDrill({ heardTexts: { 1: 'sink' } });

  expect(await screen.findByText(TH_TIP)).toBeOnTheScreen();
});

test('gives no tip for an unrelated word', async () => {
  const device = await openDrill();

  await attemptWord(device, 'banana');

  expect(screen.getByText('Not quite yet')).toBeOnTheScreen();
});

test('offers the next word after three attempts', async () => {
  const device = await openDrill();

  for (let index = 0; index < 3; index += 1) await attemptWord(device, 'banana');

  expect(screen.getByText('Good effort!')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next word' })).toBeOnTheScreen();
});

test('gives each word its own three tries', async () => {
  const device = await openDrill();
  for (let index = 0; index < 2; index += 1) await attemptWord(device, 'banana');
  await pressControl('Skip');

  await attemptWord(device, 'banana');

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('stops listening after silence, which is not a try', async () => {
  const device = await openDrill();
  for (let index = 0; index < 2; index += 1) await attemptWord(device, 'banana');

  await pressControl('Try again');
  await advanceTime(SILENCE_TIMEOUT_MS);

  expect(screen.getByText('Readlark heard nothing')).toBeOnTheScreen();
  expect(device.recognizer.activeOptions).toBeNull();
});

test('closes the microphone on Skip, and starts the next word afresh', async () => {
  const device = await openDrill();
  await pressControl('Say it');
  await sayWords(device, 'banana');

  await pressControl('Skip');

  expect(device.recognizer.activeOptions).toBeNull();
  expect(screen.getByRole('heading', { name: 'ship' })).toBeOnTheScreen();
  expect(screen.getByText('Listen, then say it')).toBeOnTheScreen();
});

test('closes the microphone on leaving', async () => {
  const device = await openDrill();
  await pressControl('Say it');

  await pressControl('Back');

  expect(device.recognizer.activeOptions).toBeNull();
});

test('silences the voice on leaving', async () => {
  const device = await openDrill();

  await pressControl('Back');

  expect(device.synthesizer.activeUtterance).toBeNull();
});

test('offers Settings and Skip without the microphone permission', async () => {
  await openDrill({ arrangeDevice: ({ recognizer }) => (recognizer.permission = 'denied') });

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Say it' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Skip' })).toBeEnabled();
});

test('ends with a summary of each word', async () => {
  const device = await openDrill();

  await pressControl('Skip');
  await attemptWord(device, 'ship');
  await pressControl('Finish');

  const rowTexts = screen.getAllByText(/^(think|ship|Got it|For next time)$/);
  expect(screen.getByRole('heading', { name: '1 of 2' })).toBeOnTheScreen();
  expect(rowTexts.map(({ props }) => props.children)).toEqual([
    'think',
    'For next time',
    'ship',
    'Got it',
  ]);
});

test('works with no free session left, and changes no stored session', async () => {
  const device = await openDrill({ sessionCount: 5 });
  const query = 'SELECT * FROM sessions JOIN wordResults ON sessionId = id';
  const storedRows = await selectRows(device, query);

  await attemptWord(device, 'think');
  await pressControl('Next word');
  await attemptWord(device, 'ship');
  await pressControl('Finish');

  expect(screen.getByText('You got them all!')).toBeOnTheScreen();
  expect(await selectRows(device, query)).toEqual(storedRows);
});
