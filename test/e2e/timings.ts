import { test } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { LANGUAGE_NAMES } from '../../app/components/labels';
import { findControl, openApp, pasteText, pressControl, setOptions } from './previewActions';

const CPU_SLOWDOWN = 4;
const PASSAGE_LENGTHS = [500, 5_000];
const MEASURED_WORD_COUNT = 30;

function createText(language, length) {
  const items = JSON.parse(readFileSync(`content/library/${language}.json`, 'utf8'));
  return items
    .map(({ text }) => text)
    .reverse()
    .join('\n\n')
    .slice(0, length);
}

async function slowDownCpu(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });
}

/** Runs in the page: returns the milliseconds from `action` until `selector` matches and is laid out. */
function installTimer() {
  window.measureUntil = (action, selector) =>
    new Promise((resolve, reject) => {
      setTimeout(() => reject(new Error(`No element matched ${selector} within 10 s.`)), 10_000);
      const startTime = performance.now();
      const observer = new MutationObserver(() => {
        if (!document.querySelector(selector)?.getBoundingClientRect()) return;
        observer.disconnect();
        resolve(performance.now() - startTime);
      });
      observer.observe(document, { subtree: true, childList: true, attributes: true });
      action();
    });
}

function measurePress(control, selector) {
  return control.evaluate(
    (element, expected) => window.measureUntil(() => element.click(), expected),
    selector,
  );
}

/** Returns the median time from a recognition result to the green word. */
function measureGreenWords(page, language) {
  const options = {
    wordCount: MEASURED_WORD_COUNT,
    separator: ['zh', 'ja'].includes(language) ? '' : ' ',
  };
  return page.evaluate(async ({ wordCount, separator }) => {
    const durations = [];
    const words = [];
    for (let index = 0; index < wordCount; index += 1) {
      const word = document.querySelector('[aria-label$=", next"]');
      word.id = `word${index}`;
      words.push(word.ariaLabel.replace(', next', ''));
      const sayWord = () => window.readlarkPreview.sayWords(words.join(separator), false);
      durations.push(await window.measureUntil(sayWord, `#${word.id}[aria-label$=", correct"]`));
      await new Promise((resolve) => setTimeout(resolve, 150));
    }
    return durations.sort((first, second) => first - second)[wordCount / 2];
  }, options);
}

function printTimings(title, timings) {
  const columns = Object.entries(timings).map(
    ([name, duration]) => `${name} ${duration.toFixed(0)}`,
  );
  console.log(`${title} (ms): ${columns.join(', ')}`);
}

test.beforeEach(({ page }) => page.addInitScript(installTimer));

for (const [language, languageName] of Object.entries(LANGUAGE_NAMES)) {
  for (const length of PASSAGE_LENGTHS) {
    test(`${language}, ${length} characters`, async ({ page }) => {
      await openApp(page, { options: { reading: 'silent' } });
      await pasteText(page, {
        title: 'Timed',
        text: createText(language, length),
        language: languageName,
      });
      await slowDownCpu(page);

      const open = await measurePress(findControl(page, /^Timed,/), '[aria-label="Play"]');
      await page.waitForTimeout(3_000);
      const play = await measurePress(findControl(page, 'Play'), '[aria-label$="being spoken"]');
      const lookUp = await measurePress(
        findControl(page, /being spoken$/),
        '[role=dialog] [role=list], [role=dialog] [role=alert]',
      );
      await pressControl(page, 'Close word');
      await page.waitForTimeout(2_000);
      const read = await measurePress(
        findControl(page, 'Read'),
        '[aria-label="Stop"][aria-busy="false"]',
      );
      const greenWord = await measureGreenWords(page, language);
      const result = await measurePress(findControl(page, 'Stop'), '[aria-label$="accuracy"]');

      printTimings(`${language} ${length}`, { open, play, lookUp, read, greenWord, result });
    });
  }
}

test('launch, tabs and import', async ({ page }) => {
  await openApp(page, { hasSampleData: true });
  await setOptions(page, { reading: 'silent' });
  await slowDownCpu(page);
  await page.reload();
  await findControl(page, /^The Red Kite,/).waitFor();

  const launch = await page.evaluate(
    () => performance.now() - performance.getEntriesByType('navigation')[0].domInteractive,
  );
  const library = await measurePress(findControl(page, 'Library', 'tab'), '[aria-label="Level"]');
  const progress = await measurePress(
    findControl(page, 'Progress', 'tab'),
    '[aria-label="Period"]',
  );
  const settings = await measurePress(
    findControl(page, 'Settings', 'tab'),
    '[aria-label="Haptics"]',
  );
  await pressControl(page, 'My Texts', 'tab');
  await pressControl(page, 'Add');
  await pressControl(page, /^Paste,/);
  await findControl(page, 'Title', 'textbox').fill('Timed');
  await findControl(page, 'Text', 'textbox').fill(createText('en', 5_000));
  const save = await measurePress(findControl(page, 'Save'), '[aria-label^="Timed,"]');

  printTimings('sample data', { launch, library, progress, settings, save });
});
