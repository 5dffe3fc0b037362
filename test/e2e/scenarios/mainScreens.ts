import {
  buyPremium,
  findControl,
  openApp,
  openPastedText,
  openTab,
  press,
  sayWords,
  scrollToText,
  waitForText,
} from '../previewActions';
import { BRIDGE_PASSAGE, FIRST_WORDS, LATER_WORDS } from './passages';

export async function showTabs(page, capture) {
  await openApp(page, { hasSampleData: true });
  await waitForText(page, 'Keep going with');
  await capture('my-texts');
  await openTab(page, 'Library');
  await capture('library');
  await openTab(page, 'Progress');
  await waitForText(page, 'Current streak');
  await capture('progress');
  await scrollToText(page, 'History');
  await capture('history-locked');
  await openTab(page, 'Settings');
  await capture('settings');
  await press(page, /^Readlark Premium/);
  await waitForText(page, 'Yearly');
  await capture('paywall');
  await press(page, 'Buy');
  await waitForText(page, 'You have Premium');
  await openTab(page, 'Progress');
  await scrollToText(page, 'Words to practise');
  await capture('history-premium');
}

export async function showReading(page, capture) {
  await openApp(page, { options: { reading: 'silent' } });
  await buyPremium(page);
  await openTab(page, 'My Texts');
  await openPastedText(page, BRIDGE_PASSAGE);
  await press(page, 'Play');
  await findControl(page, /, being spoken$/).waitFor();
  await capture('practice-playing');
  await press(page, /^waves/);
  await waitForText(page, 'A form of');
  await capture('word-sheet');
  await press(page, 'Close word');
  await press(page, 'Read');
  await sayWords(page, FIRST_WORDS);
  await capture('practice-listening');
  await findControl(page, 'Hear the next word').waitFor();
  await capture('practice-help');
  await sayWords(page, LATER_WORDS);
  await waitForText(page, 'Your recording');
  await capture('result-premium');
  await scrollToText(page, 'By sentence');
  await capture('result-report');
  await press(page, 'Practise these');
  await waitForText(page, 'Word 1 of');
  await capture('drill');
}

export async function showScanning(page, capture) {
  await openApp(page, { options: { reading: 'silent' } });
  await capture('my-texts-empty');
  await press(page, 'Add');
  await capture('add-text');
  await press(page, /^Camera,/);
  await waitForText(page, 'Frame your page');
  await capture('crop');
  await press(page, 'Use this page');
  await press(page, /^Answer the questions/, 'checkbox');
  await capture('review-scan');
  await press(page, 'Save');
  await press(page, /^Text \d.*, English/);
  await capture('overlay');
  await press(page, 'Read');
  await sayWords(page, 'the red');
  await capture('overlay-listening');
  await sayWords(page, 'kite');
  await findControl(page, 'Next sentence').waitFor();
  await capture('result-sentence');
}
