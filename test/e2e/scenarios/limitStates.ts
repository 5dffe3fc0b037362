import {
  findControl,
  openApp,
  openPastedText,
  pressControl,
  sayWords,
  waitForText,
} from '../previewActions';
import { BRIDGE_PASSAGE } from './passages';

const WEDNESDAY_NOON = new Date(2027, 0, 13, 12).getTime();
const MINUTE_MS = 60_000;

export async function showWeeklyLimit(page, captureState) {
  await page.clock.setSystemTime(WEDNESDAY_NOON);
  await openApp(page, { options: { reading: 'silent' } });
  await openPastedText(page, BRIDGE_PASSAGE);
  for (let sessionCount = 1; sessionCount <= 5; sessionCount += 1) {
    await pressControl(page, 'Read');
    await sayWords(
      page,
      BRIDGE_PASSAGE.text
        .split(' ')
        .slice(0, 9 * sessionCount - 2)
        .join(' '),
    );
    await page.clock.setSystemTime(WEDNESDAY_NOON + sessionCount * MINUTE_MS);
    await pressControl(page, 'Stop');
    await findControl(page, 'Practise again').waitFor();
    if (sessionCount === 5) await captureState('result-best');
    await pressControl(page, 'Practise again');
  }
  await pressControl(page, 'Read');
  await waitForText(page, 'New ones arrive on Monday');
  await captureState('paywall-weekly-limit');
}

export async function showMissingFiles(page, captureState) {
  await openApp(page, { hasSampleData: true });
  await page.evaluate(() => localStorage.removeItem('previewFiles'));
  await page.route(/\.dict/, (route) => route.fulfill({ body: 'unreadable' }));
  await page.reload();
  await pressControl(page, /^The Red Kite, English/);
  await waitForText(page, 'picture of this page is missing');
  await captureState('image-missing');
  await pressControl(page, 'Saturday');
  await waitForText(page, 'The dictionary did not open');
  await captureState('word-sheet-error');
}
