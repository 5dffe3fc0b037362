import { findControl, openApp, press, setOptions, waitForText } from '../previewActions';
import { BRIDGE_PASSAGE } from './passages';

export async function showPasteStates(page, capture) {
  await openApp(page);
  await press(page, 'Add');
  await press(page, /^Paste,/);
  await capture('review-empty');
  await press(page, 'Save');
  await capture('review-error');
  await findControl(page, 'Text', 'textbox').fill(BRIDGE_PASSAGE.text);
  await capture('review-paste');
  await press(page, /^Language,/);
  await capture('language-sheet');
  await press(page, 'English', 'radio');
  await press(page, 'Back');
  await capture('review-leave');
  await press(page, 'Keep editing');
  await findControl(page, 'Text', 'textbox').fill(`${BRIDGE_PASSAGE.text}\n\n`.repeat(25));
  await setOptions(page, { storage: 'full' });
  await press(page, 'Save in 2 parts');
  await waitForText(page, 'not saved yet');
  await capture('review-too-long-and-storage-full');
  await setOptions(page, { storage: 'available' });
  await press(page, 'Save in 2 parts');

  const row = await findControl(page, /1\/2, English/).boundingBox();
  await page.mouse.move(row.x + row.width - 20, row.y + 30);
  await page.mouse.down();
  await page.mouse.move(row.x + 60, row.y + 30, { steps: 10 });
  await page.mouse.up();
  await capture('my-texts-swiped');
  await press(page, /^Rename .*1\/2/);
  await capture('rename');
  await press(page, 'Cancel');
  await findControl(page, /^Delete .*1\/2/).dispatchEvent('click');
  await capture('delete');
}

export async function showScanFailures(page, capture) {
  await openApp(page, { options: { camera: 'permissionDenied' } });
  await press(page, 'Add');
  await press(page, /^Camera,/);
  await waitForText(page, 'switched off');
  await capture('camera-denied');
  await press(page, 'Back');
  await setOptions(page, { camera: 'noText', pdf: 'locked' });
  await press(page, /^Photos,/);
  await press(page, 'Rotate');
  await capture('crop-rotated');
  await press(page, 'Use this page');
  await waitForText(page, 'No readable text');
  await capture('no-text');
  await press(page, 'Back');
  await press(page, /^PDF,/);
  await capture('pdf-locked');
  for (const pdf of ['corrupt', 'empty', 'long']) {
    await setOptions(page, { camera: 'picked', pdf });
    await press(page, 'Choose another PDF');
    await capture(`pdf-${pdf}`);
  }
  await press(page, 'Read pages 1 to 20');
  await waitForText(page, 'Reading page 3 of 20');
  await capture('pdf-progress');
  await press(page, 'Cancel');
  await setOptions(page, { pdf: 'unreadablePage' });
  await press(page, /^PDF,/);
  await waitForText(page, 'could not read page 2');
  await capture('review-pdf');
  await press(page, 'Save');
  await press(page, /^Text \d.*, English/);
  await capture('practice-pdf');
  await press(page, 'Show the picture');
  await press(page, 'Next page');
  await press(page, 'Play');
  await capture('overlay-pages');
}
