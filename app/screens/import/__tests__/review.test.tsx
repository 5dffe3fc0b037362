import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { createOcrPage } from '../../../../test/fixtures/ocr/createOcrPage';
import { countRows } from '../../../../test/harness/databaseQueries';
import { setPageText, setStorageFull } from '../../../../test/harness/deviceState';
import { getAccuracyHeading } from '../../../../test/harness/practiceHelpers';
import { renderApp } from '../../../../test/harness/renderApp';
import {
  chooseSource,
  pressControl,
  pressButtonTwice,
  readAloud,
  scanPage,
  typeText,
} from '../../../../test/harness/userActions';

const SHORT_TEXT = 'The moon is bright.';

async function pasteText(text) {
  const device = await renderApp();
  await chooseSource('Paste');
  await typeText('Text', text);
  return device;
}

async function reviewSamplePage() {
  const device = await renderApp();
  await scanPage();
  return device;
}

function getDraftText() {
  return screen.getByLabelText('Text').props.value;
}

function replaceWord(word, replacement) {
  return typeText('Text', getDraftText().replace(word, replacement));
}

async function chooseLanguage(name) {
  await pressControl(/^Language,/);
  await pressControl(name, 'radio');
}

function listStoredTexts(device) {
  return device.connection.sqlite.exec('SELECT text FROM passages ORDER BY title')[0].values.flat();
}

test.each([
  [' \n\u200b', 'Add some text first.'],
  ['… ?! ___ 🙂', /no words to read here/],
  ['小猫在睡觉。', /This text is not in English/],
])('blocks Save of %j with a reason', async (text, reason) => {
  const device = await pasteText(text);

  await pressControl('Save');

  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(countRows(device, 'passages')).toBe(0);
});

test('saves the clipboard with the chosen title and language', async () => {
  getStringAsync.mockResolvedValueOnce('El gato duerme.');
  await pasteText('');

  await pressControl('Paste from clipboard');
  await typeText('Title', 'Gato');
  await chooseLanguage('Spanish');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: /^Gato, Spanish, 3 words/ })).toBeOnTheScreen();
});

test('says when the clipboard is empty', async () => {
  await pasteText('');

  await pressControl('Paste from clipboard');

  expect(screen.getByText(/nothing to paste/)).toBeOnTheScreen();
});

test('saves exactly 5,000 characters as one text', async () => {
  const text = `${SHORT_TEXT} `.repeat(249) + 'The stars are small.';
  const device = await pasteText(text);

  await pressControl('Save');

  expect(listStoredTexts(device).map(({ length }) => length)).toEqual([5_000]);
});

test('splits a longer text at sentence ends and loses nothing', async () => {
  const text = 'A small owl flew over the dark wood. '.repeat(300).trim();
  const device = await pasteText(text);

  await pressControl('Save in 3 parts');

  const parts = listStoredTexts(device);
  expect(parts.join(' ')).toBe(text);
  expect(parts.every((part) => part.length <= 5_000 && part.endsWith('wood.'))).toBe(true);
  expect(screen.getAllByRole('button', { name: /, English, / })[0]).toHaveAccessibleName(/ 1\/3,/);
});

test('refuses 1 MB of text and keeps the draft', async () => {
  await pasteText(SHORT_TEXT);

  await typeText('Text', SHORT_TEXT + ' word'.repeat(200_000));

  expect(screen.getByText(/too much text at once/)).toBeOnTheScreen();
  expect(getDraftText()).toBe(SHORT_TEXT);
});

test('practises messy text like clean text', async () => {
  const device = await pasteText(
    'The \ufb01ve chil\u00addren\u00a0don’t\r\nlike the cafe\u0301\u200b 🙂 “today”. Bye.',
  );
  await pressControl('Save');
  await pressControl(/^Text 13 Jan 2027, English, 9 words/);

  await readAloud(device, "the five children don't like the cafe today bye");

  expect(getAccuracyHeading('100.0%')).toBeOnTheScreen();
});

