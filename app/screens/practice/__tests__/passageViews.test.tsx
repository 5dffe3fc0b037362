import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import {
  emitBoundary,
  getAccuracyHeading,
  getMarkedWords,
  getSpokenTexts,
  openPassage,
  openPhotoPassage,
} from '../../../../test/harness/practiceHelpers';
import { relaunchAfterCrash, renderApp } from '../../../../test/harness/renderApp';
import {
  chooseSource,
  longPressButton,
  pressControl,
  readAloud,
  sayWords,
} from '../../../../test/harness/userActions';
import { useSentenceMarks } from '../useSentenceMarks';

// Each render of a sentence calls this hook once, in both views.
jest.mock('../useSentenceMarks', () => {
  const actualModule = jest.requireActual('../useSentenceMarks');
  return { ...actualModule, useSentenceMarks: jest.fn(actualModule.useSentenceMarks) };
});

const FIRST_PAGE = 'The cat sat down. A dog ran home.';
const SECOND_PAGE = 'Birds sang all day.';
const CHINESE_TEXT = '我们今天去图书馆看书。'.repeat(454) + '小猫在睡觉。';

function getTextStyle(text) {
  return StyleSheet.flatten(screen.getByText(text).props.style);
}

function toggleSwitch(label) {
  return pressControl(label, 'switch');
}

describe('Photo Overlay', () => {
  test('marks the spoken word on the image', async () => {
    const device = await openPhotoPassage([FIRST_PAGE]);

    await pressControl('A dog ran home.');
    await emitBoundary(device, 2);

    expect(getMarkedWords('being spoken')).toBe('dog');
  });

  test('keeps the target when another sentence is tapped during a reading', async () => {
    const device = await openPhotoPassage([FIRST_PAGE]);
    await pressControl('Read');

    await pressControl('A dog ran home.');
    await sayWords(device, 'the cat');

    expect(getSpokenTexts(device)).toEqual([]);
    expect(getMarkedWords('correct')).toBe('The cat');
  });

  test('follows Next sentence to the next page, and offers none after the last', async () => {
    const device = await openPhotoPassage([FIRST_PAGE, SECOND_PAGE]);
    await pressControl('A dog ran home.');
    await readAloud(device, 'a dog');

    await pressControl('Next sentence');
    expect(screen.getByText(/Page 2 of 2\s+Sentence 3 of 3/)).toBeOnTheScreen();
    await readAloud(device, 'birds sang all');

    expect(getAccuracyHeading('75.0%')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Next sentence' })).toBeNull();
  });

  test('reopens on the sentence after the one that was read last', async () => {
    const device = await openPhotoPassage([FIRST_PAGE]);
    await readAloud(device, 'the cat sat');
    await pressControl('Done');

    await pressControl(/^Text 13 Jan 2027,/);

    expect(await screen.findByText(/Sentence 2 of 2/)).toBeOnTheScreen();
  });

  test('does not offer to continue the whole page from a sentence', async () => {
    const device = await openPhotoPassage(['The small cat sat down on the mat. A dog ran.']);

    await readAloud(device, 'the small');

    expect(getAccuracyHeading('25.0%')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Continue from here/ })).toBeNull();
  });

  test('stays on the page when its last word turns green', async () => {
    const device = await openPhotoPassage([FIRST_PAGE, SECOND_PAGE]);
    await pressControl('A dog ran home.');
    await pressControl('Read');

    await sayWords(device, 'a dog ran home');

    expect(getMarkedWords('correct')).toBe('A dog ran home');
  });

  test('follows the reader when a sentence continues on the next page', async () => {
    const device = await openPhotoPassage(['The little fox ran', 'all the way home.']);
    await pressControl('Read');

    await sayWords(device, 'the little fox ran all the way home');

    expect(getMarkedWords('correct')).toBe('all the way home');
  });

  test('targets the first sentence of a chosen page', async () => {
    const device = await openPhotoPassage([FIRST_PAGE, SECOND_PAGE]);

    await pressControl('Next page');
    await pressControl('Play');

    expect(getSpokenTexts(device)).toEqual([SECOND_PAGE]);
    expect(screen.queryByRole('button', { name: 'A dog ran home.' })).toBeNull();
  });

  test('opens the Word Sheet on a long press', async () => {
    await openPhotoPassage([FIRST_PAGE]);

    await longPressButton('cat');

    expect(screen.getByRole('heading', { name: 'cat' })).toBeOnTheScreen();
  });

  test('reads the whole passage in the text view', async () => {
    const device = await openPhotoPassage([FIRST_PAGE]);

    await pressControl('Show the text');
    await readAloud(device, 'the cat sat down');

    expect(getAccuracyHeading('50.0%')).toBeOnTheScreen();
  });

  test('opens a PDF in the text view, which can switch to the page', async () => {
    await renderApp();
    await chooseSource('PDF');
    await pressControl('Save');
    await pressControl(/^Text 13 Jan 2027,/);

    await pressControl('Show the picture');

    expect(screen.getByLabelText('Your page')).toBeOnTheScreen();
  });

  test('falls back to the text view with a notice when the image is missing', async () => {
    const device = await openPhotoPassage([FIRST_PAGE]);
    await pressControl('Back');
    device.fileStorage.urisByPath.clear();

    await pressControl(/^Text 13 Jan 2027,/);

    expect(screen.getByText(/The picture of this page is missing/)).toBeOnTheScreen();
    expect(screen.getByText('cat')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Show the picture' })).toBeNull();
  });
});

