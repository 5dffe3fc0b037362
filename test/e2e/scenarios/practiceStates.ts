import {
  openApp,
  openPastedText,
  openTab,
  press,
  sayWords,
  setOptions,
  waitForText,
} from '../previewActions';
import { BRIDGE_PASSAGE, EXTREME_PASSAGE, FIRST_WORDS } from './passages';

const NOTICE_OPTIONS = {
  'microphone-denied': { microphone: 'denied' },
  'recognizer-unavailable': { microphone: 'granted', recognizer: 'unavailable' },
  'recognizer-download': { recognizer: 'downloadable' },
  'accent-fallback': { recognizer: 'fallbackAccent', voice: 'fallbackAccent' },
};

export async function showPracticeStates(page, capture) {
  await openApp(page, { options: { reading: 'silent' } });
  await openPastedText(page, BRIDGE_PASSAGE);
  await capture('practice');
  for (const [name, options] of Object.entries(NOTICE_OPTIONS)) {
    await setOptions(page, options);
    await capture(name);
  }
  await setOptions(page, { recognizer: 'available', voice: 'withoutBoundaries' });
  await press(page, 'Reading aids');
  await press(page, 'Sentence focus', 'switch');
  await capture('reading-aids');
  await press(page, 'Close reading aids');
  await press(page, 'Play');
  await capture('practice-sentence-highlight');
  await press(page, 'Read');
  await press(page, 'Stop');
  await capture('nothing-heard');
  await press(page, 'Read');
  await sayWords(page, FIRST_WORDS);
  await setOptions(page, { storage: 'full' });
  await press(page, 'Stop');
  await capture('save-failed');
  await setOptions(page, { storage: 'available' });
  await press(page, 'Try again');
  await waitForText(page, 'not reached');
  await capture('result-free');
  await press(page, 'Practise these');
  await waitForText(page, 'That sounded like');
  await capture('drill-tip');
  await press(page, 'Say it');
  await capture('drill-listening');
  await sayWords(page, 'through');
  await waitForText(page, 'You got it!');
  await capture('drill-correct');
  await press(page, 'Finish');
  await capture('drill-summary');
  await press(page, 'Done');
  await press(page, /^Continue from here/);
  await capture('practice-continued');
  await press(page, 'Back');
  await openTab(page, 'Progress');
  await waitForText(page, 'Current streak');
  await capture('progress-one-session');
}

export async function showExtremeText(page, capture) {
  await openApp(page, { options: { reading: 'silent' } });
  await openPastedText(page, EXTREME_PASSAGE);
  await capture('extreme-practice');
  await press(page, /^pneumono/);
  await waitForText(page, 'Not in offline dictionary');
  await capture('extreme-word-sheet');
  await press(page, 'Close word');
  await press(page, 'Read');
  await sayWords(page, 'nobody says quickly really');
  await press(page, 'Stop');
  await waitForText(page, 'Missed words');
  await capture('extreme-result');
  await press(page, 'Practise these');
  await capture('extreme-drill');
  await press(page, 'Back');
  await press(page, 'Done');
  await capture('extreme-my-texts');
}

export async function showLanguages(page, capture) {
  await openApp(page, { options: { reading: 'withMistakes' } });
  await openTab(page, 'Library');
  const languages = ['English', 'Chinese', 'Japanese', 'Korean', 'Spanish', 'French'];
  for (const [index, language] of languages.slice(1).entries()) {
    await press(page, languages[index]);
    await press(page, language, 'radio');
    await capture(`library-${language}`);
    await press(page, /, \d+ (words|characters)/);
    await press(page, 'Read');
    await waitForText(page, /Listening · (9|1\d) of/);
    await setOptions(page, { reading: 'silent' });
    await capture(`practice-${language}`);
    await page
      .getByRole('button', { name: /, correct$/ })
      .nth(3)
      .click();
    await capture(`word-sheet-${language}`);
    await press(page, 'Close word');
    await press(page, 'Back');
    await setOptions(page, { reading: 'withMistakes' });
  }
}
