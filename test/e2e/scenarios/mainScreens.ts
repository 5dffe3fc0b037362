import {
  buyPremium,
  findControl,
  openApp,
  openPastedText,
  openTab,
  pressControl,
  sayWords,
  scrollToText,
  waitForText,
} from '../previewActions';
import { BRIDGE_PASSAGE, FIRST_WORDS, LATER_WORDS } from './passages';

export async function showTabs(page, captureState) {
  await openApp(page, { hasSampleData: true });
  await waitForText(page, 'Keep going with');
  await captureState('my-texts');
  await openTab(page, 'Library');
  await captureState('library');
  await openTab(page, 'Progress');
  await waitForText(page, 'Current streak');
  await captureState('progress');
  await scrollToText(page, 'History');
  await captureState('history-locked');
  await openTab(page, 'Settings');
  await captureState('settings');
  await pressControl(page, /^Readlark Premium/);
  await waitForText(page, 'Yearly');
  await captureState('paywall');
  await pressControl(page, 'Buy');
  await waitForText(page, 'You have Premium');
  await openTab(page, 'Progress');
  await scrollToText(page, 'Words to practise');
  await captureState('history-premium');
}

export async function showReading(page, captureState) {
  await openApp(page, { options: { reading: 'silent' } });
  await buyPremium(page);
  await openTab(page, 'My Texts');
  await openPastedText(page, BRIDGE_PASSAGE);
  await pressControl(page, 'Play');
  await findControl(page, /, being spoken$/).waitFor();
  await captureState('practice-playing');
  await pressControl(page, /^waves/);
  await waitForText(page, 'A form of');
  await captureState('word-sheet');
  await pressControl(page, 'Close word');
  await pressControl(page, 'Read');
  await sayWords(page, FIRST_WORDS);
  await captureState('practice-listening');
  await findControl(page, 'Hear the next word').waitFor();
  await captureState('practice-help');
  await sayWords(page, LATER_WORDS);
  await waitForText(page, 'Your recording');
  await captureState('result-premium');
  await scrollToText(page, 'By sentence');
  await captureState('result-report');
  await pressControl(page, 'Practise these');
  await waitForText(page, 'Word 1 of');
  await captureState('drill');
}

export async function showScanning(page, captureState) {
  await openApp(page, { options: { reading: 'silent' } });
  await captureState('my-texts-empty');
  await pressControl(page, 'Add');
  await captureState('add-text');
  await pressControl(page, /^Camera,/);
  await waitForText(page, 'Frame your page');
  await captureState('crop');
  await pressControl(page, 'Use this page');
  await pressControl(page, /^Answer the questions/, 'checkbox');
  await captureState('review-scan');
  await pressControl(page, 'Save');
  await pressControl(page, /^Text \d.*, English/);
  await captureState('overlay');
  await pressControl(page, 'Read');
  await sayWords(page, 'the red');
  await captureState('overlay-listening');
  await sayWords(page, 'kite');
  await findControl(page, 'Next sentence').waitFor();
  await captureState('result-sentence');
}
