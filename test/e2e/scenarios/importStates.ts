import { findControl, openApp, pressControl, setOptions, waitForText } from '../previewActions';
import { BRIDGE_PASSAGE } from './passages';

export async function showPasteStates(page, captureState) {
  await openApp(page);
  await pressControl(page, 'Add');
  await pressControl(page, /^Paste,/);
  await captureState('review-empty');
  await pressControl(page, 'Save');
  await captureState('review-error');
  await findControl(page, 'Text', 'textbox').fill(BRIDGE_PASSAGE.text);
  await captureState('review-paste');
  await pressControl(page, /^Language,/);
  await captureState('language-sheet');
  await pressControl(page, 'English', 'radio');
  await pressControl(page, 'Back');
  await captureState('review-leave');
  await pressControl(page, 'Keep editing');
  await findControl(page, 'Text', 'textbox').fill(`${BRIDGE_PASSAGE.text}\n\n`.repeat(25));
  await setOptions(page, { storage: 'full' });
  await pressControl(page, 'Save in 2 parts');
  await waitForText(page, 'not saved yet');
  await captureState('review-too-long-and-storage-full');
  await setOptions(page, { storage: 'available' });
  await pressControl(page, 'Save in 2 parts');

  const row = await findControl(page, /1\/2, English/).boundingBox();
  await page.mouse.move(row.x + row.width - 20, row.y + 30);
  await page.mouse.down();
  await page.mouse.move(row.x + 60, row.y + 30, { steps: 10 });
  await page.mouse.up();
  await captureState('my-texts-swiped');
  await pressControl(page, /^Rename .*1\/2/);
  await captureState('rename');
  await pressControl(page, 'Cancel');
  await findControl(page, /^Delete .*1\/2/).dispatchEvent('click');
  await captureState('delete');
}

export async function showScanFailures(page, captureState) {
  await openApp(page, { options: { camera: 'permissionDenied' } });
  await pressControl(page, 'Add');
  await pressControl(page, /^Camera,/);
  await waitForText(page, 'switched off');
  await captureState('camera-denied');
  await pressControl(page, 'Back');
  await setOptions(page, { camera: 'noText', pdf: 'locked' });
  await pressControl(page, /^Photos,/);
  await pressControl(page, 'Rotate');
  await captureState('crop-rotated');
  await pressControl(page, 'Use this page');
  await waitForText(page, 'No readable text');
  await captureState('no-text');
  await pressControl(page, 'Back');
  await pressControl(page, /^PDF,/);
  await captureState('pdf-locked');
  for (const pdf of ['corrupt', 'empty', 'long']) {
    await setOptions(page, { camera: 'picked', pdf });
    await pressControl(page, 'Choose another PDF');
    await captureState(`pdf-${pdf}`);
  }
  await pressControl(page, 'Read pages 1 to 20');
  await waitForText(page, /Reading page [3-9] of 20/);
  await captureState('pdf-progress');
  await pressControl(page, 'Cancel');
  await setOptions(page, { pdf: 'unreadablePage' });
  await pressControl(page, /^PDF,/);
  await waitForText(page, 'could not read page 2');
  await captureState('review-pdf');
  await pressControl(page, 'Save');
  await pressControl(page, /^Text \d.*, English/);
  await captureState('practice-pdf');
  await pressControl(page, 'Show the picture');
  await pressControl(page, 'Next page');
  await pressControl(page, 'Play');
  await captureState('overlay-pages');
}
