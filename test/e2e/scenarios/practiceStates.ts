import {
  openApp,
  openPastedText,
  openTab,
  pressControl,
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

export async function showPracticeStates(page, captureState) {
  await openApp(page, { options: { reading: 'silent' } });
  await openPastedText(page, BRIDGE_PASSAGE);
  await captureState('practice');
  for (const [name, options] of Object.entries(NOTICE_OPTIONS)) {
    await setOptions(page, options);
    await captureState(name);
  }
  await setOptions(page, { recognizer: 'available', voice: 'withoutBoundaries' });
  await pressControl(page, 'Reading aids');
  await pressControl(page, 'Sentence focus', 'switch');
  await captureState('reading-aids');
  await pressControl(page, 'Close reading aids');
  await pressControl(page, 'Play');
  await captureState('practice-sentence-highlight');
  await pressControl(page, 'Read');
  await pressControl(page, 'Stop');
  await captureState('nothing-heard');
  await pressControl(page, 'Read');
  await sayWords(page, FIRST_WORDS);
  await setOptions(page, { storage: 'full' });
  await pressControl(page, 'Stop');
  await captureState('save-failed');
  await setOptions(page, { storage: 'available' });
  await pressControl(page, 'Try again');
  await waitForText(page, 'not reached');
  await captureState('result-free');
  await pressControl(page, 'Practise these');
  await waitForText(page, 'That sounded like');
  await captureState('drill-tip');
  await pressControl(page, 'Say it');
  await captureState('drill-listening');
  await sayWords(page, 'through');
  await waitForText(page, 'You got it!');
  await captureState('drill-correct');
  await pressControl(page, 'Finish');
  await captureState('drill-summary');
  await pressControl(page, 'Done');
  await pressControl(page, /^Continue from here/);
  await captureState('practice-continued');
  await pressControl(page, 'Back');
  await openTab(page, 'Progress');
  await waitForText(page, 'Current streak');
  await captureState('progress-one-session');
}

export async function showExtremeText(page, captureState) {
  await openApp(page, { options: { reading: 'silent' } });
  await openPastedText(page, EXTREME_PASSAGE);
  await captureState('extreme-practice');
  await pressControl(page, /^pneumono/);
  await waitForText(page, 'Not in offline dictionary');
  await captureState('extreme-word-sheet');
  await pressControl(page, 'Close word');
  await pressControl(page, 'Read');
  await sayWords(page, 'nobody says quickly really');
  await pressControl(page, 'Stop');
  await waitForText(page, 'Missed words');
  await captureState('extreme-result');
  await pressControl(page, 'Practise these');
  await captureState('extreme-drill');
  await pressControl(page, 'Back');
  await pressControl(page, 'Done');
  await captureState('extreme-my-texts');
}

export async function showLanguages(page, captureState) {
  await openApp(page, { options: { reading: 'withMistakes' } });
  await openTab(page, 'Library');
  const languages = ['English', 'Chinese', 'Japanese', 'Korean', 'Spanish', 'French'];
  for (const [index, language] of languages.slice(1).entries()) {
    await pressControl(page, languages[index]);
    await pressControl(page, language, 'radio');
    await captureState(`library-${language}`);
    await pressControl(page, /, \d+ (words|characters)/);
    await pressControl(page, 'Read');
    await waitForText(page, /Listening · (9|1\d) of/);
    await setOptions(page, { reading: 'silent' });
    await captureState(`practice-${language}`);
    await page
      .getByRole('button', { name: /, correct$/ })
      .nth(3)
      .click();
    await captureState(`word-sheet-${language}`);
    await pressControl(page, 'Close word');
    await pressControl(page, 'Back');
    await setOptions(page, { reading: 'withMistakes' });
  }
}