describe('reading aids', () => {
  test('remembers the text size and the spacing after a restart', async () => {
    const device = await openPassage();
    const defaultStyle = getTextStyle('cat');
    await pressControl('Reading aids');
    await pressControl('Huge', 'radio');
    await toggleSwitch('Wider spacing');

    await relaunchAfterCrash(device);
    await pressControl(/^Cat story,/);

    expect(getTextStyle('cat').fontSize).toBeGreaterThan(defaultStyle.fontSize);
    expect(getTextStyle('cat').letterSpacing).toBeGreaterThan(defaultStyle.letterSpacing);
  });

  test('dims only the other sentences with sentence focus', async () => {
    await openPassage();
    const defaultColor = getTextStyle('cat').color;
    await pressControl('Reading aids');
    await toggleSwitch('Sentence focus');
    await pressControl('Close reading aids');

    await pressControl('Read');

    expect(getTextStyle('cat').color).toBe(defaultColor);
    expect(getTextStyle('dog').color).not.toBe(defaultColor);
  });

  test.each([
    ['Pinyin', 'zh', '小猫在睡觉。', 'māo'],
    ['Furigana', 'ja', '猫がいます。', 'ねこ'],
  ])('shows %s until it is switched off', async (label, language, text, annotation) => {
    await openPassage({ language, text });
    expect(await screen.findByText(annotation)).toBeOnTheScreen();

    await pressControl('Reading aids');
    await toggleSwitch(label);

    expect(screen.queryByText(annotation)).toBeNull();
  });
});

describe.each([
  ['an English passage', () => openPassage(), 'cat', ['the', 'the cat']],
  ['a photo', () => openPhotoPassage([FIRST_PAGE]), /Sentence 1 of 2/, ['the', 'the cat']],
  [
    '5,000 Chinese characters with pinyin',
    () => openPassage({ language: 'zh', text: CHINESE_TEXT }),
    'wǒ',
    ['我们', '我们今天'],
  ],
])('in %s', (_name, openPractice, visibleText, [firstTranscript, secondTranscript]) => {
  async function listRenderedSentences(triggerUpdate) {
    await screen.findAllByText(visibleText);
    useSentenceMarks.mockClear();
    await triggerUpdate();
    return useSentenceMarks.mock.calls.map(([_practice, sentence]) => sentence.index);
  }

  test('a newly green word re-renders one sentence', async () => {
    const device = await openPractice();
    await pressControl('Read');
    await sayWords(device, firstTranscript);

    expect(await listRenderedSentences(() => sayWords(device, secondTranscript))).toEqual([0]);
  });

  test('a newly amber word re-renders one sentence', async () => {
    const device = await openPractice();
    await pressControl('Play');
    await emitBoundary(device, 0);

    expect(await listRenderedSentences(() => emitBoundary(device, 4))).toEqual([0]);
  });
});
