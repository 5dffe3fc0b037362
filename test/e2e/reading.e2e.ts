import { expect, test } from '@playwright/test';

import {
  findControl,
  openApp,
  openPastedText,
  pressControl,
  sayWords,
  waitForText,
} from './previewActions';
import { BRIDGE_PASSAGE, FIRST_WORDS } from './scenarios/passages';

const NUMBERED_LINES = Array.from({ length: 40 }, (_, index) => `This is line ${index + 1}.`).join(
  '\n',
);

async function getWordPositions(page) {
  const words = await page.getByRole('button', { name: /^(Saturday|grandfather|fountain)/ }).all();
  return Promise.all(words.map((word) => word.boundingBox()));
}

test('pastes a paragraph, plays it, reads it and shows the score', async ({ page }) => {
  await openApp(page);
  await openPastedText(page, BRIDGE_PASSAGE);

  await pressControl(page, 'Play');
  await expect(findControl(page, /, being spoken$/)).toBeVisible();
  await pressControl(page, 'Read');

  await expect(findControl(page, 'Saturday, correct')).toBeVisible();
  await expect(page.getByText('100.0%')).toBeVisible({ timeout: 60_000 });
});

test('keeps a passage after a reload', async ({ page }) => {
  await openApp(page);
  await openPastedText(page, BRIDGE_PASSAGE);

  await page.reload();

  await expect(findControl(page, /^The bridge, English, 47 words/)).toBeVisible();
});

test('moves no word when words turn green', async ({ page }) => {
  await openApp(page, { options: { reading: 'silent' } });
  await openPastedText(page, BRIDGE_PASSAGE);
  const expectedPositions = await getWordPositions(page);

  await pressControl(page, 'Read');
  await sayWords(page, FIRST_WORDS);
  await findControl(page, 'grandfather, correct').waitFor();

  expect(await getWordPositions(page)).toEqual(expectedPositions);
});

test('scrolls to follow the voice to line 30', async ({ page }) => {
  await openApp(page);
  await openPastedText(page, { title: 'Lines', text: NUMBERED_LINES });
  await pressControl(page, 'Speech rate 1.0×');
  await pressControl(page, 'Speech rate 1.2×');

  await pressControl(page, 'Play');
  await page.waitForFunction(
    () => document.querySelector('[aria-label="30, being spoken"]'),
    null,
    { timeout: 90_000 },
  );
  await pressControl(page, 'Pause');

  await expect(findControl(page, /^30/)).toBeInViewport();
  await expect(findControl(page, '1')).not.toBeInViewport();
});

test('selects the sentence under a tap on a zoomed photo', async ({ page }) => {
  await openApp(page, { hasSampleData: true });
  await pressControl(page, /^The Red Kite, English/);
  const sentence = findControl(page, /^The wind was strong/);
  const { x, y, width, height } = await sentence.boundingBox();

  await page.mouse.dblclick(x + width / 2, y - 2 * height, { delay: 40 });
  await expect.poll(async () => (await sentence.boundingBox()).width).toBeCloseTo(width * 2.5, 0);
  const zoomed = await sentence.boundingBox();
  await page.mouse.click(zoomed.x + zoomed.width / 2, zoomed.y + zoomed.height / 2);

  await expect(page.getByText(/^Sentence 3 of/)).toBeVisible();
});

test('shows a first-time visitor how to try Read', async ({ page }) => {
  await page.goto('/');

  await waitForText(page, 'To try Read');

  await expect(
    page.frameLocator('iframe').getByText('Scan or paste your first text'),
  ).toBeVisible();
});