test('stores one text when Save is tapped twice', async () => {
  const device = await pasteText(SHORT_TEXT);

  await pressButtonTwice('Save');

  expect(countRows(device, 'passages')).toBe(1);
});

test('keeps a scanned draft and no file when storage is full, and saves it later', async () => {
  const device = await reviewSamplePage();
  setStorageFull(device, true);
  device.fileStorage.isFull = false;

  await pressControl('Save');
  expect(screen.getByText(/Your text is not saved yet/)).toBeOnTheScreen();
  expect(device.fileStorage.listFiles()).toEqual([]);
  setStorageFull(device, false);
  await pressControl('Save');

  expect([countRows(device, 'passages'), device.fileStorage.listFiles().length]).toEqual([1, 1]);
});

test('leaves an empty draft without a question', async () => {
  await pasteText('');

  await pressControl('Back');

  expect(screen.getByRole('heading', { name: 'Add a text' })).toBeOnTheScreen();
});

test('keeps the draft when the learner chooses not to leave', async () => {
  await pasteText(SHORT_TEXT);

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(getDraftText()).toBe(SHORT_TEXT);
});

test('discards the draft and its files when the learner confirms leaving', async () => {
  const device = await reviewSamplePage();

  await pressControl('Back');
  await pressControl('Leave');

  expect(screen.getByRole('heading', { name: 'Add a text' })).toBeOnTheScreen();
  expect([countRows(device, 'passages'), device.fileStorage.temporaryUris.size]).toEqual([0, 0]);
});

test('leaves out a block and keeps the edits to the others', async () => {
  await reviewSamplePage();
  await replaceWord('Saturday', 'Sunday');

  await pressControl('Answer the questions.', 'checkbox');

  expect(getDraftText()).toMatch(/On Sunday,[^]*sweet apples\.$/);
});

test('puts a block back in its position', async () => {
  await reviewSamplePage();
  const recognizedText = getDraftText();

  await pressControl(/^On Saturday/, 'checkbox');
  await pressControl(/^On Saturday/, 'checkbox');

  expect(getDraftText()).toBe(recognizedText);
});

test('appends another page and keeps the edits', async () => {
  const device = await reviewSamplePage();
  await replaceWord('Saturday', 'Sunday');
  setPageText(device, SHORT_TEXT);

  await pressControl('Add another page');
  await pressControl('Use this page');

  expect(getDraftText()).toMatch(/On Sunday,[^]*The moon is bright\.$/);
});

test('keeps edits and left-out blocks when added pages repeat a running head', async () => {
  const device = await renderApp();
  function setPage(body, instruction) {
    const columns = [{ text: 'Unit Four', y: 40 }, body, { text: instruction, y: 600 }];
    device.ocr.lines = createOcrPage(columns).lines;
  }
  setPage('The owl flew away.', 'Draw the owl.');
  await scanPage();
  await replaceWord('flew', 'went');
  await pressControl('Draw the owl.', 'checkbox');

  for (const body of [SHORT_TEXT, 'The fox slept.']) {
    setPage(body, '');
    await pressControl('Add another page');
    await pressControl('Use this page');
  }

  expect(getDraftText()).toMatch(/The owl went away\.\s[^]*The fox slept\.$/);
  expect(getDraftText()).not.toContain('Draw the owl.');
});

test('recognises the page again when the language changes', async () => {
  const device = await reviewSamplePage();
  setPageText(device, '小 猫 在 睡 觉。');

  await chooseLanguage('Chinese');

  expect(device.ocr.requestedLanguages).toEqual(['en', 'zh']);
  expect(getDraftText()).toBe('小猫在睡觉。');
});

test.each([
  ['Cancel', 'Sunday', 'English'],
  ['Read it again', 'Saturday', 'French'],
])('asks before a language change replaces edits: %s', async (answer, word, language) => {
  await reviewSamplePage();
  await replaceWord('Saturday', 'Sunday');

  await chooseLanguage('French');
  await pressControl(answer);

  expect(getDraftText()).toContain(word);
  expect(screen.getByRole('button', { name: `Language, ${language}` })).toBeOnTheScreen();
});
