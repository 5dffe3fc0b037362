import { screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import {
  emitBoundary,
  finishUtterance,
  getMarkedWords,
  getSpokenTexts,
  openPassage,
} from '../../../../test/harness/practiceHelpers';
import { advanceTime } from '../../../../test/harness/renderApp';
import { reopenApp } from '../../../../test/harness/reopenApp';
import { longPressButton, pressControl, sayWords } from '../../../../test/harness/userActions';

async function playUntil(charIndex, passage = {}) {
  const device = await openPassage(passage);
  await pressControl('Play');
  await emitBoundary(device, charIndex);
  return device;
}

test('speaks each sentence in turn and then clears the highlight', async () => {
  const device = await playUntil(4);

  await finishUtterance(device);
  await finishUtterance(device);

  expect(getSpokenTexts(device)).toEqual(['The cat sat on the mat.', 'The dog ran home.']);
  expect(getMarkedWords('being spoken')).toBe('');
});

test.each([
  ['es', '¿Dónde está el gato?'],
  ['en', '$5 is too much.'],
])('speaks the marks that open the first sentence: %s %s', async (language, text) => {
  const device = await openPassage({ language, text });

  await pressControl('Play');

  expect(getSpokenTexts(device)).toEqual([text]);
});

test('resumes at the paused word', async () => {
  const device = await playUntil(8);

  await pressControl('Pause');
  await pressControl('Play');
  await emitBoundary(device, 4);

  expect(getSpokenTexts(device).at(-1)).toBe('sat on the mat.');
  expect(getMarkedWords('being spoken')).toBe('on');
});

test('highlights a sentence at a time when the voice reports no boundaries', async () => {
  const device = await openPassage();

  await pressControl('Play');
  const firstHighlight = getMarkedWords('being spoken');
  await finishUtterance(device);

  expect(firstHighlight).toBe('The cat sat on the mat');
  expect(getMarkedWords('being spoken')).toBe('The dog ran home');
});

test('stays on a number that is spoken as several words, after a curly apostrophe', async () => {
  const device = await playUntil(0, { text: 'It’s 21 km to one town.' });
  const highlightedWords = [];

  for (const charIndex of [5, 5, 6, 8]) {
    await emitBoundary(device, charIndex);
    highlightedWords.push(getMarkedWords('being spoken'));
  }

  expect(highlightedWords).toEqual(['21', '21', '21', 'km']);
});

test('highlights a whole Chinese word', async () => {
  await playUntil(3, { language: 'zh', text: '我们去图书馆。' });

  expect(getMarkedWords('being spoken')).toBe('图 书 馆');
});

test('continues from the current word at a new rate', async () => {
  const device = await playUntil(8);

  await pressControl('Speech rate 1.0×');

  expect(device.synthesizer.activeUtterance).toMatchObject({ text: 'sat on the mat.', rate: 1.2 });
});

test.each([
  ['the learner leaves', () => pressControl('Back')],
  ['the app goes to the background', reopenApp],
  ['a reading starts', () => pressControl('Read')],
])('silences the voice when %s', async (_event, triggerEvent) => {
  const device = await playUntil(4);

  await triggerEvent();

  expect(device.synthesizer.activeUtterance).toBeNull();
});

test.each([
  ['Play', 'Pause'],
  ['Read', 'Stop'],
])('keeps the screen awake from %s until %s', async (startLabel, endLabel) => {
  await openPassage();
  const getCallCounts = () =>
    [activateKeepAwakeAsync, deactivateKeepAwake].map(({ mock }) => mock.calls.length);

  await pressControl(startLabel);
  expect(getCallCounts()).toEqual([1, 0]);
  await pressControl(endLabel);

  expect(getCallCounts()).toEqual([1, 1]);
});

test.each([
  [{ voiceStatus: 'fallbackAccent' }, {}, /no UK voice, so you will hear another English one/],
  [{ voiceStatus: 'missing' }, {}, /no English voice/],
  [{}, { state: 'fallbackAccent' }, /cannot listen for UK English here/],
])('shows a notice for synthesiser %j and recogniser %j', async (voice, recognizer, notice) => {
  await openPassage({}, (device) => {
    Object.assign(device.synthesizer, voice);
    Object.assign(device.recognizer, recognizer);
  });

  expect(screen.getByText(notice)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Read' })).toBeEnabled();
});

test('says so when the voice fails', async () => {
  const device = await playUntil(4);

  await advanceTime(0, () => device.synthesizer.finishUtterance('failed'));

  expect(screen.getByText(/The voice did not play/)).toBeOnTheScreen();
});

test('plays only the word on a long press, without the Word Sheet', async () => {
  const device = await openPassage();

  await longPressButton('mat');

  expect(getSpokenTexts(device)).toEqual(['mat']);
  expect(screen.queryByRole('heading', { name: 'mat' })).toBeNull();
});

test('plays the word when the Word Sheet opens, and slowly on request', async () => {
  const device = await openPassage();

  await pressControl('dog');
  await pressControl('Play slowly');

  expect(device.synthesizer.utterances).toMatchObject([
    { text: 'dog', rate: 1 },
    { text: 'dog', rate: 0.5 },
  ]);
});

test('names the headword of an inflected word', async () => {
  await openPassage();

  await pressControl('ran');

  expect(await screen.findByText('A form of run')).toBeOnTheScreen();
});

test('still plays a word that is not in the dictionary', async () => {
  const device = await openPassage({ text: 'The zorblax slept.' });

  await pressControl('zorblax');

  expect(await screen.findByText('Not in offline dictionary')).toBeOnTheScreen();
  expect(getSpokenTexts(device)).toEqual(['zorblax']);
});

test('offers Retry when the dictionary is unreadable', async () => {
  const device = await openPassage();
  jest.spyOn(device.dictionary, 'lookUpWord').mockRejectedValueOnce(new Error('Unreadable.'));
  await pressControl('cat');
  expect(await screen.findByText('The dictionary did not open.')).toBeOnTheScreen();

  await pressControl('Retry');

  expect(await screen.findByText('noun')).toBeOnTheScreen();
});

test("looks up and speaks a word in the passage's language, not that of Settings", async () => {
  const device = await openPassage({ language: 'fr', text: 'Le pain est chaud.' });

  await pressControl('pain');

  expect(await screen.findByText(/bread/)).toBeOnTheScreen();
  expect(device.synthesizer.activeUtterance.language).toBe('fr');
});

test('plays from the word in the Word Sheet', async () => {
  const device = await openPassage();

  await pressControl('dog');
  await pressControl('Play from here');

  expect(device.synthesizer.activeUtterance.text).toBe('dog ran home.');
  expect(screen.queryByRole('heading', { name: 'dog' })).toBeNull();
});

test('keeps listening while the Word Sheet is open', async () => {
  const device = await openPassage();
  await pressControl('Read');

  await pressControl('dog');
  expect(screen.queryByRole('button', { name: 'Play from here' })).toBeNull();
  await finishUtterance(device);
  await pressControl('Close word');
  await advanceTime(1_000);
  await sayWords(device, 'the cat');

  expect(getMarkedWords('correct')).toBe('The cat');
});

test('offers the next word only after 5 seconds without progress', async () => {
  const device = await openPassage();
  await pressControl('Read');
  await advanceTime(4_000);
  await sayWords(device, 'the cat');

  await advanceTime(4_900);
  expect(screen.queryByRole('button', { name: 'Hear the next word' })).toBeNull();
  await advanceTime(100);
  await pressControl('Hear the next word');

  expect(getSpokenTexts(device)).toEqual(['sat']);
});

test('keeps listening after the recording reaches its limit', async () => {
  const device = await openPassage();
  await pressControl('Read');

  await advanceTime(0, () => device.recognizer.emitEvent({ type: 'recordingLimitReached' }));
  await sayWords(device, 'the cat');

  expect(screen.getByText(/The recording stopped at 10 minutes/)).toBeOnTheScreen();
  expect(getMarkedWords('correct')).toBe('The cat');
});
